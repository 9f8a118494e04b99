import { CONTENT_KINDS } from "@hub/contract/dharma";
import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { primaryId, sequence } from "../columns";
import { members } from "./members.schema";

export const contentItems = pgTable(
  "content_items",
  {
    id: primaryId(),
    seq: sequence(),
    kind: text({ enum: CONTENT_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    language: text().notNull(),
    sort: integer().notNull(),
    source: text(),
  },
  (table) => [index().on(table.sort, table.seq)],
);

export const quotes = pgTable("quotes", {
  id: primaryId(),
  seq: sequence().unique(),
  text: text().notNull(),
  source: text(),
  language: text().notNull(),
  imageId: uuid(),
});

export const favouriteQuotes = pgTable(
  "favourite_quotes",
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    quoteId: uuid()
      .notNull()
      .references(() => quotes.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.quoteId] }), index().on(table.quoteId)],
);
