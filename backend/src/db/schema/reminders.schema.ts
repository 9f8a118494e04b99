import { SIGN_IN_METHODS } from "@hub/contract/auth";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId } from "../columns";
import { accounts } from "./auth.schema";

/** Reminders that still have to go by e-mail or SMS. A row is deleted once it is sent, or after three days. */
export const unsentReminders = pgTable(
  "unsent_reminders",
  {
    id: primaryId(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    method: text({ enum: SIGN_IN_METHODS }).notNull(),
    text: text().notNull(),
    createdAt: moment().notNull(),
    dueAt: moment().notNull(),
  },
  (table) => [index().on(table.dueAt), index().on(table.accountId)],
);
