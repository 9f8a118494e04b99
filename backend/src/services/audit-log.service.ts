import type { PageQuery } from "@hub/contract/paging";
import { and, desc, eq, isNull, lt, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import { seqBefore, toPage } from "../db/cursor";
import { benefits } from "../db/schema/benefits.schema";
import { members } from "../db/schema/members.schema";
import { storePlans, stores } from "../db/schema/stores.schema";
import { auditEntries, auditNotes } from "../db/schema/system.schema";
import { requireAdmin, type Actor } from "./actor";

const { targetId } = auditEntries;

/** Whose a matrimonial profile is stays private, from admins too. */
const aboutMatrimonialProfile = sql`(${auditEntries.action} like 'matrimonial.%'
  or ${auditEntries.data} @> '{"targetType": "matri_profile"}')`;

/** Entries hold ids only, so names are looked up at each read and go when an account does. */
const subject = sql<string | null>`coalesce(
  (select ${stores.name} from ${stores} where ${stores.id} = ${targetId}),
  (select ${storePlans.name} from ${storePlans} where ${storePlans.id} = ${targetId}),
  (select ${benefits.title} from ${benefits} where ${benefits.id} = ${targetId}),
  (select ${members.name} from ${members}
    where ${members.id} in (${targetId}, ${auditNotes.aboutMemberId}) and ${members.deletedAt} is null
      and not ${aboutMatrimonialProfile} limit 1))`;

export async function listAuditLog(ctx: Context, actor: Actor, { cursor, limit }: PageQuery) {
  requireAdmin(actor);
  const admins = alias(members, "admins");
  const rows = await ctx.db
    .select({
      seq: auditEntries.seq,
      id: auditEntries.id,
      action: auditEntries.action,
      actorName: admins.name,
      targetId,
      subject,
      data: auditEntries.data,
      note: auditNotes.note,
      createdAt: auditEntries.createdAt,
    })
    .from(auditEntries)
    .leftJoin(admins, and(eq(admins.id, auditEntries.actorId), isNull(admins.deletedAt)))
    .leftJoin(auditNotes, eq(auditNotes.entryId, auditEntries.id))
    .where(lt(auditEntries.seq, seqBefore(cursor)))
    .orderBy(desc(auditEntries.seq))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.seq,
    ({ seq, createdAt, ...line }) => ({ ...line, createdAt: createdAt.toISOString() }),
  );
}
