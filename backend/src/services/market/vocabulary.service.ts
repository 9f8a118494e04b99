import { sql } from "drizzle-orm";
import type { Context } from "../../context";
import { given, prepared } from "../../db/prepared";
import { searchWords } from "../../db/schema/market.schema";
import { isIndic } from "./spellings";
import { readingOf, skeletonOf, soundOf, type Reading, type Word } from "./word-keys";

const MAX_CORRECTIONS = 3;

/** Shorter words have too many neighbours, and numbers have no typos that could be told. */
const isCorrectable = ({ spelling }: Reading) => /^[a-z]{4,}$/.test(spelling);

const skeletonForm = (reading: Reading, indic: boolean) => `${indic ? "+" : "-"}${skeletonOf(reading)}`;

/** Two words that are one typo apart share one of these. */
const withOneLetterLess = (word: string) => Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1));

/** The value of the placeholder in `learnWords`. */
export const entriesOf = (words: Word[]) =>
  JSON.stringify(
    [...new Set(words)].flatMap(({ typed, readings }) =>
      readings.filter(isCorrectable).map((it) => [it.spelling, it.sound, skeletonForm(it, isIndic(typed))]),
    ),
  );

/** Adds the words which are new. Two writers may add the same one: that harms nothing and locks nothing. */
export const learnWords = sql`
  insert into ${searchWords} (form, spelling)
  select distinct form, spelling
  from (
    select entry ->> 0 as spelling, entry ->> 1 as sound, entry ->> 2 as skeleton
    from jsonb_array_elements(${given("entries", "text")}::jsonb) as entry
    where not exists (select from ${searchWords} where form = entry ->> 2 and spelling = entry ->> 0 offset 0)
  ) as word, lateral (
    select skeleton
    union all
    select overlay(whole placing '' from at for 1)
    from unnest(array[spelling, sound]) as whole, generate_series(1, length(whole) + 1) as at
  ) as forms (form)`;

/** Equal, but for one letter added, dropped or changed, or two neighbours swapped. */
function withinOneTypo(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const restEqual = (skipA: number, skipB: number) => a.slice(at + skipA) === b.slice(at + skipB);
  return (
    restEqual(1, 1) ||
    restEqual(1, 0) ||
    restEqual(0, 1) ||
    (a[at] === b[at + 1] && a[at + 1] === b[at] && restEqual(2, 2))
  );
}

/** In a short word the first two letters must be right, or saree would find Shree. */
function isTypoOf(typed: string, known: string): boolean {
  const length = Math.max(typed.length, known.length);
  return (length >= 6 || (length === 5 && typed.slice(0, 2) === known.slice(0, 2))) && withinOneTypo(typed, known);
}

const readEntries = prepared((db) =>
  db
    .select({ form: searchWords.form, spelling: searchWords.spelling })
    .from(searchWords)
    .where(sql`${searchWords.form} = any(${given("forms", "text[]")}::text[])`)
    .orderBy(searchWords.spelling),
);

const otherScriptForms = ({ typed, readings }: Word) =>
  readings.filter((it) => skeletonOf(it).length >= 3).map((it) => skeletonForm(it, !isIndic(typed)));

const formsOf = (word: Word) => [
  ...otherScriptForms(word),
  ...word.readings
    .filter(isCorrectable)
    .flatMap(({ spelling, sound }) => [spelling, sound, ...withOneLetterLess(spelling), ...withOneLetterLess(sound)]),
];

const firstFew = (readings: Reading[]) =>
  [...new Map(readings.map((reading) => [reading.sound, reading])).values()].slice(0, MAX_CORRECTIONS);

/** The known words of the likeliest kind: a slip in the spelling, a loanword in the other script, a slip in the sound. */
function likeliest(word: Word, entries: { form: string; reading: Reading }[]): Reading[] {
  const loanForms = otherScriptForms(word);
  const kinds = [
    entries.filter(({ reading }) => word.readings.some((it) => isTypoOf(it.spelling, reading.spelling))),
    entries.filter(({ form }) => loanForms.includes(form)),
    entries.filter(({ reading }) => word.readings.some((it) => isTypoOf(it.even, reading.even))),
    entries.filter(({ reading }) => word.readings.some((it) => isTypoOf(it.sound, reading.sound))),
  ];
  const best = kinds.find((kind) => kind.length > 0) ?? [];
  return firstFew(best.map(({ reading }) => reading));
}

const LETTERS = Array.from("abcdefghijklmnopqrstuvwxyz");

/** Every spelling of six letters or more that one typo could have turned into this one. */
function originsOf(typed: string): string[] {
  const origins = Array.from(`${typed} `).flatMap((_, at) => {
    const [head, letter, tail] = [typed.slice(0, at), typed.charAt(at), typed.slice(at + 1)];
    const withAnother = LETTERS.flatMap((other) => [head + other + tail, head + other + letter + tail]);
    return [head + tail, head + tail.charAt(0) + letter + tail.slice(1), ...withAnother];
  });
  return origins.filter((origin) => origin.length >= 6);
}

/** For a typo in a spelling that no product has: some hundred guesses, so it is the last resort. */
async function guessBySound(ctx: Context, { typed }: Word): Promise<Reading[]> {
  if (!/^[a-z]{5,16}$/.test(typed)) return [];
  const sounds = new Set(originsOf(typed).map(soundOf));
  const rows = await readEntries(ctx.db).execute({ forms: [...sounds] });
  return firstFew(rows.map(({ spelling }) => readingOf(spelling)).filter(({ sound }) => sounds.has(sound)));
}

/** The words with what may have been meant as further readings. While any word is unknown, known ones are left alone. */
export async function withCorrections(ctx: Context, words: Word[]): Promise<Word[]> {
  const rows = await readEntries(ctx.db).execute({ forms: words.flatMap(formsOf) });
  const entries = rows.map(({ form, spelling }) => ({ form, reading: readingOf(spelling) }));
  const soundsLike = (word: Word, other: Reading) => word.readings.some(({ sound }) => sound === other.sound);
  const unknown = words.filter(
    (word) => word.readings.some(isCorrectable) && !entries.some(({ reading }) => soundsLike(word, reading)),
  );

  return Promise.all(
    words.map(async (word) => {
      if (unknown.length > 0 && !unknown.includes(word)) return word;
      const near = likeliest(
        word,
        entries.filter(({ reading }) => !soundsLike(word, reading)),
      );
      const meant = near.length === 0 && word === unknown[0] ? await guessBySound(ctx, word) : near;
      return { ...word, readings: [...meant, ...word.readings] };
    }),
  );
}
