import { COMMUNITY_PAGES } from "@hub/contract/community-pages";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Column } from "../../components/Layout";
import { MenuRow } from "../../components/MenuRow";
import { Screen } from "../../components/Screen";
import { LANGUAGE_NAMES, LANGUAGES } from "../../i18n/languages";
import { useAppNavigation } from "../../navigation/hooks";

export default function AdminPagesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t("account.editor.title")}>
      <AppText color="quiet">{t("account.editor.intro")}</AppText>
      {COMMUNITY_PAGES.map((page) => (
        <Column key={page} gap="sm" role="group" aria-label={t(`account.pages.${page}`)}>
          <AppText variant="heading">{t(`account.pages.${page}`)}</AppText>
          <Card look="menu">
            {LANGUAGES.map((language) => (
              <MenuRow
                key={language}
                label={LANGUAGE_NAMES[language]}
                onPress={() => navigation.navigate("EditCommunityPage", { page, language })}
              />
            ))}
          </Card>
        </Column>
      ))}
    </Screen>
  );
}
