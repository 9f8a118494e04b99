import { authRoutes } from "./auth.routes";
import { mediaRoutes } from "./media.routes";
import { membersRoutes } from "./members.routes";
import { systemRoutes } from "./system.routes";
import { storesRoutes } from "./stores.routes";
import { productsRoutes } from "./products.routes";
import { marketRoutes } from "./market.routes";
import { pointsRoutes } from "./points.routes";
import { feedRoutes } from "./feed.routes";
import { directoryRoutes } from "./directory.routes";
import { matrimonialRoutes } from "./matrimonial.routes";
import { accountRoutes } from "./account.routes";
import { operationsRoutes } from "./operations.routes";

export const ROUTES = [
  ...systemRoutes,
  ...authRoutes,
  ...mediaRoutes,
  ...membersRoutes,
  ...storesRoutes,
  ...productsRoutes,
  ...marketRoutes,
  ...pointsRoutes,
  ...feedRoutes,
  ...directoryRoutes,
  ...matrimonialRoutes,
  ...accountRoutes,
  ...operationsRoutes,
];
