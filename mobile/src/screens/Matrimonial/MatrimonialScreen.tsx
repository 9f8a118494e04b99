import { INTEREST_DIRECTIONS } from "@hub/contract/matrimonial";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useInterests, useOwnMatriProfile } from "../../api/matrimonial.api";
import { Button } from "../../components/Button";
import { Choices } from "../../components/Chips";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { BrowseList } from "./BrowseList";
import { InterestList } from "./InterestList";
import { OwnProfilePage } from "./OwnMatriProfileScreen";

const SECTIONS = ["browse", ...INTEREST_DIRECTIONS] as const;

function Profiles() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const waiting = useInterests("received").items?.filter(({ status }) => status === "sent").length;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("browse");
  const nameOf = (name: typeof section) =>
    name === "received" && waiting ? t("matrimonial.receivedWaiting", { waiting }) : t(`matrimonial.sections.${name}`);

  const sections = (
    <Choices
      label={t("matrimonial.title")}
      options={SECTIONS.map((value) => ({ value, label: nameOf(value) }))}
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

export default function MatrimonialScreen() {
  const { t } = useTranslation();
  return useOwnMatriProfile().data?.status === "approved" ? (
    <Profiles />
  ) : (
    <OwnProfilePage title={t("matrimonial.title")} />
  );
}
