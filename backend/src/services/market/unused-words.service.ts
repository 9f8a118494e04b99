import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import { searchWords } from "../../db/schema/market.schema";
import { readingOf } from "./word-keys";

/** Drops the typo vocabulary that no product or store name holds any more, which may be an erased member's name. */
export async function forgetUnusedWords({ db }: Context): Promise<void> {
  const known = await db.selectDistinct({ spelling: searchWords.spelling }).from(searchWords);
  const { rows } = await db.execute<{ sound: string }>(sql`
    select substr(word, 2) as sound
    from ts_stat('select keys from search_products union all select keys from search_stores', 'ac')
    where word like '=%'`);
  const usedSounds = new Set(rows.map(({ sound }) => sound));
  const unused = known.map(({ spelling }) => spelling).filter((spelling) => !usedSounds.has(readingOf(spelling).sound));
  await db.delete(searchWords).where(sql`${searchWords.spelling} = any(${sql.param(unused)}::text[])`);
}
