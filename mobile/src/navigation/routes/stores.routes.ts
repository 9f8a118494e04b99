import type { Area } from "../area";

export type StoresParams = Record<never, undefined>;

export const storesArea: Area<StoresParams> = { screens: {} };
