import type { Business, MarketQuery } from "@hub/contract/market";
import type { Page } from "@hub/contract/paging";
import { and, desc, lt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { seqBefore, toPage } from "../../db/cursor";
import { filteredPages, given } from "../../db/prepared";
import { searchStores } from "../../db/schema/market.schema";
import { stores } from "../../db/schema/stores.schema";
import { imageUrl } from "../media/media-urls";
import { storeIsPublic } from "../stores/store-visibility";
import { keyQuery } from "./search-terms";
import { wordsOf } from "./word-keys";

const { id, seq, name, category, city, description, phone, website, logoId } = stores;
const cityIs = sql`lower(${city}) = lower(${sql.placeholder("city")})`;
const categoryIs = sql`lower(${category}) = ${sql.placeholder("category")}`;
const isNamed = sql`${id} in (select store_id from ${searchStores} where keys @@ ${given("named", "tsquery")})`;

const pageWhere = filteredPages({ city: cityIs, category: categoryIs, named: isNamed }, (db, filters) =>
  db
    .select({ id, seq, name, category, city, description, phone, website, logoId })
    .from(stores)
    .where(and(lt(seq, sql.placeholder("before")), ...filters, storeIsPublic(sql.placeholder("now"))))
    .orderBy(desc(seq)),
);

export async function listBusinesses(ctx: Context, query: MarketQuery): Promise<Page<Business>> {
  const words = wordsOf(query.q);
  if (query.q !== "" && words.length === 0) return { items: [], nextCursor: null };
  const values = { ...query, named: keyQuery(words), before: seqBefore(query.cursor), now: ctx.clock.now() };
  const rows = await pageWhere(ctx.db, values).execute(values);
  return toPage(
    rows,
    query.limit,
    (row) => row.seq,
    ({ seq: _seq, logoId, ...row }) => ({ ...row, logoUrl: imageUrl(logoId), status: "active" }),
  );
}
