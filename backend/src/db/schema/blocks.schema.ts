import { sql } from "drizzle-orm";
import { check, index, pgTable, unique, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { members } from "./members.schema";

export const blocks = pgTable(
  "blocks",
  {
    id: primaryId(),
    seq: sequence(),
    blockerId: uuid()
      .notNull()
      .references(() => members.id),
    blockedId: uuid()
      .notNull()
      .references(() => members.id),
    /** Set for a block made from a matrimonial profile, whose member must stay unnamed. */
    profileId: uuid(),
    createdAt: moment().notNull(),
  },
  (table) => [
    check("blocks_not_self", sql`${table.blockerId} <> ${table.blockedId}`),
    // One row for the member and one for each profile: merging them would tell whose profile it is.
    unique("blocks_once_each").on(table.blockerId, table.blockedId, table.profileId).nullsNotDistinct(),
    index().on(table.blockedId, table.blockerId),
  ],
);
