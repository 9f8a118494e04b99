import { and, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { filteredPages, given, plainSql } from "../../db/prepared";
import { searchPhrases, searchProducts } from "../../db/schema/market.schema";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import { storeIsPublic } from "../stores/store-visibility";

/** Steps up to here are phrase ranges. Later ones are the other name matches by length, then all the rest. */
const LAST_RANGE_STEP = sql.raw("1000");
const OTHER_FIELDS_STEP = sql.raw("2000");

/** With this many matches, a word is common enough to be met soon among the newest products. */
const MANY_MATCHES = sql.raw("800");
const NEWEST_PRODUCTS = sql.raw("4000");

/** The step of a hit that is no product, and says that `readManyMatches` is needed. */
export const TOO_MANY = -1;

const [afterStep, afterAge] = [given("afterStep", "int"), given("afterAge", "bigint")];
const [anywhere, inName] = [given("anywhere", "tsquery"), given("inName", "tsquery")];

export const STORE_FILTERS = {
  city: sql`lower(${stores.city}) = lower(${given("city", "text")})`,
  category: sql`${stores.category} = ${given("category", "text")}`,
};

export interface Hit {
  step: number;
  phrase: string;
  age: number;
  id: string;
  name: string;
  priceMinor: number;
  mrpMinor: number | null;
  unit: string | null;
  imageId: string | null;
  inStock: boolean;
  storeId: string;
  storeName: string;
}

/** Joins `hit` to its product, if that is on sale at this moment. `offset 0` keeps the hits in order, read one by one. */
const card = sql`lateral (
  select ${products.id}, ${products.name}, ${products.priceMinor} as "priceMinor", ${products.mrpMinor} as "mrpMinor",
    ${products.unit}, ${products.imageIds}[1] as "imageId", ${products.inStock} as "inStock",
    ${products.storeId} as "storeId", ${stores.name} as "storeName"
  from ${products} join ${stores} on ${stores.id} = ${products.storeId}
  where ${products.seq} = -hit.age and not ${products.hidden} and ${storeIsPublic()}
  offset 0
) as card`;

/** Walks each range in index order, so a full page costs the same however many products match. */
const phraseHits = (inChosenStore: SQL) => sql`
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
      and phrase <= range.last and previous < range.first and ${inChosenStore}
    order by phrase, age offset 0
  ) as entry
  where not (select coalesce(phrases @@ range.earlier, false) from ${searchProducts} where product_seq = -entry.age)`;

/** The index is asked for `lead` alone: `is true` leaves the whole query to be tested on what that finds. */
const foundAnywhere = sql`keys @@ ${given("lead", "tsquery")} and (keys @@ ${anywhere}) is true`;

const keyMatches = (condition: SQL, inChosenStore: SQL, source: SQLWrapper = searchProducts) => sql`
  select * from (
    select case when keys @@ ${inName} then ${LAST_RANGE_STEP} + name_words else ${OTHER_FIELDS_STEP} end as step,
      '' as phrase, -product_seq as age
    from ${source}
    where ${condition} and not phrases @@ ${given("allRanges", "tsquery")} and ${inChosenStore}
    offset 0
  ) as match
  where (step, age) > (${afterStep}, ${afterAge})`;

/** Sorts the matches if they are few, and else gives `TOO_MANY` in their place. */
const fewKeyHits = (inChosenStore: SQL) => sql`
  with sample as materialized (${keyMatches(foundAnywhere, inChosenStore)} limit ${MANY_MATCHES})
  (select * from sample where (select count(*) from sample) < ${MANY_MATCHES} order by step, age)
  union all
  select ${sql.raw(String(TOO_MANY))}, '', 0 from sample having count(*) = ${MANY_MATCHES}`;

/** The same order for any number of matches: names, then the newest products one by one, and only then the rest. */
function manyKeyHits(inChosenStore: SQL) {
  const newest = sql`(select newest from unread)`;
  const recentProducts = sql`(
    select * from ${searchProducts} where product_seq between ${newest} - ${NEWEST_PRODUCTS} and ${newest}
    order by product_seq desc offset 0
  ) as recent`;
  return sql`
    with unread as materialized (
      select case when ${afterStep} = ${OTHER_FIELDS_STEP} then -${afterAge} else max(product_seq) end as newest
      from ${searchProducts}
    )
    (${keyMatches(sql`keys @@ ${inName}`, inChosenStore)} order by step, age)
    union all (${keyMatches(sql`keys @@ ${anywhere}`, inChosenStore, recentProducts)} and step = ${OTHER_FIELDS_STEP})
    union all (${keyMatches(foundAnywhere, inChosenStore)} and step = ${OTHER_FIELDS_STEP}
      and -age < ${newest} - ${NEWEST_PRODUCTS} order by age)`;
}

const newestHits = (inChosenStore: SQL) => sql`
  select 0 as step, '' as phrase, -seq as age from ${products}
  where seq < -${afterAge} and ${inChosenStore}
  order by seq desc`;

const pagesOf = (hits: (inChosenStore: SQL) => SQL) =>
  filteredPages(STORE_FILTERS, (db, filters) => {
    // `is true` keeps it a test of each hit: as a join, it could change their order.
    const inChosenStore =
      filters.length > 0
        ? sql`(store_id in (select ${stores.id} from ${stores} where ${and(...filters)})) is true`
        : sql`true`;
    return plainSql<Hit>(
      db,
      sql`select * from (${hits(inChosenStore)} offset 0) as hit left join ${card} on true
        where card.id is not null or step = ${sql.raw(String(TOO_MANY))}`,
    );
  });

/** The keys are read only when the ranges leave the page short. */
const matchesBy = (keyHits: (inChosenStore: SQL) => SQL) =>
  pagesOf((inChosenStore) => sql`(${phraseHits(inChosenStore)}) union all (${keyHits(inChosenStore)})`);

export const readFewMatches = matchesBy(fewKeyHits);
export const readManyMatches = matchesBy(manyKeyHits);
export const readNewest = pagesOf(newestHits);
