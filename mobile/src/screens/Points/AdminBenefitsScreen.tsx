import type { Benefit } from "@hub/contract/benefits";
import { useTranslation } from "react-i18next";
import { useAllBenefits } from "../../api/points-admin.api";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { communityDate, formatDate } from "../../format/dates";
import { useAppNavigation } from "../../navigation/hooks";
import { BenefitSummary, startsLater } from "./BenefitCard";

function Standing({ benefit }: { benefit: Benefit }) {
  const { t } = useTranslation();
  const { active, stock, startsAt, endsAt } = benefit;
  if (!active) return <Badge label={t("points.editor.inactive")} />;
  if (endsAt && communityDate(endsAt) < communityDate())
    return <Badge label={t("points.editor.ended", { date: formatDate(endsAt) })} />;
  if (stock === 0) return <Badge tone="danger" label={t("points.benefit.blockers.OUT_OF_STOCK")} />;
  if (startsAt && startsLater(benefit))
    return <Badge tone="waiting" label={t("points.benefit.from", { date: formatDate(startsAt) })} />;
  return <Badge tone="good" label={t("points.editor.active")} />;
}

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
            <Standing benefit={benefit} />
          </Card>
        )}
      />
    </Screen>
  );
}
