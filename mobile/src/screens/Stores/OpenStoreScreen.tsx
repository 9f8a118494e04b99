import { ADULT_AGE, ageOn } from "@hub/contract/age";
import type { Me } from "@hub/contract/members";
import { formatRupees } from "@hub/contract/money";
import type { OwnStore } from "@hub/contract/stores";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useMe } from "../../api/members.api";
import { useMyStore, useOpenStore, usePlans } from "../../api/stores.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { QueryScreen } from "../../components/QueryScreen";
import { Empty, Loading } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { communityDate } from "../../format/dates";
import { FormScreen } from "../../forms/FormScreen";
import { useDraft } from "../../forms/use-draft";
import { useAppNavigation } from "../../navigation/hooks";
import { PlanChooser } from "./PlanChooser";
import { StepHeader } from "./StepHeader";
import { Guidelines, StoreFields, useStoreForm, withUploadedLogo } from "./StoreFields";
import { WherePlansAreSold } from "./StoreGates";

function PlanAndDetails({ me }: { me: Me }) {
  const { t } = useTranslation();
  const form = useStoreForm({ city: me.city });
  const discardDraft = useDraft("store", form);
  const openStore = useOpenStore();
  const planId = useWatch({ control: form.control, name: "planId" });
  const plan = usePlans().items?.find(({ id }) => id === planId);
  // A restored draft already has its plan, and so resumes at the details.
  const [choosing, setChoosing] = useState(false);

  function choose(id: string) {
    setChoosing(true);
    form.setValue("planId", id);
  }

  const save = form.submit(async (values) => {
    await openStore.run({ body: await withUploadedLogo(values) });
    await discardDraft();
  });

  if (choosing || !plan)
    return <PlanChooser opening chosenId={planId} onChoose={choose} onContinue={() => setChoosing(false)} />;
  return (
    <FormScreen title={t("stores.open.title")} form={form} onSave={save} saveLabel={t("stores.open.toPayment")}>
      <StepHeader step={2} title={t("stores.open.details")} />
      <Row spread wrap gap="xs">
        <AppText color="quiet">{`${plan.name} · ${formatRupees(plan.priceMinor)}`}</AppText>
        <Button kind="plain" label={t("stores.changePlan")} onPress={() => setChoosing(true)} />
      </Row>
      <StoreFields control={form.control} />
      <Guidelines />
    </FormScreen>
  );
}

/** Once the store exists, whether from a moment or a month ago, this screen gives way to the next one. */
function Onwards({ store: { status, planId } }: { store: OwnStore }) {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (status === "pending_payment") navigation.replace("Checkout", { planId });
    else navigation.popTo("MyStore");
  }, [navigation, status, planId]);
  return <Loading />;
}

function Opening({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={title} query={useMe()}>
      {(me) =>
        ageOn(communityDate(), me.dob) >= ADULT_AGE ? (
          <PlanAndDetails me={me} />
        ) : (
          <Screen title={title}>
            <Empty text={t("errors.ADULTS_ONLY")} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

export default function OpenStoreScreen() {
  const { t } = useTranslation();
  const title = t("stores.open.title");
  return (
    <WherePlansAreSold title={title}>
      <QueryScreen title={title} query={useMyStore()}>
        {(store) => (store ? <Onwards store={store} /> : <Opening title={title} />)}
      </QueryScreen>
    </WherePlansAreSold>
  );
}
