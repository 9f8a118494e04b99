import { useTranslation } from "react-i18next";
import { useWaitingMatriProfiles } from "../../api/matrimonial.api";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { ProfileCard } from "./ProfileCard";

export default function MatriQueueScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen list title={t("matrimonial.review.queue")}>
      <PagedList
        pages={useWaitingMatriProfiles()}
        empty={t("matrimonial.review.empty")}
        renderItem={(profile) => (
          <ProfileCard
            profile={profile}
            onPress={() => navigation.navigate("ReviewMatriProfile", { id: profile.id })}
          />
        )}
      />
    </Screen>
  );
}
