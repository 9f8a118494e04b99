import type { PageAddress } from "@hub/contract/community-pages";
import { t } from "i18next";
import { lazy } from "react";
import type { Area } from "../area";

export type AccountParams = {
  Guidelines: undefined;
  Privacy: undefined;
  Contact: undefined;
  AdminPages: undefined;
  EditCommunityPage: PageAddress;
  SignInDetails: undefined;
  DownloadData: undefined;
  DeleteAccount: undefined;
};

export const accountArea: Area<AccountParams> = {
  screens: {
    Guidelines: {
      path: "guidelines",
      screen: lazy(() => import("../../screens/Account/GuidelinesScreen")),
      open: true,
      menu: { place: "signIn", label: "account.pages.guidelines", order: 10 },
    },
    Privacy: {
      path: "privacy",
      screen: lazy(() => import("../../screens/Account/PrivacyScreen")),
      open: true,
      menu: { place: "signIn", label: "account.pages.privacy", order: 20 },
    },
    Contact: {
      path: "contact",
      screen: lazy(() => import("../../screens/Account/ContactScreen")),
      open: true,
      menu: { place: "signIn", label: "account.pages.contact", order: 30 },
    },
    AdminPages: {
      path: "admin/pages",
      screen: lazy(() => import("../../screens/Account/AdminPagesScreen")),
      menu: { place: "admin", label: "account.editor.title", order: 85 },
    },
    EditCommunityPage: {
      path: "admin/pages/:page/:language",
      screen: lazy(() => import("../../screens/Account/EditCommunityPageScreen")),
    },
    SignInDetails: {
      path: "sign-in-details",
      screen: lazy(() => import("../../screens/Account/SignInDetailsScreen")),
      menu: { place: "settings", label: "account.identifiers.title", order: 5 },
    },
    DownloadData: {
      path: "my-data",
      screen: lazy(() => import("../../screens/Account/DownloadDataScreen")),
      menu: { place: "settings", label: "account.download.title", order: 80 },
    },
    DeleteAccount: {
      path: "delete-account",
      screen: lazy(() => import("../../screens/Account/DeleteAccountScreen")),
      menu: { place: "settings", label: "account.deletion.title", order: 90 },
    },
  },
  events: {
    "account.moved": {
      refreshes: ["/me"],
      describe: () => t("account.move.notice"),
      open: (navigate) => navigate("SignInDetails"),
    },
  },
};
