import { and, eq, sql } from "drizzle-orm";
import { ApiError, found } from "../api-error";
import { inTransaction, type Context } from "../context";
import { placeholders, prepared } from "../db/prepared";
import { idempotencyKeys } from "../db/schema/system.schema";

interface Attempt {
  accountId: string;
  key: string;
  fingerprint: string;
}

const { accountId, key, ...claim } = placeholders("accountId", "key", "fingerprint", "createdAt");
const thisKey = and(eq(idempotencyKeys.accountId, accountId), eq(idempotencyKeys.key, key));

const claimKey = prepared((db) =>
  db
    .insert(idempotencyKeys)
    .values({ accountId, key, ...claim })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key }),
);
const firstAttempt = prepared((db) => db.select().from(idempotencyKeys).where(thisKey));
const storeReply = prepared((db) =>
  db
    .update(idempotencyKeys)
    .set({ reply: sql`${sql.placeholder("reply")}::text::json` })
    .where(thisKey),
);

/** The key commits with its write, so a parallel repeat waits for the first and an error stores nothing. */
export function writeOnce(ctx: Context, attempt: Attempt, write: (ctx: Context) => Promise<unknown>): Promise<unknown> {
  return inTransaction(ctx, async (ctx) => {
    const values = { ...attempt, createdAt: ctx.clock.now() };
    if ((await claimKey(ctx.db).execute(values)).length === 0) {
      const first = found(await firstAttempt(ctx.db).execute(values));
      if (first.fingerprint !== attempt.fingerprint) throw new ApiError("IDEMPOTENCY_KEY_REUSED");
      return first.reply;
    }
    const reply = await write(ctx);
    if (reply !== undefined) await storeReply(ctx.db).execute({ ...values, reply: JSON.stringify(reply) });
    return reply;
  });
}
