import { ageOn } from "@hub/contract/age";
import type { Me, MembershipCard, ProfileInput } from "@hub/contract/members";
import { problem } from "@hub/contract/problems";
import { eq, inArray, sql } from "drizzle-orm";
import { ApiError, found, invalidFields } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { prepared } from "../../db/prepared";
import { accounts, retiredIdentifiers } from "../../db/schema/auth.schema";
import { members, membershipCards } from "../../db/schema/members.schema";
import type { Actor } from "../actor";
import { identifierHashes, isConfiguredAdmin } from "../auth/identifiers";
import { dateIn, today } from "../calendar";
import { attachUpload } from "../media/attachments.service";
import { imageUrl } from "../media/media-urls";
import { awardPoints } from "../points/ledger.service";

const CARD_MONTHS = 12;

export const presentCard = (
  ctx: Context,
  { memberNo, validUntil }: Omit<MembershipCard, "status">,
): MembershipCard => ({
  memberNo,
  validUntil,
  status: validUntil < today(ctx) ? "expired" : "active",
});

const profileById = prepared((db) =>
  db
    .select({
      id: members.id,
      name: members.name,
      city: members.city,
      dob: members.dob,
      photoId: members.photoId,
      role: members.role,
      points: members.points,
      phone: accounts.phone,
      email: accounts.email,
      card: { memberNo: membershipCards.memberNo, validUntil: membershipCards.validUntil },
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.authSubject))
    .innerJoin(membershipCards, eq(membershipCards.memberId, members.id))
    .where(eq(members.id, sql.placeholder("memberId"))),
);

export async function readProfile(ctx: Context, memberId: string): Promise<Me> {
  const { photoId, card, ...profile } = found(await profileById(ctx.db).execute({ memberId }));
  return { ...profile, photoUrl: imageUrl(photoId), card: presentCard(ctx, card) };
}

function checkAge(ctx: Context, dob: string): void {
  const minimum = ctx.settings.MIN_MEMBER_AGE;
  if (ageOn(today(ctx), dob) < minimum) throw invalidFields({ dob: problem("tooYoung", minimum) });
}

export function createProfile(ctx: Context, accountId: string, { photoUrl, ...details }: ProfileInput): Promise<Me> {
  checkAge(ctx, details.dob);
  return inTransaction(ctx, async (ctx) => {
    const account = found(await ctx.db.select().from(accounts).where(eq(accounts.id, accountId)));
    const photoId = await attachUpload(ctx, { accountId }, { purpose: "avatar", field: "photoUrl", url: photoUrl });
    const role = isConfiguredAdmin(ctx, account) ? "admin" : "member";
    const [member] = await ctx.db
      .insert(members)
      .values({ ...details, photoId, role, authSubject: accountId, createdAt: ctx.clock.now() })
      .onConflictDoNothing({ target: members.authSubject })
      .returning({ id: members.id, seq: members.seq });
    if (!member) throw new ApiError("PROFILE_EXISTS");

    await ctx.db.insert(membershipCards).values({
      memberId: member.id,
      memberNo: `MBR-${String(member.seq).padStart(6, "0")}`,
      validUntil: dateIn(ctx, { months: CARD_MONTHS }),
    });
    const earlierAccounts = await ctx.db.$count(
      retiredIdentifiers,
      inArray(retiredIdentifiers.hash, identifierHashes(ctx, account)),
    );
    if (earlierAccounts === 0) await awardPoints(ctx, member.id, "signup", member.id);
    return readProfile(ctx, member.id);
  });
}

export function updateProfile(
  ctx: Context,
  actor: Actor,
  { photoUrl, ...details }: Partial<ProfileInput>,
): Promise<Me> {
  if (details.dob) checkAge(ctx, details.dob);
  return inTransaction(ctx, async (ctx) => {
    const photoId = await attachUpload(ctx, actor, { purpose: "avatar", field: "photoUrl", url: photoUrl });
    // Setting the id keeps an edit that changes nothing valid SQL.
    await ctx.db
      .update(members)
      .set({ id: actor.id, ...details, photoId })
      .where(eq(members.id, actor.id));
    return readProfile(ctx, actor.id);
  });
}
