import type { en } from "../en";
import type { Translated } from "../languages";
import { general, generalErrors, generalProblems } from "./general";
import { stores, storesErrors, storesProblems } from "./stores";
import { products, productsErrors, productsProblems } from "./products";
import { market, marketErrors, marketProblems } from "./market";
import { points, pointsErrors, pointsProblems } from "./points";
import { feed, feedErrors, feedProblems } from "./feed";
import { directory, directoryErrors, directoryProblems } from "./directory";
import { matrimonial, matrimonialErrors, matrimonialProblems } from "./matrimonial";
import { account, accountErrors, accountProblems } from "./account";
import { operations, operationsErrors, operationsProblems } from "./operations";

export const gu: Translated<typeof en> = {
  ...general,
  stores,
  products,
  market,
  points,
  feed,
  directory,
  matrimonial,
  account,
  operations,
  errors: {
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
  },
  problems: {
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
  },
};
