import type { Quote, QuoteInput, QuotesQuery } from "@hub/contract/dharma";
import { and, desc, eq, getTableColumns, sql, type Placeholder } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import type { Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import type { Db } from "../../db/database";
import { whenViolates } from "../../db/errors";
import { preparedPage } from "../../db/prepared";
import { favouriteQuotes, quotes } from "../../db/schema/dharma.schema";
import type { Actor } from "../actor";
import { asEditor, recordRemover } from "../edited-records";
import { attachUpload } from "../media/attachments.service";
import { imageUrl } from "../media/media-urls";
import { matchesIfGiven } from "./filters";

const favourite = sql<boolean>`${favouriteQuotes.memberId} is not null`;

const selectQuotes = (db: Db, memberId: string | Placeholder) =>
  db
    .select({ ...getTableColumns(quotes), favourite })
    .from(quotes)
    .leftJoin(favouriteQuotes, and(eq(favouriteQuotes.quoteId, quotes.id), eq(favouriteQuotes.memberId, memberId)));

type Row = Awaited<ReturnType<typeof selectQuotes>>[number];

const present = ({ seq, imageId, ...quote }: Row): Quote => ({ ...quote, imageUrl: imageUrl(imageId) });

const page = preparedPage((db) =>
  selectQuotes(db, sql.placeholder("memberId"))
    .where(
      and(
        isBefore(quotes.seq),
        matchesIfGiven(quotes.language, "language"),
        sql`(${favourite} or not ${sql.placeholder("favourites")})`,
      ),
    )
    .orderBy(desc(quotes.seq)),
);

export async function listQuotes(
  ctx: Context,
  actor: Actor,
  { language = "", favourites, cursor, limit }: QuotesQuery,
) {
  const before = seqBefore(cursor);
  const rows = await page(ctx.db, limit).execute({ memberId: actor.id, language, favourites, before });
  return toPage(rows, limit, (row) => row.seq, present);
}

const quoteRow = (ctx: Context, actor: Actor, id: string) =>
  selectQuotes(ctx.db, actor.id).where(eq(quotes.id, id)).then(found);

export const readQuote = (ctx: Context, actor: Actor, id: string) => quoteRow(ctx, actor, id).then(present);

const PICTURE = { purpose: "quote", field: "imageUrl" } as const;

export const createQuote = (ctx: Context, admin: Actor, { imageUrl: url, ...details }: QuoteInput) =>
  asEditor(ctx, admin, "quote.created", async (ctx) => {
    const imageId = await attachUpload(ctx, admin, { ...PICTURE, url });
    const created = await ctx.db
      .insert(quotes)
      .values({ ...details, imageId })
      .returning();
    return present({ ...found(created), favourite: false });
  });

export const updateQuote = (
  ctx: Context,
  admin: Actor,
  id: string,
  { imageUrl: url, ...changes }: Partial<QuoteInput>,
) =>
  asEditor(ctx, admin, "quote.updated", async (ctx) => {
    const before = await quoteRow(ctx, admin, id);
    const imageId = await attachUpload(ctx, admin, { ...PICTURE, url, keep: [before.imageId] });
    const updated = await ctx.db
      .update(quotes)
      .set({ id, ...changes, imageId })
      .where(eq(quotes.id, id))
      .returning();
    return present({ ...before, ...found(updated) });
  });

export const removeQuote = recordRemover(quotes, quotes.text, "quote.deleted");

export async function markFavourite(ctx: Context, actor: Actor, quoteId: string): Promise<void> {
  await ctx.db
    .insert(favouriteQuotes)
    .values({ memberId: actor.id, quoteId })
    .onConflictDoNothing()
    .catch(whenViolates("favourite_quotes_quote_id_quotes_id_fk", () => new ApiError("NOT_FOUND")));
}

export async function unmarkFavourite(ctx: Context, actor: Actor, quoteId: string): Promise<void> {
  await ctx.db
    .delete(favouriteQuotes)
    .where(and(eq(favouriteQuotes.memberId, actor.id), eq(favouriteQuotes.quoteId, quoteId)));
}
