import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useCreateProduct } from "../../api/products.api";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { Screen } from "../../components/Screen";
import { useDraft } from "../../forms/use-draft";
import { useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { showToast } from "../../store/toast.store";
import { ProductFailure } from "./LimitNotice";
import { ProductFields, productForm, typedProduct, withUploadedPhotos, type TypedProduct } from "./ProductFields";

interface Props {
  title: string;
  storeId: string;
  draftName: string;
  initial?: TypedProduct;
}

export function AddProductForm({ title, storeId, draftName, initial = typedProduct() }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(productForm, initial);
  const create = useCreateProduct();
  const leave = useLeaveGuard(form.edited);
  const discardDraft = useDraft(draftName, form);

  // The draft is for a phone that closes the app while its camera is open. An owner who leaves has been asked.
  const onLeft = useEffectEvent(discardDraft);
  useEffect(() => () => void onLeft(), []);

  const saveThen = (next: () => void) =>
    form.submit(async (values) => {
      const { name } = await create.run({ params: { id: storeId }, body: await withUploadedPhotos(values) });
      await discardDraft();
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
      <Row wrap gap="sm">
        <Button
          grow
          writes
          kind="secondary"
          label={t("products.form.saveAndAdd")}
          disabled={form.busy}
          onPress={saveThen(startAnother)}
        />
        <Button grow writes label={t("common.save")} busy={form.busy} onPress={saveThen(leave)} />
      </Row>
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <ProductFields control={form.control} />
    </Screen>
  );
}
