import { ok } from "../../backend/tests/support/api";
import { startPayment } from "../../backend/tests/support/payments";
import { openPaidStore, UPI_SETTINGS } from "../../backend/tests/support/stores";
import { expect, fill, press, shown, test } from "../support/fixtures";

test("the treasurer adds a plan, changes its price and retires it", async ({ hub, openApp }) => {
  const offered = async () => (await ok(hub.guest.get("/store-plans"))).items;
  const desk = await openApp(await hub.admin(), "admin/plans");
  await press(desk, "Add a plan");
  await fill(desk, { "Plan name": "Festival", "Price (₹)": "1,251.50", Months: "0", "Product limit": "40" });
  await press(desk, "Save");
  await expect(shown(desk, "Enter 1 or more.")).toBeVisible();
  await fill(desk, { Months: "2" });
  await desk.getByRole("button", { name: "Save" }).dblclick();
  await expect(shown(desk, "2 months · 40 products")).toBeVisible();
  expect(await offered()).toMatchObject([{ name: "Festival", priceMinor: 125_150, months: 2, maxProducts: 40 }]);

  await press(desk, /Festival/);
  await fill(desk, { "Price (₹)": "999" });
  await desk.getByRole("switch", { name: "On offer" }).click();
  await press(desk, "Back");
  await press(desk, "Keep editing");
  await press(desk, "Save");
  await expect(desk.getByRole("button", { name: /Festival.*₹999.*Not on offer/ })).toBeVisible();
  expect(await offered()).toEqual([]);
});

test("a suspended store leaves the Market with the reason shown to its owner, and is restored", async ({
  hub,
  openApp,
}) => {
  const { owner, store } = await openPaidStore(hub);
  const inMarket = async () => (await ok(owner.get("/stores"))).items.length;
  const page = await openApp(owner, "my-store");
  const desk = await openApp(await hub.admin(), `admin/stores/${store.id}`);
  await press(desk, /^Suspend$/);
  await fill(desk, { Reason: "Sells leather belts" });
  await press(desk, "Suspend store");
  await expect(shown(page, "Reason: Sells leather belts")).toBeVisible();
  expect(await inMarket()).toBe(0);

  await press(desk, "Restore");
  await expect(shown(page, /^Active$/)).toBeVisible();
  expect(await inMarket()).toBe(1);
});

test.describe("by UPI", () => {
  test.use({ settings: UPI_SETTINGS });

  test("a wrong amount is rejected, listed and resolved, and its owner can try again", async ({ hub, openApp }) => {
    const payment = await startPayment(hub);
    await ok(payment.claim("412345678901"));
    const page = await openApp(payment.owner, `my-store/payments/${payment.id}`);
    const desk = await openApp(await hub.admin(), "admin/payments");
    await press(desk, /^Reject$/);
    await fill(desk, { Reason: "Only ₹149 arrived" });
    await press(desk, "Reject payment");
    await expect(shown(desk, "Nothing is waiting")).toBeVisible();
    await expect(shown(page, "Reason: Only ₹149 arrived")).toBeVisible();
    await press(page, "Try again");
    await press(page, "Pay ₹1,499");
    await expect(shown(page, "1. Send ₹1,499")).toBeVisible();

    await desk.goto("admin/unmatched");
    await press(desk, "List an amount");
    await fill(desk, { "Amount received (₹)": "149", Note: "Arihant Foods sent too little" });
    await press(desk, "Save");
    await press(desk, "Mark as resolved");
    await fill(desk, { "What was done": "Sent back" });
    await press(desk, "Save");
    await expect(shown(desk, /^Resolved$/)).toBeVisible();
    expect((await ok((await hub.admin()).get("/admin/payments/unmatched"))).items).toMatchObject([
      { amountMinor: 14_900, resolution: "Sent back" },
    ]);
  });
});
