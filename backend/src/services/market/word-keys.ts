import { LRUCache } from "lru-cache";
import { rewrite, spellingsOf, splitWords, type Rule } from "./spellings";

/** One way to write each sound. These rules look at neighbours only, so a word's start keeps its key's start. */
const EVEN: Rule[] = [
  [/x/g, "ks"],
  [/c(?=[eiy])/g, "s"],
  [/q|c(?!c?h)/g, "k"],
  [/ph/g, "f"],
  [/z/g, "j"],
  [/ee|ea|(?<=.)y/g, "i"],
  [/oo/g, "u"],
  [/oa|[ao]u|[ao]w(?![aeiou])/g, "o"],
  [/w/g, "v"],
  [/m(?=[pbf])/g, "n"],
  [/(?<=.[kgjtdbs]|.c|^ch)h+/g, ""],
  [/([a-z])\1+/g, "$1"],
];

/** After the first syllable, a short a is written or left out at will. */
const INNER_A = /(?<=[aeiou].*[^aeiou])a(?=[^aeiou])/g;

const VOWELS_BY_EAR: Rule[] = [
  [/^([kgcjtdbs])h/, "$1"],
  [/[ae]h[ae]?(?=[^aeiou])/, "ah"],
  [/(?<=[^aeiou])er$/, "ar"],
  [/^([^aeiou]*)ai(?=.)/, "$1e"],
  [INNER_A, ""],
  [/(?<=.{3}[^aeiou])a$/, ""],
];

/** Only for longer words: til and tel, or moong and mug, are different things. */
const LONG_WORDS: Rule[] = [
  [/e/g, "i"],
  [/o/g, "u"],
  [/(?<=[aiu])n(?=[^aiu])(?<=^(?=.{6}).*)/g, ""],
];

const consonantsOf = (key: string) => key.replace(/[aeiou]/g, "");

function soundOfEven(even: string): string {
  const short = rewrite(even, VOWELS_BY_EAR);
  return consonantsOf(short).length < 3 ? short : rewrite(short, LONG_WORDS);
}

export const soundOf = (spelling: string) => soundOfEven(rewrite(spelling, EVEN));

export interface Reading {
  spelling: string;
  even: string;
  /** The beginning of a word is matched against these. */
  starts: string[];
  /** Equal for the spellings of one word. Too loose to match a beginning against. */
  sound: string;
}

export interface Word {
  typed: string;
  readings: Reading[];
}

export function readingOf(spelling: string): Reading {
  const even = rewrite(spelling, EVEN);
  return {
    spelling,
    even,
    starts: [...new Set([spelling, even, even.replace(INNER_A, "")])],
    sound: soundOfEven(even),
  };
}

/** What is left of an English word in Indic letters, whose vowels follow the ear: cotton, कॉटन. */
export const skeletonOf = ({ sound }: Reading) => consonantsOf(sound).replace(/n(?=.)/g, "");

const knownWords = new LRUCache<string, Word>({
  max: 10_000,
  memoMethod: (typed) => ({ typed, readings: spellingsOf(typed).map(readingOf) }),
});

export const wordsOf = (text: string): Word[] => splitWords(text).map((typed) => knownWords.memo(typed));
