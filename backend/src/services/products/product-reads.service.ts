import type { Page } from "@hub/contract/paging";
import type { Product, ProductDetail, ProductListQuery } from "@hub/contract/products";
import { and, desc, eq, not, or, sql, type SQL } from "drizzle-orm";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import { filteredPages, given, prepared } from "../../db/prepared";
import { searchProducts } from "../../db/schema/market.schema";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import type { Actor } from "../actor";
import { keyQuery } from "../market/search-terms";
import { wordsOf } from "../market/word-keys";
import { storeIsPublic } from "../stores/store-visibility";
import { presentProduct } from "./product-view";

const readerOwnsStore = eq(stores.ownerId, sql.placeholder("readerId"));
const storeIsOpen = storeIsPublic();
const readerMaySee = or(readerOwnsStore, and(not(products.hidden), storeIsOpen));

const FILTERS = {
  filter: sql`case ${sql.placeholder("filter")}::text
    when 'inStock' then ${products.inStock}
    when 'outOfStock' then not ${products.inStock}
    when 'hidden' then ${products.hidden} end`,
  q: sql`(concat_ws(' ', ${products.name}, ${products.unit}, ${products.sku}) ilike all (${given("patterns", "text[]")}::text[])
    or (select keys @@ ${given("inName", "tsquery")} from ${searchProducts} where product_seq = ${products.seq}))`,
};

const storeFact = (fact: SQL) =>
  sql`(select ${fact} from ${stores} where ${stores.id} = ${sql.placeholder("storeId")})`;

// Asked in subqueries, the store is judged once and not for each row.
const pageOfProducts = filteredPages(FILTERS, (db, filters) =>
  db
    .select()
    .from(products)
    .where(
      and(
        eq(products.storeId, sql.placeholder("storeId")),
        isBefore(products.seq),
        or(and(not(products.hidden), storeFact(storeIsOpen)), storeFact(readerOwnsStore)),
        ...filters,
      ),
    )
    .orderBy(desc(products.seq)),
);

const visibleStore = prepared((db) =>
  db
    .select({ id: stores.id })
    .from(stores)
    .where(and(eq(stores.id, sql.placeholder("storeId")), or(readerOwnsStore, storeIsOpen))),
);

const productWithSeller = prepared((db) =>
  db
    .select({ row: products, store: { id: stores.id, name: stores.name, phone: stores.phone, city: stores.city } })
    .from(products)
    .innerJoin(stores, eq(stores.id, products.storeId))
    .where(and(eq(products.id, sql.placeholder("productId")), readerMaySee)),
);

const patternsOf = (search: string) =>
  (search.match(/\S+/g) ?? []).map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`);

export async function listProducts(
  ctx: Context,
  actor: Actor,
  storeId: string,
  { cursor, limit, q, filter }: ProductListQuery,
): Promise<Page<Product>> {
  const scope = { storeId, readerId: actor.id, now: ctx.clock.now() };
  const rows = await pageOfProducts(ctx.db, { q, filter: filter !== "all", limit }).execute({
    ...scope,
    filter,
    patterns: patternsOf(q),
    inName: keyQuery(wordsOf(q), { namesOnly: true }) || null,
    before: seqBefore(cursor),
  });
  if (rows.length === 0) found(await visibleStore(ctx.db).execute(scope));
  return toPage(rows, limit, (row) => row.seq, presentProduct);
}

export async function readProduct(ctx: Context, actor: Actor, productId: string): Promise<ProductDetail> {
  const { row, store } = found(
    await productWithSeller(ctx.db).execute({ productId, readerId: actor.id, now: ctx.clock.now() }),
  );
  return { ...presentProduct(row), store };
}
