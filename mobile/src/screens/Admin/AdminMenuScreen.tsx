import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { AreaMenu } from "../../navigation/AreaMenu";
import { SetupList } from "./SetupList";

export default function AdminMenuScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("me.admin")}>
      <SetupList />
      <Card look="menu">
        <AreaMenu place="admin" />
      </Card>
    </Screen>
  );
}
