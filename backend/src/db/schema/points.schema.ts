import { POINT_REASONS } from "@hub/contract/points";
import type { PointsMonth } from "@hub/contract/points-reports";
import { sql } from "drizzle-orm";
import { bigint, check, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { members } from "./members.schema";

/** Append-only: a trigger refuses every change to a row. */
export const pointEntries = pgTable(
  "point_entries",
  {
    id: primaryId(),
    seq: sequence().unique(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    delta: integer().notNull(),
    /** How this entry changed what the member owes. */
    owedDelta: integer().notNull().default(0),
    balanceAfter: integer().notNull(),
    reason: text({ enum: POINT_REASONS }).notNull(),
    refId: uuid(),
    onceKey: text().notNull().unique(),
    createdAt: moment().notNull(),
  },
  (table) => [
    check("point_entries_balance_not_negative", sql`${table.balanceAfter} >= 0`),
    index().on(table.memberId, table.seq),
    index().on(table.memberId, table.createdAt),
  ],
);

/** The ledger's totals by month as far as one entry, which spare the report from reading it all. */
export const pointTotals = pgTable("point_totals", {
  /** The time zone whose months these are. */
  zone: text().primaryKey(),
  throughSeq: bigint({ mode: "number" }).notNull(),
  months: jsonb().$type<PointsMonth[]>().notNull(),
});

/** One run of the proof that every balance equals its ledger. */
export const ledgerChecks = pgTable("ledger_checks", {
  seq: sequence().primaryKey(),
  membersChecked: integer().notNull(),
  mismatchCount: integer().notNull(),
  mismatches: jsonb().$type<{ id: string; memberNo: string; balance: number; ledgerSum: number }[]>().notNull(),
  checkedAt: moment().notNull(),
});

/** The admins' queue. A row goes when it is answered. */
export const cardRenewalRequests = pgTable("card_renewal_requests", {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  seq: sequence().unique(),
  createdAt: moment().notNull(),
});
