import { sql } from "drizzle-orm";
import { bigint, timestamp, uuid } from "drizzle-orm/pg-core";

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Insertion order, which lists page by: unlike a time, it has no ties. */
export const sequence = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity().notNull();

/** Has no default, because time comes from the context's clock. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

export const uploadIds = () =>
  uuid()
    .array()
    .notNull()
    .default(sql`'{}'`);
