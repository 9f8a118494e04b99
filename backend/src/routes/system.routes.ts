import { systemEndpoints } from "@hub/contract/system";
import { checkHealth, describeCommunity } from "../services/system.service";
import { route } from "./route";

export const systemRoutes = [
  route(systemEndpoints.health, checkHealth),
  route(systemEndpoints.community, describeCommunity),
];
