import type { Page } from "@hub/contract/paging";
import type { Product, ProductDetail, ProductListQuery } from "@hub/contract/products";
import { and, desc, eq, getTableColumns, lt, not, or, sql } from "drizzle-orm";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { seqBefore, toPage } from "../../db/cursor";
import { prepared } from "../../db/prepared";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import type { Actor } from "../actor";
import { storeIsPublic } from "../stores/store-visibility";
import { presentProduct } from "./product-view";

const readerOwnsStore = eq(stores.ownerId, sql.placeholder("readerId"));
const storeIsOpen = storeIsPublic(sql.placeholder("now"));
const readerMaySee = or(readerOwnsStore, and(not(products.hidden), storeIsOpen));

const pageOfProducts = prepared((db) =>
  db
    .select(getTableColumns(products))
    .from(products)
    .innerJoin(stores, eq(stores.id, products.storeId))
    .where(
      and(
        eq(products.storeId, sql.placeholder("storeId")),
        lt(products.seq, sql.placeholder("before")),
        readerMaySee,
        sql`case ${sql.placeholder("filter")}::text
          when 'inStock' then ${products.inStock}
          when 'outOfStock' then not ${products.inStock}
          when 'hidden' then ${products.hidden}
          else true end`,
        sql`concat_ws(' ', ${products.name}, ${products.unit}, ${products.sku})
          ilike all (${sql.placeholder("patterns")}::text[])`,
      ),
    )
    .orderBy(desc(products.seq))
    .limit(sql.placeholder("rows")),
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
  const rows = await pageOfProducts(ctx.db).execute({
    ...scope,
    filter,
    patterns: patternsOf(q),
    before: seqBefore(cursor),
    rows: limit + 1,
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
