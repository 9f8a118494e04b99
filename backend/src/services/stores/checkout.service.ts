import { isOpenPayment, type PayInput, type Payment, type PayReply } from "@hub/contract/payments";
import type { Quote } from "@hub/contract/stores";
import { eq } from "drizzle-orm";
import { paymentProviderOf } from "../../adapters/payments";
import { ApiError, found } from "../../api-error";
import type { Context } from "../../context";
import { payments } from "../../db/schema/payments.schema";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import type { Actor } from "../actor";
import { notifyAdmins } from "../notifications.service";
import { openPaymentOf, presentPayment, updatePayment, withPaymentsLock, type PaymentRow } from "./payment-records";
import { visiblePayment } from "./payments.service";
import { offerOf } from "./plans.service";
import { failPayment, rivalsFor, settlePayment } from "./settlement.service";
import { lockOwnedStore, ownedStore, type StoreRow } from "./store-access";
import { presentTerm, scheduleTerms } from "./term-schedule";
import { shownProductsOf, termOf, unspentTerms } from "./terms.service";

export async function quotePlan(ctx: Context, actor: Actor, storeId: string, planId: string): Promise<Quote> {
  const store = await ownedStore(ctx, actor, storeId);
  const open = await openPaymentOf(ctx, storeId);
  const offer = open?.planId === planId ? open : await offerOf(ctx, planId);
  const now = ctx.clock.now();
  const bought = termOf(ctx, now, store, offer);
  const terms = scheduleTerms(now, [...(await unspentTerms(ctx, storeId, now)), bought]).map(presentTerm);

  let shown = await ctx.db.$count(products, shownProductsOf(storeId));
  const hides = [];
  for (const { maxProducts, startsAt } of terms) {
    if (shown > maxProducts) hides.push({ count: shown - maxProducts, at: startsAt });
    shown = Math.min(shown, maxProducts);
  }
  const { planName, priceMinor, months, maxProducts } = offer;
  return { planId, planName, priceMinor, months, maxProducts, expiresAt: bought.endsAt.toISOString(), terms, hides };
}

async function resumeOrCreate(ctx: Context, store: StoreRow, { planId, shown }: PayInput): Promise<PaymentRow> {
  const open = await openPaymentOf(ctx, store.id);
  if (open && (planId ?? open.planId) === open.planId) return open;
  if (open?.status === "in_review") throw new ApiError("PAYMENT_IN_REVIEW");

  const offer = await offerOf(ctx, planId ?? store.planId);
  const isAsShown =
    !shown ||
    (shown.priceMinor === offer.priceMinor && shown.months === offer.months && shown.maxProducts === offer.maxProducts);
  if (!isAsShown) throw new ApiError("CHANGED_MEANWHILE");
  if (open) await failPayment(ctx, open, "replaced");
  if (!store.expiresAt) await ctx.db.update(stores).set({ planId: offer.planId }).where(eq(stores.id, store.id));
  const { method } = paymentProviderOf(ctx.settings);
  return found(
    await ctx.db
      .insert(payments)
      .values({ ...offer, storeId: store.id, amountMinor: offer.priceMinor, method, createdAt: ctx.clock.now() })
      .returning(),
  );
}

async function charge(ctx: Context, payment: PaymentRow): Promise<PaymentRow> {
  const outcome = paymentProviderOf(ctx.settings).start(payment);
  if (outcome.status === "pending") return payment;
  if (outcome.status === "failed") return failPayment(ctx, payment, "declined", outcome.message);
  return (await settlePayment(ctx, payment, { via: "stand_in", reference: outcome.reference })).payment;
}

export const payForStore = (ctx: Context, actor: Actor, storeId: string, input: PayInput): Promise<PayReply> =>
  withPaymentsLock(ctx, async (ctx) => {
    const store = await lockOwnedStore(ctx, actor, storeId);
    if (store.suspendedAt) throw new ApiError("STORE_SUSPENDED");
    const { id, status, message, upi } = presentPayment(
      ctx,
      await charge(ctx, await resumeOrCreate(ctx, store, input)),
    );
    return { paymentId: id, status, message: message ?? undefined, upi };
  });

export const submitReference = (ctx: Context, actor: Actor, paymentId: string, reference: string): Promise<Payment> =>
  withPaymentsLock(ctx, async (ctx) => {
    const payment = await visiblePayment(ctx, actor, paymentId);
    await ownedStore(ctx, actor, payment.storeId);
    if (!isOpenPayment(payment)) throw new ApiError("PAYMENT_CLOSED");
    if ((await rivalsFor(ctx, paymentId, reference)).length > 0) throw new ApiError("REFERENCE_USED");
    await notifyAdmins(ctx, {
      type: "payment.waiting",
      data: { id: paymentId, amountMinor: payment.amountMinor },
      onceKey: `payment.waiting:${paymentId}`,
    });
    return presentPayment(ctx, await updatePayment(ctx, paymentId, { status: "in_review", reference }));
  });
