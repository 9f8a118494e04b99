import type { Me } from "@hub/contract/members";
import { formatRupees } from "@hub/contract/money";
import type { Plan } from "@hub/contract/plans";
import { useTranslation } from "react-i18next";
import { useOpenStore, usePlans } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { FormScreen } from "../../forms/FormScreen";
import { useDraft } from "../../forms/use-draft";
import { useAppNavigation, useParams } from "../../navigation/hooks";
import { OpeningGate } from "./OpeningGate";
import { StepHeader } from "./StepHeader";
import { Guidelines, StoreFields, useStoreForm, withUploadedLogo } from "./StoreFields";

function DetailsForm({ me, planId, plan }: { me: Me; planId: string; plan?: Plan }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useStoreForm({ city: me.city, phone: me.phone ?? "" });
  const discardDraft = useDraft("store", form);
  const openStore = useOpenStore();

  const save = form.submit(async (values) => {
    await openStore.run({ body: { ...(await withUploadedLogo(values)), planId } });
    await discardDraft();
  });

  return (
    <FormScreen title={t("stores.open.title")} form={form} onSave={save} saveLabel={t("stores.open.toPayment")}>
      <StepHeader step={2} title={t("stores.open.details")} />
      <Row spread wrap gap="xs">
        <AppText color="quiet">{plan && `${plan.name} · ${formatRupees(plan.priceMinor)}`}</AppText>
        <Button kind="plain" label={t("stores.changePlan")} onPress={() => navigation.popTo("OpenStore")} />
      </Row>
      <StoreFields control={form.control} />
      <Guidelines />
    </FormScreen>
  );
}

export default function DescribeStoreScreen() {
  const { planId } = useParams<"DescribeStore">();
  const plan = usePlans().items?.find(({ id }) => id === planId);
  return <OpeningGate>{(me) => <DetailsForm me={me} planId={planId} plan={plan} />}</OpeningGate>;
}
