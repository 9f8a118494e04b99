import { CONTENT_KINDS } from "@hub/contract/dharma";
import { t } from "i18next";
import { LANGUAGE_NAMES, LANGUAGES } from "../../i18n/languages";

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export const languageName = (language: string) =>
  LANGUAGE_OPTIONS.find(({ value }) => value === language)?.label ?? language;

export const kindOptions = () => CONTENT_KINDS.map((value) => ({ value, label: t(`directory.dharma.kinds.${value}`) }));
