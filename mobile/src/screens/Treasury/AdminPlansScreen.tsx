import { useTranslation } from "react-i18next";
import { useAllPlans } from "../../api/stores.api";
import { Button } from "../../components/Button";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { PlanCard } from "../Stores/PlanCard";

export default function AdminPlansScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = <Button label={t("stores.planEditor.add")} onPress={() => navigation.navigate("EditPlan")} />;
  return (
    <Screen list title={t("stores.planEditor.title")} footer={footer}>
      <PagedList
        pages={useAllPlans()}
        empty={t("stores.planEditor.empty")}
        renderItem={(plan) => (
          <PlanCard
            plan={plan}
            badge={plan.active ? undefined : t("stores.planEditor.retired")}
            onPress={() => navigation.navigate("EditPlan", { id: plan.id })}
          />
        )}
      />
    </Screen>
  );
}
