import { z } from "zod";
import { editedRecordEndpoints } from "./edited-records";
import { endpoint } from "./endpoint";
import { blankAsNull, id, mediaUrl, optionalText, queryFlag, text, wholeNumber } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const CONTENT_KINDS = ["knowledge", "arti", "path", "anupurvi"] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

/** The app writes `en`, `hi` or `gu`. */
const language = text(30);
const source = blankAsNull(text(300)).nullish();
export const sortOrder = wholeNumber(0, 1_000_000);

export const contentFields = z.object({
  kind: z.enum(CONTENT_KINDS),
  title: text(150),
  body: text(20_000),
  language,
  sort: sortOrder,
  source,
});
export type ContentInput = z.output<typeof contentFields>;

export const contentItem = z.object({
  id,
  kind: z.enum(CONTENT_KINDS),
  title: z.string(),
  body: z.string(),
  language: z.string(),
  sort: z.number(),
  source: z.string().nullable(),
});
export type ContentItem = z.output<typeof contentItem>;

const listedContent = contentItem.partial({ body: true, source: true });
export type ListedContent = z.output<typeof listedContent>;

const contentQuery = pageQuery.extend({
  kind: z.enum(CONTENT_KINDS).optional(),
  language: optionalText(30).optional(),
  /** Leaves out `body` and `source`. */
  brief: queryFlag,
});
export type ContentQuery = z.output<typeof contentQuery>;

export const contentEndpoints = {
  list: endpoint({
    method: "get",
    path: "/content",
    access: "member",
    summary: "Knowledge pages and texts, by their sort order",
    query: contentQuery,
    reply: pageOf(listedContent),
  }),
  ...editedRecordEndpoints("/content", "a text", {
    create: contentFields.extend({ language: language.default("en"), sort: sortOrder.default(0) }),
    update: contentFields.partial(),
    reply: contentItem,
  }),
};

export const quoteFields = z.object({ text: text(500), source, language, imageUrl: mediaUrl.nullish() });
export type QuoteInput = z.output<typeof quoteFields>;

export const quote = z.object({
  id,
  text: z.string(),
  source: z.string().nullable(),
  language: z.string(),
  imageUrl: z.string().nullable(),
  favourite: z.boolean(),
});
export type Quote = z.output<typeof quote>;

const quotesQuery = pageQuery.extend({ language: optionalText(30).optional(), favourites: queryFlag });
export type QuotesQuery = z.output<typeof quotesQuery>;

export const quoteEndpoints = {
  list: endpoint({
    method: "get",
    path: "/quotes",
    access: "member",
    summary: "Quotes, newest first",
    query: quotesQuery,
    reply: pageOf(quote),
  }),
  favourite: endpoint({ method: "post", path: "/quotes/:id/favourite", access: "member", summary: "Mark a favourite" }),
  unfavourite: endpoint({
    method: "delete",
    path: "/quotes/:id/favourite",
    access: "member",
    summary: "Unmark a favourite",
  }),
  ...editedRecordEndpoints("/quotes", "a quote", {
    create: quoteFields.extend({ language: language.default("en") }),
    update: quoteFields.partial(),
    reply: quote,
  }),
};
