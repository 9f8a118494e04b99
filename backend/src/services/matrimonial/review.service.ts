import type { ReviewedProfile } from "@hub/contract/matrimonial";
import type { PageQuery } from "@hub/contract/paging";
import { and, eq, getTableColumns, gt, isNull, not } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { seqAfter, toPage } from "../../db/cursor";
import { matriProfiles } from "../../db/schema/matrimonial.schema";
import { members } from "../../db/schema/members.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { memberIsPresent } from "../members/member-visibility";
import { notify } from "../notifications.service";
import { nextUpdatedAt, presentReviewed, type ProfileRow } from "./profile-views";

const profilesOfMembers = (ctx: Context) =>
  ctx.db
    .select(getTableColumns(matriProfiles))
    .from(matriProfiles)
    .innerJoin(members, and(eq(members.id, matriProfiles.memberId), isNull(members.deletedAt)));

const lockProfile = (ctx: Context, id: string) =>
  profilesOfMembers(ctx).where(eq(matriProfiles.id, id)).for("no key update", { of: matriProfiles });

export async function listWaitingProfiles(ctx: Context, admin: Actor, { cursor, limit }: PageQuery) {
  requireAdmin(admin);
  const waiting = and(eq(matriProfiles.review, "pending"), not(matriProfiles.hidden), memberIsPresent);
  const rows = await profilesOfMembers(ctx)
    .where(and(waiting, gt(matriProfiles.seq, seqAfter(cursor))))
    .orderBy(matriProfiles.seq)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.seq,
    (row) => presentReviewed(ctx, row),
  );
}

export async function inspectProfile(ctx: Context, admin: Actor, id: string): Promise<ReviewedProfile> {
  requireAdmin(admin);
  return presentReviewed(ctx, found(await profilesOfMembers(ctx).where(eq(matriProfiles.id, id))));
}

/** A reason rejects the profile, and none approves it. */
async function decide(ctx: Context, admin: Actor, profile: ProfileRow, reason?: string): Promise<ReviewedProfile> {
  const review = reason === undefined ? "approved" : "rejected";
  const decision = { review, rejectReason: reason ?? null, updatedAt: nextUpdatedAt(ctx, profile) } as const;
  await ctx.db.update(matriProfiles).set(decision).where(eq(matriProfiles.id, profile.id));
  const action = `matrimonial.${review}`;
  await audit(ctx, admin, { action, targetId: profile.id, reason, aboutMemberId: profile.memberId });
  await notify(ctx, [profile.memberId], { type: action, data: { profileId: profile.id } });
  return presentReviewed(ctx, { ...profile, ...decision });
}

export function approveProfile(ctx: Context, admin: Actor, id: string, seenAt?: string): Promise<ReviewedProfile> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    const profile = found(await lockProfile(ctx, id));
    if (seenAt && Date.parse(seenAt) !== profile.updatedAt.getTime()) throw new ApiError("CHANGED_MEANWHILE");
    return profile.review === "approved" ? presentReviewed(ctx, profile) : decide(ctx, admin, profile);
  });
}

export function rejectProfile(ctx: Context, admin: Actor, id: string, reason: string): Promise<ReviewedProfile> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => decide(ctx, admin, found(await lockProfile(ctx, id)), reason));
}

/** Rejects a reported profile. One that is already gone is no error, so that its reports can be settled. */
export function takeDownProfile(ctx: Context, admin: Actor, profileId: string, reason: string): Promise<void> {
  requireAdmin(admin);
  return inTransaction(ctx, async (ctx) => {
    const [profile] = await lockProfile(ctx, profileId);
    if (profile) await decide(ctx, admin, profile, reason);
  });
}
