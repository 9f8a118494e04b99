import type { Route } from "./route";

export const matrimonialRoutes: Route[] = [];
