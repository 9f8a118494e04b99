import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Chips";
import { MenuRow } from "../../components/MenuRow";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { ProfessionalList } from "./ProfessionalList";
import { SthanakList } from "./SthanakList";

const SEGMENTS = ["professionals", "sthanaks"] as const;

export default function DirectoryScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("professionals");
  const List = segment === "professionals" ? ProfessionalList : SthanakList;
  return (
    <Screen list title={t("tabs.Directory")}>
      <List>
        <Card look="menu">
          <MenuRow label={t("directory.vihaar.title")} onPress={() => navigation.navigate("Vihaar")} />
        </Card>
        <Choices
          label={t("directory.section")}
          options={SEGMENTS.map((value) => ({ value, label: t(`directory.${value}.title`) }))}
          value={segment}
          onChange={setSegment}
        />
      </List>
    </Screen>
  );
}
