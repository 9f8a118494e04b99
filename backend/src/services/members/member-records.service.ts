import type { ManagedMember, MemberRecord, MemberSearch } from "@hub/contract/member-admin";
import type { PageQuery } from "@hub/contract/paging";
import { and, desc, eq, gt, inArray, isNull, lt, sql } from "drizzle-orm";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { seqAfter, seqBefore, toPage } from "../../db/cursor";
import { accounts } from "../../db/schema/auth.schema";
import { members, membershipCards } from "../../db/schema/members.schema";
import { cardRenewalRequests } from "../../db/schema/points.schema";
import { requireAdmin, type Actor } from "../actor";
import { isConfiguredAdmin } from "../auth/identifiers";
import { imageUrl } from "../media/media-urls";
import { membersMatching } from "./member-search";
import { memberIsPresent } from "./member-visibility";
import { presentCard } from "./profile.service";

const memberRows = (ctx: Context) =>
  ctx.db
    .select({ member: members, card: membershipCards, request: cardRenewalRequests, account: accounts })
    .from(members)
    .innerJoin(membershipCards, eq(membershipCards.memberId, members.id))
    .leftJoin(cardRenewalRequests, eq(cardRenewalRequests.memberId, members.id))
    .leftJoin(accounts, eq(accounts.id, members.authSubject));
type Row = Awaited<ReturnType<typeof memberRows>>[number];

const notDeleted = isNull(members.deletedAt);

const presentMember = (ctx: Context, { member, card, request }: Row): ManagedMember => ({
  id: member.id,
  name: member.name,
  city: member.city,
  photoUrl: imageUrl(member.photoId),
  role: member.role,
  points: member.points,
  suspended: member.suspendedAt !== null,
  memberNo: card.memberNo,
  card: presentCard(ctx, card),
  renewalRequestedAt: request?.createdAt.toISOString() ?? null,
  createdAt: member.createdAt.toISOString(),
});

export async function searchMembers(ctx: Context, actor: Actor, { q, role, cursor, limit }: MemberSearch) {
  requireAdmin(actor);
  // Chosen first, so that a common name joins a page of members and not all who have it.
  const page = sql`(
    select id from ${q ? membersMatching(q) : members}
    where ${and(notDeleted, lt(members.seq, seqBefore(cursor)), role && eq(members.role, role))}
    order by seq desc limit ${limit + 1})`;
  const rows = await memberRows(ctx).where(inArray(members.id, page)).orderBy(desc(members.seq));
  return toPage(
    rows,
    limit,
    (row) => row.member.seq,
    (row) => presentMember(ctx, row),
  );
}

export async function listRenewalRequests(ctx: Context, actor: Actor, { cursor, limit }: PageQuery) {
  requireAdmin(actor);
  const rows = await memberRows(ctx)
    .where(and(memberIsPresent, gt(cardRenewalRequests.seq, seqAfter(cursor))))
    .orderBy(cardRenewalRequests.seq)
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.request?.seq,
    (row) => presentMember(ctx, row),
  );
}

/** Refuses anyone but an admin, and a member who is unknown or deleted. */
export async function readMemberRecord(ctx: Context, actor: Actor, memberId: string): Promise<MemberRecord> {
  requireAdmin(actor);
  const row = found(await memberRows(ctx).where(and(eq(members.id, memberId), notDeleted)));
  return {
    ...presentMember(ctx, row),
    pointsOwed: row.member.pointsOwed,
    adminBySetting: isConfiguredAdmin(ctx, row.account ?? {}),
  };
}
