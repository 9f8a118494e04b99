import type { Product } from "@hub/contract/products";
import type { products } from "../../db/schema/products.schema";
import { imageUrl, thumbUrl } from "../media/media-urls";

export type ProductRow = typeof products.$inferSelect;

export const presentProduct = (row: ProductRow): Product => ({
  id: row.id,
  storeId: row.storeId,
  name: row.name,
  priceMinor: row.priceMinor,
  mrpMinor: row.mrpMinor,
  unit: row.unit,
  sku: row.sku,
  description: row.description,
  imageUrls: row.imageIds.map((id) => imageUrl(id)),
  thumbUrl: thumbUrl(row.imageIds[0]),
  inStock: row.inStock,
  hidden: row.hidden,
  createdAt: row.createdAt.toISOString(),
});
