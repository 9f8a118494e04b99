import { randomInt } from "node:crypto";
import { RESEND_AFTER_SECONDS, type IdentifierInput } from "@hub/contract/auth";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { ApiError } from "../../api-error";
import { keyedHash, matchesHash } from "../../config/keys";
import { fixedCodeOf } from "../../config/settings";
import type { Context } from "../../context";
import { oneTimeCodes } from "../../db/schema/auth.schema";
import { smsReaches, takeSms } from "../sms-budget.service";
import { identifiersOf } from "./identifiers";

const CODE_LIFE_MS = 10 * 60 * 1000;
const MAX_TRIES = 5;

const SENDS_BY_ADDRESS = { name: "code-address", points: 100, seconds: 3600, shared: true };
const SEND_GAP = { name: "code-gap", points: 1, seconds: RESEND_AFTER_SECONDS, shared: true };
const SENDS_BY_IDENTIFIER = { name: "code-hour", points: 5, seconds: 3600, shared: true };
const TRIES_BY_ADDRESS = { name: "code-tries", points: 300, seconds: 3600, shared: true };

interface CodeRequest {
  /** A code serves only the purpose it was sent for. */
  purpose: string;
  to: IdentifierInput;
  address: string;
}

const keyOf = (ctx: Context, { purpose, to }: CodeRequest) =>
  keyedHash(ctx.keys.codes, [purpose, ...identifiersOf(to)].join(" "));

async function deliver(ctx: Context, to: IdentifierInput, code: string): Promise<void> {
  if (to.phone && !(await takeSms(ctx, "code"))) throw new ApiError("SMS_LIMIT_REACHED");
  await ctx.codes.send(to, code).catch((error: unknown) => {
    ctx.log.error({ error, method: to.phone ? "phone" : "email" }, "code not sent");
    throw new ApiError("CODE_NOT_SENT");
  });
}

/** Call it outside any transaction. */
export async function sendCode(ctx: Context, request: CodeRequest): Promise<{ resendAfterSeconds: number }> {
  const identifier = identifiersOf(request.to).join();
  const { phone } = request.to;
  if (!ctx.codes.methods.includes(phone ? "phone" : "email"))
    throw new ApiError(phone ? "SMS_NOT_OFFERED" : "EMAIL_NOT_OFFERED");
  if (phone && !smsReaches(ctx, phone)) throw new ApiError("SMS_COUNTRY_NOT_SERVED");
  await ctx.limits.consume(SENDS_BY_ADDRESS, request.address);
  await ctx.limits.consume(SEND_GAP, identifier);
  await ctx.limits.consume(SENDS_BY_IDENTIFIER, identifier);

  const key = keyOf(ctx, request);
  const code = fixedCodeOf(ctx.settings) ?? String(randomInt(1_000_000)).padStart(6, "0");
  // Sent before it is stored: after a failed send, the earlier code stands and there is no new one to guess at.
  await deliver(ctx, request.to, code).catch(async (error: unknown) => {
    await Promise.all([SEND_GAP, SENDS_BY_IDENTIFIER].map((limit) => ctx.limits.refund(limit, identifier)));
    throw error;
  });
  const fresh = {
    codeHash: keyedHash(ctx.keys.codes, key + code),
    tries: 0,
    expiresAt: new Date(ctx.clock.now().getTime() + CODE_LIFE_MS),
  };
  await ctx.db
    .insert(oneTimeCodes)
    .values({ key, ...fresh })
    .onConflictDoUpdate({ target: oneTimeCodes.key, set: fresh });
  return { resendAfterSeconds: RESEND_AFTER_SECONDS };
}

/** Call it outside any transaction, or a wrong try would be rolled back uncounted. */
export async function spendCode(ctx: Context, request: CodeRequest, code: string): Promise<void> {
  await ctx.limits.consume(TRIES_BY_ADDRESS, request.address);
  const key = keyOf(ctx, request);
  const thisCode = eq(oneTimeCodes.key, key);
  const [live] = await ctx.db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} + 1` })
    .where(and(thisCode, lt(oneTimeCodes.tries, MAX_TRIES), gt(oneTimeCodes.expiresAt, ctx.clock.now())))
    .returning({ codeHash: oneTimeCodes.codeHash });
  const right = live !== undefined && matchesHash(ctx.keys.codes, key + code, live.codeHash);
  // Of two parallel right tries, only the one that deletes the row wins.
  const spent = right ? await ctx.db.delete(oneTimeCodes).where(thisCode).returning() : [];
  if (spent.length === 0) throw new ApiError("CODE_INVALID");
}
