import { z } from "zod";
import { benefitNumbers } from "./benefits";
import { endpoint } from "./endpoint";
import { id, instant, text } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const REDEMPTION_STATUSES = ["issued", "used", "cancelled", "expired"] as const;
export type RedemptionStatus = (typeof REDEMPTION_STATUSES)[number];

const redemption = z.object({
  id,
  code: z.string(),
  status: z.enum(REDEMPTION_STATUSES),
  pointsPaid: z.number(),
  /** The last day on which the code works. */
  validUntil: z.iso.date(),
  usedAt: instant.nullable(),
  createdAt: instant,
  benefit: z.object({
    id,
    title: z.string(),
    description: z.string(),
    imageUrl: z.string().nullable(),
    storeId: id.nullable(),
    storeName: z.string().nullable(),
  }),
});
export type Redemption = z.output<typeof redemption>;

const withBalance = redemption.extend({ balance: z.number() });

const counterRedemption = redemption.extend({
  member: z.object({ name: z.string(), photoUrl: z.string().nullable(), memberNo: z.string() }),
});
export type CounterRedemption = z.output<typeof counterRedemption>;

const redeemInput = z.object({
  benefitId: id,
  /** The cost that the member saw: if it has changed, the reply is CHANGED_MEANWHILE. */
  pointsCost: benefitNumbers.pointsCost.optional(),
});
export type RedeemInput = z.output<typeof redeemInput>;

export const counterInput = z.object({ code: text(100) });

const codesQuery = pageQuery.extend({ status: z.literal("issued").optional() });
export type CodesQuery = z.output<typeof codesQuery>;

export const redemptionEndpoints = {
  redeem: endpoint({
    method: "post",
    path: "/redemptions",
    access: "member",
    summary: "Pay points for a benefit and get its code",
    body: redeemInput,
    reply: withBalance,
  }),
  list: endpoint({
    method: "get",
    path: "/redemptions",
    access: "member",
    summary: "The caller's codes, newest first",
    query: codesQuery,
    reply: pageOf(redemption),
  }),
  read: endpoint({
    method: "get",
    path: "/redemptions/:id",
    access: "member",
    summary: "One of the caller's codes",
    reply: redemption,
  }),
  cancel: endpoint({
    method: "post",
    path: "/redemptions/:id/cancel",
    access: "member",
    summary: "Cancel an unused code and get back what was paid",
    reply: withBalance,
  }),
};

export const counterEndpoints = {
  check: endpoint({
    method: "post",
    path: "/redemptions/check",
    access: "member",
    summary: "Look a code up, as an admin or the owner of the benefit's store",
    body: counterInput,
    reply: counterRedemption,
  }),
  use: endpoint({
    method: "post",
    path: "/redemptions/use",
    access: "member",
    summary: "Mark a code used, once",
    body: counterInput,
    reply: counterRedemption,
  }),
  standing: endpoint({
    method: "get",
    path: "/me/counter",
    access: "member",
    summary: "Whether any benefit is tied to the caller's store",
    reply: z.object({ partner: z.boolean() }),
  }),
  honoured: endpoint({
    method: "get",
    path: "/me/counter/codes",
    access: "member",
    summary: "The codes that the caller marked used, latest first",
    query: pageQuery,
    reply: pageOf(counterRedemption),
  }),
};
