import AsyncStorage from "@react-native-async-storage/async-storage";
import { t } from "i18next";
import { useEffect } from "react";
import { useNotificationSettings } from "../../api/push.api";
import { randomKey } from "../../api/random-key";
import { notificationPermission, onNotificationTap, showNotification } from "../../device/notifications";
import { pushGateway } from "../../live/push-gateway";
import { navigate } from "../../navigation/navigation-ref";
import { useConnected } from "../../store/connection.store";
import { MEMBER_PREFIX } from "../../store/session.store";
import { showToast } from "../../store/toast.store";
import { describeVihaarChange } from "./vihaar-words";

const TOKEN_KEY = `${MEMBER_PREFIX}deviceToken`;

const openVihaar = () => navigate("Vihaar");

/** With no vendor to issue a token, the device makes up its own. */
async function registerDevice(): Promise<void> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomKey();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  await pushGateway.register(token);
}

export function PushListener() {
  const wanted = useNotificationSettings().data?.vihaar;
  const connected = useConnected();

  useEffect(() => {
    if (!connected || wanted === undefined) return;
    // A failure is made good at the next start or reconnection.
    (wanted ? registerDevice() : pushGateway.unregister()).catch(() => undefined);
  }, [wanted, connected]);

  useEffect(
    () =>
      pushGateway.onMessage(async ({ data }) => {
        const text = describeVihaarChange(data);
        showToast(text, openVihaar);
        if ((await notificationPermission()) === "granted")
          await showNotification(String(data.id), t("directory.vihaar.title"), text);
      }),
    [],
  );
  useEffect(() => onNotificationTap(openVihaar), []);

  return null;
}
