import { ADULT_AGE, ageOn } from "@hub/contract/age";
import type { MatriProfileInput, OwnMatriProfile } from "@hub/contract/matrimonial";
import { problem } from "@hub/contract/problems";
import { eq } from "drizzle-orm";
import { found, invalidFields } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { matriProfiles } from "../../db/schema/matrimonial.schema";
import { requireAdult, type Actor } from "../actor";
import { today } from "../calendar";
import { attachUploads } from "../media/attachments.service";
import { notifyAdmins } from "../notifications.service";
import { nextUpdatedAt, presentReviewed, type ProfileRow } from "./profile-views";

type Details = Omit<MatriProfileInput, "photoUrls"> & { photoIds: string[] };

const REVIEWED_FIELDS = ["gender", "dob", "photoIds", "about"] as const;

const ownedBy = (actor: Actor) => eq(matriProfiles.memberId, actor.id);

const presentOwn = (ctx: Context, row: ProfileRow): OwnMatriProfile => ({
  ...presentReviewed(ctx, row),
  dob: row.dob,
  contactPhone: row.contactPhone,
});

const tellAdmins = (ctx: Context, profileId: string) =>
  notifyAdmins(ctx, { type: "matrimonial.submitted", data: { profileId } });

export const readOwnProfile = async (ctx: Context, actor: Actor) =>
  presentOwn(ctx, found(await ctx.db.select().from(matriProfiles).where(ownedBy(actor))));

async function editProfile(ctx: Context, actor: Actor, details: Details): Promise<ProfileRow> {
  const before = found(await ctx.db.select().from(matriProfiles).where(ownedBy(actor)).for("no key update"));
  const staysApproved =
    before.review === "approved" && REVIEWED_FIELDS.every((name) => String(before[name]) === String(details[name]));
  if (!staysApproved && before.review !== "pending" && !before.hidden) await tellAdmins(ctx, before.id);
  return found(
    await ctx.db
      .update(matriProfiles)
      .set({
        ...details,
        review: staysApproved ? "approved" : "pending",
        rejectReason: null,
        updatedAt: nextUpdatedAt(ctx, before),
      })
      .where(ownedBy(actor))
      .returning(),
  );
}

export function saveOwnProfile(ctx: Context, actor: Actor, { photoUrls, ...input }: MatriProfileInput) {
  requireAdult(ctx, actor);
  if (ageOn(today(ctx), input.dob) < ADULT_AGE) throw invalidFields({ dob: problem("tooYoung", ADULT_AGE) });
  return inTransaction(ctx, async (ctx) => {
    const photoIds = await attachUploads(ctx, actor, { purpose: "matrimonial", field: "photoUrls", urls: photoUrls });
    const details = { ...input, photoIds };
    const [created] = await ctx.db
      .insert(matriProfiles)
      .values({ ...details, memberId: actor.id, updatedAt: ctx.clock.now() })
      .onConflictDoNothing({ target: matriProfiles.memberId })
      .returning();
    if (created) await tellAdmins(ctx, created.id);
    return presentOwn(ctx, created ?? (await editProfile(ctx, actor, details)));
  });
}

export const setOwnProfileHidden = async (ctx: Context, actor: Actor, hidden: boolean) =>
  presentOwn(ctx, found(await ctx.db.update(matriProfiles).set({ hidden }).where(ownedBy(actor)).returning()));

export async function deleteOwnProfile(ctx: Context, actor: Actor): Promise<void> {
  found(await ctx.db.delete(matriProfiles).where(ownedBy(actor)).returning({ id: matriProfiles.id }));
}
