import { createHash, randomBytes, randomUUID } from "node:crypto";
import type { Tokens } from "@hub/contract/auth";
import { and, eq, gt, inArray, ne, sql } from "drizzle-orm";
import jwt from "jsonwebtoken";
import { ApiError } from "../../api-error";
import { inTransaction, type Clock, type Context } from "../../context";
import { refreshTokens, sessions } from "../../db/schema/auth.schema";
import { daysAgo } from "../calendar";
import { broadcast } from "../events.service";

const ACCESS_TOKEN_SECONDS = 15 * 60;
export const IDLE_SESSION_DAYS = 400;

const hashOf = (token: string) => createHash("sha256").update(token).digest("base64url");
export const secondsNow = (clock: Clock) => Math.floor(clock.now().getTime() / 1000);

async function issueTokens(ctx: Context, sessionId: string, parentHash?: string): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString("base64url");
  await ctx.db.insert(refreshTokens).values({ hash: hashOf(refreshToken), sessionId, parentHash });
  const accessToken = jwt.sign({ iat: secondsNow(ctx.clock) }, ctx.keys.tokens, {
    subject: sessionId,
    expiresIn: ACCESS_TOKEN_SECONDS,
  });
  return { accessToken, refreshToken };
}

export async function startSession(ctx: Context, accountId: string): Promise<Tokens> {
  const id = randomUUID();
  const now = ctx.clock.now();
  await ctx.db.insert(sessions).values({ id, accountId, createdAt: now, refreshedAt: now });
  return issueTokens(ctx, id);
}

/** A token stays good until one of its successors is used, so a lost reply signs no one out. */
export function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const hash = hashOf(refreshToken);
  return inTransaction(ctx, async (ctx) => {
    const owner = ctx.db
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, hash));
    const [session] = await ctx.db
      .update(sessions)
      .set({ refreshedAt: ctx.clock.now() })
      .where(and(inArray(sessions.id, owner), gt(sessions.refreshedAt, daysAgo(ctx, IDLE_SESSION_DAYS))))
      .returning({ id: sessions.id });
    if (!session) throw new ApiError("UNAUTHORIZED");
    await ctx.db
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, session.id),
          ne(refreshTokens.hash, hash),
          sql`${refreshTokens.parentHash} is distinct from ${hash}`,
        ),
      );
    return issueTokens(ctx, session.id, hash);
  });
}

/** Ends one session of the account, or all of them, and closes their sockets. */
export function endSessions(ctx: Context, accountId: string, sessionId?: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await ctx.db
      .delete(sessions)
      .where(and(eq(sessions.accountId, accountId), sessionId ? eq(sessions.id, sessionId) : undefined));
    await broadcast(ctx, { kind: "sessionsEnded", accountId, sessionId });
  });
}
