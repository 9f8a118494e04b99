import { z } from "zod";
import { canonicalCity } from "./cities";
import { endpoint } from "./endpoint";
import { id, optionalText } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { store, STORE_CATEGORIES } from "./stores";

/** A filter that is left blank filters nothing. */
const marketQuery = pageQuery.extend({
  q: optionalText(200).default(""),
  category: z.enum(["", ...STORE_CATEGORIES]).default(""),
  city: optionalText(60).overwrite(canonicalCity).default(""),
});
export type MarketQuery = z.output<typeof marketQuery>;

const marketProduct = z.object({
  id,
  name: z.string(),
  priceMinor: z.number(),
  mrpMinor: z.number().nullable(),
  unit: z.string().nullable(),
  thumbUrl: z.string().nullable(),
  inStock: z.boolean(),
  store: z.object({ id, name: z.string() }),
});
export type MarketProduct = z.output<typeof marketProduct>;

const business = store.omit({ planId: true });
export type Business = z.output<typeof business>;

const visit = z.object({ kind: z.enum(["view", "contact"]), productId: id.optional() });
export type Visit = z.output<typeof visit>;

const tally = z.object({ views: z.number(), contacts: z.number() });

const insights = tally.extend({
  days: z.array(tally.extend({ date: z.iso.date() })),
  topProducts: z.array(tally.extend({ id, name: z.string(), thumbUrl: z.string().nullable() })),
});
export type Insights = z.output<typeof insights>;

export const marketEndpoints = {
  search: endpoint({
    method: "get",
    path: "/market/search",
    access: "member",
    summary: "Products of active stores, found in any script, best first; without `q`, the newest",
    query: marketQuery,
    reply: pageOf(marketProduct),
  }),
  businesses: endpoint({
    method: "get",
    path: "/stores",
    access: "member",
    summary: "Active stores, newest first; `q` looks in their names",
    query: marketQuery,
    reply: pageOf(business),
  }),
  countVisit: endpoint({
    method: "post",
    path: "/stores/:id/visits",
    access: "member",
    summary: "Count a view or a contact tap, without recording who made it",
    body: visit,
  }),
  insights: endpoint({
    method: "get",
    path: "/stores/:id/insights",
    access: "member",
    summary: "The caller's store's views and contact taps by day, and its top products",
    query: z.object({ days: z.coerce.number<number>().int().min(1).max(90).default(14) }),
    reply: insights,
  }),
  shareLink: endpoint({
    method: "get",
    path: "/stores/:id/share-link",
    access: "member",
    summary: "The address of the caller's public store page",
    reply: z.object({ url: z.string() }),
  }),
  poster: endpoint({
    method: "get",
    path: "/shop/:id/poster",
    access: "open",
    summary: "A poster to print, whose QR code opens the store's public page",
    download: "text/html",
  }),
  publicPage: endpoint({
    method: "get",
    path: "/shop/:id",
    access: "open",
    summary: "An active store's public page, once its owner has switched it on",
    query: pageQuery.pick({ cursor: true }),
    download: "text/html",
  }),
};
