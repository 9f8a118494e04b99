import type { OwnStore } from "@hub/contract/stores";
import { useTranslation } from "react-i18next";
import { useCanPurchase } from "../../api/stores.api";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chips";
import { Row } from "../../components/Layout";
import { useAppNavigation } from "../../navigation/hooks";
import { InsightsCard } from "../Market/InsightsCard";
import { ProductManager } from "../Products/ProductManager";
import { WithMyStore } from "./StoreGates";
import { StoreNotice } from "./StoreNotice";
import { StoreSummary } from "./StoreSummary";

function Overview({ store }: { store: OwnStore }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canChangePlan = useCanPurchase() && store.status !== "suspended" && store.lastPayment?.status !== "in_review";
  return (
    <>
      <StoreSummary store={store}>
        <Row wrap gap="sm">
          <Chip label={t("common.edit")} onPress={() => navigation.navigate("EditStore")} />
          {canChangePlan && <Chip label={t("stores.changePlan")} onPress={() => navigation.navigate("ChangePlan")} />}
          <Chip label={t("stores.history.title")} onPress={() => navigation.navigate("PaymentHistory")} />
        </Row>
      </StoreSummary>
      <StoreNotice store={store} />
      {store.expiresAt && <InsightsCard storeId={store.id} />}
      <Row wrap gap="sm">
        <Button
          grow
          kind="secondary"
          label={t("products.import.open")}
          onPress={() => navigation.navigate("ImportProducts")}
        />
        <Button
          grow
          kind="secondary"
          label={t("stores.shareStore")}
          onPress={() => navigation.navigate("ShareStore")}
        />
      </Row>
    </>
  );
}

export default function MyStoreScreen() {
  const { t } = useTranslation();
  return (
    <WithMyStore title={t("stores.myStore")}>
      {(store) => <ProductManager store={store} header={<Overview store={store} />} />}
    </WithMyStore>
  );
}
