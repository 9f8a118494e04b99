import { lazy } from "react";
import type { Area } from "../area";

export type MeParams = { Notifications: undefined; Settings: undefined; EditProfile: undefined; Admin: undefined };

export const meArea: Area<MeParams> = {
  screens: {
    Notifications: { path: "notifications", screen: lazy(() => import("../../screens/Me/NotificationsScreen")) },
    Settings: { path: "settings", screen: lazy(() => import("../../screens/Me/SettingsScreen")) },
    EditProfile: {
      path: "profile",
      screen: lazy(() => import("../../screens/Me/EditProfileScreen")),
      menu: { place: "settings", label: "me.editProfile", order: 0 },
    },
    Admin: { path: "admin", screen: lazy(() => import("../../screens/Admin/AdminMenuScreen")) },
  },
};
