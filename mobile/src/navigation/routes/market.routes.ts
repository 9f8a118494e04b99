import { lazy } from "react";
import type { Area } from "../area";

export type MarketParams = {
  Store: { id: string };
  Product: { id: string };
  StoreInsights: { id: string };
  ShareStore: undefined;
};

export const marketArea: Area<MarketParams> = {
  screens: {
    Store: { path: "market/stores/:id", screen: lazy(() => import("../../screens/Market/StoreScreen")) },
    Product: { path: "market/products/:id", screen: lazy(() => import("../../screens/Market/ProductScreen")) },
    StoreInsights: { path: "insights/:id", screen: lazy(() => import("../../screens/Market/StoreInsightsScreen")) },
    ShareStore: { path: "my-store/share", screen: lazy(() => import("../../screens/Market/ShareStoreScreen")) },
  },
};
