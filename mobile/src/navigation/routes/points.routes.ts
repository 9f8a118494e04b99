import type { EventData } from "@hub/contract/notifications";
import { t } from "i18next";
import { lazy } from "react";
import { POINTS_PATHS } from "../../api/points.api";
import { formatDate } from "../../format/dates";
import { counted, formatChange } from "../../format/points";
import type { EventRule } from "../../live/events";
import { PointsCompanion } from "../../screens/Points/PointsCompanion";
import type { Area } from "../area";
import type { Navigate } from "../types";

export type PointsParams = {
  Points: { section?: string } | undefined;
  BenefitCode: { id: string };
  BenefitCounter: undefined;
  AdminBenefits: undefined;
  BenefitEditor: { id?: string } | undefined;
  AdminMembers: undefined;
  AdminMember: { id: string };
  CardRenewals: undefined;
  PointsReport: undefined;
  AuditLog: undefined;
};

const refreshes = POINTS_PATHS;
const openCode = (navigate: Navigate, { id }: EventData) => navigate("BenefitCode", { id: String(id) });
const openCard = (navigate: Navigate) => navigate("Home", { screen: "Me" }, { pop: true });

const cardEvent = (words: "cardExtended" | "cardExpiring" | "cardExpired"): EventRule => ({
  refreshes,
  describe: ({ validUntil }) => t(`points.events.${words}`, { date: formatDate(String(validUntil)) }),
  open: openCard,
});

export const pointsArea: Area<PointsParams> = {
  screens: {
    Points: {
      path: "points",
      screen: lazy(() => import("../../screens/Points/PointsScreen")),
      menu: { place: "me", label: "points.title", order: 10 },
    },
    BenefitCode: { path: "codes/:id", screen: lazy(() => import("../../screens/Points/CodeScreen")) },
    BenefitCounter: {
      path: "counter",
      screen: lazy(() => import("../../screens/Points/CounterScreen")),
      menu: { place: "admin", label: "points.counter.title", order: 10 },
    },
    AdminMembers: {
      path: "admin/members",
      screen: lazy(() => import("../../screens/Points/MembersScreen")),
      menu: { place: "admin", label: "points.members.title", order: 11 },
    },
    AdminMember: { path: "admin/members/:id", screen: lazy(() => import("../../screens/Points/MemberScreen")) },
    CardRenewals: {
      path: "admin/cards",
      screen: lazy(() => import("../../screens/Points/CardRenewalsScreen")),
      menu: { place: "admin", label: "points.cards.title", order: 12 },
    },
    AdminBenefits: {
      path: "admin/benefits",
      screen: lazy(() => import("../../screens/Points/AdminBenefitsScreen")),
      menu: { place: "admin", label: "points.editor.list", order: 13 },
    },
    BenefitEditor: {
      path: "admin/benefit/:id?",
      screen: lazy(() => import("../../screens/Points/BenefitEditorScreen")),
    },
    PointsReport: {
      path: "admin/points",
      screen: lazy(() => import("../../screens/Points/PointsReportScreen")),
      menu: { place: "admin", label: "points.report.title", order: 14 },
    },
    AuditLog: {
      path: "admin/audit",
      screen: lazy(() => import("../../screens/Points/AuditLogScreen")),
      menu: { place: "admin", label: "points.log.title", order: 90 },
    },
  },
  events: {
    "points.changed": { refreshes },
    "points.adjusted": {
      refreshes,
      describe: ({ delta }) => t("points.events.adjusted", { change: formatChange(Number(delta)) }),
      open: (navigate) => navigate("Points", { section: "history" }),
    },
    "code.used": { refreshes, describe: ({ title }) => t("points.events.codeUsed", { title }), open: openCode },
    "code.expired": {
      refreshes,
      describe: ({ title, points }) =>
        points
          ? t("points.events.codeRefunded", { title, ...counted(Number(points)) })
          : t("points.events.codeExpired", { title }),
      open: openCode,
    },
    "benefit.partnered": {
      refreshes: ["/me/counter"],
      describe: ({ title }) => t("points.events.partnered", { title }),
      open: (navigate) => navigate("BenefitCounter"),
    },
    "card.extended": cardEvent("cardExtended"),
    "card.expiring": cardEvent("cardExpiring"),
    "card.expired": cardEvent("cardExpired"),
    "card.renewal_requested": {
      refreshes: ["/admin/cards"],
      describe: ({ memberNo }) => t("points.events.renewalRequested", { memberNo }),
      open: (navigate) => navigate("CardRenewals"),
    },
    "card.renewal_declined": {
      refreshes: ["/me/card"],
      describe: ({ reason }) => t("points.events.renewalDeclined", { reason }),
      open: openCard,
    },
    "role.changed": {
      refreshes: ["/me", "/admin"],
      describe: ({ role }) => t(role === "admin" ? "points.events.madeAdmin" : "points.events.noLongerAdmin"),
    },
    "ledger.checked": { refreshes: ["/admin/points/integrity"] },
    "ledger.mismatch": {
      describe: ({ count }) => t("points.report.unsound", counted(Number(count))),
      open: (navigate) => navigate("PointsReport"),
    },
  },
  Companion: PointsCompanion,
};
