import { ok } from "../../backend/tests/support/api";
import { addBenefit, setBalance } from "../../backend/tests/support/points";
import { openPaidStore } from "../../backend/tests/support/stores";
import { answer, choose, doubleTapInto, expect, fill, fillDate, press, shown, test } from "../support/fixtures";

const CODE = /^\w{4}-\w{4}$/;

async function redeemBook(page) {
  await press(page, "Redeem Samayik book");
  await press(page, "Get my code");
  return shown(page, CODE).innerText();
}

test("acceptance check 10: 40 points cannot buy a benefit of 60, and 60 give a code that opens offline", async ({
  hub,
  openApp,
}) => {
  const admin = await hub.admin();
  const member = await setBalance(admin, await hub.join(), 40);
  await addBenefit(admin);
  const page = await openApp(member, "points");
  await expect(shown(page, "20 more to go")).toBeVisible();
  await expect(page.getByRole("button", { name: "Redeem" })).toHaveCount(0);
  await expect(page.getByTestId("balance")).toHaveText("40");

  await setBalance(admin, member, 60);
  const code = await redeemBook(page);
  await press(page, "Back");
  await expect(page.getByTestId("balance")).toHaveText("0");

  await page.context().setOffline(true);
  await choose(page, "My codes");
  await press(page, code);
  await expect(page.getByRole("img", { name: `QR code of ${code}` })).toBeVisible();
});

test("neither a double tap nor a retry after a lost reply spends twice", async ({ hub, openApp }) => {
  const admin = await hub.admin();
  const member = await setBalance(admin, await hub.join(), 200);
  const benefit = await addBenefit(admin);
  const codes = async () => (await ok(member.get("/redemptions"))).items.map(({ code }) => code);
  const page = await openApp(member, "points");

  await doubleTapInto(page.getByRole("button", { name: "Redeem Samayik book" }), "Get my code");
  const confirm = page.getByRole("button", { name: "Get my code" });
  await confirm.click({ trial: true });
  expect(await member.points()).toBe(200);

  // Both taps come before the button can be drawn as busy.
  await confirm.evaluate((button) => [button.click(), button.click()]);
  const first = await shown(page, CODE).innerText();
  expect([await member.points(), await codes()]).toEqual([140, [first]]);

  await press(page, "Back");
  await page.route("**/redemptions", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, "Redeem Samayik book");
  await expect(shown(page, "You already have an unused code")).toBeVisible();
  await press(page, "Get my code");
  await expect(shown(page, "you will not pay twice")).toBeVisible();
  expect(await member.points()).toBe(80);
  // Neither a new cost nor too few points for it may turn the retry into another purchase.
  await ok(admin.patch(`/admin/benefits/${benefit.id}`, { pointsCost: 90 }));
  await expect(shown(page, "10 more to go")).toBeVisible();
  await press(page, "Try again");
  const second = await shown(page, CODE).innerText();
  expect([await member.points(), await codes()]).toEqual([80, [second, first]]);

  await doubleTapInto(page.getByRole("button", { name: "Cancel this code" }), "Cancel this code");
  await answer(page, "Cancel this code");
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  expect(await member.points()).toBe(140);
});

test("a member earns and redeems, the partner store marks the code used, and the member sees it", async ({
  hub,
  openApp,
}) => {
  const { owner, store } = await openPaidStore(hub);
  await addBenefit(await hub.admin(), { pointsCost: 51, storeId: store.id });
  const member = await hub.join({ name: "Asha Shah" });
  hub.advance({ days: 1 });
  const page = await openApp(member, "points");
  await expect(shown(page, "+1 Punya Point")).toBeVisible();
  const code = await redeemBook(page);

  const counter = await openApp(owner, "me");
  await press(counter, "Benefits counter");
  async function check() {
    await fill(counter, { "Member's code": code.replace("-", "").toLowerCase() });
    await press(counter, "Check code");
  }
  await check();
  await expect(shown(counter, "Asha Shah")).toBeVisible();
  await press(counter, "Mark as used");
  await expect(shown(page, /^Used$/)).toBeVisible();
  await press(counter, "Next code");
  await check();
  await expect(shown(counter, /^This code was already used on /)).toBeVisible();
  await press(counter, "Back");
  await expect(shown(counter, "Handed over by you")).toBeVisible();
});

test("an admin renews cards, adjusts points, ties a benefit to a store and reads the audit log", async ({
  hub,
  openApp,
}) => {
  const [admin, member] = [await hub.admin(), await hub.join({ name: "Asha Shah" })];
  const { owner, store } = await openPaidStore(hub);
  await ok(admin.post(`/admin/members/${member.id}/card`, { validUntil: "2020-01-01" }));
  const page = await openApp(member, "me");
  await press(page, "Request renewal");
  await expect(shown(page, /^Renewal requested/)).toBeVisible();

  const desk = await openApp(admin, "admin/cards");
  await press(desk, "Asha Shah");
  await press(desk, "Extend card");
  await press(desk, "Save");
  await expect(shown(page, /^Valid until/)).toBeVisible();
  await press(desk, "Adjust points");
  await fill(desk, { Points: "25", Reason: "Seva at the camp" });
  await press(desk, "Save");
  await expect(shown(desk, "Balance 75")).toBeVisible();

  await press(desk, "Back");
  await press(desk, "Extend many cards");
  await fillDate(desk, "Cards that expire before", "2020-01-01");
  await fillDate(desk, "New last day", "2099-03-31");
  await press(desk, "Count the cards");
  await expect(shown(desk, "No card expires before that date")).toBeVisible();
  await fillDate(desk, "Cards that expire before", "2099-01-01");
  await press(desk, "Count the cards");
  await press(desk, "Extend 3 cards");
  await expect(shown(page, /^Valid until 31 Mar 2099$/)).toBeVisible();

  await desk.goto("admin/benefits");
  await press(desk, "Add benefit");
  await fill(desk, { Title: "Eye camp", "Cost in points": "30", "Stock left": "5" });
  await press(desk, "Choose a store");
  await fill(desk, { "Find a store by name": "navkar" });
  await expect(shown(desk, "No store matches")).toBeVisible();
  await fill(desk, { "Find a store by name": "arihant" });
  await press(desk, "Arihant Foods, Jaipur");
  await press(desk, "Save");
  await press(desk, "Eye camp");
  await fill(desk, { "Cost in points": "35" });
  await press(desk, "Save");
  await expect(shown(desk, "35 points · 5 left")).toBeVisible();
  expect((await ok(owner.get("/benefits"))).items).toMatchObject([{ pointsCost: 35, storeId: store.id }]);

  await desk.goto("admin/audit");
  await expect(shown(desk, "Adjusted points")).toBeVisible();
  await expect(shown(desk, "Seva at the camp")).toBeVisible();
});

test.describe(() => {
  test.use({ scheduledJob: "check-ledger" });

  test("an admin starts the ledger check, and its result appears by itself", async ({ hub, openApp }) => {
    const page = await openApp(await hub.admin(), "admin/points");
    await expect(shown(page, "It has not run yet")).toBeVisible();
    await press(page, "Check now");
    await expect(shown(page, "1 balance was checked")).toBeVisible();

    await hub.join();
    await press(page, "Check now");
    await expect(shown(page, "All 2 balances equal their histories")).toBeVisible();
  });
});
