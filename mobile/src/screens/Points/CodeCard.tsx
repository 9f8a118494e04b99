import type { Redemption } from "@hub/contract/redemptions";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { communityDate, formatDate, formatDateTime } from "../../format/dates";
import { space } from "../../theme/metrics";

const TONES = { issued: "good", used: "neutral", cancelled: "neutral", expired: "waiting" } as const;

/** A code saved for offline use may have run out since the server judged it. */
export const statusOf = ({ status, validUntil }: Redemption) =>
  status === "issued" && validUntil < communityDate() ? "expired" : status;

export function CodeStatusBadge({ status }: Pick<Redemption, "status">) {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`points.status.${status}`)} />;
}

export function CodeCard({
  redemption,
  onPress,
  children,
}: PropsWithChildren<{ redemption: Redemption; onPress?: () => void }>) {
  const { t } = useTranslation();
  const { code, benefit, validUntil, usedAt } = redemption;
  const status = statusOf(redemption);
  const usable = status === "issued";
  const when = usedAt
    ? t("points.code.usedOn", { date: formatDateTime(usedAt) })
    : t(usable ? "points.code.showBy" : "points.code.lastDay", { date: formatDate(validUntil) });
  return (
    <Card onPress={onPress} style={styles.card}>
      <CodeStatusBadge status={status} />
      <AppText variant="strong" centered>
        {benefit.title}
      </AppText>
      {children}
      <AppText
        role="none"
        variant="title"
        color={usable ? "text" : "quiet"}
        centered
        style={[styles.code, !usable && styles.spent]}
      >
        {code}
      </AppText>
      {status !== "cancelled" && (
        <AppText variant="small" color="quiet" centered>
          {when}
        </AppText>
      )}
    </Card>
  );
}

/** A code that no longer works needs no room to be read out. */
export function PastCodeCard({ redemption, onPress }: { redemption: Redemption; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <AppText variant="strong">{redemption.benefit.title}</AppText>
      <Row spread wrap gap="xs">
        <AppText variant="small" color="quiet">
          {formatDate(redemption.usedAt ?? redemption.createdAt)}
        </AppText>
        <CodeStatusBadge status={statusOf(redemption)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.xs },
  code: { letterSpacing: 2 },
  spent: { textDecorationLine: "line-through" },
});
