import { useTranslation } from "react-i18next";
import { useVihaar } from "../../api/vihaar.api";
import { RecordList } from "../Admin/records/RecordList";

export default function AdminVihaarScreen() {
  const { t } = useTranslation();
  return (
    <RecordList
      title={t("directory.vihaar.title")}
      addLabel={t("directory.vihaar.add")}
      editor="EditVihaar"
      pages={useVihaar()}
      summarise={({ title, currentPlace }) => [title, currentPlace]}
    />
  );
}
