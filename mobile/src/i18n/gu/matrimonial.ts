import type * as contract from "@hub/contract/errors/matrimonial.errors";
import type * as english from "../en/matrimonial";
import type { Translated } from "../languages";

export const matrimonial: Translated<typeof english.matrimonial> = {};

export const matrimonialErrors: Record<keyof typeof contract.matrimonialErrors, string> = {};

export const matrimonialProblems: Record<keyof typeof contract.matrimonialProblems, string> = {};
