import type { Area } from "../area";

export type AccountParams = Record<never, undefined>;

export const accountArea: Area<AccountParams> = { screens: {} };
