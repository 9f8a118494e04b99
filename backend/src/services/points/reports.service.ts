import type { PointsMonth } from "@hub/contract/points-reports";
import { stringify } from "csv-stringify/sync";
import { eq, sql, type AnyColumn, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context";
import { benefits, redemptions } from "../../db/schema/benefits.schema";
import { members, membershipCards } from "../../db/schema/members.schema";
import { pointEntries } from "../../db/schema/points.schema";
import { stores } from "../../db/schema/stores.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { dateOf, localTime, today } from "../calendar";
import { isUsableOn, statusOn } from "./redemption-rows";

const MONTHS_SHOWN = 12;

const { reason, delta, createdAt } = pointEntries;
const pointsWhere = (condition: SQL) => sql<number>`coalesce(sum(abs(${delta})) filter (where ${condition}), 0)`;

export async function readPointsByMonth(ctx: Context, actor: Actor): Promise<{ months: PointsMonth[] }> {
  requireAdmin(actor);
  const thisMonth = localTime(ctx).startOf("month");
  const starts = Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    thisMonth.plus({ months: index + 1 - MONTHS_SHOWN }),
  );
  const boundaries = sql.param(starts.map((start) => start.toISO()));
  const totals = await ctx.db
    .select({
      position: sql<number>`width_bucket(${createdAt}, ${boundaries}::timestamptz[])`,
      issued: pointsWhere(sql`${delta} > 0 and ${reason} <> 'refund'`),
      redeemed: pointsWhere(eq(reason, "redeem")),
      refunded: pointsWhere(eq(reason, "refund")),
      removed: pointsWhere(sql`${delta} < 0 and ${reason} <> 'redeem'`),
    })
    .from(pointEntries)
    .groupBy(sql`1`);

  const months = starts.map((start, index) => {
    const {
      issued = 0,
      redeemed = 0,
      refunded = 0,
      removed = 0,
    } = totals.find(({ position }) => position === index + 1) ?? {};
    return { month: dateOf(start), issued, redeemed, refunded, removed };
  });
  return { months };
}

export async function exportRedemptions(ctx: Context, actor: Actor) {
  requireAdmin(actor);
  const day = today(ctx);
  const clerks = alias(members, "clerks");
  const onWallClock = (moment: AnyColumn) =>
    sql`to_char(${moment} at time zone ${ctx.settings.COMMUNITY_TIME_ZONE}, 'YYYY-MM-DD HH24:MI')`;
  const nameOf = (member: typeof members | typeof clerks) =>
    sql`case when ${member.deletedAt} is null then ${member.name} else 'Deleted member' end`;
  const columns = {
    "Redeemed at": onWallClock(redemptions.createdAt),
    "Member number": membershipCards.memberNo,
    Member: nameOf(members),
    Benefit: benefits.title,
    "Partner store": stores.name,
    Points: redemptions.pointsPaid,
    // The file gets passed around, and a code that still works is as good as the benefit.
    Code: sql`case when not ${isUsableOn(day)} then ${redemptions.code} end`,
    Status: statusOn(day),
    "Last day": redemptions.validUntil,
    "Settled at": onWallClock(redemptions.settledAt),
    "Marked used by": nameOf(clerks),
  };
  const rows = await ctx.db
    .select(columns)
    .from(redemptions)
    .innerJoin(benefits, eq(benefits.id, redemptions.benefitId))
    .leftJoin(stores, eq(stores.id, benefits.storeId))
    .innerJoin(members, eq(members.id, redemptions.memberId))
    .innerJoin(membershipCards, eq(membershipCards.memberId, members.id))
    .leftJoin(clerks, eq(clerks.id, redemptions.usedBy))
    .orderBy(redemptions.seq);
  await audit(ctx, actor, { action: "redemptions.exported", data: { count: rows.length } });
  return {
    fileName: `redemptions-${day}.csv`,
    content: stringify(rows, { header: true, columns: Object.keys(columns), bom: true, escape_formulas: true }),
  };
}
