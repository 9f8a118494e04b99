import { lazy } from "react";
import type { Area } from "../area";

export type StoresParams = {
  StorePlans: undefined;
  OpenStore: undefined;
  ChangePlan: undefined;
  MyStore: undefined;
  AdminStores: undefined;
};

export const storesArea: Area<StoresParams> = {
  screens: {
    StorePlans: {
      path: "store-plans",
      open: true,
      screen: lazy(() => import("../../screens/Stores/StorePlansScreen")),
    },
    OpenStore: { path: "open-store", screen: lazy(() => import("../../screens/Stores/OpenStoreScreen")) },
    ChangePlan: { path: "my-store/plan", screen: lazy(() => import("../../screens/Stores/ChangePlanScreen")) },
    MyStore: {
      path: "my-store",
      screen: lazy(() => import("../../screens/Stores/MyStoreScreen")),
      menu: { place: "me", label: "stores.myStore", order: 20 },
    },
    AdminStores: { path: "admin/stores", screen: lazy(() => import("../../screens/Stores/AdminStoresScreen")) },
  },
};
