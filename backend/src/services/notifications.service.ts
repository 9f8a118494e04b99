import type { EventData } from "@hub/contract/notifications";
import type { PageQuery } from "@hub/contract/paging";
import { and, count, desc, eq, lte, not, sql } from "drizzle-orm";
import { found } from "../api-error";
import type { Context } from "../context";
import { isBefore, seqBefore, toPage } from "../db/cursor";
import { prepared, preparedPage } from "../db/prepared";
import { members } from "../db/schema/members.schema";
import { notifications } from "../db/schema/system.schema";
import type { Actor } from "./actor";
import { sendToMembers } from "./events.service";
import { memberIsPresent } from "./members/member-visibility";

export interface Notice {
  type: string;
  data: EventData;
  /** A member gets at most one notification with this key. */
  onceKey?: string;
}

/** Puts a notice in each member's inbox and sends it live. Returns those who had not had it yet. */
export async function notify(ctx: Context, memberIds: string[], { type, data, onceKey }: Notice): Promise<string[]> {
  if (memberIds.length === 0) return [];
  const { rows } = await ctx.db.execute<{ member_id: string }>(sql`
    insert into ${notifications} (member_id, type, data, once_key, created_at)
    select ${members.id}, ${type}, ${JSON.stringify(data)}::jsonb, ${onceKey ?? null}, ${ctx.clock.now()}
    from ${members} where ${members.id} = any(${sql.param(memberIds)}::uuid[]) and ${members.deletedAt} is null
    on conflict do nothing returning member_id`);
  const notified = rows.map((row) => row.member_id);
  await sendToMembers(ctx, notified, { type, data, inbox: true });
  return notified;
}

export async function adminIds(ctx: Context): Promise<string[]> {
  const admins = await ctx.db
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.role, "admin"), memberIsPresent));
  return admins.map(({ id }) => id);
}

export async function notifyAdmins(ctx: Context, notice: Notice): Promise<void> {
  await notify(ctx, await adminIds(ctx), notice);
}

const isOwn = eq(notifications.memberId, sql.placeholder("memberId"));
const inboxPage = preparedPage((db) =>
  db
    .select()
    .from(notifications)
    .where(and(isOwn, isBefore(notifications.seq)))
    .orderBy(desc(notifications.seq)),
);
const unreadCount = prepared((db) =>
  db
    .select({ unread: count() })
    .from(notifications)
    .where(and(isOwn, not(notifications.read))),
);

export async function listNotifications(ctx: Context, actor: Actor, { cursor, limit }: PageQuery) {
  const [rows, counted] = await Promise.all([
    inboxPage(ctx.db, limit).execute({ memberId: actor.id, before: seqBefore(cursor) }),
    unreadCount(ctx.db).execute({ memberId: actor.id }),
  ]);
  const page = toPage(
    rows,
    limit,
    (row) => row.seq,
    ({ id, type, data, read, createdAt }) => ({ id, type, data, read, createdAt: createdAt.toISOString() }),
  );
  return { ...page, ...found(counted) };
}

export async function markNotificationsRead(ctx: Context, actor: Actor, upToId: string): Promise<void> {
  const mine = eq(notifications.memberId, actor.id);
  const { seq } = found(
    await ctx.db
      .select({ seq: notifications.seq })
      .from(notifications)
      .where(and(mine, eq(notifications.id, upToId))),
  );
  await ctx.db
    .update(notifications)
    .set({ read: true })
    .where(and(mine, not(notifications.read), lte(notifications.seq, seq)));
}
