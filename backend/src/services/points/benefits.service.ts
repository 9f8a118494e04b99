import type { Benefit, Blocker, OfferedBenefit } from "@hub/contract/benefits";
import { wholeNumber } from "@hub/contract/fields";
import type { PageQuery } from "@hub/contract/paging";
import { and, eq, gte, isNull, or, sql, type Placeholder } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { z } from "zod";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { readCursor, toPage } from "../../db/cursor";
import type { Db } from "../../db/database";
import { prepared, preparedPage } from "../../db/prepared";
import { benefits, redemptions } from "../../db/schema/benefits.schema";
import { members, membershipCards } from "../../db/schema/members.schema";
import { stores } from "../../db/schema/stores.schema";
import type { Actor } from "../actor";
import { today } from "../calendar";
import { imageUrl } from "../media/media-urls";
import { isPresent } from "../members/member-visibility";
import { isUsableOn } from "./redemption-rows";

/** Needs `stores` joined. */
export const benefitFields = {
  id: benefits.id,
  seq: benefits.seq,
  title: benefits.title,
  description: benefits.description,
  imageId: benefits.imageId,
  pointsCost: benefits.pointsCost,
  active: benefits.active,
  stock: benefits.stock,
  perMemberLimit: benefits.perMemberLimit,
  startsAt: benefits.startsAt,
  endsAt: benefits.endsAt,
  codeValidDays: benefits.codeValidDays,
  storeId: benefits.storeId,
  storeName: stores.name,
};
type BenefitRow = Omit<SelectResultFields<typeof benefitFields>, "storeName"> & Pick<Benefit, "storeName">;

export const presentBenefit = ({ seq, imageId, startsAt, endsAt, ...benefit }: BenefitRow): Benefit => ({
  ...benefit,
  imageUrl: imageUrl(imageId),
  startsAt: startsAt?.toISOString() ?? null,
  endsAt: endsAt?.toISOString() ?? null,
});

/** Cancelled and expired codes do not count towards a member's limit. */
export const countsTowardsLimit = (memberId: string | Placeholder, day: string | Placeholder) =>
  sql`${redemptions.memberId} = ${memberId} and (${redemptions.status} = 'used' or ${isUsableOn(day)})`;

const memberId = sql.placeholder("memberId");
const day = sql.placeholder("day");

const offers = (db: Db) =>
  db
    .select({
      benefit: benefitFields,
      balance: members.points,
      cardValid: sql<boolean>`${membershipCards.validUntil} >= ${day}`,
      limitReached: sql<boolean>`${benefits.perMemberLimit} is not null and ${benefits.perMemberLimit} <= (
        select count(*) from ${redemptions}
        where ${redemptions.benefitId} = ${benefits.id} and ${countsTowardsLimit(memberId, day)})`,
      // A store whose plan has merely run out still honours codes.
      partnerGone: sql<boolean>`${stores.id} is not null and (${stores.suspendedAt} is not null
        or not ${isPresent(stores.ownerId)})`,
    })
    .from(benefits)
    .leftJoin(stores, eq(stores.id, benefits.storeId))
    .innerJoin(members, eq(members.id, memberId))
    .innerJoin(membershipCards, eq(membershipCards.memberId, members.id));
type Offer = Awaited<ReturnType<typeof offers>>[number];

function blockerOf({ benefit, balance, cardValid, limitReached, partnerGone }: Offer, now: Date): Blocker | null {
  const inSeason = (benefit.startsAt ?? now) <= now && now <= (benefit.endsAt ?? now);
  if (!benefit.active || !inSeason || partnerGone) return "BENEFIT_UNAVAILABLE";
  if (!cardValid) return "CARD_EXPIRED";
  if (limitReached) return "MEMBER_LIMIT_REACHED";
  if (benefit.stock === 0) return "OUT_OF_STOCK";
  return balance < benefit.pointsCost ? "INSUFFICIENT_POINTS" : null;
}

const presentOffer = (offer: Offer, now: Date): OfferedBenefit => ({
  ...presentBenefit(offer.benefit),
  blocker: blockerOf(offer, now),
  missingPoints: Math.max(0, offer.benefit.pointsCost - offer.balance),
});

const offerById = prepared((db) => offers(db).where(eq(benefits.id, sql.placeholder("benefitId"))));

export async function readOffer(ctx: Context, actor: Actor, benefitId: string): Promise<OfferedBenefit> {
  const offer = found(await offerById(ctx.db).execute({ benefitId, memberId: actor.id, day: today(ctx) }));
  return presentOffer(offer, ctx.clock.now());
}

const offersAfter = preparedPage((db) =>
  offers(db)
    .where(
      and(
        sql`${benefits.active}`,
        or(isNull(benefits.endsAt), gte(benefits.endsAt, sql.placeholder("now"))),
        sql`(${benefits.pointsCost}, ${benefits.seq}) > (${sql.placeholder("cost")}, ${sql.placeholder("seq")})`,
      ),
    )
    .orderBy(benefits.pointsCost, benefits.seq),
);

const costAndSeq = z.tuple([wholeNumber(0), z.int()]);

export async function listOffers(ctx: Context, actor: Actor, { cursor, limit }: PageQuery) {
  const [cost, seq] = readCursor(cursor, costAndSeq) ?? [0, 0];
  const now = ctx.clock.now();
  const rows = await offersAfter(ctx.db, limit).execute({
    memberId: actor.id,
    day: today(ctx),
    now,
    cost,
    seq,
  });
  return toPage(
    rows,
    limit,
    ({ benefit }) => [benefit.pointsCost, benefit.seq],
    (offer) => presentOffer(offer, now),
  );
}
