import { z } from "zod";
import { endpoint } from "./endpoint";
import { city, id, instant, mediaUrl, optionalText, phone, reasonBody, text } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const LISTING_STATUSES = ["pending", "verified", "rejected"] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const listingInput = z.object({
  profession: text(60),
  qualification: text(120),
  regNo: text(60),
  city,
  phone,
  description: optionalText(1000).default(""),
  proofUrl: mediaUrl,
});
export type ListingInput = z.output<typeof listingInput>;

/** What every member may see of a verified listing. */
export const professional = z.object({
  id,
  name: z.string(),
  photoUrl: z.string().nullable(),
  profession: z.string(),
  qualification: z.string(),
  regNo: z.string(),
  city: z.string(),
  phone: z.string(),
  description: z.string(),
  status: z.enum(LISTING_STATUSES),
});
export type Professional = z.output<typeof professional>;

/** What its owner and the admins see. `proofUrl` is signed and short-lived. */
export const listing = professional.extend({
  proofUrl: z.string(),
  rejectReason: z.string().nullable(),
  updatedAt: instant,
});
export type Listing = z.output<typeof listing>;

const professionalsQuery = pageQuery.extend({
  profession: optionalText(60).optional(),
  city: z.union([city, optionalText(0)]).optional(),
});
export type ProfessionalsQuery = z.output<typeof professionalsQuery>;

const listingsQuery = pageQuery.extend({ status: z.enum(LISTING_STATUSES).default("pending") });
export type ListingsQuery = z.output<typeof listingsQuery>;

const seenVersion = z.object({ updatedAt: instant.optional() });

export const professionalEndpoints = {
  list: endpoint({
    method: "get",
    path: "/professionals",
    access: "member",
    summary: "Verified listings, newest first",
    query: professionalsQuery,
    reply: pageOf(professional),
  }),
  professions: endpoint({
    method: "get",
    path: "/professionals/professions",
    access: "member",
    summary: "The commonest professions among verified listings",
    reply: z.object({ professions: z.array(z.string()) }),
  }),
  read: endpoint({
    method: "get",
    path: "/professionals/:id",
    access: "member",
    summary: "One verified listing",
    reply: professional,
  }),
  mine: endpoint({
    method: "get",
    path: "/me/professional",
    access: "member",
    summary: "The caller's listing and its status",
    reply: listing,
  }),
  submit: endpoint({
    method: "put",
    path: "/me/professional",
    access: "member",
    summary: "Submit, edit or resubmit the caller's listing",
    body: listingInput,
    reply: listing,
  }),
  queue: endpoint({
    method: "get",
    path: "/admin/professionals",
    access: "admin",
    summary: "Listings of one status, oldest first",
    query: listingsQuery,
    reply: pageOf(listing),
  }),
  review: endpoint({
    method: "get",
    path: "/admin/professionals/:id",
    access: "admin",
    summary: "One listing with its proof",
    reply: listing,
  }),
  verify: endpoint({
    method: "post",
    path: "/admin/professionals/:id/verify",
    access: "admin",
    summary: "Verify a listing, unless it changed since `updatedAt`",
    body: seenVersion,
    reply: listing,
  }),
  reject: endpoint({
    method: "post",
    path: "/admin/professionals/:id/reject",
    access: "admin",
    summary: "Reject a listing, or take a verified one down",
    body: seenVersion.extend(reasonBody.shape),
    reply: listing,
  }),
};
