import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/hooks";
import { PlanChooser } from "./PlanChooser";
import { WherePlansAreSold, WithMyStore } from "./StoreGates";

export default function ChangePlanScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [chosenId, setChosenId] = useState<string>();
  const title = t("stores.changePlan");
  return (
    <WherePlansAreSold title={title}>
      <WithMyStore title={title}>
        {(store) => (
          <PlanChooser
            opening={!store.expiresAt}
            chosenId={chosenId}
            currentId={store.terms.length === 1 ? store.planId : undefined}
            onChoose={setChosenId}
            onContinue={(planId) => navigation.replace("Checkout", { planId })}
          />
        )}
      </WithMyStore>
    </WherePlansAreSold>
  );
}
