import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { given, preparedPage } from "../../db/prepared";
import { searchPhrases, searchProducts } from "../../db/schema/market.schema";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import { storeIsPublic } from "../stores/store-visibility";

/** Steps up to here are phrase ranges. Later ones are the other name matches by length, then all the rest. */
const LAST_RANGE_STEP = 1000;
const OTHER_FIELDS_STEP = 2000;

/** With this many matches, a word is common enough to be met soon among the newest products. */
const MANY_MATCHES = sql.raw("200");
const NEWEST_PRODUCTS = sql.raw("4000");

const [afterStep, afterAge] = [given("afterStep", "int"), given("afterAge", "bigint")];

function inStoreOf(storeId: SQLWrapper, filter: "category" | "city") {
  const wanted = sql`lower(${given(filter, "text")})`;
  return sql`(${given(filter, "text")} = '' or ${storeId} in (select ${stores.id} from ${stores} where lower(${stores[filter]}) = ${wanted}))`;
}

const inFilteredStore = (storeId: SQLWrapper) =>
  sql`${inStoreOf(storeId, "category")} and ${inStoreOf(storeId, "city")}`;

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

const [anywhere, inName] = [given("anywhere", "tsquery"), given("inName", "tsquery")];
const otherFieldsStep = sql.raw(String(OTHER_FIELDS_STEP));

const keyMatches = (condition: SQL, source: SQLWrapper = searchProducts) => sql`
  select * from (
    select case when keys @@ ${inName} then ${sql.raw(String(LAST_RANGE_STEP))} + name_words else ${otherFieldsStep} end as step,
      '' as phrase, -product_seq as age
    from ${source}
    where ${condition} and not phrases @@ ${given("allRanges", "tsquery")} and ${inFilteredStore(sql`store_id`)}
    offset 0
  ) as match
  where (step, age) > (${afterStep}, ${afterAge})`;

const newestLeft = sql`(case when ${afterStep} = ${otherFieldsStep} then -${afterAge}
  else (select max(product_seq) from ${searchProducts}) end)`;
const oldestRecent = sql`(${newestLeft} - ${NEWEST_PRODUCTS})`;
const recentProducts = sql`(
  select * from ${searchProducts} where product_seq between ${oldestRecent} and ${newestLeft}
  order by product_seq desc offset 0
) as recent`;

/** Runs only when the ranges leave the page short. A few matches are sorted; many are read part by part, in order. */
const keyHits = sql`
  with sample as materialized (${keyMatches(sql`keys @@ ${anywhere}`)} limit ${MANY_MATCHES})
  (select * from sample where (select count(*) from sample) < ${MANY_MATCHES} order by step, age)
  union all
  select * from (
    (${keyMatches(sql`keys @@ ${inName}`)} order by step, age)
    union all (${keyMatches(sql`keys @@ ${anywhere}`, recentProducts)} and step = ${otherFieldsStep})
    union all (${keyMatches(sql`keys @@ ${anywhere}`)} and step = ${otherFieldsStep} and -age < ${oldestRecent} order by age)
    offset 0
  ) as parts where (select count(*) from sample) = ${MANY_MATCHES}`;

const newestHits = sql`
  select 0 as step, '' as phrase, -seq as age from ${products}
  where seq < -${afterAge} and ${inFilteredStore(sql`store_id`)}
  order by seq desc`;

const pageOfHits = (hits: SQL) =>
  preparedPage((db) => db.select(hitColumns).from(sql`(${hits} offset 0) as hit, ${card}`));

export const readMatches = pageOfHits(sql`(${phraseHits}) union all (${keyHits})`);
export const readNewest = pageOfHits(newestHits);
export type Hit = Awaited<ReturnType<ReturnType<typeof readNewest>["execute"]>>[number];
