import { z } from "zod";
import { endpoint } from "./endpoint";
import { calendarDate, chosenInstant, id, instant, mediaUrl, optionalText, text, wholeNumber } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { MAX_POINTS } from "./points";

export const DEFAULT_CODE_VALID_DAYS = 30;

/** Why a member cannot redeem a benefit now. Each is also the error that a try would get. */
const BLOCKERS = [
  "BENEFIT_UNAVAILABLE",
  "CARD_EXPIRED",
  "MEMBER_LIMIT_REACHED",
  "OUT_OF_STOCK",
  "INSUFFICIENT_POINTS",
] as const;
export type Blocker = (typeof BLOCKERS)[number];

const benefit = z.object({
  id,
  title: z.string(),
  description: z.string(),
  imageUrl: z.string().nullable(),
  pointsCost: z.number(),
  active: z.boolean(),
  /** What is left, or null for no limit. */
  stock: z.number().nullable(),
  perMemberLimit: z.number().nullable(),
  startsAt: instant.nullable(),
  endsAt: instant.nullable(),
  codeValidDays: z.number(),
  storeId: id.nullable(),
  storeName: z.string().nullable(),
});
export type Benefit = z.output<typeof benefit>;

const offeredBenefit = benefit.extend({ blocker: z.enum(BLOCKERS).nullable(), missingPoints: z.number() });
export type OfferedBenefit = z.output<typeof offeredBenefit>;

export const benefitNumbers = {
  pointsCost: wholeNumber(0, MAX_POINTS),
  stock: wholeNumber(0),
  perMemberLimit: wholeNumber(1),
  codeValidDays: wholeNumber(1, 3650),
};

/** A date stands for the whole of that day in the community's time zone. */
const dayOrInstant = z.union([calendarDate, chosenInstant]);

export const benefitInput = z.object({
  title: text(120),
  description: optionalText(2000).optional(),
  imageUrl: mediaUrl.nullish(),
  pointsCost: benefitNumbers.pointsCost,
  active: z.boolean().optional(),
  stock: benefitNumbers.stock.nullish(),
  perMemberLimit: benefitNumbers.perMemberLimit.nullish(),
  startsAt: dayOrInstant.nullish(),
  endsAt: dayOrInstant.nullish(),
  codeValidDays: benefitNumbers.codeValidDays.optional(),
  storeId: id.nullish(),
});
export type BenefitInput = z.output<typeof benefitInput>;

export const benefitEndpoints = {
  list: endpoint({
    method: "get",
    path: "/benefits",
    access: "member",
    summary: "Current and coming benefits, cheapest first",
    query: pageQuery,
    reply: pageOf(offeredBenefit),
  }),
  listAll: endpoint({
    method: "get",
    path: "/admin/benefits",
    access: "admin",
    summary: "Every benefit, newest first",
    query: pageQuery,
    reply: pageOf(benefit),
  }),
  read: endpoint({
    method: "get",
    path: "/admin/benefits/:id",
    access: "admin",
    summary: "One benefit",
    reply: benefit,
  }),
  create: endpoint({
    method: "post",
    path: "/admin/benefits",
    access: "admin",
    summary: "Add a benefit",
    body: benefitInput,
    reply: benefit,
  }),
  update: endpoint({
    method: "patch",
    path: "/admin/benefits/:id",
    access: "admin",
    summary: "Edit a benefit; issued codes keep what was paid and their last day",
    body: benefitInput.partial(),
    reply: benefit,
  }),
};
