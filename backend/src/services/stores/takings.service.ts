import { plainRupees } from "@hub/contract/money";
import { financialYearName, type Takings, type UnmatchedCause } from "@hub/contract/treasury";
import { stringify } from "csv-stringify/sync";
import { and, eq, gte, lt, min, or } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { DateTime } from "luxon";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { members } from "../../db/schema/members.schema";
import { payments, receipts, unmatchedMoney } from "../../db/schema/payments.schema";
import { requireAdmin, type Actor } from "../actor";
import { dateOf, localTime } from "../calendar";
import { APRIL, financialYearOf } from "./receipt-numbers";
import { confirmers } from "./treasurer.service";
import { selectUnmatched } from "./unmatched.service";

const reversers = alias(members, "reversers");

const COLUMNS = {
  date: "Date",
  entry: "Entry",
  receiptNo: "Receipt number",
  amountMinor: "Amount (INR)",
  unmatched: "Unmatched (INR)",
  method: "Method",
  reference: "Reference",
  storeName: "Store",
  payerName: "Paid by",
  planName: "Plan",
  by: "Confirmed or reversed by",
  issuedOn: "Receipt issued on",
  note: "Note",
  paymentId: "Payment ID",
};

type BookLine = Partial<Record<Exclude<keyof typeof COLUMNS, "amountMinor">, string | null>> & {
  date: string;
  amountMinor: number;
};

const UNMATCHED_WORDS: Record<UnmatchedCause, string> = {
  second_transfer: "A second transfer for a settled payment",
  wrong_amount: "Not the payment's amount",
  owner_deleted: "The owner had deleted their account",
  unknown_payment: "No such payment",
  reference_used: "Its reference had already paid for another payment",
  after_reversal: "Reported after its payment was reversed",
  noted: "Listed by the treasurer",
};

const currentYear = (ctx: Context) => financialYearOf(localTime(ctx));
const startOfYear = (ctx: Context, year: number) => localTime(ctx).startOf("year").set({ year, month: APRIL });
const localDate = (ctx: Context, at: Date) => dateOf(localTime(ctx, at));

/** A receipt counts on the day that the money was paid, and a reversal, as a negative line, on its own day. */
async function bookLines(ctx: Context, year: number): Promise<BookLine[]> {
  const [from, until] = [startOfYear(ctx, year), startOfYear(ctx, year + 1)];
  const rows = await ctx.db
    .select({ payment: payments, receipt: receipts, confirmer: confirmers.name, reverser: reversers.name })
    .from(payments)
    .innerJoin(receipts, eq(receipts.paymentId, payments.id))
    .leftJoin(confirmers, eq(confirmers.id, payments.confirmedBy))
    .leftJoin(reversers, eq(reversers.id, payments.reversedBy))
    .where(
      and(
        lt(payments.paidOn, dateOf(until)),
        or(gte(payments.paidOn, dateOf(from)), gte(payments.reversedAt, from.toJSDate())),
      ),
    )
    .orderBy(receipts.financialYear, receipts.serial);

  const lines = rows.flatMap(({ payment, receipt: { storeName, payerName, issuedAt }, confirmer, reverser }) => {
    const { id: paymentId, receiptNo, method, reference, planName, amountMinor, reversedAt } = payment;
    const issuedOn = localDate(ctx, issuedAt);
    const received: BookLine = {
      ...{ paymentId, receiptNo, method, reference, planName, storeName, payerName, issuedOn, amountMinor },
      date: payment.paidOn ?? issuedOn,
      entry: reversedAt ? "Receipt (cancelled)" : "Receipt",
      by: confirmer ?? (payment.confirmedVia === "webhook" ? "Bank notification" : "Test provider"),
      note: payment.note,
    };
    if (!reversedAt) return [received];
    const reversal = { date: localDate(ctx, reversedAt), entry: "Reversal", amountMinor: -amountMinor };
    return [received, { ...received, ...reversal, by: reverser, note: payment.message }];
  });
  return lines.filter(({ date }) => date >= dateOf(from) && date < dateOf(until));
}

async function unmatchedLines(ctx: Context, year: number) {
  const rows = await selectUnmatched(ctx)
    .where(
      and(
        gte(unmatchedMoney.createdAt, startOfYear(ctx, year).toJSDate()),
        lt(unmatchedMoney.createdAt, startOfYear(ctx, year + 1).toJSDate()),
      ),
    )
    .orderBy(unmatchedMoney.seq);
  return rows.map(({ money, storeName }) => ({
    date: localDate(ctx, money.createdAt),
    entry: money.resolution ? "Unmatched (resolved)" : "Unmatched",
    unmatched: money.amountMinor,
    reference: money.reference,
    storeName,
    note: [UNMATCHED_WORDS[money.cause], money.note, money.resolution].filter(Boolean).join("; "),
    paymentId: money.paymentId,
  }));
}

export async function readTakings(ctx: Context, admin: Actor, year = currentYear(ctx)): Promise<Takings> {
  requireAdmin(admin);
  const lines = await bookLines(ctx, year);
  const months = Array.from({ length: 12 }, (_, index) => {
    const month = dateOf(startOfYear(ctx, year).plus({ months: index }));
    const amounts = lines.filter(({ date }) => date.startsWith(month.slice(0, 7))).map((line) => line.amountMinor);
    return {
      month,
      receivedMinor: amounts.reduce((sum, amount) => sum + Math.max(0, amount), 0),
      reversedMinor: amounts.reduce((sum, amount) => sum + Math.max(0, -amount), 0),
    };
  });
  const { firstPaidOn } = found(await ctx.db.select({ firstPaidOn: min(payments.paidOn) }).from(payments));
  const firstYear = firstPaidOn ? financialYearOf(DateTime.fromISO(firstPaidOn)) : currentYear(ctx);
  const years = Array.from({ length: currentYear(ctx) - firstYear + 1 }, (_, back) => currentYear(ctx) - back);
  return { year, years, months };
}

export async function exportTakings(ctx: Context, admin: Actor, year = currentYear(ctx)) {
  requireAdmin(admin);
  const booked = await bookLines(ctx, year);
  const lines = [...booked, ...(await unmatchedLines(ctx, year))].sort((a, b) => a.date.localeCompare(b.date));
  // Names that look like formulas are escaped; amounts are exempt, or a reversal's minus sign would make it text.
  const cast = { number: (amountMinor: number) => ({ value: plainRupees(amountMinor), escape_formulas: false }) };
  return {
    content: stringify(lines, { header: true, columns: COLUMNS, bom: true, escape_formulas: true, cast }),
    fileName: `takings-${financialYearName(year)}.csv`,
  };
}
