import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { sessions } from "./auth.schema";
import { members } from "./members.schema";

export const deviceTokens = pgTable(
  "device_tokens",
  {
    token: text().primaryKey(),
    platform: text().notNull(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    /** Signing out removes the token with its session. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
  },
  (table) => [index().on(table.sessionId), index().on(table.memberId)],
);

/** A member without a row is told of everything. */
export const notificationSettings = pgTable("notification_settings", {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  vihaar: boolean().notNull(),
});
