import type { Business, MarketQuery } from "@hub/contract/market";
import type { Page } from "@hub/contract/paging";
import { and, desc, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import { filteredPages, given } from "../../db/prepared";
import { searchStores } from "../../db/schema/market.schema";
import { stores } from "../../db/schema/stores.schema";
import { imageUrl } from "../media/media-urls";
import { storeIsPublic } from "../stores/store-visibility";
import { STORE_FILTERS } from "./search-statements";
import { keyQuery } from "./search-terms";
import { wordsOf } from "./word-keys";

const { id, seq, name, category, city, description, phone, website, logoId } = stores;
const isNamed = sql`${id} in (select store_id from ${searchStores} where keys @@ ${given("named", "tsquery")})`;

const pageWhere = filteredPages({ ...STORE_FILTERS, named: isNamed }, (db, filters) =>
  db
    .select({ id, seq, name, category, city, description, phone, website, logoId })
    .from(stores)
    .where(and(isBefore(seq), ...filters, storeIsPublic()))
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
