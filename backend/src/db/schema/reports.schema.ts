import { REPORT_STATUSES, REPORT_TARGETS } from "@hub/contract/moderation";
import { sql } from "drizzle-orm";
import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { members } from "./members.schema";

export const reports = pgTable(
  "reports",
  {
    id: primaryId(),
    seq: sequence(),
    reporterId: uuid()
      .notNull()
      .references(() => members.id),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    /** The member who wrote or owns the target. */
    ownerId: uuid()
      .notNull()
      .references(() => members.id),
    reason: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default("open"),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique("reports_once_each").on(table.reporterId, table.targetType, table.targetId),
    index("reports_open")
      .on(table.targetId, table.seq)
      .where(sql`${table.status} = 'open'`),
    index().on(table.ownerId),
  ],
);
