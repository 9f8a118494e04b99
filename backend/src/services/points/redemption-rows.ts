import type { Redemption, RedemptionStatus } from "@hub/contract/redemptions";
import { eq, sql, type Placeholder } from "drizzle-orm";
import { ApiError } from "../../api-error";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { benefits, redemptions } from "../../db/schema/benefits.schema";
import { members, membershipCards } from "../../db/schema/members.schema";
import { stores } from "../../db/schema/stores.schema";
import { localTime } from "../calendar";
import { imageUrl } from "../media/media-urls";

type Day = string | Placeholder;

export const isUsableOn = (day: Day) => sql`(${redemptions.status} = 'issued' and ${redemptions.validUntil} >= ${day})`;
export const hasLapsedBy = (day: Day) => sql`(${redemptions.status} = 'issued' and ${redemptions.validUntil} < ${day})`;
export const statusOn = (day: Day) =>
  sql<RedemptionStatus>`case when ${hasLapsedBy(day)} then 'expired' else ${redemptions.status} end`;

const fieldsOn = (day: Day) => ({
  id: redemptions.id,
  seq: redemptions.seq,
  code: redemptions.code,
  status: statusOn(day),
  pointsPaid: redemptions.pointsPaid,
  validUntil: redemptions.validUntil,
  createdAt: redemptions.createdAt,
  settledAt: redemptions.settledAt,
  benefit: {
    id: benefits.id,
    title: benefits.title,
    description: benefits.description,
    imageId: benefits.imageId,
    storeId: benefits.storeId,
    storeName: stores.name,
  },
});

export const redemptionRows = (db: Db, day: Day) =>
  db
    .select(fieldsOn(day))
    .from(redemptions)
    .innerJoin(benefits, eq(benefits.id, redemptions.benefitId))
    .leftJoin(stores, eq(stores.id, benefits.storeId));
type RedemptionRow = Awaited<ReturnType<typeof redemptionRows>>[number];

export const redemptionRowsWithHolder = (db: Db, day: Day) =>
  db
    .select({
      ...fieldsOn(day),
      holder: {
        id: members.id,
        name: members.name,
        photoId: members.photoId,
        deletedAt: members.deletedAt,
        memberNo: membershipCards.memberNo,
      },
    })
    .from(redemptions)
    .innerJoin(benefits, eq(benefits.id, redemptions.benefitId))
    .leftJoin(stores, eq(stores.id, benefits.storeId))
    .innerJoin(members, eq(members.id, redemptions.memberId))
    .innerJoin(membershipCards, eq(membershipCards.memberId, members.id));

export const presentRedemption = ({
  seq,
  createdAt,
  settledAt,
  benefit: { imageId, ...benefit },
  ...redemption
}: RedemptionRow): Redemption => ({
  ...redemption,
  createdAt: createdAt.toISOString(),
  usedAt: redemption.status === "used" && settledAt ? settledAt.toISOString() : null,
  benefit: { ...benefit, imageUrl: imageUrl(imageId) },
});

/** The refusal of a second use or cancel, which says when a used code was used. */
export function notUsable(ctx: Context, { status, usedAt }: Redemption): ApiError {
  if (!usedAt) return new ApiError("CODE_NOT_USABLE", { status });
  const when = localTime(ctx, new Date(usedAt)).toFormat("d MMM yyyy 'at' HH:mm", { locale: "en" });
  return new ApiError("CODE_NOT_USABLE", { status, usedAt }, { message: `This code was already used on ${when}.` });
}
