import { randomUUID } from "node:crypto";
import type { CodesQuery, RedeemInput, Redemption } from "@hub/contract/redemptions";
import { and, desc, eq, gt, isNotNull, isNull, or, sql, type SQL } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import { placeholders, prepared, preparedPage } from "../../db/prepared";
import { benefits, redemptions } from "../../db/schema/benefits.schema";
import type { Actor } from "../actor";
import { dateIn, today } from "../calendar";
import { notify } from "../notifications.service";
import { countsTowardsLimit, readOffer } from "./benefits.service";
import { writeLedger } from "./ledger.service";
import { newCode } from "./redemption-codes";
import { hasLapsedBy, isUsableOn, notUsable, presentRedemption, redemptionRows } from "./redemption-rows";

const lowerStock = prepared((db) =>
  db
    .update(benefits)
    .set({ stock: sql`${benefits.stock} - 1` })
    .where(and(eq(benefits.id, sql.placeholder("benefitId")), or(gt(benefits.stock, 0), isNull(benefits.stock))))
    .returning({ id: benefits.id }),
);

async function takeFromStock(ctx: Context, benefitId: string): Promise<void> {
  if ((await lowerStock(ctx.db).execute({ benefitId })).length === 0) throw new ApiError("OUT_OF_STOCK");
}

const insertCode = prepared((db) =>
  db
    .insert(redemptions)
    .values(placeholders("id", "memberId", "benefitId", "code", "pointsPaid", "validUntil", "createdAt"))
    .onConflictDoNothing({ target: redemptions.code })
    .returning({ code: redemptions.code }),
);

async function insertWithFreeCode(
  ctx: Context,
  values: Omit<typeof redemptions.$inferInsert, "code">,
): Promise<string> {
  const [inserted] = await insertCode(ctx.db).execute({ ...values, code: newCode() });
  return inserted?.code ?? insertWithFreeCode(ctx, values);
}

/** A benefit without a stock is never locked, so members redeem it side by side. */
export async function redeem(ctx: Context, actor: Actor, { benefitId, pointsCost: seenCost }: RedeemInput) {
  const offer = await readOffer(ctx, actor, benefitId);
  if (offer.blocker === "INSUFFICIENT_POINTS") throw new ApiError(offer.blocker, { missing: offer.missingPoints });
  if (offer.blocker) throw new ApiError(offer.blocker);
  if (seenCost !== undefined && seenCost !== offer.pointsCost) throw new ApiError("CHANGED_MEANWHILE");

  return inTransaction(ctx, async (ctx) => {
    const id = randomUUID();
    const memberId = actor.id;
    const { pointsCost: pointsPaid, perMemberLimit, title, description, imageUrl, storeId, storeName } = offer;
    if (offer.stock !== null) await takeFromStock(ctx, benefitId);
    const { balance } = await writeLedger(ctx, { memberId, amount: -pointsPaid, reason: "redeem", refId: id });
    // Counted again now that the ledger holds the member's lock.
    if (perMemberLimit !== null) {
      const counted = and(eq(redemptions.benefitId, benefitId), countsTowardsLimit(memberId, today(ctx)));
      if ((await ctx.db.$count(redemptions, counted)) >= perMemberLimit) throw new ApiError("MEMBER_LIMIT_REACHED");
    }

    const createdAt = ctx.clock.now();
    const validUntil = dateIn(ctx, { days: offer.codeValidDays });
    const code = await insertWithFreeCode(ctx, { id, memberId, benefitId, pointsPaid, validUntil, createdAt });
    return {
      id,
      code,
      status: "issued" as const,
      pointsPaid,
      validUntil,
      usedAt: null,
      createdAt: createdAt.toISOString(),
      benefit: { id: benefitId, title, description, imageUrl, storeId, storeName },
      balance,
    };
  });
}

const codesBefore = preparedPage((db) =>
  redemptionRows(db, sql.placeholder("day"))
    .where(
      and(
        eq(redemptions.memberId, sql.placeholder("memberId")),
        isBefore(redemptions.seq),
        or(sql`${sql.placeholder("anyStatus")}`, isUsableOn(sql.placeholder("day"))),
      ),
    )
    .orderBy(desc(redemptions.seq)),
);

export async function listCodes(ctx: Context, actor: Actor, { cursor, limit, status }: CodesQuery) {
  const rows = await codesBefore(ctx.db, limit).execute({
    memberId: actor.id,
    day: today(ctx),
    anyStatus: status === undefined,
    before: seqBefore(cursor),
  });
  return toPage(rows, limit, (row) => row.seq, presentRedemption);
}

const ownCode = (actor: Actor, id: string) => and(eq(redemptions.id, id), eq(redemptions.memberId, actor.id));

export async function readCode(ctx: Context, actor: Actor, id: string): Promise<Redemption> {
  return presentRedemption(found(await redemptionRows(ctx.db, today(ctx)).where(ownCode(actor, id))));
}

/** Ends one member's issued codes and gives back their stock and points. Locks codes, then benefits, then the member. */
async function release(ctx: Context, which: SQL | undefined, status: "cancelled" | "expired") {
  const released = await ctx.db
    .update(redemptions)
    .set({ status, settledAt: ctx.clock.now() })
    .where(and(which, eq(redemptions.status, "issued")))
    .returning();
  for (const benefitId of released.map((code) => code.benefitId).sort()) {
    await ctx.db
      .update(benefits)
      .set({ stock: sql`${benefits.stock} + 1` })
      .where(and(eq(benefits.id, benefitId), isNotNull(benefits.stock)));
  }
  const refunds = [];
  for (const { id, memberId, pointsPaid } of released)
    refunds.push(await writeLedger(ctx, { memberId, amount: pointsPaid, reason: "refund", refId: id }));
  return refunds;
}

export function cancelCode(ctx: Context, actor: Actor, id: string) {
  return inTransaction(ctx, async (ctx) => {
    const [refund] = await release(ctx, and(ownCode(actor, id), isUsableOn(today(ctx))), "cancelled");
    const redemption = await readCode(ctx, actor, id);
    if (!refund) throw notUsable(ctx, redemption);
    return { ...redemption, balance: refund.balance };
  });
}

/** For deleting an account. Call it before the member's row is locked. */
export async function cancelUnusedCodes(ctx: Context, memberId: string): Promise<void> {
  await inTransaction(ctx, (ctx) => release(ctx, eq(redemptions.memberId, memberId), "cancelled"));
}

export async function expireLapsedCodes(ctx: Context): Promise<void> {
  const lapsed = await ctx.db
    .select({ id: redemptions.id, memberId: redemptions.memberId, title: benefits.title })
    .from(redemptions)
    .innerJoin(benefits, eq(benefits.id, redemptions.benefitId))
    .where(hasLapsedBy(today(ctx)));
  for (const { id, memberId, title } of lapsed) {
    await inTransaction(ctx, async (ctx) => {
      const [refund] = await release(ctx, eq(redemptions.id, id), "expired");
      if (refund) await notify(ctx, [memberId], { type: "code.expired", data: { id, title, points: refund.delta } });
    });
  }
}
