import { isOpenPayment, type PaymentFailure } from "@hub/contract/payments";
import type { UnmatchedCause } from "@hub/contract/treasury";
import { and, eq, ne } from "drizzle-orm";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { members } from "../../db/schema/members.schema";
import { payments } from "../../db/schema/payments.schema";
import { today } from "../calendar";
import { awardPoints } from "../points/ledger.service";
import { updatePayment, type PaymentRow } from "./payment-records";
import { issueReceipt } from "./receipt-numbers";
import { lockStore } from "./store-access";
import { announceHiddenProducts, notifyOwner } from "./store-notices";
import { addTerm } from "./terms.service";
import { setAside } from "./unmatched.service";

// Every function here runs under `withPaymentsLock`, on a payment that was read under it.

const FAILURE_MESSAGES: Record<PaymentFailure, string> = {
  declined: "The payment was declined.",
  rejected: "The payment was rejected.",
  replaced: "Another payment took its place.",
  outranked: "Its reference was confirmed for another payment.",
  owner_deleted: "The owner's account was deleted before the payment was confirmed.",
};

/** Closes an open payment. Any other stays as it is, and so does the store. */
export async function failPayment(
  ctx: Context,
  payment: PaymentRow,
  failure: PaymentFailure,
  message?: string | null,
): Promise<PaymentRow> {
  if (!isOpenPayment(payment)) return payment;
  return updatePayment(ctx, payment.id, { status: "failed", failure, message: message || FAILURE_MESSAGES[failure] });
}

/** The same, for a failure that the owner is not there to see. */
export async function failAndTellOwner(...[ctx, payment, ...why]: Parameters<typeof failPayment>): Promise<PaymentRow> {
  if (isOpenPayment(payment)) {
    await notifyOwner(ctx, payment.storeId, "payment.failed", { id: payment.id, amountMinor: payment.amountMinor });
  }
  return failPayment(ctx, payment, ...why);
}

/** Other payments that have this reference and have not failed. */
export const rivalsFor = (ctx: Context, paymentId: string, reference: string) =>
  ctx.db
    .select()
    .from(payments)
    .where(and(eq(payments.reference, reference), ne(payments.id, paymentId), ne(payments.status, "failed")));

/** Takes a reference from any payment that only claims it. False if it has already paid for another. */
async function winReference(ctx: Context, payment: PaymentRow, reference: string, byAdmin: boolean): Promise<boolean> {
  const rivals = await rivalsFor(ctx, payment.id, reference);
  // After reversing a mistaken confirmation, only the treasurer can give its reference to the right payment.
  if (rivals.some(({ status }) => status === "succeeded" || (status === "reversed" && !byAdmin))) return false;
  for (const rival of rivals) await failAndTellOwner(ctx, rival, "outranked");
  return true;
}

interface Confirmation {
  via: NonNullable<PaymentRow["confirmedVia"]>;
  adminId?: string;
  reference: string | null;
  paidOn?: string;
}

interface Settlement {
  outcome: "settled" | "repeat" | "set_aside" | "reference_used";
  payment: PaymentRow;
}

/** Why a further report of money for a settled payment may be other money, or null if it is the same. */
function surplusCause({ status, reference, confirmedVia }: PaymentRow, reported: string | null): UnmatchedCause | null {
  if (reference !== null && reference !== reported) return "second_transfer";
  return status === "reversed" && confirmedVia !== "webhook" ? "after_reversal" : null;
}

/** The only way that money becomes a term, a receipt and points. A payment buys them once, even after a failure. */
export async function settlePayment(
  ctx: Context,
  payment: PaymentRow,
  confirmation: Confirmation,
): Promise<Settlement> {
  const { via, adminId, reference, paidOn = today(ctx) } = confirmation;
  const transfer = { paymentId: payment.id, amountMinor: payment.amountMinor, reference };
  const alreadySettled = payment.receiptNo !== null;
  const surplus = alreadySettled && surplusCause(payment, reference);
  if (surplus) {
    await setAside(ctx, surplus, transfer);
    return { outcome: "set_aside", payment };
  }
  if (alreadySettled && reference === payment.reference) return { outcome: "repeat", payment };
  if (reference && !(await winReference(ctx, payment, reference, via === "admin"))) {
    return { outcome: "reference_used", payment };
  }
  // The treasurer confirmed it without a reference, and now the bank gives one.
  if (alreadySettled) return { outcome: "repeat", payment: await updatePayment(ctx, payment.id, { reference }) };

  const store = await lockStore(ctx, payment.storeId);
  const owner = found(await ctx.db.select().from(members).where(eq(members.id, store.ownerId)));
  if (owner.deletedAt) {
    await setAside(ctx, "owner_deleted", transfer);
    return { outcome: "set_aside", payment: await failPayment(ctx, payment, "owner_deleted") };
  }

  const settled = await updatePayment(ctx, payment.id, {
    status: "succeeded",
    reference,
    failure: null,
    message: null,
    paidOn,
    confirmedVia: via,
    confirmedBy: adminId,
    receiptNo: await issueReceipt(ctx, { paymentId: payment.id, payerName: owner.name, storeName: store.name }),
  });
  const { expiresAt, hidden } = await addTerm(ctx, store, settled);
  await notifyOwner(ctx, store.id, "payment.succeeded", {
    id: payment.id,
    amountMinor: payment.amountMinor,
    expiresAt: expiresAt.toISOString(),
  });
  await announceHiddenProducts(ctx, store.id, hidden);
  await awardPoints(ctx, owner.id, "renewal", payment.id);
  return { outcome: "settled", payment: settled };
}
