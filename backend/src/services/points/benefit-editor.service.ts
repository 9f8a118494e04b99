import type { Benefit, BenefitInput } from "@hub/contract/benefits";
import type { PageQuery } from "@hub/contract/paging";
import { problem } from "@hub/contract/problems";
import { desc, eq, lt } from "drizzle-orm";
import { DateTime } from "luxon";
import { found, invalidFields } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { seqBefore, toPage } from "../../db/cursor";
import { whenViolates } from "../../db/errors";
import { benefits } from "../../db/schema/benefits.schema";
import { stores } from "../../db/schema/stores.schema";
import { requireAdmin, type Actor } from "../actor";
import { audit } from "../audit.service";
import { attachUpload } from "../media/attachments.service";
import { notify } from "../notifications.service";
import { benefitFields, presentBenefit } from "./benefits.service";

const allBenefits = (ctx: Context) =>
  ctx.db.select(benefitFields).from(benefits).leftJoin(stores, eq(stores.id, benefits.storeId));

export async function listAllBenefits(ctx: Context, actor: Actor, { cursor, limit }: PageQuery) {
  requireAdmin(actor);
  const rows = await allBenefits(ctx)
    .where(lt(benefits.seq, seqBefore(cursor)))
    .orderBy(desc(benefits.seq))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => row.seq, presentBenefit);
}

export async function readBenefit(ctx: Context, actor: Actor, id: string): Promise<Benefit> {
  requireAdmin(actor);
  return presentBenefit(found(await allBenefits(ctx).where(eq(benefits.id, id))));
}

function momentOf(ctx: Context, given: string | null | undefined, edge: "startOf" | "endOf") {
  if (typeof given !== "string") return given;
  const time = DateTime.fromISO(given, { zone: ctx.settings.COMMUNITY_TIME_ZONE });
  return (given.includes("T") ? time : time[edge]("day")).toJSDate();
}

async function columnsOf<Input extends Partial<BenefitInput>>(
  ctx: Context,
  actor: Actor,
  { imageUrl, startsAt, endsAt, ...plain }: Input,
  keep?: (string | null)[],
) {
  if (plain.storeId && (await ctx.db.$count(stores, eq(stores.id, plain.storeId))) === 0)
    throw invalidFields({ storeId: problem("invalid") });
  return {
    ...plain,
    imageId: await attachUpload(ctx, actor, { purpose: "benefit", field: "imageUrl", url: imageUrl, keep }),
    startsAt: momentOf(ctx, startsAt, "startOf"),
    endsAt: momentOf(ctx, endsAt, "endOf"),
  };
}

const refuseReversedDates = whenViolates("benefits_dates_in_order", () =>
  invalidFields({ endsAt: problem("benefitEndsFirst") }),
);

/** Audits the save, and tells a partner store's owner, once, that codes will come to their counter. */
async function recordSave(ctx: Context, actor: Actor, action: string, id: string): Promise<Benefit> {
  const benefit = await readBenefit(ctx, actor, id);
  const { title, pointsCost, stock, active, storeId } = benefit;
  await audit(ctx, actor, { action, targetId: id, data: { pointsCost, stock, active, storeId } });
  if (storeId) {
    const { ownerId } = found(
      await ctx.db.select({ ownerId: stores.ownerId }).from(stores).where(eq(stores.id, storeId)),
    );
    await notify(ctx, [ownerId], { type: "benefit.partnered", data: { title }, onceKey: `benefit:${id}` });
  }
  return benefit;
}

export function createBenefit(ctx: Context, actor: Actor, input: BenefitInput): Promise<Benefit> {
  requireAdmin(actor);
  return inTransaction(ctx, async (ctx) => {
    const created = await ctx.db
      .insert(benefits)
      .values(await columnsOf(ctx, actor, input))
      .returning({ id: benefits.id })
      .catch(refuseReversedDates);
    return recordSave(ctx, actor, "benefit.created", found(created).id);
  });
}

export function updateBenefit(ctx: Context, actor: Actor, id: string, input: Partial<BenefitInput>): Promise<Benefit> {
  requireAdmin(actor);
  return inTransaction(ctx, async (ctx) => {
    const thisBenefit = eq(benefits.id, id);
    const { imageId } = found(await ctx.db.select({ imageId: benefits.imageId }).from(benefits).where(thisBenefit));
    // Setting the id keeps an edit that changes nothing valid SQL.
    await ctx.db
      .update(benefits)
      .set({ id, ...(await columnsOf(ctx, actor, input, [imageId])) })
      .where(thisBenefit)
      .catch(refuseReversedDates);
    return recordSave(ctx, actor, "benefit.updated", id);
  });
}
