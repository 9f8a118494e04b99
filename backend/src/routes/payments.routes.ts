import { paymentEndpoints } from "@hub/contract/payments";
import { treasuryEndpoints } from "@hub/contract/treasury";
import { payForStore, submitReference } from "../services/stores/checkout.service";
import { drawUpiQr, listStorePayments, readPayment } from "../services/stores/payments.service";
import { renderReceipt } from "../services/stores/receipt.service";
import { exportTakings, readTakings } from "../services/stores/takings.service";
import {
  confirmPayment,
  listDeskPayments,
  recordPayment,
  rejectPayment,
  reversePayment,
} from "../services/stores/treasurer.service";
import { listUnmatched, noteUnmatched, resolveUnmatched } from "../services/stores/unmatched.service";
import { receiveWebhook } from "../services/stores/webhook.service";
import { route } from "./route";

export const paymentsRoutes = [
  route(paymentEndpoints.pay, (ctx, { actor, params, body }) => payForStore(ctx, actor, params.id, body)),
  route(paymentEndpoints.history, (ctx, { actor, params, query }) => listStorePayments(ctx, actor, params.id, query)),
  route(paymentEndpoints.webhook, receiveWebhook),
  route(paymentEndpoints.read, (ctx, { actor, params }) => readPayment(ctx, actor, params.id)),
  route(paymentEndpoints.submitReference, (ctx, { actor, params, body }) =>
    submitReference(ctx, actor, params.id, body.reference),
  ),
  route(paymentEndpoints.qr, (ctx, { actor, params }) => drawUpiQr(ctx, actor, params.id)),
  route(paymentEndpoints.receipt, (ctx, { actor, params }) => renderReceipt(ctx, actor, params.id)),
  route(treasuryEndpoints.list, (ctx, { actor, query }) => listDeskPayments(ctx, actor, query)),
  route(treasuryEndpoints.takings, (ctx, { actor, query }) => readTakings(ctx, actor, query.year)),
  route(treasuryEndpoints.export, (ctx, { actor, query }) => exportTakings(ctx, actor, query.year)),
  route(treasuryEndpoints.unmatched, (ctx, { actor, query }) => listUnmatched(ctx, actor, query)),
  route(treasuryEndpoints.noteUnmatched, (ctx, { actor, body }) => noteUnmatched(ctx, actor, body)),
  route(treasuryEndpoints.resolveUnmatched, (ctx, { actor, params, body }) =>
    resolveUnmatched(ctx, actor, params.id, body.reason),
  ),
  route(treasuryEndpoints.confirm, (ctx, { actor, params, body }) =>
    confirmPayment(ctx, actor, params.id, body.seenReference),
  ),
  route(treasuryEndpoints.reject, (ctx, { actor, params, body }) => rejectPayment(ctx, actor, params.id, body)),
  route(treasuryEndpoints.reverse, (ctx, { actor, params, body }) =>
    reversePayment(ctx, actor, params.id, body.reason),
  ),
  route(treasuryEndpoints.record, (ctx, { actor, params, body }) => recordPayment(ctx, actor, params.id, body)),
];
