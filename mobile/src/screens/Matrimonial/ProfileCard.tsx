import type { BrowsedProfile, MatriProfile, ReviewedProfile } from "@hub/contract/matrimonial";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Layout";
import { Picture } from "../../components/Picture";
import { headlineOf, sectName } from "./profile-words";

const INTEREST_TONES = { sent: "waiting", accepted: "good", declined: "neutral" } as const;
const STATUS_TONES = { pending: "waiting", approved: "good", rejected: "danger", hidden: "neutral" } as const;

export function InterestBadge({ interest }: Pick<BrowsedProfile, "interest">) {
  const { t } = useTranslation();
  if (!interest) return null;
  const state = interest.status === "sent" ? interest.direction : interest.status;
  return <Badge tone={INTEREST_TONES[interest.status]} label={t(`matrimonial.interestStates.${state}`)} />;
}

export function StatusBadge({ status }: Pick<ReviewedProfile, "status">) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`matrimonial.statuses.${status}`)} />;
}

export function ProfileCard({
  profile,
  onPress,
  children,
}: PropsWithChildren<{ profile: MatriProfile; onPress: () => void }>) {
  return (
    <Card onPress={onPress}>
      <Row>
        {profile.thumbUrl && <Picture url={profile.thumbUrl} name={headlineOf(profile)} size={80} />}
        <Column grow gap="xs">
          <AppText variant="strong">{headlineOf(profile)}</AppText>
          <AppText color="quiet" numberOfLines={2}>
            {[profile.education, profile.occupation, sectName(profile.sect)].join(" · ")}
          </AppText>
          {children && <Row>{children}</Row>}
        </Column>
      </Row>
    </Card>
  );
}
