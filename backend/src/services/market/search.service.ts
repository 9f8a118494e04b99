import { optionalText } from "@hub/contract/fields";
import type { MarketProduct, MarketQuery } from "@hub/contract/market";
import type { Page } from "@hub/contract/paging";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import type { Context } from "../../context";
import { readCursor, toPage } from "../../db/cursor";
import { thumbUrl } from "../media/media-urls";
import { readFewMatches, readManyMatches, readNewest, TOO_MANY, type Hit } from "./search-statements";
import { keyQuery, leadQuery, phraseRanges } from "./search-terms";
import { withCorrections } from "./vocabulary.service";
import { wordsOf, type Word } from "./word-keys";

const MAX_QUERY_WORDS = 16;

/** Whether the search is the loose one, then the last hit's step, its phrase past the range's start, and its age. */
const position = z.tuple([
  z.boolean(),
  z.int32(),
  z.string().refine((phrase) => optionalText(400).safeParse(phrase).success),
  z.int(),
]);
type Position = z.output<typeof position>;

const startOf = (loose: boolean): Position => [loose, 0, "", Number.MIN_SAFE_INTEGER];

const pagingValues = (ctx: Context, { category, city }: MarketQuery, after: Position) => {
  const [, afterStep, afterPhrase, afterAge] = after;
  return { category, city, now: ctx.clock.now(), afterStep, afterPhrase, afterAge };
};

const present = (hit: Hit): MarketProduct => ({
  id: hit.id,
  name: hit.name,
  priceMinor: hit.priceMinor,
  mrpMinor: hit.mrpMinor,
  unit: hit.unit,
  thumbUrl: thumbUrl(hit.imageId),
  inStock: hit.inStock,
  store: { id: hit.storeId, name: hit.storeName },
});

/** Searches that have had many matches. Either statement gives the same hits, so this only saves the first try. */
const broadSearches = new LRUCache<string, true>({ max: 2000 });

async function readHits(ctx: Context, query: MarketQuery, values: Record<string, unknown> & { anywhere: string }) {
  const search = [values.anywhere, query.category, query.city].join();
  if (!broadSearches.get(search)) {
    const hits = await readFewMatches(ctx.db, query).execute(values);
    if (hits.at(-1)?.step !== TOO_MANY) return hits;
    broadSearches.set(search, true);
  }
  return readManyMatches(ctx.db, query).execute(values);
}

async function pageOfMatches(ctx: Context, query: MarketQuery, typed: Word[], after: Position) {
  const [loose, afterStep] = after;
  const words = loose ? await withCorrections(ctx, typed) : typed;
  const ranges = phraseRanges(words);
  const queryOfFirst = (count: number) =>
    ranges
      .slice(0, count)
      .map((range) => range.query)
      .join("|");
  const remaining = ranges.map((range, step) => ({ ...range, step })).filter(({ step }) => step >= afterStep);

  const hits = await readHits(ctx, query, {
    ...pagingValues(ctx, query, after),
    steps: remaining.map(({ step }) => step),
    firsts: remaining.map(({ first }) => first),
    lasts: remaining.map(({ last }) => last),
    earlierRanges: remaining.map(({ step }) => queryOfFirst(step) || null),
    allRanges: queryOfFirst(ranges.length),
    anywhere: keyQuery(words, { loose }),
    lead: leadQuery(words, loose, query),
    inName: keyQuery(words, { loose, namesOnly: true }),
  });
  const positionOf = ({ step, phrase, age }: Hit) => [loose, step, phrase.slice(ranges[step]?.first.length), age];
  return toPage(hits, query.limit, positionOf, present);
}

export async function searchMarket(ctx: Context, query: MarketQuery): Promise<Page<MarketProduct>> {
  const after = readCursor(query.cursor, position);
  if (query.q === "") {
    const hits = await readNewest(ctx.db, query).execute(pagingValues(ctx, query, after ?? startOf(false)));
    return toPage(hits, query.limit, ({ age }) => [false, 0, "", age], present);
  }

  const words = wordsOf(query.q).slice(0, MAX_QUERY_WORDS);
  if (words.length === 0) return { items: [], nextCursor: null };
  const page = await pageOfMatches(ctx, query, words, after ?? startOf(false));
  return after || page.items.length > 0 ? page : pageOfMatches(ctx, query, words, startOf(true));
}
