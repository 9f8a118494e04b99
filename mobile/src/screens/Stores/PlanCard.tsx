import { formatRupees } from "@hub/contract/money";
import type { Plan } from "@hub/contract/plans";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { ChoiceMark } from "./ChoiceMark";
import { describeOffer } from "./plan-words";

interface Props {
  plan: Pick<Plan, "name" | "priceMinor" | "months" | "maxProducts">;
  badge?: string;
  /** Given for one of a set of choices. */
  selected?: boolean;
  onPress?: () => void;
}

export function PlanCard({ plan, badge, selected, onPress }: Props) {
  const { t } = useTranslation();
  const monthlyRupees = Math.round(plan.priceMinor / plan.months / 100);
  return (
    <Card look={selected ? "selected" : "plain"} onPress={onPress}>
      <Row>
        {selected !== undefined && <ChoiceMark round chosen={selected} />}
        <Column grow gap="none">
          <Row spread wrap gap="xs">
            <AppText role="none" variant="heading">
              {plan.name}
            </AppText>
            <AppText role="none" variant="heading" color="action">
              {formatRupees(plan.priceMinor)}
            </AppText>
          </Row>
          <AppText>{describeOffer(t, plan)}</AppText>
          {plan.months > 1 && monthlyRupees > 0 && (
            <AppText variant="small" color="quiet">
              {t("stores.plans.perMonth", { price: formatRupees(monthlyRupees * 100) })}
            </AppText>
          )}
          {badge && <Badge label={badge} />}
        </Column>
      </Row>
    </Card>
  );
}
