import { and, between, eq, isNull, lte } from "drizzle-orm";
import { inTransaction, type Context } from "../../context";
import { members } from "../../db/schema/members.schema";
import { storeTerms } from "../../db/schema/payments.schema";
import { stores } from "../../db/schema/stores.schema";
import { localTime } from "../calendar";
import { memberIsPresent } from "../members/member-visibility";
import { remind } from "../reminders.service";
import { lockStore } from "./store-access";
import { announceHiddenProducts } from "./store-notices";
import { hideSurplusProducts, unspentTerms } from "./terms.service";

/** Where one term has ended and a smaller one follows, hides the products that no longer fit. */
export async function applyNextTerms(ctx: Context): Promise<void> {
  const due = await ctx.db.select({ id: stores.id }).from(stores).where(lte(stores.nextTermAt, ctx.clock.now()));
  for (const { id } of due) {
    await inTransaction(ctx, async (ctx) => {
      await lockStore(ctx, id);
      const [running] = await unspentTerms(ctx, id, ctx.clock.now());
      await ctx.db
        .update(stores)
        .set({ nextTermAt: running?.endsAt ?? null })
        .where(eq(stores.id, id));
      if (running) await announceHiddenProducts(ctx, id, await hideSurplusProducts(ctx, id, running.maxProducts));
    });
  }
}

const REMINDER_DAYS = [0, 1, 14];
const LATE_BY_DAYS = 2;

/** After an outage only the most recent reminder goes out, so each names the date and not the days left. */
export async function remindOfExpiry(ctx: Context): Promise<void> {
  const today = localTime(ctx).startOf("day");
  const from = today.minus({ days: LATE_BY_DAYS }).toJSDate();
  const until = today
    .plus({ days: Math.max(...REMINDER_DAYS) })
    .endOf("day")
    .toJSDate();
  const ending = await ctx.db
    .select({ ownerId: stores.ownerId, name: stores.name, endsAt: storeTerms.endsAt })
    .from(stores)
    // A store that a reversal closed has no term that ends at its expiry.
    .innerJoin(storeTerms, and(eq(storeTerms.storeId, stores.id), eq(storeTerms.endsAt, stores.expiresAt)))
    .innerJoin(members, eq(members.id, stores.ownerId))
    .where(and(between(stores.expiresAt, from, until), isNull(stores.suspendedAt), memberIsPresent));

  for (const { ownerId, name, endsAt } of ending) {
    const lastDay = localTime(ctx, endsAt).startOf("day");
    const stage = REMINDER_DAYS.find((days) => lastDay <= today.plus({ days }));
    const expiresAt = endsAt.toISOString();
    const date = lastDay.toFormat("d MMMM yyyy", { locale: "en" });
    await remind(ctx, ownerId, {
      type: "store.expiring",
      data: { expiresAt },
      onceKey: `store.expiring:${expiresAt}:${stage}`,
      text: `Your store ${name} is paid for until ${date}. Renew it in the app to stay in the Market.`,
    });
  }
}
