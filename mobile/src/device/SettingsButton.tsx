import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "../components/Button";

/** Leads to the phone's page for this app, the only place where a refused permission can be given. */
export function SettingsButton() {
  const { t } = useTranslation();
  return <Button kind="secondary" label={t("common.openSettings")} onPress={() => Linking.openSettings()} />;
}
