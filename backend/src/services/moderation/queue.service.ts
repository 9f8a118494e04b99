import { REPORT_TARGETS, type QueuedReport, type ReportedContent } from "@hub/contract/moderation";
import type { Page, PageQuery } from "@hub/contract/paging";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Context } from "../../context";
import { readCursor, toPage } from "../../db/cursor";
import { members } from "../../db/schema/members.schema";
import { reports } from "../../db/schema/reports.schema";
import { requireAdmin, type Actor } from "../actor";
import { authorColumns, presentAuthor } from "../feed/authors";
import { REPORTABLES } from "./reportables";
import { presentReport } from "./reports.service";

const reporters = alias(members, "reporters");

/** One query for each kind of target on the page. */
async function contentByTarget(ctx: Context, page: Pick<QueuedReport, "targetType" | "targetId">[]) {
  const contents = new Map<string, ReportedContent>();
  for (const type of REPORT_TARGETS) {
    const ids = page.filter(({ targetType }) => targetType === type).map(({ targetId }) => targetId);
    if (ids.length === 0) continue;
    for (const { id, ...content } of await REPORTABLES[type].contentOf(ctx, ids)) contents.set(id, content);
  }
  return contents;
}

export async function listOpenReports(
  ctx: Context,
  admin: Actor,
  { cursor, limit }: PageQuery,
): Promise<Page<QueuedReport>> {
  requireAdmin(admin);
  const [afterPlace, afterSeq] = readCursor(cursor, z.tuple([z.int(), z.int()])) ?? [0, 0];
  // A target keeps the place of its oldest open report, so all its reasons come together.
  const place = sql`min(${reports.seq}) over (partition by ${reports.targetId})`.mapWith(Number).as("place");
  const open = ctx.db
    .select({ ...getTableColumns(reports), place })
    .from(reports)
    .where(eq(reports.status, "open"))
    .as("open_reports");
  const rows = await ctx.db
    .select({
      id: open.id,
      seq: open.seq,
      place: open.place,
      targetType: open.targetType,
      targetId: open.targetId,
      reason: open.reason,
      status: open.status,
      createdAt: open.createdAt,
      reporter: authorColumns(reporters),
      owner: { ...authorColumns(members), suspendedAt: members.suspendedAt },
    })
    .from(open)
    .innerJoin(reporters, eq(reporters.id, open.reporterId))
    .innerJoin(members, eq(members.id, open.ownerId))
    .where(sql`(${open.place}, ${open.seq}) > (${afterPlace}, ${afterSeq})`)
    .orderBy(open.place, open.seq)
    .limit(limit + 1);

  const contents = await contentByTarget(ctx, rows);
  return toPage(
    rows,
    limit,
    (row) => [row.place, row.seq],
    (row) => ({
      ...presentReport(row),
      reporter: presentAuthor(row.reporter),
      owner: { ...presentAuthor(row.owner), suspended: row.owner.suspendedAt !== null },
      content: contents.get(row.targetId) ?? null,
    }),
  );
}
