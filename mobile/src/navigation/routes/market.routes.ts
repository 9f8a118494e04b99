import { lazy } from "react";
import type { Area } from "../area";

export type MarketParams = {
  StoreInsights: { id: string };
  ShareStore: undefined;
};

export const marketArea: Area<MarketParams> = {
  screens: {
    StoreInsights: { path: "insights/:id", screen: lazy(() => import("../../screens/Market/StoreInsightsScreen")) },
    ShareStore: { path: "my-store/share", screen: lazy(() => import("../../screens/Market/ShareStoreScreen")) },
  },
};
