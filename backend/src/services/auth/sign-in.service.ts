import type { IdentifierInput } from "@hub/contract/auth";
import { eq } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { accounts } from "../../db/schema/auth.schema";
import { members } from "../../db/schema/members.schema";
import { readProfile } from "../members/profile.service";
import { sendCode, spendCode } from "./codes.service";
import { isConfiguredAdmin } from "./identifiers";
import { startSession } from "./sessions.service";

const purpose = "sign-in";

export const requestSignInCode = (ctx: Context, to: IdentifierInput, address: string) =>
  sendCode(ctx, { purpose, to, address });

export async function findOrCreateAccount(ctx: Context, identifier: IdentifierInput) {
  const target = identifier.phone ? accounts.phone : accounts.email;
  return found(
    await ctx.db
      .insert(accounts)
      .values({ ...identifier, createdAt: ctx.clock.now() })
      .onConflictDoUpdate({ target, set: identifier })
      .returning(),
  );
}

export async function signIn(ctx: Context, { code, ...to }: IdentifierInput & { code: string }, address: string) {
  await spendCode(ctx, { purpose, to, address }, code);
  return inTransaction(ctx, async (ctx) => {
    const account = await findOrCreateAccount(ctx, to);
    const ofAccount = eq(members.authSubject, account.id);
    const [member] = await ctx.db
      .select({ id: members.id, suspendedAt: members.suspendedAt })
      .from(members)
      .where(ofAccount);
    if (member?.suspendedAt) throw new ApiError("ACCOUNT_SUSPENDED");
    if (isConfiguredAdmin(ctx, account)) await ctx.db.update(members).set({ role: "admin" }).where(ofAccount);
    return { ...(await startSession(ctx, account.id)), member: member ? await readProfile(ctx, member.id) : null };
  });
}
