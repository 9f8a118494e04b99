import type { Context } from "../context";
import type { Actor } from "../services/actor";
import { createPlan } from "../services/stores/plans.service";

const PLANS = [
  { name: "Starter", priceMinor: 499_00, months: 3, maxProducts: 25 },
  { name: "Standard", priceMinor: 1_499_00, months: 12, maxProducts: 100 },
  { name: "Business", priceMinor: 3_999_00, months: 12, maxProducts: 1000 },
];

export async function loadStoresSamples(ctx: Context, admin: Actor): Promise<void> {
  for (const plan of PLANS) await createPlan(ctx, admin, plan);
}
