import { plainRupees } from "@hub/contract/money";
import { financialYearName, type Takings, type UnmatchedCause } from "@hub/contract/treasury";
import { stringify } from "csv-stringify/sync";
import { and, eq, gte, lt, min, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { DateTime } from "luxon";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { members } from "../../db/schema/members.schema";
import { payments, receipts, unmatchedMoney } from "../../db/schema/payments.schema";
import { requireAdmin, type Actor } from "../actor";
import { dateOf, localTime, localTimeSql } from "../calendar";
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
const localDay = (ctx: Context, at: SQLWrapper) => sql`${localTimeSql(ctx, at)}::date`;

/** A receipt counts on the day that the money was paid, and a reversal, as a negative line, on its own day. */
function entriesOf(ctx: Context, year: number) {
  const [from, until] = [dateOf(startOfYear(ctx, year)), dateOf(startOfYear(ctx, year + 1))];
  const entriesOn = (day: SQLWrapper, sign: SQL) => sql`
    select id as payment_id, ${day} as day, ${sign} amount_minor as booked from ${payments}
    where receipt_no is not null and ${day} >= ${from} and ${day} < ${until}`;
  const reversedOn = localDay(ctx, payments.reversedAt);
  return sql`(${entriesOn(payments.paidOn, sql`+`)}
    union all ${entriesOn(reversedOn, sql`-`)} and ${payments.status} = 'reversed') as entry`;
}

async function bookLines(ctx: Context, year: number): Promise<BookLine[]> {
  const rows = await ctx.db
    .select({
      date: sql<string>`entry.day::text`,
      amountMinor: sql<number>`entry.booked`,
      payment: payments,
      storeName: receipts.storeName,
      payerName: receipts.payerName,
      issuedOn: sql<string>`${localDay(ctx, receipts.issuedAt)}::text`,
      confirmer: confirmers.name,
      reverser: reversers.name,
    })
    .from(entriesOf(ctx, year))
    .innerJoin(payments, sql`${payments.id} = entry.payment_id`)
    .innerJoin(receipts, eq(receipts.paymentId, payments.id))
    .leftJoin(confirmers, eq(confirmers.id, payments.confirmedBy))
    .leftJoin(reversers, eq(reversers.id, payments.reversedBy))
    .orderBy(receipts.financialYear, receipts.serial, sql`entry.booked desc`);

  return rows.map(({ payment, confirmer, reverser, ...entry }) => {
    const { id: paymentId, receiptNo, method, reference, planName } = payment;
    const line = { ...entry, paymentId, receiptNo, method, reference, planName };
    if (line.amountMinor < 0) return { ...line, entry: "Reversal", by: reverser, note: payment.message };
    return {
      ...line,
      entry: payment.reversedAt ? "Receipt (cancelled)" : "Receipt",
      by: confirmer ?? (payment.confirmedVia === "webhook" ? "Bank notification" : "Test provider"),
      note: payment.note,
    };
  });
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
    date: dateOf(localTime(ctx, money.createdAt)),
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
  const totals = await ctx.db
    .select({
      month: sql<string>`date_trunc('month', day::timestamp)::date`,
      receivedMinor: sql<number>`sum(greatest(0, booked))`,
      reversedMinor: sql<number>`sum(greatest(0, -booked))`,
    })
    .from(entriesOf(ctx, year))
    .groupBy(sql`1`);
  const firstMonth = startOfYear(ctx, year);
  const months = Array.from({ length: 12 }, (_, index) => {
    const month = dateOf(firstMonth.plus({ months: index }));
    return totals.find((total) => total.month === month) ?? { month, receivedMinor: 0, reversedMinor: 0 };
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
