import type * as contract from "@hub/contract/errors/points.errors";
import type * as english from "../en/points";
import type { Translated } from "../languages";

export const points: Translated<typeof english.points> = {};

export const pointsErrors: Record<keyof typeof contract.pointsErrors, string> = {
  INSUFFICIENT_POINTS: "પૉઇન્ટ ઓછા છે: હજી {{missing}} જોઈએ.",
};

export const pointsProblems: Record<keyof typeof contract.pointsProblems, string> = {};
