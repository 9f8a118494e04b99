import type { ManagedMember } from "@hub/contract/member-admin";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { PictureRow } from "../../components/PictureRow";
import { formatDate } from "../../format/dates";
import { formatCity } from "../../format/places";
import { counted } from "../../format/points";
import { useAppNavigation } from "../../navigation/hooks";

export function MemberCard({ member, onPress }: { member: ManagedMember; onPress?: () => void }) {
  const { t } = useTranslation();
  const { name, photoUrl, city, points, role, suspended, card, renewalRequestedAt } = member;
  const date = formatDate(card.validUntil);
  return (
    <Card onPress={onPress}>
      <PictureRow picture={<Picture url={photoUrl} name={name} size={56} round />}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="small" color="quiet">
          {card.memberNo} · {formatCity(city)}
        </AppText>
      </PictureRow>
      <Row wrap gap="xs">
        <Badge label={t("points.amount", counted(points))} />
        {card.status === "active" ? (
          <Badge tone="good" label={t("card.validUntil", { date })} />
        ) : (
          <Badge tone="danger" label={t("card.expiredOn", { date })} />
        )}
        {role === "admin" && <Badge tone="waiting" label={t("points.members.admin")} />}
        {suspended && <Badge tone="danger" label={t("points.members.suspended")} />}
      </Row>
      {renewalRequestedAt && (
        <AppText variant="small">{t("points.renewal.requested", { date: formatDate(renewalRequestedAt) })}</AppText>
      )}
    </Card>
  );
}

export function MemberLink({ member }: { member: ManagedMember }) {
  const navigation = useAppNavigation();
  return <MemberCard member={member} onPress={() => navigation.navigate("AdminMember", { id: member.id })} />;
}
