import { z } from "zod";
import { endpoint } from "./endpoint";
import { text } from "./fields";

export const COMMUNITY_PAGES = ["guidelines", "privacy", "contact"] as const;
export type CommunityPageName = (typeof COMMUNITY_PAGES)[number];
export const PAGE_LANGUAGES = ["en", "hi", "gu"] as const;

export const pageAddress = z.object({ page: z.enum(COMMUNITY_PAGES), language: z.enum(PAGE_LANGUAGES).default("en") });
export type PageAddress = z.output<typeof pageAddress>;

/** Plain text. A line that starts with `# ` is a heading. */
export const pageText = z.object({ body: text(20_000) });

export const communityPage = z.object({
  body: z.string(),
  /** Whether an admin wrote this page in the language that was asked for. */
  edited: z.boolean(),
});
export type CommunityPage = z.output<typeof communityPage>;

export const communityPageEndpoints = {
  read: endpoint({
    method: "get",
    path: "/community/pages",
    access: "open",
    summary: "The guidelines, the privacy notice or the contact address",
    query: pageAddress,
    reply: communityPage,
  }),
  replace: endpoint({
    method: "put",
    path: "/admin/community/pages",
    access: "admin",
    summary: "Replace a page's text in one language",
    query: pageAddress,
    body: pageText,
    reply: communityPage,
  }),
  restore: endpoint({
    method: "delete",
    path: "/admin/community/pages",
    access: "admin",
    summary: "Discard the community's own text of a page in one language",
    query: pageAddress,
    reply: communityPage,
  }),
};
