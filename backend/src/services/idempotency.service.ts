import { and, eq } from "drizzle-orm";
import { ApiError, found } from "../api-error";
import { inTransaction, type Context } from "../context";
import { idempotencyKeys } from "../db/schema/system.schema";

interface Attempt {
  accountId: string;
  key: string;
  fingerprint: string;
}

/** The key commits with its write, so a parallel repeat waits for the first and an error stores nothing. */
export function writeOnce(ctx: Context, attempt: Attempt, write: (ctx: Context) => Promise<unknown>): Promise<unknown> {
  const thisKey = and(eq(idempotencyKeys.accountId, attempt.accountId), eq(idempotencyKeys.key, attempt.key));
  return inTransaction(ctx, async (ctx) => {
    const claimed = await ctx.db
      .insert(idempotencyKeys)
      .values({ ...attempt, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning({ key: idempotencyKeys.key });
    if (claimed.length === 0) {
      const first = found(await ctx.db.select().from(idempotencyKeys).where(thisKey));
      if (first.fingerprint !== attempt.fingerprint) throw new ApiError("IDEMPOTENCY_KEY_REUSED");
      return first.reply;
    }
    const reply = await write(ctx);
    if (reply !== undefined) await ctx.db.update(idempotencyKeys).set({ reply }).where(thisKey);
    return reply;
  });
}
