import { useTranslation } from "react-i18next";
import { useQuotes } from "../../api/dharma.api";
import { RecordList } from "../Admin/records/RecordList";
import { languageName } from "./dharma-options";

export default function AdminQuotesScreen() {
  const { t } = useTranslation();
  return (
    <RecordList
      title={t("directory.quotes.title")}
      addLabel={t("directory.quotes.add")}
      editor="EditQuote"
      pages={useQuotes()}
      summarise={({ text, source, language }) => [text, source ?? languageName(language)]}
    />
  );
}
