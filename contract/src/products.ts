import { z } from "zod";
import { endpoint } from "./endpoint";
import { id, instant, mediaUrl, optionalText, text } from "./fields";
import { paise } from "./money";
import { pageOf, pageQuery } from "./paging";

export const MAX_PRODUCT_PHOTOS = 5;
export const MAX_SELECTED_PRODUCTS = 2000;

const oneLine = (typed: string) => typed.replace(/\s+/g, " ");

const label = (max: number) =>
  optionalText(max)
    .overwrite(oneLine)
    .transform((typed) => typed || null);

/** The rules of the fields that are typed as text, for the API, the form and the sheet alike. */
export const productText = {
  name: text(80).overwrite(oneLine),
  unit: label(30),
  sku: label(40),
  description: optionalText(2000).overwrite((typed) => typed.replace(/\r\n?/g, "\n")),
};

export const mrpCoversPrice = ({ priceMinor, mrpMinor }: { priceMinor: number; mrpMinor?: number | null }) =>
  (mrpMinor ?? priceMinor) >= priceMinor;

export const productInput = z.object({
  name: productText.name,
  priceMinor: paise,
  mrpMinor: paise.nullish(),
  unit: productText.unit.nullish(),
  sku: productText.sku.nullish(),
  description: productText.description.optional(),
  imageUrls: z.array(mediaUrl).max(MAX_PRODUCT_PHOTOS).optional(),
  inStock: z.boolean().optional(),
  hidden: z.boolean().optional(),
});
export type ProductInput = z.output<typeof productInput>;

export const product = z.object({
  id,
  storeId: id,
  name: z.string(),
  priceMinor: z.number(),
  mrpMinor: z.number().nullable(),
  unit: z.string().nullable(),
  sku: z.string().nullable(),
  description: z.string(),
  imageUrls: z.array(z.string()),
  thumbUrl: z.string().nullable(),
  inStock: z.boolean(),
  hidden: z.boolean(),
  createdAt: instant,
});
export type Product = z.output<typeof product>;

export const productDetail = product.extend({
  store: z.object({ id, name: z.string(), phone: z.string(), city: z.string() }),
});
export type ProductDetail = z.output<typeof productDetail>;

export const PRODUCT_FILTERS = ["all", "inStock", "outOfStock", "hidden"] as const;
export type ProductFilter = (typeof PRODUCT_FILTERS)[number];

const productListQuery = pageQuery.extend({
  q: optionalText(200).default(""),
  filter: z.enum(PRODUCT_FILTERS).default("all"),
});
export type ProductListQuery = z.output<typeof productListQuery>;

export const BULK_ACTIONS = ["restock", "markOutOfStock", "hide", "show", "delete"] as const;
export type BulkAction = (typeof BULK_ACTIONS)[number];

const bulkChange = z.object({ action: z.enum(BULK_ACTIONS), ids: z.array(id).min(1).max(MAX_SELECTED_PRODUCTS) });
export type BulkChange = z.output<typeof bulkChange>;

export const productEndpoints = {
  list: endpoint({
    method: "get",
    path: "/stores/:id/products",
    access: "member",
    summary: "A store's products, newest first; the owner's list includes hidden ones",
    query: productListQuery,
    reply: pageOf(product),
  }),
  create: endpoint({
    method: "post",
    path: "/stores/:id/products",
    access: "member",
    summary: "Add a product to the caller's store",
    body: productInput,
    reply: product,
  }),
  bulk: endpoint({
    method: "post",
    path: "/stores/:id/products/bulk",
    access: "member",
    summary: "Restock, mark out of stock, hide, show or delete many products at once",
    body: bulkChange,
    reply: z.object({ count: z.number() }),
  }),
  read: endpoint({
    method: "get",
    path: "/products/:id",
    access: "member",
    summary: "A product and its seller",
    reply: productDetail,
  }),
  update: endpoint({
    method: "patch",
    path: "/products/:id",
    access: "member",
    summary: "Change the given fields of a product",
    body: productInput.partial(),
    reply: product,
  }),
  remove: endpoint({ method: "delete", path: "/products/:id", access: "member", summary: "Delete a product" }),
};
