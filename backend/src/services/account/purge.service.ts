import { eq, lte, or } from "drizzle-orm";
import { inTransaction, type Context } from "../../context";
import { pendingPurges } from "../../db/schema/account.schema";
import { blocks } from "../../db/schema/blocks.schema";
import { favouriteQuotes } from "../../db/schema/dharma.schema";
import { professionals } from "../../db/schema/directory.schema";
import { posts } from "../../db/schema/feed.schema";
import { searchStores, storeVisits } from "../../db/schema/market.schema";
import { matriInterests, matriProfiles } from "../../db/schema/matrimonial.schema";
import { members } from "../../db/schema/members.schema";
import { cardRenewalRequests } from "../../db/schema/points.schema";
import { products } from "../../db/schema/products.schema";
import { notificationSettings } from "../../db/schema/push.schema";
import { reports } from "../../db/schema/reports.schema";
import { stores } from "../../db/schema/stores.schema";
import { auditNotes, notifications } from "../../db/schema/system.schema";
import { vihaarFollows } from "../../db/schema/vihaar.schema";
import { daysAgo } from "../calendar";
import { forgetUnusedWords } from "../market/unused-words.service";
import { clearUnusedUploads } from "../media/unused-uploads.service";

/** Long enough for any request that was under way at the deletion to have finished. */
const PURGE_AFTER_DAYS = 1;

/** The rows stay, since the ledger, the audit log and payments point to them. */
const ERASED_MEMBER = { name: "Deleted member", city: "", dob: "1900-01-01", photoId: null };
const ERASED_STORE = {
  name: "Deleted store",
  city: "",
  description: "",
  phone: "",
  website: null,
  logoId: null,
  shared: false,
};

async function purgeStore({ db }: Context, ownerId: string): Promise<void> {
  const [store] = await db
    .update(stores)
    .set(ERASED_STORE)
    .where(eq(stores.ownerId, ownerId))
    .returning({ id: stores.id });
  if (!store) return;
  for (const table of [products, searchStores, storeVisits]) await db.delete(table).where(eq(table.storeId, store.id));
}

async function purgeMember(ctx: Context, id: string): Promise<void> {
  const { db } = ctx;
  await purgeStore(ctx, id);
  await db.delete(matriInterests).where(or(eq(matriInterests.fromMemberId, id), eq(matriInterests.toMemberId, id)));
  for (const table of [
    matriProfiles,
    professionals,
    favouriteQuotes,
    vihaarFollows,
    notifications,
    notificationSettings,
    cardRenewalRequests,
    pendingPurges,
  ])
    await db.delete(table).where(eq(table.memberId, id));
  // Others' blocks stay: they still hide the posts that this member left behind.
  await db.delete(blocks).where(eq(blocks.blockerId, id));
  await db.delete(auditNotes).where(eq(auditNotes.aboutMemberId, id));
  await db
    .update(reports)
    .set({ reason: "" })
    .where(or(eq(reports.reporterId, id), eq(reports.ownerId, id)));
  await db.update(posts).set({ imageIds: [] }).where(eq(posts.authorId, id));
  await db.update(members).set(ERASED_MEMBER).where(eq(members.id, id));
}

/** Erases deleted members' records, and then the files and search words that no record uses. */
export async function purgeDeletedMembers(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: members.id })
    .from(pendingPurges)
    .innerJoin(members, eq(members.id, pendingPurges.memberId))
    .where(lte(members.deletedAt, daysAgo(ctx, PURGE_AFTER_DAYS)));
  for (const { id } of due) await inTransaction(ctx, (ctx) => purgeMember(ctx, id));
  await clearUnusedUploads(ctx);
  await forgetUnusedWords(ctx);
}
