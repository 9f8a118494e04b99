import type { LedgerCheck } from "@hub/contract/points-reports";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCheckLedger, useLastLedgerCheck } from "../../api/points-admin.api";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { formatDateTime } from "../../format/dates";
import { counted } from "../../format/points";
import { useAppNavigation } from "../../navigation/hooks";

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

export function LedgerCheckCard() {
  const { t } = useTranslation();
  const lastCheck = useLastLedgerCheck();
  const check = useCheckLedger();
  const shownAt = lastCheck.data?.last?.checkedAt;
  const [asked, setAsked] = useState<{ shownAt: typeof shownAt }>();
  const isRunning = asked !== undefined && asked.shownAt === shownAt;
  return (
    <Card>
      <AppText variant="heading">{t("points.report.integrity")}</AppText>
      {isRunning ? (
        <Notice tone="waiting" text={t("points.report.checking")} />
      ) : (
        <QueryState query={lastCheck}>
          {({ last }) => (last ? <CheckResult check={last} /> : <AppText>{t("points.report.neverChecked")}</AppText>)}
        </QueryState>
      )}
      <Button
        writes
        kind="secondary"
        label={t("points.report.checkNow")}
        busy={check.busy}
        onPress={() => check.fire({}, () => setAsked({ shownAt }))}
      />
    </Card>
  );
}
