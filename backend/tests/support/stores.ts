import { randomUUID } from "node:crypto";
import { Webhook } from "standardwebhooks";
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

export async function addProducts({ owner, store }, count) {
  const added = [];
  for (let number = 1; number <= count; number++)
    added.push(await ok(owner.post(`/stores/${store.id}/products`, { name: `Khakhra ${number}`, priceMinor: 12_000 })));
  return added;
}

export const UPI_SETTINGS = {
  PAYMENT_PROVIDER: "upi",
  UPI_ID: "sangh@examplebank",
  UPI_NAME: "Sample Sangh & Trust",
  COMMUNITY_LEGAL_NAME: "Sample Sangh Trust",
  COMMUNITY_ADDRESS: "1 Sample Road, Jaipur",
  PAYMENT_WEBHOOK_SECRET: `whsec_${Buffer.alloc(32, "test").toString("base64")}`,
};

let lastReference = 100_000_000_000;
export const newReference = () => String(++lastReference);

/** The signature's age is judged by the real clock. */
export function signedWebhook(type, data, { secret = UPI_SETTINGS.PAYMENT_WEBHOOK_SECRET, at = new Date() } = {}) {
  const id = `msg_${randomUUID()}`;
  const body = JSON.stringify({ type, data });
  const headers = {
    "webhook-id": id,
    "webhook-timestamp": String(Math.floor(at.getTime() / 1000)),
    "webhook-signature": new Webhook(secret).sign(id, at, body),
  };
  return { body, headers };
}

export function sendWebhook(hub, type, data, signing?) {
  const { body, headers } = signedWebhook(type, data, signing);
  return hub.guest.post("/payments/webhook", body, headers);
}
