import { inTransaction, type Context } from "../context";
import { installation } from "../db/schema/system.schema";

/** Runs `load` once in this database's life, however many instances start together. */
export function loadOnce(ctx: Context, key: string, load: (ctx: Context) => Promise<void>): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const claimed = await ctx.db
      .insert(installation)
      .values({ key, value: ctx.clock.now().toISOString() })
      .onConflictDoNothing()
      .returning();
    if (claimed.length > 0) await load(ctx);
  });
}
