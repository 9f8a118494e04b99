import { isOpenPayment, type Payment } from "@hub/contract/payments";
import { problem } from "@hub/contract/problems";
import type { DeskPayment, DeskQuery, RecordedPayment } from "@hub/contract/treasury";
import { and, desc, eq, gt, lt } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { ApiError, found, invalidFields } from "../../api-error";
import type { Context } from "../../context";
import { seqAfter, seqBefore, toPage } from "../../db/cursor";
import { members } from "../../db/schema/members.schema";
import { payments } from "../../db/schema/payments.schema";
import { stores } from "../../db/schema/stores.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { today } from "../calendar";
import { takeBackAward } from "../points/ledger.service";
import {
  openPaymentOf,
  paymentsWithId,
  presentPayment,
  updatePayment,
  withPaymentsLock,
  type PaymentRow,
} from "./payment-records";
import { findPlan } from "./plans.service";
import { failAndTellOwner, failPayment, settlePayment } from "./settlement.service";
import { lockStore } from "./store-access";
import { announceHiddenProducts, notifyOwner } from "./store-notices";
import { removeTerm } from "./terms.service";

export const confirmers = alias(members, "confirmers");

export async function listDeskPayments(ctx: Context, admin: Actor, { status, storeId, cursor, limit }: DeskQuery) {
  requireAdmin(admin);
  const isQueue = status === "in_review";
  const rows = await ctx.db
    .select({ payment: payments, storeName: stores.name, ownerName: members.name, confirmedByName: confirmers.name })
    .from(payments)
    .innerJoin(stores, eq(stores.id, payments.storeId))
    .innerJoin(members, eq(members.id, stores.ownerId))
    .leftJoin(confirmers, eq(confirmers.id, payments.confirmedBy))
    .where(
      and(
        status && eq(payments.status, status),
        storeId ? eq(payments.storeId, storeId) : undefined,
        isQueue ? gt(payments.seq, seqAfter(cursor)) : lt(payments.seq, seqBefore(cursor)),
      ),
    )
    .orderBy(isQueue ? payments.seq : desc(payments.seq))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ payment }) => payment.seq,
    ({ payment, ...names }): DeskPayment => ({
      ...presentPayment(ctx, payment),
      ...names,
      note: payment.note,
      confirmedVia: payment.confirmedVia,
    }),
  );
}

function atTheDesk(ctx: Context, admin: Actor, decide: (ctx: Context) => Promise<PaymentRow>): Promise<Payment> {
  requireAdmin(admin);
  return withPaymentsLock(ctx, async (ctx) => presentPayment(ctx, await decide(ctx)));
}

/** The owner may have corrected the reference after the treasurer looked it up. */
async function paymentAsSeen(ctx: Context, id: string, seenReference?: string): Promise<PaymentRow> {
  const payment = found(await paymentsWithId(ctx, id));
  if (seenReference && seenReference !== payment.reference) throw new ApiError("CHANGED_MEANWHILE");
  return payment;
}

async function auditPayment(ctx: Context, admin: Actor, action: string, payment: PaymentRow, reason?: string | null) {
  const { id, storeId, amountMinor } = payment;
  const { ownerId } = await lockStore(ctx, storeId);
  const data = { storeId, amountMinor };
  await audit(ctx, admin, { action, targetId: id, data, reason: reason ?? undefined, aboutMemberId: ownerId });
}

export const confirmPayment = (ctx: Context, admin: Actor, id: string, seenReference?: string) =>
  atTheDesk(ctx, admin, async (ctx) => {
    const claimed = await paymentAsSeen(ctx, id, seenReference);
    if (claimed.status === "reversed") throw new ApiError("PAYMENT_CLOSED");
    const { outcome, payment } = await settlePayment(ctx, claimed, {
      via: "admin",
      adminId: admin.id,
      reference: claimed.reference,
    });
    if (outcome === "reference_used") throw new ApiError("REFERENCE_USED");
    if (outcome !== "repeat") await auditPayment(ctx, admin, "payment.confirmed", payment);
    return payment;
  });

export const rejectPayment = (
  ctx: Context,
  admin: Actor,
  id: string,
  { reason, seenReference }: { reason: string; seenReference?: string },
) =>
  atTheDesk(ctx, admin, async (ctx) => {
    const payment = await paymentAsSeen(ctx, id, seenReference);
    if (payment.status === "failed") return payment;
    if (!isOpenPayment(payment)) throw new ApiError("PAYMENT_CLOSED");
    await auditPayment(ctx, admin, "payment.rejected", payment, reason);
    return failAndTellOwner(ctx, payment, "rejected", reason);
  });

export const reversePayment = (ctx: Context, admin: Actor, id: string, reason: string) =>
  atTheDesk(ctx, admin, async (ctx) => {
    const payment = await paymentAsSeen(ctx, id);
    if (payment.status === "reversed") return payment;
    if (payment.status !== "succeeded") throw new ApiError("PAYMENT_NOT_SUCCEEDED");
    const store = await lockStore(ctx, payment.storeId);
    const { hidden } = await removeTerm(ctx, payment);
    await auditPayment(ctx, admin, "payment.reversed", payment, reason);
    await notifyOwner(ctx, store.id, "payment.reversed", { id, amountMinor: payment.amountMinor });
    await announceHiddenProducts(ctx, store.id, hidden);
    await takeBackAward(ctx, "renewal", id);
    return updatePayment(ctx, id, {
      status: "reversed",
      message: reason,
      reversedAt: ctx.clock.now(),
      reversedBy: admin.id,
    });
  });

/** Money that the treasurer took by hand. It takes the place of a payment that the owner only started. */
export const recordPayment = (ctx: Context, admin: Actor, storeId: string, recorded: RecordedPayment) =>
  atTheDesk(ctx, admin, async (ctx) => {
    const { planId, method, amountMinor, paidOn, note, reference = null } = recorded;
    await lockStore(ctx, storeId);
    const { name: planName, priceMinor, months, maxProducts } = await findPlan(ctx, planId);
    if (amountMinor !== priceMinor && !note) throw invalidFields({ note: problem("amountNeedsNote") });
    if (paidOn > today(ctx)) throw invalidFields({ paidOn: problem("paidInFuture") });

    const open = await openPaymentOf(ctx, storeId);
    if (open?.status === "in_review") throw new ApiError("PAYMENT_IN_REVIEW");
    if (open) await failPayment(ctx, open, "replaced");
    const offer = { planId, planName, priceMinor, months, maxProducts };
    const created = found(
      await ctx.db
        .insert(payments)
        .values({ ...offer, storeId, method, amountMinor, note, createdAt: ctx.clock.now() })
        .returning(),
    );
    const { outcome, payment } = await settlePayment(ctx, created, {
      via: "admin",
      adminId: admin.id,
      reference,
      paidOn,
    });
    if (outcome === "reference_used") throw new ApiError("REFERENCE_USED");
    if (outcome === "set_aside") throw new ApiError("STORE_OWNER_DELETED");
    await auditPayment(ctx, admin, "payment.recorded", payment, note);
    return payment;
  });
