import type { Area } from "../area";

export type MatrimonialParams = Record<never, undefined>;

export const matrimonialArea: Area<MatrimonialParams> = { screens: {} };
