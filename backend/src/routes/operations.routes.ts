import { operationsEndpoints } from "@hub/contract/system";
import { listSetupSteps } from "../services/system.service";
import { route } from "./route";

export const operationsRoutes = [route(operationsEndpoints.setup, (ctx, { actor }) => listSetupSteps(ctx, actor))];
