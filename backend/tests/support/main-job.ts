import assert from "node:assert/strict";
import { ok } from "./api";
import { STORE_DETAILS } from "./stores";

/** A new member opens a store by UPI, which the admin confirms, sells a product and redeems a benefit. */
export async function doMainJob(admin, owner) {
  const plan = await ok(
    admin.post("/admin/store-plans", { name: "Yearly", priceMinor: 99_900, months: 12, maxProducts: 50 }),
  );
  const benefit = await ok(
    admin.post("/admin/benefits", { title: "Calendar", description: "At the office", pointsCost: 60 }),
  );

  const store = await ok(owner.post("/stores", { ...STORE_DETAILS, planId: plan.id }));
  const { paymentId, status, upi } = await ok(owner.post(`/stores/${store.id}/pay`));
  assert.deepEqual([status, upi.id], ["created", "sangh@bank"]);
  await ok(owner.post(`/payments/${paymentId}/reference`, { reference: "412345678901" }));
  assert.equal((await ok(owner.get("/me/store"))).status, "pending_payment");
  await ok(admin.post(`/admin/payments/${paymentId}/confirm`));
  assert.equal((await ok(owner.get("/me/store"))).status, "active");
  assert.equal((await ok(owner.get(`/payments/${paymentId}/receipt`))).toString("latin1", 0, 5), "%PDF-");

  const imageUrls = [await owner.upload("product")];
  const product = await ok(
    owner.post(`/stores/${store.id}/products`, { name: "Bajra rotla", priceMinor: 4500, imageUrls }),
  );
  const hit = (await ok(admin.get("/market/search?q=rotla"))).items.find(({ id }) => id === product.id);
  await ok(admin.get(hit.thumbUrl));

  const { code, balance } = await ok(owner.post("/redemptions", { benefitId: benefit.id }));
  assert.equal(balance, 50 + 100 - 60);
  await ok(admin.post("/redemptions/use", { code }));
}
