import { sql, type SQL } from "drizzle-orm";
import { given } from "../../db/prepared";
import { stores } from "../../db/schema/stores.schema";
import { isPresent } from "../members/member-visibility";

/** Paid up, not suspended, and its owner still here. Judged at each read, so it waits for no job. A prepared statement gives `now` as a value. */
export const storeIsPublic = (now: Date | SQL = given("now", "timestamptz")) =>
  sql<boolean>`(${stores.expiresAt} > ${now} and ${stores.suspendedAt} is null
    and ${isPresent(stores.ownerId)})`;
