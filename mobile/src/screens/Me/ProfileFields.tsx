import { profileInput, type Me } from "@hub/contract/members";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { FormCity, FormDate, FormPhotos, FormText } from "../../forms/FormFields";
import { asPhotos, photosField, uploadOnePhoto } from "../../forms/photo-uploads";
import { useSchemaForm } from "../../forms/use-form";

const schema = profileInput.extend({ photoUrl: photosField });

export const useProfileForm = (me?: Me) =>
  useSchemaForm(schema, {
    name: me?.name ?? "",
    city: me?.city ?? "",
    dob: me?.dob ?? "",
    photoUrl: asPhotos(me?.photoUrl),
  });

export const withUploadedPhoto = async (values: z.output<typeof schema>) => ({
  ...values,
  photoUrl: await uploadOnePhoto(values.photoUrl, "avatar"),
});

export function ProfileFields({ control }: Pick<ReturnType<typeof useProfileForm>, "control">) {
  const { t } = useTranslation();
  return (
    <>
      <FormText control={control} name="name" label={t("profile.name")} autoComplete="name" autoCapitalize="words" />
      <FormCity control={control} name="city" label={t("common.city")} />
      <FormDate control={control} name="dob" label={t("profile.dob")} hint={t("profile.dobHint")} />
      <FormPhotos control={control} name="photoUrl" label={t("profile.photo")} max={1} />
    </>
  );
}
