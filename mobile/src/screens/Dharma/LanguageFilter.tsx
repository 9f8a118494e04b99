import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Chip, Choices } from "../../components/Chips";
import { Dialog } from "../../components/Dialog";
import { chooseReading, useReading } from "../../store/reading.store";
import { LANGUAGE_OPTIONS, languageName } from "./dharma-options";

const ALL = "all";

/** The app's own language until the member chooses. Undefined means every language. */
export function useListedLanguage(): string | undefined {
  const { i18n } = useTranslation();
  const language = useReading((reading) => reading.language) ?? i18n.language;
  return language === ALL ? undefined : language;
}

export function LanguageFilter() {
  const { t } = useTranslation();
  const language = useListedLanguage();
  const [choosing, setChoosing] = useState(false);
  const all = t("directory.dharma.allLanguages");

  function choose(chosen: string) {
    setChoosing(false);
    chooseReading({ language: chosen });
  }

  return (
    <>
      <Chip label={`${language ? languageName(language) : all} ▾`} onPress={() => setChoosing(true)} />
      {choosing && (
        <Dialog title={t("directory.dharma.languageQuestion")} onClose={() => setChoosing(false)}>
          <Choices
            label={t("common.language")}
            options={[...LANGUAGE_OPTIONS, { value: ALL, label: all }]}
            value={language ?? ALL}
            onChange={choose}
          />
          <Button kind="plain" label={t("common.cancel")} onPress={() => setChoosing(false)} />
        </Dialog>
      )}
    </>
  );
}

/** Ends a list in one language, since a text may exist only in another. */
export function AllLanguagesButton() {
  const { t } = useTranslation();
  if (!useListedLanguage()) return null;
  return (
    <Button
      kind="plain"
      label={t("directory.dharma.showAllLanguages")}
      onPress={() => chooseReading({ language: ALL })}
    />
  );
}
