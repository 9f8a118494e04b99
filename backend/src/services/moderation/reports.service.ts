import type { Report, ReportInput, ReportTarget } from "@hub/contract/moderation";
import { and, eq, sql } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { reports } from "../../db/schema/reports.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { notifyAdmins } from "../notifications.service";
import { REPORTABLES } from "./reportables";

/** The owner reads the reason for a removal, so a reporter's own words are never used for it. */
const DEFAULT_REMOVAL_REASON = "It goes against the community guidelines.";

type ReportRow = Pick<typeof reports.$inferSelect, keyof Report>;

export const presentReport = ({ id, targetType, targetId, reason, status, createdAt }: ReportRow): Report => ({
  id,
  targetType,
  targetId,
  reason,
  status,
  createdAt: createdAt.toISOString(),
});

const onTarget = ({ targetType, targetId }: { targetType: ReportTarget; targetId: string }) =>
  and(eq(reports.targetType, targetType), eq(reports.targetId, targetId));

const isOpen = eq(reports.status, "open");

/** Reports and decisions on one target take turns, whichever table the target is in. */
const lockTarget = (ctx: Context, targetId: string) =>
  ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${targetId}, 0))`);

export function createReport(ctx: Context, actor: Actor, input: ReportInput): Promise<Report> {
  const reportable = REPORTABLES[input.targetType];
  return inTransaction(ctx, async (ctx) => {
    await lockTarget(ctx, input.targetId);
    const [earlier] = await ctx.db
      .select()
      .from(reports)
      .where(and(eq(reports.reporterId, actor.id), onTarget(input)));
    if (earlier) return presentReport(earlier);

    const ownerId = await reportable.ownerOf(ctx, actor, input.targetId);
    const report = found(
      await ctx.db
        .insert(reports)
        .values({ ...input, reporterId: actor.id, ownerId, createdAt: ctx.clock.now() })
        .returning(),
    );
    const openCount = await ctx.db.$count(reports, and(onTarget(input), isOpen));
    await reportable.onOpenReports?.(ctx, input.targetId, openCount);
    if (openCount === 1) await notifyAdmins(ctx, { type: "report.opened", data: { id: report.id } });
    return presentReport(report);
  });
}

/** Settles every open report on the target. Repeating a decision changes nothing; contradicting one is refused. */
export function settleReport(
  ctx: Context,
  admin: Actor,
  reportId: string,
  { status, reason }: { status: "actioned" | "dismissed"; reason?: string },
): Promise<Report> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    const readReport = async () => found(await ctx.db.select().from(reports).where(eq(reports.id, reportId)));
    await lockTarget(ctx, (await readReport()).targetId);
    const report = await readReport();
    if (report.status === status) return presentReport(report);
    if (report.status !== "open") throw new ApiError("CHANGED_MEANWHILE");

    const { targetType, targetId, ownerId } = report;
    const settled = await ctx.db
      .update(reports)
      .set({ status })
      .where(and(onTarget(report), isOpen))
      .returning({ id: reports.id });
    const reportable = REPORTABLES[targetType];
    if (status === "dismissed") await reportable.onOpenReports?.(ctx, targetId, 0);
    else await reportable.takeDown(ctx, admin, { id: targetId, ownerId }, reason ?? DEFAULT_REMOVAL_REASON);
    await audit(ctx, admin, {
      action: `report.${status}`,
      targetId,
      data: { targetType, reports: settled.length },
      reason,
      aboutMemberId: ownerId,
    });
    return presentReport({ ...report, status });
  });
}
