import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "drizzle-orm";
import { databaseErrorOf } from "../src/db/errors";
import { takeBackAward } from "../src/services/points/ledger.service";
import { ok, refused } from "./support/api";
import { addBenefit, redeem, setBalance, stockOf } from "./support/points";
import { openPaidStore } from "./support/stores";
import { useServer } from "./support/use-server";

const hub = await useServer({}, ["check-ledger"]);
hub.setTime("2030-03-10T12:00:00+05:30");
const admin = await hub.admin();

const memberWith = async (points, profile = {}) => setBalance(admin, await hub.join(profile), points);
const times = (count, act) => Promise.all(Array.from({ length: count }, act));
const outcomes = (replies) => replies.map(({ body }) => body.error ?? "ok").sort();
const oneWinner = (count, error) => [...Array(count - 1).fill(error), "ok"];
const cancel = (member, { id }) => member.post(`/redemptions/${id}/cancel`);
const use = (clerk, { code }) => clerk.post("/redemptions/use", { code });
const setCard = (member, validUntil) => ok(admin.post(`/admin/members/${member.id}/card`, { validUntil }));
const inbox = async (member) => (await ok(member.get("/me/notifications"))).items.map(({ type }) => type);

test("acceptance check 10: 40 points are refused for a benefit of 60, and 60 give a code and leave 0", async () => {
  const [member, benefit] = await Promise.all([memberWith(40), addBenefit(admin)]);
  await refused(redeem(member, benefit), 409, "INSUFFICIENT_POINTS");
  assert.equal(await member.points(), 40);

  await setBalance(admin, member, 60);
  const { code, status, balance, validUntil } = await ok(redeem(member, benefit));
  assert.match(code, /^[^01258OQILZSGBU]{4}-[^01258OQILZSGBU]{4}$/);
  assert.deepEqual([status, balance, validUntil, await member.points()], ["issued", 0, "2030-04-09", 0]);

  const first = await ok(member.get("/me/points?limit=2"));
  const second = await ok(member.get(`/me/points?limit=2&cursor=${first.nextCursor}`));
  assert.deepEqual([second.balance, second.nextCursor], [0, null]);
  assert.deepEqual(
    [...first.items, ...second.items].map((entry) => [entry.reason, entry.delta, entry.balanceAfter, entry.detail]),
    [
      ["redeem", -60, 0, "Samayik book"],
      ["admin", 20, 60, "Seva at the camp"],
      ["admin", -10, 40, "Seva at the camp"],
      ["signup", 50, 50, null],
    ],
  );
});

test("a balance of 60 and 50 parallel redemptions give one code", async () => {
  const [member, benefit] = await Promise.all([memberWith(60), addBenefit(admin, { stock: 100 })]);
  assert.deepEqual(outcomes(await times(50, () => redeem(member, benefit))), oneWinner(50, "INSUFFICIENT_POINTS"));
  assert.deepEqual([await member.points(), await stockOf(admin, benefit)], [0, 99]);
  assert.equal((await ok(member.get("/redemptions"))).items.length, 1);
});

test("a stock of 1 and 20 members at once give one code, and the others keep their points", async () => {
  const benefit = await addBenefit(admin, { pointsCost: 50, stock: 1 });
  const members = await times(20, () => hub.join());
  assert.deepEqual(
    outcomes(await Promise.all(members.map((member) => redeem(member, benefit)))),
    oneWinner(20, "OUT_OF_STOCK"),
  );
  assert.deepEqual((await Promise.all(members.map((member) => member.points()))).sort(), [0, ...Array(19).fill(50)]);
});

test("a limit per member holds in a race, for a free benefit too, and a cancelled code frees it", async () => {
  const [member, benefit] = await Promise.all([hub.join(), addBenefit(admin, { pointsCost: 0, perMemberLimit: 1 })]);
  const replies = await times(10, () => redeem(member, benefit));
  assert.deepEqual(outcomes(replies), oneWinner(10, "MEMBER_LIMIT_REACHED"));
  await ok(cancel(member, replies.find(({ body }) => body.code).body));
  assert.equal((await ok(redeem(member, benefit))).balance, 50);
});

test("a retry with the same key gives the same code, charged once", async () => {
  const [member, benefit] = await Promise.all([memberWith(200), addBenefit(admin)]);
  const replies = await times(5, () => ok(redeem(member, benefit, { "idempotency-key": "lost-reply" })));
  assert.equal(new Set(replies.map(({ code }) => code)).size, 1);
  assert.equal(await member.points(), 140);
});

test("of two counters, or of use and cancel, exactly one wins", async () => {
  const { owner, store } = await openPaidStore(hub);
  const benefit = await addBenefit(admin, { pointsCost: 50, storeId: store.id });
  await times(6, async (_, round) => {
    const member = await hub.join();
    const code = await ok(redeem(member, benefit));
    const [used, rival] = await Promise.all([use(owner, code), round % 2 ? use(admin, code) : cancel(member, code)]);
    assert.deepEqual(outcomes([used, rival]), oneWinner(2, "CODE_NOT_USABLE"));
    assert.equal(await member.points(), rival.body.status === "cancelled" ? 50 : 0);
  });
});

test("the counter reads a code however it is typed, hides it from others, and says when it was used", async () => {
  const { owner, store } = await openPaidStore(hub);
  const other = await openPaidStore(hub);
  const member = await memberWith(60, { name: "Asha Shah" });
  const redemption = await ok(redeem(member, await addBenefit(admin, { storeId: store.id })));
  const seen = await ok(owner.post("/redemptions/check", { code: redemption.code.replace("-", "").toLowerCase() }));
  assert.deepEqual([seen.status, seen.member.name, seen.benefit.title], ["issued", "Asha Shah", "Samayik book"]);
  for (const stranger of [other.owner, member]) await refused(use(stranger, redemption), 404, "NOT_FOUND");
  await refused(cancel(owner, redemption), 404, "NOT_FOUND");

  await ok(use(owner, redemption));
  const again = await refused(use(owner, redemption), 409, "CODE_NOT_USABLE");
  assert.equal(again.message, "This code was already used on 10 Mar 2030 at 12:00.");
  assert.equal((await ok(owner.get("/me/counter/codes"))).items[0].id, redemption.id);
  assert.equal((await inbox(member))[0], "code.used");
});

test("wrong guesses are rate-limited, and right ones are not", async (t) => {
  const [clerk, member] = await Promise.all([openPaidStore(hub), memberWith(60)]);
  const { code } = await ok(redeem(member, await addBenefit(admin, { storeId: clerk.store.id })));
  hub.ctx.settings.RATE_LIMITS = "on";
  t.after(() => void (hub.ctx.settings.RATE_LIMITS = "off"));
  const check = (code) => clerk.owner.post("/redemptions/check", { code });
  for (let round = 0; round < 12; round++) await ok(check(code));
  for (let round = 0; round < 10; round++) await refused(check("AAAA-AAAA"), 404, "NOT_FOUND");
  await refused(check(code), 429, "RATE_LIMITED");
});

test("cancelling returns what was paid and the stock, once, whatever the benefit costs now", async () => {
  const [member, benefit] = await Promise.all([memberWith(60), addBenefit(admin, { stock: 2 })]);
  const code = await ok(redeem(member, benefit));
  await ok(admin.patch(`/admin/benefits/${benefit.id}`, { pointsCost: 10 }));
  assert.deepEqual(outcomes(await times(4, () => cancel(member, code))), oneWinner(4, "CODE_NOT_USABLE"));
  assert.deepEqual([await member.points(), await stockOf(admin, benefit)], [60, 2]);
  await refused(member.post("/redemptions", { benefitId: benefit.id, pointsCost: 60 }), 409, "CHANGED_MEANWHILE");
});

test("taking back stops at 0, and a later refund pays what is owed", async () => {
  const member = await hub.join();
  const post = await ok(member.post("/posts", { body: "Jai Jinendra" }));
  const code = await ok(redeem(member, await addBenefit(admin, { pointsCost: 53 })));
  await times(2, () => takeBackAward(hub.ctx, "post", post.id));
  const { owed, posts } = await ok(member.get("/me/points/today"));
  assert.deepEqual([await member.points(), owed, posts], [0, 3, 1]);
  assert.equal((await ok(cancel(member, code))).balance, 50);
});

test("a benefit is redeemed only while it is on and within its days", async () => {
  const member = await hub.join();
  for (const terms of [{ active: false }, { startsAt: "2030-03-11" }, { endsAt: "2030-03-09" }])
    await refused(redeem(member, await addBenefit(admin, { pointsCost: 0, ...terms })), 409, "BENEFIT_UNAVAILABLE");
  const benefit = await addBenefit(admin, { pointsCost: 0, startsAt: "2030-03-10", endsAt: "2030-03-10" });
  await ok(redeem(member, benefit));
  await refused(admin.patch(`/admin/benefits/${benefit.id}`, { endsAt: "2030-03-01" }), 400, "VALIDATION_FAILED");
  const { items } = await ok(member.get("/benefits?limit=100"));
  assert.deepEqual([items.at(-1).blocker, items.at(-1).missingPoints], ["INSUFFICIENT_POINTS", 10]);
});

test("a card redeems on its last day and not after; then a request fills the queue until it is extended", async () => {
  const [member, benefit] = await Promise.all([hub.join(), addBenefit(admin, { pointsCost: 0 })]);
  await setCard(member, "2030-03-10");
  const code = await ok(redeem(member, benefit));
  await refused(member.post("/me/card/renewal"), 409, "CARD_NOT_EXPIRED");
  await setCard(member, "2030-03-09");
  await refused(redeem(member, benefit), 409, "CARD_EXPIRED");
  await ok(use(admin, code));

  const queue = async () => (await ok(admin.get("/admin/cards/renewals"))).items.map(({ id }) => id);
  await times(2, () => ok(member.post("/me/card/renewal")));
  assert.deepEqual(await queue(), [member.id]);
  assert.deepEqual(
    await ok(admin.post("/admin/cards/extend", { expiringBefore: "2030-04-01", validUntil: "2031-03-31" })),
    { extended: 1 },
  );
  assert.deepEqual([await queue(), (await ok(member.get("/me"))).card.validUntil], [[], "2031-03-31"]);
});

test("an admin finds members, must give a note, and is audited", async () => {
  const member = await memberWith(70, { name: "Nirmala Kothari" });
  for (const q of ["kothari NIR", member.member.card.memberNo, String(Number(member.member.card.memberNo.slice(4)))])
    assert.deepEqual(
      (await ok(admin.get(`/admin/members?q=${q}`))).items.map(({ id }) => id),
      [member.id],
    );
  const found = async (q) => (await ok(admin.get(`/admin/members?${new URLSearchParams({ q })}`))).items.length;
  await memberWith(50, { name: "K.L. D'Souza-श्रीमाल" });
  const typed = ["श्रीम", "d'sou k.l.", "\\", "'", "-", "a:* | !b"];
  assert.deepEqual(await Promise.all(typed.map(found)), [1, 1, 0, 0, 0, 0]);
  const adjust = (body) => admin.post(`/admin/members/${member.id}/points`, body);
  await refused(adjust({ delta: 5, note: " " }), 400, "VALIDATION_FAILED");
  await refused(adjust({ delta: -71, note: "Mistake" }), 409, "INSUFFICIENT_POINTS");
  const [{ action, actorName, subject, note }] = (await ok(admin.get("/admin/audit"))).items;
  assert.deepEqual(
    [action, actorName, subject, note],
    ["points.adjusted", "Test Admin", "Nirmala Kothari", "Seva at the camp"],
  );
});

test("the last admin stays, even when two step down at once", async () => {
  const second = await hub.join();
  const setRole = (by, { id }, role) => by.post(`/admin/members/${id}/role`, { role });
  await refused(setRole(admin, admin, "member"), 409, "LAST_ADMIN");
  await ok(setRole(admin, second, "admin"));
  assert.deepEqual(
    outcomes(await Promise.all([admin, second].map((one) => setRole(one, one, "member")))),
    oneWinner(2, "LAST_ADMIN"),
  );
  await hub.admin();
  await ok(setRole(admin, second, "member"));
  await refused(second.get("/admin/members"), 403, "FORBIDDEN");
});

test("opening at 23:59, 00:01 and 05:31 India time earns 1, 1 and nothing, and the day of joining nothing", async () => {
  const member = await hub.join();
  for (const [moment, points] of [
    ["10T13:00", 0],
    ["11T23:59", 1],
    ["12T00:01", 1],
    ["12T05:31", 0],
  ]) {
    hub.setTime(`2030-03-${moment}:00+05:30`);
    await member.points();
    const claims = await times(3, () => ok(member.post("/me/daily-open")));
    assert.equal(
      claims.reduce((sum, { awarded }) => sum + awarded, 0),
      points,
    );
  }
  assert.equal(await member.points(), 52);
});

test("members are reminded once a stage before their card expires, and once after", async () => {
  const member = await hub.join();
  await setCard(member, "2030-04-01");
  for (const days of [0, 1, 14, 7]) {
    hub.advance({ days });
    await hub.runJob("remind-of-cards");
  }
  assert.deepEqual(await inbox(member), ["card.expired", "card.expiring", "card.expiring", "card.extended"]);
});

test("the report counts by the community's months, and the CSV hides live codes and defuses formulas", async () => {
  hub.setTime("2030-06-01T00:10:00+05:30");
  const member = await hub.join({ name: "=Asha" });
  const benefit = await addBenefit(admin, { pointsCost: 20 });
  await ok(cancel(member, await ok(redeem(member, benefit))));
  await ok(redeem(member, benefit));
  const { months } = await ok(admin.get("/admin/points/months"));
  assert.deepEqual(months.at(-1), { month: "2030-06-01", issued: 50, redeemed: 40, refunded: 20, removed: 0 });
  for (const issued of [100, 150]) {
    hub.advance({ minutes: 90 });
    await hub.join();
    const later = await ok(admin.get("/admin/points/months"));
    assert.deepEqual(later.months, months.with(-1, { ...months.at(-1), issued }), "Kept totals count once");
  }
  const lastRow = String(await ok(admin.get("/admin/redemptions/export")))
    .trim()
    .split("\n")
    .at(-1);
  assert.equal(lastRow, `2030-06-01 00:10,${member.member.card.memberNo},'=Asha,Samayik book,,20,,issued,2030-07-01,,`);
});

test("the database refuses a wrong ledger, and the nightly check reports a balance changed behind it", async () => {
  const { id } = await hub.join();
  const run = (statement) => hub.ctx.db.execute(statement);
  for (const [statement, code] of [
    [sql`update members set points = -1 where id = ${id}`, "23514"],
    [sql`update point_entries set delta = 1 where member_id = ${id}`, "23001"],
    [
      sql`insert into point_entries (member_id, delta, balance_after, reason, once_key, created_at)
      values (${id}, 50, 100, 'signup', ${`signup:${id}`}, now())`,
      "23505",
    ],
  ])
    await assert.rejects(run(statement), (error) => databaseErrorOf(error).code === code);
  const live = await admin.listen();
  await ok(admin.post("/admin/points/integrity"));
  await live.next("ledger.checked");
  assert.equal((await ok(admin.get("/admin/points/integrity"))).last.mismatchCount, 0);

  await run(sql`update members set points = 51 where id = ${id}`);
  await hub.runJob("check-ledger");
  const { mismatches } = (await ok(admin.get("/admin/points/integrity"))).last;
  assert.deepEqual(
    mismatches.map((found) => [found.id, found.balance, found.ledgerSum]),
    [[id, 51, 50]],
  );
  assert.equal((await inbox(admin))[0], "ledger.mismatch");
});

test("a CSV of thousands of redemptions holds each once, in order, under one heading", async () => {
  const [member, benefit] = [await hub.join(), await addBenefit(admin)];
  await hub.ctx.db.execute(sql`
    insert into redemptions (id, member_id, benefit_id, code, points_paid, valid_until, created_at)
    select gen_random_uuid(), ${member.id}, ${benefit.id}, 'BULK' || n, 0, '2020-01-01', now()
    from generate_series(1, 2500) as n order by n`);
  const csv = String(await ok(admin.get("/admin/redemptions/export")));
  assert.deepEqual(
    csv.match(/BULK\d+/g),
    Array.from({ length: 2500 }, (_, index) => `BULK${index + 1}`),
  );
  assert.deepEqual(csv.match(/\uFEFF|Redeemed at/g), ["\uFEFF", "Redeemed at"]);
});
