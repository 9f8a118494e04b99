import type { Comment } from "@hub/contract/feed";
import type { PageQuery } from "@hub/contract/paging";
import { and, eq, exists, gt, not, sql, type SQL } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { seqAfter, toPage } from "../../db/cursor";
import type { Db } from "../../db/database";
import { placeholders, prepared, preparedPage } from "../../db/prepared";
import { comments, posts } from "../../db/schema/feed.schema";
import { members } from "../../db/schema/members.schema";
import type { Actor } from "../actor";
import { awardPoints } from "../points/ledger.service";
import { authorColumns, authorIsShownTo, presentAuthor } from "./authors";
import { postIsShownTo, readPost } from "./posts.service";

const viewer = sql.placeholder("viewerId");

function shownComments(db: Db, ...conditions: SQL[]) {
  const shownPost = db
    .select({ id: posts.id })
    .from(posts)
    .innerJoin(members, eq(members.id, posts.authorId))
    .where(and(eq(posts.id, comments.postId), postIsShownTo(viewer)));
  return db
    .select({
      id: comments.id,
      seq: comments.seq,
      postId: comments.postId,
      body: comments.body,
      createdAt: comments.createdAt,
      author: authorColumns(members),
    })
    .from(comments)
    .innerJoin(members, eq(members.id, comments.authorId))
    .where(and(...conditions, not(comments.deleted), authorIsShownTo(viewer), exists(shownPost)));
}

const commentsPage = preparedPage((db) =>
  shownComments(db, eq(comments.postId, sql.placeholder("postId")), gt(comments.seq, sql.placeholder("after"))).orderBy(
    comments.seq,
  ),
);

const commentById = prepared((db) => shownComments(db, eq(comments.id, sql.placeholder("commentId"))));

const presentComment = (row: Awaited<ReturnType<typeof shownComments>>[number]): Comment => ({
  id: row.id,
  postId: row.postId,
  author: presentAuthor(row.author),
  body: row.body,
  createdAt: row.createdAt.toISOString(),
});

export async function listComments(ctx: Context, actor: Actor, postId: string, { cursor, limit }: PageQuery) {
  const position = { postId, after: seqAfter(cursor) };
  const rows = await commentsPage(ctx.db, limit).execute({ viewerId: actor.id, ...position });
  // An empty page may mean a post that the caller cannot see.
  if (rows.length === 0) await readPost(ctx, actor, postId);
  return toPage(rows, limit, (row) => row.seq, presentComment);
}

export async function readComment(ctx: Context, actor: Actor, commentId: string): Promise<Comment> {
  return presentComment(found(await commentById(ctx.db).execute({ viewerId: actor.id, commentId })));
}

const changeCount = prepared((db) =>
  db
    .update(posts)
    .set({ commentCount: sql`${posts.commentCount} + ${sql.placeholder("change")}` })
    .where(eq(posts.id, sql.placeholder("postId")))
    .returning({ id: posts.id }),
);
const countComments = (ctx: Context, postId: string, change: number) => changeCount(ctx.db).execute({ postId, change });

const insertComment = prepared((db) =>
  db
    .insert(comments)
    .values(placeholders("postId", "authorId", "body", "createdAt"))
    .returning({ id: comments.id }),
);

export function createComment(ctx: Context, actor: Actor, postId: string, body: string): Promise<Comment> {
  return inTransaction(ctx, async (ctx) => {
    // Counting first locks the post, so its comments commit in the order that they are paged by.
    found(await countComments(ctx, postId, 1));
    const { id } = found(
      await insertComment(ctx.db).execute({ postId, authorId: actor.id, body, createdAt: ctx.clock.now() }),
    );
    // On a post that the caller cannot see, this refuses and all is rolled back.
    const comment = await readComment(ctx, actor, id);
    await awardPoints(ctx, actor.id, "comment", id);
    return comment;
  });
}

/** Returns how many of the matching comments were still there. */
export function eraseComments(ctx: Context, ...conditions: [SQL, ...SQL[]]): Promise<number> {
  return inTransaction(ctx, async (ctx) => {
    const erased = await ctx.db
      .update(comments)
      .set({ deleted: true, body: "" })
      .where(and(...conditions, not(comments.deleted)))
      .returning({ postId: comments.postId });
    for (const postId of erased.map((comment) => comment.postId).sort()) await countComments(ctx, postId, -1);
    return erased.length;
  });
}

export async function deleteComment(ctx: Context, actor: Actor, commentId: string): Promise<void> {
  if (await eraseComments(ctx, eq(comments.id, commentId), eq(comments.authorId, actor.id))) return;
  await readComment(ctx, actor, commentId);
  throw new ApiError("FORBIDDEN");
}
