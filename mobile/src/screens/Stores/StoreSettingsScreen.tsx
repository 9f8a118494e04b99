import { useTranslation } from "react-i18next";
import { useCanPurchase } from "../../api/stores.api";
import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { Guidelines } from "./StoreFields";
import { WithMyStore } from "./StoreGates";

export default function StoreSettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const canPurchase = useCanPurchase();
  const title = t("stores.settings");
  return (
    <WithMyStore title={title}>
      {({ id, status, lastPayment }) => (
        <Screen title={title}>
          <Card look="menu">
            <MenuRow label={t("stores.editDetails")} onPress={() => navigate("EditStore")} />
            {canPurchase && status !== "suspended" && lastPayment?.status !== "in_review" && (
              <MenuRow label={t("stores.changePlan")} onPress={() => navigate("ChangePlan")} />
            )}
            <MenuRow label={t("stores.history.withReceipts")} onPress={() => navigate("PaymentHistory")} />
            <MenuRow label={t("market.insights.title")} onPress={() => navigate("StoreInsights", { id })} />
          </Card>
          <Guidelines />
        </Screen>
      )}
    </WithMyStore>
  );
}
