import type * as contract from "@hub/contract/errors/products.errors";
import type * as english from "../en/products";
import type { Translated } from "../languages";

export const products: Translated<typeof english.products> = {};

export const productsErrors: Record<keyof typeof contract.productsErrors, string> = {};

export const productsProblems: Record<keyof typeof contract.productsProblems, string> = {};
