import { z } from "zod";
import { toLatinDigits } from "./digits";
import { endpoint } from "./endpoint";
import { id, instant, optionalText, text } from "./fields";
import { paise } from "./money";
import { pageOf, pageQuery } from "./paging";
import { planInput } from "./plans";
import { problem } from "./problems";

export const PAYMENT_STATUSES = ["created", "in_review", "succeeded", "failed", "reversed"] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const isOpenPayment = ({ status }: { status: PaymentStatus }) => status === "created" || status === "in_review";

export const RECORDED_METHODS = ["cash", "cheque", "bank"] as const;
export const PAYMENT_METHODS = ["test", "upi", ...RECORDED_METHODS] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_FAILURES = ["declined", "rejected", "replaced", "outranked", "owner_deleted"] as const;
export type PaymentFailure = (typeof PAYMENT_FAILURES)[number];

export const upiReference = z
  .string()
  .overwrite((typed) => toLatinDigits(typed).replace(/\s/g, ""))
  .regex(/^\d{12}$/, problem("notAUpiReference"));

export const referenceInput = z.object({ reference: upiReference });

/** A bank's, a gateway's or a cheque's own number. */
export const anyReference = text(100).overwrite(toLatinDigits);

export const upi = z.object({ id: z.string(), name: z.string(), link: z.string() });
export type Upi = z.output<typeof upi>;

export const payment = z.object({
  id,
  storeId: id,
  planId: id,
  planName: z.string(),
  months: z.number(),
  maxProducts: z.number(),
  amountMinor: z.number(),
  method: z.enum(PAYMENT_METHODS),
  status: z.enum(PAYMENT_STATUSES),
  reference: z.string().nullable(),
  failure: z.enum(PAYMENT_FAILURES).nullable(),
  /** Why it failed or was reversed. */
  message: z.string().nullable(),
  receiptNo: z.string().nullable(),
  paidOn: z.iso.date().nullable(),
  createdAt: instant,
  /** Where to send the money, while the payment is open. */
  upi: upi.optional(),
});
export type Payment = z.output<typeof payment>;

export const payInput = z.object({
  planId: id.optional(),
  /** The offer as the owner saw it. If it has changed since, nothing starts. */
  shown: planInput.pick({ priceMinor: true, months: true, maxProducts: true }).optional(),
});
export type PayInput = z.output<typeof payInput>;

export const payReply = z.object({
  paymentId: id,
  status: z.enum(PAYMENT_STATUSES),
  message: z.string().optional(),
  upi: upi.optional(),
});
export type PayReply = z.output<typeof payReply>;

const notifiedPayment = z.object({
  paymentId: id,
  amountMinor: paise,
  reference: anyReference,
  message: optionalText(500).nullish(),
});

export const webhookEvent = z.discriminatedUnion("type", [
  z.object({ type: z.literal("payment.succeeded"), data: notifiedPayment }),
  z.object({
    type: z.literal("payment.failed"),
    data: notifiedPayment.extend({ reference: optionalText(100).nullish() }),
  }),
]);
export type WebhookEvent = z.output<typeof webhookEvent>;

export const paymentEndpoints = {
  pay: endpoint({
    method: "post",
    path: "/stores/:id/pay",
    access: "member",
    summary: "Start or resume the payment for a plan",
    body: payInput,
    reply: payReply,
  }),
  history: endpoint({
    method: "get",
    path: "/stores/:id/payments",
    access: "member",
    summary: "The payments of the caller's store, newest first",
    query: pageQuery,
    reply: pageOf(payment),
  }),
  webhook: endpoint({
    method: "post",
    path: "/payments/webhook",
    access: "open",
    summary: "A bank's or gateway's word on a payment, signed as in Standard Webhooks",
    body: webhookEvent,
    reply: z.object({ status: z.enum(PAYMENT_STATUSES) }),
  }),
  read: endpoint({
    method: "get",
    path: "/payments/:id",
    access: "member",
    summary: "A payment, for its owner and admins",
    reply: payment,
  }),
  submitReference: endpoint({
    method: "post",
    path: "/payments/:id/reference",
    access: "member",
    summary: "Give or correct the UPI reference, for the treasurer to check",
    body: referenceInput,
    reply: payment,
  }),
  qr: endpoint({
    method: "get",
    path: "/payments/:id/qr",
    access: "member",
    summary: "The QR code of an open payment's UPI link",
    download: "image/png",
  }),
  receipt: endpoint({
    method: "get",
    path: "/payments/:id/receipt",
    access: "member",
    summary: "A payment's receipt",
    download: "application/pdf",
  }),
};
