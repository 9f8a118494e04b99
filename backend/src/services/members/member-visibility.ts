import { sql } from "drizzle-orm";
import { members } from "../../db/schema/members.schema";

/** Neither suspended nor deleted. */
export const memberIsPresent = sql<boolean>`(${members.suspendedAt} is null and ${members.deletedAt} is null)`;
