import type { Plan } from "@hub/contract/plans";
import type { TFunction } from "i18next";

const NO_BREAK_SPACE = "\u00a0";

export const groupedCount = (count: number) => count.toLocaleString("en-IN");

export const describeLimit = (t: TFunction, count: number) =>
  t("stores.plans.products", { count, number: groupedCount(count) });

/** "12 months · 100 products" */
export const describeOffer = (t: TFunction, { months, maxProducts }: Pick<Plan, "months" | "maxProducts">) =>
  [t("stores.plans.months", { count: months }), describeLimit(t, maxProducts)]
    .map((part) => part.replaceAll(" ", NO_BREAK_SPACE))
    .join(" · ");
