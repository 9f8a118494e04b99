import { readFile } from "node:fs/promises";
import { ok } from "../../backend/tests/support/api";
import { addPlan, addProducts, openPaidStore, openUnpaidStore, UPI_SETTINGS } from "../../backend/tests/support/stores";
import { addPhotos, choose, expect, field, fill, openTab, press, shown, test } from "../support/fixtures";

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent("download"), press(page, button)]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path(), "latin1") };
}

test("acceptance check 5: a store opened in three steps is declined, paid on a retry, and found in Market search", async ({
  hub,
  openApp,
}) => {
  hub.setTime("2027-01-31T10:00+05:30");
  await addPlan(hub, { name: "Starter", priceMinor: 49_913, months: 3 });
  await addPlan(hub);
  const owner = await hub.join();
  const page = await openApp(owner, "my-store");
  await press(page, "Open a store");
  await choose(page, /Starter/);
  await press(page, "Continue with Starter");
  await fill(page, { "Store name": "Arihant Foods", Description: "Khakhra, made fresh." });
  await choose(page, "Food");
  await press(page, "Back");
  await choose(page, /Starter/);
  await press(page, "Continue with Starter");
  await expect(field(page, "Store name")).toHaveValue("Arihant Foods");
  await page.reload();
  await expect(field(page, "Store name")).toHaveValue("Arihant Foods");
  await fill(page, { "Phone number": "98765 43210" });
  await addPhotos(page);
  await press(page, "Continue to payment");

  await press(page, "Pay ₹499.13");
  await expect(shown(page, "The test bank declined this payment")).toBeVisible();
  await press(page, "Try paying ₹499.13 again");
  await expect(shown(page, "The test bank declined this payment")).toBeVisible();
  const store = await ok(owner.get("/me/store"));
  expect(store).toMatchObject({ status: "pending_payment", logoUrl: expect.any(String) });

  await press(page, "Choose another plan");
  await choose(page, /Standard/);
  await press(page, "Continue with Standard");
  await page.getByRole("button", { name: "Pay ₹1,499" }).dblclick();
  await expect(shown(page, "Your store is in the Market until 31 Jan 2028.")).toBeVisible();
  await press(page, "Go to my store");
  await expect(shown(page, /^Active$/)).toBeVisible();
  await expect(shown(page, "Standard · until 31 Jan 2028")).toBeVisible();
  expect(await owner.points()).toBe(150);

  await addProducts({ owner, store }, 1);
  await press(page, "Back");
  await openTab(page, "Market");
  await page.getByRole("textbox").fill("arihant");
  await expect(shown(page, "Khakhra 1")).toBeVisible();
});

test("an expired store is edited and renewed", async ({ hub, openApp }) => {
  hub.setTime("2027-01-10T10:00+05:30");
  const { owner } = await openPaidStore(hub, { plan: await addPlan(hub, { months: 1 }) });
  hub.advance({ days: 32 });
  await hub.runJob("remind-of-store-expiry");
  const page = await openApp(owner, "notifications");
  await press(page, /plan ends on 10 Feb 2027/);
  await expect(shown(page, /^Expired$/)).toBeVisible();
  await press(page, "Store settings");
  await press(page, "Edit store");
  await fill(page, { "Store name": "Arihant Farsan" });
  await press(page, "Save");
  await expect(shown(page, "Payments and receipts")).toBeVisible();
  await press(page, "Back");
  await expect(shown(page, "Arihant Farsan")).toBeVisible();

  await press(page, /^Renew$/);
  await expect(shown(page, "From now until 11 Mar 2027")).toBeVisible();
  await press(page, "Pay ₹1,499");
  await press(page, "Go to my store");
  await expect(shown(page, /^Active$/)).toBeVisible();
});

test.describe("by UPI", () => {
  test.use({ settings: UPI_SETTINGS });

  test("the admin confirms a payment, and its owner sees it live and gets the receipt", async ({ hub, openApp }) => {
    hub.setTime("2027-01-10T10:00+05:30");
    const { owner } = await openUnpaidStore(hub);
    const desk = await openApp(await hub.admin(), "admin/payments");
    const page = await openApp(owner, "my-store", { permissions: ["clipboard-read", "clipboard-write"] });
    await press(page, "Pay now");
    await press(page, "Pay ₹1,499");
    await press(page, "Copy UPI ID");
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("sangh@examplebank");
    expect((await download(page, "Save QR")).content).toMatch(/^.PNG/);
    await fill(page, { "12-digit UPI reference": "4123 4567 8901" });
    await press(page, "Send reference");
    await expect(shown(page, "Waiting for confirmation")).toBeVisible();

    await expect(shown(desk, "412345678901")).toBeVisible();
    await press(desk, /^Confirm$/);
    await press(desk, "Yes, it arrived");
    await expect(shown(desk, "Nothing is waiting")).toBeVisible();

    await expect(shown(page, "Payment received")).toBeVisible();
    expect(await download(page, "Receipt (PDF)")).toEqual({
      name: "receipt-2026-27-0001.pdf",
      content: expect.stringMatching(/^%PDF/),
    });
    await press(page, "Go to my store");
    await expect(shown(page, /^Active$/)).toBeVisible();
  });
});

test.describe("where plans are not sold", () => {
  test.use({ settings: { PURCHASE_PLATFORMS: "android" } });

  test("the owner is offered no payment, and the treasurer records and reverses one", async ({ hub, openApp }) => {
    const guest = await openApp(null);
    await expect(shown(guest, "Send code")).toBeVisible();
    await expect(shown(guest, "Store plans and prices")).toBeHidden();

    const { owner } = await openUnpaidStore(hub);
    const page = await openApp(owner, "my-store");
    await expect(shown(page, "Awaiting payment")).toBeVisible();
    await expect(page.getByRole("button", { name: "Pay now" })).toHaveCount(0);
    await press(page, "Store settings");
    await expect(shown(page, "Edit store")).toBeVisible();
    await expect(page.getByRole("button", { name: "Change plan" })).toHaveCount(0);
    await press(page, "Back");

    const desk = await openApp(await hub.admin(), "admin/stores");
    await press(desk, /Arihant Foods/);
    await press(desk, "Record a payment");
    await choose(desk, "Cash");
    await fill(desk, { "Amount received (₹)": "1,000" });
    await press(desk, "Record and issue receipt");
    await expect(shown(desk, "The amount differs from the plan's price")).toBeVisible();
    await fill(desk, { Note: "Committee's discount" });
    await press(desk, "Record and issue receipt");
    await expect(shown(page, /^Active$/)).toBeVisible();

    await press(desk, /^Reverse$/);
    await fill(desk, { Reason: "Wrong store" });
    await press(desk, "Reverse payment");
    await expect(shown(page, /^Expired$/)).toBeVisible();
    await desk.goto("admin/takings");
    expect((await download(desk, "Export for the auditor")).content).toMatch(/Reversal,.*,-1000,.*Wrong store/);
  });
});
