import { ApiError } from "../../api-error";
import type { Context } from "../../context";
import { productLimitInForce, type StoreRow } from "../stores/store-access";
import { countProducts } from "./product-counts";

/** How many products a write adds, and by how many it raises the number that buyers can see. */
export interface Growth {
  added: number;
  shown: number;
}

/** The limit in force, and by how many products `growth` would pass it. */
export async function excessOf(ctx: Context, store: StoreRow, growth: Growth) {
  const limit = await productLimitInForce(ctx, store);
  const now = await countProducts(ctx, store.id);
  // A store that is already past a lowered limit may still do whatever does not grow it.
  const past = (count: number, more: number) => Math.min(more, count + more - limit);
  return { limit, excess: Math.max(0, past(now.all, growth.added), past(now.shown, growth.shown)) };
}

/** Call it while holding the store's lock, so that parallel writes count one another. */
export async function requireRoom(ctx: Context, store: StoreRow, growth: Growth): Promise<void> {
  if (growth.added <= 0 && growth.shown <= 0) return;
  const { limit, excess } = await excessOf(ctx, store, growth);
  if (excess > 0) throw new ApiError("PRODUCT_LIMIT_REACHED", { limit });
}
