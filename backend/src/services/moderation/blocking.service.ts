import type { Block, BlockInput } from "@hub/contract/moderation";
import type { PageQuery } from "@hub/contract/paging";
import { problem } from "@hub/contract/problems";
import { and, desc, eq, isNull, sql, type SQL } from "drizzle-orm";
import { found, invalidFields } from "../../api-error";
import type { Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import type { Db } from "../../db/database";
import { preparedPage } from "../../db/prepared";
import { blocks } from "../../db/schema/blocks.schema";
import { members } from "../../db/schema/members.schema";
import type { Actor } from "../actor";
import { authorColumns, presentAuthor } from "../feed/authors";
import { visibleProfileOwner } from "../matrimonial/visibility.service";

/** The member behind a matrimonial profile is never joined, so no reply can name them. */
const selectBlocks = (db: Db, ...conditions: SQL[]) =>
  db
    .select({
      id: blocks.id,
      seq: blocks.seq,
      profileId: blocks.profileId,
      createdAt: blocks.createdAt,
      member: authorColumns(members),
    })
    .from(blocks)
    .leftJoin(members, and(eq(members.id, blocks.blockedId), isNull(blocks.profileId)))
    .where(and(...conditions));

const blocksPage = preparedPage((db) =>
  selectBlocks(db, eq(blocks.blockerId, sql.placeholder("blockerId")), isBefore(blocks.seq)).orderBy(desc(blocks.seq)),
);

const presentBlock = (row: Awaited<ReturnType<typeof selectBlocks>>[number]): Block => ({
  id: row.id,
  memberId: row.member?.id ?? null,
  member: row.member && presentAuthor(row.member),
  profileId: row.profileId,
  createdAt: row.createdAt.toISOString(),
});

export async function listBlocks(ctx: Context, actor: Actor, { cursor, limit }: PageQuery) {
  const rows = await blocksPage(ctx.db, limit).execute({ blockerId: actor.id, before: seqBefore(cursor) });
  return toPage(rows, limit, (row) => row.seq, presentBlock);
}

export async function createBlock(ctx: Context, actor: Actor, target: BlockInput): Promise<Block> {
  const byProfile = "profileId" in target;
  const sameTarget = byProfile ? eq(blocks.profileId, target.profileId) : eq(members.id, target.memberId);
  const findBlock = () => selectBlocks(ctx.db, eq(blocks.blockerId, actor.id), sameTarget);
  // A blocked profile can no longer be seen, so a repeat is answered first.
  const [earlier] = await findBlock();
  if (earlier) return presentBlock(earlier);

  const blockedId = byProfile
    ? await visibleProfileOwner(ctx, actor, target.profileId)
    : found(await ctx.db.select({ id: members.id }).from(members).where(sameTarget)).id;
  if (blockedId === actor.id)
    throw invalidFields({ [byProfile ? "profileId" : "memberId"]: problem("cannotBlockSelf") });
  await ctx.db
    .insert(blocks)
    .values({
      blockerId: actor.id,
      blockedId,
      profileId: byProfile ? target.profileId : null,
      createdAt: ctx.clock.now(),
    })
    .onConflictDoNothing();
  return presentBlock(found(await findBlock()));
}

export async function deleteBlock(ctx: Context, actor: Actor, blockId: string): Promise<void> {
  found(
    await ctx.db
      .delete(blocks)
      .where(and(eq(blocks.id, blockId), eq(blocks.blockerId, actor.id)))
      .returning({ id: blocks.id }),
  );
}
