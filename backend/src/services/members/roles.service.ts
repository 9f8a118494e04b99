import type { MemberRecord } from "@hub/contract/member-admin";
import { and, eq, sql } from "drizzle-orm";
import { ApiError } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { members } from "../../db/schema/members.schema";
import type { Actor } from "../actor";
import { audit } from "../audit.service";
import { notify } from "../notifications.service";
import { readMemberRecord } from "./member-records.service";
import { memberIsPresent } from "./member-visibility";

const ADMINS_LOCK = 7_204_002;

/**
 * Refuses with LAST_ADMIN if this member is the only admin left. Call it first in the transaction that demotes,
 * suspends or deletes them: its lock makes such transactions take turns.
 */
export async function ensureAnotherAdmin(ctx: Context, memberId: string): Promise<void> {
  await ctx.db.execute(sql`select pg_advisory_xact_lock(${ADMINS_LOCK})`);
  const [first, second] = await ctx.db
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.role, "admin"), memberIsPresent))
    .limit(2);
  if (!second && first?.id === memberId.toLowerCase()) throw new ApiError("LAST_ADMIN");
}

export function setRole(ctx: Context, actor: Actor, memberId: string, role: Actor["role"]): Promise<MemberRecord> {
  return inTransaction(ctx, async (ctx) => {
    const member = await readMemberRecord(ctx, actor, memberId);
    if (member.role === role) return member;
    if (role === "member") await ensureAnotherAdmin(ctx, memberId);
    await ctx.db.update(members).set({ role }).where(eq(members.id, memberId));
    await audit(ctx, actor, { action: role === "admin" ? "admin.granted" : "admin.removed", targetId: memberId });
    await notify(ctx, [memberId], { type: "role.changed", data: { role } });
    return { ...member, role };
  });
}
