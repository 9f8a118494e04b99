import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence, uploadIds } from "../columns";
import { stores } from "./stores.schema";

export const products = pgTable(
  "products",
  {
    id: primaryId(),
    seq: sequence().unique(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    name: text().notNull(),
    priceMinor: integer().notNull(),
    mrpMinor: integer(),
    unit: text(),
    sku: text(),
    description: text().notNull().default(""),
    imageIds: uploadIds(),
    inStock: boolean().notNull().default(true),
    hidden: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    check("products_price_positive", sql`${table.priceMinor} > 0`),
    check("products_mrp_not_below_price", sql`${table.mrpMinor} >= ${table.priceMinor}`),
    index().on(table.storeId, table.seq),
    uniqueIndex("products_sku_once_per_store")
      .on(table.storeId, sql`lower(${table.sku})`)
      .where(sql`${table.sku} is not null`),
  ],
);
