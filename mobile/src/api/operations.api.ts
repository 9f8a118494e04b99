import { operationsEndpoints } from "@hub/contract/system";
import { useRead } from "./hooks";

export const useSetupSteps = () => useRead(operationsEndpoints.setup, {});
