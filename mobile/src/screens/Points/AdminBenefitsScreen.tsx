import { useTranslation } from "react-i18next";
import { useAllBenefits } from "../../api/points-admin.api";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { BenefitSummary } from "./BenefitCard";

export default function AdminBenefitsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const benefits = useAllBenefits();
  const add = <Button label={t("points.editor.add")} onPress={() => navigation.navigate("BenefitEditor")} />;
  return (
    <Screen list title={t("points.editor.list")} footer={add}>
      <PagedList
        pages={benefits}
        empty={t("points.editor.empty")}
        renderItem={(benefit) => (
          <Card onPress={() => navigation.navigate("BenefitEditor", { id: benefit.id })}>
            <BenefitSummary benefit={benefit} />
            {!benefit.active && <Badge label={t("points.editor.inactive")} />}
          </Card>
        )}
      />
    </Screen>
  );
}
