import type { LedgerCheck, PointsMonth } from "@hub/contract/points-reports";
import { useTranslation } from "react-i18next";
import { useCheckLedger, useLastLedgerCheck, usePointsByMonth, useRedemptionsExport } from "../../api/points-admin.api";
import { AppText } from "../../components/AppText";
import { BarChart } from "../../components/BarChart";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { MenuRow } from "../../components/MenuRow";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { communityDate, formatDateTime, formatMonth } from "../../format/dates";
import { counted, formatPoints } from "../../format/points";
import { useAppNavigation } from "../../navigation/hooks";

const FIGURES = ["issued", "redeemed", "refunded", "removed"] as const;

function CheckResult({ check: { checkedAt, membersChecked, mismatchCount, mismatches } }: { check: LedgerCheck }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <AppText variant="small" color="quiet">
        {formatDateTime(checkedAt)}
      </AppText>
      {mismatchCount === 0 ? (
        <Notice tone="good" text={t("points.report.sound", counted(membersChecked))} />
      ) : (
        <Notice tone="danger" text={t("points.report.unsound", counted(mismatchCount))} />
      )}
      {mismatches.map(({ id, ...figures }) => (
        <MenuRow
          key={id}
          label={t("points.report.mismatch", figures)}
          onPress={() => navigation.navigate("AdminMember", { id })}
        />
      ))}
    </>
  );
}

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
  const lastCheck = useLastLedgerCheck();
  const check = useCheckLedger();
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
      <Card>
        <AppText variant="heading">{t("points.report.integrity")}</AppText>
        <QueryState query={lastCheck}>
          {({ last }) => (last ? <CheckResult check={last} /> : <AppText>{t("points.report.neverChecked")}</AppText>)}
        </QueryState>
        <Button
          writes
          kind="secondary"
          label={t("points.report.checkNow")}
          busy={check.busy}
          onPress={() => check.fire({})}
        />
      </Card>
    </Screen>
  );
}
