import { GENDERS, INTEREST_STATES, PROFILE_AUTHORS, REVIEW_STATES } from "@hub/contract/matrimonial";
import { sql } from "drizzle-orm";
import { boolean, check, date, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence, uploadIds } from "../columns";
import { members } from "./members.schema";

export const matriProfiles = pgTable(
  "matri_profiles",
  {
    id: primaryId(),
    seq: sequence(),
    memberId: uuid()
      .notNull()
      .unique()
      .references(() => members.id),
    gender: text({ enum: GENDERS }).notNull(),
    dob: date().notNull(),
    heightCm: integer().notNull(),
    education: text().notNull(),
    occupation: text().notNull(),
    city: text().notNull(),
    sect: text().notNull(),
    about: text().notNull(),
    photoIds: uploadIds(),
    createdBy: text({ enum: PROFILE_AUTHORS }).notNull(),
    contactPhone: text().notNull(),
    review: text({ enum: REVIEW_STATES }).notNull().default("pending"),
    rejectReason: text(),
    /** Apart from `review`, so that unhiding restores the earlier status. */
    hidden: boolean().notNull().default(false),
    updatedAt: moment().notNull(),
  },
  (table) => [
    index("matri_profiles_browse").on(table.review, table.gender, table.seq),
    index("matri_profiles_by_city").on(sql`lower(${table.city})`, table.gender, table.seq),
  ],
);

/** A row outlives its profiles, because declines and the daily count belong to the members. */
export const matriInterests = pgTable(
  "matri_interests",
  {
    id: primaryId(),
    seq: sequence(),
    fromMemberId: uuid()
      .notNull()
      .references(() => members.id),
    toMemberId: uuid()
      .notNull()
      .references(() => members.id),
    fromProfileId: uuid().references(() => matriProfiles.id, { onDelete: "set null" }),
    toProfileId: uuid().references(() => matriProfiles.id, { onDelete: "set null" }),
    status: text({ enum: INTEREST_STATES }).notNull().default("sent"),
    createdAt: moment().notNull(),
  },
  (table) => [
    check("matri_interests_not_self", sql`${table.fromMemberId} <> ${table.toMemberId}`),
    uniqueIndex("matri_interests_one_per_pair")
      .on(
        sql`least(${table.fromMemberId}, ${table.toMemberId})`,
        sql`greatest(${table.fromMemberId}, ${table.toMemberId})`,
      )
      .where(
        sql`${table.status} = 'declined' or (${table.fromProfileId} is not null and ${table.toProfileId} is not null)`,
      ),
    index().on(table.fromMemberId, table.createdAt),
    index().on(table.toMemberId),
    index().on(table.fromProfileId, table.seq),
    index().on(table.toProfileId, table.seq),
  ],
);
