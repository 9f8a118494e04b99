import { useTranslation } from "react-i18next";
import { useOwnProduct } from "../../api/products.api";
import { QueryScreen } from "../../components/QueryScreen";
import { useParams } from "../../navigation/hooks";
import { AddProductForm } from "./AddProductForm";
import { typedProduct } from "./ProductFields";

export default function CopyProductScreen() {
  const { t } = useTranslation();
  const title = t("products.form.copyTitle");
  return (
    <QueryScreen title={title} query={useOwnProduct(useParams<"CopyProduct">().id)}>
      {(product) => (
        <AddProductForm
          title={title}
          storeId={product.storeId}
          draftName={`copy.${product.id}`}
          initial={{ ...typedProduct(product), sku: "" }}
        />
      )}
    </QueryScreen>
  );
}
