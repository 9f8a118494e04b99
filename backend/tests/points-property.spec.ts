import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ok } from "./support/api";
import { addBenefit, redeem, stockOf } from "./support/points";
import { useServer } from "./support/use-server";

const hub = await useServer();
hub.setTime("2030-01-01T12:00:00+05:30");
const admin = await hub.admin();

const STOCK = 3;
const TERMS = [
  { pointsCost: 0, codeValidDays: 1 },
  { pointsCost: 15, codeValidDays: 1 },
  { pointsCost: 40, codeValidDays: 3 },
];

const step = fc.record({
  kind: fc.constantFrom("post", "redeem", "redeem", "redeem", "cancel", "use", "adjust", "nextDay", "nextDay"),
  who: fc.nat(1),
  which: fc.nat(20),
  delta: fc.integer({ min: -60, max: 60 }).filter((delta) => delta !== 0),
});

/** Plays the steps on the server and on a plain model, which must agree on every outcome. */
async function play(steps) {
  const holders = await Promise.all([0, 1].map(async () => ({ api: await hub.join(), balance: 50, postsToday: 0 })));
  const benefits = await Promise.all(TERMS.map((terms) => addBenefit(admin, { ...terms, stock: STOCK })));
  const codes = [];
  const liveCodes = () => codes.filter(({ status }) => status === "issued");

  async function expectSuccess(pending, expected) {
    const { status, body } = await pending;
    assert.equal(status, expected ? 200 : 409, JSON.stringify(body));
    return expected && body;
  }

  function release(code, status) {
    code.status = status;
    code.holder.balance += code.benefit.pointsCost;
    code.benefit.stock++;
  }

  const acts = {
    async post({ holder }) {
      await ok(holder.api.post("/posts", { body: "Jai Jinendra" }));
      if (++holder.postsToday <= 3) holder.balance += 5;
    },
    async redeem({ holder, benefit }) {
      const issued = await expectSuccess(
        redeem(holder.api, benefit),
        benefit.stock > 0 && holder.balance >= benefit.pointsCost,
      );
      if (!issued) return;
      codes.push({ ...issued, holder, benefit, daysLeft: benefit.codeValidDays });
      holder.balance -= benefit.pointsCost;
      benefit.stock--;
    },
    async cancel({ code }) {
      if (
        code &&
        (await expectSuccess(code.holder.api.post(`/redemptions/${code.id}/cancel`), code.status === "issued"))
      )
        release(code, "cancelled");
    },
    async use({ code }) {
      if (code && (await expectSuccess(admin.post("/redemptions/use", { code: code.code }), code.status === "issued")))
        code.status = "used";
    },
    async adjust({ holder, delta }) {
      const pending = admin.post(`/admin/members/${holder.api.id}/points`, { delta, note: "Seva" });
      if (await expectSuccess(pending, holder.balance + delta >= 0)) holder.balance += delta;
    },
    async nextDay({ holder }) {
      hub.advance({ days: 1 });
      await Promise.all([hub.runJob("expire-codes"), hub.runJob("expire-codes")]);
      for (const code of liveCodes()) if (--code.daysLeft < 0) release(code, "expired");
      for (const each of holders) each.postsToday = 0;
      await ok(holder.api.post("/me/daily-open"));
      holder.balance++;
    },
  };
  for (const { kind, who, which, delta } of steps)
    await acts[kind]({
      holder: holders[who],
      benefit: benefits[which % benefits.length],
      code: codes[which % codes.length],
      delta,
    });

  for (const { api, balance } of holders) {
    const ledger = await ok(api.get("/me/points?limit=100"));
    let sum = 0;
    for (const entry of ledger.items.reverse()) assert.equal(entry.balanceAfter, (sum += entry.delta));
    assert.deepEqual([ledger.balance, sum], [balance, balance]);
  }
  for (const benefit of benefits) assert.equal(await stockOf(admin, benefit), benefit.stock);
}

test("random awards, redemptions, cancellations, expiries and adjustments keep every balance and stock right", async () => {
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 40 }), play), {
    seed: 108,
    numRuns: 8,
    endOnFailure: true,
  });
  await hub.runJob("check-ledger");
  assert.equal((await ok(admin.get("/admin/points/integrity"))).last.mismatchCount, 0);
});
