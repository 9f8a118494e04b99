import type * as contract from "@hub/contract/errors/operations.errors";
import type * as english from "../en/operations";
import type { Translated } from "../languages";

export const operations: Translated<typeof english.operations> = {};

export const operationsErrors: Record<keyof typeof contract.operationsErrors, string> = {};

export const operationsProblems: Record<keyof typeof contract.operationsProblems, string> = {};
