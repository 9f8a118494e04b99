import { useTranslation } from "react-i18next";
import { WithMyStore } from "../Stores/StoreGates";
import { AddProductForm } from "./AddProductForm";

export default function NewProductScreen() {
  const { t } = useTranslation();
  const title = t("products.add");
  return (
    <WithMyStore title={title}>
      {(store) => <AddProductForm title={title} storeId={store.id} draftName="product" />}
    </WithMyStore>
  );
}
