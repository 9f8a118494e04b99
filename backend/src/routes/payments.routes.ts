import { paymentEndpoints } from "@hub/contract/payments";
import { payForStore, submitReference } from "../services/stores/checkout.service";
import { drawUpiQr, listStorePayments, readPayment } from "../services/stores/payments.service";
import { route } from "./route";

export const paymentsRoutes = [
  route(paymentEndpoints.pay, (ctx, { actor, params, body }) => payForStore(ctx, actor, params.id, body)),
  route(paymentEndpoints.history, (ctx, { actor, params, query }) => listStorePayments(ctx, actor, params.id, query)),
  route(paymentEndpoints.read, (ctx, { actor, params }) => readPayment(ctx, actor, params.id)),
  route(paymentEndpoints.submitReference, (ctx, { actor, params, body }) =>
    submitReference(ctx, actor, params.id, body.reference),
  ),
  route(paymentEndpoints.qr, (ctx, { actor, params }) => drawUpiQr(ctx, actor, params.id)),
];
