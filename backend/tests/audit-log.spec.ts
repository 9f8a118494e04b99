import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/api";
import { STHANAK, submitListing, VIHAAR } from "./support/directory";
import { publish } from "./support/feed";
import { candidate } from "./support/matrimonial";
import { openUnpaidStore } from "./support/stores";
import { useServer } from "./support/use-server";

const hub = await useServer();
hub.setTime("2030-03-10T06:00:00Z");
const admin = await hub.admin();

const latest = async (count) => (await ok(admin.get(`/admin/audit?limit=${count}`))).items.reverse();
const subjectsOf = (lines) => lines.map(({ action, subject }) => [action, subject]);

async function settleReport(reporter, target, decision, body = {}) {
  const { id } = await ok(reporter.post("/reports", { ...target, reason: "Untrue" }));
  await ok(admin.post(`/admin/reports/${id}/${decision}`, body));
}

const RECORDS = [
  ["sthanaks", "sthanak", STHANAK, STHANAK.name],
  ["vihaar", "vihaar", VIHAAR, VIHAAR.title],
  ["content", "content", { kind: "path", title: "लोगस्स", body: "one", language: "hi", sort: 1 }, "लोगस्स"],
  ["quotes", "quote", { text: "ક".repeat(300), language: "gu" }, "ક".repeat(120)],
];

for (const [path, thing, fields, name] of RECORDS) {
  test(`an entry about /${path} names its record, also once that is deleted`, async () => {
    const { id } = await ok(admin.post(`/admin/${path}`, fields));
    assert.deepEqual(subjectsOf(await latest(1)), [[`${thing}.created`, name]]);
    await ok(admin.delete(`/admin/${path}/${id}`));
    assert.deepEqual(
      (await latest(2)).map(({ action, subject, note }) => [action, subject, note]),
      ["created", "deleted"].map((what) => [`${thing}.${what}`, name, null]),
    );
  });
}

test("an entry without a note names the professional, the post's author or the paid store", async () => {
  const member = await hub.join({ name: "Nirmala Kothari" });
  await ok(admin.post(`/admin/professionals/${(await submitListing(member)).id}/verify`));
  await settleReport(await hub.join(), { targetType: "post", targetId: (await publish(member)).id }, "dismiss");
  assert.deepEqual(subjectsOf(await latest(2)), [
    ["professional.verified", "Nirmala Kothari"],
    ["report.dismissed", "Nirmala Kothari"],
  ]);

  const { store, plan } = await openUnpaidStore(hub);
  const cash = { planId: plan.id, method: "cash", amountMinor: plan.priceMinor, paidOn: "2030-03-10" };
  await ok(admin.post(`/admin/stores/${store.id}/payments`, cash));
  assert.deepEqual(subjectsOf(await latest(1)), [["payment.recorded", store.name]]);
});

test("no entry tells whose a matrimonial profile is", async () => {
  const [reporter, owner] = [await candidate(hub, admin, { gender: "male" }), await candidate(hub, admin)];
  await settleReport(reporter, { targetType: "matri_profile", targetId: owner.profileId }, "action", {
    reason: "Not her photo",
  });
  await ok(admin.post(`/admin/matrimonial/${reporter.profileId}/reject`, { reason: "Wrong age" }));

  const lines = await latest(5);
  assert.deepEqual(
    lines.map(({ action, subject, note }) => [action, subject, note]),
    [
      ["matrimonial.approved", null, null],
      ["matrimonial.approved", null, null],
      ["matrimonial.rejected", null, "Not her photo"],
      ["report.actioned", null, "Not her photo"],
      ["matrimonial.rejected", null, "Wrong age"],
    ],
  );
  assert.doesNotMatch(JSON.stringify(lines), new RegExp(`${owner.id}|${reporter.id}|${owner.member.name}`));
});
