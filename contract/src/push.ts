import { z } from "zod";
import { endpoint } from "./endpoint";
import { text } from "./fields";

const deviceToken = z.object({ token: text(500), platform: text(20) });
export type DeviceToken = z.output<typeof deviceToken>;

const notificationSettings = z.object({ vihaar: z.boolean() });
export type NotificationSettings = z.output<typeof notificationSettings>;

export const pushEndpoints = {
  register: endpoint({
    method: "post",
    path: "/device-tokens",
    access: "member",
    summary: "Store this device's push token until its session ends",
    body: deviceToken,
    reply: deviceToken,
  }),
  unregister: endpoint({
    method: "delete",
    path: "/device-tokens",
    access: "member",
    summary: "Forget this device's push token",
  }),
  settings: endpoint({
    method: "get",
    path: "/me/notification-settings",
    access: "member",
    summary: "What the caller wants to be told of",
    reply: notificationSettings,
  }),
  saveSettings: endpoint({
    method: "put",
    path: "/me/notification-settings",
    access: "member",
    summary: "Choose what to be told of",
    body: notificationSettings,
    reply: notificationSettings,
  }),
};
