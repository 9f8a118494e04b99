import { toLatinDigits } from "@hub/contract/digits";
import { sql } from "drizzle-orm";
import { members, membershipCards, nameWords } from "../../db/schema/members.schema";

const asBeginning = (word: string) => `'${word.replace(/['\\]/g, "$&$&")}':*`;

/** `MBR-000123`, `mbr 123` and `123` are one member number. Anything else begins words of a name, in any order. */
function conditionOf(typed: string) {
  const digits = /^(?:mbr)?[\s-]*0*(\d+)$/i.exec(toLatinDigits(typed))?.[1];
  if (digits)
    return sql`id = (select member_id from ${membershipCards} where member_no = ${`MBR-${digits.padStart(6, "0")}`})`;
  const beginnings = typed.match(/[^\s.-]+/g) ?? [typed];
  return sql`${nameWords(members.name)} @@ (select lower(${beginnings.map(asBeginning).join("&")})::tsquery)`;
}

/** Stands in for the table. `offset 0` has the matches found by index, before any order or limit is weighed. */
export const membersMatching = (typed: string) =>
  sql`(select id, seq, role, deleted_at from ${members} where ${conditionOf(typed)} offset 0) as members`;
