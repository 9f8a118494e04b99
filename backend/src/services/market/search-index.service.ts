import { eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { searchProducts, searchStores } from "../../db/schema/market.schema";
import { keyVector, phraseVector } from "./search-terms";
import { learnWords } from "./vocabulary.service";
import { wordsOf } from "./word-keys";

/** Call it in the transaction that creates products or changes their name or description. */
export async function indexProducts(
  ctx: Context,
  products: { id: string; seq: number; storeId: string; name: string; description: string }[],
): Promise<void> {
  if (products.length === 0) return;
  const named = products.map((product) => ({ ...product, words: wordsOf(product.name) }));
  const rows = named.map(({ seq, storeId, words, description }) => ({
    seq,
    store_id: storeId,
    name_words: words.length,
    keys: keyVector(words, "name") + keyVector(wordsOf(description), "description"),
    phrases: phraseVector(words),
  }));

  // The lock makes a renaming of the store wait, so that it reaches these products too.
  await ctx.db.execute(sql`
    with learnt as (${learnWords(named.flatMap(({ words }) => words))}),
    store as materialized (
      select store_id, keys from ${searchStores}
      where store_id in ${[...new Set(products.map(({ storeId }) => storeId))]} for share
    )
    insert into ${searchProducts} (product_seq, store_id, name_words, keys, phrases)
    select seq, store_id, name_words, product.keys || coalesce(store.keys, ''), phrases
    from json_to_recordset(${JSON.stringify(rows)}::text::json)
      as product (seq bigint, store_id uuid, name_words smallint, keys tsvector, phrases tsvector)
    left join store using (store_id)
    on conflict (product_seq) do update
      set name_words = excluded.name_words, keys = excluded.keys, phrases = excluded.phrases`);
}

/** Call it in the transaction that creates or renames a store. */
export async function indexStore(ctx: Context, store: { id: string; name: string }): Promise<void> {
  const words = wordsOf(store.name);
  const keys = keyVector(words, "store");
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

  await ctx.db.execute(learnWords(words));
  await ctx.db
    .update(searchProducts)
    .set({ keys: sql`ts_filter(${searchProducts.keys}, '{a,b}') || ${keys}::tsvector` })
    .where(eq(searchProducts.storeId, store.id));
}
