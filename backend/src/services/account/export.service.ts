import { eq, getTableColumns, inArray, or, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../../context";
import { sessions } from "../../db/schema/auth.schema";
import { redemptions } from "../../db/schema/benefits.schema";
import { blocks } from "../../db/schema/blocks.schema";
import { favouriteQuotes } from "../../db/schema/dharma.schema";
import { professionals } from "../../db/schema/directory.schema";
import { comments, likes, posts } from "../../db/schema/feed.schema";
import { storeVisits } from "../../db/schema/market.schema";
import { matriInterests, matriProfiles } from "../../db/schema/matrimonial.schema";
import { members } from "../../db/schema/members.schema";
import { payments, receipts, storeTerms } from "../../db/schema/payments.schema";
import { cardRenewalRequests, pointEntries } from "../../db/schema/points.schema";
import { products } from "../../db/schema/products.schema";
import { deviceTokens, notificationSettings } from "../../db/schema/push.schema";
import { reports } from "../../db/schema/reports.schema";
import { stores } from "../../db/schema/stores.schema";
import { auditEntries, auditNotes, notifications, uploads } from "../../db/schema/system.schema";
import { vihaarFollows } from "../../db/schema/vihaar.schema";
import type { Actor } from "../actor";
import { urlsOf } from "../media/media-urls";
import { readProfile } from "../members/profile.service";

/** The ids of other members, which could tell who is behind a matrimonial profile. */
const WITHHELD = new Set<unknown>([
  matriInterests.fromMemberId,
  matriInterests.toMemberId,
  reports.ownerId,
  redemptions.usedBy,
  payments.confirmedBy,
  payments.reversedBy,
]);

const shownColumns = (table: PgTable) =>
  Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(([name, column]) => name !== "seq" && !WITHHELD.has(column)),
  );

function recordsOf({ db }: Context, { id, accountId }: Actor) {
  const rowsBy = (owner: PgColumn, ids: Parameters<typeof inArray>[1] = [id]) =>
    db.select(shownColumns(owner.table)).from(owner.table).where(inArray(owner, ids));
  const ownStore = db.select({ id: stores.id }).from(stores).where(eq(stores.ownerId, id));
  const ownPayments = db.select({ id: payments.id }).from(payments).where(inArray(payments.storeId, ownStore));

  return {
    membership: rowsBy(members.id),
    sessions: rowsBy(sessions.accountId, [accountId]),
    devices: rowsBy(deviceTokens.memberId),
    notificationSettings: rowsBy(notificationSettings.memberId),
    notifications: rowsBy(notifications.memberId),
    points: rowsBy(pointEntries.memberId),
    redemptions: rowsBy(redemptions.memberId),
    cardRenewalRequests: rowsBy(cardRenewalRequests.memberId),
    posts: rowsBy(posts.authorId),
    comments: rowsBy(comments.authorId),
    likes: rowsBy(likes.memberId),
    reports: rowsBy(reports.reporterId),
    blocks: db
      .select({
        memberId: sql`case when ${blocks.profileId} is null then ${blocks.blockedId} end`,
        profileId: blocks.profileId,
        createdAt: blocks.createdAt,
      })
      .from(blocks)
      .where(eq(blocks.blockerId, id)),
    stores: rowsBy(stores.ownerId),
    products: rowsBy(products.storeId, ownStore),
    storeVisits: rowsBy(storeVisits.storeId, ownStore),
    storeTerms: rowsBy(storeTerms.storeId, ownStore),
    payments: rowsBy(payments.storeId, ownStore),
    receipts: rowsBy(receipts.paymentId, ownPayments),
    professionalListings: rowsBy(professionals.memberId),
    matrimonialProfiles: rowsBy(matriProfiles.memberId),
    interestsSent: rowsBy(matriInterests.fromMemberId),
    interestsReceived: rowsBy(matriInterests.toMemberId),
    vihaarFollows: rowsBy(vihaarFollows.memberId),
    favouriteQuotes: rowsBy(favouriteQuotes.memberId),
    adminDecisions: db
      .select({ action: auditEntries.action, note: auditNotes.note, createdAt: auditEntries.createdAt })
      .from(auditEntries)
      .leftJoin(auditNotes, eq(auditNotes.entryId, auditEntries.id))
      .where(or(eq(auditEntries.targetId, id), eq(auditNotes.aboutMemberId, id))),
  };
}

export async function exportAccount(ctx: Context, actor: Actor) {
  const held: Record<string, unknown> = { exportedAt: ctx.clock.now(), profile: await readProfile(ctx, actor.id) };
  for (const [name, rows] of Object.entries(recordsOf(ctx, actor))) held[name] = await rows;
  const files = await ctx.db.select().from(uploads).where(eq(uploads.accountId, actor.accountId));
  held.files = files.map((file) => ({ id: file.id, purpose: file.purpose, url: urlsOf(ctx, file).url }));
  return { fileName: "my-data.json", content: JSON.stringify(held, null, 2) };
}
