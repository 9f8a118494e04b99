import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence, uploadIds } from "../columns";
import { members } from "./members.schema";

/** A deleted post or comment keeps its row, for the ledger and reports that name it, but not its words. */
export const posts = pgTable(
  "posts",
  {
    id: primaryId(),
    seq: sequence(),
    authorId: uuid()
      .notNull()
      .references(() => members.id),
    body: text().notNull(),
    imageIds: uploadIds(),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    status: text({ enum: ["visible", "hidden", "deleted"] })
      .notNull()
      .default("visible"),
    createdAt: moment().notNull(),
  },
  (table) => [
    check("posts_counts_not_negative", sql`${table.likeCount} >= 0 and ${table.commentCount} >= 0`),
    check("posts_at_most_four_images", sql`cardinality(${table.imageIds}) <= 4`),
    index("posts_feed")
      .on(table.seq)
      .where(sql`${table.status} = 'visible'`),
    index().on(table.authorId),
  ],
);

export const comments = pgTable(
  "comments",
  {
    id: primaryId(),
    seq: sequence(),
    postId: uuid()
      .notNull()
      .references(() => posts.id),
    authorId: uuid()
      .notNull()
      .references(() => members.id),
    body: text().notNull(),
    deleted: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.postId, table.seq), index().on(table.authorId)],
);

export const likes = pgTable(
  "likes",
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.postId] })],
);
