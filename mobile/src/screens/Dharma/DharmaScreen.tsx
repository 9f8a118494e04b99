import type { ContentKind } from "@hub/contract/dharma";
import { useState, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useContentTitles } from "../../api/dharma.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Chips";
import { Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { kindOptions, languageName } from "./dharma-options";
import { AllLanguagesButton, LanguageFilter, useListedLanguage } from "./LanguageFilter";
import { QuoteGallery } from "./QuoteGallery";

/** Children go above the list. */
function TextList({ kind, children }: PropsWithChildren<{ kind: ContentKind }>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listed = useListedLanguage();
  const query = useContentTitles();
  const items = query.data?.filter((item) => item.kind === kind && item.language === (listed ?? item.language));
  return (
    <PagedList
      pages={{ ...query, items }}
      header={children}
      footer={items && <AllLanguagesButton />}
      empty={t("directory.dharma.empty")}
      renderItem={({ id, title, language }) => (
        <Card onPress={() => navigation.navigate("Reader", { id })}>
          <Row wrap spread gap="xs">
            <AppText variant="strong">{title}</AppText>
            {!listed && (
              <AppText variant="small" color="quiet">
                {languageName(language)}
              </AppText>
            )}
          </Row>
        </Card>
      )}
    />
  );
}

export default function DharmaScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<ContentKind | "quotes">("knowledge");
  const sections = (
    <Choices
      label={t("directory.dharma.section")}
      options={[...kindOptions(), { value: "quotes", label: t("directory.quotes.title") }]}
      value={section}
      onChange={setSection}
    />
  );
  return (
    <Screen list title={t("tabs.Dharma")} action={<LanguageFilter />}>
      {section === "quotes" ? <QuoteGallery>{sections}</QuoteGallery> : <TextList kind={section}>{sections}</TextList>}
    </Screen>
  );
}
