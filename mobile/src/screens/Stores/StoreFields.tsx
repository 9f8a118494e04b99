import { blankAsNull } from "@hub/contract/fields";
import { formatPhone } from "@hub/contract/phone";
import { STORE_CATEGORIES, storeDetails, website, type Store } from "@hub/contract/stores";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { formatCity } from "../../format/places";
import { FormChoice, FormCity, FormPhotos, FormText } from "../../forms/FormFields";
import { asPhotos, photosField, uploadOnePhoto } from "../../forms/photo-uploads";
import { useSchemaForm } from "../../forms/use-form";

const schema = storeDetails.extend({
  category: z.string().pipe(storeDetails.shape.category),
  website: blankAsNull(website),
  logoUrl: photosField,
});

export const useStoreForm = (store: Partial<Store>) =>
  useSchemaForm(schema, {
    name: store.name ?? "",
    category: store.category ?? "",
    city: formatCity(store.city ?? ""),
    description: store.description ?? "",
    phone: formatPhone(store.phone ?? ""),
    website: store.website ?? "",
    logoUrl: asPhotos(store.logoUrl),
  });

export const withUploadedLogo = async (values: z.output<typeof schema>) => ({
  ...values,
  logoUrl: await uploadOnePhoto(values.logoUrl, "logo"),
});

export function StoreFields({ control }: Pick<ReturnType<typeof useStoreForm>, "control">) {
  const { t } = useTranslation();
  const categories = STORE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));
  return (
    <>
      <FormText control={control} name="name" label={t("stores.form.name")} autoCapitalize="words" />
      <FormChoice control={control} name="category" label={t("stores.form.category")} options={categories} />
      <FormCity control={control} name="city" label={t("common.city")} />
      <FormText
        control={control}
        name="description"
        label={t("stores.form.description")}
        hint={t("stores.form.descriptionHint")}
        multiline
      />
      <FormText
        control={control}
        name="phone"
        label={t("common.phone")}
        hint={t("stores.form.phoneHint")}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormText
        control={control}
        name="website"
        label={t("stores.form.website")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormPhotos control={control} name="logoUrl" label={t("stores.form.logo")} max={1} />
    </>
  );
}

export function Guidelines() {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="heading">{t("stores.guidelines.title")}</AppText>
      <AppText>{t("stores.guidelines.goods")}</AppText>
      <AppText>{t("stores.guidelines.honesty")}</AppText>
      <AppText>{t("stores.guidelines.reports")}</AppText>
    </Card>
  );
}
