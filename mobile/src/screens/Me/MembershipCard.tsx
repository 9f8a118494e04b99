import type { Me } from "@hub/contract/members";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCommunity } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { QrCode } from "../../components/QrCode";
import { communityDate, formatDate } from "../../format/dates";
import { useTextGrowth } from "../../theme/typography";

/** With less room for the name, the QR code moves above it. */
const NARROWEST_HOLDER = 150;

/** A card saved for offline use may have run out since the server judged it. */
export const cardHasExpired = ({ status, validUntil }: Me["card"]) =>
  status === "expired" || validUntil < communityDate();

export function MembershipCard({ me: { name, photoUrl, card } }: { me: Me }) {
  const { t } = useTranslation();
  const communityName = useCommunity().data?.name;
  const growth = useTextGrowth();
  const expired = cardHasExpired(card);
  const date = formatDate(card.validUntil);
  return (
    <Card look={expired ? "plain" : "coral"}>
      <AppText variant="label">{communityName?.toUpperCase()}</AppText>
      <Row style={styles.body}>
        <Column grow gap="none" style={{ minWidth: NARROWEST_HOLDER * Math.min(growth, 1.6) }}>
          <Picture url={photoUrl} name={name} size={56} round />
          <AppText variant="heading">{name}</AppText>
          <AppText variant="strong">{card.memberNo}</AppText>
          {!expired && <AppText variant="small">{t("card.validUntil", { date })}</AppText>}
        </Column>
        <QrCode value={card.memberNo} label={t("card.qr", { memberNo: card.memberNo })} size={96} />
      </Row>
      {expired && <Badge tone="danger" label={t("card.expiredOn", { date })} />}
    </Card>
  );
}

const styles = StyleSheet.create({ body: { flexWrap: "wrap-reverse" } });
