import { ageOn } from "@hub/contract/age";
import type { BrowsedProfile, MatriProfile, ReviewedProfile } from "@hub/contract/matrimonial";
import type { Context } from "../../context";
import type { matriInterests, matriProfiles } from "../../db/schema/matrimonial.schema";
import { today } from "../calendar";
import { urlsOf } from "../media/media-urls";

export type ProfileRow = typeof matriProfiles.$inferSelect;
export type InterestRow = typeof matriInterests.$inferSelect;

function presentProfile(ctx: Context, row: ProfileRow, date = today(ctx)): MatriProfile {
  const { id, gender, heightCm, education, occupation, city, sect, about, createdBy } = row;
  const photos = row.photoIds.map((id) => urlsOf(ctx, { id, purpose: "matrimonial", format: "jpg" }));
  return {
    id,
    gender,
    age: ageOn(date, row.dob),
    heightCm,
    education,
    occupation,
    city,
    sect,
    about,
    photoUrls: photos.map(({ url }) => url),
    thumbUrl: photos[0]?.thumbUrl ?? null,
    createdBy,
  };
}

export const presentReviewed = (ctx: Context, row: ProfileRow): ReviewedProfile => ({
  ...presentProfile(ctx, row),
  status: row.hidden ? "hidden" : row.review,
  rejectReason: row.rejectReason,
  updatedAt: row.updatedAt.toISOString(),
});

/** As the viewer sees an interest with this profile. */
export const interestStateOf = (other: ProfileRow, { id, status, toMemberId }: InterestRow) =>
  ({ id, status, direction: toMemberId === other.memberId ? "sent" : "received" }) as const;

/** The only place where another member's contact phone enters a reply. */
export const presentBrowsed = (
  ctx: Context,
  { profile, interest }: { profile: ProfileRow; interest: InterestRow | null },
  date?: string,
): BrowsedProfile => ({
  ...presentProfile(ctx, profile, date),
  interest: interest && interestStateOf(profile, interest),
  contactPhone: interest?.status === "accepted" ? profile.contactPhone : undefined,
});

/** Later than the last change even within one millisecond, since approval compares it. */
export const nextUpdatedAt = (ctx: Context, { updatedAt }: ProfileRow) =>
  new Date(Math.max(ctx.clock.now().getTime(), updatedAt.getTime() + 1));
