import { ok } from "./api";
import { newReference, openUnpaidStore } from "./stores";

/** A UPI payment that has been started. `transfer` is what a bank's notifier would say of it. */
export async function startPayment(hub, shop?, plan?) {
  shop ??= await openUnpaidStore(hub);
  const { paymentId, upi } = await ok(shop.owner.post(`/stores/${shop.store.id}/pay`, { planId: plan?.id }));
  const transfer = { paymentId, amountMinor: (plan ?? shop.plan).priceMinor, reference: newReference() };
  return {
    ...shop,
    id: paymentId,
    upi,
    transfer,
    claim: (reference = transfer.reference) => shop.owner.post(`/payments/${paymentId}/reference`, { reference }),
    read: () => ok(shop.owner.get(`/payments/${paymentId}`)),
    readStore: () => ok(shop.owner.get("/me/store")),
  };
}
