import { VIHAAR_UPDATED } from "@hub/contract/vihaar";
import { t } from "i18next";
import { lazy } from "react";
import type { EventRule } from "../../live/events";
import { PushListener } from "../../screens/Vihaar/PushListener";
import { describeVihaarChange } from "../../screens/Vihaar/vihaar-words";
import type { Area } from "../area";

type Named = { id: string };
type NamedOrNew = { id?: string } | undefined;

export type DirectoryParams = {
  Professional: Named;
  MyListing: undefined;
  EditListing: undefined;
  ListingQueue: undefined;
  ListingReview: Named;
  Sthanak: Named;
  AdminSthanaks: undefined;
  EditSthanak: NamedOrNew;
  Vihaar: undefined;
  NotificationSettings: undefined;
  AdminVihaar: undefined;
  EditVihaar: NamedOrNew;
  Reader: Named;
  AdminContent: undefined;
  EditContent: NamedOrNew;
  Quote: Named;
  AdminQuotes: undefined;
  EditQuote: NamedOrNew;
};

const listingDecided = (outcome: "verified" | "rejected"): EventRule => ({
  refreshes: ["/me/professional", "/professionals"],
  describe: () => t(`directory.events.${outcome}`),
  open: (navigate) => navigate("MyListing"),
});

export const directoryArea: Area<DirectoryParams> = {
  screens: {
    Professional: {
      path: "professionals/:id",
      screen: lazy(() => import("../../screens/Directory/ProfessionalScreen")),
    },
    MyListing: {
      path: "my-listing",
      screen: lazy(() => import("../../screens/Directory/MyListingScreen")),
      menu: { place: "me", label: "directory.listing.mine", order: 35 },
    },
    EditListing: { path: "my-listing/edit", screen: lazy(() => import("../../screens/Directory/EditListingScreen")) },
    ListingQueue: {
      path: "admin/professionals",
      screen: lazy(() => import("../../screens/Directory/ListingQueueScreen")),
      menu: { place: "admin", label: "directory.review.title", order: 30 },
    },
    ListingReview: {
      path: "admin/professionals/:id",
      screen: lazy(() => import("../../screens/Directory/ListingReviewScreen")),
    },
    Sthanak: { path: "sthanaks/:id", screen: lazy(() => import("../../screens/Directory/SthanakScreen")) },
    AdminSthanaks: {
      path: "admin/sthanaks",
      screen: lazy(() => import("../../screens/Directory/AdminSthanaksScreen")),
      menu: { place: "admin", label: "directory.sthanaks.title", order: 71 },
    },
    EditSthanak: {
      path: "admin/sthanaks/edit/:id?",
      screen: lazy(() => import("../../screens/Directory/EditSthanakScreen")),
    },
    Vihaar: { path: "vihaar", screen: lazy(() => import("../../screens/Vihaar/VihaarScreen")) },
    NotificationSettings: {
      path: "notification-settings",
      screen: lazy(() => import("../../screens/Vihaar/NotificationSettingsScreen")),
      menu: { place: "settings", label: "directory.alerts.title", order: 15 },
    },
    AdminVihaar: {
      path: "admin/vihaar",
      screen: lazy(() => import("../../screens/Vihaar/AdminVihaarScreen")),
      menu: { place: "admin", label: "directory.vihaar.title", order: 70 },
    },
    EditVihaar: { path: "admin/vihaar/edit/:id?", screen: lazy(() => import("../../screens/Vihaar/EditVihaarScreen")) },
    Reader: { path: "texts/:id", screen: lazy(() => import("../../screens/Dharma/ReaderScreen")) },
    AdminContent: {
      path: "admin/texts",
      screen: lazy(() => import("../../screens/Dharma/AdminContentScreen")),
      menu: { place: "admin", label: "directory.dharma.texts", order: 72 },
    },
    EditContent: {
      path: "admin/texts/edit/:id?",
      screen: lazy(() => import("../../screens/Dharma/EditContentScreen")),
    },
    Quote: { path: "quotes/:id", screen: lazy(() => import("../../screens/Dharma/QuoteScreen")) },
    AdminQuotes: {
      path: "admin/quotes",
      screen: lazy(() => import("../../screens/Dharma/AdminQuotesScreen")),
      menu: { place: "admin", label: "directory.quotes.title", order: 73 },
    },
    EditQuote: { path: "admin/quotes/edit/:id?", screen: lazy(() => import("../../screens/Dharma/EditQuoteScreen")) },
  },
  events: {
    [VIHAAR_UPDATED]: {
      refreshes: ["/vihaar"],
      describe: describeVihaarChange,
      open: (navigate) => navigate("Vihaar"),
      quiet: true,
    },
    "professional.submitted": {
      refreshes: ["/admin/professionals"],
      describe: () => t("directory.events.submitted"),
      open: (navigate) => navigate("ListingQueue"),
    },
    "professional.verified": listingDecided("verified"),
    "professional.rejected": listingDecided("rejected"),
  },
  Companion: PushListener,
};
