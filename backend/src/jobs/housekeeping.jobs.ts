import { lt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { oneTimeCodes, sessions } from "../db/schema/auth.schema";
import { idempotencyKeys, rateLimits } from "../db/schema/system.schema";
import { IDLE_SESSION_DAYS } from "../services/auth/sessions.service";
import { daysAgo } from "../services/calendar";
import type { Job } from "./job";

const STORED_REPLY_DAYS = 6;

async function clearExpiredRows(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  await ctx.db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, daysAgo(ctx, STORED_REPLY_DAYS)));
  await ctx.db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now));
  await ctx.db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await ctx.db.delete(sessions).where(lt(sessions.refreshedAt, daysAgo(ctx, IDLE_SESSION_DAYS)));
  // The embedded database has no autovacuum.
  if (!ctx.settings.DATABASE_URL) await ctx.db.execute(sql`vacuum analyze`);
}

export const housekeepingJobs: Job[] = [{ name: "clear-expired-rows", cron: "17 * * * *", run: clearExpiredRows }];
