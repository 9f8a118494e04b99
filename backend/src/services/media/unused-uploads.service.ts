import { and, eq, is, lte, notExists, or, sql } from "drizzle-orm";
import { PgArray } from "drizzle-orm/pg-core";
import { inTransaction, type Context } from "../../context";
import { accounts } from "../../db/schema/auth.schema";
import { benefits } from "../../db/schema/benefits.schema";
import { quotes } from "../../db/schema/dharma.schema";
import { professionals } from "../../db/schema/directory.schema";
import { posts } from "../../db/schema/feed.schema";
import { matriProfiles } from "../../db/schema/matrimonial.schema";
import { members } from "../../db/schema/members.schema";
import { products } from "../../db/schema/products.schema";
import { stores } from "../../db/schema/stores.schema";
import { uploads } from "../../db/schema/system.schema";
import { daysAgo } from "../calendar";
import { storageKeysOf } from "./media-urls";

const UNUSED_UPLOAD_DAYS = 30;

/** Every column that holds upload ids. The files of a column that is missing here would be deleted. */
export const UPLOAD_COLUMNS = [
  members.photoId,
  posts.imageIds,
  stores.logoId,
  products.imageIds,
  benefits.imageId,
  quotes.imageId,
  professionals.proofId,
  matriProfiles.photoIds,
];

const usedIds = sql.join(
  UPLOAD_COLUMNS.map(
    (column) => sql`select ${is(column, PgArray) ? sql`unnest(${column})` : column} from ${column.table}`,
  ),
  sql` union all `,
);

/** An upload that no record uses goes after 30 days, or at once if its account is deleted. */
export async function clearUnusedUploads(ctx: Context): Promise<void> {
  const abandoned = or(
    lte(sql`coalesce(${uploads.attachedAt}, ${uploads.createdAt})`, daysAgo(ctx, UNUSED_UPLOAD_DAYS)),
    notExists(ctx.db.select({ id: accounts.id }).from(accounts).where(eq(accounts.id, uploads.accountId))),
  );
  const unused = await ctx.db
    .select({ id: uploads.id })
    .from(uploads)
    .where(and(abandoned, sql`not exists (select from (${usedIds}) as used (id) where used.id = ${uploads.id})`));

  for (const { id } of unused) {
    // Asking again spares an upload that was attached meanwhile. If a file cannot be removed, its row comes back.
    await inTransaction(ctx, async (ctx) => {
      const [upload] = await ctx.db
        .delete(uploads)
        .where(and(eq(uploads.id, id), abandoned))
        .returning();
      for (const key of upload ? Object.values(storageKeysOf(upload)) : []) if (key) await ctx.media.remove(key);
    });
  }
}
