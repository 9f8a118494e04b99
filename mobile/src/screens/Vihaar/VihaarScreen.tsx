import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import { VihaarList } from "./VihaarList";

/** Where an alert leads. The Directory tab shows the same list. */
export default function VihaarScreen() {
  const { t } = useTranslation();
  return (
    <Screen list title={t("directory.vihaar.title")}>
      <VihaarList />
    </Screen>
  );
}
