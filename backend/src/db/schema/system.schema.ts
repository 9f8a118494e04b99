import { MEDIA_PURPOSES } from "@hub/contract/media";
import type { EventData } from "@hub/contract/notifications";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { members } from "./members.schema";

/** Facts about this database itself, such as what was already loaded into it. */
export const installation = pgTable("installation", { key: text().primaryKey(), value: text().notNull() });

/** The layout that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    accountId: uuid().notNull(),
    key: text().notNull(),
    fingerprint: text().notNull(),
    reply: json(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.key] }), index().on(table.createdAt)],
);

export const uploads = pgTable(
  "uploads",
  {
    id: primaryId(),
    /** No foreign key: the row outlives a deleted account until its files are purged. */
    accountId: uuid().notNull(),
    purpose: text({ enum: MEDIA_PURPOSES }).notNull(),
    format: text({ enum: ["jpg", "pdf"] }).notNull(),
    createdAt: moment().notNull(),
    attachedAt: moment(),
  },
  (table) => [index().on(table.accountId)],
);

export const auditEntries = pgTable(
  "audit_entries",
  {
    id: primaryId(),
    seq: sequence().unique(),
    actorId: uuid()
      .notNull()
      .references(() => members.id),
    action: text().notNull(),
    targetId: uuid(),
    /** Ids, amounts and dates only. Free text goes in `audit_notes`, which can be erased. */
    data: jsonb().$type<EventData>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.targetId)],
);

export const auditNotes = pgTable(
  "audit_notes",
  {
    entryId: uuid()
      .primaryKey()
      .references(() => auditEntries.id),
    /** The member whom the note is about: deleting their account erases it. */
    aboutMemberId: uuid().references(() => members.id),
    note: text().notNull(),
  },
  (table) => [index().on(table.aboutMemberId)],
);

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    seq: sequence(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    type: text().notNull(),
    data: jsonb().$type<EventData>().notNull(),
    onceKey: text(),
    read: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.memberId, table.seq),
    index("notifications_unread")
      .on(table.memberId)
      .where(sql`not ${table.read}`),
    unique().on(table.memberId, table.onceKey),
  ],
);
