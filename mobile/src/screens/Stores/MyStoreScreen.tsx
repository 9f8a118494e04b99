import type { OwnStore } from "@hub/contract/stores";
import { useTranslation } from "react-i18next";
import { InsightsCard } from "../Market/InsightsCard";
import { ProductManager } from "../Products/ProductManager";
import { WithMyStore } from "./StoreGates";
import { StoreNotice } from "./StoreNotice";
import { StoreSummary } from "./StoreSummary";
import { StoreTools } from "./StoreTools";

function Overview({ store }: { store: OwnStore }) {
  return (
    <>
      <StoreNotice store={store} />
      <StoreSummary store={store}>
        <StoreTools storeId={store.id} />
      </StoreSummary>
      {store.expiresAt && store.productCount > 0 && <InsightsCard storeId={store.id} />}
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
