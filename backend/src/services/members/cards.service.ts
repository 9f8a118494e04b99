import type { CardsExtension } from "@hub/contract/member-admin";
import { and, between, eq, exists, isNull, lt, notExists, sql } from "drizzle-orm";
import { DateTime } from "luxon";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { members, membershipCards } from "../../db/schema/members.schema";
import { cardRenewalRequests } from "../../db/schema/points.schema";
import { notifications } from "../../db/schema/system.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { dateIn, today } from "../calendar";
import { notify, notifyAdmins } from "../notifications.service";
import { remind } from "../reminders.service";
import { readMemberRecord } from "./member-records.service";
import { memberIsPresent } from "./member-visibility";
import { presentCard } from "./profile.service";

export async function readRenewalRequest(ctx: Context, actor: Actor) {
  const [request] = await ctx.db.select().from(cardRenewalRequests).where(eq(cardRenewalRequests.memberId, actor.id));
  return { requestedAt: request?.createdAt.toISOString() ?? null };
}

export function requestRenewal(ctx: Context, actor: Actor) {
  return inTransaction(ctx, async (ctx) => {
    const card = found(
      await ctx.db.select().from(membershipCards).where(eq(membershipCards.memberId, actor.id)).for("no key update"),
    );
    if (presentCard(ctx, card).status === "active") throw new ApiError("CARD_NOT_EXPIRED");
    const added = await ctx.db
      .insert(cardRenewalRequests)
      .values({ memberId: actor.id, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (added.length > 0)
      await notifyAdmins(ctx, { type: "card.renewal_requested", data: { memberNo: card.memberNo } });
    return readRenewalRequest(ctx, actor);
  });
}

export function declineRenewal(ctx: Context, actor: Actor, memberId: string, reason: string): Promise<void> {
  requireAdmin(actor);
  return inTransaction(ctx, async (ctx) => {
    found(await ctx.db.delete(cardRenewalRequests).where(eq(cardRenewalRequests.memberId, memberId)).returning());
    await audit(ctx, actor, { action: "card.renewal_declined", targetId: memberId, reason, aboutMemberId: memberId });
    await notify(ctx, [memberId], { type: "card.renewal_declined", data: { reason } });
  });
}

/** Tells the holders. A date that makes their cards valid also answers their requests. */
async function announceValidity(ctx: Context, memberIds: string[], validUntil: string): Promise<void> {
  const valid = validUntil >= today(ctx);
  const ofHolders = sql`${cardRenewalRequests.memberId} = any(${sql.param(memberIds)}::uuid[])`;
  if (valid) await ctx.db.delete(cardRenewalRequests).where(ofHolders);
  await notify(ctx, memberIds, { type: valid ? "card.extended" : "card.expired", data: { validUntil } });
}

export function setCardValidity(ctx: Context, actor: Actor, memberId: string, validUntil: string) {
  return inTransaction(ctx, async (ctx) => {
    const previous = (await readMemberRecord(ctx, actor, memberId)).card.validUntil;
    const card = found(
      await ctx.db
        .update(membershipCards)
        .set({ validUntil })
        .where(eq(membershipCards.memberId, memberId))
        .returning(),
    );
    await audit(ctx, actor, { action: "card.changed", targetId: memberId, data: { previous, validUntil } });
    await announceValidity(ctx, [memberId], validUntil);
    return { id: card.id, ...presentCard(ctx, card) };
  });
}

const cardsExpiringBefore = (ctx: Context, date: string) =>
  and(
    lt(membershipCards.validUntil, date),
    exists(
      ctx.db
        .select({ id: members.id })
        .from(members)
        .where(and(eq(members.id, membershipCards.memberId), isNull(members.deletedAt))),
    ),
  );

export async function countExpiringCards(ctx: Context, actor: Actor, before: string) {
  requireAdmin(actor);
  return { count: await ctx.db.$count(membershipCards, cardsExpiringBefore(ctx, before)) };
}

export function extendCards(ctx: Context, actor: Actor, { expiringBefore, validUntil }: CardsExtension) {
  requireAdmin(actor);
  return inTransaction(ctx, async (ctx) => {
    const cards = await ctx.db
      .update(membershipCards)
      .set({ validUntil })
      .where(cardsExpiringBefore(ctx, expiringBefore))
      .returning({ memberId: membershipCards.memberId });
    await audit(ctx, actor, { action: "cards.extended", data: { expiringBefore, validUntil, count: cards.length } });
    await announceValidity(
      ctx,
      cards.map(({ memberId }) => memberId),
      validUntil,
    );
    return { extended: cards.length };
  });
}

/** By the days from today to the card's last day. Each stage is a range, so a missed run is made up for. */
const REMINDER_STAGES = [
  { from: 8, to: 30, type: "card.expiring", says: "is valid until" },
  { from: 0, to: 7, type: "card.expiring", says: "is valid until" },
  { from: -7, to: -1, type: "card.expired", says: "expired on" },
];

export async function remindOfExpiringCards(ctx: Context): Promise<void> {
  const dayAt = (days: number) => dateIn(ctx, { days });
  for (const { from, to, type, says } of REMINDER_STAGES) {
    const key = sql<string>`${`card:${to}:`} || ${membershipCards.validUntil}`;
    const sentBefore = ctx.db
      .select({ id: notifications.id })
      .from(notifications)
      .where(and(eq(notifications.memberId, members.id), eq(notifications.onceKey, key)));
    const due = await ctx.db
      .select({ memberId: members.id, validUntil: membershipCards.validUntil, onceKey: key })
      .from(membershipCards)
      .innerJoin(members, eq(members.id, membershipCards.memberId))
      .where(and(between(membershipCards.validUntil, dayAt(from), dayAt(to)), memberIsPresent, notExists(sentBefore)));
    for (const { memberId, validUntil, onceKey } of due) {
      const date = DateTime.fromISO(validUntil).toFormat("d MMM yyyy", { locale: "en" });
      const text = `Your ${ctx.settings.COMMUNITY_NAME} membership card ${says} ${date}.`;
      await remind(ctx, memberId, { type, data: { validUntil }, onceKey, text });
    }
  }
}
