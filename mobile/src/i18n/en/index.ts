import { ERRORS, PROBLEMS, type ErrorCode } from "@hub/contract/errors";
import { general } from "./general";
import { stores } from "./stores";
import { products } from "./products";
import { market } from "./market";
import { points } from "./points";
import { feed } from "./feed";
import { directory } from "./directory";
import { matrimonial } from "./matrimonial";
import { account } from "./account";
import { operations } from "./operations";

const errors = Object.fromEntries(Object.entries(ERRORS).map(([code, [, message]]) => [code, message])) as Record<
  ErrorCode,
  string
>;

export const en = {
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
  errors,
  problems: PROBLEMS as Record<keyof typeof PROBLEMS, string>,
};
