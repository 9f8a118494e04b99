import { z } from "zod";
import { endpoint } from "./endpoint";
import { city, id, instant, mediaUrl, optionalText, phone, reasonBody, text } from "./fields";
import { pageOf, pageQuery } from "./paging";
import { payment } from "./payments";
import { problem } from "./problems";

export const STORE_CATEGORIES = [
  "food",
  "grocery",
  "clothing",
  "jewellery",
  "books",
  "religious",
  "home",
  "health",
  "services",
  "other",
] as const;
export type StoreCategory = (typeof STORE_CATEGORIES)[number];

export const STORE_STATUSES = ["pending_payment", "active", "expired", "suspended"] as const;
export type StoreStatus = (typeof STORE_STATUSES)[number];

export const RENEW_WITHIN_DAYS = 30;

export const website = text(200)
  .overwrite((typed) => (/^[a-z][a-z\d+.-]*:/i.test(typed) ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, hostname: z.regexes.domain, error: problem("notAWebsite") }));

export const storeDetails = z.object({
  name: text(80),
  category: z.enum(STORE_CATEGORIES),
  city,
  description: text(1000),
  phone,
  logoUrl: mediaUrl.nullish(),
  website: website.nullish(),
});

export const storeInput = storeDetails.extend({ planId: id });
export type StoreInput = z.output<typeof storeInput>;

export const storeEdit = storeDetails.extend({ shared: z.boolean() }).partial();
export type StoreEdit = z.output<typeof storeEdit>;

export const store = z.object({
  id,
  name: z.string(),
  category: z.enum(STORE_CATEGORIES),
  city: z.string(),
  description: z.string(),
  phone: z.string(),
  logoUrl: z.string().nullable(),
  website: z.string().nullable(),
  planId: id,
  status: z.enum(STORE_STATUSES),
});
export type Store = z.output<typeof store>;

/** What is left of one payment's term. */
export const term = z.object({ planName: z.string(), maxProducts: z.number(), startsAt: instant, endsAt: instant });
export type Term = z.output<typeof term>;

/** What the owner and admins see besides. `planName` and `maxProducts` are those in force. */
const paidState = z.object({
  expiresAt: instant.nullable(),
  planName: z.string(),
  maxProducts: z.number(),
  productCount: z.number(),
  renewable: z.boolean(),
  shared: z.boolean(),
  suspendReason: z.string().nullable(),
  terms: z.array(term),
  /** The open payment, or else the newest. */
  lastPayment: payment.nullable(),
});

export const ownStore = store.extend(paidState.shape);
export type OwnStore = z.output<typeof ownStore>;

export const quote = z.object({
  planId: id,
  planName: z.string(),
  priceMinor: z.number(),
  months: z.number(),
  maxProducts: z.number(),
  expiresAt: instant,
  terms: z.array(term),
  /** How many of the products now shown would be hidden, and when. */
  hides: z.array(z.object({ count: z.number(), at: instant })),
});
export type Quote = z.output<typeof quote>;

export const listedStore = store.extend({ expiresAt: instant.nullable(), ownerName: z.string(), memberNo: z.string() });
export type ListedStore = z.output<typeof listedStore>;

export const storeSearch = pageQuery.extend({
  q: optionalText(80).optional(),
  status: z.enum(STORE_STATUSES).optional(),
});
export type StoreSearch = z.output<typeof storeSearch>;

export const storeEndpoints = {
  create: endpoint({
    method: "post",
    path: "/stores",
    access: "member",
    summary: "Open a store, which waits for its payment",
    body: storeInput,
    reply: ownStore,
  }),
  mine: endpoint({
    method: "get",
    path: "/me/store",
    access: "member",
    summary: "The caller's store",
    reply: ownStore,
  }),
  read: endpoint({
    method: "get",
    path: "/stores/:id",
    access: "member",
    summary: "A store; its owner and admins also get its paid state",
    reply: store.extend(paidState.partial().shape),
  }),
  update: endpoint({
    method: "patch",
    path: "/stores/:id",
    access: "member",
    summary: "Edit the caller's store",
    body: storeEdit,
    reply: ownStore,
  }),
  quote: endpoint({
    method: "get",
    path: "/stores/:id/quote",
    access: "member",
    summary: "What paying for a plan now would change",
    query: z.object({ planId: id }),
    reply: quote,
  }),
  search: endpoint({
    method: "get",
    path: "/admin/stores",
    access: "admin",
    summary: "Find stores by name, phone, owner or member number",
    query: storeSearch,
    reply: pageOf(listedStore),
  }),
  inspect: endpoint({
    method: "get",
    path: "/admin/stores/:id",
    access: "admin",
    summary: "Any store, with its paid state",
    reply: ownStore,
  }),
  suspend: endpoint({
    method: "post",
    path: "/admin/stores/:id/suspend",
    access: "admin",
    summary: "Suspend a store",
    body: reasonBody,
    reply: ownStore,
  }),
  restore: endpoint({
    method: "post",
    path: "/admin/stores/:id/restore",
    access: "admin",
    summary: "Lift a store's suspension",
    reply: ownStore,
  }),
};
