import { splitWords } from "./spellings";
import { soundOf, type Reading, type Word } from "./word-keys";

const PHRASE_WORDS = 3;
const SHORTEST_SOUND_PREFIX = 4;
const STEM_LETTERS = 3;

const unique = <Item>(items: Item[]) => [...new Set(items)];

/** Terms hold letters, digits and our own marks, so quoting is all that they need. */
const lexeme = (term: string) => `'${term}'`;
const soundKey = ({ sound }: Reading) => `=${sound}`;

/** The words in their first reading, then in their second, and so on. */
function readAloud(words: Word[]): Reading[][] {
  const ways = Math.max(0, ...words.map(({ readings }) => readings.length));
  return Array.from({ length: ways }, (_, way) => words.flatMap(({ readings }) => readings[way] ?? readings[0] ?? []));
}

const nameAsTyped = (words: Word[]) => `"${words.map(({ typed }) => typed).join(" ")}`;

/** Spaces are left out, so that Kaju Katli is also Kajukatli. */
const nameBySound = (readings: Reading[]) => `=${soundOf(readings.map(({ spelling }) => spelling).join(""))}`;

const phrasesOf = (readings: Reading[]) => [
  readings.map(({ spelling }) => spelling).join(" "),
  readings.map(({ even }) => even).join(" "),
];

/** A tsvector of the whole name, and of the phrase that begins at each of its words. */
export function phraseVector(name: Word[]): string {
  const terms = readAloud(name).flatMap((readings) => [
    nameBySound(readings),
    ...readings.flatMap((_, first) => phrasesOf(readings.slice(first, first + PHRASE_WORDS))),
  ]);
  return unique([nameAsTyped(name), ...terms])
    .map(lexeme)
    .join(" ");
}

/** The index can skip through a whole key's products, but reads all those of a beginning. */
const stemKey = (start: string) => `^${[...start].slice(0, STEM_LETTERS).join("")}`;

const nameKeys = (reading: Reading) => [soundKey(reading), ...reading.starts, ...reading.starts.map(stemKey)];

/** A mark of its own lets a search of names pass over the many descriptions that hold a word. */
const descriptionKey = ({ sound }: Reading) => `~${sound}`;

const FIELDS = {
  name: { position: "1A", keysOf: nameKeys },
  description: { position: "2B", keysOf: descriptionKey },
  store: { position: "3C", keysOf: nameKeys },
};

type Field = keyof typeof FIELDS;

const vectorOf = (keys: string[], field: Field) =>
  unique(keys)
    .map((key) => `${lexeme(key)}:${FIELDS[field].position} `)
    .join("");

/** A tsvector of one field's words. */
export function keyVector(words: Word[], field: Field): string {
  const keys = words.flatMap(({ readings }) => readings.flatMap<string>(FIELDS[field].keysOf));
  return vectorOf(keys, field);
}

export interface StoreTraits {
  city: string;
  category: string;
}

/** These only narrow a look-up: each hit's store is still compared with the filters. */
const traitKeys = ({ city, category }: StoreTraits) => [
  ...splitWords(city).map((word) => `@${word}`),
  ...(category ? [`#${category}`] : []),
];

export const traitVector = (store: StoreTraits) => vectorOf(traitKeys(store), "store");

/** A tsquery for all the words, the last of which may be unfinished. When `loose`, any of them may be. */
export function keyQuery(words: Word[], { loose = false, namesOnly = false, byStem = false } = {}): string {
  const weight = namesOnly ? "A" : "";
  const beginning = (start: string) =>
    byStem && [...start].length >= STEM_LETTERS ? lexeme(stemKey(start)) : `${lexeme(start)}:*${weight}`;
  const wordQueries = words.map(({ readings }, place) => {
    const unfinished = loose || place === words.length - 1;
    const keys = readings.flatMap((reading) => {
      const ending = loose && reading.sound.length >= SHORTEST_SOUND_PREFIX ? "*" : "";
      return [
        `${lexeme(soundKey(reading))}:${ending}${weight}`,
        ...(namesOnly ? [] : [`${lexeme(descriptionKey(reading))}:${ending}`]),
        ...(unfinished ? reading.starts.map(beginning) : []),
      ];
    });
    return `(${unique(keys).join("|")})`;
  });
  return wordQueries.join("&");
}

/** A wider query that is cheaper to look up. A stem alone would find too much. */
export const leadQuery = (words: Word[], loose: boolean, filters: StoreTraits) =>
  [keyQuery(words, { loose, byStem: words.length > 1 }), ...traitKeys(filters).map(lexeme)].join("&");

export interface PhraseRange {
  first: string;
  last: string;
  /** The same range as a tsquery. */
  query: string;
}

/** Where to look in `search_phrases`, best first: the very name, a name that sounds so, then a phrase within one. */
export function phraseRanges(words: Word[]): PhraseRange[] {
  const asked = readAloud(words);
  const orders = words.length === 2 ? [...asked, ...asked.map((readings) => [...readings].reverse())] : asked;
  const names = unique([nameAsTyped(words), ...orders.map(nameBySound)]);
  const starts = words.length > PHRASE_WORDS ? [] : unique(orders.flatMap(phrasesOf));
  return [
    ...names.map((name) => ({ first: name, last: name, query: lexeme(name) })),
    ...starts.map((start) => ({ first: start, last: `${start}\u{10ffff}`, query: `${lexeme(start)}:*` })),
  ];
}
