import { and, eq, inArray, ne, not } from "drizzle-orm";
import { found } from "../../api-error";
import type { Context } from "../../context";
import { comments, posts } from "../../db/schema/feed.schema";
import { members } from "../../db/schema/members.schema";
import { authorIsShownTo } from "../feed/authors";
import { eraseComments, readComment } from "../feed/comments.service";
import { erasePosts } from "../feed/posts.service";
import { imageUrl } from "../media/media-urls";
import { notify } from "../notifications.service";
import { takeBackAward } from "../points/ledger.service";
import type { Reportable, Target } from "./reportable";

const REPORTS_TO_HIDE = 3;

const postRemains = ne(posts.status, "deleted");

async function answerAuthor(ctx: Context, kind: "post" | "comment", { id, ownerId }: Target, reason: string) {
  await notify(ctx, [ownerId], { type: `${kind}.removed`, data: { id, reason }, onceKey: `${kind}.removed:${id}` });
  await takeBackAward(ctx, kind, id);
}

export const reportablePost: Reportable = {
  // A post that was hidden a moment ago is still on the reporter's screen, so it can be reported too.
  async ownerOf(ctx, reporter, id) {
    const authors = await ctx.db
      .select({ id: members.id })
      .from(posts)
      .innerJoin(members, eq(members.id, posts.authorId))
      .where(and(eq(posts.id, id), postRemains, authorIsShownTo(reporter.id)));
    return found(authors).id;
  },

  async contentOf(ctx, ids) {
    const rows = await ctx.db
      .select()
      .from(posts)
      .where(and(inArray(posts.id, ids), postRemains));
    return rows.map(({ id, body, imageIds, status }) => ({
      id,
      title: null,
      text: body,
      imageUrls: imageIds.map((imageId) => imageUrl(imageId)),
      hidden: status === "hidden",
    }));
  },

  async takeDown(ctx, _admin, target, reason) {
    await erasePosts(ctx, eq(posts.id, target.id));
    await answerAuthor(ctx, "post", target, reason);
  },

  onOpenReports: (ctx, id, count) =>
    ctx.db
      .update(posts)
      .set({ status: count >= REPORTS_TO_HIDE ? "hidden" : "visible" })
      .where(and(eq(posts.id, id), postRemains)),
};

export const reportableComment: Reportable = {
  ownerOf: async (ctx, reporter, id) => (await readComment(ctx, reporter, id)).author.id,

  async contentOf(ctx, ids) {
    const rows = await ctx.db
      .select({ id: comments.id, text: comments.body })
      .from(comments)
      .where(and(inArray(comments.id, ids), not(comments.deleted)));
    return rows.map((row) => ({ ...row, title: null, imageUrls: [], hidden: false }));
  },

  async takeDown(ctx, _admin, target, reason) {
    await eraseComments(ctx, eq(comments.id, target.id));
    await answerAuthor(ctx, "comment", target, reason);
  },
};
