import { LISTING_STATUSES } from "@hub/contract/professionals";
import type { SthanakContact } from "@hub/contract/sthanaks";
import { sql } from "drizzle-orm";
import { check, doublePrecision, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { members } from "./members.schema";

export const professionals = pgTable(
  "professionals",
  {
    id: primaryId(),
    seq: sequence(),
    memberId: uuid()
      .notNull()
      .unique()
      .references(() => members.id),
    profession: text().notNull(),
    qualification: text().notNull(),
    regNo: text().notNull(),
    city: text().notNull(),
    phone: text().notNull(),
    description: text().notNull(),
    proofId: uuid().notNull(),
    status: text({ enum: LISTING_STATUSES }).notNull(),
    rejectReason: text(),
    /** The owner's last edit. */
    updatedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.status, table.seq),
    index("professionals_by_profession").on(table.status, sql`lower(${table.profession})`, table.seq),
    index("professionals_by_both").on(
      table.status,
      sql`lower(${table.profession})`,
      sql`lower(${table.city})`,
      table.seq,
    ),
    index("professionals_by_city").on(table.status, sql`lower(${table.city})`, table.seq),
    check(
      "professionals_reason_if_rejected",
      sql`(${table.status} = 'rejected') = (${table.rejectReason} is not null)`,
    ),
  ],
);

export const sthanaks = pgTable(
  "sthanaks",
  {
    id: primaryId(),
    seq: sequence().unique(),
    name: text().notNull(),
    address: text().notNull(),
    city: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    contacts: jsonb().$type<SthanakContact[]>().notNull(),
  },
  (table) => [
    check("sthanaks_on_earth", sql`abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`),
    check("sthanaks_lat_with_lng", sql`${table.lng} is null or ${table.lat} is not null`),
    check("sthanaks_lng_with_lat", sql`${table.lat} is null or ${table.lng} is not null`),
  ],
);
