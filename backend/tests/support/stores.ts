import { ok } from "./api";

export async function addPlan(hub, overrides = {}) {
  const plan = { name: "Standard", priceMinor: 149_900, months: 12, maxProducts: 100, ...overrides };
  return ok((await hub.admin()).post("/admin/store-plans", plan));
}

export const STORE_DETAILS = {
  name: "Arihant Foods",
  category: "food",
  city: "Jaipur",
  description: "Khakhra and farsan, made fresh.",
  phone: "98765 43210",
};

/** A store that waits for its payment. Takes an `owner`, a `plan` from `addPlan`, and store fields. */
export async function openUnpaidStore(hub, { owner = undefined, plan = undefined, ...fields } = {}) {
  owner ??= await hub.join();
  plan ??= await addPlan(hub);
  const store = await ok(owner.post("/stores", { ...STORE_DETAILS, planId: plan.id, ...fields }));
  return { owner, store, plan };
}

/** The same, paid for with the stand-in. */
export async function openPaidStore(hub, options = {}) {
  const { owner, store, plan } = await openUnpaidStore(hub, options);
  await ok(owner.post(`/stores/${store.id}/pay`));
  return { owner, store: await ok(owner.get("/me/store")), plan };
}
