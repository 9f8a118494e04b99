import { toLatinDigits } from "@hub/contract/digits";
import { sql } from "drizzle-orm";
import { members, membershipCards, nameWords } from "../../db/schema/members.schema";

const asBeginning = (word: string) => `'${word.replace(/['\\]/g, "$&$&")}':*`;

/** `MBR-000123`, `mbr 123` and `123` are one member number. Anything else begins words of a name, in any order. */
export function memberMatches(typed: string) {
  const digits = /^(?:mbr)?[\s-]*0*(\d+)$/i.exec(toLatinDigits(typed))?.[1];
  if (digits)
    return sql`${members.id} = (select member_id from ${membershipCards} where member_no = ${`MBR-${digits.padStart(6, "0")}`})`;
  const beginnings = typed.match(/[^\s.-]+/g) ?? [typed];
  return sql`${nameWords(members.name)} @@ lower(${beginnings.map(asBeginning).join("&")})::tsquery`;
}
