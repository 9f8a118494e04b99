import Sanscript from "@indic-transliteration/sanscript";

export const LANGUAGES = ["en", "hi", "gu"] as const;
export type Language = (typeof LANGUAGES)[number];
export type InEachLanguage = Record<Language, string>;

/** The everyday spelling, without diacritics: `Namo arihantanam`. */
const romanise = (devanagari: string) =>
  Sanscript.t(devanagari.replace(/ [।॥]/g, "."), "devanagari", "iast")
    .replace(/ṃ(?=[kgcjṭḍtds])/g, "n")
    .replaceAll("c", "ch")
    .replaceAll("ś", "sh")
    .normalize("NFD")
    .replace(/\p{Mark}/gu, "")
    .replace(/^\p{Letter}/gmu, (first) => first.toUpperCase());

/** An original is typed once, in Devanagari, so the three scripts cannot differ. */
export const inScriptOf = (language: Language, devanagari: string) =>
  ({ en: romanise(devanagari), hi: devanagari, gu: Sanscript.t(devanagari, "devanagari", "gujarati") })[language];
