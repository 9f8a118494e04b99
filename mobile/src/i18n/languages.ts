import i18next from "i18next";

/** Each under its own name, so that anyone finds theirs. */
export const LANGUAGE_NAMES = { en: "English", hi: "हिन्दी", gu: "ગુજરાતી" } as const;
export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const currentLanguage = () => LANGUAGES.find((language) => language === i18next.language) ?? "en";

/** The same keys as the English texts, each with its own words. */
export type Translated<Texts> = { [Key in keyof Texts]: Texts[Key] extends string ? string : Translated<Texts[Key]> };
