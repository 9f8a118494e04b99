import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNotificationSettings, useSaveNotificationSettings } from "../../api/push.api";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SwitchRow } from "../../components/SwitchRow";
import { useSingleTap } from "../../components/double-tap";
import { PermissionHint } from "./PermissionHint";

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const save = useSaveNotificationSettings();
  const [wanted, setWanted] = useState(false);

  const change = useSingleTap((vihaar: boolean) => {
    if (save.busy) return;
    setWanted(vihaar);
    save.fire({ body: { vihaar } });
  });

  return (
    <Screen title={t("directory.alerts.title")}>
      <QueryState query={useNotificationSettings()}>
        {({ vihaar }) => (
          <>
            <Card>
              <SwitchRow
                writes
                label={t("directory.alerts.vihaar")}
                hint={t("directory.alerts.vihaarHint")}
                value={save.busy ? wanted : vihaar}
                onChange={change}
              />
            </Card>
            {vihaar && <PermissionHint />}
            <AppText color="quiet">{t("directory.alerts.whileOpen")}</AppText>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
