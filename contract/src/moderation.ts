import { z } from "zod";
import { endpoint } from "./endpoint";
import { author } from "./feed";
import { id, instant, reasonBody } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { problem } from "./problems";

export const REPORT_TARGETS = ["post", "comment", "matri_profile", "store", "product"] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_STATUSES = ["open", "actioned", "dismissed"] as const;

const reportInput = reasonBody.extend({ targetType: z.enum(REPORT_TARGETS), targetId: id });
export type ReportInput = z.output<typeof reportInput>;

const report = reportInput.extend({ id, status: z.enum(REPORT_STATUSES), createdAt: instant });
export type Report = z.output<typeof report>;

const reportedContent = z.object({
  title: z.string().nullable(),
  text: z.string(),
  imageUrls: z.array(z.string()),
  /** Reports have taken it out of the feed until an admin decides. */
  hidden: z.boolean(),
});
export type ReportedContent = z.output<typeof reportedContent>;

const queuedReport = report.extend({
  reporter: author,
  owner: author.extend({ suspended: z.boolean() }),
  /** Null once its owner has deleted it. */
  content: reportedContent.nullable(),
});
export type QueuedReport = z.output<typeof queuedReport>;

const blockInput = z
  .object({ memberId: id.optional(), profileId: id.optional() })
  .transform(({ memberId, profileId }, context): BlockInput => {
    if (memberId && !profileId) return { memberId };
    if (profileId && !memberId) return { profileId };
    context.addIssue({ code: "custom", message: problem("memberOrProfile"), path: ["memberId"] });
    return z.NEVER;
  });
export type BlockInput = { memberId: string } | { profileId: string };

/** A block made from a matrimonial profile has its `profileId`, and nothing about the member behind it. */
const block = z.object({
  id,
  memberId: id.nullable(),
  member: author.nullable(),
  profileId: id.nullable(),
  createdAt: instant,
});
export type Block = z.output<typeof block>;

const optionalReason = reasonBody.partial();
const memberStanding = z.object({ id, suspended: z.boolean() });

export const reportEndpoints = {
  create: endpoint({
    method: "post",
    path: "/reports",
    access: "member",
    summary: "Report something to the admins; a repeat returns the first report",
    body: reportInput,
    reply: report,
  }),
  queue: endpoint({
    method: "get",
    path: "/admin/reports",
    access: "admin",
    summary: "Open reports, with those on one target together and the longest-waiting target first",
    query: pageQuery,
    reply: pageOf(queuedReport),
  }),
  action: endpoint({
    method: "post",
    path: "/admin/reports/:id/action",
    access: "admin",
    summary: "Remove what was reported, and settle every open report on it",
    body: optionalReason,
    reply: report,
  }),
  dismiss: endpoint({
    method: "post",
    path: "/admin/reports/:id/dismiss",
    access: "admin",
    summary: "Keep what was reported, and settle every open report on it",
    body: optionalReason,
    reply: report,
  }),
};

export const blockEndpoints = {
  list: endpoint({
    method: "get",
    path: "/blocks",
    access: "member",
    summary: "The caller's blocks, newest first",
    query: pageQuery,
    reply: pageOf(block),
  }),
  create: endpoint({
    method: "post",
    path: "/blocks",
    access: "member",
    summary: "Block a member or a matrimonial profile; a repeat returns the first block",
    body: blockInput,
    reply: block,
  }),
  delete: endpoint({ method: "delete", path: "/blocks/:id", access: "member", summary: "Undo a block" }),
};

export const suspensionEndpoints = {
  suspend: endpoint({
    method: "post",
    path: "/admin/members/:id/suspend",
    access: "admin",
    summary: "End a member's sessions and hide their content",
    body: reasonBody,
    reply: memberStanding,
  }),
  restore: endpoint({
    method: "post",
    path: "/admin/members/:id/restore",
    access: "admin",
    summary: "Lift a member's suspension",
    body: optionalReason,
    reply: memberStanding,
  }),
};
