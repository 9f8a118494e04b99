import { useTranslation } from "react-i18next";
import { signOut } from "../../api/auth.api";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Field } from "../../components/Field";
import { LanguageChoices } from "../../components/LanguageChoices";
import { Screen } from "../../components/Screen";
import { AreaMenu } from "../../navigation/AreaMenu";
import { confirm } from "../../store/dialog.store";

export default function SettingsScreen() {
  const { t } = useTranslation();

  async function askToSignOut() {
    if (
      await confirm({
        title: t("auth.signOutQuestion"),
        message: t("auth.signOutEffect"),
        confirmLabel: t("auth.signOut"),
      })
    )
      await signOut();
  }

  return (
    <Screen title={t("me.settings")}>
      <Field label={t("common.language")}>
        <LanguageChoices />
      </Field>
      <Card look="menu">
        <AreaMenu place="settings" />
      </Card>
      <Card look="menu">
        <AreaMenu place="signIn" />
      </Card>
      <Button kind="secondary" label={t("auth.signOut")} onPress={askToSignOut} />
    </Screen>
  );
}
