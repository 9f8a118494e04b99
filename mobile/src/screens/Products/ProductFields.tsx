import { blankAsNull } from "@hub/contract/fields";
import { plainRupees, typedRupees } from "@hub/contract/money";
import { problem } from "@hub/contract/problems";
import { MAX_PRODUCT_PHOTOS, mrpCoversPrice, productText, type Product } from "@hub/contract/products";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { Column, Row } from "../../components/Layout";
import { FormPhotos, FormSwitch, FormText } from "../../forms/FormFields";
import { photosField, uploadPhotos } from "../../forms/photo-uploads";
import { useTextGrowth } from "../../theme/typography";

const prices = z.object({ priceMinor: typedRupees, mrpMinor: blankAsNull(typedRupees) });
const MRP_RULE = { error: problem("mrpBelowPrice"), path: ["mrpMinor"] };

export const priceForm = prices.refine(mrpCoversPrice, MRP_RULE);

export const productForm = prices
  .extend({ ...productText, imageUrls: photosField, inStock: z.boolean(), hidden: z.boolean() })
  .refine(mrpCoversPrice, MRP_RULE);

export type TypedProduct = z.input<typeof productForm>;
type ValidProduct = z.output<typeof productForm>;

export const typedPrices = (product?: Product) => ({
  priceMinor: product ? plainRupees(product.priceMinor) : "",
  mrpMinor: product?.mrpMinor ? plainRupees(product.mrpMinor) : "",
});

export const typedProduct = (product?: Product): TypedProduct => ({
  ...typedPrices(product),
  name: product?.name ?? "",
  unit: product?.unit ?? "",
  sku: product?.sku ?? "",
  description: product?.description ?? "",
  imageUrls: product?.imageUrls ?? [],
  inStock: product?.inStock ?? true,
  hidden: product?.hidden ?? false,
});

export const withUploadedPhotos = async (values: ValidProduct) => ({
  ...values,
  imageUrls: await uploadPhotos(values.imageUrls, "product"),
});

const NARROWEST_PRICE = 140;

export function ProductFields({ control }: { control: Control<TypedProduct, unknown, ValidProduct> }) {
  const { t } = useTranslation();
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_PRICE * useTextGrowth() };
  return (
    <>
      <FormPhotos
        control={control}
        name="imageUrls"
        label={t("products.form.photos", { max: MAX_PRODUCT_PHOTOS })}
        max={MAX_PRODUCT_PHOTOS}
      />
      <FormText control={control} name="name" label={t("products.form.name")} />
      <Row wrap style={styles.prices}>
        <Column style={half}>
          <FormText control={control} name="priceMinor" label={t("products.form.price")} inputMode="decimal" />
        </Column>
        <Column style={half}>
          <FormText control={control} name="mrpMinor" label={t("products.form.mrp")} inputMode="decimal" />
        </Column>
      </Row>
      <FormText
        control={control}
        name="unit"
        label={t("products.form.unit")}
        hint={t("products.form.unitHint")}
        autoCapitalize="none"
      />
      <FormText control={control} name="description" label={t("products.form.description")} multiline />
      <FormText
        control={control}
        name="sku"
        label={t("products.form.sku")}
        hint={t("products.form.skuHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormSwitch control={control} name="inStock" label={t("products.states.inStock")} />
      <FormSwitch
        control={control}
        name="hidden"
        label={t("products.states.hidden")}
        hint={t("products.form.hiddenHint")}
      />
    </>
  );
}

const styles = StyleSheet.create({ prices: { alignItems: "flex-start" } });
