import type { PointEntry } from "@hub/contract/points";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { formatDateTime } from "../../format/dates";
import { formatChange } from "../../format/points";
import { space } from "../../theme/metrics";

export function EntryCard({
  entry: { reason, delta, owedDelta, balanceAfter, detail, createdAt },
}: {
  entry: PointEntry;
}) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row spread>
        <AppText variant="strong">{t(`points.reasons.${reason}`)}</AppText>
        <Badge tone={delta > 0 ? "good" : "neutral"} label={formatChange(delta)} />
      </Row>
      {!!detail && <AppText>{detail}</AppText>}
      {owedDelta !== 0 && (
        <AppText variant="small">
          {t(owedDelta > 0 ? "points.history.leftOwing" : "points.history.paidOff", { points: Math.abs(owedDelta) })}
        </AppText>
      )}
      <Row spread wrap gap="xs">
        <AppText variant="small" color="quiet">
          {formatDateTime(createdAt)}
        </AppText>
        <AppText variant="small" color="quiet">
          {t("points.history.balanceAfter", { points: balanceAfter })}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
