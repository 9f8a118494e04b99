import type { PageQuery } from "@hub/contract/paging";
import { AWARDS, type AwardReason, type TodaysAwards } from "@hub/contract/points";
import { and, desc, eq, gte, sql } from "drizzle-orm";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import { prepared, preparedPage } from "../../db/prepared";
import { benefits, redemptions } from "../../db/schema/benefits.schema";
import { members } from "../../db/schema/members.schema";
import { pointEntries } from "../../db/schema/points.schema";
import { auditEntries, auditNotes } from "../../db/schema/system.schema";
import type { Actor } from "../actor";
import { startOfToday, today } from "../calendar";
import { writeLedger } from "./ledger.service";

const entryDetail = sql<string | null>`case
  when ${pointEntries.reason} in ('redeem', 'refund') then (
    select ${benefits.title} from ${redemptions} join ${benefits} on ${benefits.id} = ${redemptions.benefitId}
    where ${redemptions.id} = ${pointEntries.refId})
  when ${pointEntries.reason} = 'admin' then (
    select ${auditNotes.note} from ${auditEntries} join ${auditNotes} on ${auditNotes.entryId} = ${auditEntries.id}
    where ${auditEntries.targetId} = ${pointEntries.refId})
  end`;

const entriesBefore = preparedPage((db) =>
  db
    .select({
      seq: pointEntries.seq,
      balance: members.points,
      id: pointEntries.id,
      delta: pointEntries.delta,
      reason: pointEntries.reason,
      balanceAfter: pointEntries.balanceAfter,
      owedDelta: pointEntries.owedDelta,
      detail: entryDetail,
      createdAt: pointEntries.createdAt,
    })
    .from(pointEntries)
    .innerJoin(members, eq(members.id, pointEntries.memberId))
    .where(and(eq(pointEntries.memberId, sql.placeholder("memberId")), isBefore(pointEntries.seq)))
    .orderBy(desc(pointEntries.seq)),
);

export async function readLedger(ctx: Context, memberId: string, { cursor, limit }: PageQuery) {
  const rows = await entriesBefore(ctx.db, limit).execute({ memberId, before: seqBefore(cursor) });
  const page = toPage(
    rows,
    limit,
    (row) => row.seq,
    ({ seq, balance, createdAt, ...entry }) => ({ ...entry, createdAt: createdAt.toISOString() }),
  );
  return { balance: rows[0]?.balance ?? 0, ...page };
}

const countOf = (reason: AwardReason) => sql<number>`count(*) filter (where ${pointEntries.reason} = ${reason})`;

const awardsSince = prepared((db) =>
  db
    .select({
      balance: members.points,
      owed: members.pointsOwed,
      joinedAt: members.createdAt,
      opens: countOf("daily_open"),
      posts: countOf("post"),
      comments: countOf("comment"),
    })
    .from(members)
    .leftJoin(
      pointEntries,
      and(eq(pointEntries.memberId, members.id), gte(pointEntries.createdAt, sql.placeholder("since"))),
    )
    .where(eq(members.id, sql.placeholder("memberId")))
    .groupBy(members.id),
);

export async function readTodaysAwards(ctx: Context, actor: Actor): Promise<TodaysAwards & { balance: number }> {
  const since = startOfToday(ctx);
  const { joinedAt, opens, ...counts } = found(await awardsSince(ctx.db).execute({ memberId: actor.id, since }));
  return { ...counts, opened: opens > 0, joinedToday: joinedAt >= since };
}

export async function claimDailyOpen(ctx: Context, actor: Actor) {
  const { opened, joinedToday, balance } = await readTodaysAwards(ctx, actor);
  if (opened || joinedToday) return { awarded: 0, balance };
  const written = await writeLedger(ctx, {
    memberId: actor.id,
    amount: AWARDS.daily_open.points,
    reason: "daily_open",
    onceKey: `daily_open:${actor.id}:${today(ctx)}`,
  });
  return { awarded: written.delta, balance: written.balance };
}
