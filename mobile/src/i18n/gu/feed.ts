import type * as contract from "@hub/contract/errors/feed.errors";
import type * as english from "../en/feed";
import type { Translated } from "../languages";

export const feed: Translated<typeof english.feed> = {};

export const feedErrors: Record<keyof typeof contract.feedErrors, string> = {};

export const feedProblems: Record<keyof typeof contract.feedProblems, string> = {};
