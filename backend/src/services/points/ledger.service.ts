import { AWARDS, type AwardReason, type PointReason } from "@hub/contract/points";
import { eq, sql } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import type { Context } from "../../context";
import { placeholders, prepared } from "../../db/prepared";
import { pointEntries } from "../../db/schema/points.schema";
import { startOfToday } from "../calendar";
import { sendToMembers } from "../events.service";

interface Entry {
  memberId: string;
  amount: number;
  reason: PointReason;
  refId?: string;
  /** An entry with this key is written once. By default it is the reason with `refId`. */
  onceKey?: string;
  /** The most entries of this reason in one day. */
  perDay?: number | null;
}

const keyOf = (reason: PointReason, refId?: string) => `${reason}:${refId}`;

const ledgerArguments = placeholders("memberId", "amount", "reason", "onceKey", "refId", "now", "perDay", "since");
const ledgerCall = prepared((db) =>
  db
    .select({ applied: sql<number>`applied`, balance: sql<number>`balance`, missing: sql<number>`missing` })
    .from(sql`write_ledger${Object.values(ledgerArguments)}`),
);

/**
 * The only way to change a balance: see `write_ledger` in the migrations. It locks the member's row until the
 * caller's transaction ends, so take any other lock first.
 */
export async function writeLedger(
  ctx: Context,
  { memberId, amount, reason, refId, onceKey = keyOf(reason, refId), perDay = null }: Entry,
): Promise<{ delta: number; balance: number }> {
  const entry = { memberId, amount, reason, onceKey, refId, perDay, now: ctx.clock.now(), since: startOfToday(ctx) };
  const { applied, balance, missing } = found(await ledgerCall(ctx.db).execute(entry));
  if (missing > 0) throw new ApiError("INSUFFICIENT_POINTS", { missing });
  return { delta: applied, balance };
}

const announceBalance = (ctx: Context, memberId: string) =>
  sendToMembers(ctx, [memberId], { type: "points.changed", data: {} });

/** Gives the award for one post, comment, payment or signup (`refId`): once, and within the day's cap. */
export async function awardPoints(ctx: Context, memberId: string, reason: AwardReason, refId: string) {
  const { points, perDay } = AWARDS[reason];
  const result = await writeLedger(ctx, { memberId, amount: points, reason, refId, perDay });
  // The one award that someone else's action gives: the treasurer's, or the bank's.
  if (reason === "renewal") await announceBalance(ctx, memberId);
  return result;
}

/** Takes an award back, if it was given. The balance stops at 0, and the rest is owed. */
export async function takeBackAward(ctx: Context, reason: AwardReason, refId: string): Promise<void> {
  const awardKey = keyOf(reason, refId);
  const [award] = await ctx.db
    .select({ memberId: pointEntries.memberId, delta: pointEntries.delta })
    .from(pointEntries)
    .where(eq(pointEntries.onceKey, awardKey));
  if (!award) return;
  const { memberId, delta } = award;
  await writeLedger(ctx, { memberId, amount: -delta, reason: "taken_back", refId, onceKey: `taken_back:${awardKey}` });
  await announceBalance(ctx, memberId);
}
