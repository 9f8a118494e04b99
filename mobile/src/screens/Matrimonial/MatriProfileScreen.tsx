import { useTranslation } from "react-i18next";
import { replyOf } from "../../api/failure";
import { useMatriProfile } from "../../api/matrimonial.api";
import { useBlock, useReport } from "../../api/moderation.api";
import { Button } from "../../components/Button";
import { Row } from "../../components/Layout";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import { useGoBack, useParams } from "../../navigation/hooks";
import { InterestActions } from "./InterestActions";
import { OwnProfilePage } from "./OwnMatriProfileScreen";
import { ProfileDetails } from "./ProfileDetails";
import { headlineOf } from "./profile-words";

export default function MatriProfileScreen() {
  const { t } = useTranslation();
  const { id } = useParams<"MatriProfile">();
  const goBack = useGoBack();
  const block = useBlock();
  const report = useReport();
  const query = useMatriProfile(id);
  if (replyOf(query.error)?.error === "FORBIDDEN") return <OwnProfilePage title={t("matrimonial.title")} />;
  return (
    <QueryScreen title={t("matrimonial.title")} query={query}>
      {(profile) => (
        <Screen title={headlineOf(profile)} footer={<InterestActions profile={profile} />}>
          <ProfileDetails profile={profile} />
          <Row wrap gap="sm">
            <Button
              writes
              grow
              kind="plain"
              label={t("matrimonial.report")}
              onPress={() => report("matri_profile", id)}
            />
            <Button
              writes
              grow
              kind="plain"
              label={t("matrimonial.block")}
              onPress={async () => (await block({ profileId: id })) && goBack()}
            />
          </Row>
        </Screen>
      )}
    </QueryScreen>
  );
}
