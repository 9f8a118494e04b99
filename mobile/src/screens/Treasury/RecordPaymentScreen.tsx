import { blankAsNull, text } from "@hub/contract/fields";
import { formatRupees, typedRupees } from "@hub/contract/money";
import { anyReference, RECORDED_METHODS } from "@hub/contract/payments";
import type { OwnStore } from "@hub/contract/stores";
import { recordedPayment } from "@hub/contract/treasury";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useRecordPayment } from "../../api/payments.api";
import { useAllPlans, useStoreForAdmin } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { QueryScreen } from "../../components/QueryScreen";
import { QueryState } from "../../components/QueryState";
import { communityDate } from "../../format/dates";
import { FormChoice, FormDate, FormText } from "../../forms/FormFields";
import { FormScreen } from "../../forms/FormScreen";
import { useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { useParams } from "../../navigation/hooks";
import { showToast } from "../../store/toast.store";

const schema = recordedPayment.extend({
  method: z.string().pipe(recordedPayment.shape.method),
  amountMinor: typedRupees,
  reference: blankAsNull(anyReference),
  note: blankAsNull(text(500)),
});

function RecordForm({ store, plans }: { store: OwnStore; plans: ReturnType<typeof useAllPlans> }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, {
    planId: store.planId,
    method: "",
    amountMinor: "",
    paidOn: communityDate(),
    reference: "",
    note: "",
  });
  const { control } = form;
  const record = useRecordPayment();
  const leave = useLeaveGuard(form.edited);
  const methods = RECORDED_METHODS.map((value) => ({ value, label: t(`stores.payment.methods.${value}`) }));
  const planOptions = (plans.items ?? [])
    .filter(({ id, active }) => active || id === store.planId)
    .map(({ id, name, priceMinor }) => ({ value: id, label: `${name} · ${formatRupees(priceMinor)}` }));

  const save = form.submit(async (body) => {
    const { receiptNo } = await record.run({ params: { id: store.id }, body });
    showToast(t("stores.desk.confirmed", { receiptNo }));
    leave();
  });

  return (
    <FormScreen title={t("stores.record.title")} form={form} onSave={save} saveLabel={t("stores.record.save")}>
      <AppText>{t("stores.record.intro", { store: store.name })}</AppText>
      <QueryState query={plans}>
        {() => <FormChoice control={control} name="planId" label={t("stores.record.plan")} options={planOptions} />}
      </QueryState>
      <FormChoice control={control} name="method" label={t("stores.record.method")} options={methods} />
      <FormText control={control} name="amountMinor" label={t("stores.record.amount")} inputMode="decimal" />
      <FormDate control={control} name="paidOn" label={t("stores.record.paidOn")} />
      <FormText
        control={control}
        name="reference"
        label={t("stores.record.reference")}
        hint={t("stores.record.referenceHint")}
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="note"
        label={t("stores.desk.note")}
        hint={t("stores.record.noteHint")}
        multiline
      />
    </FormScreen>
  );
}

export default function RecordPaymentScreen() {
  const { t } = useTranslation();
  const plans = useAllPlans();
  return (
    <QueryScreen title={t("stores.record.title")} query={useStoreForAdmin(useParams<"RecordPayment">().id)}>
      {(store) => <RecordForm store={store} plans={plans} />}
    </QueryScreen>
  );
}
