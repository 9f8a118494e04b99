import { formatRupees } from "@hub/contract/money";
import type { EventData } from "@hub/contract/notifications";
import { t } from "i18next";
import { lazy } from "react";
import { PAYMENT_PATHS } from "../../api/payments.api";
import { sellsPlansHere } from "../../api/stores.api";
import { formatDate } from "../../format/dates";
import type { EventRule } from "../../live/events";
import type { Area } from "../area";

export type StoresParams = {
  StorePlans: undefined;
  OpenStore: undefined;
  DescribeStore: { planId: string };
  MyStore: undefined;
  StoreSettings: undefined;
  EditStore: undefined;
  ChangePlan: undefined;
  Checkout: { planId: string };
  Payment: { id: string };
  PaymentHistory: undefined;
  AdminPayments: undefined;
  UnmatchedMoney: undefined;
  NoteUnmatched: undefined;
  Takings: undefined;
  AdminStores: undefined;
  AdminStore: { id: string };
  RecordPayment: { id: string };
  AdminPlans: undefined;
  EditPlan: { id?: string } | undefined;
};

const amountIn = ({ amountMinor }: EventData) => formatRupees(Number(amountMinor));
const expiryIn = ({ expiresAt }: EventData) => formatDate(String(expiresAt));

const toMyStore: EventRule = { refreshes: PAYMENT_PATHS, open: (navigate) => navigate("MyStore") };
const toPayment: EventRule = {
  refreshes: PAYMENT_PATHS,
  open: (navigate, { id }) => navigate("Payment", { id: String(id) }),
};

export const storesArea: Area<StoresParams> = {
  screens: {
    StorePlans: {
      path: "store-plans",
      open: true,
      screen: lazy(() => import("../../screens/Stores/StorePlansScreen")),
      menu: { place: "signIn", label: "stores.plans.title", order: 0, shownIn: sellsPlansHere },
    },
    OpenStore: { path: "open-store", screen: lazy(() => import("../../screens/Stores/OpenStoreScreen")) },
    DescribeStore: {
      path: "open-store/:planId",
      screen: lazy(() => import("../../screens/Stores/DescribeStoreScreen")),
    },
    MyStore: {
      path: "my-store",
      screen: lazy(() => import("../../screens/Stores/MyStoreScreen")),
      menu: { place: "me", label: "stores.myStore", order: 20 },
    },
    StoreSettings: {
      path: "my-store/settings",
      screen: lazy(() => import("../../screens/Stores/StoreSettingsScreen")),
    },
    EditStore: { path: "my-store/details", screen: lazy(() => import("../../screens/Stores/EditStoreScreen")) },
    ChangePlan: { path: "my-store/plan", screen: lazy(() => import("../../screens/Stores/ChangePlanScreen")) },
    Checkout: { path: "my-store/pay/:planId", screen: lazy(() => import("../../screens/Stores/CheckoutScreen")) },
    Payment: { path: "my-store/payments/:id", screen: lazy(() => import("../../screens/Stores/PaymentScreen")) },
    PaymentHistory: {
      path: "my-store/payments",
      screen: lazy(() => import("../../screens/Stores/PaymentHistoryScreen")),
    },
    AdminPayments: {
      path: "admin/payments",
      screen: lazy(() => import("../../screens/Treasury/AdminPaymentsScreen")),
      menu: { place: "admin", label: "stores.desk.title", order: 20 },
    },
    UnmatchedMoney: {
      path: "admin/unmatched",
      screen: lazy(() => import("../../screens/Treasury/UnmatchedMoneyScreen")),
      menu: { place: "admin", label: "stores.unmatched.title", order: 21 },
    },
    NoteUnmatched: {
      path: "admin/unmatched/new",
      screen: lazy(() => import("../../screens/Treasury/NoteUnmatchedScreen")),
    },
    Takings: {
      path: "admin/takings",
      screen: lazy(() => import("../../screens/Treasury/TakingsScreen")),
      menu: { place: "admin", label: "stores.takings.title", order: 22 },
    },
    AdminStores: {
      path: "admin/stores",
      screen: lazy(() => import("../../screens/Treasury/AdminStoresScreen")),
      menu: { place: "admin", label: "stores.admin.title", order: 23 },
    },
    AdminStore: { path: "admin/stores/:id", screen: lazy(() => import("../../screens/Treasury/AdminStoreScreen")) },
    RecordPayment: {
      path: "admin/stores/:id/record",
      screen: lazy(() => import("../../screens/Treasury/RecordPaymentScreen")),
    },
    AdminPlans: {
      path: "admin/plans",
      screen: lazy(() => import("../../screens/Treasury/AdminPlansScreen")),
      menu: { place: "admin", label: "stores.planEditor.title", order: 24 },
    },
    EditPlan: { path: "admin/plans/edit", screen: lazy(() => import("../../screens/Treasury/EditPlanScreen")) },
  },
  events: {
    "payment.succeeded": {
      ...toPayment,
      describe: (data) => t("stores.events.succeeded", { amount: amountIn(data), date: expiryIn(data) }),
    },
    "payment.failed": { ...toPayment, describe: (data) => t("stores.events.failed", { amount: amountIn(data) }) },
    "payment.reversed": { ...toPayment, describe: (data) => t("stores.events.reversed", { amount: amountIn(data) }) },
    "store.expiring": { ...toMyStore, describe: (data) => t("stores.events.expiring", { date: expiryIn(data) }) },
    "store.products_hidden": {
      ...toMyStore,
      describe: ({ count }) => t("stores.events.productsHidden", { count: Number(count) }),
    },
    "store.suspended": { ...toMyStore, describe: () => t("stores.events.suspended") },
    "store.restored": { ...toMyStore, describe: () => t("stores.events.restored") },
    "payment.waiting": {
      refreshes: ["/admin/payments"],
      describe: (data) => t("stores.events.waiting", { amount: amountIn(data) }),
      open: (navigate) => navigate("AdminPayments"),
    },
    "payment.unmatched": {
      refreshes: ["/admin/payments"],
      describe: (data) => t("stores.events.unmatched", { amount: amountIn(data) }),
      open: (navigate) => navigate("UnmatchedMoney"),
    },
  },
};
