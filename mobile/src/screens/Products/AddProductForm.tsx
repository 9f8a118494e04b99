import { useTranslation } from "react-i18next";
import { useCreateProduct } from "../../api/products.api";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { showToast } from "../../store/toast.store";
import { ProductFailure } from "./LimitNotice";
import { ProductFields, productForm, typedProduct, withUploadedPhotos, type TypedProduct } from "./ProductFields";

interface Props {
  title: string;
  storeId: string;
  initial?: TypedProduct;
}

export function AddProductForm({ title, storeId, initial = typedProduct() }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(productForm, initial);
  const create = useCreateProduct();
  const leave = useLeaveGuard(form.edited);

  const saveThen = (next: () => void) =>
    form.submit(async (values) => {
      const { name } = await create.run({ params: { id: storeId }, body: await withUploadedPhotos(values) });
      showToast(t("products.form.added", { name }));
      next();
    });

  function startAnother() {
    form.reset(typedProduct());
    // The fields are attached again only after the reset has been drawn.
    requestAnimationFrame(() => form.setFocus("name"));
  }

  const footer = (
    <>
      <ProductFailure error={form.failure} />
      <Button writes label={t("common.save")} busy={form.busy} onPress={saveThen(leave)} />
      <Button
        writes
        kind="plain"
        label={t("products.form.saveAndAdd")}
        disabled={form.busy}
        onPress={saveThen(startAnother)}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ProductFields control={form.control} />
    </Screen>
  );
}
