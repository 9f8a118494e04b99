import { PAYMENT_FAILURES, PAYMENT_METHODS, PAYMENT_STATUSES } from "@hub/contract/payments";
import { CONFIRMERS, UNMATCHED_CAUSES } from "@hub/contract/treasury";
import { sql } from "drizzle-orm";
import { check, date, index, integer, pgTable, text, unique, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { members } from "./members.schema";
import { storePlans, stores } from "./stores.schema";

/** The plan's name, price, months and limit are copied here, so that editing the plan changes nothing bought. */
export const payments = pgTable(
  "payments",
  {
    id: primaryId(),
    seq: sequence().unique(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    planId: uuid()
      .notNull()
      .references(() => storePlans.id),
    planName: text().notNull(),
    priceMinor: integer().notNull(),
    months: integer().notNull(),
    maxProducts: integer().notNull(),
    /** Differs from the price only where the treasurer recorded it so, with a note. */
    amountMinor: integer().notNull(),
    note: text(),
    method: text({ enum: PAYMENT_METHODS }).notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull().default("created"),
    reference: text(),
    failure: text({ enum: PAYMENT_FAILURES }),
    message: text(),
    paidOn: date(),
    receiptNo: text().unique(),
    confirmedVia: text({ enum: CONFIRMERS }),
    confirmedBy: uuid().references(() => members.id),
    reversedAt: moment(),
    reversedBy: uuid().references(() => members.id),
    createdAt: moment().notNull(),
  },
  (table) => [
    check("payments_amount_positive", sql`${table.amountMinor} > 0`),
    check(
      "payments_other_amount_has_note",
      sql`${table.amountMinor} = ${table.priceMinor} or ${table.note} is not null`,
    ),
    check(
      "payments_success_has_receipt",
      sql`(${table.status} in ('succeeded', 'reversed')) = (${table.receiptNo} is not null)`,
    ),
    uniqueIndex("payments_one_open_per_store")
      .on(table.storeId)
      .where(sql`${table.status} in ('created', 'in_review')`),
    uniqueIndex("payments_one_per_reference")
      .on(table.reference)
      .where(sql`${table.status} in ('in_review', 'succeeded')`),
    index().on(table.reference),
    index().on(table.paidOn),
    index().on(table.storeId, table.seq),
    index().on(table.status, table.seq),
  ],
);

/** One for each succeeded payment. A term that a bigger plan interrupts moves, and then spans what is left of it. */
export const storeTerms = pgTable(
  "store_terms",
  {
    paymentId: uuid()
      .primaryKey()
      .references(() => payments.id),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    startsAt: moment().notNull(),
    endsAt: moment().notNull(),
  },
  (table) => [
    check("store_terms_run_forward", sql`${table.endsAt} > ${table.startsAt}`),
    index().on(table.storeId, table.endsAt),
  ],
);

/** The names as they were on the day, which stay for the accounts after the member has gone. */
export const receipts = pgTable(
  "receipts",
  {
    paymentId: uuid()
      .primaryKey()
      .references(() => payments.id),
    financialYear: integer().notNull(),
    serial: integer().notNull(),
    issuerName: text().notNull(),
    issuerAddress: text(),
    payerName: text().notNull(),
    storeName: text().notNull(),
    issuedAt: moment().notNull(),
  },
  (table) => [unique().on(table.financialYear, table.serial)],
);

export const unmatchedMoney = pgTable("unmatched_money", {
  id: primaryId(),
  seq: sequence().unique(),
  cause: text({ enum: UNMATCHED_CAUSES }).notNull(),
  /** No foreign key: a notifier may name a payment that does not exist. */
  paymentId: uuid(),
  amountMinor: integer().notNull(),
  reference: text(),
  /** A repeated notification lists its money once. */
  onceKey: text().unique(),
  note: text(),
  resolution: text(),
  resolvedBy: uuid().references(() => members.id),
  createdAt: moment().notNull(),
});
