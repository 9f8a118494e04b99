import { z } from "zod";
import { endpoint } from "./endpoint";
import { id, instant, mediaUrl, text } from "./fields";
import { pageOf, pageQuery } from "./paging";

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_IMAGES = 4;
export const MAX_COMMENT_LENGTH = 500;

/** Once `deleted`, the name is "Deleted member" and there is no photo. */
export const author = z.object({ id, name: z.string(), photoUrl: z.string().nullable(), deleted: z.boolean() });
export type Author = z.output<typeof author>;

const postLikes = z.object({ id, likeCount: z.number(), liked: z.boolean() });
export type PostLikes = z.output<typeof postLikes>;

const post = postLikes.extend({
  author,
  body: z.string(),
  imageUrls: z.array(z.string()),
  commentCount: z.number(),
  createdAt: instant,
});
export type Post = z.output<typeof post>;

const comment = z.object({ id, postId: id, author, body: z.string(), createdAt: instant });
export type Comment = z.output<typeof comment>;

export const postInput = z.object({
  body: text(MAX_POST_LENGTH),
  imageUrls: z.array(mediaUrl).max(MAX_POST_IMAGES).default([]),
});
export type PostInput = z.output<typeof postInput>;

export const commentInput = z.object({ body: text(MAX_COMMENT_LENGTH) });

export const postEndpoints = {
  list: endpoint({
    method: "get",
    path: "/posts",
    access: "member",
    summary: "The feed, newest first",
    query: pageQuery,
    reply: pageOf(post),
  }),
  create: endpoint({
    method: "post",
    path: "/posts",
    access: "member",
    summary: "Publish a post",
    body: postInput,
    reply: post,
  }),
  read: endpoint({ method: "get", path: "/posts/:id", access: "member", summary: "One post", reply: post }),
  delete: endpoint({ method: "delete", path: "/posts/:id", access: "member", summary: "Delete one's own post" }),
  like: endpoint({
    method: "post",
    path: "/posts/:id/like",
    access: "member",
    summary: "Like a post",
    reply: postLikes,
  }),
  unlike: endpoint({
    method: "delete",
    path: "/posts/:id/like",
    access: "member",
    summary: "Take a like back",
    reply: postLikes,
  }),
};

export const commentEndpoints = {
  list: endpoint({
    method: "get",
    path: "/posts/:id/comments",
    access: "member",
    summary: "A post's comments, oldest first",
    query: pageQuery,
    reply: pageOf(comment),
  }),
  create: endpoint({
    method: "post",
    path: "/posts/:id/comments",
    access: "member",
    summary: "Comment on a post",
    body: commentInput,
    reply: comment,
  }),
  delete: endpoint({ method: "delete", path: "/comments/:id", access: "member", summary: "Delete one's own comment" }),
};
