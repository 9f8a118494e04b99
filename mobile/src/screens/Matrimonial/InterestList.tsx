import type { InterestDirection } from "@hub/contract/matrimonial";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useInterests } from "../../api/matrimonial.api";
import { PagedList } from "../../components/PagedList";
import { useAppNavigation } from "../../navigation/hooks";
import { InterestBadge, ProfileCard } from "./ProfileCard";

export function InterestList({ direction, header }: { direction: InterestDirection; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PagedList
      pages={useInterests(direction)}
      header={header}
      empty={t(`matrimonial.empty.${direction}`)}
      renderItem={({ profile }) => (
        <ProfileCard profile={profile} onPress={() => navigation.navigate("MatriProfile", { id: profile.id })}>
          <InterestBadge interest={profile.interest} />
        </ProfileCard>
      )}
    />
  );
}
