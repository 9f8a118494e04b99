import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CameraView, useCameraPermissions as cameraPermissions } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import * as Notifications from "expo-notifications";
import { t } from "i18next";
import { randomUUID } from "node:crypto";
import { Linking, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { fill, followLink, lastOpenedLink, launch, press, see } from "./support/app";
import { sharedFile } from "./support/files";
import { asAdmin, join, joinOnThisPhone, openPaidStore } from "./support/members";

const addBenefit = (fields) => asAdmin("post", "/admin/benefits", { title: randomUUID(), pointsCost: 30, ...fields });

test("a member redeems a benefit and sees its code", async () => {
  const { title } = await addBenefit();
  const { api } = await joinOnThisPhone();
  launch("points");
  await press(t("points.benefit.redeemNamed", { title }));
  await press(t("points.benefit.confirm"));
  await screen.findByRole("button", { name: t("points.code.cancel") });
  const { items } = await api("get", "/redemptions");
  expect(items).toMatchObject([{ status: "issued", pointsPaid: 30 }]);
  await screen.findByLabelText(t("points.code.qr", { code: items[0].code }));
  expect((await api("get", "/me")).points).toBe(20);
});

test("a partner store scans a code, after refusing the camera once", async () => {
  const store = await openPaidStore(await joinOnThisPhone());
  const benefit = await addBenefit({ storeId: store.id });
  const customer = await join();
  const { id, code } = await customer.api("post", "/redemptions", { benefitId: benefit.id });
  const [, requestCamera] = cameraPermissions();
  launch("counter");

  requestCamera.mockResolvedValue({ granted: false });
  await press(t("points.scanner.scan"));
  await see(t("points.scanner.denied"));
  await press(t("common.openSettings"));
  expect(Linking.openSettings).toHaveBeenCalled();

  requestCamera.mockResolvedValue({ granted: true });
  await press(t("points.scanner.scan"));
  fireEvent(screen.UNSAFE_getByType(CameraView), "barcodeScanned", { data: code });
  await press(t("points.counter.markUsed"));
  await see(t("points.counter.done"));
  expect((await customer.api("get", `/redemptions/${id}`)).status).toBe("used");
});

test("with photos refused, a post still goes out as text", async () => {
  const { api, me } = await joinOnThisPhone();
  launch("new-post");
  launchImageLibraryAsync.mockRejectedValue(new Error("User rejected permissions"));
  await press(t("photos.gallery"));
  await see(t("photos.denied"));
  await fill(t("feed.composer.body"), `Jai Jinendra from ${me.id}`);
  await press(t("feed.composer.publish"));
  await press(t("feed.guidelines.accept"));
  await waitFor(async () => expect((await api("get", "/me")).points).toBe(55));
});

test("a Sthanak opens in the phone's own map and dialer", async () => {
  const { id } = await asAdmin("post", "/admin/sthanaks", {
    name: "Shanti Sthanak",
    address: "Ring Road",
    city: "Surat",
    lat: 21.17,
    lng: 72.83,
    contacts: [{ label: "Office", phone: "98765 43210" }],
  });
  await joinOnThisPhone();
  launch(`sthanaks/${id}`);
  await press(t("directory.openMap"));
  expect(decodeURIComponent(lastOpenedLink())).toBe(
    Platform.select({ ios: "https://maps.apple.com/?q=21.17,72.83", android: "geo:0,0?q=21.17,72.83" }),
  );

  // On Android this means that there is no dialer; on an iPhone, that the member chose "Cancel".
  Linking.openURL.mockRejectedValue(new Error("Unable to open URL"));
  await press(t("directory.callContact", { label: "Office" }));
  expect(lastOpenedLink()).toBe("tel:+919876543210");
  expect(screen.queryAllByText(t("common.noAppForLink"))).toHaveLength(Platform.select({ ios: 0, android: 1 }));
});

test("a quote and the member's own data go to the share sheet as files", async () => {
  const { api, me } = await joinOnThisPhone();
  const [quote] = (await api("get", "/quotes")).items;
  const png = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x00, 0xff]);
  captureRef.mockResolvedValue(png.toString("base64"));
  launch(`quotes/${quote.id}`);
  await press(t("directory.quotes.share"));
  expect(await sharedFile()).toEqual({ name: "quote.png", mimeType: "image/png", bytes: png });

  await followLink("my-data");
  await press(t("account.download.title"));
  const { name, bytes } = await sharedFile();
  expect([name, bytes.toString()]).toEqual(["my-data.json", expect.stringContaining(me.id)]);
});

describe("vihaar notifications", () => {
  const addEntry = () =>
    asAdmin("post", "/admin/vihaar", { title: randomUUID(), currentPlace: "Vapi", fromDate: "2025-01-01" });

  async function follow(answer) {
    const entry = await addEntry();
    await joinOnThisPhone();
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Notifications.requestPermissionsAsync.mockImplementation(() =>
      Notifications.getPermissionsAsync.mockResolvedValue(answer)(),
    );
    launch("vihaar");
    await press(t("directory.vihaar.followEntry", entry));
    await screen.findByRole("button", { name: t("directory.vihaar.unfollowEntry", entry) });
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    await asAdmin("patch", `/admin/vihaar/${entry.id}`, { currentPlace: `Valsad ${entry.id}` });
    await see(new RegExp(`Valsad ${entry.id}`));
    return entry;
  }

  test("when refused, following still works and a hint is shown", async () => {
    await follow({ granted: false, canAskAgain: false });
    await see(t("directory.alerts.denied"));
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("when allowed, a change is notified, and a tap on it opens the list", async () => {
    const { id, title } = await follow({ granted: true, canAskAgain: true });
    await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: id,
      content: { body: expect.stringContaining("Valsad") },
    });
    await press(t("common.back"));
    await act(async () => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]());
    await see(title);
  });

  test("a tap that starts the app opens the list", async () => {
    const { title } = await addEntry();
    await joinOnThisPhone();
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ actionIdentifier: "default" });
    launch();
    await see(title);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
