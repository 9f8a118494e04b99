import { products } from "../../src/db/schema/products.schema";
import { indexProducts } from "../../src/services/market/search-index.service";
import { ok } from "./api";

/** Many products at once, without a request for each. Takes names, or objects with product fields. */
export async function stock(hub, store, items) {
  const values = items.map((item) => ({
    storeId: store.id,
    priceMinor: 12_000,
    createdAt: hub.now(),
    ...(typeof item === "string" ? { name: item } : item),
  }));
  const rows = await hub.ctx.db.insert(products).values(values).returning();
  await indexProducts(hub.ctx, store.id, rows);
  return rows;
}

export const search = (member, query) => ok(member.get(`/market/search?${new URLSearchParams(query)}`));
