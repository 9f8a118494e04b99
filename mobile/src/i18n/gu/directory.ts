import type * as contract from "@hub/contract/errors/directory.errors";
import type * as english from "../en/directory";
import type { Translated } from "../languages";

export const directory: Translated<typeof english.directory> = {};

export const directoryErrors: Record<keyof typeof contract.directoryErrors, string> = {};

export const directoryProblems: Record<keyof typeof contract.directoryProblems, string> = {};
