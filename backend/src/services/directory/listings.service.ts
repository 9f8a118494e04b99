import type { Listing, ListingInput, ListingsQuery } from "@hub/contract/professionals";
import { and, eq, gt } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { seqAfter, toPage } from "../../db/cursor";
import { professionals } from "../../db/schema/directory.schema";
import { members } from "../../db/schema/members.schema";
import { uploads } from "../../db/schema/system.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { attachUploads } from "../media/attachments.service";
import { urlsOf } from "../media/media-urls";
import { notify, notifyAdmins } from "../notifications.service";
import { presentProfessional, publicColumns, withPresentOwner } from "./professionals.service";

const selectListings = (ctx: Context) =>
  ctx.db
    .select({
      ...publicColumns,
      memberId: professionals.memberId,
      rejectReason: professionals.rejectReason,
      updatedAt: professionals.updatedAt,
      proof: { id: uploads.id, purpose: uploads.purpose, format: uploads.format },
    })
    .from(professionals)
    .innerJoin(members, withPresentOwner)
    .innerJoin(uploads, eq(uploads.id, professionals.proofId));

type Row = Awaited<ReturnType<typeof selectListings>>[number];

const present = (ctx: Context, { memberId, rejectReason, updatedAt, proof, ...details }: Row): Listing => ({
  ...presentProfessional(details),
  proofUrl: urlsOf(ctx, proof).url,
  rejectReason,
  updatedAt: updatedAt.toISOString(),
});

export const readOwnListing = async (ctx: Context, actor: Actor) =>
  present(ctx, found(await selectListings(ctx).where(eq(professionals.memberId, actor.id))));

export function submitListing(ctx: Context, actor: Actor, { proofUrl, ...details }: ListingInput): Promise<Listing> {
  return inTransaction(ctx, async (ctx) => {
    const proofId = found(await attachUploads(ctx, actor, { purpose: "proof", field: "proofUrl", urls: [proofUrl] }));
    const now = ctx.clock.now();
    const [created] = await ctx.db
      .insert(professionals)
      .values({ ...details, proofId, memberId: actor.id, status: "pending", updatedAt: now })
      .onConflictDoNothing({ target: professionals.memberId })
      .returning({ id: professionals.id });
    const joinedQueue = created !== undefined || (await editListing(ctx, actor, { ...details, proofId }));
    const listing = await readOwnListing(ctx, actor);
    if (joinedQueue) await notifyAdmins(ctx, { type: "professional.submitted", data: { id: listing.id } });
    return listing;
  });
}

/** True if the edit puts the listing back in the admins' queue. */
async function editListing(ctx: Context, actor: Actor, edit: Omit<ListingInput, "proofUrl"> & { proofId: string }) {
  const own = eq(professionals.memberId, actor.id);
  const before = found(await ctx.db.select().from(professionals).where(own).for("no key update"));
  const staysVerified =
    before.status === "verified" && before.profession === edit.profession && before.regNo === edit.regNo;
  // It names the version that an admin saw, so two edits never share one.
  const updatedAt = new Date(Math.max(ctx.clock.now().getTime(), before.updatedAt.getTime() + 1));
  await ctx.db
    .update(professionals)
    .set({ ...edit, updatedAt, rejectReason: null, status: staysVerified ? "verified" : "pending" })
    .where(own);
  return !staysVerified && before.status !== "pending";
}

export async function listListings(ctx: Context, admin: Actor, { status, cursor, limit }: ListingsQuery) {
  requireAdmin(admin);
  const rows = await selectListings(ctx)
    .where(and(eq(professionals.status, status), gt(professionals.seq, seqAfter(cursor))))
    .orderBy(professionals.seq)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.seq,
    (row) => present(ctx, row),
  );
}

export async function readListing(ctx: Context, admin: Actor, id: string): Promise<Listing> {
  requireAdmin(admin);
  return present(ctx, found(await selectListings(ctx).where(eq(professionals.id, id))));
}

interface Decision {
  status: "verified" | "rejected";
  reason?: string;
  /** The version that the admin saw. */
  updatedAt?: string;
}

export function decideListing(ctx: Context, admin: Actor, id: string, { status, reason, updatedAt }: Decision) {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    const thisListing = eq(professionals.id, id);
    const row = found(await selectListings(ctx).where(thisListing).for("no key update", { of: professionals }));
    if (updatedAt && Date.parse(updatedAt) !== row.updatedAt.getTime()) throw new ApiError("CHANGED_MEANWHILE");

    const outcome = { status, rejectReason: reason ?? null };
    if (row.status !== status || row.rejectReason !== outcome.rejectReason) {
      const type = `professional.${status}`;
      await ctx.db.update(professionals).set(outcome).where(thisListing);
      await audit(ctx, admin, { action: type, targetId: id, reason, aboutMemberId: row.memberId });
      await notify(ctx, [row.memberId], { type, data: { id } });
    }
    return present(ctx, { ...row, ...outcome });
  });
}
