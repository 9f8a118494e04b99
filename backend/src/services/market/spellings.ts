import { toLatinDigits } from "@hub/contract/digits";
import Sanscript from "@indic-transliteration/sanscript";

const GUJARATI_TO_DEVANAGARI = 0x180;

export type Rule = readonly [RegExp, string];

export const rewrite = (word: string, rules: readonly Rule[]) =>
  rules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);

/** Lower-case words and numbers, without Latin accents. `500g` is two; `Baa's` is one. */
export const splitWords = (text: string): string[] =>
  toLatinDigits(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\ufe00-\ufe0f]|\p{Cf}|['’]/gu, "")
    .match(/\d{1,20}|\p{L}[\p{L}\p{M}]{0,23}/gu) ?? [];

export const isIndic = (word: string) => /[\p{Script=Devanagari}\p{Script=Gujarati}]/u.test(word);

/** Signs that Sanskrit lacks, and with it the transliterator. */
const MODERN_SIGNS: Rule[] = [
  [/\u093c/g, ""],
  [/\u0901/g, "\u0902"],
  [/\u0949/g, "\u094b"],
  [/\u0945/g, "\u0947"],
  [/ऑ/g, "ओ"],
  [/ऍ/g, "ए"],
  [/ळ/g, "ल"],
];

/** Between vowels ड is a flap, which is written d or r in Latin letters. */
const FLAP = /(?<=[^\u094d\u0902])[डढ](?!\u094d)/g;

const VOWEL = "[aāiīuūeoṛ]";
const CONSONANT = "[^aāiīuūeoṛṃ]h?";

const IAST_TO_EVERYDAY: Rule[] = [
  // The inherent vowel is silent at the end of a word, and between two single consonants that have vowels beyond.
  [new RegExp(`(?<=${VOWEL}.+)(?<![iī]y|${CONSONANT}[ryv])a$`), ""],
  [new RegExp(`(?<=${VOWEL}ṃ?${CONSONANT})a(?=${CONSONANT}(?!a${CONSONANT}${VOWEL})${VOWEL})`, "g"), ""],
  [/jñ/g, "gy"],
  [/c/g, "ch"],
  [/[śṣ]/g, "sh"],
  [/ṛ/g, "ri"],
  [/ṃ(?=[pbm]|$)/g, "m"],
  [/ṃ/g, "n"],
];

const romanise = (devanagari: string) =>
  rewrite(Sanscript.t(devanagari, "devanagari", "iast"), IAST_TO_EVERYDAY)
    .normalize("NFD")
    .replace(/[^a-z]/g, "");

/** An English word's silent e, as in cake and rice, which Indic letters write as it sounds. */
const SILENT_E: Rule[] = [
  [/ce$/, "se"],
  [/ge$/, "je"],
  [/(?<![aeiou])a([^aeiou])e$/, "e$1"],
  [/(?<![aeiou])i([^aeiou])e$/, "ai$1"],
  [/(?<=[aeiou].*[^aeiou])le$/, "al"],
  [/(?<=[aeiou].*[^aeiou])e$/, ""],
];

/** The word in everyday Latin letters: one spelling, or two where it can be read in two ways. */
export function spellingsOf(word: string): string[] {
  if (!isIndic(word)) return [...new Set([word, rewrite(word, SILENT_E)])];
  const devanagari = rewrite(
    word.replace(/\p{Script=Gujarati}/gu, (letter) =>
      String.fromCharCode(letter.charCodeAt(0) - GUJARATI_TO_DEVANAGARI),
    ),
    MODERN_SIGNS,
  );
  return [...new Set([devanagari, devanagari.replace(FLAP, "र")])].map((reading) => romanise(reading) || word);
}
