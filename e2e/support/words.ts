import { createRequire } from "node:module";
import i18next from "i18next";

// The app's package is CommonJS to Node.
const require = createRequire(import.meta.url);

export const TEXTS = Object.fromEntries(
  ["en", "hi", "gu"].map((language) => [language, require(`../../mobile/src/i18n/${language}`)[language]]),
);

await i18next.init({ interpolation: { escapeValue: false } });
for (const [language, texts] of Object.entries(TEXTS)) i18next.addResourceBundle(language, "translation", texts);

/** The app's `t`, for finding controls in any language. */
export const wordsIn = (language) => i18next.getFixedT(language);
