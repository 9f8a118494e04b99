import type { CommunityPageName } from "@hub/contract/community-pages";
import { useTranslation } from "react-i18next";
import { useCommunityPage } from "../../api/account.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { currentLanguage } from "../../i18n/languages";

/** Each `# ` heading starts a card. */
function Sections({ body }: { body: string }) {
  return body.split(/^(?=# )/m).map((section, index) => {
    const [, heading, text = ""] = /^(?:# (.*))?([^]*)$/.exec(section) ?? [];
    return (
      <Card key={index}>
        {!!heading && <AppText variant="heading">{heading}</AppText>}
        <AppText selectable>{text.trim()}</AppText>
      </Card>
    );
  });
}

export function CommunityPageView({ page }: { page: CommunityPageName }) {
  const { t } = useTranslation();
  const query = useCommunityPage({ page, language: currentLanguage() });
  return (
    <Screen title={t(`account.pages.${page}`)}>
      <QueryState query={query}>{({ body }) => <Sections body={body} />}</QueryState>
    </Screen>
  );
}
