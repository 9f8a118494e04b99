import type { Area } from "../area";

export type PointsParams = Record<never, undefined>;

export const pointsArea: Area<PointsParams> = { screens: {} };
