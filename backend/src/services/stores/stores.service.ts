import type { OwnStore, Store, StoreEdit, StoreInput } from "@hub/contract/stores";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { whenViolates } from "../../db/errors";
import { prepared } from "../../db/prepared";
import { members } from "../../db/schema/members.schema";
import { stores } from "../../db/schema/stores.schema";
import { requireAdult, type Actor } from "../actor";
import { indexStore } from "../market/search-index.service";
import { attachUpload } from "../media/attachments.service";
import { memberIsPresent } from "../members/member-visibility";
import { offerOf } from "./plans.service";
import { lockOwnedStore } from "./store-access";
import { presentOwnStore, presentStore } from "./store-views";

const LOGO = { purpose: "logo", field: "logoUrl" } as const;

export function openStore(ctx: Context, actor: Actor, { logoUrl, ...details }: StoreInput): Promise<OwnStore> {
  requireAdult(ctx, actor);
  return inTransaction(ctx, async (ctx) => {
    await offerOf(ctx, details.planId);
    const logoId = await attachUpload(ctx, actor, { ...LOGO, url: logoUrl });
    const store = found(
      await ctx.db
        .insert(stores)
        .values({ ...details, logoId, ownerId: actor.id, createdAt: ctx.clock.now() })
        .returning()
        .catch(whenViolates("stores_one_per_member", () => new ApiError("STORE_EXISTS"))),
    );
    await indexStore(ctx, store);
    return presentOwnStore(ctx, store);
  });
}

const storeOfOwner = prepared((db) =>
  db
    .select()
    .from(stores)
    .where(eq(stores.ownerId, sql.placeholder("id"))),
);

export const readMyStore = async (ctx: Context, actor: Actor) =>
  presentOwnStore(ctx, found(await storeOfOwner(ctx.db).execute({ id: actor.id })));

const storeById = prepared((db) =>
  db
    .select({ ...getTableColumns(stores), ownerIsPresent: memberIsPresent })
    .from(stores)
    .innerJoin(members, eq(members.id, stores.ownerId))
    .where(eq(stores.id, sql.placeholder("id"))),
);

export async function readStore(ctx: Context, actor: Actor, id: string): Promise<Store | OwnStore> {
  const row = found(await storeById(ctx.db).execute({ id }));
  if (row.ownerId === actor.id || actor.role === "admin") return presentOwnStore(ctx, row);
  const store = presentStore(ctx, row);
  if (store.status !== "active" || !row.ownerIsPresent) throw new ApiError("NOT_FOUND");
  return store;
}

export const editStore = (ctx: Context, actor: Actor, id: string, { logoUrl, ...changes }: StoreEdit) =>
  inTransaction(ctx, async (ctx) => {
    const before = await lockOwnedStore(ctx, actor, id);
    const logoId = await attachUpload(ctx, actor, { ...LOGO, url: logoUrl, keep: [before.logoId] });
    // The name is always set, since an update with nothing to set is an error.
    const store = found(
      await ctx.db
        .update(stores)
        .set({ name: before.name, ...changes, logoId })
        .where(eq(stores.id, id))
        .returning(),
    );
    await indexStore(ctx, store);
    return presentOwnStore(ctx, store);
  });
