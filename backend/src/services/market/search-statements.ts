import { sql, type SQL } from "drizzle-orm";
import { prepared } from "../../db/prepared";
import { searchPhrases, searchProducts } from "../../db/schema/market.schema";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import { storeIsPublic } from "../stores/store-visibility";

/** Steps up to here are phrase ranges. Later ones are the other name matches by length, then all the rest. */
const LAST_RANGE_STEP = 1000;
const OTHER_FIELDS_STEP = 2000;

/** A subquery hides the value from the planner, which then keeps one plan instead of making one for each call. */
export const given = (name: string, type: string) => sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

const [category, city, limit] = [given("category", "text"), given("city", "text"), given("limit", "int")];
const [afterStep, afterAge] = [given("afterStep", "int"), given("afterAge", "bigint")];

export const storeFitsFilters = sql`(${category} in ('', ${stores.category}) and lower(${city}) in ('', lower(${stores.city})))`;

const inFilteredStore = (storeId: SQL) =>
  sql`(${category} || ${city} = '' or ${storeId} in (select ${stores.id} from ${stores} where ${storeFitsFilters}))`;

/** Joins `hit` to its product, if that is on sale at this moment. `offset 0` keeps the hits in order, read one by one. */
const card = sql`lateral (
  select ${products.id}, ${products.name}, ${products.priceMinor}, ${products.mrpMinor}, ${products.unit},
    ${products.imageIds}[1] as image_id, ${products.inStock}, ${products.storeId}, ${stores.name} as store_name
  from ${products} join ${stores} on ${stores.id} = ${products.storeId}
  where ${products.seq} = -hit.age and not ${products.hidden} and ${storeIsPublic(sql.placeholder("now"))}
  offset 0
) as card`;

const hitColumns = {
  step: sql<number>`step`,
  phrase: sql<string>`phrase`,
  age: sql<number>`age`,
  id: sql<string>`id`,
  name: sql<string>`name`,
  priceMinor: sql<number>`price_minor`,
  mrpMinor: sql<number | null>`mrp_minor`,
  unit: sql<string | null>`unit`,
  imageId: sql<string | null>`image_id`,
  inStock: sql<boolean>`in_stock`,
  storeId: sql<string>`store_id`,
  storeName: sql<string>`store_name`,
};

/** Walks each range in index order, so a full page costs the same however many products match. */
const phraseHits = sql`
  select range.step, entry.phrase, entry.age
  from unnest(
    ${given("steps", "int[]")}, ${given("firsts", "text[]")}, ${given("lasts", "text[]")},
    ${given("earlierRanges", "tsquery[]")}
  ) as range (step, first, last, earlier), lateral (
    select phrase, age from ${searchPhrases}
    where (phrase, age) > (
        range.first || case when range.step = ${afterStep} then ${given("afterPhrase", "text")} else '' end,
        case when range.step = ${afterStep} then ${afterAge} else ${sql.raw(String(Number.MIN_SAFE_INTEGER))} end
      )
      and phrase <= range.last and previous < range.first and ${inFilteredStore(sql`store_id`)}
    order by phrase, age offset 0
  ) as entry
  where not (select coalesce(phrases @@ range.earlier, false) from ${searchProducts} where product_seq = -entry.age)`;

/** Runs only when the ranges leave the page short. */
const keyHits = sql`
  select step, '', age from (
    select -product_seq as age, case when keys @@ ${given("inName", "tsquery")}
      then ${sql.raw(String(LAST_RANGE_STEP))} + name_words else ${sql.raw(String(OTHER_FIELDS_STEP))} end as step
    from ${searchProducts}
    where keys @@ ${given("anywhere", "tsquery")} and not phrases @@ ${given("allRanges", "tsquery")}
      and ${inFilteredStore(sql`store_id`)}
    offset 0
  ) as match
  where (step, age) > (${afterStep}, ${afterAge})
  order by step, age`;

const newestHits = sql`
  select 0 as step, '' as phrase, -seq as age from ${products}
  where seq < -${afterAge} and ${inFilteredStore(sql`store_id`)}
  order by seq desc`;

/** The fixed limit, the largest page and one more, keeps the plan's cost below where PostgreSQL spends 50 ms compiling it. */
const pageOfHits = (hits: SQL) =>
  prepared((db) =>
    db
      .select(hitColumns)
      .from(sql`(select * from (${hits} offset 0) as hit, ${card} limit 101) as page limit ${limit}`),
  );

export const readMatches = pageOfHits(sql`(${phraseHits}) union all (${keyHits})`);
export const readNewest = pageOfHits(newestHits);
export type Hit = Awaited<ReturnType<ReturnType<typeof readNewest>["execute"]>>[number];
