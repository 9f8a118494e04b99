import { useTranslation } from "react-i18next";
import { chooseLanguage } from "../i18n";
import { currentLanguage, LANGUAGE_NAMES, LANGUAGES } from "../i18n/languages";
import { Choices } from "./Chips";

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoices() {
  const { t } = useTranslation();
  return <Choices label={t("common.language")} options={OPTIONS} value={currentLanguage()} onChange={chooseLanguage} />;
}
