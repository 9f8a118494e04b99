import { ADULT_AGE, ageOn } from "@hub/contract/age";
import { blankAsNull, typedNumber, wholeNumber } from "@hub/contract/fields";
import {
  GENDERS,
  matriProfileInput,
  MAX_PROFILE_PHOTOS,
  PROFILE_AUTHORS,
  type OwnMatriProfile,
} from "@hub/contract/matrimonial";
import { formatPhone } from "@hub/contract/phone";
import { problem } from "@hub/contract/problems";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { useOwnMatriProfile, useSaveMatriProfile } from "../../api/matrimonial.api";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { QueryScreen } from "../../components/QueryScreen";
import { communityDate } from "../../format/dates";
import { formatCity } from "../../format/places";
import { FormChoice, FormCity, FormDate, FormPhotos, FormText } from "../../forms/FormFields";
import { FormScreen } from "../../forms/FormScreen";
import { photosField, uploadPhotos } from "../../forms/photo-uploads";
import { useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { inCentimetres, inFeet, sectName, SECTS } from "./profile-words";

const { shape } = matriProfileInput;
const schema = matriProfileInput.omit({ heightCm: true }).extend({
  gender: z.string().pipe(shape.gender),
  createdBy: z.string().pipe(shape.createdBy),
  dob: shape.dob.refine((dob) => ageOn(communityDate(), dob) >= ADULT_AGE, problem("tooYoung", ADULT_AGE)),
  feet: typedNumber(wholeNumber(3, 7)),
  inches: blankAsNull(typedNumber(wholeNumber(0, 11))),
  about: shape.about.unwrap(),
  photoUrls: photosField,
});

const typedValuesOf = (own: OwnMatriProfile | null) => ({
  createdBy: own?.createdBy ?? "self",
  gender: own?.gender ?? "",
  dob: own?.dob ?? "",
  feet: own ? String(inFeet(own.heightCm).feet) : "",
  inches: own ? String(inFeet(own.heightCm).inches) : "",
  education: own?.education ?? "",
  occupation: own?.occupation ?? "",
  city: own ? formatCity(own.city) : "",
  sect: own?.sect ?? "",
  about: own?.about ?? "",
  photoUrls: own?.photoUrls ?? [],
  contactPhone: own ? formatPhone(own.contactPhone) : "",
});

function ProfileEditor({ own }: { own: OwnMatriProfile | null }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, typedValuesOf(own));
  const { control } = form;
  const saveProfile = useSaveMatriProfile();
  const leave = useLeaveGuard(form.edited);
  const sects = new Set([...SECTS, ...(own ? [own.sect] : [])]);

  const save = form.submit(async ({ photoUrls, feet, inches, ...details }) => {
    const heightCm = inCentimetres(feet, inches ?? 0, own?.heightCm);
    await saveProfile.run({ body: { ...details, heightCm, photoUrls: await uploadPhotos(photoUrls, "matrimonial") } });
    leave();
  });

  return (
    <FormScreen
      title={t("matrimonial.form.title")}
      form={form}
      onSave={save}
      saveLabel={own && own.status !== "rejected" ? undefined : t("matrimonial.form.send")}
    >
      {own && own.status !== "rejected" && <Notice text={t("matrimonial.form.reviewAgain")} />}
      <FormChoice
        control={control}
        name="createdBy"
        label={t("matrimonial.fields.createdBy")}
        hint={t("matrimonial.form.authorHint")}
        options={PROFILE_AUTHORS.map((value) => ({ value, label: t(`matrimonial.authors.${value}`) }))}
      />
      <FormChoice
        control={control}
        name="gender"
        label={t("matrimonial.fields.gender")}
        options={GENDERS.map((value) => ({ value, label: t(`matrimonial.genders.${value}`) }))}
      />
      <FormDate control={control} name="dob" label={t("profile.dob")} hint={t("matrimonial.form.dobHint")} />
      <Row style={styles.height}>
        {(["feet", "inches"] as const).map((name) => (
          <Column key={name} grow>
            <FormText control={control} name={name} label={t(`matrimonial.form.${name}`)} inputMode="numeric" />
          </Column>
        ))}
      </Row>
      <FormText control={control} name="education" label={t("matrimonial.fields.education")} />
      <FormText control={control} name="occupation" label={t("matrimonial.fields.occupation")} />
      <FormCity control={control} name="city" label={t("common.city")} />
      <FormChoice
        control={control}
        name="sect"
        label={t("matrimonial.fields.sect")}
        options={[...sects].map((value) => ({ value, label: sectName(value) }))}
      />
      <FormText
        control={control}
        name="about"
        label={t("matrimonial.form.about")}
        hint={t("matrimonial.form.aboutHint")}
        multiline
      />
      <FormPhotos
        control={control}
        name="photoUrls"
        label={t("matrimonial.form.photos", { max: MAX_PROFILE_PHOTOS })}
        hint={t("matrimonial.form.photosHint")}
        max={MAX_PROFILE_PHOTOS}
      />
      <FormText
        control={control}
        name="contactPhone"
        label={t("matrimonial.fields.contactPhone")}
        hint={t("matrimonial.form.phoneHint")}
        inputMode="tel"
      />
    </FormScreen>
  );
}

export default function EditMatriProfileScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("matrimonial.form.title")} query={useOwnMatriProfile()}>
      {(own) => <ProfileEditor own={own} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ height: { alignItems: "flex-start" } });
