import { stringify } from "csv-stringify/sync";
import { eq, gt, sql, type AnyColumn } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../../context";
import { benefits, redemptions } from "../../db/schema/benefits.schema";
import { members, membershipCards } from "../../db/schema/members.schema";
import { stores } from "../../db/schema/stores.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { localTimeSql, today } from "../calendar";
import { isUsableOn, statusOn } from "./redemption-rows";

/** Few enough that writing them holds up no other request. */
const ROWS_AT_ONCE = 1000;

export async function exportRedemptions(ctx: Context, actor: Actor) {
  requireAdmin(actor);
  const day = today(ctx);
  const clerks = alias(members, "clerks");
  const onWallClock = (moment: AnyColumn) => sql`to_char(${localTimeSql(ctx, moment)}, 'YYYY-MM-DD HH24:MI')`;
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
  const rowsAfter = (seq: number) =>
    ctx.db
      .select({ ...columns, seq: redemptions.seq })
      .from(redemptions)
      .innerJoin(benefits, eq(benefits.id, redemptions.benefitId))
      .leftJoin(stores, eq(stores.id, benefits.storeId))
      .innerJoin(members, eq(members.id, redemptions.memberId))
      .innerJoin(membershipCards, eq(membershipCards.memberId, members.id))
      .leftJoin(clerks, eq(clerks.id, redemptions.usedBy))
      .where(gt(redemptions.seq, seq))
      .orderBy(redemptions.seq)
      .limit(ROWS_AT_ONCE);

  const format = { columns: Object.keys(columns), escape_formulas: true };
  const parts = [Buffer.from(stringify([], { ...format, header: true, bom: true }))];
  let count = 0;
  for (
    let rows = await rowsAfter(0);
    rows.length > 0;
    rows = await rowsAfter(Math.max(...rows.map(({ seq }) => seq)))
  ) {
    parts.push(Buffer.from(stringify(rows, format)));
    count += rows.length;
  }
  await audit(ctx, actor, { action: "redemptions.exported", data: { count } });
  return { fileName: `redemptions-${day}.csv`, content: Buffer.concat(parts) };
}
