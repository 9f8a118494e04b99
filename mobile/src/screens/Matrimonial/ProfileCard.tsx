import type { BrowsedProfile, MatriProfile, ReviewedProfile } from "@hub/contract/matrimonial";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import UserIcon from "react-native-heroicons/outline/UserIcon";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Picture } from "../../components/Picture";
import { PictureRow } from "../../components/PictureRow";
import { colors } from "../../theme/colors";
import { radius } from "../../theme/metrics";
import { headlineOf, sectName } from "./profile-words";

const PHOTO_SIZE = 80;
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

function Thumbnail({ profile }: { profile: MatriProfile }) {
  return profile.thumbUrl ? (
    <Picture url={profile.thumbUrl} name={headlineOf(profile)} size={PHOTO_SIZE} />
  ) : (
    <View aria-hidden style={styles.noPhoto}>
      <UserIcon color={colors.fieldBorder} size={PHOTO_SIZE / 2} />
    </View>
  );
}

export function ProfileCard({
  profile,
  onPress,
  children,
}: PropsWithChildren<{ profile: MatriProfile; onPress: () => void }>) {
  return (
    <Card onPress={onPress}>
      <PictureRow picture={<Thumbnail profile={profile} />}>
        <AppText variant="strong">{headlineOf(profile)}</AppText>
        {[profile.education, profile.occupation, sectName(profile.sect)].map((line, place) => (
          <AppText key={place} variant="small" color="quiet">
            {line}
          </AppText>
        ))}
      </PictureRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  noPhoto: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
});
