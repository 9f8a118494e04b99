import { STORE_CATEGORIES } from "@hub/contract/stores";
import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { members } from "./members.schema";

export const storePlans = pgTable(
  "store_plans",
  {
    id: primaryId(),
    seq: sequence(),
    name: text().notNull(),
    priceMinor: integer().notNull(),
    currency: text().notNull().default("INR"),
    months: integer().notNull(),
    maxProducts: integer().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    check("store_plans_positive", sql`${table.priceMinor} > 0 and ${table.months} > 0 and ${table.maxProducts} > 0`),
  ],
);

/** The status is not stored: it follows from `suspendedAt`, `expiresAt` and the time of the read. */
export const stores = pgTable(
  "stores",
  {
    id: primaryId(),
    seq: sequence().unique(),
    ownerId: uuid()
      .notNull()
      .unique("stores_one_per_member")
      .references(() => members.id),
    name: text().notNull(),
    category: text({ enum: STORE_CATEGORIES }).notNull(),
    city: text().notNull(),
    description: text().notNull(),
    phone: text().notNull(),
    website: text(),
    logoId: uuid(),
    /** The plan last bought; before any, the one chosen. */
    planId: uuid()
      .notNull()
      .references(() => storePlans.id),
    /** Whether the owner switched on the page that needs no sign-in. */
    shared: boolean().notNull().default(false),
    expiresAt: moment(),
    /** When the running term ends and the next one's product limit is due to be applied. */
    nextTermAt: moment(),
    suspendedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.nextTermAt),
    index().on(table.expiresAt),
    index("stores_by_city").on(sql`lower(${table.city})`, table.seq),
    index("stores_by_category").on(table.category, table.seq),
  ],
);
