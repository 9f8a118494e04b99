import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import { ok, refused } from "./support/api";
import { addPlan, addProducts, openPaidStore, openUnpaidStore, STORE_DETAILS } from "./support/stores";
import { useServer } from "./support/use-server";

const hub = await useServer();
const india = (time) => new Date(`${time}+05:30`).toISOString();
beforeEach(() => hub.setTime(india("2027-01-10T10:00")));

const myStore = (owner) => ok(owner.get("/me/store"));
const pay = ({ owner, store }, plan?) => ok(owner.post(`/stores/${store.id}/pay`, { planId: plan?.id }));
const productsSeenBy = async (member, store) => (await ok(member.get(`/stores/${store.id}/products`))).items;
const noticesOf = async (member, type) =>
  (await ok(member.get("/me/notifications"))).items.filter((notice) => notice.type === type);

async function inMarket(member, store, words) {
  const listed = (await ok(member.get("/stores?limit=100"))).items.some(({ id }) => id === store.id);
  const hits = (await ok(member.get(`/market/search?q=${words}&limit=100`))).items;
  return { listed, searched: hits.some((hit) => hit.store.id === store.id) };
}

test("acceptance check 5: a test payment activates the store for the plan's months, and it appears in Market search", async () => {
  const shop = await openUnpaidStore(hub);
  const buyer = await hub.join();
  await addProducts(shop, 1);
  assert.deepEqual([shop.store.status, shop.store.expiresAt], ["pending_payment", null]);
  assert.deepEqual(await inMarket(buyer, shop.store, "khakhra"), { listed: false, searched: false });
  await refused(buyer.get(`/stores/${shop.store.id}`), 404, "NOT_FOUND");

  assert.equal((await pay(shop)).status, "succeeded");
  const { status, expiresAt, productCount } = await myStore(shop.owner);
  assert.deepEqual([status, expiresAt, productCount], ["active", india("2028-01-10T10:00"), 1]);
  assert.equal(await shop.owner.points(), 150);
  assert.deepEqual(await inMarket(buyer, shop.store, "khakhra"), { listed: true, searched: true });
  const seen = await ok(buyer.get(`/stores/${shop.store.id}`));
  assert.deepEqual([seen.phone, seen.expiresAt, seen.lastPayment], ["+919876543210", undefined, undefined]);
});

for (const [name, paidAt, expiry] of [
  ["paying on 31 January for 1 month expires on 28 February", "2027-01-31T15:00", "2027-02-28T15:00"],
  ["paying on 1 March at 00:30 India time expires on 1 April at 00:30", "2027-03-01T00:30", "2027-04-01T00:30"],
]) {
  test(name, async () => {
    hub.setTime(india(paidAt));
    const { store } = await openPaidStore(hub, { plan: await addPlan(hub, { months: 1 }) });
    assert.equal(store.expiresAt, india(expiry));
  });
}

test("renewal is offered from 30 days before expiry, and keeps the 10 days that are left", async () => {
  const shop = await openPaidStore(hub, { plan: await addPlan(hub, { months: 2 }) });
  hub.setTime(india("2027-02-08T09:59"));
  assert.equal((await myStore(shop.owner)).renewable, false);
  hub.setTime(india("2027-02-08T10:00"));
  assert.equal((await myStore(shop.owner)).renewable, true);
  hub.setTime(india("2027-02-28T10:00"));
  await pay(shop);
  assert.equal((await myStore(shop.owner)).expiresAt, india("2027-05-10T10:00"));
  assert.equal(await shop.owner.points(), 250);
});

test("a decline gives the provider's message and changes nothing; another plan then succeeds", async () => {
  const shop = await openUnpaidStore(hub, { plan: await addPlan(hub, { priceMinor: 49_913 }) });
  const declined = await pay(shop);
  assert.equal(declined.status, "failed");
  assert.match(declined.message, /declined/);
  assert.deepEqual([(await myStore(shop.owner)).status, await shop.owner.points()], ["pending_payment", 50]);
  await refused(shop.owner.get(`/payments/${declined.paymentId}/receipt`), 404, "NOT_FOUND");
  assert.notEqual((await pay(shop)).paymentId, declined.paymentId);

  await pay(shop, await addPlan(hub));
  const history = (await ok(shop.owner.get(`/stores/${shop.store.id}/payments`))).items;
  assert.deepEqual(
    history.map(({ status }) => status),
    ["succeeded", "failed", "failed"],
  );
});

test("a payment repeated with its idempotency key buys one term", async () => {
  const { owner, store } = await openUnpaidStore(hub);
  const key = { "idempotency-key": randomUUID() };
  const replies = await Promise.all([1, 2, 3].map(() => ok(owner.post(`/stores/${store.id}/pay`, {}, key))));
  assert.equal(new Set(replies.map(({ paymentId }) => paymentId)).size, 1);
  assert.equal((await myStore(owner)).expiresAt, india("2028-01-10T10:00"));
});

test("status, expiresAt and planId in an edit leave the paid state unchanged", async () => {
  const { owner, store } = await openUnpaidStore(hub, { website: "arihant.example.org" });
  const planId = (await addPlan(hub, { maxProducts: 9999 })).id;
  const paidState = { status: "active", expiresAt: "2099-01-01T00:00:00Z", planId };
  assert.equal(store.website, "https://arihant.example.org");
  assert.deepEqual(await ok(owner.patch(`/stores/${store.id}`, paidState)), store);
  const logoUrl = await owner.upload("logo");
  const edit = { name: "New name", logoUrl, website: null, shared: true };
  assert.deepEqual(await ok(owner.patch(`/stores/${store.id}`, { ...paidState, ...edit })), { ...store, ...edit });
});

test("a store is for one adult, with valid details and a plan on offer", async () => {
  const { owner, store, plan } = await openPaidStore(hub);
  const [other, child, admin] = [await hub.join(), await hub.join({ dob: "2011-01-01" }), await hub.admin()];
  const details = { ...STORE_DETAILS, planId: plan.id };
  await refused(owner.post("/stores", details), 409, "STORE_EXISTS");
  await refused(child.post("/stores", details), 403, "ADULTS_ONLY");
  await refused(other.patch(`/stores/${store.id}`, { name: "Mine" }), 403, "FORBIDDEN");
  await refused(other.post(`/stores/${store.id}/pay`), 403, "FORBIDDEN");
  const bad = { ...details, category: "cars", phone: "12", website: "ftp://example.org" };
  const { fields } = await refused(other.post("/stores", bad), 400, "VALIDATION_FAILED");
  assert.deepEqual(Object.keys(fields), ["category", "phone", "website"]);

  const stale = { shown: { ...plan, priceMinor: 100 } };
  await refused(owner.post(`/stores/${store.id}/pay`, stale), 409, "CHANGED_MEANWHILE");
  await ok(admin.patch(`/admin/store-plans/${plan.id}`, { active: false }));
  await refused(other.post("/stores", details), 409, "PLAN_RETIRED");
  await refused(owner.post(`/stores/${store.id}/pay`), 409, "PLAN_RETIRED");
  const offered = (await ok(hub.guest.get("/store-plans?limit=100"))).items;
  assert.ok(offered.length > 0 && offered.every(({ id }) => id !== plan.id));
  assert.deepEqual(await myStore(owner), store);
});

test("4 products, expiry, then a 2-product plan: 2 public, 2 hidden, none deleted", async () => {
  const shop = await openPaidStore(hub, { plan: await addPlan(hub, { months: 1, maxProducts: 4 }) });
  const added = await addProducts(shop, 4);
  hub.advance({ days: 40 });
  await pay(shop, await addPlan(hub, { maxProducts: 2 }));
  const idsOf = (products) => products.map(({ id }) => id).sort();
  assert.deepEqual(idsOf(await productsSeenBy(await hub.join(), shop.store)), idsOf(added.slice(0, 2)));
  const own = await productsSeenBy(shop.owner, shop.store);
  assert.deepEqual([own.length, idsOf(own.filter(({ hidden }) => hidden))], [4, idsOf(added.slice(2))]);
});

test("11 months of a small plan left and 1 of a big one bought: the big limit for 1 month, then the small for 11", async () => {
  const shop = await openPaidStore(hub, { plan: await addPlan(hub, { name: "Small", maxProducts: 1 }) });
  const big = await addPlan(hub, { name: "Big", months: 1, maxProducts: 3 });
  hub.setTime(india("2027-02-10T10:00"));
  const quote = await ok(shop.owner.get(`/stores/${shop.store.id}/quote?planId=${big.id}`));
  await pay(shop, big);
  await addProducts(shop, 3);
  // The big term is as long as what it added to the expiry: 10 January to 10 February 2028, 31 days.
  const [changeover, expiry] = [india("2027-03-13T10:00"), india("2028-02-10T10:00")];
  const terms = [
    { planName: "Big", maxProducts: 3, startsAt: hub.now().toISOString(), endsAt: changeover },
    { planName: "Small", maxProducts: 1, startsAt: changeover, endsAt: expiry },
  ];
  assert.deepEqual([quote.terms, quote.expiresAt, (await myStore(shop.owner)).terms], [terms, expiry, terms]);
  const extended = await ok(shop.owner.get(`/stores/${shop.store.id}/quote?planId=${shop.plan.id}`));
  assert.deepEqual(extended.hides, [{ count: 2, at: changeover }]);

  hub.setTime(Date.parse(changeover) - 1000);
  await hub.runJob("apply-next-terms");
  assert.equal((await myStore(shop.owner)).maxProducts, 3);
  hub.setTime(changeover);
  assert.equal((await myStore(shop.owner)).maxProducts, 1);
  await hub.runJob("apply-next-terms");
  await hub.runJob("apply-next-terms");
  assert.equal((await productsSeenBy(await hub.join(), shop.store)).length, 1);
  assert.deepEqual(
    (await noticesOf(shop.owner, "store.products_hidden")).map(({ data }) => data),
    [{ count: 2 }],
  );
  hub.setTime(Date.parse(expiry) - 1000);
  assert.equal((await myStore(shop.owner)).status, "active");
});

test("one second past expiry, with no job run, the store is gone for buyers and its owner can still edit", async () => {
  const shop = await openPaidStore(hub, { plan: await addPlan(hub, { months: 1 }) });
  const [product] = await addProducts(shop, 1);
  const buyer = await hub.join();
  hub.setTime(Date.parse(shop.store.expiresAt) - 1000);
  assert.deepEqual(await inMarket(buyer, shop.store, "khakhra"), { listed: true, searched: true });
  hub.advance({ seconds: 2 });
  assert.deepEqual(await inMarket(buyer, shop.store, "khakhra"), { listed: false, searched: false });
  await refused(buyer.get(`/products/${product.id}`), 404, "NOT_FOUND");
  await refused(buyer.get(`/stores/${shop.store.id}`), 404, "NOT_FOUND");
  const edited = await ok(shop.owner.patch(`/stores/${shop.store.id}`, { city: "Surat" }));
  assert.deepEqual([edited.status, edited.city, edited.renewable], ["expired", "Surat", true]);
  await ok(shop.owner.patch(`/products/${product.id}`, { priceMinor: 9900 }));
});

test("reminders come 14 days before, 1 day before and on the day, once each", async () => {
  const { owner } = await openPaidStore(hub, { plan: await addPlan(hub, { months: 1 }) });
  const counts = [];
  for (const day of ["01-26", "01-27", "02-08", "02-09", "02-10", "02-11"]) {
    for (const hour of ["08", "20"]) {
      hub.setTime(india(`2027-${day}T${hour}:00`));
      await hub.runJob("remind-of-store-expiry");
    }
    counts.push((await noticesOf(owner, "store.expiring")).length);
  }
  assert.deepEqual(counts, [0, 1, 1, 2, 3, 3]);
});

test("an admin finds, suspends and restores a store, which meanwhile is hidden and cannot pay", async () => {
  const { owner, store } = await openPaidStore(hub, { name: "Navkar 100% Farsan", phone: "91234 56789" });
  const [admin, buyer] = [await hub.admin(), await hub.join()];
  const find = async (query) => (await ok(admin.get(`/admin/stores?${query}`))).items.map(({ id }) => id);
  for (const q of ["navkar", "%25", "91234 56789", owner.member.card.memberNo])
    assert.deepEqual(await find(`q=${q}`), [store.id]);

  await ok(admin.post(`/admin/stores/${store.id}/suspend`, { reason: "Leather goods" }));
  const suspended = await myStore(owner);
  assert.deepEqual([suspended.status, suspended.suspendReason], ["suspended", "Leather goods"]);
  assert.deepEqual(await find("status=suspended"), [store.id]);
  await refused(buyer.get(`/stores/${store.id}`), 404, "NOT_FOUND");
  await refused(owner.post(`/stores/${store.id}/pay`), 409, "STORE_SUSPENDED");
  assert.deepEqual(await ok(admin.post(`/admin/stores/${store.id}/restore`)), store);
});

test("the webhook is off without a secret", async () => {
  const data = { paymentId: randomUUID(), amountMinor: 100, reference: "1" };
  await refused(hub.guest.post("/payments/webhook", { type: "payment.succeeded", data }), 404, "NOT_FOUND");
});
