import { randomInt } from "node:crypto";
import { toLatinDigits } from "@hub/contract/digits";

/** Without the look-alikes 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B and U. Eight of them give 35 bits. */
const ALPHABET = "3479ACDEFHJKMNPRTVWXY";
const LENGTH = 8;

/** A code as it is stored and shown, from any letter case, with or without its dash. */
export function tidyCode(typed: string): string {
  const bare = toLatinDigits(typed)
    .toUpperCase()
    .replace(/[\s\p{Dash}]/gu, "");
  return `${bare.slice(0, LENGTH / 2)}-${bare.slice(LENGTH / 2)}`;
}

export const newCode = () =>
  tidyCode(Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(""));
