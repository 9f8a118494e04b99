import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMatriProfiles } from "../../api/matrimonial.api";
import { CityFilter } from "../../components/CityField";
import { Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { SearchField } from "../../components/SearchField";
import { useAppNavigation } from "../../navigation/hooks";
import { AgeFilter, type AgeRange } from "./AgeFilter";
import { InterestBadge, ProfileCard } from "./ProfileCard";

export function BrowseList({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [ages, setAges] = useState<AgeRange>();
  const [city, setCity] = useState<string>();
  const [education, setEducation] = useState("");
  return (
    <PagedList
      pages={useMatriProfiles({ ...ages, city, education })}
      header={
        <>
          {header}
          <SearchField label={t("matrimonial.filters.education")} onSearch={setEducation} />
          <Row wrap gap="sm">
            <AgeFilter ages={ages} onChange={setAges} />
            <CityFilter city={city} onChange={setCity} />
          </Row>
        </>
      }
      empty={t(ages || city || education ? "matrimonial.empty.filtered" : "matrimonial.empty.profiles")}
      renderItem={(profile) => (
        <ProfileCard profile={profile} onPress={() => navigation.navigate("MatriProfile", { id: profile.id })}>
          {profile.interest && <InterestBadge interest={profile.interest} />}
        </ProfileCard>
      )}
    />
  );
}
