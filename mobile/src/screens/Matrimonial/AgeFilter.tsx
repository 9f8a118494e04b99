import { ADULT_AGE } from "@hub/contract/age";
import { blankAsNull, typedNumber, wholeNumber } from "@hub/contract/fields";
import { OLDEST_AGE } from "@hub/contract/matrimonial";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chips";
import { Dialog } from "../../components/Dialog";
import { FormText } from "../../forms/FormFields";
import { useSchemaForm } from "../../forms/use-form";

const age = blankAsNull(typedNumber(wholeNumber(ADULT_AGE, OLDEST_AGE)));
const ageRange = z.object({ minAge: age, maxAge: age }).transform(({ minAge, maxAge }) => {
  const from = minAge ?? ADULT_AGE;
  return maxAge === null ? { minAge: from } : { minAge: Math.min(from, maxAge), maxAge: Math.max(from, maxAge) };
});
export type AgeRange = z.output<typeof ageRange>;

interface Props {
  /** Undefined means any age. */
  ages?: AgeRange;
  onChange: (ages?: AgeRange) => void;
}

function AgeDialog({ ages, onChange }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(ageRange, {
    minAge: String(ages?.minAge ?? ""),
    maxAge: String(ages?.maxAge ?? ""),
  });
  const apply = form.submit(async (range) => onChange(range.maxAge || range.minAge > ADULT_AGE ? range : undefined));
  return (
    <Dialog title={t("matrimonial.fields.age")} onClose={() => onChange(ages)}>
      {(["minAge", "maxAge"] as const).map((name) => (
        <FormText
          key={name}
          control={form.control}
          name={name}
          label={t(`matrimonial.filters.${name}`)}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          onSubmitEditing={apply}
        />
      ))}
      <Button label={t("matrimonial.filters.apply")} onPress={apply} />
      <Button kind="secondary" label={t("matrimonial.filters.anyAge")} onPress={() => onChange(undefined)} />
      <Button kind="plain" label={t("common.cancel")} onPress={() => onChange(ages)} />
    </Dialog>
  );
}

export function AgeFilter({ ages, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = ages
    ? t(ages.maxAge ? "matrimonial.filters.ages" : "matrimonial.filters.agesFrom", ages)
    : t("matrimonial.filters.anyAge");

  function pick(picked?: AgeRange) {
    setOpen(false);
    onChange(picked);
  }

  return (
    <>
      <Chip label={`${label} ▾`} onPress={() => setOpen(true)} />
      {open && <AgeDialog ages={ages} onChange={pick} />}
    </>
  );
}
