import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { given, preparedSql } from "../../db/prepared";
import { searchProducts, searchStores } from "../../db/schema/market.schema";
import { keyVector, phraseVector, traitVector, type StoreTraits } from "./search-terms";
import { entriesOf, learnWords } from "./vocabulary.service";
import { wordsOf } from "./word-keys";

// The lock makes an edit of the store wait, so that it reaches these products too.
const writeKeys = preparedSql(sql`
  with learnt as (${learnWords}),
  store as materialized (select keys from ${searchStores} where store_id = ${sql.placeholder("storeId")} for share)
  insert into ${searchProducts} (product_seq, store_id, name_words, keys, phrases)
  select seq, ${sql.placeholder("storeId")}, name_words, product.keys || coalesce((select keys from store), ''), phrases
  from json_to_recordset(${given("rows", "text")}::json) as product (seq bigint, name_words smallint, keys tsvector, phrases tsvector)
  on conflict (product_seq) do update
    set name_words = excluded.name_words, keys = excluded.keys, phrases = excluded.phrases`);

const writeWords = preparedSql(learnWords);

/** Call it in the transaction that creates a store's products or changes their name or description. */
export async function indexProducts(
  ctx: Context,
  storeId: string,
  products: { seq: number; name: string; description: string }[],
): Promise<void> {
  if (products.length === 0) return;
  const named = products.map((product) => ({ ...product, words: wordsOf(product.name) }));
  const rows = named.map(({ seq, words, description }) => ({
    seq,
    name_words: words.length,
    keys: keyVector(words, "name") + keyVector(wordsOf(description), "description"),
    phrases: phraseVector(words),
  }));
  const entries = entriesOf(named.flatMap(({ words }) => words));
  await writeKeys(ctx.db).execute({ storeId, entries, rows: JSON.stringify(rows) });
}

/** Call it in the transaction that creates or edits a store. */
export async function indexStore(ctx: Context, store: StoreTraits & { id: string; name: string }): Promise<void> {
  const words = wordsOf(store.name);
  const keys = keyVector(words, "store") + traitVector(store);
  const changed = await ctx.db
    .insert(searchStores)
    .values({ storeId: store.id, keys })
    .onConflictDoUpdate({
      target: searchStores.storeId,
      set: { keys },
      setWhere: sql`${searchStores.keys} <> excluded.keys`,
    })
    .returning({ storeId: searchStores.storeId });
  if (changed.length === 0) return;

  await writeWords(ctx.db).execute({ entries: entriesOf(words) });
  await ctx.db
    .update(searchProducts)
    .set({ keys: sql`ts_filter(${searchProducts.keys}, '{a,b}') || ${keys}::tsvector` })
    .where(eq(searchProducts.storeId, store.id));
}
