import type { Area } from "../area";

export type OperationsParams = Record<never, undefined>;

export const operationsArea: Area<OperationsParams> = { screens: {} };
