import { and, desc, eq, inArray, not, sql, type SQL } from "drizzle-orm";
import { found } from "../../api-error";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { prepared } from "../../db/prepared";
import { payments, storeTerms } from "../../db/schema/payments.schema";
import { products } from "../../db/schema/products.schema";
import { storePlans, stores } from "../../db/schema/stores.schema";
import { addMonths } from "../calendar";
import { paymentIsOpen, type PaymentRow } from "./payment-records";
import { scheduleTerms, type ScheduledTerm } from "./term-schedule";

type StoreRow = typeof stores.$inferSelect;

const boughtPlan = { planName: payments.planName, maxProducts: payments.maxProducts };

const selectTerms = (db: Db, ...conditions: SQL[]) =>
  db
    .select({ ...boughtPlan, paymentId: payments.id, startsAt: storeTerms.startsAt, endsAt: storeTerms.endsAt })
    .from(storeTerms)
    .innerJoin(payments, eq(payments.id, storeTerms.paymentId))
    .where(and(eq(storeTerms.storeId, sql.placeholder("storeId")), ...conditions));

const isUnspent = sql`${storeTerms.endsAt} > ${sql.placeholder("now")}`;
const termsAhead = prepared((db) => selectTerms(db, isUnspent).orderBy(storeTerms.endsAt));
const termsByForce = prepared((db) =>
  selectTerms(db).orderBy(sql`case when ${isUnspent} then ${storeTerms.endsAt} end`, desc(storeTerms.endsAt)),
);

/** The running term and those that follow it. */
export const unspentTerms = (ctx: Context, storeId: string, now: Date) => termsAhead(ctx.db).execute({ storeId, now });

/** The running term's plan; after expiry, the last term's; before any, the one being paid for or chosen. */
export async function planInForce(ctx: Context, store: Pick<StoreRow, "id" | "planId">) {
  const [term] = await termsByForce(ctx.db).execute({ storeId: store.id, now: ctx.clock.now() });
  if (term) return { planName: term.planName, maxProducts: term.maxProducts };
  return found(
    await ctx.db
      .select({
        planName: sql<string>`coalesce(${payments.planName}, ${storePlans.name})`,
        maxProducts: sql<number>`coalesce(${payments.maxProducts}, ${storePlans.maxProducts})`,
      })
      .from(storePlans)
      .leftJoin(payments, and(eq(payments.storeId, store.id), paymentIsOpen))
      .where(eq(storePlans.id, store.planId)),
  );
}

/** What an offer adds to the store's paid time, before the terms are put in order. */
export function termOf(
  ctx: Context,
  now: Date,
  { expiresAt }: StoreRow,
  { planName, months, maxProducts }: Pick<PaymentRow, "planName" | "months" | "maxProducts">,
): ScheduledTerm {
  const startsAt = expiresAt && expiresAt > now ? expiresAt : now;
  return { planName, maxProducts, startsAt, endsAt: addMonths(ctx, startsAt, months) };
}

export const shownProductsOf = (storeId: string) => and(eq(products.storeId, storeId), not(products.hidden));

/** Hides the newest products past the limit, and returns how many. The caller holds the store's lock. */
export async function hideSurplusProducts(ctx: Context, storeId: string, limit: number): Promise<number> {
  const surplus = ctx.db
    .select({ id: products.id })
    .from(products)
    .where(shownProductsOf(storeId))
    .orderBy(products.seq)
    .offset(limit);
  const hidden = await ctx.db
    .update(products)
    .set({ hidden: true })
    .where(inArray(products.id, surplus))
    .returning({ id: products.id });
  return hidden.length;
}

async function saveSchedule(
  ctx: Context,
  now: Date,
  storeId: string,
  terms: (ScheduledTerm & { paymentId: string })[],
) {
  const schedule = scheduleTerms(now, terms);
  const [running] = schedule;
  const expiresAt = schedule.at(-1)?.endsAt ?? now;
  await ctx.db
    .update(stores)
    .set({ expiresAt, nextTermAt: running?.endsAt ?? null })
    .where(eq(stores.id, storeId));
  if (!running) return { expiresAt, hidden: 0 };

  await ctx.db
    .insert(storeTerms)
    .values(schedule.map(({ paymentId, startsAt, endsAt }) => ({ paymentId, storeId, startsAt, endsAt })))
    .onConflictDoUpdate({
      target: storeTerms.paymentId,
      set: { startsAt: sql`excluded.starts_at`, endsAt: sql`excluded.ends_at` },
    });
  return { expiresAt, hidden: await hideSurplusProducts(ctx, storeId, running.maxProducts) };
}

/** The caller holds the store's lock. */
export async function addTerm(ctx: Context, store: StoreRow, payment: PaymentRow) {
  const now = ctx.clock.now();
  const bought = { ...termOf(ctx, now, store, payment), paymentId: payment.id };
  await ctx.db.update(stores).set({ planId: payment.planId }).where(eq(stores.id, store.id));
  return saveSchedule(ctx, now, store.id, [...(await unspentTerms(ctx, store.id, now)), bought]);
}

/** Takes away what is left of a payment's term and closes the gap. The caller holds the store's lock. */
export async function removeTerm(ctx: Context, { id, storeId }: PaymentRow): Promise<{ hidden: number }> {
  const now = ctx.clock.now();
  const removed = found(await ctx.db.delete(storeTerms).where(eq(storeTerms.paymentId, id)).returning());
  if (removed.endsAt <= now) return { hidden: 0 };
  return saveSchedule(ctx, now, storeId, await unspentTerms(ctx, storeId, now));
}
