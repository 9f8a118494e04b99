import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useOwnListing, useProfessionals, useProfessions } from "../../api/directory.api";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Chips";
import { CityFilter } from "../../components/CityField";
import { Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { useAppNavigation } from "../../navigation/hooks";
import { ProfessionalSummary } from "./ProfessionalParts";
import { formatProfession } from "./professions";

/** Children go above the filters. */
export function ProfessionalList({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [profession, setProfession] = useState<string>();
  const [city, setCity] = useState<string>();
  const offered = useProfessions().data?.professions ?? [];
  const listed = !!useOwnListing().data;

  const header = (
    <>
      {children}
      <Row wrap spread gap="sm">
        <CityFilter city={city} onChange={setCity} />
        <Button
          kind="plain"
          label={t(listed ? "directory.listing.mine" : "directory.professionals.getListed")}
          onPress={() => navigation.navigate("MyListing")}
        />
      </Row>
      {offered.length > 0 && (
        <Choices
          scrolls
          label={t("directory.listing.profession")}
          options={[
            { value: undefined, label: t("common.all") },
            ...offered.map((value) => ({ value, label: formatProfession(value) })),
          ]}
          value={profession}
          onChange={setProfession}
        />
      )}
    </>
  );

  return (
    <PagedList
      pages={useProfessionals({ profession, city })}
      header={header}
      empty={t("directory.professionals.empty")}
      renderItem={(professional) => (
        <Card onPress={() => navigation.navigate("Professional", { id: professional.id })}>
          <ProfessionalSummary professional={professional} />
        </Card>
      )}
    />
  );
}
