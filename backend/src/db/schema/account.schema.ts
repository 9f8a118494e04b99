import { COMMUNITY_PAGES, PAGE_LANGUAGES } from "@hub/contract/community-pages";
import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { members } from "./members.schema";

/** The community's own texts, which replace the shipped ones. */
export const communityPages = pgTable(
  "community_pages",
  {
    page: text({ enum: COMMUNITY_PAGES }).notNull(),
    language: text({ enum: PAGE_LANGUAGES }).notNull(),
    body: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.page, table.language] })],
);

/** Deleted members whose records are hidden but not yet erased. */
export const pendingPurges = pgTable("pending_purges", {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
});
