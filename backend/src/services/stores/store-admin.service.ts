import type { OwnStore, StoreSearch, StoreStatus } from "@hub/contract/stores";
import { and, desc, eq, gt, isNotNull, isNull, lt, lte, sql, type SQL } from "drizzle-orm";
import { found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { seqBefore, toPage } from "../../db/cursor";
import { members, membershipCards } from "../../db/schema/members.schema";
import { stores } from "../../db/schema/stores.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { membersMatching } from "../members/member-search";
import { lockStore } from "./store-access";
import { notifyOwner } from "./store-notices";
import { presentOwnStore, presentStore } from "./store-views";

function hasStatus(status: StoreStatus, now: Date): SQL | undefined {
  if (status === "suspended") return isNotNull(stores.suspendedAt);
  const paidState = {
    pending_payment: isNull(stores.expiresAt),
    active: gt(stores.expiresAt, now),
    expired: lte(stores.expiresAt, now),
  };
  return and(isNull(stores.suspendedAt), paidState[status]);
}

/** Spaces are ignored, so that a phone number is found as people write it. */
const mentions = (typed: string) =>
  sql`(strpos(replace(lower(${stores.name} || '|' || ${stores.phone}), ' ', ''), replace(lower(${typed}), ' ', '')) > 0
    or ${stores.ownerId} in (select id from ${membersMatching(typed)}))`;

export async function searchStores(ctx: Context, admin: Actor, { q, status, cursor, limit }: StoreSearch) {
  requireAdmin(admin);
  const rows = await ctx.db
    .select({ store: stores, ownerName: members.name, memberNo: membershipCards.memberNo })
    .from(stores)
    .innerJoin(members, eq(members.id, stores.ownerId))
    .innerJoin(membershipCards, eq(membershipCards.memberId, members.id))
    .where(
      and(
        lt(stores.seq, seqBefore(cursor)),
        isNull(members.deletedAt),
        status && hasStatus(status, ctx.clock.now()),
        q ? mentions(q) : undefined,
      ),
    )
    .orderBy(desc(stores.seq))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    ({ store }) => store.seq,
    ({ store, ...owner }) => ({
      ...presentStore(ctx, store),
      ...owner,
      expiresAt: store.expiresAt?.toISOString() ?? null,
    }),
  );
}

export async function inspectStore(ctx: Context, admin: Actor, id: string): Promise<OwnStore> {
  requireAdmin(admin);
  return presentOwnStore(ctx, found(await ctx.db.select().from(stores).where(eq(stores.id, id))));
}

function setSuspension(ctx: Context, admin: Actor, id: string, suspendedAt: Date | null, reason?: string) {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    const store = await lockStore(ctx, id);
    if (!store.suspendedAt === !suspendedAt) return presentOwnStore(ctx, store);
    const action = suspendedAt ? "store.suspended" : "store.restored";
    await ctx.db.update(stores).set({ suspendedAt }).where(eq(stores.id, id));
    await audit(ctx, admin, { action, targetId: id, reason, aboutMemberId: store.ownerId });
    await notifyOwner(ctx, id, action);
    return presentOwnStore(ctx, { ...store, suspendedAt });
  });
}

export const suspendStore = (ctx: Context, admin: Actor, storeId: string, reason: string): Promise<OwnStore> =>
  setSuspension(ctx, admin, storeId, ctx.clock.now(), reason);

export const restoreStore = (ctx: Context, admin: Actor, storeId: string): Promise<OwnStore> =>
  setSuspension(ctx, admin, storeId, null);
