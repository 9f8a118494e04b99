import type { NotificationPermission } from "./notifications";

let tapListener: (() => void) | undefined;

/** Safari on an iPhone has no notifications outside an installed web app. */
const supported = "Notification" in globalThis;

export async function notificationPermission(): Promise<NotificationPermission> {
  const permission = supported ? Notification.permission : "denied";
  return permission === "default" ? "askable" : permission;
}

export async function askNotificationPermission(): Promise<void> {
  if (supported) await Notification.requestPermission();
}

export async function showNotification(tag: string, title: string, body: string): Promise<void> {
  try {
    new Notification(title, { body, tag }).onclick = () => {
      focus();
      tapListener?.();
    };
  } catch {
    // Chrome on Android shows notifications only through a service worker.
    await (await navigator.serviceWorker.ready).showNotification(title, { body, tag });
  }
}

export function onNotificationTap(listener: () => void): () => void {
  tapListener = listener;
  return () => (tapListener = undefined);
}
