import { and, eq, sql } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { prepared } from "../../db/prepared";
import { stores } from "../../db/schema/stores.schema";
import type { Actor } from "../actor";
import { storeIsPublic } from "./store-visibility";
import { planInForce } from "./terms.service";

export type StoreRow = typeof stores.$inferSelect;

const selectStore = (db: Db) =>
  db
    .select()
    .from(stores)
    .where(eq(stores.id, sql.placeholder("storeId")));
const storeById = prepared(selectStore);
const lockedStoreById = prepared((db) => selectStore(db).for("no key update"));

/** Holds back other changes to the store, its terms and its product count until the transaction ends. */
export const lockStore = async (ctx: Context, storeId: string) =>
  found(await lockedStoreById(ctx.db).execute({ storeId }));

async function requireOwner(ctx: Context, actor: Actor, store: StoreRow): Promise<StoreRow> {
  if (store.ownerId === actor.id) return store;
  const maySee =
    actor.role === "admin" ||
    (await ctx.db.$count(stores, and(eq(stores.id, store.id), storeIsPublic(ctx.clock.now())))) > 0;
  throw new ApiError(maySee ? "FORBIDDEN" : "NOT_FOUND");
}

export const ownedStore = async (ctx: Context, actor: Actor, storeId: string) =>
  requireOwner(ctx, actor, found(await storeById(ctx.db).execute({ storeId })));

export const lockOwnedStore = async (ctx: Context, actor: Actor, storeId: string) =>
  requireOwner(ctx, actor, await lockStore(ctx, storeId));

export const productLimitInForce = async (ctx: Context, store: Pick<StoreRow, "id" | "planId">) =>
  (await planInForce(ctx, store)).maxProducts;
