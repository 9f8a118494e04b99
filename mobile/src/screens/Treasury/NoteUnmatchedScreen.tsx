import { blankAsNull } from "@hub/contract/fields";
import { typedRupees } from "@hub/contract/money";
import { anyReference } from "@hub/contract/payments";
import { unmatchedInput } from "@hub/contract/treasury";
import { useTranslation } from "react-i18next";
import { useNoteUnmatched } from "../../api/payments.api";
import { FormText } from "../../forms/FormFields";
import { FormScreen } from "../../forms/FormScreen";
import { useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";

const schema = unmatchedInput.extend({ amountMinor: typedRupees, reference: blankAsNull(anyReference) });

export default function NoteUnmatchedScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { amountMinor: "", reference: "", note: "" });
  const noteUnmatched = useNoteUnmatched();
  const leave = useLeaveGuard(form.edited);

  const save = form.submit(async (body) => {
    await noteUnmatched.run({ body });
    leave();
  });

  return (
    <FormScreen title={t("stores.unmatched.add")} form={form} onSave={save}>
      <FormText control={form.control} name="amountMinor" label={t("stores.record.amount")} inputMode="decimal" />
      <FormText control={form.control} name="reference" label={t("stores.record.reference")} autoCorrect={false} />
      <FormText
        control={form.control}
        name="note"
        label={t("stores.desk.note")}
        hint={t("stores.unmatched.noteHint")}
        multiline
      />
    </FormScreen>
  );
}
