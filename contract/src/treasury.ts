import { z } from "zod";
import { endpoint } from "./endpoint";
import { calendarDate, id, instant, reasonBody, text, wholeNumber } from "./fields";
import { paise } from "./money";
import { pageOf, pageQuery } from "./paging";
import { anyReference, payment, PAYMENT_STATUSES, RECORDED_METHODS } from "./payments";

export const CONFIRMERS = ["stand_in", "admin", "webhook"] as const;

export const deskPayment = payment.extend({
  storeName: z.string(),
  ownerName: z.string(),
  note: z.string().nullable(),
  confirmedVia: z.enum(CONFIRMERS).nullable(),
  confirmedByName: z.string().nullable(),
});
export type DeskPayment = z.output<typeof deskPayment>;

export const deskQuery = pageQuery.extend({ status: z.enum(PAYMENT_STATUSES).optional(), storeId: id.optional() });
export type DeskQuery = z.output<typeof deskQuery>;

export const recordedPayment = z.object({
  planId: id,
  method: z.enum(RECORDED_METHODS),
  amountMinor: paise,
  paidOn: calendarDate,
  reference: anyReference.nullish(),
  note: text(500).nullish(),
});
export type RecordedPayment = z.output<typeof recordedPayment>;

export const UNMATCHED_CAUSES = [
  "second_transfer",
  "wrong_amount",
  "owner_deleted",
  "unknown_payment",
  "reference_used",
  "after_reversal",
  "noted",
] as const;
export type UnmatchedCause = (typeof UNMATCHED_CAUSES)[number];

/** Money that arrived and bought no term. */
export const unmatchedMoney = z.object({
  id,
  cause: z.enum(UNMATCHED_CAUSES),
  amountMinor: z.number(),
  reference: z.string().nullable(),
  storeName: z.string().nullable(),
  note: z.string().nullable(),
  /** What the treasurer did about it. */
  resolution: z.string().nullable(),
  createdAt: instant,
});
export type UnmatchedMoney = z.output<typeof unmatchedMoney>;

export const unmatchedInput = z.object({ amountMinor: paise, reference: anyReference.nullish(), note: text(500) });
export type UnmatchedInput = z.output<typeof unmatchedInput>;

/** An April-to-March year, named by the calendar year in which it starts. The current one by default. */
const yearQuery = z.object({ year: z.coerce.number<number>().pipe(wholeNumber(2000, 2200)).optional() });

export const financialYearName = (year: number) => `${year}-${String(year + 1).slice(2)}`;

export const takings = z.object({
  year: z.number(),
  /** The years to choose from, newest first. */
  years: z.array(z.number()),
  months: z.array(z.object({ month: z.iso.date(), receivedMinor: z.number(), reversedMinor: z.number() })),
});
export type Takings = z.output<typeof takings>;

export const treasuryEndpoints = {
  list: endpoint({
    method: "get",
    path: "/admin/payments",
    access: "admin",
    summary: "Payments, newest first; those in review come oldest first",
    query: deskQuery,
    reply: pageOf(deskPayment),
  }),
  takings: endpoint({
    method: "get",
    path: "/admin/payments/takings",
    access: "admin",
    summary: "A financial year's takings by month",
    query: yearQuery,
    reply: takings,
  }),
  export: endpoint({
    method: "get",
    path: "/admin/payments/export",
    access: "admin",
    summary: "A financial year's receipts, reversals and unmatched money",
    query: yearQuery,
    download: "text/csv",
  }),
  unmatched: endpoint({
    method: "get",
    path: "/admin/payments/unmatched",
    access: "admin",
    summary: "Money that bought no term, unresolved first",
    query: pageQuery,
    reply: pageOf(unmatchedMoney),
  }),
  noteUnmatched: endpoint({
    method: "post",
    path: "/admin/payments/unmatched",
    access: "admin",
    summary: "List money on the bank statement that buys no term",
    body: unmatchedInput,
    reply: unmatchedMoney,
  }),
  resolveUnmatched: endpoint({
    method: "post",
    path: "/admin/payments/unmatched/:id/resolve",
    access: "admin",
    summary: "Say what was done with unmatched money",
    body: reasonBody,
    reply: unmatchedMoney,
  }),
  confirm: endpoint({
    method: "post",
    path: "/admin/payments/:id/confirm",
    access: "admin",
    summary: "Confirm that the money arrived",
    body: z.object({ seenReference: anyReference.optional() }),
    reply: payment,
  }),
  reject: endpoint({
    method: "post",
    path: "/admin/payments/:id/reject",
    access: "admin",
    summary: "Reject a payment whose money did not arrive",
    body: reasonBody.extend({ seenReference: anyReference.optional() }),
    reply: payment,
  }),
  reverse: endpoint({
    method: "post",
    path: "/admin/payments/:id/reverse",
    access: "admin",
    summary: "Undo a succeeded payment, for good",
    body: reasonBody,
    reply: payment,
  }),
  record: endpoint({
    method: "post",
    path: "/admin/stores/:id/payments",
    access: "admin",
    summary: "Record a cash, cheque or bank payment",
    body: recordedPayment,
    reply: payment,
  }),
};
