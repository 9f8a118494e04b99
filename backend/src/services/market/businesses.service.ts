import type { Business, MarketQuery } from "@hub/contract/market";
import type { Page } from "@hub/contract/paging";
import { and, desc, lt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { seqBefore, toPage } from "../../db/cursor";
import { prepared } from "../../db/prepared";
import { searchStores } from "../../db/schema/market.schema";
import { stores } from "../../db/schema/stores.schema";
import { imageUrl } from "../media/media-urls";
import { storeIsPublic } from "../stores/store-visibility";
import { given, storeFitsFilters } from "./search-statements";
import { keyQuery } from "./search-terms";
import { wordsOf } from "./word-keys";

const { id, seq, name, category, city, description, phone, website, logoId } = stores;
const named = given("named", "tsquery");

const readBusinesses = prepared((db) =>
  db
    .select({ id, seq, name, category, city, description, phone, website, logoId })
    .from(stores)
    .where(
      and(
        lt(seq, given("before", "bigint")),
        storeFitsFilters,
        sql`(${named} is null or ${id} in (select store_id from ${searchStores} where keys @@ ${named}))`,
        storeIsPublic(sql.placeholder("now")),
      ),
    )
    .orderBy(desc(seq))
    .limit(sql.placeholder("limit")),
);

export async function listBusinesses(ctx: Context, query: MarketQuery): Promise<Page<Business>> {
  const words = wordsOf(query.q);
  if (query.q !== "" && words.length === 0) return { items: [], nextCursor: null };
  const rows = await readBusinesses(ctx.db).execute({
    ...query,
    named: keyQuery(words) || null,
    before: seqBefore(query.cursor),
    now: ctx.clock.now(),
    limit: query.limit + 1,
  });
  return toPage(
    rows,
    query.limit,
    (row) => row.seq,
    ({ seq: _seq, logoId, ...row }) => ({ ...row, logoUrl: imageUrl(logoId), status: "active" }),
  );
}
