import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { t } from "i18next";
import { randomInt } from "node:crypto";
import { Linking, Platform } from "react-native";
import sharp from "sharp";
import { http } from "../src/api/client";
import { fill, followLink, lastOpenedLink, launch, press, see } from "./support/app";
import { pickedFile, pickedPhoto, sharedFile } from "./support/files";
import { asAdmin, join, joinOnThisPhone, openPaidStore } from "./support/members";

test("a member opens a store, pays by UPI and shares the receipt", async () => {
  const { api } = await joinOnThisPhone();
  launch("open-store");
  await press(/Starter/, "radio");
  await press(t("stores.plans.continueWith", { plan: "Starter" }));
  await fill(t("stores.form.name"), "Asha Sweets");
  await press(t("categories.food"), "radio");
  await fill(t("stores.form.description"), "Made at home.");
  await fill(t("common.phone"), "98765 43210");
  await press(t("stores.open.toPayment"));
  await press(t("stores.checkout.pay", { amount: "₹499" }));

  await press(t("stores.upi.openApp"));
  const { id } = (await api("get", "/me/store")).lastPayment;
  expect(lastOpenedLink()).toBe(`upi://pay?pa=sangh@examplebank&pn=Sample%20Sangh&am=499.00&cu=INR&tn=Store%20${id}`);
  Linking.openURL.mockRejectedValue(new Error("No activity found"));
  await press(t("stores.upi.openApp"));
  await see(t("common.noAppForLink"));
  await press(t("stores.upi.copyId"));
  expect(setStringAsync).toHaveBeenCalledWith("sangh@examplebank");
  await press(t("stores.upi.saveQr"));
  const qr = await sharedFile();
  expect([qr.mimeType, (await sharp(qr.bytes).metadata()).format]).toEqual(["image/png", "png"]);

  await fill(t("stores.upi.reference"), String(randomInt(1e11, 1e12)));
  await press(t("stores.upi.submit"));
  await waitFor(async () => expect((await api("get", `/payments/${id}`)).status).toBe("in_review"));
  await asAdmin("post", `/admin/payments/${id}/confirm`, {});
  await press(t("stores.payment.receipt"));
  const receipt = await sharedFile();
  expect(receipt).toMatchObject({ name: expect.stringMatching(/^receipt-.*\.pdf$/), mimeType: "application/pdf" });
  expect(receipt.bytes.toString("latin1")).toMatch(/^%PDF-.*%%EOF\n$/s);
  expect([(await api("get", "/me/store")).status, (await api("get", "/me")).points]).toEqual(["active", 150]);
});

test("where plans are not sold, the app says so and names no price", async () => {
  http.interceptors.response.use((reply) => {
    if (reply.data?.purchasePlatforms)
      reply.data.purchasePlatforms = reply.data.purchasePlatforms.filter((platform) => platform !== Platform.OS);
    return reply;
  });
  await joinOnThisPhone();
  launch("open-store");
  await see(t("stores.plans.notSoldHere"));
  for (const path of ["store-plans", "my-store"]) {
    await followLink(path);
    await see(t("stores.plans.notSoldHere"));
    expect(screen.queryByText(/₹/)).toBeNull();
    expect(screen.queryByRole("button", { name: t("stores.open.title") })).toBeNull();
  }
});

test("an owner adds a product with a photo from the camera, after refusing it once", async () => {
  const owner = await joinOnThisPhone();
  const { id } = await openPaidStore(owner);
  launch("my-store/add");
  await fill(t("products.form.name"), "મોહનથાળ");
  await fill(t("products.form.price"), "૪૫૦.૫૦");

  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press(t("photos.camera"));
  await see(t("photos.denied"));
  expect(launchCameraAsync).not.toHaveBeenCalled();

  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(await pickedPhoto(2000, 1000));
  await press(t("photos.camera"));
  await screen.findByLabelText(t("photos.remove", { number: 1 }));
  await press(t("common.save"));
  await see(t("products.form.added", { name: "મોહનથાળ" }));

  const { items } = await owner.api("get", `/stores/${id}/products`);
  expect(items).toMatchObject([{ name: "મોહનથાળ", priceMinor: 45050 }]);
  const photo = await http.get(items[0].imageUrls[0], { responseType: "arraybuffer" });
  expect(await sharp(Buffer.from(photo.data)).metadata()).toMatchObject({ width: 1600, height: 800 });
});

test("an owner imports a sheet from the phone's files, after one that could not be fetched", async () => {
  await openPaidStore(await joinOnThisPhone());
  launch("my-store/import");
  getDocumentAsync.mockRejectedValue(new Error("Failed to read the selected document"));
  await press(t("products.import.chooseFile"));
  await see(t("common.unexpected"));

  const facts = { name: "सूची.csv", mimeType: "text/comma-separated-values" };
  getDocumentAsync.mockResolvedValue(pickedFile("name,price\nखाखरा,120\n", facts));
  await press(t("products.import.chooseFile"));
  await see(/खाखरा/);
});

test("an owner sends the store's link by WhatsApp", async () => {
  const owner = await joinOnThisPhone();
  const { id } = await openPaidStore(owner);
  await owner.api("patch", `/stores/${id}`, { shared: true });
  launch("my-store/share");
  await press(t("market.share.whatsApp"));
  const { url } = await owner.api("get", `/stores/${id}/share-link`);
  const message = t("market.share.message", { store: "Asha Sweets", url });
  expect(lastOpenedLink()).toBe(`https://wa.me/?text=${encodeURIComponent(message)}`);
});

test("a buyer reaches the seller by WhatsApp and by the dialer", async () => {
  const owner = await join();
  const store = await openPaidStore(owner);
  const { id } = await owner.api("post", `/stores/${store.id}/products`, { name: "Chai & खारी", priceMinor: 12000 });
  await joinOnThisPhone();
  launch(`market/products/${id}`);

  await press(t("market.contact.button"));
  await press(t("market.contact.whatsApp"));
  const chat = new URL(lastOpenedLink());
  expect(chat.origin + chat.pathname).toBe("https://wa.me/919876543210");
  expect(chat.searchParams.get("text")).toMatch(/Chai & खारी.*₹120/);

  await press(t("market.contact.button"));
  await press(t("common.call"));
  expect(lastOpenedLink()).toBe("tel:+919876543210");
});
