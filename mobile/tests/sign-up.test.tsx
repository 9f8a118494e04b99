import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { getLocales } from "expo-localization";
import { getItemAsync } from "expo-secure-store";
import { t } from "i18next";
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { http } from "../src/api/client";
import { gu } from "../src/i18n/gu";
import { fill, followLink, launch, press, see } from "./support/app";
import { pickedPhoto } from "./support/files";
import { join, joinOnThisPhone } from "./support/members";

async function requestCode(email) {
  await press(t("auth.email"), "radio");
  await fill(t("common.email"), email);
  await press(t("auth.sendCode"));
}

async function enterCode(code) {
  await fill(t("auth.code"), code);
  await press(t("auth.signIn"));
}

test("a newcomer signs in, adds a compressed photo and gets a card; the tokens stay in the keychain", async () => {
  const email = `${randomUUID()}@example.org`;
  launch();
  await requestCode(email);
  await enterCode("123456");
  await see(t("errors.CODE_INVALID"));
  await enterCode("000000");
  await fill(t("profile.name"), "Kiran Doshi");
  await fill(t("common.city"), "Rajkot");
  for (const [part, typed] of Object.entries({ day: "4", month: "11", year: "1959" }))
    await fill(`${t("profile.dob")}: ${t(`date.${part}`)}`, typed);

  const picked = await pickedPhoto(3000, 4000);
  launchImageLibraryAsync.mockResolvedValue(picked);
  await press(t("photos.gallery"));
  await screen.findByLabelText(t("photos.remove", { number: 1 }));
  const compressed = sharp(`${picked.assets[0].uri.replace("file://", "")}.small`);
  expect(await compressed.metadata()).toMatchObject({ width: 1200, height: 1600 });
  await press(t("profile.create"));
  await screen.findByTestId("tab-Me");

  const { me } = await join(email);
  expect(me).toMatchObject({
    name: "Kiran Doshi",
    dob: "1959-11-04",
    points: 50,
    photoUrl: expect.stringMatching(/^\/media\//),
  });
  const { refreshToken } = JSON.parse(await getItemAsync("session"));
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(refreshToken);
});

test("an unreachable server is told, with a retry", async () => {
  http.interceptors.request.use((request) =>
    request.url === "/auth/request-code" ? Promise.reject(new Error("No route")) : request,
  );
  launch();
  await requestCode("offline@example.org");
  await see(t("common.unreachable"));
  http.interceptors.request.clear();
  await press(t("common.retry"));
  await see(t("auth.codeSent", { to: "offline@example.org" }));
});

test("the app starts in the first of the phone's languages that it has", async () => {
  getLocales.mockReturnValueOnce([{ languageCode: "mr" }, { languageCode: "gu" }, { languageCode: "en" }]);
  launch();
  await see(gu.auth.sendCode);
});

test("a link that arrives before sign-in opens after it", async () => {
  const email = `${randomUUID()}@example.org`;
  await join(email);
  launch("my-data");
  await requestCode(email);
  await enterCode("000000");
  await see(t("account.download.contents"));
});

test("a link opens in the running app, an unknown one changes nothing, and back leads to the tabs", async () => {
  await joinOnThisPhone();
  launch();
  await screen.findByTestId("tab-Me");
  await followLink("my-data");
  await followLink("no/such/screen");
  await see(t("account.download.contents"));
  await press(t("common.back"));
  expect(await screen.findByTestId("tab-Me")).toBeVisible();
  expect(screen.queryByText(t("account.download.contents"))).toBeNull();
});
