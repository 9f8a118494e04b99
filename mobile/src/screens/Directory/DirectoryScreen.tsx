import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Choices } from "../../components/Chips";
import { CityFilter } from "../../components/CityField";
import { Screen } from "../../components/Screen";
import { VihaarList } from "../Vihaar/VihaarList";
import { ProfessionalList } from "./ProfessionalList";
import { SthanakList } from "./SthanakList";

const SEGMENTS = ["professionals", "sthanaks", "vihaar"] as const;

export default function DirectoryScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("professionals");
  const [city, setCity] = useState<string>();
  const segments = (
    <Choices
      label={t("directory.section")}
      options={SEGMENTS.map((value) => ({ value, label: t(`directory.segments.${value}`) }))}
      value={segment}
      onChange={setSegment}
    />
  );
  return (
    <Screen
      list
      title={t("tabs.Directory")}
      action={segment === "professionals" && <CityFilter city={city} onChange={setCity} />}
    >
      {segment === "professionals" && <ProfessionalList city={city}>{segments}</ProfessionalList>}
      {segment === "sthanaks" && <SthanakList>{segments}</SthanakList>}
      {segment === "vihaar" && <VihaarList>{segments}</VihaarList>}
    </Screen>
  );
}
