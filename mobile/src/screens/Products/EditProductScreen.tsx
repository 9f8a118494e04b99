import type { Product } from "@hub/contract/products";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import DocumentDuplicateIcon from "react-native-heroicons/outline/DocumentDuplicateIcon";
import TrashIcon from "react-native-heroicons/outline/TrashIcon";
import { useDeleteProduct, useOwnProduct, useUpdateProduct } from "../../api/products.api";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { changesOf, useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { showToast } from "../../store/toast.store";
import { confirmDeleting } from "./BulkActions";
import { ProductFailure } from "./LimitNotice";
import { ProductFields, productForm, typedProduct, withUploadedPhotos } from "./ProductFields";

function ProductEditor({ product }: { product: Product }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [opened] = useState(product);
  const form = useSchemaForm(productForm, typedProduct(opened));
  const update = useUpdateProduct();
  const remove = useDeleteProduct();
  const leave = useLeaveGuard(form.edited);
  const params = { id: opened.id };

  const save = form.submit(async (values) => {
    await update.run({ params, body: changesOf(opened, await withUploadedPhotos(values)) });
    showToast(t("common.saved"));
    leave();
  });

  async function deleteProduct() {
    if (!(await confirmDeleting(1))) return;
    remove.fire({ params }, () => {
      showToast(t("products.deleted", { count: 1 }));
      leave(() => navigation.popTo("MyStore"));
    });
  }

  const footer = (
    <>
      <ProductFailure error={form.failure} />
      <Button writes label={t("common.save")} busy={form.busy} onPress={save} />
    </>
  );
  return (
    <Screen title={t("products.form.editTitle")} footer={footer}>
      <ProductFields control={form.control} />
      <Row wrap gap="sm">
        <Button
          grow
          icon={DocumentDuplicateIcon}
          kind="secondary"
          label={t("products.form.duplicate")}
          onPress={() => navigation.replace("CopyProduct", params)}
        />
        <Button
          grow
          writes
          kind="danger"
          icon={TrashIcon}
          label={t("common.delete")}
          busy={remove.busy}
          onPress={deleteProduct}
        />
      </Row>
    </Screen>
  );
}

export default function EditProductScreen() {
  const { t } = useTranslation();
  const query = useOwnProduct(useParams<"EditProduct">().id);
  // The form starts from the first data that it sees, which must not be an old copy.
  const fresh = { ...query, data: query.isFetching && !query.isFetchedAfterMount ? undefined : query.data };
  return (
    <QueryScreen title={t("products.form.editTitle")} query={fresh}>
      {(product) => <ProductEditor product={product} />}
    </QueryScreen>
  );
}
