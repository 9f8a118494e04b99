import type { PageQuery } from "@hub/contract/paging";
import { problem } from "@hub/contract/problems";
import { VIHAAR_UPDATED, type VihaarEntry, type VihaarInput } from "@hub/contract/vihaar";
import { and, desc, eq, getTableColumns, sql, type Placeholder } from "drizzle-orm";
import { z } from "zod";
import { ApiError, found, invalidFields } from "../../api-error";
import type { Context } from "../../context";
import { readCursor, toPage } from "../../db/cursor";
import type { Db } from "../../db/database";
import { whenViolates } from "../../db/errors";
import { preparedPage } from "../../db/prepared";
import { notificationSettings } from "../../db/schema/push.schema";
import { vihaarEntries, vihaarFollows } from "../../db/schema/vihaar.schema";
import type { Actor } from "../actor";
import { asEditor, recordRemover } from "../edited-records";
import { notify } from "../notifications.service";

const selectEntries = (db: Db, memberId: string | Placeholder) =>
  db
    .select({ ...getTableColumns(vihaarEntries), following: sql<boolean>`${vihaarFollows.memberId} is not null` })
    .from(vihaarEntries)
    .leftJoin(vihaarFollows, and(eq(vihaarFollows.entryId, vihaarEntries.id), eq(vihaarFollows.memberId, memberId)));

type Row = Awaited<ReturnType<typeof selectEntries>>[number];

const present = ({ seq, updatedAt, ...entry }: Row): VihaarEntry => ({ ...entry, updatedAt: updatedAt.toISOString() });

const END_OF_TIME = Date.UTC(3000);
const position = z.tuple([z.int().min(0).max(END_OF_TIME), z.int()]);

const page = preparedPage((db) =>
  selectEntries(db, sql.placeholder("memberId"))
    .where(
      sql`(${vihaarEntries.updatedAt}, ${vihaarEntries.seq}) < (${sql.placeholder("at")}, ${sql.placeholder("seq")})`,
    )
    .orderBy(desc(vihaarEntries.updatedAt), desc(vihaarEntries.seq)),
);

export async function listVihaar(ctx: Context, actor: Actor, { cursor, limit }: PageQuery) {
  const [time, seq] = readCursor(cursor, position) ?? [END_OF_TIME, 0];
  const at = new Date(time).toISOString();
  const rows = await page(ctx.db, limit).execute({ memberId: actor.id, at, seq });
  return toPage(rows, limit, (row) => [row.updatedAt.getTime(), row.seq], present);
}

export const readVihaar = async (ctx: Context, actor: Actor, id: string) =>
  present(found(await selectEntries(ctx.db, actor.id).where(eq(vihaarEntries.id, id))));

const refuseDatesOutOfOrder = whenViolates("vihaar_dates_in_order", () =>
  invalidFields({ toDate: problem("vihaarEndsBeforeStart") }),
);

export const createVihaar = (ctx: Context, admin: Actor, input: VihaarInput) =>
  asEditor(ctx, admin, "vihaar.created", async (ctx) => {
    const created = await ctx.db
      .insert(vihaarEntries)
      .values({ ...input, updatedAt: ctx.clock.now() })
      .returning()
      .catch(refuseDatesOutOfOrder);
    return present({ ...found(created), following: false });
  });

async function tellFollowers(ctx: Context, { id, title, currentPlace, nextPlace }: VihaarEntry): Promise<void> {
  const followers = await ctx.db
    .select({ memberId: vihaarFollows.memberId })
    .from(vihaarFollows)
    .leftJoin(notificationSettings, eq(notificationSettings.memberId, vihaarFollows.memberId))
    .where(and(eq(vihaarFollows.entryId, id), sql`${notificationSettings.vihaar} is not false`));
  const memberIds = followers.map(({ memberId }) => memberId);
  await notify(ctx, memberIds, { type: VIHAAR_UPDATED, data: { id, title, currentPlace, nextPlace } });
}

/** An edit that changes nothing keeps the update time and tells nobody. */
export const updateVihaar = (ctx: Context, admin: Actor, id: string, changes: Partial<VihaarInput>) =>
  asEditor(ctx, admin, "vihaar.updated", async (ctx) => {
    const thisEntry = eq(vihaarEntries.id, id);
    const before = found(
      await selectEntries(ctx.db, admin.id).where(thisEntry).for("no key update", { of: vihaarEntries }),
    );
    const changed = Object.entries(changes).some(([name, value]) => value !== before[name as keyof VihaarInput]);
    if (!changed) return present(before);

    const updated = await ctx.db
      .update(vihaarEntries)
      .set({ ...changes, updatedAt: ctx.clock.now() })
      .where(thisEntry)
      .returning()
      .catch(refuseDatesOutOfOrder);
    const entry = present({ ...before, ...found(updated) });
    await tellFollowers(ctx, entry);
    return entry;
  });

export const removeVihaar = recordRemover(vihaarEntries, vihaarEntries.title, "vihaar.deleted");

export async function followVihaar(ctx: Context, actor: Actor, entryId: string): Promise<void> {
  await ctx.db
    .insert(vihaarFollows)
    .values({ memberId: actor.id, entryId })
    .onConflictDoNothing()
    .catch(whenViolates("vihaar_follows_entry_id_vihaar_entries_id_fk", () => new ApiError("NOT_FOUND")));
}

export async function unfollowVihaar(ctx: Context, actor: Actor, entryId: string): Promise<void> {
  await ctx.db
    .delete(vihaarFollows)
    .where(and(eq(vihaarFollows.memberId, actor.id), eq(vihaarFollows.entryId, entryId)));
}
