import type { IdentifierInput } from "@hub/contract/auth";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestCode, signIn } from "../../api/auth.api";
import { useCommunity } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { LanguageChoices } from "../../components/LanguageChoices";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { AreaMenu } from "../../navigation/AreaMenu";
import { CodeForm } from "./CodeForm";
import { IdentifierForm } from "./IdentifierForm";

export default function SignInScreen() {
  const { t } = useTranslation();
  const community = useCommunity();
  const [sentTo, setSentTo] = useState<IdentifierInput>();

  async function sendCode(to: IdentifierInput) {
    await requestCode(to);
    setSentTo(to);
  }

  return (
    <Screen first title={community.data?.name ?? ""}>
      <LanguageChoices />
      {!sentTo && (
        <Card look="coral">
          <AppText variant="title">{t("auth.greeting")}</AppText>
          <AppText>{t("auth.intro")}</AppText>
        </Card>
      )}
      <QueryState query={community}>
        {({ signInMethods }) => (
          <Card>
            {sentTo ? (
              <CodeForm
                sentTo={sentTo}
                confirmLabel={t("auth.signIn")}
                onCode={(code) => signIn(sentTo, code)}
                onResend={() => requestCode(sentTo)}
                onBack={() => setSentTo(undefined)}
              />
            ) : (
              <IdentifierForm methods={signInMethods} onSend={sendCode} />
            )}
          </Card>
        )}
      </QueryState>
      <Card look="menu">
        <AreaMenu place="signIn" />
      </Card>
    </Screen>
  );
}
