import { DEFAULT_CODE_VALID_DAYS } from "@hub/contract/benefits";
import { REDEMPTION_STATUSES } from "@hub/contract/redemptions";
import { sql } from "drizzle-orm";
import { boolean, check, date, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId, sequence } from "../columns";
import { members } from "./members.schema";
import { stores } from "./stores.schema";

export const benefits = pgTable(
  "benefits",
  {
    id: primaryId(),
    seq: sequence().unique(),
    title: text().notNull(),
    description: text().notNull().default(""),
    imageId: uuid(),
    pointsCost: integer().notNull(),
    active: boolean().notNull().default(true),
    /** What is left, or null for no limit. */
    stock: integer(),
    perMemberLimit: integer(),
    startsAt: moment(),
    endsAt: moment(),
    codeValidDays: integer().notNull().default(DEFAULT_CODE_VALID_DAYS),
    storeId: uuid().references(() => stores.id),
  },
  (table) => [
    check("benefits_not_negative", sql`${table.pointsCost} >= 0 and ${table.stock} >= 0`),
    check("benefits_dates_in_order", sql`${table.startsAt} <= ${table.endsAt}`),
    index("benefits_on_offer")
      .on(table.pointsCost, table.seq)
      .where(sql`${table.active}`),
    index().on(table.storeId),
  ],
);

export const redemptions = pgTable(
  "redemptions",
  {
    id: primaryId(),
    seq: sequence().unique(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    benefitId: uuid()
      .notNull()
      .references(() => benefits.id),
    code: text().notNull().unique(),
    /** An issued code past its last day reads as expired at once; the job that refunds it follows. */
    status: text({ enum: REDEMPTION_STATUSES }).notNull().default("issued"),
    pointsPaid: integer().notNull(),
    validUntil: date().notNull(),
    createdAt: moment().notNull(),
    settledAt: moment(),
    usedBy: uuid().references(() => members.id),
  },
  (table) => [
    check(
      "redemptions_settled_whole",
      sql`(${table.status} = 'issued') = (${table.settledAt} is null)
        and (${table.status} = 'used') = (${table.usedBy} is not null)`,
    ),
    index().on(table.memberId, table.seq),
    index("redemptions_unused")
      .on(table.validUntil)
      .where(sql`${table.status} = 'issued'`),
    index("redemptions_honoured")
      .on(table.usedBy, table.settledAt, table.seq)
      .where(sql`${table.usedBy} is not null`),
  ],
);
