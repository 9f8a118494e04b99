import type { PageQuery } from "@hub/contract/paging";
import type { UnmatchedCause, UnmatchedInput, UnmatchedMoney } from "@hub/contract/treasury";
import { and, desc, eq, isNull, sql } from "drizzle-orm";
import { z } from "zod";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { readCursor, toPage } from "../../db/cursor";
import { payments, unmatchedMoney } from "../../db/schema/payments.schema";
import { stores } from "../../db/schema/stores.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { notifyAdmins } from "../notifications.service";

interface Transfer {
  paymentId: string;
  amountMinor: number;
  reference: string | null;
}

/** Lists money that arrived and bought no term, once however often it is reported. */
export async function setAside(ctx: Context, cause: UnmatchedCause, transfer: Transfer): Promise<void> {
  const { paymentId, amountMinor, reference } = transfer;
  const onceKey = `${paymentId}:${amountMinor}:${reference}`;
  const added = await ctx.db
    .insert(unmatchedMoney)
    .values({ cause, paymentId, amountMinor, reference, onceKey, createdAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning({ id: unmatchedMoney.id });
  if (added.length > 0) await notifyAdmins(ctx, { type: "payment.unmatched", data: { amountMinor } });
}

export const selectUnmatched = (ctx: Context) =>
  ctx.db
    .select({ money: unmatchedMoney, storeName: stores.name })
    .from(unmatchedMoney)
    .leftJoin(payments, eq(payments.id, unmatchedMoney.paymentId))
    .leftJoin(stores, eq(stores.id, payments.storeId));

function presentUnmatched({ money, storeName }: Awaited<ReturnType<typeof selectUnmatched>>[number]): UnmatchedMoney {
  const { id, cause, amountMinor, reference, note, resolution, createdAt } = money;
  return { id, cause, amountMinor, reference, storeName, note, resolution, createdAt: createdAt.toISOString() };
}

const readUnmatched = async (ctx: Context, id: string) =>
  presentUnmatched(found(await selectUnmatched(ctx).where(eq(unmatchedMoney.id, id))));

const unresolved = isNull(unmatchedMoney.resolution);

export async function listUnmatched(ctx: Context, admin: Actor, { cursor, limit }: PageQuery) {
  requireAdmin(admin);
  const after = readCursor(cursor, z.tuple([z.boolean(), z.int()]));
  const rows = await selectUnmatched(ctx)
    .where(after && sql`(${unresolved}, ${unmatchedMoney.seq}) < (${after[0]}, ${after[1]})`)
    .orderBy(desc(unresolved), desc(unmatchedMoney.seq))
    .limit(limit + 1);
  return toPage(rows, limit, ({ money }) => [money.resolution === null, money.seq], presentUnmatched);
}

export function noteUnmatched(ctx: Context, admin: Actor, input: UnmatchedInput): Promise<UnmatchedMoney> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    const { id, amountMinor } = found(
      await ctx.db
        .insert(unmatchedMoney)
        .values({ ...input, cause: "noted", createdAt: ctx.clock.now() })
        .returning(),
    );
    await audit(ctx, admin, { action: "money.listed", targetId: id, data: { amountMinor }, reason: input.note });
    return readUnmatched(ctx, id);
  });
}

export function resolveUnmatched(ctx: Context, admin: Actor, id: string, reason: string): Promise<UnmatchedMoney> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    const resolved = await ctx.db
      .update(unmatchedMoney)
      .set({ resolution: reason, resolvedBy: admin.id })
      .where(and(eq(unmatchedMoney.id, id), unresolved))
      .returning({ id: unmatchedMoney.id });
    const money = await readUnmatched(ctx, id);
    if (resolved.length === 0) throw new ApiError("CHANGED_MEANWHILE");
    await audit(ctx, admin, { action: "money.resolved", targetId: id, reason });
    return money;
  });
}
