import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { queryClient } from "../../api/query-client";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { askNotificationPermission, notificationPermission } from "../../device/notifications";
import { SettingsButton } from "../../device/SettingsButton";

const queryKey = ["notification permission"];

export async function askToNotify(): Promise<void> {
  if ((await notificationPermission()) === "askable") await askNotificationPermission();
  await queryClient.invalidateQueries({ queryKey });
}

/** Draws nothing once the device allows notifications. */
export function PermissionHint() {
  const { t } = useTranslation();
  const permission = useQuery({ queryKey, queryFn: notificationPermission }).data;
  if (!permission || permission === "granted") return null;
  return (
    <Notice tone="waiting" text={t(`directory.alerts.${permission}`)}>
      {permission === "askable" && (
        <Button kind="secondary" label={t("directory.alerts.allow")} onPress={askToNotify} />
      )}
      {permission === "denied" && <SettingsButton />}
    </Notice>
  );
}
