import { isOpenPayment, type Payment } from "@hub/contract/payments";
import { and, eq, inArray, sql } from "drizzle-orm";
import { paymentProviderOf } from "../../adapters/payments";
import { found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { payments } from "../../db/schema/payments.schema";

export type PaymentRow = typeof payments.$inferSelect;

const PAYMENTS_LOCK = 7_204_002;

/**
 * Changes to payments take turns, before any row lock. Receipt numbers and references span every store,
 * and a community makes few payments, so one lock is simpler than many and costs nothing.
 */
export const withPaymentsLock = <Result>(ctx: Context, work: (ctx: Context) => Promise<Result>) =>
  inTransaction(ctx, async (ctx) => {
    await ctx.db.execute(sql`select pg_advisory_xact_lock(${PAYMENTS_LOCK})`);
    return work(ctx);
  });

export const paymentIsOpen = inArray(payments.status, ["created", "in_review"]);

export const paymentsWithId = (ctx: Context, id: string) => ctx.db.select().from(payments).where(eq(payments.id, id));

export async function openPaymentOf(ctx: Context, storeId: string): Promise<PaymentRow | undefined> {
  const [open] = await ctx.db
    .select()
    .from(payments)
    .where(and(eq(payments.storeId, storeId), paymentIsOpen));
  return open;
}

export const updatePayment = async (ctx: Context, id: string, changes: Partial<typeof payments.$inferInsert>) =>
  found(await ctx.db.update(payments).set(changes).where(eq(payments.id, id)).returning());

export const presentPayment = (ctx: Context, row: PaymentRow): Payment => ({
  id: row.id,
  storeId: row.storeId,
  planId: row.planId,
  planName: row.planName,
  months: row.months,
  maxProducts: row.maxProducts,
  amountMinor: row.amountMinor,
  method: row.method,
  status: row.status,
  reference: row.reference,
  failure: row.failure,
  message: row.message,
  receiptNo: row.receiptNo,
  paidOn: row.paidOn,
  createdAt: row.createdAt.toISOString(),
  upi: isOpenPayment(row) ? paymentProviderOf(ctx.settings).instructionsFor(row) : undefined,
});
