import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId } from "../columns";

export const accounts = pgTable("accounts", {
  id: primaryId(),
  phone: text().unique("accounts_phone_unique"),
  email: text().unique("accounts_email_unique"),
  createdAt: moment().notNull(),
});

export const oneTimeCodes = pgTable("one_time_codes", {
  /** A keyed hash of the purpose and the phone or e-mail. */
  key: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull().default(0),
  expiresAt: moment().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    createdAt: moment().notNull(),
    refreshedAt: moment().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    parentHash: text(),
  },
  (table) => [index().on(table.sessionId)],
);

/** Keyed hashes of deleted accounts' phones and e-mails: signing up again earns no second award. */
export const retiredIdentifiers = pgTable("retired_identifiers", { hash: text().primaryKey() });
