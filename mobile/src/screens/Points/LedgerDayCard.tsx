import type { PointEntry } from "@hub/contract/points";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { communityDate, formatDate } from "../../format/dates";
import { formatChange, formatPoints } from "../../format/points";
import { colors } from "../../theme/colors";
import { space } from "../../theme/metrics";

export interface LedgerDay {
  /** The date. */
  id: string;
  closingBalance: number;
  entries: PointEntry[];
}

/** Takes the ledger as the server gives it, newest first. */
export function byDay(entries: PointEntry[] = []): LedgerDay[] {
  const days: LedgerDay[] = [];
  for (const entry of entries) {
    const id = communityDate(entry.createdAt);
    const day = days.find((listed) => listed.id === id);
    if (day) day.entries.push(entry);
    else days.push({ id, closingBalance: entry.balanceAfter, entries: [entry] });
  }
  return days;
}

function EntryLine({ entry: { reason, delta, owedDelta, detail } }: { entry: PointEntry }) {
  const { t } = useTranslation();
  const owed = { points: formatPoints(Math.abs(owedDelta)) };
  return (
    <Column gap="none" style={styles.line}>
      <Row spread>
        <AppText>{t(`points.reasons.${reason}`)}</AppText>
        <AppText variant="strong" color={delta > 0 ? "good" : "text"} style={styles.change}>
          {formatChange(delta)}
        </AppText>
      </Row>
      {!!detail && (
        <AppText variant="small" color="quiet">
          {detail}
        </AppText>
      )}
      {owedDelta !== 0 && (
        <AppText variant="small" color="quiet">
          {t(owedDelta > 0 ? "points.history.leftOwing" : "points.history.paidOff", owed)}
        </AppText>
      )}
    </Column>
  );
}

export function LedgerDayCard({ day: { id, closingBalance, entries } }: { day: LedgerDay }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row spread wrap gap="xs">
        <AppText variant="strong">{formatDate(id)}</AppText>
        <AppText variant="small" color="quiet">
          {t("points.history.balanceAfter", { points: formatPoints(closingBalance) })}
        </AppText>
      </Row>
      {entries.map((entry) => (
        <EntryLine key={entry.id} entry={entry} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.cardBorder },
  change: { flexShrink: 0 },
});
