import { useTranslation } from "react-i18next";
import { usePlans } from "../../api/stores.api";
import { useAppNavigation } from "../../navigation/hooks";
import { PlanChooser } from "./PlanChooser";
import { WherePlansAreSold, WithMyStore } from "./StoreGates";

export default function ChangePlanScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const plans = usePlans();
  const title = t("stores.changePlan");
  return (
    <WherePlansAreSold title={title}>
      <WithMyStore title={title}>
        {(store) => (
          <PlanChooser
            plans={plans}
            opening={!store.expiresAt}
            currentId={store.terms.length === 1 ? store.planId : undefined}
            onContinue={(planId) => navigation.replace("Checkout", { planId })}
          />
        )}
      </WithMyStore>
    </WherePlansAreSold>
  );
}
