import { generalErrors, generalProblems } from "./general.errors";
import { storesErrors, storesProblems } from "./stores.errors";
import { productsErrors, productsProblems } from "./products.errors";
import { marketErrors, marketProblems } from "./market.errors";
import { pointsErrors, pointsProblems } from "./points.errors";
import { feedErrors, feedProblems } from "./feed.errors";
import { directoryErrors, directoryProblems } from "./directory.errors";
import { matrimonialErrors, matrimonialProblems } from "./matrimonial.errors";
import { accountErrors, accountProblems } from "./account.errors";
import { operationsErrors, operationsProblems } from "./operations.errors";

/** Each error's HTTP status and English message. `{{name}}` is filled from the reply's `details`. */
export const ERRORS = {
  ...generalErrors,
  ...storesErrors,
  ...productsErrors,
  ...marketErrors,
  ...pointsErrors,
  ...feedErrors,
  ...directoryErrors,
  ...matrimonialErrors,
  ...accountErrors,
  ...operationsErrors,
};

/** What can be wrong with a single field. */
export const PROBLEMS = {
  ...generalProblems,
  ...storesProblems,
  ...productsProblems,
  ...marketProblems,
  ...pointsProblems,
  ...feedProblems,
  ...directoryProblems,
  ...matrimonialProblems,
  ...accountProblems,
  ...operationsProblems,
};

export type ErrorCode = keyof typeof ERRORS;
export type ProblemCode = keyof typeof PROBLEMS;
export type ErrorDetails = Record<string, string | number>;

export interface ErrorReply {
  error: ErrorCode;
  message: string;
  /** Field name to reason, in English. */
  fields?: Record<string, string>;
  /** The same reasons as codes, for the app to translate. */
  problems?: Record<string, string>;
  details?: ErrorDetails;
}

export const fillIn = (template: string, values: ErrorDetails) =>
  template.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name] ?? ""));
