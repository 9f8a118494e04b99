import type { IdentifierInput } from "@hub/contract/auth";
import type { Me } from "@hub/contract/members";
import { and, eq, ne } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { whenViolates } from "../../db/errors";
import { accounts, retiredIdentifiers } from "../../db/schema/auth.schema";
import { members } from "../../db/schema/members.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { sendCode, spendCode } from "../auth/codes.service";
import { identifierHashes, identifiersOf } from "../auth/identifiers";
import { endSessions } from "../auth/sessions.service";
import { readProfile } from "../members/profile.service";
import { notify } from "../notifications.service";

type Account = typeof accounts.$inferSelect;
type ProvenIdentifier = IdentifierInput & { code: string };

const purposeFor = (actor: Actor) => `identifier ${actor.accountId}`;
const kindOf = (to: IdentifierInput) => (to.phone ? "phone" : "email");
const signsInWith = (to: IdentifierInput) => eq(accounts[kindOf(to)], identifiersOf(to).join());

export const sendIdentifierCode = (ctx: Context, actor: Actor, to: IdentifierInput, address: string) =>
  sendCode(ctx, { purpose: purposeFor(actor), to, address });

/** What is the caller's already needs no proof, so a retry after a lost reply succeeds. */
export async function proveIdentifier(ctx: Context, actor: Actor, { code, ...to }: ProvenIdentifier, address: string) {
  const alreadyTheirs = await ctx.db.$count(accounts, and(eq(accounts.id, actor.accountId), signsInWith(to)));
  if (!alreadyTheirs) await spendCode(ctx, { purpose: purposeFor(actor), to, address }, code);
}

/** A phone or e-mail that has served one member earns no second signup award. */
export async function retireIdentifiers(ctx: Context, account: Account): Promise<void> {
  const rows = identifierHashes(ctx, account).map((hash) => ({ hash }));
  await ctx.db.insert(retiredIdentifiers).values(rows).onConflictDoNothing();
}

/** Someone who tries their new number at sign-in leaves an account without a profile, which must not be in the way. */
async function clearEmptyAccount(ctx: Context, accountId: string, to: IdentifierInput): Promise<void> {
  const [other] = await ctx.db
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(signsInWith(to), ne(accounts.id, accountId)))
    .for("update");
  if (!other || (await ctx.db.$count(members, eq(members.authSubject, other.id))) > 0) return;
  await endSessions(ctx, other.id);
  await ctx.db.delete(accounts).where(eq(accounts.id, other.id));
}

async function assign(ctx: Context, accountId: string, to: IdentifierInput, cleared = {}): Promise<void> {
  const thisAccount = eq(accounts.id, accountId);
  await clearEmptyAccount(ctx, accountId, to);
  await retireIdentifiers(ctx, found(await ctx.db.select().from(accounts).where(thisAccount).for("update")));
  await ctx.db
    .update(accounts)
    .set({ ...cleared, ...to })
    .where(thisAccount)
    .catch(whenViolates(`accounts_${kindOf(to)}_unique`, () => new ApiError("IDENTIFIER_TAKEN")));
}

/** Call it after `proveIdentifier`: only then may the caller learn that another account has the identifier. */
export function setIdentifier(ctx: Context, actor: Actor, { code: _, ...to }: ProvenIdentifier): Promise<Me> {
  return inTransaction(ctx, async (ctx) => {
    await assign(ctx, actor.accountId, to);
    return readProfile(ctx, actor.id);
  });
}

/** The member has lost their old phone or e-mail, so neither opens the account afterwards. */
export function moveAccount(
  ctx: Context,
  admin: Actor,
  memberId: string,
  { reason, ...to }: IdentifierInput & { reason: string },
): Promise<void> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    const { accountId } = found(
      await ctx.db
        .select({ accountId: accounts.id })
        .from(members)
        .innerJoin(accounts, eq(accounts.id, members.authSubject))
        .where(eq(members.id, memberId)),
    );
    await assign(ctx, accountId, to, { phone: null, email: null });
    await endSessions(ctx, accountId);
    await audit(ctx, admin, { action: "account.moved", targetId: memberId, reason, aboutMemberId: memberId });
    await notify(ctx, [memberId], { type: "account.moved", data: {} });
  });
}
