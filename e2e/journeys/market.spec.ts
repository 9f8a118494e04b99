import { ok } from "../../backend/tests/support/api";
import { stock } from "../../backend/tests/support/market";
import { openPaidStore } from "../../backend/tests/support/stores";
import { choose, expect, fill, press, shown, test } from "../support/fixtures";

test("a buyer finds a product by its Hindi spelling and reaches WhatsApp, and the owner sees the visit", async ({
  hub,
  openApp,
}) => {
  const { owner, store } = await openPaidStore(hub);
  const [{ id }] = await stock(hub, store, [{ name: "Methi Khakhra", mrpMinor: 14_100 }, "Kaju Katli"]);
  const page = await openApp(await hub.join(), "market");
  await page.context().route("https://wa.me/**", (route) => route.fulfill({ body: "" }));

  await expect(shown(page, "Kaju Katli")).toBeVisible();
  await fill(page, { "Search products": "खाखरा" });
  await expect(shown(page, "Kaju Katli")).toBeHidden();
  await press(page, "Methi Khakhra");
  await expect(shown(page, "14% off")).toBeVisible();
  const [shared] = await Promise.all([page.context().waitForEvent("page"), press(page, "Send on WhatsApp")]);
  await expect(shared).toHaveURL(new RegExp(`app%2Fmarket%2Fproducts%2F${id}$`));
  await press(page, "Contact seller");
  const [chat] = await Promise.all([page.context().waitForEvent("page"), press(page, "Message on WhatsApp")]);
  await expect(chat).toHaveURL(/wa\.me\/919876543210\?text=.*Methi%20Khakhra/);

  const insights = await openApp(owner, `insights/${store.id}`);
  await expect(shown(insights, "1 view · 1 contact tap")).toBeVisible();
});

test("a buyer browses businesses by category, searches a store and reports it", async ({ hub, openApp }) => {
  const { store } = await openPaidStore(hub);
  await stock(hub, store, ["Ghevar", ...Array.from({ length: 20 }, (_, index) => `Khakhra ${index}`)]);
  const page = await openApp(await hub.join(), "market");
  await choose(page, "Businesses");
  await choose(page, "Books");
  await press(page, "Look everywhere");
  await press(page, "Arihant Foods");
  await fill(page, { "Search this store": "ghev" });
  await expect(shown(page, "Khakhra 19")).toBeHidden();
  await expect(shown(page, "Ghevar")).toBeVisible();

  await press(page, "Report this store");
  await page.getByRole("dialog").getByRole("textbox").fill("Wrong phone number");
  await page.getByRole("dialog").getByRole("button", { name: "Send" }).click();
  const admin = await hub.admin();
  await expect.poll(async () => (await ok(admin.get("/admin/reports"))).items[0]?.targetId).toBe(store.id);
});

test("an owner switches the public page on, and anyone can open it", async ({ hub, openApp }) => {
  const { owner, store } = await openPaidStore(hub);
  await stock(hub, store, ["Ghevar"]);
  const guest = await openApp(null, `/shop/${store.id}`);
  await expect(shown(guest, "This store's page is not open")).toBeVisible();

  const page = await openApp(owner, "my-store/share", { permissions: ["clipboard-read", "clipboard-write"] });
  await page.getByRole("switch", { name: "Public store page" }).click();
  await press(page, "Copy link");
  await expect(shown(page, "Copied")).toBeVisible();
  await guest.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(guest.getByRole("heading", { name: "Ghevar" })).toBeVisible();

  const [poster] = await Promise.all([page.context().waitForEvent("page"), press(page, "Print a QR poster")]);
  await expect(shown(poster, "Scan to see our products and prices")).toBeVisible();
});
