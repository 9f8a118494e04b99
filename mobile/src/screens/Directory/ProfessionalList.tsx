import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useOwnListing, useProfessionals, useProfessions } from "../../api/directory.api";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Chips";
import { PagedList } from "../../components/PagedList";
import { useAppNavigation } from "../../navigation/hooks";
import { ProfessionalSummary } from "./ProfessionalParts";
import { formatProfession } from "./professions";

function OwnListingButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      kind="secondary"
      label={t(useOwnListing().data ? "directory.listing.mine" : "directory.professionals.getListed")}
      onPress={() => navigation.navigate("MyListing")}
    />
  );
}

/** Children go above the filters. */
export function ProfessionalList({ city, children }: PropsWithChildren<{ city?: string }>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [profession, setProfession] = useState<string>();
  const offered = useProfessions().data?.professions ?? [];

  const header = (
    <>
      {children}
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
      footer={<OwnListingButton />}
      empty={t("directory.professionals.empty")}
      renderItem={(professional) => (
        <Card onPress={() => navigation.navigate("Professional", { id: professional.id })}>
          <ProfessionalSummary professional={professional} />
        </Card>
      )}
    />
  );
}
