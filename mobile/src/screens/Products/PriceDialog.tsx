import type { Product } from "@hub/contract/products";
import { useTranslation } from "react-i18next";
import { showInLists, useQuickEdit } from "../../api/products.api";
import { FormDialog } from "../../forms/FormDialog";
import { FormText } from "../../forms/FormFields";
import { changesOf, useSchemaForm } from "../../forms/use-form";
import { priceForm, typedPrices } from "./ProductFields";

export function PriceDialog({ product, onClose }: { product: Product; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(priceForm, typedPrices(product));
  const edit = useQuickEdit();

  const save = form.submit(async (prices) => {
    showInLists(await edit.run({ params: { id: product.id }, body: changesOf(product, prices) }));
    onClose();
  });

  return (
    <FormDialog title={product.name} form={form} onSave={save} onClose={onClose}>
      <FormText
        control={form.control}
        name="priceMinor"
        label={t("products.form.price")}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
      />
      <FormText control={form.control} name="mrpMinor" label={t("products.form.mrp")} inputMode="decimal" />
    </FormDialog>
  );
}
