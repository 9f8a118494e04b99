import { z } from "zod";
import { endpoint } from "./endpoint";
import { id, text, wholeNumber } from "./fields";
import { paise } from "./money";
import { pageOf, pageQuery } from "./paging";

export const planInput = z.object({
  name: text(60),
  priceMinor: paise,
  months: wholeNumber(1, 120),
  maxProducts: wholeNumber(1, 1_000_000),
  active: z.boolean().optional(),
});
export type PlanInput = z.output<typeof planInput>;

export const plan = z.object({
  id,
  name: z.string(),
  priceMinor: z.number(),
  currency: z.string(),
  months: z.number(),
  maxProducts: z.number(),
  active: z.boolean(),
});
export type Plan = z.output<typeof plan>;

export const planEndpoints = {
  offered: endpoint({
    method: "get",
    path: "/store-plans",
    access: "open",
    summary: "The plans on offer, cheapest first",
    query: pageQuery,
    reply: pageOf(plan),
  }),
  all: endpoint({
    method: "get",
    path: "/admin/store-plans",
    access: "admin",
    summary: "Every plan, retired ones too",
    query: pageQuery,
    reply: pageOf(plan),
  }),
  create: endpoint({
    method: "post",
    path: "/admin/store-plans",
    access: "admin",
    summary: "Add a plan",
    body: planInput,
    reply: plan,
  }),
  update: endpoint({
    method: "patch",
    path: "/admin/store-plans/:id",
    access: "admin",
    summary: "Edit or retire a plan; nothing already bought changes",
    body: planInput.partial(),
    reply: plan,
  }),
};
