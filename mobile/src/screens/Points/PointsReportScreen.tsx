import type { PointsMonth } from "@hub/contract/points-reports";
import { useTranslation } from "react-i18next";
import { usePointsByMonth, useRedemptionsExport } from "../../api/points-admin.api";
import { AppText } from "../../components/AppText";
import { BarChart } from "../../components/BarChart";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { communityDate, formatMonth } from "../../format/dates";
import { formatPoints } from "../../format/points";
import { LedgerCheckCard } from "./LedgerCheckCard";

const FIGURES = ["issued", "redeemed", "refunded", "removed"] as const;

function MonthCard({ totals }: { totals: PointsMonth }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="strong">{formatMonth(totals.month)}</AppText>
      {FIGURES.map((figure) => (
        <Fact key={figure} label={t(`points.report.${figure}`)} value={formatPoints(totals[figure])} />
      ))}
    </Card>
  );
}

export default function PointsReportScreen() {
  const { t } = useTranslation();
  const report = usePointsByMonth();
  const download = useRedemptionsExport();
  const activeMonths = report.data?.months.filter((totals) => FIGURES.some((figure) => totals[figure] > 0));
  const footer = (
    <Button
      writes
      label={t("points.report.export")}
      busy={download.busy}
      onPress={() => download.save({}, `redemptions-${communityDate()}.csv`)}
    />
  );
  return (
    <Screen title={t("points.report.title")} footer={footer}>
      <Card>
        <QueryState query={report}>
          {({ months }) =>
            (["issued", "redeemed"] as const).map((figure) => (
              <BarChart
                key={figure}
                title={t(`points.report.${figure}`)}
                format={formatPoints}
                bars={months.map((totals) => ({ label: formatMonth(totals.month), value: totals[figure] }))}
              />
            ))
          }
        </QueryState>
      </Card>
      {activeMonths?.reverse().map((totals) => (
        <MonthCard key={totals.month} totals={totals} />
      ))}
      <LedgerCheckCard />
    </Screen>
  );
}
