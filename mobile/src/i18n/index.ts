import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { declareLanguage } from "../device/reading";
import type { en } from "./en";
import { general } from "./en/general";
import { LANGUAGES, type Language } from "./languages";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LANGUAGE_KEY = "language";

const LOADERS = {
  en: async () => (await import("./en")).en,
  hi: async () => (await import("./hi")).hi,
  gu: async () => (await import("./gu")).gu,
};

void i18next.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  // Enough to report a failure, should the language itself not load.
  resources: { en: { translation: { ...general } } },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

async function showLanguage(language: Language): Promise<void> {
  i18next.addResourceBundle(language, "translation", await LOADERS[language]());
  await i18next.changeLanguage(language);
  declareLanguage(language);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await showLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}

/** The member's choice, else the first of the device's languages that we have. */
export async function startTranslations(): Promise<void> {
  const wanted = [await AsyncStorage.getItem(LANGUAGE_KEY), ...getLocales().map(({ languageCode }) => languageCode)];
  await showLanguage(wanted.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? "en");
}
