import { INTEREST_DIRECTIONS } from "@hub/contract/matrimonial";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOwnMatriProfile } from "../../api/matrimonial.api";
import { Button } from "../../components/Button";
import { Choices } from "../../components/Chips";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { BrowseList } from "./BrowseList";
import { InterestList } from "./InterestList";
import OwnMatriProfileScreen from "./OwnMatriProfileScreen";

const SECTIONS = ["browse", ...INTEREST_DIRECTIONS] as const;

export default function MatrimonialScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const own = useOwnMatriProfile().data;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("browse");
  if (own?.status !== "approved") return <OwnMatriProfileScreen />;

  const sections = (
    <Choices
      label={t("matrimonial.title")}
      options={SECTIONS.map((value) => ({ value, label: t(`matrimonial.sections.${value}`) }))}
      value={section}
      onChange={setSection}
    />
  );
  return (
    <Screen
      list
      title={t("matrimonial.title")}
      action={
        <Button
          kind="plain"
          label={t("matrimonial.own.title")}
          onPress={() => navigation.navigate("OwnMatriProfile")}
        />
      }
    >
      {section === "browse" ? <BrowseList header={sections} /> : <InterestList direction={section} header={sections} />}
    </Screen>
  );
}
