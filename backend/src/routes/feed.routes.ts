import { commentEndpoints, postEndpoints } from "@hub/contract/feed";
import { blockEndpoints, reportEndpoints, suspensionEndpoints } from "@hub/contract/moderation";
import { createComment, deleteComment, listComments } from "../services/feed/comments.service";
import { createPost, deletePost, listPosts, readPost, setLiked } from "../services/feed/posts.service";
import { createBlock, deleteBlock, listBlocks } from "../services/moderation/blocking.service";
import { listOpenReports } from "../services/moderation/queue.service";
import { createReport, settleReport } from "../services/moderation/reports.service";
import { setSuspended } from "../services/moderation/suspensions.service";
import { route } from "./route";

export const feedRoutes = [
  route(postEndpoints.list, (ctx, { actor, query }) => listPosts(ctx, actor, query)),
  route(postEndpoints.create, (ctx, { actor, body }) => createPost(ctx, actor, body)),
  route(postEndpoints.read, (ctx, { actor, params }) => readPost(ctx, actor, params.id)),
  route(postEndpoints.delete, (ctx, { actor, params }) => deletePost(ctx, actor, params.id)),
  route(postEndpoints.like, (ctx, { actor, params }) => setLiked(ctx, actor, params.id, true)),
  route(postEndpoints.unlike, (ctx, { actor, params }) => setLiked(ctx, actor, params.id, false)),

  route(commentEndpoints.list, (ctx, { actor, params, query }) => listComments(ctx, actor, params.id, query)),
  route(commentEndpoints.create, (ctx, { actor, params, body }) => createComment(ctx, actor, params.id, body.body)),
  route(commentEndpoints.delete, (ctx, { actor, params }) => deleteComment(ctx, actor, params.id)),

  route(blockEndpoints.list, (ctx, { actor, query }) => listBlocks(ctx, actor, query)),
  route(blockEndpoints.create, (ctx, { actor, body }) => createBlock(ctx, actor, body)),
  route(blockEndpoints.delete, (ctx, { actor, params }) => deleteBlock(ctx, actor, params.id)),

  route(reportEndpoints.create, (ctx, { actor, body }) => createReport(ctx, actor, body)),
  route(reportEndpoints.queue, (ctx, { actor, query }) => listOpenReports(ctx, actor, query)),
  route(reportEndpoints.action, (ctx, { actor, params, body }) =>
    settleReport(ctx, actor, params.id, { ...body, status: "actioned" }),
  ),
  route(reportEndpoints.dismiss, (ctx, { actor, params, body }) =>
    settleReport(ctx, actor, params.id, { ...body, status: "dismissed" }),
  ),

  route(suspensionEndpoints.suspend, (ctx, { actor, params, body }) =>
    setSuspended(ctx, actor, params.id, { ...body, suspended: true }),
  ),
  route(suspensionEndpoints.restore, (ctx, { actor, params, body }) =>
    setSuspended(ctx, actor, params.id, { ...body, suspended: false }),
  ),
];
