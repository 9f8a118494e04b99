import { benefitInput, benefitNumbers, DEFAULT_CODE_VALID_DAYS, type Benefit } from "@hub/contract/benefits";
import { blankAsNull, calendarDate, typedNumber } from "@hub/contract/fields";
import { useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useBenefit, useCreateBenefit, useUpdateBenefit } from "../../api/points-admin.api";
import { QueryScreen } from "../../components/QueryScreen";
import { communityDate } from "../../format/dates";
import { FormDate, FormPhotos, FormSwitch, FormText } from "../../forms/FormFields";
import { FormScreen } from "../../forms/FormScreen";
import { asPhotos, photosField, uploadOnePhoto } from "../../forms/photo-uploads";
import { changesOf, useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { useParams } from "../../navigation/hooks";
import { showToast } from "../../store/toast.store";
import { PartnerField } from "./PartnerField";

const benefitForm = benefitInput
  .pick({ title: true, description: true, active: true })
  .required()
  .extend({
    photos: photosField,
    pointsCost: typedNumber(benefitNumbers.pointsCost),
    stock: blankAsNull(typedNumber(benefitNumbers.stock)),
    perMemberLimit: blankAsNull(typedNumber(benefitNumbers.perMemberLimit)),
    startsAt: blankAsNull(calendarDate),
    endsAt: blankAsNull(calendarDate),
    codeValidDays: typedNumber(benefitNumbers.codeValidDays),
    partner: z.object({ id: z.string(), name: z.string() }).nullable(),
  });

const typedValuesOf = (benefit?: Benefit): z.input<typeof benefitForm> => ({
  title: benefit?.title ?? "",
  description: benefit?.description ?? "",
  active: benefit?.active ?? true,
  photos: asPhotos(benefit?.imageUrl),
  pointsCost: String(benefit?.pointsCost ?? ""),
  stock: String(benefit?.stock ?? ""),
  perMemberLimit: String(benefit?.perMemberLimit ?? ""),
  startsAt: benefit?.startsAt ? communityDate(benefit.startsAt) : "",
  endsAt: benefit?.endsAt ? communityDate(benefit.endsAt) : "",
  codeValidDays: String(benefit?.codeValidDays ?? DEFAULT_CODE_VALID_DAYS),
  partner: benefit?.storeId ? { id: benefit.storeId, name: benefit.storeName ?? "" } : null,
});

const bodyOf = async ({ photos, partner, ...values }: z.output<typeof benefitForm>) => ({
  ...values,
  storeId: partner?.id ?? null,
  imageUrl: await uploadOnePhoto(photos, "benefit"),
});

function BenefitEditor({ benefit }: { benefit?: Benefit }) {
  const { t } = useTranslation();
  const [opened] = useState(() => typedValuesOf(benefit));
  const form = useSchemaForm(benefitForm, opened);
  const create = useCreateBenefit();
  const update = useUpdateBenefit();
  const leave = useLeaveGuard(form.edited);
  const { control } = form;

  const save = form.submit(async (values) => {
    const body = await bodyOf(values);
    // Sending only the changes keeps the stock right when members redeem while the form is open.
    if (benefit)
      await update.run({ params: { id: benefit.id }, body: changesOf(await bodyOf(benefitForm.parse(opened)), body) });
    else await create.run({ body });
    showToast(t("common.saved"));
    leave();
  });

  return (
    <FormScreen title={t(benefit ? "points.editor.edit" : "points.editor.add")} form={form} onSave={save}>
      <FormText control={control} name="title" label={t("points.editor.title")} />
      <FormText control={control} name="description" label={t("points.editor.description")} multiline />
      <FormPhotos control={control} name="photos" label={t("points.editor.picture")} max={1} />
      <FormText
        control={control}
        name="pointsCost"
        label={t("points.editor.pointsCost")}
        hint={t("points.editor.costHint")}
        inputMode="numeric"
      />
      {(["stock", "perMemberLimit"] as const).map((name) => (
        <FormText
          key={name}
          control={control}
          name={name}
          label={t(`points.editor.${name}`)}
          hint={t("points.editor.blankHint")}
          inputMode="numeric"
        />
      ))}
      <FormDate
        control={control}
        name="startsAt"
        label={t("points.editor.startsAt")}
        hint={t("points.editor.startHint")}
      />
      <FormDate control={control} name="endsAt" label={t("points.editor.endsAt")} hint={t("points.editor.endHint")} />
      <FormText control={control} name="codeValidDays" label={t("points.editor.codeValidDays")} inputMode="numeric" />
      <Controller
        control={control}
        name="partner"
        render={({ field }) => <PartnerField value={field.value} onChange={field.onChange} />}
      />
      <FormSwitch
        control={control}
        name="active"
        label={t("points.editor.active")}
        hint={t("points.editor.activeHint")}
      />
    </FormScreen>
  );
}

function ExistingBenefit({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("points.editor.edit")} query={useBenefit(id)}>
      {(benefit) => <BenefitEditor benefit={benefit} />}
    </QueryScreen>
  );
}

export default function BenefitEditorScreen() {
  const id = useParams<"BenefitEditor">()?.id;
  return id ? <ExistingBenefit id={id} /> : <BenefitEditor />;
}
