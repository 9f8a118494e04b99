import type { IdentifierInput } from "@hub/contract/auth";
import { formatPhone } from "@hub/contract/phone";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestIdentifierCode, useSetIdentifier } from "../../api/account.api";
import { useCommunity, useMe } from "../../api/members.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Fact } from "../../components/Fact";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { showToast } from "../../store/toast.store";
import { CodeForm } from "../Auth/CodeForm";
import { IdentifierForm } from "../Auth/IdentifierForm";

export default function SignInDetailsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const community = useCommunity();
  const setIdentifier = useSetIdentifier();
  const [sentTo, setSentTo] = useState<IdentifierInput>();
  const none = t("account.identifiers.none");

  async function sendCode(to: IdentifierInput) {
    await requestIdentifierCode(to);
    setSentTo(to);
  }

  async function save(code: string) {
    await setIdentifier.run({ body: { ...sentTo, code } });
    setSentTo(undefined);
    showToast(t("common.saved"));
  }

  return (
    <Screen title={t("account.identifiers.title")}>
      <QueryState query={me}>
        {({ phone, email }) => (
          <Card>
            <Fact label={t("common.phone")} value={phone ? formatPhone(phone) : none} />
            <Fact label={t("common.email")} value={email ?? none} />
          </Card>
        )}
      </QueryState>
      <Card>
        <AppText variant="heading">{t("account.identifiers.change")}</AppText>
        <AppText color="quiet">{t("account.identifiers.effect")}</AppText>
        {sentTo ? (
          <CodeForm
            writes
            sentTo={sentTo}
            confirmLabel={t("common.save")}
            onCode={save}
            onResend={() => requestIdentifierCode(sentTo)}
            onBack={() => setSentTo(undefined)}
          />
        ) : (
          <QueryState query={community}>
            {({ signInMethods }) => <IdentifierForm writes methods={signInMethods} onSend={sendCode} />}
          </QueryState>
        )}
      </Card>
    </Screen>
  );
}
