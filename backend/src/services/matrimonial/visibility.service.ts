import { ADULT_AGE } from "@hub/contract/age";
import { and, eq, lte, not, sql } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { given, prepared } from "../../db/prepared";
import { matriInterests, matriProfiles } from "../../db/schema/matrimonial.schema";
import { members } from "../../db/schema/members.schema";
import { requireAdult, type Actor } from "../actor";
import { notBlocked } from "../blocks.service";
import { dateIn } from "../calendar";
import { memberIsPresent } from "../members/member-visibility";

/** The latest date of birth of someone who is this old today. */
export const bornBy = (ctx: Context, age: number) => dateIn(ctx, { years: -age });

const viewerId = sql`${sql.placeholder("memberId")}::uuid`;
const isApproved = and(sql`${matriProfiles.review} = 'approved'`, not(matriProfiles.hidden));

/** The one rule for lists, a profile opened by id, interests, blocks and reports. Takes a `Viewer`. */
export const viewerMaySee = and(
  isApproved,
  eq(matriProfiles.gender, given("seeks", "text")),
  lte(matriProfiles.dob, given("adultBy", "date")),
  lte(members.dob, given("adultBy", "date")),
  memberIsPresent,
  notBlocked(viewerId, matriProfiles.memberId),
);

/** Matches the index `matri_interests_one_per_pair`. */
const interestWithViewer = sql`
  least(${matriInterests.fromMemberId}, ${matriInterests.toMemberId}) = least(${viewerId}, ${matriProfiles.memberId})
  and greatest(${matriInterests.fromMemberId}, ${matriInterests.toMemberId}) = greatest(${viewerId}, ${matriProfiles.memberId})
  and (${matriInterests.status} = 'declined'
    or (${matriInterests.fromProfileId} is not null and ${matriInterests.toProfileId} is not null))`;

export const profilesWithInterest = (db: Db) =>
  db
    .select({ profile: matriProfiles, interest: matriInterests })
    .from(matriProfiles)
    .innerJoin(members, eq(members.id, matriProfiles.memberId))
    .leftJoin(matriInterests, interestWithViewer);

const approvedProfileOf = prepared((db) =>
  db
    .select({ id: matriProfiles.id, gender: matriProfiles.gender })
    .from(matriProfiles)
    .where(and(eq(matriProfiles.memberId, viewerId), isApproved)),
);

async function findViewer(ctx: Context, actor: Actor) {
  const [own] = await approvedProfileOf(ctx.db).execute({ memberId: actor.id });
  const seeks = own?.gender === "male" ? "female" : "male";
  return own && { memberId: actor.id, profileId: own.id, seeks, adultBy: bornBy(ctx, ADULT_AGE) };
}
export type Viewer = NonNullable<Awaited<ReturnType<typeof findViewer>>>;

/** Only an adult with an approved profile of their own sees anyone else's. */
export async function requireViewer(ctx: Context, actor: Actor): Promise<Viewer> {
  const viewer = await findViewer(ctx, actor);
  if (!viewer) throw new ApiError("FORBIDDEN");
  requireAdult(ctx, actor);
  return viewer;
}

const profileById = prepared((db) =>
  profilesWithInterest(db).where(and(eq(matriProfiles.id, sql.placeholder("id")), viewerMaySee)),
);

export const visibleProfile = async (ctx: Context, viewer: Viewer, id: string) =>
  found(await profileById(ctx.db).execute({ ...viewer, id }));

/** The id of the member behind a profile that the actor may see, else NOT_FOUND. Keep it out of every reply. */
export async function visibleProfileOwner(ctx: Context, actor: Actor, profileId: string): Promise<string> {
  const viewer = await findViewer(ctx, actor);
  if (!viewer) throw new ApiError("NOT_FOUND");
  return (await visibleProfile(ctx, viewer, profileId)).profile.memberId;
}
