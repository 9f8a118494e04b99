import type * as contract from "@hub/contract/errors/market.errors";
import type * as english from "../en/market";
import type { Translated } from "../languages";

export const market: Translated<typeof english.market> = {};

export const marketErrors: Record<keyof typeof contract.marketErrors, string> = {};

export const marketProblems: Record<keyof typeof contract.marketProblems, string> = {};
