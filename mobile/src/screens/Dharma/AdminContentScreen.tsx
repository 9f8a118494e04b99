import type { ContentKind } from "@hub/contract/dharma";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useContentTitles } from "../../api/dharma.api";
import { Choices } from "../../components/Chips";
import { RecordList } from "../Admin/records/RecordList";
import { kindOptions, languageName } from "./dharma-options";

export default function AdminContentScreen() {
  const { t } = useTranslation();
  const query = useContentTitles();
  const [shown, setShown] = useState<ContentKind>();
  const options = [{ value: undefined, label: t("common.all") }, ...kindOptions()];
  return (
    <RecordList
      title={t("directory.dharma.texts")}
      addLabel={t("directory.dharma.add")}
      editor="EditContent"
      header={
        <Choices scrolls label={t("directory.dharma.section")} options={options} value={shown} onChange={setShown} />
      }
      pages={{ ...query, items: query.data?.filter(({ kind }) => kind === (shown ?? kind)) }}
      summarise={({ title, kind, language }) => [
        title,
        `${t(`directory.dharma.kinds.${kind}`)} · ${languageName(language)}`,
      ]}
    />
  );
}
