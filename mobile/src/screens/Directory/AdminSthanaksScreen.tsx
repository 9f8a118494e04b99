import { useTranslation } from "react-i18next";
import { useSthanaks } from "../../api/directory.api";
import { formatCity } from "../../format/places";
import { RecordList } from "../Admin/records/RecordList";

export default function AdminSthanaksScreen() {
  const { t } = useTranslation();
  const query = useSthanaks();
  return (
    <RecordList
      title={t("directory.sthanaks.title")}
      addLabel={t("directory.sthanaks.add")}
      editor="EditSthanak"
      pages={{ ...query, items: query.data }}
      summarise={({ name, city }) => [name, formatCity(city)]}
    />
  );
}
