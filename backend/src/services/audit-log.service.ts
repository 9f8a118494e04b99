import type { PageQuery } from "@hub/contract/paging";
import { and, desc, eq, isNull, lt, sql } from "drizzle-orm";
import { alias, type PgColumn, type PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import { seqBefore, toPage } from "../db/cursor";
import { benefits } from "../db/schema/benefits.schema";
import { contentItems, quotes } from "../db/schema/dharma.schema";
import { professionals, sthanaks } from "../db/schema/directory.schema";
import { comments, posts } from "../db/schema/feed.schema";
import { members } from "../db/schema/members.schema";
import { products } from "../db/schema/products.schema";
import { storePlans, stores } from "../db/schema/stores.schema";
import { auditEntries, auditNotes } from "../db/schema/system.schema";
import { vihaarEntries } from "../db/schema/vihaar.schema";
import { requireAdmin, type Actor } from "./actor";

const LONGEST_NAME = 120;

const { targetId } = auditEntries;

/** Whose a matrimonial profile is stays private, from admins too. */
const aboutMatrimonialProfile = sql`(${auditEntries.action} like 'matrimonial.%'
  or ${auditEntries.data} @> '{"targetType": "matri_profile"}')`;

const ofTarget = (table: PgTable & { id: PgColumn }, value: PgColumn) =>
  sql`(select ${value} from ${table} where ${table.id} = ${targetId})`;

/** Entries hold ids only, so names are looked up at each read and go when an account does. */
const subject = sql<string | null>`case when not ${aboutMatrimonialProfile} then coalesce(
  ${ofTarget(stores, stores.name)},
  ${ofTarget(products, products.name)},
  ${ofTarget(storePlans, storePlans.name)},
  ${ofTarget(benefits, benefits.title)},
  ${ofTarget(sthanaks, sthanaks.name)},
  ${ofTarget(vihaarEntries, vihaarEntries.title)},
  ${ofTarget(contentItems, contentItems.title)},
  left(${ofTarget(quotes, quotes.text)}, ${LONGEST_NAME}),
  (select ${stores.name} from ${stores} where ${stores.id} = (${auditEntries.data} ->> 'storeId')::uuid),
  (select ${members.name} from ${members} where ${members.deletedAt} is null and ${members.id} in (
    ${targetId},
    ${auditNotes.aboutMemberId},
    ${ofTarget(professionals, professionals.memberId)},
    ${ofTarget(posts, posts.authorId)},
    ${ofTarget(comments, comments.authorId)}) limit 1),
  (select left(kept.note, ${LONGEST_NAME}) from ${auditEntries} removal join ${auditNotes} kept on kept.entry_id = removal.id
    where removal.target_id = ${targetId} and removal.action like '%.deleted' limit 1)) end`;

/** The note of a deletion is the name that the record had. */
const note = sql<string | null>`case when ${auditEntries.action} not like '%.deleted' then ${auditNotes.note} end`;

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
      note,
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
