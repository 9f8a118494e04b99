import { sql, type Placeholder } from "drizzle-orm";
import { stores } from "../../db/schema/stores.schema";
import { isPresent } from "../members/member-visibility";

/** Paid up, not suspended, and its owner still here. Judged at each read, so it waits for no job. */
export const storeIsPublic = (now: Date | Placeholder) =>
  sql<boolean>`(${stores.expiresAt} > ${now} and ${stores.suspendedAt} is null
    and ${isPresent(stores.ownerId)})`;
