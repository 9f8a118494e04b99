import type { Post, PostInput, PostLikes } from "@hub/contract/feed";
import type { PageQuery } from "@hub/contract/paging";
import { and, between, desc, eq, ne, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { ApiError, found } from "../../api-error";
import { inTransaction, type Context } from "../../context";
import { isBefore, seqBefore, toPage } from "../../db/cursor";
import type { Db } from "../../db/database";
import { placeholders, prepared, preparedPage } from "../../db/prepared";
import { likes, posts } from "../../db/schema/feed.schema";
import { members } from "../../db/schema/members.schema";
import type { Actor } from "../actor";
import { broadcast } from "../events.service";
import { attachUploads } from "../media/attachments.service";
import { imageUrl } from "../media/media-urls";
import { awardPoints } from "../points/ledger.service";
import { authorColumns, authorIsShownTo, presentAuthor } from "./authors";

/** For a query joined to the post's author. The status is a literal, so a kept plan can use the feed's index. */
export const postIsShownTo = (viewerId: string | SQLWrapper) =>
  sql<boolean>`(${posts.status} = 'visible' and ${authorIsShownTo(viewerId)})`;

const viewer = sql.placeholder("viewerId");

/** As a range, which the planner cannot hash: it would read every member for each page of a long feed. */
const authorOfPost = between(members.id, posts.authorId, posts.authorId);

const shownPosts = (db: Db, condition: SQL) =>
  db
    .select({
      id: posts.id,
      seq: posts.seq,
      body: posts.body,
      imageIds: posts.imageIds,
      likeCount: posts.likeCount,
      commentCount: posts.commentCount,
      createdAt: posts.createdAt,
      author: authorColumns(members),
      liked: sql<boolean>`exists (select from ${likes}
        where ${likes.postId} = ${posts.id} and ${likes.memberId} = ${viewer} offset 0)`,
    })
    .from(posts)
    .innerJoin(members, authorOfPost)
    .where(and(condition, postIsShownTo(viewer)));

const feedPage = preparedPage((db) => shownPosts(db, isBefore(posts.seq)).orderBy(desc(posts.seq)));

const postById = prepared((db) => shownPosts(db, eq(posts.id, sql.placeholder("postId"))));

const presentPost = (row: Awaited<ReturnType<typeof shownPosts>>[number]): Post => ({
  id: row.id,
  author: presentAuthor(row.author),
  body: row.body,
  imageUrls: row.imageIds.map((id) => imageUrl(id)),
  likeCount: row.likeCount,
  commentCount: row.commentCount,
  liked: row.liked,
  createdAt: row.createdAt.toISOString(),
});

export async function listPosts(ctx: Context, actor: Actor, { cursor, limit }: PageQuery) {
  const rows = await feedPage(ctx.db, limit).execute({ viewerId: actor.id, before: seqBefore(cursor) });
  return toPage(rows, limit, (row) => row.seq, presentPost);
}

export async function readPost(ctx: Context, actor: Actor, postId: string): Promise<Post> {
  return presentPost(found(await postById(ctx.db).execute({ viewerId: actor.id, postId })));
}

const insertPost = prepared((db) =>
  db
    .insert(posts)
    .values(placeholders("authorId", "body", "imageIds", "createdAt"))
    .returning({ id: posts.id }),
);

export function createPost(ctx: Context, actor: Actor, { body, imageUrls }: PostInput): Promise<Post> {
  return inTransaction(ctx, async (ctx) => {
    const imageIds = await attachUploads(ctx, actor, { purpose: "post", field: "imageUrls", urls: imageUrls });
    const { id } = found(
      await insertPost(ctx.db).execute({ authorId: actor.id, body, imageIds, createdAt: ctx.clock.now() }),
    );
    const event = { type: "post.created", data: { id, authorId: actor.id } };
    await broadcast(ctx, { kind: "everyone", authorId: actor.id, event });
    const post = await readPost(ctx, actor, id);
    await awardPoints(ctx, actor.id, "post", id);
    return post;
  });
}

/** Returns how many of the matching posts were still there. */
export async function erasePosts(ctx: Context, ...conditions: [SQL, ...SQL[]]): Promise<number> {
  const erased = await ctx.db
    .update(posts)
    .set({ status: "deleted", body: "", imageIds: [] })
    .where(and(...conditions, ne(posts.status, "deleted")))
    .returning({ id: posts.id });
  return erased.length;
}

export async function deletePost(ctx: Context, actor: Actor, postId: string): Promise<void> {
  if (await erasePosts(ctx, eq(posts.id, postId), eq(posts.authorId, actor.id))) return;
  // Somebody else's post is forbidden only to those who can see it.
  await readPost(ctx, actor, postId);
  throw new ApiError("FORBIDDEN");
}

const like = placeholders("postId", "memberId");
const addLike = prepared((db) => db.insert(likes).values(like).onConflictDoNothing().returning());
const dropLike = prepared((db) =>
  db
    .delete(likes)
    .where(and(eq(likes.postId, like.postId), eq(likes.memberId, like.memberId)))
    .returning(),
);
const countLikes = prepared((db) =>
  db
    .update(posts)
    .set({ likeCount: sql`${posts.likeCount} + ${sql.placeholder("change")}` })
    .where(eq(posts.id, like.postId))
    .returning({ id: posts.id, likeCount: posts.likeCount }),
);

export function setLiked(ctx: Context, actor: Actor, postId: string, liked: boolean): Promise<PostLikes> {
  return inTransaction(ctx, async (ctx) => {
    const { id, likeCount } = await readPost(ctx, actor, postId);
    const changed = await (liked ? addLike : dropLike)(ctx.db).execute({ postId, memberId: actor.id });
    if (changed.length === 0) return { id, likeCount, liked };
    return { ...found(await countLikes(ctx.db).execute({ postId, change: liked ? 1 : -1 })), liked };
  });
}
