import { stringify } from "csv-stringify/sync";
import { eq, sql, type AnyColumn } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context";
import { benefits, redemptions } from "../../db/schema/benefits.schema";
import { members, membershipCards } from "../../db/schema/members.schema";
import { stores } from "../../db/schema/stores.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { today } from "../calendar";
import { isUsableOn, statusOn } from "./redemption-rows";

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
