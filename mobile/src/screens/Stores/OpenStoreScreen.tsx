import { usePlans } from "../../api/stores.api";
import { useAppNavigation } from "../../navigation/hooks";
import { OpeningGate } from "./OpeningGate";
import { PlanChooser } from "./PlanChooser";

export default function OpenStoreScreen() {
  const navigation = useAppNavigation();
  const plans = usePlans();
  return (
    <OpeningGate>
      {() => (
        <PlanChooser opening plans={plans} onContinue={(planId) => navigation.navigate("DescribeStore", { planId })} />
      )}
    </OpeningGate>
  );
}
