import { ANUPURVI, ANUPURVI_TABLES } from "./anupurvi";
import { KNOWLEDGE } from "./knowledge";
import { inScriptOf, LANGUAGES, type Language } from "./languages";
import { QUOTES } from "./quotes";
import { TEXTS } from "./texts";

/** Leaves room for an admin's texts between ours. */
const SORT_STEP = 10;

const MEANING = { en: "Meaning", hi: "भावार्थ", gu: "ભાવાર્થ" };
const CHECKED_AGAINST = { en: "Checked against", hi: "पाठ-मिलान", gu: "પાઠ-મેળવણી" };

const contentIn = (language: Language) => [
  ...KNOWLEDGE.map(({ title, body }) => ({ kind: "knowledge" as const, title: title[language], body: body[language] })),
  ...TEXTS.map(({ kind, title, original, meaning, tradition, checkedAgainst }) => ({
    kind,
    title: title[language],
    body: `${inScriptOf(language, original)}\n\n${MEANING[language]}:\n${meaning[language]}`,
    source: `${tradition[language]}\n${CHECKED_AGAINST[language]}: ${checkedAgainst}`,
  })),
  {
    kind: "anupurvi" as const,
    title: ANUPURVI.title[language],
    body: `${ANUPURVI.guide[language]}\n\n${ANUPURVI_TABLES}`,
    source: ANUPURVI.source[language],
  },
];

export const STARTER_CONTENT = LANGUAGES.flatMap((language) =>
  contentIn(language).map((item, index) => ({ ...item, language, sort: (index + 1) * SORT_STEP })),
);

// The gallery shows the newest first, so English is loaded last.
export const STARTER_QUOTES = QUOTES.flatMap(({ text, source }) =>
  [...LANGUAGES].reverse().map((language) => ({ text: text[language], source: source[language], language })),
);
