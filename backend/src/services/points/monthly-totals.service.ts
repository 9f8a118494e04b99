import type { PointsMonth } from "@hub/contract/points-reports";
import { eq, gt, lt, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { pointEntries, pointTotals } from "../../db/schema/points.schema";
import { requireAdmin, type Actor } from "../actor";
import { dateOf, daysAgo, localTime, localTimeSql } from "../calendar";

const MONTHS_SHOWN = 12;

/** No transaction lasts this long, so nothing can still commit below an entry of this age. */
const SETTLED_AFTER_DAYS = 1 / 24;

const { seq, reason, delta, createdAt } = pointEntries;
const pointsWhere = (condition: SQL) => sql<number>`coalesce(sum(abs(${delta})) filter (where ${condition}), 0)`;

const totalsOf = (ctx: Context, entries: SQL) =>
  ctx.db
    .select({
      month: sql<string>`date_trunc('month', ${localTimeSql(ctx, createdAt)})::date::text`,
      issued: pointsWhere(sql`${delta} > 0 and ${reason} <> 'refund'`),
      redeemed: pointsWhere(eq(reason, "redeem")),
      refunded: pointsWhere(eq(reason, "refund")),
      removed: pointsWhere(sql`${delta} < 0 and ${reason} <> 'redeem'`),
    })
    .from(pointEntries)
    .where(entries)
    .groupBy(sql`1`);

function sumFor(month: string, parts: PointsMonth[]): PointsMonth {
  const sum = (figure: Exclude<keyof PointsMonth, "month">) =>
    parts.reduce((total, part) => total + (part.month === month ? part[figure] : 0), 0);
  return {
    month,
    issued: sum("issued"),
    redeemed: sum("redeemed"),
    refunded: sum("refunded"),
    removed: sum("removed"),
  };
}

/** Adds the entries that have settled to the kept totals. The ledger never changes, so these stay true. */
export async function carryTotalsForward(ctx: Context) {
  const zone = ctx.settings.COMMUNITY_TIME_ZONE;
  const [kept = { zone, throughSeq: 0, months: [] }] = await ctx.db
    .select()
    .from(pointTotals)
    .where(eq(pointTotals.zone, zone));
  const [settled] = await ctx.db
    .select({ seq })
    .from(pointEntries)
    .where(sql`${gt(seq, kept.throughSeq)} and ${lt(createdAt, daysAgo(ctx, SETTLED_AFTER_DAYS))}`)
    .orderBy(sql`${seq} desc`)
    .limit(1);
  if (!settled) return kept;

  const parts = [
    ...kept.months,
    ...(await totalsOf(ctx, sql`${seq} > ${kept.throughSeq} and ${seq} <= ${settled.seq}`)),
  ];
  const months = [...new Set(parts.map(({ month }) => month))].map((month) => sumFor(month, parts));
  const totals = { zone, throughSeq: settled.seq, months };
  await ctx.db.insert(pointTotals).values(totals).onConflictDoUpdate({ target: pointTotals.zone, set: totals });
  return totals;
}

export async function readPointsByMonth(ctx: Context, actor: Actor): Promise<{ months: PointsMonth[] }> {
  requireAdmin(actor);
  const kept = await carryTotalsForward(ctx);
  const parts = [...kept.months, ...(await totalsOf(ctx, gt(seq, kept.throughSeq)))];
  const thisMonth = localTime(ctx).startOf("month");
  const monthAt = (place: number) => dateOf(thisMonth.plus({ months: place + 1 - MONTHS_SHOWN }));
  return { months: Array.from({ length: MONTHS_SHOWN }, (_, place) => sumFor(monthAt(place), parts)) };
}
