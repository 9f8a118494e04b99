import type { LedgerCheck } from "@hub/contract/points-reports";
import { desc, ne, or, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { members, membershipCards } from "../../db/schema/members.schema";
import { ledgerChecks, pointEntries } from "../../db/schema/points.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { sendToMembers } from "../events.service";
import { adminIds, notifyAdmins } from "../notifications.service";

export const LEDGER_CHECK_JOB = "check-ledger";
const MISMATCHES_KEPT = 100;

/** One statement sees one snapshot, so writes that happen meanwhile raise no false alarm. */
function findMismatches(ctx: Context) {
  // `offset 0` has the ledger read as it lies, which is several times quicker than by member.
  const sums = sql`(select member_id, sum(delta) as points, sum(owed_delta) as owed
    from (select * from ${pointEntries} offset 0) as entry group by 1) as sums`;
  const ledgerSum = sql<number>`coalesce(sums.points, 0)`;
  const owedSum = sql<number>`coalesce(sums.owed, 0)`;
  const memberNo = sql<string>`(select ${membershipCards.memberNo} from ${membershipCards}
    where ${membershipCards.memberId} = ${members.id})`;
  return ctx.db
    .select({ id: members.id, memberNo, balance: members.points, ledgerSum })
    .from(members)
    .leftJoin(sums, sql`sums.member_id = ${members.id}`)
    .where(or(ne(members.points, ledgerSum), ne(members.pointsOwed, owedSum)))
    .orderBy(members.seq);
}

/** Proves that every balance equals the sum of its entries, and tells the admins of any that does not. */
export async function checkLedger(ctx: Context): Promise<void> {
  const mismatches = await findMismatches(ctx);
  await ctx.db.insert(ledgerChecks).values({
    checkedAt: ctx.clock.now(),
    membersChecked: await ctx.db.$count(members),
    mismatchCount: mismatches.length,
    mismatches: mismatches.slice(0, MISMATCHES_KEPT),
  });
  if (mismatches.length > 0) {
    ctx.log.warn({ count: mismatches.length }, "balances differ from the ledger");
    await notifyAdmins(ctx, { type: "ledger.mismatch", data: { count: mismatches.length } });
  }
  await sendToMembers(ctx, await adminIds(ctx), { type: "ledger.checked", data: {} });
}

export async function noteCheckRequest(ctx: Context, actor: Actor): Promise<void> {
  requireAdmin(actor);
  await audit(ctx, actor, { action: "ledger.checked" });
}

/** The check reads the whole ledger, which can outlast a request. */
export const queueCheck = (ctx: Context) => ctx.runJobSoon(LEDGER_CHECK_JOB);

export async function readLastCheck(ctx: Context, actor: Actor): Promise<{ last: LedgerCheck | null }> {
  requireAdmin(actor);
  const [row] = await ctx.db.select().from(ledgerChecks).orderBy(desc(ledgerChecks.seq)).limit(1);
  if (!row) return { last: null };
  const { membersChecked, mismatchCount, mismatches, checkedAt } = row;
  return { last: { membersChecked, mismatchCount, mismatches, checkedAt: checkedAt.toISOString() } };
}
