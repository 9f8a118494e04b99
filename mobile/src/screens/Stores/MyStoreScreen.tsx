import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";

export default function MyStoreScreen() {
  const { t } = useTranslation();
  return <Screen title={t("stores.myStore")} />;
}
