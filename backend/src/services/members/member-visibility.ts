import { sql, type SQLWrapper } from "drizzle-orm";
import { members } from "../../db/schema/members.schema";

/** Neither suspended nor deleted. */
export const memberIsPresent = sql<boolean>`(${members.suspendedAt} is null and ${members.deletedAt} is null)`;

/** The same without a join, from the small index `members_absent`. `offset 0` keeps it one probe for each row. */
export const isPresent = (memberId: SQLWrapper) =>
  sql<boolean>`not exists (select from ${members} where ${members.id} = ${memberId} and not ${memberIsPresent} offset 0)`;
