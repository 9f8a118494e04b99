import { ADULT_AGE } from "@hub/contract/age";
import { typedNumber, wholeNumber } from "@hub/contract/fields";
import { OLDEST_AGE } from "@hub/contract/matrimonial";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chips";
import { Dialog } from "../../components/Dialog";
import { FormText } from "../../forms/FormFields";
import { useSchemaForm } from "../../forms/use-form";

const age = typedNumber(wholeNumber(ADULT_AGE, OLDEST_AGE));
const ageRange = z
  .object({ minAge: age, maxAge: age })
  .transform(({ minAge, maxAge }) => ({ minAge: Math.min(minAge, maxAge), maxAge: Math.max(minAge, maxAge) }));
export type AgeRange = z.output<typeof ageRange>;

interface Props {
  /** Undefined means any age. */
  ages?: AgeRange;
  onChange: (ages?: AgeRange) => void;
}

function AgeDialog({ ages, onChange }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(ageRange, {
    minAge: String(ages?.minAge ?? ADULT_AGE),
    maxAge: String(ages?.maxAge ?? ""),
  });
  const apply = form.submit(async (range) => onChange(range));
  return (
    <Dialog title={t("matrimonial.fields.age")} onClose={() => onChange(ages)}>
      {(["minAge", "maxAge"] as const).map((name) => (
        <FormText
          key={name}
          control={form.control}
          name={name}
          label={t(`matrimonial.filters.${name}`)}
          inputMode="numeric"
          selectTextOnFocus
        />
      ))}
      <Button label={t("matrimonial.filters.apply")} onPress={apply} />
      <Button kind="secondary" label={t("matrimonial.filters.anyAge")} onPress={() => onChange(undefined)} />
    </Dialog>
  );
}

export function AgeFilter({ ages, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function pick(picked?: AgeRange) {
    setOpen(false);
    onChange(picked);
  }

  return (
    <>
      <Chip
        label={`${ages ? t("matrimonial.filters.ages", ages) : t("matrimonial.filters.anyAge")} ▾`}
        onPress={() => setOpen(true)}
      />
      {open && <AgeDialog ages={ages} onChange={pick} />}
    </>
  );
}
