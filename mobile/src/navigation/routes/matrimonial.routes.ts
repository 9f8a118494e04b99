import { t } from "i18next";
import { lazy } from "react";
import type { EventRule } from "../../live/events";
import type { Area } from "../area";

export type MatrimonialParams = {
  Matrimonial: undefined;
  OwnMatriProfile: undefined;
  EditMatriProfile: undefined;
  MatriProfile: { id: string };
  MatriQueue: undefined;
  ReviewMatriProfile: { id: string };
};

const reviewEvent = (outcome: "approved" | "rejected"): EventRule => ({
  refreshes: ["/me/matrimonial", "/matrimonial"],
  describe: () => t(`matrimonial.events.${outcome}`),
  open: (navigate) => navigate("Matrimonial"),
});

const interestEvent = (step: "received" | "accepted" | "declined"): EventRule => ({
  refreshes: ["/matrimonial"],
  describe: () => t(`matrimonial.events.${step}`),
  open: (navigate, { profileId }) => navigate("MatriProfile", { id: String(profileId) }),
});

export const matrimonialArea: Area<MatrimonialParams> = {
  screens: {
    Matrimonial: {
      path: "matrimonial",
      screen: lazy(() => import("../../screens/Matrimonial/MatrimonialScreen")),
      menu: { place: "me", label: "matrimonial.title", order: 30 },
    },
    OwnMatriProfile: {
      path: "matrimonial/mine",
      screen: lazy(() => import("../../screens/Matrimonial/OwnMatriProfileScreen")),
    },
    EditMatriProfile: {
      path: "matrimonial/edit",
      screen: lazy(() => import("../../screens/Matrimonial/EditMatriProfileScreen")),
    },
    MatriProfile: {
      path: "matrimonial/profiles/:id",
      screen: lazy(() => import("../../screens/Matrimonial/MatriProfileScreen")),
    },
    MatriQueue: {
      path: "admin/matrimonial",
      screen: lazy(() => import("../../screens/Matrimonial/MatriQueueScreen")),
      menu: { place: "admin", label: "matrimonial.review.queue", order: 45 },
    },
    ReviewMatriProfile: {
      path: "admin/matrimonial/:id",
      screen: lazy(() => import("../../screens/Matrimonial/ReviewMatriProfileScreen")),
    },
  },
  events: {
    "matrimonial.submitted": {
      refreshes: ["/admin/matrimonial"],
      describe: () => t("matrimonial.events.submitted"),
      open: (navigate) => navigate("MatriQueue"),
    },
    "matrimonial.approved": reviewEvent("approved"),
    "matrimonial.rejected": reviewEvent("rejected"),
    "interest.received": interestEvent("received"),
    "interest.accepted": interestEvent("accepted"),
    "interest.declined": interestEvent("declined"),
  },
};
