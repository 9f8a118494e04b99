import { z } from "zod";
import { endpoint } from "./endpoint";
import { calendarDate, id, instant, optionalText, reasonBody, text, wholeNumber } from "./fields";
import { membershipCard, ROLES } from "./members";
import { pageOf, pageQuery } from "./paging";
import { ledgerPage, MAX_POINTS } from "./points";
import { problem } from "./problems";

const managedMember = z.object({
  id,
  name: z.string(),
  city: z.string(),
  photoUrl: z.string().nullable(),
  role: z.enum(ROLES),
  points: z.number(),
  suspended: z.boolean(),
  memberNo: z.string(),
  card: membershipCard,
  renewalRequestedAt: instant.nullable(),
  createdAt: instant,
});
export type ManagedMember = z.output<typeof managedMember>;

const memberRecord = managedMember.extend({
  pointsOwed: z.number(),
  /** Named in ADMIN_IDENTIFIERS, and so made an admin at every sign-in. */
  adminBySetting: z.boolean(),
});
export type MemberRecord = z.output<typeof memberRecord>;

const memberSearch = pageQuery.extend({ q: optionalText(80).optional(), role: z.enum(ROLES).optional() });
export type MemberSearch = z.output<typeof memberSearch>;

export const adjustmentInput = z.object({
  delta: wholeNumber(-MAX_POINTS, MAX_POINTS).refine((delta) => delta !== 0, problem("zeroPoints")),
  note: text(500),
});
export type AdjustmentInput = z.output<typeof adjustmentInput>;

export const cardInput = z.object({ validUntil: calendarDate });

export const cardsExtension = z
  .object({ expiringBefore: calendarDate, validUntil: calendarDate })
  .refine(({ expiringBefore, validUntil }) => validUntil >= expiringBefore, {
    error: problem("wouldShortenCards"),
    path: ["validUntil"],
  });
export type CardsExtension = z.output<typeof cardsExtension>;

const renewalRequest = z.object({ requestedAt: instant.nullable() });

export const memberAdminEndpoints = {
  search: endpoint({
    method: "get",
    path: "/admin/members",
    access: "admin",
    summary: "Find members by name or member number",
    query: memberSearch,
    reply: pageOf(managedMember),
  }),
  read: endpoint({
    method: "get",
    path: "/admin/members/:id",
    access: "admin",
    summary: "One member's balance, card and role",
    reply: memberRecord,
  }),
  ledger: endpoint({
    method: "get",
    path: "/admin/members/:id/points",
    access: "admin",
    summary: "A member's ledger, newest first",
    query: pageQuery,
    reply: ledgerPage,
  }),
  adjustPoints: endpoint({
    method: "post",
    path: "/admin/members/:id/points",
    access: "admin",
    summary: "Add or take away points, with a note that the member sees",
    body: adjustmentInput,
    reply: z.object({ id, delta: z.number(), balance: z.number() }),
  }),
  setRole: endpoint({
    method: "post",
    path: "/admin/members/:id/role",
    access: "admin",
    summary: "Grant or remove the admin role, never the last one",
    body: z.object({ role: z.enum(ROLES) }),
    reply: memberRecord,
  }),
};

export const cardEndpoints = {
  renewal: endpoint({
    method: "get",
    path: "/me/card/renewal",
    access: "member",
    summary: "The caller's open request to renew their card",
    reply: renewalRequest,
  }),
  requestRenewal: endpoint({
    method: "post",
    path: "/me/card/renewal",
    access: "member",
    summary: "Ask the admins to renew an expired card",
    reply: renewalRequest,
  }),
  setValidity: endpoint({
    method: "post",
    path: "/admin/members/:id/card",
    access: "admin",
    summary: "Set the last day of one member's card",
    body: cardInput,
    reply: membershipCard.extend({ id }),
  }),
  renewalQueue: endpoint({
    method: "get",
    path: "/admin/cards/renewals",
    access: "admin",
    summary: "Members who asked for a renewal, longest waiting first",
    query: pageQuery,
    reply: pageOf(managedMember),
  }),
  declineRenewal: endpoint({
    method: "post",
    path: "/admin/members/:id/card/decline-renewal",
    access: "admin",
    summary: "Decline a renewal, with a reason that the member sees",
    body: reasonBody,
  }),
  countExpiring: endpoint({
    method: "get",
    path: "/admin/cards/expiring",
    access: "admin",
    summary: "How many cards expire before a date",
    query: z.object({ before: calendarDate }),
    reply: z.object({ count: z.number() }),
  }),
  extendMany: endpoint({
    method: "post",
    path: "/admin/cards/extend",
    access: "admin",
    summary: "Extend every card that expires before a date",
    body: cardsExtension,
    reply: z.object({ extended: z.number() }),
  }),
};
