import type * as contract from "@hub/contract/errors/account.errors";
import type * as english from "../en/account";
import type { Translated } from "../languages";

export const account: Translated<typeof english.account> = {};

export const accountErrors: Record<keyof typeof contract.accountErrors, string> = {};

export const accountProblems: Record<keyof typeof contract.accountProblems, string> = {};
