import type { DeletionLosses } from "@hub/contract/account";
import { and, eq, gt, gte } from "drizzle-orm";
import { found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { pendingPurges } from "../../db/schema/account.schema";
import { accounts } from "../../db/schema/auth.schema";
import { redemptions } from "../../db/schema/benefits.schema";
import { comments, posts } from "../../db/schema/feed.schema";
import { members } from "../../db/schema/members.schema";
import { stores } from "../../db/schema/stores.schema";
import { idempotencyKeys } from "../../db/schema/system.schema";
import type { Actor } from "../actor";
import { endSessions } from "../auth/sessions.service";
import { today } from "../calendar";
import { eraseComments } from "../feed/comments.service";
import { erasePosts } from "../feed/posts.service";
import { ensureAnotherAdmin } from "../members/roles.service";
import { cancelUnusedCodes } from "../points/redemptions.service";
import { retireIdentifiers } from "./identifiers.service";

export async function lossesOfDeletion(ctx: Context, actor: Actor): Promise<DeletionLosses> {
  const [store] = await ctx.db
    .select({ expiresAt: stores.expiresAt })
    .from(stores)
    .where(and(eq(stores.ownerId, actor.id), gt(stores.expiresAt, ctx.clock.now())));
  const unusedCodes = await ctx.db.$count(
    redemptions,
    and(eq(redemptions.memberId, actor.id), eq(redemptions.status, "issued"), gte(redemptions.validUntil, today(ctx))),
  );
  return { storePaidUntil: store?.expiresAt?.toISOString() ?? null, unusedCodes };
}

/** Reads hide whatever belongs to a deleted member, so it disappears at once. The purge erases it later. */
export function deleteAccount(ctx: Context, actor: Actor, removePosts: boolean): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await ensureAnotherAdmin(ctx, actor.id);
    const ownPosts = eq(posts.authorId, actor.id);
    if (removePosts) {
      await eraseComments(ctx, eq(comments.authorId, actor.id));
      await erasePosts(ctx, ownPosts);
    } else await ctx.db.update(posts).set({ imageIds: [] }).where(ownPosts);
    await cancelUnusedCodes(ctx, actor.id);

    await endSessions(ctx, actor.accountId);
    const account = found(await ctx.db.delete(accounts).where(eq(accounts.id, actor.accountId)).returning());
    await retireIdentifiers(ctx, account);
    await ctx.db.delete(idempotencyKeys).where(eq(idempotencyKeys.accountId, actor.accountId));
    await ctx.db
      .update(members)
      .set({ deletedAt: ctx.clock.now(), role: "member", photoId: null })
      .where(eq(members.id, actor.id));
    await ctx.db.insert(pendingPurges).values({ memberId: actor.id });
  });
}
