import { z } from "zod";
import { toLatinDigits } from "./digits";
import { problem } from "./problems";

export const MAX_RUPEES = 20_000_000;

/** Whole paise above zero. The ceiling fits PostgreSQL's `integer`. */
export const paise = z
  .number()
  .int()
  .min(1)
  .max(MAX_RUPEES * 100);

const CURRENCY_MARKS = /^(?:₹|rs\.?|inr|रु\.?|रू\.?|રૂ\.?)\s*|\s*(?:\/-|\/=|₹|rs\.?|inr|rupees?)$/giu;
const AMOUNT = /^(\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/;

export type ParsedRupees =
  { paise: number } | { problem: "notAPrice" | "tooManyDecimals" | "priceZero" | "priceTooHigh" };

/** Reads a price as people type it (`Rs. 1,299/-`, `૧૨૦`, `19.99`) without floating-point arithmetic. */
export function parseRupees(typed: string): ParsedRupees {
  const match = AMOUNT.exec(toLatinDigits(typed).trim().replace(CURRENCY_MARKS, ""));
  if (!match) return { problem: "notAPrice" };
  const [, rupees = "", decimals = ""] = match;
  if (decimals.length > 2) return { problem: "tooManyDecimals" };
  const amount = Number(rupees.replaceAll(",", "") + decimals.padEnd(2, "0"));
  if (amount === 0) return { problem: "priceZero" };
  return amount > MAX_RUPEES * 100 ? { problem: "priceTooHigh" } : { paise: amount };
}

/** A form field typed in rupees, whose value is paise. */
export const typedRupees = z.string().transform((typed, context) => {
  const parsed = parseRupees(typed);
  if ("paise" in parsed) return parsed.paise;
  context.addIssue(problem(typed.trim() ? parsed.problem : "required"));
  return z.NEVER;
});

/** `1299.50`, or `120` when there are no paise: what a price field or a sheet holds. */
export function plainRupees(amount: number): string {
  const digits = String(Math.abs(amount)).padStart(3, "0");
  return `${amount < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`.replace(/\.00$/, "");
}

/** `₹1,24,999`, in Indian grouping. */
export function formatRupees(amount: number): string {
  const grouped = plainRupees(Math.abs(amount)).replace(/\d(?=(?:\d\d)*\d{3}(?!\d))/g, "$&,");
  return `${amount < 0 ? "-" : ""}₹${grouped}`;
}
