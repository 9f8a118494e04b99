import { accountEndpoints } from "@hub/contract/account";
import { RESEND_AFTER_SECONDS } from "@hub/contract/auth";
import { communityPageEndpoints } from "@hub/contract/community-pages";
import { deleteAccount, lossesOfDeletion } from "../services/account/deletion.service";
import { exportAccount } from "../services/account/export.service";
import {
  moveAccount,
  proveIdentifier,
  sendIdentifierCode,
  setIdentifier,
} from "../services/account/identifiers.service";
import { readPage, replacePage, restorePage } from "../services/community-pages/pages.service";
import { route } from "./route";

const EXPORTS = { name: "exports", points: 10, seconds: 3600 };

export const accountRoutes = [
  route(accountEndpoints.export, (ctx, { actor }) => exportAccount(ctx, actor), {
    before: (ctx, { actor }) => ctx.limits.consume(EXPORTS, actor.id),
  }),
  route(accountEndpoints.losses, (ctx, { actor }) => lossesOfDeletion(ctx, actor)),
  route(accountEndpoints.delete, (ctx, { actor, query }) => deleteAccount(ctx, actor, query.removePosts)),
  route(accountEndpoints.requestCode, () => ({ resendAfterSeconds: RESEND_AFTER_SECONDS }), {
    before: (ctx, { actor, body, address }) => sendIdentifierCode(ctx, actor, body, address),
  }),
  route(accountEndpoints.setIdentifier, (ctx, { actor, body }) => setIdentifier(ctx, actor, body), {
    before: (ctx, { actor, body, address }) => proveIdentifier(ctx, actor, body, address),
  }),
  route(accountEndpoints.move, (ctx, { actor, params, body }) => moveAccount(ctx, actor, params.id, body)),
  route(communityPageEndpoints.read, (ctx, { query }) => readPage(ctx, query)),
  route(communityPageEndpoints.replace, (ctx, { actor, query, body }) => replacePage(ctx, actor, query, body.body)),
  route(communityPageEndpoints.restore, (ctx, { actor, query }) => restorePage(ctx, actor, query)),
];
