import type { MatriProfile } from "@hub/contract/matrimonial";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { Picture } from "../../components/Picture";
import { formatCity } from "../../format/places";
import { formatHeight, sectName } from "./profile-words";

export function ProfileDetails({ profile }: { profile: MatriProfile }) {
  const { t } = useTranslation();
  const [firstPhoto, ...otherPhotos] = profile.photoUrls.map((url, index) => (
    <Picture key={index} full url={url} name={t("photos.numbered", { number: index + 1 })} />
  ));
  return (
    <>
      {firstPhoto}
      <Card>
        <Fact label={t("matrimonial.fields.gender")} value={t(`matrimonial.genders.${profile.gender}`)} />
        <Fact label={t("matrimonial.fields.age")} value={String(profile.age)} />
        <Fact label={t("matrimonial.fields.height")} value={formatHeight(profile.heightCm)} />
        <Fact label={t("matrimonial.fields.education")} value={profile.education} />
        <Fact label={t("matrimonial.fields.occupation")} value={profile.occupation} />
        <Fact label={t("common.city")} value={formatCity(profile.city)} />
        <Fact label={t("matrimonial.fields.sect")} value={sectName(profile.sect)} />
        <Fact label={t("matrimonial.fields.createdBy")} value={t(`matrimonial.authors.${profile.createdBy}`)} />
      </Card>
      {!!profile.about && (
        <Card>
          <AppText variant="heading">{t("matrimonial.fields.about")}</AppText>
          <AppText>{profile.about}</AppText>
        </Card>
      )}
      {otherPhotos}
    </>
  );
}
