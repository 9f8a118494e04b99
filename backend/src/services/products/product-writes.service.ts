import { problem } from "@hub/contract/problems";
import { mrpCoversPrice, type BulkChange, type Product, type ProductInput } from "@hub/contract/products";
import { and, eq, inArray, sql } from "drizzle-orm";
import { ApiError, found, invalidFields } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { whenViolates } from "../../db/errors";
import { placeholders, prepared } from "../../db/prepared";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { indexProducts } from "../market/search-index.service";
import { attachUploads } from "../media/attachments.service";
import { notify } from "../notifications.service";
import { lockOwnedStore } from "../stores/store-access";
import { requireRoom } from "./product-limit";
import { presentProduct } from "./product-view";

const BULK_CHANGES = {
  restock: { inStock: true },
  markOutOfStock: { inStock: false },
  hide: { hidden: true },
  show: { hidden: false },
};

export const refuseTakenSku = whenViolates(
  "products_sku_once_per_store",
  () => new ApiError("SKU_TAKEN", undefined, { problems: { sku: problem("skuTaken") } }),
);

function requireMrpCoversPrice(prices: Parameters<typeof mrpCoversPrice>[0]): void {
  if (!mrpCoversPrice(prices)) throw invalidFields({ mrpMinor: problem("mrpBelowPrice") });
}

const attachPhotos = (ctx: Context, actor: Actor, urls: string[] | undefined, keep?: string[]) =>
  urls && attachUploads(ctx, actor, { purpose: "product", field: "imageUrls", urls, keep });

const productById = prepared((db) =>
  db
    .select()
    .from(products)
    .where(eq(products.id, sql.placeholder("productId"))),
);

/** Every write locks the store first, so the product that is read afterwards is current. */
async function lockOwnedProduct(ctx: Context, actor: Actor, productId: string) {
  const read = async () => found(await productById(ctx.db).execute({ productId }));
  const store = await lockOwnedStore(ctx, actor, (await read()).storeId);
  return { store, product: await read() };
}

const BLANK_PRODUCT = { mrpMinor: null, unit: null, sku: null, description: "", inStock: true, hidden: false };

const insertProduct = prepared((db) =>
  db
    .insert(products)
    .values({
      ...placeholders("name", "priceMinor", "mrpMinor", "unit", "sku", "description", "inStock", "hidden"),
      ...placeholders("storeId", "imageIds", "createdAt"),
    })
    .returning(),
);

export function createProduct(ctx: Context, actor: Actor, storeId: string, input: ProductInput): Promise<Product> {
  const { imageUrls, ...fields } = input;
  return inTransaction(ctx, async (ctx) => {
    const store = await lockOwnedStore(ctx, actor, storeId);
    requireMrpCoversPrice(fields);
    await requireRoom(ctx, store, { added: 1, shown: 0 });
    const imageIds = await attachPhotos(ctx, actor, imageUrls);
    const created = await insertProduct(ctx.db)
      .execute({ ...BLANK_PRODUCT, ...fields, storeId, imageIds: imageIds ?? [], createdAt: ctx.clock.now() })
      .catch(refuseTakenSku);
    await indexProducts(ctx, storeId, created);
    return presentProduct(found(created));
  });
}

export function updateProduct(
  ctx: Context,
  actor: Actor,
  productId: string,
  { imageUrls, ...changes }: Partial<ProductInput>,
): Promise<Product> {
  return inTransaction(ctx, async (ctx) => {
    const { store, product: before } = await lockOwnedProduct(ctx, actor, productId);
    requireMrpCoversPrice({ ...before, ...changes });
    if (before.hidden && changes.hidden === false) await requireRoom(ctx, store, { added: 0, shown: 1 });
    const imageIds = (await attachPhotos(ctx, actor, imageUrls, before.imageIds)) ?? before.imageIds;
    const after = found(
      await ctx.db
        .update(products)
        .set({ ...changes, imageIds })
        .where(eq(products.id, productId))
        .returning()
        .catch(refuseTakenSku),
    );
    if (after.name !== before.name || after.description !== before.description)
      await indexProducts(ctx, store.id, [after]);
    return presentProduct(after);
  });
}

export function deleteProduct(ctx: Context, actor: Actor, productId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await lockOwnedProduct(ctx, actor, productId);
    await ctx.db.delete(products).where(eq(products.id, productId));
  });
}

/** Ids that are not in this store are passed over: another phone may have deleted them. */
export function changeProducts(ctx: Context, actor: Actor, storeId: string, { action, ids }: BulkChange) {
  const chosen = and(eq(products.storeId, storeId), inArray(products.id, ids));
  return inTransaction(ctx, async (ctx) => {
    const store = await lockOwnedStore(ctx, actor, storeId);
    if (action === "show") {
      const shown = await ctx.db.$count(products, and(chosen, eq(products.hidden, true)));
      await requireRoom(ctx, store, { added: 0, shown });
    }
    const changed = await (action === "delete"
      ? ctx.db.delete(products).where(chosen).returning({ id: products.id })
      : ctx.db.update(products).set(BULK_CHANGES[action]).where(chosen).returning({ id: products.id }));
    return { count: changed.length };
  });
}

/** Deletes a reported product and tells its owner why. One that is already gone needs nothing. */
export function takeDownProduct(ctx: Context, admin: Actor, productId: string, reason: string): Promise<void> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    const [listed] = await ctx.db
      .select({ name: products.name, storeId: stores.id, ownerId: stores.ownerId })
      .from(products)
      .innerJoin(stores, eq(stores.id, products.storeId))
      .where(eq(products.id, productId))
      .for("no key update", { of: stores });
    if (!listed) return;
    const { name, storeId, ownerId } = listed;
    await ctx.db.delete(products).where(eq(products.id, productId));
    await audit(ctx, admin, {
      action: "product.removed",
      targetId: productId,
      data: { storeId },
      reason,
      aboutMemberId: ownerId,
    });
    await notify(ctx, [ownerId], { type: "product.removed", data: { name, reason }, onceKey: `removed:${productId}` });
  });
}
