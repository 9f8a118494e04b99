import {
  bigint,
  customType,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { products } from "./products.schema";
import { stores } from "./stores.schema";

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

/** Sorted by code point whatever the database's locale, so that a prefix is a range. */
const term = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

export const searchStores = pgTable(
  "search_stores",
  {
    storeId: uuid()
      .primaryKey()
      .references(() => stores.id, { onDelete: "cascade" }),
    keys: tsvector().notNull(),
  },
  (table) => [index().using("gin", table.keys).with({ fastupdate: "off" })],
);

export const searchProducts = pgTable(
  "search_products",
  {
    productSeq: bigint({ mode: "number" })
      .primaryKey()
      .references(() => products.seq, { onDelete: "cascade" }),
    storeId: uuid().notNull(),
    nameWords: smallint().notNull(),
    /** Weight A for the name, B for the description and C for the store's name, city and category. */
    keys: tsvector().notNull(),
    phrases: tsvector().notNull(),
  },
  // Every search would have to read through a pending list.
  (table) => [index().using("gin", table.keys).with({ fastupdate: "off" }), index().on(table.storeId)],
);

/** `search_products.phrases` in the order of results. Triggers keep it, as a foreign key would double its cost. */
export const searchPhrases = pgTable(
  "search_phrases",
  {
    phrase: term().notNull(),
    /** The product's `seq` negated: the newest comes first. */
    age: bigint({ mode: "number" }).notNull(),
    storeId: uuid().notNull(),
    /** The same product's phrase before this one, which tells whether a range has met the product already. */
    previous: term().notNull(),
  },
  (table) => [index("search_phrases_in_order").on(table.phrase, table.age, table.storeId, table.previous)],
);

/** The words that names have held, under each form by which a mistyped one may reach them. */
export const searchWords = pgTable("search_words", { form: term().notNull(), spelling: text().notNull() }, (table) => [
  index().on(table.form, table.spelling),
]);

export const storeVisits = pgTable(
  "store_visits",
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id, { onDelete: "cascade" }),
    day: date().notNull(),
    /** A product, or the store for its own page. A deleted product's visits stay in the totals. */
    subjectId: uuid().notNull(),
    views: integer().notNull(),
    contacts: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.day, table.subjectId] })],
);
