import type { ContentKind } from "@hub/contract/dharma";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useContentTitles } from "../../api/dharma.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Choices } from "../../components/Chips";
import { Column, Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { useAppNavigation } from "../../navigation/hooks";
import { chooseReading, useReading } from "../../store/reading.store";
import { colors } from "../../theme/colors";
import { space } from "../../theme/metrics";
import { kindOptions, LANGUAGE_OPTIONS, languageName } from "./dharma-options";
import { QuoteGallery } from "./QuoteGallery";

function LanguageFilter() {
  const { t } = useTranslation();
  return (
    <Choices
      scrolls
      label={t("common.language")}
      options={[{ value: null, label: t("directory.dharma.allLanguages") }, ...LANGUAGE_OPTIONS]}
      value={useReading(({ language }) => language)}
      onChange={(language) => chooseReading({ language })}
    />
  );
}

function TextList({ kind }: { kind: ContentKind }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const chosen = useReading(({ language }) => language);
  const query = useContentTitles();
  const items = query.data?.filter((item) => item.kind === kind && item.language === (chosen ?? item.language));
  return (
    <PagedList
      pages={{ ...query, items }}
      header={<LanguageFilter />}
      empty={t("directory.dharma.empty")}
      renderItem={({ id, title, language }) => (
        <Card onPress={() => navigation.navigate("Reader", { id })}>
          <Row wrap spread gap="xs">
            <AppText variant="strong">{title}</AppText>
            {!chosen && (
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
  return (
    <Screen list title={t("tabs.Dharma")}>
      <Column style={styles.sections}>
        <Choices
          label={t("directory.dharma.section")}
          options={[...kindOptions(), { value: "quotes", label: t("directory.quotes.title") }]}
          value={section}
          onChange={setSection}
        />
      </Column>
      {section === "quotes" ? (
        <QuoteGallery>
          <LanguageFilter />
        </QuoteGallery>
      ) : (
        <TextList key={section} kind={section} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
  },
});
