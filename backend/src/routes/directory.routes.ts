import type { Route } from "./route";

export const directoryRoutes: Route[] = [];
