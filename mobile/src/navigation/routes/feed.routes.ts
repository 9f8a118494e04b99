import type { Area } from "../area";

export type FeedParams = Record<never, undefined>;

export const feedArea: Area<FeedParams> = { screens: {} };
