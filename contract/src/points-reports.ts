import { z } from "zod";
import { endpoint } from "./endpoint";
import { id, instant } from "./fields";
import { notification } from "./notifications";
import { pageOf, pageQuery } from "./paging";

const pointsMonth = z.object({
  /** The month's first day. */
  month: z.iso.date(),
  issued: z.number(),
  redeemed: z.number(),
  refunded: z.number(),
  removed: z.number(),
});
export type PointsMonth = z.output<typeof pointsMonth>;

const ledgerCheck = z.object({
  checkedAt: instant,
  membersChecked: z.number(),
  mismatchCount: z.number(),
  /** The first hundred. */
  mismatches: z.array(z.object({ id, memberNo: z.string(), balance: z.number(), ledgerSum: z.number() })),
});
export type LedgerCheck = z.output<typeof ledgerCheck>;

const auditLine = z.object({
  id,
  action: z.string(),
  actorName: z.string().nullable(),
  targetId: id.nullable(),
  /** The name of the member or record concerned. Never given for a matrimonial profile. */
  subject: z.string().nullable(),
  data: notification.shape.data,
  note: z.string().nullable(),
  createdAt: instant,
});
export type AuditLine = z.output<typeof auditLine>;

export const pointsReportEndpoints = {
  byMonth: endpoint({
    method: "get",
    path: "/admin/points/months",
    access: "admin",
    summary: "Points issued and redeemed in each of the last 12 months",
    reply: z.object({ months: z.array(pointsMonth) }),
  }),
  exportRedemptions: endpoint({
    method: "get",
    path: "/admin/redemptions/export",
    access: "admin",
    summary: "Every redemption, as CSV",
    download: "text/csv",
  }),
  lastCheck: endpoint({
    method: "get",
    path: "/admin/points/integrity",
    access: "admin",
    summary: "The latest check of balances against the ledger",
    reply: z.object({ last: ledgerCheck.nullable() }),
  }),
  check: endpoint({
    method: "post",
    path: "/admin/points/integrity",
    access: "admin",
    summary: "Start a check of every balance against the ledger; the event ledger.checked tells its end",
  }),
  auditLog: endpoint({
    method: "get",
    path: "/admin/audit",
    access: "admin",
    summary: "Every admin action, newest first",
    query: pageQuery,
    reply: pageOf(auditLine),
  }),
};
