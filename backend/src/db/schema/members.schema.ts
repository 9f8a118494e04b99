import { ROLES } from "@hub/contract/members";
import { sql, type SQLWrapper } from "drizzle-orm";
import { check, date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { accounts } from "./auth.schema";

/** Split by hand, as PostgreSQL's parser breaks Indic words apart under some locales. */
export const nameWords = (name: SQLWrapper) =>
  sql`array_to_tsvector(array_remove(regexp_split_to_array(lower(${name}), '[ .-]'), ''))`;

export const members = pgTable(
  "members",
  {
    id: primaryId(),
    seq: sequence().unique(),
    /** Null once the account is deleted. */
    authSubject: uuid()
      .unique()
      .references(() => accounts.id, { onDelete: "set null" }),
    name: text().notNull(),
    city: text().notNull(),
    dob: date().notNull(),
    photoId: uuid(),
    role: text({ enum: ROLES }).notNull().default("member"),
    points: integer().notNull().default(0),
    /** Points that could not be taken back; later refunds pay them off. */
    pointsOwed: integer().notNull().default(0),
    createdAt: moment().notNull(),
    suspendedAt: moment(),
    deletedAt: moment(),
  },
  (table) => [
    check("members_points_not_negative", sql`${table.points} >= 0 and ${table.pointsOwed} >= 0`),
    index("members_by_name").using("gin", nameWords(table.name)).with({ fastupdate: "off" }),
    index("members_absent")
      .on(table.id)
      .where(sql`${table.suspendedAt} is not null or ${table.deletedAt} is not null`),
    index("members_admins")
      .on(table.id)
      .where(sql`${table.role} = 'admin'`),
  ],
);

export const membershipCards = pgTable(
  "membership_cards",
  {
    id: primaryId(),
    memberId: uuid()
      .notNull()
      .unique()
      .references(() => members.id),
    memberNo: text().notNull().unique(),
    validUntil: date().notNull(),
  },
  (table) => [index().on(table.validUntil)],
);
