import type * as contract from "@hub/contract/errors/stores.errors";
import type * as english from "../en/stores";
import type { Translated } from "../languages";

export const stores: Translated<typeof english.stores> = {};

export const storesErrors: Record<keyof typeof contract.storesErrors, string> = {};

export const storesProblems: Record<keyof typeof contract.storesProblems, string> = {};
