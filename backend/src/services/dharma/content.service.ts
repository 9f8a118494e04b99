import { sortOrder, type ContentInput, type ContentQuery, type ListedContent } from "@hub/contract/dharma";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { z } from "zod";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { readCursor, toPage } from "../../db/cursor";
import { preparedPage } from "../../db/prepared";
import { contentItems } from "../../db/schema/dharma.schema";
import type { Actor } from "../actor";
import { asEditor, recordRemover } from "../edited-records";
import { matchesIfGiven } from "./filters";

const { seq, ...columns } = getTableColumns(contentItems);
const { body, source, ...briefColumns } = columns;

const position = z.tuple([sortOrder, z.int()]);

const pageWith = (item: typeof briefColumns) =>
  preparedPage((db) =>
    db
      .select({ seq, item })
      .from(contentItems)
      .where(
        and(
          sql`(${contentItems.sort}, ${seq}) > (${sql.placeholder("sort")}, ${sql.placeholder("after")})`,
          matchesIfGiven(contentItems.kind, "kind"),
          matchesIfGiven(contentItems.language, "language"),
        ),
      )
      .orderBy(contentItems.sort, seq),
  );

const fullPage = pageWith(columns);
const briefPage = pageWith(briefColumns);

export async function listContent(ctx: Context, { kind, language, brief, cursor, limit }: ContentQuery) {
  const [sort, after] = readCursor(cursor, position) ?? [0, 0];
  const page = brief ? briefPage : fullPage;
  const rows = await page(ctx.db, limit).execute({ kind: kind ?? "", language: language ?? "", sort, after });
  return toPage(
    rows,
    limit,
    (row) => [row.item.sort, row.seq],
    (row): ListedContent => row.item,
  );
}

export const readContent = async (ctx: Context, id: string) =>
  found(await ctx.db.select(columns).from(contentItems).where(eq(contentItems.id, id)));

export const createContent = (ctx: Context, admin: Actor, input: ContentInput) =>
  asEditor(ctx, admin, "content.created", (ctx) =>
    ctx.db.insert(contentItems).values(input).returning(columns).then(found),
  );

export const updateContent = (ctx: Context, admin: Actor, id: string, changes: Partial<ContentInput>) =>
  asEditor(ctx, admin, "content.updated", (ctx) =>
    ctx.db
      .update(contentItems)
      .set({ id, ...changes })
      .where(eq(contentItems.id, id))
      .returning(columns)
      .then(found),
  );

export const removeContent = recordRemover(contentItems, contentItems.title, "content.deleted");
