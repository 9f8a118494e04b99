import assert from "node:assert/strict";
import { test } from "node:test";
import { eq } from "drizzle-orm";
import fc from "fast-check";
import { payments, storeTerms } from "../src/db/schema/payments.schema";
import { ok } from "./support/api";
import { addPlan, openUnpaidStore, newReference, sendWebhook, UPI_SETTINGS } from "./support/stores";
import { useServer } from "./support/use-server";

const hub = await useServer(UPI_SETTINGS);
const DAY_MS = 86_400_000;

/** The tests' clock stands at noon in India, where the UTC date is the same. */
function daysInMonthsFrom(time, months) {
  const from = new Date(time);
  const [year, month] = [from.getUTCFullYear(), from.getUTCMonth()];
  const lastDay = new Date(Date.UTC(year, month + months + 1, 0)).getUTCDate();
  return (
    (Date.UTC(year, month + months, Math.min(from.getUTCDate(), lastDay)) - Date.UTC(year, month, from.getUTCDate())) /
    DAY_MS
  );
}

/** The rules told another way: each payment holds a purse of days, and every day spends one from the best purse. */
function newModel() {
  const bought = [];
  const purses = () => bought.filter(({ days }) => days > 0).sort((a, b) => b.plan.maxProducts - a.plan.maxProducts);
  const daysLeft = () => bought.reduce((sum, { days }) => sum + days, 0);
  return {
    bought,
    purses,
    daysLeft,
    succeed(payment) {
      if (bought.includes(payment)) return;
      payment.days = daysInMonthsFrom(hub.now().getTime() + daysLeft() * DAY_MS, payment.plan.months);
      payment.status = "succeeded";
      bought.push(payment);
    },
    spend(days) {
      for (let day = 0; day < days && daysLeft() > 0; day++) purses()[0].days--;
    },
  };
}

const step = fc.record({
  action: fc.constantFrom("pay", "pay", "pay", "confirm", "confirm", "webhook", "reject", "reverse", "wait", "wait"),
  /** Which plan, or which payment, counting back from the newest. */
  pick: fc.constantFrom(0, 0, 0, 1, 1, 2, 3),
  days: fc.integer({ min: 1, max: 45 }),
});

test("random pay, confirm, reject, reverse and time steps lose no term and double none", async () => {
  hub.setTime("2027-01-29T12:00+05:30");
  const plans = [];
  for (const [months, maxProducts] of [
    [1, 10],
    [3, 2],
    [1, 50],
    [2, 10],
  ])
    plans.push(await addPlan(hub, { months, maxProducts }));

  async function walk(steps) {
    const { owner, store } = await openUnpaidStore(hub, { plan: plans[0] });
    const admin = await hub.admin();
    const model = newModel();
    const started = [];

    for (const { action, pick, days } of steps) {
      const payment = started[pick % started.length];
      const decide = () => admin.post(`/admin/payments/${payment.id}/${action}`, { reason: "A reason" });
      if (action === "wait") {
        hub.advance({ days });
        model.spend(days);
        await ok(admin.get("/me"));
      } else if (action === "pay" || !payment) {
        const plan = plans[pick];
        const { paymentId } = await ok(owner.post(`/stores/${store.id}/pay`, { planId: plan.id }));
        const open = started.find(({ status }) => status === "created");
        if (open?.plan === plan) continue;
        if (open) open.status = "failed";
        started.unshift({ id: paymentId, plan, status: "created", reference: newReference() });
      } else if (action === "webhook") {
        const { id: paymentId, plan, reference } = payment;
        await ok(sendWebhook(hub, "payment.succeeded", { paymentId, amountMinor: plan.priceMinor, reference }));
        model.succeed(payment);
      } else {
        assert.ok([200, 409].includes((await decide()).status));
        if (action === "confirm") model.succeed(payment);
        if (action === "reject" && payment.status === "created") payment.status = "failed";
        if (action === "reverse" && payment.status === "succeeded")
          Object.assign(payment, { status: "reversed", days: 0 });
      }

      const { status, expiresAt, maxProducts, terms } = await ok(owner.get("/me/store"));
      const daysOf = ({ startsAt, endsAt }) =>
        (Date.parse(endsAt) - Math.max(Date.parse(startsAt), hub.now().getTime())) / DAY_MS;
      assert.deepEqual(
        terms.map((term) => [term.maxProducts, daysOf(term)]),
        model.purses().map(({ plan, days }) => [plan.maxProducts, days]),
      );
      assert.equal(status, model.daysLeft() > 0 ? "active" : model.bought.length > 0 ? "expired" : "pending_payment");
      if (status !== "active") continue;
      assert.equal(Date.parse(expiresAt), hub.now().getTime() + model.daysLeft() * DAY_MS);
      assert.equal(maxProducts, model.purses()[0].plan.maxProducts);
    }

    const history = (await ok(owner.get(`/stores/${store.id}/payments?limit=100`))).items;
    assert.deepEqual(
      history.map(({ status }) => status),
      started.map(({ status }) => status),
    );
    const standing = model.bought.filter(({ status }) => status === "succeeded").length;
    assert.equal(await hub.ctx.db.$count(storeTerms, eq(storeTerms.storeId, store.id)), standing);
    assert.equal(await owner.points(), 50 + 100 * standing);
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), walk), {
    seed: 20270106,
    numRuns: 12,
  });

  const numbers = (await hub.ctx.db.select().from(payments)).flatMap(({ receiptNo }) => receiptNo ?? []).sort();
  assert.ok(numbers.length > 20);
  for (const [index, number] of numbers.entries()) {
    const [year, serial] = number.split("/");
    assert.equal(Number(serial), index + 1 - numbers.findIndex((other) => other.startsWith(year)));
  }
});
