import { sql } from "drizzle-orm";
import { check, date, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { members } from "./members.schema";

export const vihaarEntries = pgTable(
  "vihaar_entries",
  {
    id: primaryId(),
    seq: sequence(),
    title: text().notNull(),
    currentPlace: text().notNull(),
    nextPlace: text(),
    fromDate: date().notNull(),
    toDate: date(),
    updatedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.updatedAt, table.seq),
    check("vihaar_dates_in_order", sql`${table.toDate} >= ${table.fromDate}`),
  ],
);

export const vihaarFollows = pgTable(
  "vihaar_follows",
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    entryId: uuid()
      .notNull()
      .references(() => vihaarEntries.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.entryId] }), index().on(table.entryId)],
);
