import { typedNumber } from "@hub/contract/fields";
import { plainRupees, typedRupees } from "@hub/contract/money";
import { planInput, type Plan } from "@hub/contract/plans";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAllPlans, useCreatePlan, useUpdatePlan } from "../../api/stores.api";
import { Notice } from "../../components/Notice";
import { QueryScreen } from "../../components/QueryScreen";
import { Empty } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { FormSwitch, FormText } from "../../forms/FormFields";
import { FormScreen } from "../../forms/FormScreen";
import { changesOf, useSchemaForm } from "../../forms/use-form";
import { useLeaveGuard } from "../../forms/use-leave-guard";
import { useParams } from "../../navigation/hooks";
import { showToast } from "../../store/toast.store";

const schema = planInput.extend({
  priceMinor: typedRupees,
  months: typedNumber(planInput.shape.months),
  maxProducts: typedNumber(planInput.shape.maxProducts),
  active: z.boolean(),
});

function PlanForm({ plan }: { plan?: Plan }) {
  const { t } = useTranslation();
  const [opened] = useState(plan);
  const form = useSchemaForm(schema, {
    name: opened?.name ?? "",
    priceMinor: opened ? plainRupees(opened.priceMinor) : "",
    months: String(opened?.months ?? ""),
    maxProducts: String(opened?.maxProducts ?? ""),
    active: opened?.active ?? true,
  });
  const { control } = form;
  const create = useCreatePlan();
  const update = useUpdatePlan();
  const leave = useLeaveGuard(form.edited);

  const save = form.submit(async (body) => {
    await (opened ? update.run({ params: { id: opened.id }, body: changesOf(opened, body) }) : create.run({ body }));
    showToast(t("common.saved"));
    leave();
  });

  return (
    <FormScreen title={t(opened ? "stores.planEditor.edit" : "stores.planEditor.add")} form={form} onSave={save}>
      {opened && <Notice text={t("stores.planEditor.boughtStays")} />}
      <FormText control={control} name="name" label={t("stores.planEditor.name")} />
      <FormText control={control} name="priceMinor" label={t("stores.planEditor.price")} inputMode="decimal" />
      <FormText control={control} name="months" label={t("stores.planEditor.months")} inputMode="numeric" />
      <FormText control={control} name="maxProducts" label={t("stores.planEditor.maxProducts")} inputMode="numeric" />
      <FormSwitch
        control={control}
        name="active"
        label={t("stores.planEditor.active")}
        hint={t("stores.planEditor.activeHint")}
      />
    </FormScreen>
  );
}

export default function EditPlanScreen() {
  const { t } = useTranslation();
  const planId = useParams<"EditPlan">()?.id;
  const plans = useAllPlans();
  const plan = plans.items?.find(({ id }) => id === planId);
  const title = t("stores.planEditor.edit");
  if (!planId) return <PlanForm />;
  return (
    <QueryScreen title={title} query={plans}>
      {() =>
        plan ? (
          <PlanForm plan={plan} />
        ) : (
          <Screen title={title}>
            <Empty text={t("errors.NOT_FOUND")} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
