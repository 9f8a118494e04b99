import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import { parse } from "csv-parse/sync";
import { eq } from "drizzle-orm";
import { members } from "../src/db/schema/members.schema";
import { ok, refused } from "./support/api";
import { startPayment } from "./support/payments";
import { addPlan, newReference, openUnpaidStore, sendWebhook, UPI_SETTINGS } from "./support/stores";
import { useServer } from "./support/use-server";

const hub = await useServer(UPI_SETTINGS);
const india = (time) => new Date(`${time}+05:30`).toISOString();
const IN_A_YEAR = india("2028-01-10T10:00");
let admin;
async function goTo(time) {
  hub.setTime(india(time));
  admin = await hub.admin();
}
beforeEach(() => goTo("2027-01-10T10:00"));

const decide = (action, { id }, body = {}) => admin.post(`/admin/payments/${id}/${action}`, body);
const succeed = (transfer, signing?) => sendWebhook(hub, "payment.succeeded", transfer, signing);
const fail = (transfer) => sendWebhook(hub, "payment.failed", { ...transfer, message: "Bank timed out" });
const unmatchedFor = async ({ reference }) =>
  (await ok(admin.get("/admin/payments/unmatched?limit=100"))).items.filter((money) => money.reference === reference);
const causesFor = async (transfer) => (await unmatchedFor(transfer)).map(({ cause }) => cause);

async function standingOf(payment) {
  const { status, expiresAt } = await payment.readStore();
  return [(await payment.read()).status, status, expiresAt, await payment.owner.points()];
}

test("UPI: the owner pays and gives the reference, the admin is told and confirms, and the owner hears live", async () => {
  const payment = await startPayment(hub);
  const link = `upi://pay?pa=sangh@examplebank&pn=Sample%20Sangh%20%26%20Trust&am=1499.00&cu=INR&tn=Store%20${payment.id}`;
  assert.deepEqual(payment.upi, { id: "sangh@examplebank", name: "Sample Sangh & Trust", link });
  assert.equal((await ok(payment.owner.get(`/payments/${payment.id}/qr`))).toString("latin1", 1, 4), "PNG");
  const [ownerLive, adminLive] = [await payment.owner.listen(), await admin.listen()];

  await refused(payment.claim("12345"), 400, "VALIDATION_FAILED");
  assert.equal((await ok(payment.claim("૯૯૯૯ 0000 1111"))).reference, "999900001111");
  assert.equal((await adminLive.next("payment.waiting")).data.id, payment.id);
  await ok(payment.claim());
  assert.deepEqual(await standingOf(payment), ["in_review", "pending_payment", null, 50]);
  const queue = (await ok(admin.get("/admin/payments?status=in_review"))).items;
  assert.deepEqual(
    queue.map(({ reference }) => reference),
    [payment.transfer.reference],
  );

  await refused(decide("confirm", payment, { seenReference: "999900001111" }), 409, "CHANGED_MEANWHILE");
  await ok(decide("confirm", payment, { seenReference: payment.transfer.reference }));
  assert.equal((await ownerLive.next("payment.succeeded")).data.expiresAt, IN_A_YEAR);
  assert.deepEqual(await standingOf(payment), ["succeeded", "active", IN_A_YEAR, 150]);
  await refused(payment.claim(newReference()), 409, "PAYMENT_CLOSED");

  const receipt = await payment.owner.get(`/payments/${payment.id}/receipt`);
  assert.deepEqual(
    [receipt.headers.get("content-type"), receipt.body.toString("latin1", 0, 5)],
    ["application/pdf", "%PDF-"],
  );
  const stranger = await hub.join();
  for (const path of ["", "/receipt", "/qr"])
    await refused(stranger.get(`/payments/${payment.id}${path}`), 404, "NOT_FOUND");
});

test("a receipt for Hindi and Gujarati names embeds a font for each script", async () => {
  const owner = await hub.join({ name: "ऋद्धि क्षत्रिय" });
  const payment = await startPayment(hub, await openUnpaidStore(hub, { owner, name: "શ્રી અંકિત ડ્રાયફ્રૂટ્સ 🙏" }));
  await ok(decide("confirm", payment));
  const pdf = (await ok(owner.get(`/payments/${payment.id}/receipt`))).toString("latin1");
  assert.match(pdf, /NotoSansDevanagari-Bold/);
  assert.match(pdf, /NotoSansGujarati-Bold/);
});

test("paying again resumes the open payment; another plan fails it first, unless it is in review", async () => {
  const first = await startPayment(hub);
  assert.equal((await startPayment(hub, first)).id, first.id);
  const second = await startPayment(hub, first, await addPlan(hub));
  assert.equal((await first.read()).status, "failed");
  await ok(second.claim());
  await refused(first.owner.post(`/stores/${first.store.id}/pay`, { planId: first.plan.id }), 409, "PAYMENT_IN_REVIEW");
});

test("20 parallel confirmations by admin and webhook give one term, +100 once and one receipt", async () => {
  const [payment, next] = [await startPayment(hub), await startPayment(hub)];
  await ok(payment.claim());
  await Promise.all(
    Array.from({ length: 20 }, (_, turn) => ok(turn % 2 ? decide("confirm", payment) : succeed(payment.transfer))),
  );
  assert.deepEqual(await standingOf(payment), ["succeeded", "active", IN_A_YEAR, 150]);
  assert.deepEqual(await causesFor(payment.transfer), []);
  const serialOf = ({ receiptNo }) => Number(receiptNo.split("/")[1]);
  assert.equal(serialOf(await ok(decide("confirm", next))), serialOf(await payment.read()) + 1);
});

test("a success stands against a late failure", async () => {
  const payment = await startPayment(hub);
  await ok(succeed(payment.transfer));
  await ok(fail(payment.transfer));
  await refused(decide("reject", payment, { reason: "Too late" }), 409, "PAYMENT_CLOSED");
  assert.deepEqual(await standingOf(payment), ["succeeded", "active", IN_A_YEAR, 150]);
});

test("a failure, then a success 3 days later, activates once", async () => {
  const payment = await startPayment(hub);
  await ok(fail(payment.transfer));
  assert.equal((await payment.read()).message, "Bank timed out");
  assert.deepEqual(await standingOf(payment), ["failed", "pending_payment", null, 50]);
  hub.advance({ days: 3 });
  await ok(succeed(payment.transfer));
  await ok(succeed(payment.transfer));
  assert.deepEqual(await standingOf(payment), ["succeeded", "active", india("2028-01-13T10:00"), 150]);
});

test("a plan edited between starting and confirming gives the price, months and limit first shown", async () => {
  const payment = await startPayment(hub);
  await ok(
    admin.patch(`/admin/store-plans/${payment.plan.id}`, {
      priceMinor: 999_900,
      months: 1,
      maxProducts: 5,
      active: false,
    }),
  );
  assert.equal((await startPayment(hub, payment)).id, payment.id);
  assert.equal((await ok(decide("confirm", payment))).amountMinor, 149_900);
  const { expiresAt, maxProducts } = await payment.readStore();
  assert.deepEqual([expiresAt, maxProducts], [IN_A_YEAR, 100]);
});

test("one UPI reference for two payments: the second is refused, until a rejection frees it", async () => {
  const both = [await startPayment(hub), await startPayment(hub)];
  const reference = newReference();
  const replies = await Promise.all(both.map((payment) => payment.claim(reference)));
  assert.deepEqual(replies.map(({ body }) => body.error ?? body.status).sort(), ["REFERENCE_USED", "in_review"]);
  const [winner, loser] = replies[0].status === 200 ? both : both.reverse();
  assert.equal(
    (await ok(decide("reject", winner, { reason: "Not on the statement" }))).message,
    "Not on the statement",
  );
  await ok(loser.claim(reference));
  await ok(decide("confirm", loser));
  await refused(decide("confirm", winner), 409, "REFERENCE_USED");
});

test("a confirmed payment outranks another's claim to its reference", async () => {
  const [payer, claimant] = [await startPayment(hub), await startPayment(hub)];
  await ok(claimant.claim(payer.transfer.reference));
  await ok(succeed(payer.transfer));
  assert.deepEqual([(await payer.read()).status, (await claimant.read()).failure], ["succeeded", "outranked"]);
  await refused(succeed({ ...payer.transfer, paymentId: claimant.id }), 409, "REFERENCE_USED");
  assert.deepEqual(await causesFor(payer.transfer), ["reference_used"]);
});

test("a webhook with a wrong amount, signature or age is refused and changes nothing", async () => {
  const payment = await startPayment(hub);
  const { transfer } = payment;
  await refused(succeed(transfer, { secret: `whsec_${"A".repeat(44)}` }), 401, "UNAUTHORIZED");
  await refused(succeed(transfer, { at: new Date(Date.now() - 6 * 60_000) }), 401, "UNAUTHORIZED");
  await refused(
    hub.guest.post("/payments/webhook", { type: "payment.succeeded", data: transfer }),
    401,
    "UNAUTHORIZED",
  );
  assert.deepEqual(await causesFor(transfer), []);
  for (const send of [succeed, succeed, fail])
    await refused(send({ ...transfer, amountMinor: 100 }), 409, "AMOUNT_MISMATCH");
  assert.deepEqual(await standingOf(payment), ["created", "pending_payment", null, 50]);
  assert.deepEqual(await causesFor(transfer), ["wrong_amount"]);
});

test("money that buys no term is listed for the treasurer, who resolves it", async () => {
  const [paid, orphan] = [await startPayment(hub), await startPayment(hub)];
  const second = { ...paid.transfer, reference: newReference() };
  const unknown = { ...paid.transfer, paymentId: randomUUID(), reference: newReference() };
  await hub.ctx.db.update(members).set({ deletedAt: hub.now() }).where(eq(members.id, orphan.owner.id));
  for (const transfer of [paid.transfer, second, second, orphan.transfer]) await ok(succeed(transfer));
  await refused(succeed(unknown), 404, "NOT_FOUND");
  assert.deepEqual(await Promise.all([second, orphan.transfer, unknown].map(causesFor)), [
    ["second_transfer"],
    ["owner_deleted"],
    ["unknown_payment"],
  ]);
  assert.deepEqual(await standingOf(paid), ["succeeded", "active", IN_A_YEAR, 150]);

  const [{ id }] = await unmatchedFor(unknown);
  await ok(admin.post(`/admin/payments/unmatched/${id}/resolve`, { reason: "Sent back" }));
  const listed = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await ok(admin.get(`/admin/payments/unmatched?limit=2&cursor=${cursor}`));
    listed.push(...page.items.map(({ resolution }) => resolution));
    cursor = page.nextCursor;
  }
  assert.deepEqual([listed.at(-1), new Set(listed.slice(0, -1))], ["Sent back", new Set([null])]);
});

test("paying never lifts a suspension", async () => {
  const payment = await startPayment(hub);
  await ok(admin.post(`/admin/stores/${payment.store.id}/suspend`, { reason: "Under review" }));
  await ok(succeed(payment.transfer));
  assert.deepEqual(await standingOf(payment), ["succeeded", "suspended", IN_A_YEAR, 150]);
});

test("reversing removes what is left of the term, closes the gap, takes back the points and is final", async () => {
  const first = await startPayment(hub);
  await refused(decide("reverse", first, { reason: "Mistake" }), 409, "PAYMENT_NOT_SUCCEEDED");
  await ok(first.claim());
  await ok(decide("confirm", first));
  await ok(decide("confirm", await startPayment(hub, first, await addPlan(hub, { months: 1, maxProducts: 5 }))));
  hub.advance({ days: 10 });
  for (const reason of ["Mistake", "Again"])
    assert.equal((await ok(decide("reverse", first, { reason }))).message, "Mistake");
  await refused(decide("confirm", first), 409, "PAYMENT_CLOSED");
  await ok(succeed(first.transfer));
  assert.deepEqual(await standingOf(first), ["reversed", "active", india("2027-02-20T10:00"), 150]);
  assert.equal((await first.readStore()).maxProducts, 5);
  assert.deepEqual(await causesFor(first.transfer), ["after_reversal"]);
  await refused((await startPayment(hub)).claim(first.transfer.reference), 409, "REFERENCE_USED");
});

test("the books: recorded payments, receipt numbers per April-March year, takings and the auditor's CSV", async () => {
  await goTo("2031-03-31T23:50");
  const { store, plan } = await openUnpaidStore(hub, { name: "=Sum, Foods" });
  const cash = { planId: plan.id, method: "cash", amountMinor: 149_900, paidOn: "2031-03-31" };
  const record = (fields) => admin.post(`/admin/stores/${store.id}/payments`, { ...cash, ...fields });
  assert.ok((await refused(record({ amountMinor: 100_050 }), 400, "VALIDATION_FAILED")).fields.note);
  assert.ok((await refused(record({ paidOn: "2031-04-01" }), 400, "VALIDATION_FAILED")).fields.paidOn);
  const cheque = await ok(record({ method: "cheque", reference: "SBI 000123", paidOn: "2031-02-15" }));
  await refused(record({ reference: "SBI 000123" }), 409, "REFERENCE_USED");
  const discounted = await ok(record({ amountMinor: 100_050, note: "Committee's discount" }));
  await goTo("2031-04-01T00:10");
  const inApril = await ok(record({ paidOn: "2031-04-01" }));
  assert.deepEqual(
    [cheque, discounted, inApril].map(({ receiptNo }) => receiptNo),
    ["2030-31/0001", "2030-31/0002", "2031-32/0001"],
  );
  await goTo("2031-05-02T10:00");
  await ok(decide("reverse", cheque, { reason: "Bounced" }));
  await ok(admin.post("/admin/payments/unmatched", { amountMinor: 5000, note: "Unknown sender" }));

  const takingsIn = async (year) =>
    (await ok(admin.get(`/admin/payments/takings?year=${year}`))).months.map(
      (month) => month.receivedMinor - month.reversedMinor,
    );
  assert.deepEqual((await takingsIn(2030)).slice(9), [0, 149_900, 100_050]);
  assert.deepEqual((await takingsIn(2031)).slice(0, 3), [149_900, -149_900, 0]);

  const columns = [
    "Date",
    "Entry",
    "Receipt number",
    "Amount (INR)",
    "Unmatched (INR)",
    "Reference",
    "Store",
    "Confirmed or reversed by",
    "Note",
  ];
  const exported = async (query) =>
    parse(await ok(admin.get(`/admin/payments/export${query}`)), { bom: true, columns: true }).map((row) =>
      columns.map((column) => row[column]).join("|"),
    );
  assert.deepEqual(await exported("?year=2030"), [
    "2031-02-15|Receipt (cancelled)|2030-31/0001|1499||SBI 000123|'=Sum, Foods|Test Admin|",
    "2031-03-31|Receipt|2030-31/0002|1000.50|||'=Sum, Foods|Test Admin|Committee's discount",
  ]);
  assert.deepEqual(await exported(""), [
    "2031-04-01|Receipt|2031-32/0001|1499|||'=Sum, Foods|Test Admin|",
    "2031-05-02|Reversal|2030-31/0001|-1499||SBI 000123|'=Sum, Foods|Test Admin|Bounced",
    "2031-05-02|Unmatched|||50||||Listed by the treasurer; Unknown sender",
  ]);
});
