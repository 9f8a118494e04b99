import type { PageQuery } from "@hub/contract/paging";
import type { Plan, PlanInput } from "@hub/contract/plans";
import { eq, sql } from "drizzle-orm";
import { z } from "zod";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { readCursor, toPage } from "../../db/cursor";
import { preparedPage } from "../../db/prepared";
import { storePlans } from "../../db/schema/stores.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";

type PlanRow = typeof storePlans.$inferSelect;

const presentPlan = ({ id, name, priceMinor, currency, months, maxProducts, active }: PlanRow): Plan => ({
  id,
  name,
  priceMinor,
  currency,
  months,
  maxProducts,
  active,
});

const plansAfter = preparedPage((db) =>
  db
    .select()
    .from(storePlans)
    .where(
      sql`(${storePlans.active} or ${sql.placeholder("withRetired")})
        and (${storePlans.priceMinor}, ${storePlans.seq}) > (${sql.placeholder("price")}, ${sql.placeholder("seq")})`,
    )
    .orderBy(storePlans.priceMinor, storePlans.seq),
);

const planPosition = z.tuple([z.int32(), z.int()]);

async function listPlans(ctx: Context, { cursor, limit }: PageQuery, withRetired: boolean) {
  const [price, seq] = readCursor(cursor, planPosition) ?? [0, 0];
  const rows = await plansAfter(ctx.db, limit).execute({ withRetired, price, seq });
  return toPage(rows, limit, (row) => [row.priceMinor, row.seq], presentPlan);
}

export const listOfferedPlans = (ctx: Context, page: PageQuery) => listPlans(ctx, page, false);

export function listAllPlans(ctx: Context, admin: Actor, page: PageQuery) {
  requireAdmin(admin);
  return listPlans(ctx, page, true);
}

export const findPlan = async (ctx: Context, planId: string) =>
  found(await ctx.db.select().from(storePlans).where(eq(storePlans.id, planId)));

/** What a payment copies from a plan that is still on offer. */
export async function offerOf(ctx: Context, planId: string) {
  const { active, name, priceMinor, months, maxProducts } = await findPlan(ctx, planId);
  if (!active) throw new ApiError("PLAN_RETIRED");
  return { planId, planName: name, priceMinor, months, maxProducts };
}

async function auditPlan(ctx: Context, admin: Actor, action: string, plan: PlanRow): Promise<Plan> {
  const { id, priceMinor, months, maxProducts, active } = plan;
  await audit(ctx, admin, { action, targetId: id, data: { priceMinor, months, maxProducts, active } });
  return presentPlan(plan);
}

export function createPlan(ctx: Context, admin: Actor, input: PlanInput): Promise<Plan> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) =>
    auditPlan(ctx, admin, "plan.created", found(await ctx.db.insert(storePlans).values(input).returning())),
  );
}

export function updatePlan(ctx: Context, admin: Actor, id: string, changes: Partial<PlanInput>): Promise<Plan> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    if (Object.keys(changes).length === 0) return presentPlan(await findPlan(ctx, id));
    const updated = await ctx.db.update(storePlans).set(changes).where(eq(storePlans.id, id)).returning();
    return auditPlan(ctx, admin, "plan.edited", found(updated));
  });
}
