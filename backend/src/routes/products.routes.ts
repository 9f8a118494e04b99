import type { Route } from "./route";

export const productsRoutes: Route[] = [];
