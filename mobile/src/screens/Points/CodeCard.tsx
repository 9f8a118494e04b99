import type { Redemption } from "@hub/contract/redemptions";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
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
  const when = usedAt
    ? t("points.code.usedOn", { date: formatDateTime(usedAt) })
    : t(status === "issued" ? "points.code.showBy" : "points.code.lastDay", { date: formatDate(validUntil) });
  return (
    <Card onPress={onPress} style={styles.card}>
      <CodeStatusBadge status={status} />
      <AppText variant="strong" centered>
        {benefit.title}
      </AppText>
      {children}
      <AppText role="none" variant="title" color={status === "issued" ? "text" : "quiet"} centered style={styles.code}>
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

const styles = StyleSheet.create({ card: { alignItems: "center", gap: space.xs }, code: { letterSpacing: 2 } });
