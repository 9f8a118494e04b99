import { and, eq, isNull } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { members } from "../../db/schema/members.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { endSessions } from "../auth/sessions.service";
import { ensureAnotherAdmin } from "../members/roles.service";

/** Suspends or restores a member. Their content is hidden at each read, so nothing else has to change. */
export function setSuspended(
  ctx: Context,
  admin: Actor,
  memberId: string,
  { suspended, reason }: { suspended: boolean; reason?: string },
) {
  requireAdmin(admin);
  if (suspended && memberId.toLowerCase() === admin.id) throw new ApiError("CANNOT_SUSPEND_SELF");
  return inTransaction(ctx, async (ctx) => {
    if (suspended) await ensureAnotherAdmin(ctx, memberId);
    const { id, accountId, suspendedAt } = found(
      await ctx.db
        .select({ id: members.id, accountId: members.authSubject, suspendedAt: members.suspendedAt })
        .from(members)
        .where(and(eq(members.id, memberId), isNull(members.deletedAt)))
        .for("no key update"),
    );
    if (suspended === (suspendedAt !== null)) return { id, suspended };

    await ctx.db
      .update(members)
      .set({ suspendedAt: suspended ? ctx.clock.now() : null })
      .where(eq(members.id, id));
    if (suspended && accountId) await endSessions(ctx, accountId);
    const action = suspended ? "member.suspended" : "member.restored";
    await audit(ctx, admin, { action, targetId: id, reason, aboutMemberId: id });
    return { id, suspended };
  });
}
