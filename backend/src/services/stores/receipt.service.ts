import { formatRupees } from "@hub/contract/money";
import type { PaymentMethod } from "@hub/contract/payments";
import { eq } from "drizzle-orm";
import { DateTime } from "luxon";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { receipts } from "../../db/schema/payments.schema";
import type { Actor } from "../actor";
import { localTime } from "../calendar";
import { visiblePayment } from "./payments.service";

const METHOD_NAMES: Record<PaymentMethod, string> = {
  test: "Test payment: no money was paid",
  upi: "UPI",
  cash: "Cash",
  cheque: "Cheque",
  bank: "Bank transfer",
};

const longDate = (time: DateTime) => time.toFormat("d MMMM yyyy", { locale: "en" });
const counted = (count: number, noun: string) => `${count.toLocaleString("en-IN")} ${noun}${count === 1 ? "" : "s"}`;

export async function renderReceipt(ctx: Context, actor: Actor, paymentId: string) {
  const payment = await visiblePayment(ctx, actor, paymentId);
  const receipt = found(await ctx.db.select().from(receipts).where(eq(receipts.paymentId, paymentId)));
  const { receiptNo, paidOn, planName, months, maxProducts, reversedAt } = payment;
  // pdfkit is slow to load, and most runs of the server never need it.
  const { drawReceipt } = await import("./receipt-pdf");
  const content = await drawReceipt({
    issuerName: receipt.issuerName,
    issuerAddress: receipt.issuerAddress,
    title: `Receipt ${receiptNo}`,
    issuedAt: receipt.issuedAt,
    cancellation: reversedAt && `CANCELLED on ${longDate(localTime(ctx, reversedAt))}. ${payment.message}`,
    facts: {
      "Issued on": longDate(localTime(ctx, receipt.issuedAt)),
      "Received from": receipt.payerName,
      Store: receipt.storeName,
      Plan: `${planName}: ${counted(months, "month")}, up to ${counted(maxProducts, "product")}`,
      "Paid on": paidOn && longDate(DateTime.fromISO(paidOn)),
      "Paid by": METHOD_NAMES[payment.method],
      Reference: payment.reference,
      "Plan's price": payment.amountMinor === payment.priceMinor ? null : formatRupees(payment.priceMinor),
    },
    amount: formatRupees(payment.amountMinor),
  });
  return { content, fileName: `receipt-${receiptNo?.replace("/", "-")}.pdf` };
}
