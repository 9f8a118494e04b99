import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
} from "expo-notifications";
import { t } from "i18next";

export type NotificationPermission = "granted" | "denied" | "askable";

const CHANNEL = "vihaar";

// The app draws its own banner, so the system only lists the notification.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android reports "denied" before it was ever asked, so only `canAskAgain` tells the two apart.
const permissionOf = ({ granted, canAskAgain }: NotificationPermissionsStatus): NotificationPermission =>
  granted ? "granted" : canAskAgain ? "askable" : "denied";

const createChannel = () =>
  setNotificationChannelAsync(CHANNEL, { name: t("directory.alerts.vihaar"), importance: AndroidImportance.DEFAULT });

export const notificationPermission = async () => permissionOf(await getPermissionsAsync());

export async function askNotificationPermission(): Promise<void> {
  // Android asks only on behalf of an app that has a channel.
  await createChannel();
  await requestPermissionsAsync();
}

/** A later notification with the same `tag` replaces the earlier one. */
export async function showNotification(tag: string, title: string, body: string): Promise<void> {
  await createChannel();
  await scheduleNotificationAsync({
    identifier: tag,
    content: { title, body, sound: true },
    trigger: { channelId: CHANNEL },
  });
}

export function onNotificationTap(listener: () => void): () => void {
  function answer() {
    clearLastNotificationResponse();
    listener();
  }
  const subscription = addNotificationResponseReceivedListener(answer);
  // A tap that started the app came before any listener. It is answered once the screens are mounted.
  const startingTap = setTimeout(() => getLastNotificationResponse() && answer());
  return () => {
    clearTimeout(startingTap);
    subscription.remove();
  };
}
