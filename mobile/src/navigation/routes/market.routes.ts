import type { Area } from "../area";

export type MarketParams = Record<never, undefined>;

export const marketArea: Area<MarketParams> = { screens: {} };
