import { AWARDS, type AwardReason, type PointReason } from "@hub/contract/points";
import { and, eq, gte } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { members } from "../../db/schema/members.schema";
import { pointEntries } from "../../db/schema/points.schema";
import { startOfToday } from "../calendar";

interface Standing {
  points: number;
  pointsOwed: number;
}

interface Entry {
  memberId: string;
  reason: PointReason;
  /** An entry with this key is written once. */
  onceKey: string;
  refId?: string;
  /** Decided while the member's row is locked. Null writes nothing. */
  change(standing: Standing, ctx: Context): Change | null | Promise<Change | null>;
}

interface Change {
  delta: number;
  owedDelta?: number;
}

/** The only writer of the ledger and of a member's balance. */
export function writeLedger(ctx: Context, { change, ...entry }: Entry): Promise<{ delta: number; balance: number }> {
  return inTransaction(ctx, async (ctx) => {
    const thisMember = eq(members.id, entry.memberId);
    const standing = found(
      await ctx.db
        .select({ points: members.points, pointsOwed: members.pointsOwed })
        .from(members)
        .where(thisMember)
        .for("no key update"),
    );
    const unchanged = { delta: 0, balance: standing.points };
    const decided = await change(standing, ctx);
    if (!decided) return unchanged;

    const { delta, owedDelta = 0 } = decided;
    const balance = standing.points + delta;
    if (balance < 0) throw new ApiError("INSUFFICIENT_POINTS", { missing: -balance });
    const written = await ctx.db
      .insert(pointEntries)
      .values({ ...entry, delta, owedDelta, balanceAfter: balance, createdAt: ctx.clock.now() })
      .onConflictDoNothing({ target: pointEntries.onceKey })
      .returning({ id: pointEntries.id });
    if (written.length === 0) return unchanged;
    await ctx.db
      .update(members)
      .set({ points: balance, pointsOwed: standing.pointsOwed + owedDelta })
      .where(thisMember);
    return { delta, balance };
  });
}

/** Gives the award for one post, comment, payment or signup (`refId`): once, and within the day's cap. */
export function awardPoints(ctx: Context, memberId: string, reason: AwardReason, refId: string) {
  const { points, perDay } = AWARDS[reason];
  const givenToday = and(
    eq(pointEntries.memberId, memberId),
    eq(pointEntries.reason, reason),
    gte(pointEntries.createdAt, startOfToday(ctx)),
  );
  return writeLedger(ctx, {
    memberId,
    reason,
    refId,
    onceKey: `${reason}:${refId}`,
    change: async (_, ctx) =>
      perDay !== null && (await ctx.db.$count(pointEntries, givenToday)) >= perDay ? null : { delta: points },
  });
}

/** Takes an award back, if it was given. The balance stops at 0, and the rest is owed. */
export async function takeBackAward(ctx: Context, reason: AwardReason, refId: string): Promise<void> {
  const [award] = await ctx.db
    .select()
    .from(pointEntries)
    .where(eq(pointEntries.onceKey, `${reason}:${refId}`));
  if (!award) return;
  await writeLedger(ctx, {
    memberId: award.memberId,
    reason: "taken_back",
    refId,
    onceKey: `taken_back:${award.onceKey}`,
    change({ points }) {
      const taken = Math.min(points, award.delta);
      return { delta: -taken, owedDelta: award.delta - taken };
    },
  });
}
