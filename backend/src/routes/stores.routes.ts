import type { Route } from "./route";

export const storesRoutes: Route[] = [];
