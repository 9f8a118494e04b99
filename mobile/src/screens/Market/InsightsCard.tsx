import type { Insights } from "@hub/contract/market";
import { useTranslation } from "react-i18next";
import ChevronRightIcon from "react-native-heroicons/outline/ChevronRightIcon";
import { useInsights } from "../../api/market.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { QueryState } from "../../components/QueryState";
import { useAppNavigation } from "../../navigation/hooks";
import { colors } from "../../theme/colors";
import { groupedCount } from "../Stores/plan-words";

export const USUAL_PERIOD_DAYS = 14;

export function Totals({ insights }: { insights: Insights }) {
  const { t } = useTranslation();
  return (["views", "contacts"] as const).map((measure) => (
    <Column key={measure} grow gap="none">
      <AppText role="none" variant="heading">
        {groupedCount(insights[measure])}
      </AppText>
      <AppText variant="small" color="quiet">
        {t(`market.insights.totals.${measure}`, { days: insights.days.length })}
      </AppText>
    </Column>
  ));
}

export function InsightsCard({ storeId }: { storeId: string }) {
  const navigation = useAppNavigation();
  const query = useInsights(storeId, USUAL_PERIOD_DAYS);
  return (
    <QueryState query={query}>
      {(insights) => (
        <Card onPress={() => navigation.navigate("StoreInsights", { id: storeId })}>
          <Row>
            <Totals insights={insights} />
            <ChevronRightIcon color={colors.quiet} size={18} />
          </Row>
        </Card>
      )}
    </QueryState>
  );
}
