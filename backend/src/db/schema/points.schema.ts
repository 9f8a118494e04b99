import { POINT_REASONS } from "@hub/contract/points";
import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { members } from "./members.schema";

/** Append-only: a trigger refuses every change to a row. */
export const pointEntries = pgTable(
  "point_entries",
  {
    id: primaryId(),
    seq: sequence(),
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
