import { INTERESTS_PER_DAY, type Interest, type InterestFilters } from "@hub/contract/matrimonial";
import { and, desc, eq, gte, inArray, or, sql } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import { preparedPage } from "../../db/prepared";
import { matriInterests, matriProfiles } from "../../db/schema/matrimonial.schema";
import { members } from "../../db/schema/members.schema";
import type { Actor } from "../actor";
import { startOfToday } from "../calendar";
import { notify } from "../notifications.service";
import { interestStateOf, presentBrowsed, type InterestRow, type ProfileRow } from "./profile-views";
import { requireViewer, viewerMaySee, visibleProfile, type Viewer } from "./visibility.service";

function presentInterest(ctx: Context, viewer: Viewer, row: { profile: ProfileRow; interest: InterestRow }): Interest {
  const state = interestStateOf(row.profile, row.interest);
  const sent = state.direction === "sent";
  return {
    ...state,
    fromProfileId: sent ? viewer.profileId : row.profile.id,
    toProfileId: sent ? row.profile.id : viewer.profileId,
    createdAt: row.interest.createdAt.toISOString(),
    profile: presentBrowsed(ctx, row),
  };
}

const interestsPage = preparedPage((db) =>
  db
    .select({ profile: matriProfiles, interest: matriInterests })
    .from(matriInterests)
    .innerJoin(
      matriProfiles,
      sql`${matriProfiles.id} = case when ${matriInterests.fromProfileId} = ${sql.placeholder("profileId")}
        then ${matriInterests.toProfileId} else ${matriInterests.fromProfileId} end`,
    )
    .innerJoin(members, eq(members.id, matriProfiles.memberId))
    .where(
      and(
        or(
          eq(matriInterests.fromProfileId, sql.placeholder("sentBy")),
          eq(matriInterests.toProfileId, sql.placeholder("receivedBy")),
        ),
        isBefore(matriInterests.seq),
        viewerMaySee,
      ),
    )
    .orderBy(desc(matriInterests.seq)),
);

export async function listInterests(ctx: Context, actor: Actor, { direction, cursor, limit }: InterestFilters) {
  const viewer = await requireViewer(ctx, actor);
  const rows = await interestsPage(ctx.db, limit).execute({
    ...viewer,
    sentBy: direction === "received" ? null : viewer.profileId,
    receivedBy: direction === "sent" ? null : viewer.profileId,
    before: seqBefore(cursor),
  });
  return toPage(
    rows,
    limit,
    (row) => row.interest.seq,
    (row) => presentInterest(ctx, viewer, row),
  );
}

export function sendInterest(ctx: Context, actor: Actor, toProfileId: string): Promise<Interest> {
  return inTransaction(ctx, async (ctx) => {
    // One sender's interests are counted one at a time, and neither profile is deleted meanwhile.
    await ctx.db
      .select({ id: matriProfiles.id })
      .from(matriProfiles)
      .where(or(eq(matriProfiles.memberId, actor.id), eq(matriProfiles.id, toProfileId)))
      .orderBy(matriProfiles.id)
      .for("no key update");
    const viewer = await requireViewer(ctx, actor);
    const { profile } = await visibleProfile(ctx, viewer, toProfileId);
    const [interest] = await ctx.db
      .insert(matriInterests)
      .values({
        fromMemberId: actor.id,
        fromProfileId: viewer.profileId,
        toMemberId: profile.memberId,
        toProfileId,
        createdAt: ctx.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!interest) throw new ApiError("INTEREST_EXISTS");

    const sentToday = await ctx.db.$count(
      matriInterests,
      and(eq(matriInterests.fromMemberId, actor.id), gte(matriInterests.createdAt, startOfToday(ctx))),
    );
    if (sentToday > INTERESTS_PER_DAY) throw new ApiError("INTEREST_LIMIT_REACHED", { limit: INTERESTS_PER_DAY });
    await notify(ctx, [profile.memberId], {
      type: "interest.received",
      data: { id: interest.id, profileId: viewer.profileId },
    });
    return presentInterest(ctx, viewer, { profile, interest });
  });
}

/** An answer is final. Repeating it changes nothing. */
export function answerInterest(ctx: Context, actor: Actor, id: string, status: "accepted" | "declined") {
  return inTransaction(ctx, async (ctx) => {
    const thisInterest = eq(matriInterests.id, id);
    const involvesActor = inArray(sql`${actor.id}::uuid`, [matriInterests.fromMemberId, matriInterests.toMemberId]);
    const asked = found(
      await ctx.db.select().from(matriInterests).where(and(thisInterest, involvesActor)).for("no key update"),
    );
    if (!asked.fromProfileId || !asked.toProfileId) throw new ApiError("NOT_FOUND");
    if (asked.toMemberId !== actor.id) throw new ApiError("FORBIDDEN");
    const viewer = await requireViewer(ctx, actor);
    const { profile } = await visibleProfile(ctx, viewer, asked.fromProfileId);

    if (asked.status === "sent") {
      await ctx.db.update(matriInterests).set({ status }).where(thisInterest);
      await notify(ctx, [profile.memberId], { type: `interest.${status}`, data: { id, profileId: viewer.profileId } });
    } else if (asked.status !== status) throw new ApiError("INTEREST_ANSWERED");
    return presentInterest(ctx, viewer, { profile, interest: { ...asked, status } });
  });
}
