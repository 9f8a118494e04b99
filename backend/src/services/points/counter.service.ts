import { chosenInstant } from "@hub/contract/fields";
import type { PageQuery } from "@hub/contract/paging";
import type { CounterRedemption } from "@hub/contract/redemptions";
import { and, desc, eq, sql } from "drizzle-orm";
import { z } from "zod";
import { found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { readCursor, toPage } from "../../db/cursor";
import { filteredPages, given } from "../../db/prepared";
import { benefits, redemptions } from "../../db/schema/benefits.schema";
import { stores } from "../../db/schema/stores.schema";
import type { Actor } from "../actor";
import { audit } from "../audit.service";
import { today } from "../calendar";
import { imageUrl } from "../media/media-urls";
import { notify } from "../notifications.service";
import { tidyCode } from "./redemption-codes";
import { isUsableOn, notUsable, presentRedemption, redemptionRowsWithHolder } from "./redemption-rows";

const WRONG_CODES = { name: "wrong-codes", points: 10, seconds: 10 * 60, shared: true };

/** Every try is counted first, so that parallel guesses cannot pass the limit, and a right one is forgiven. */
export const countGuess = (ctx: Context, actor: Actor) => ctx.limits.consume(WRONG_CODES, actor.id);
export const forgiveGuess = (ctx: Context, actor: Actor) => ctx.limits.refund(WRONG_CODES, actor.id);

type Row = Awaited<ReturnType<typeof redemptionRowsWithHolder>>[number];

function presentAtCounter({ holder: { name, photoId, memberNo, deletedAt }, ...row }: Row): CounterRedemption {
  const member = deletedAt ? { name: "Deleted member", photoUrl: null } : { name, photoUrl: imageUrl(photoId) };
  return { ...presentRedemption(row), member: { ...member, memberNo } };
}

/** To anyone but an admin or the owner of the benefit's store, the code does not exist. */
async function findCode(ctx: Context, actor: Actor, typed: string): Promise<Row> {
  const atOwnStore = actor.role === "admin" ? undefined : eq(stores.ownerId, actor.id);
  return found(
    await redemptionRowsWithHolder(ctx.db, today(ctx)).where(and(eq(redemptions.code, tidyCode(typed)), atOwnStore)),
  );
}

export const checkCode = async (ctx: Context, actor: Actor, typed: string) =>
  presentAtCounter(await findCode(ctx, actor, typed));

export function markCodeUsed(ctx: Context, actor: Actor, typed: string): Promise<CounterRedemption> {
  return inTransaction(ctx, async (ctx) => {
    const row = await findCode(ctx, actor, typed);
    const { id, holder, benefit } = row;
    const used = { status: "used" as const, settledAt: ctx.clock.now() };
    const won = await ctx.db
      .update(redemptions)
      .set({ ...used, usedBy: actor.id })
      .where(and(eq(redemptions.id, id), isUsableOn(today(ctx))))
      .returning({ id: redemptions.id });
    if (won.length === 0) throw notUsable(ctx, await checkCode(ctx, actor, typed));

    if (actor.role === "admin")
      await audit(ctx, actor, { action: "code.used", targetId: holder.id, data: { redemptionId: id } });
    await notify(ctx, [holder.id], { type: "code.used", data: { id, title: benefit.title } });
    return presentAtCounter({ ...row, ...used });
  });
}

export async function readCounterStanding(ctx: Context, actor: Actor) {
  const tied = await ctx.db
    .select({ id: benefits.id })
    .from(benefits)
    .innerJoin(stores, eq(stores.id, benefits.storeId))
    .where(eq(stores.ownerId, actor.id))
    .limit(1);
  return { partner: tied.length > 0 };
}

const momentAndSeq = z.tuple([chosenInstant.transform((at) => new Date(at)), z.int()]);

const isEarlier = sql`(${redemptions.settledAt}, ${redemptions.seq}) < (${given("at", "timestamptz")}, ${given("seq", "bigint")})`;

const honouredPage = filteredPages({ at: isEarlier }, (db, filters) =>
  redemptionRowsWithHolder(db, sql.placeholder("day"))
    .where(and(eq(redemptions.usedBy, given("memberId", "uuid")), ...filters))
    .orderBy(desc(redemptions.settledAt), desc(redemptions.seq)),
);

export async function listHonouredCodes(ctx: Context, actor: Actor, { cursor, limit }: PageQuery) {
  const [at, seq] = readCursor(cursor, momentAndSeq) ?? [];
  const rows = await honouredPage(ctx.db, { at, limit }).execute({ at, seq, memberId: actor.id, day: today(ctx) });
  return toPage(rows, limit, (row) => [row.settledAt, row.seq], presentAtCounter);
}
