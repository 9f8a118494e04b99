import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { getItemAsync } from "expo-secure-store";
import { randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import sharp from "sharp";
import { http } from "../src/api/client";
import { fill, launch, press } from "./support/app";
import { join } from "./support/members";

async function requestCode(email) {
  launch();
  await press("E-mail", "radio");
  await fill({ "E-mail address": email });
  await press("Send code");
}

afterEach(() => http.interceptors.request.clear());

test("a newcomer signs in, adds a compressed photo and gets a card; the tokens stay in the keychain", async () => {
  const email = `${randomUUID()}@example.org`;
  await requestCode(email);
  await fill({ "6-digit code": "123456" });
  await press("Sign in");
  await screen.findByText(/That code is wrong/);
  await fill({ "6-digit code": "000000" });
  await press("Sign in");
  await fill({
    "Full name": "Kiran Doshi",
    City: "Rajkot",
    "Date of birth: Day": "4",
    "Date of birth: Month": "11",
    "Date of birth: Year": "1959",
  });

  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press("Take photo");
  await screen.findByText(/no access to your photos or camera/);

  const file = `${tmpdir()}/${randomUUID()}.jpg`;
  await sharp({ create: { width: 3000, height: 4000, channels: 3, background: "teal" } }).toFile(file);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: `file://${file}`, width: 3000, height: 4000, fileSize: 90_000 }],
  });
  await press("Choose photo");
  await screen.findByLabelText("Remove photo 1");
  expect(await sharp(`${file}.small`).metadata()).toMatchObject({ width: 1200, height: 1600 });
  await press("Create my card");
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
  await requestCode("offline@example.org");
  await screen.findByText("Can't reach the server");
  http.interceptors.request.clear();
  await press("Try again");
  expect(await screen.findByText("Enter the code that we sent to offline@example.org.")).toBeVisible();
});
