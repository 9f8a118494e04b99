import { pushEndpoints as push } from "@hub/contract/push";
import { vihaarEndpoints as vihaar } from "@hub/contract/vihaar";
import {
  forgetDeviceToken,
  readNotificationSettings,
  saveNotificationSettings,
  storeDeviceToken,
} from "../services/vihaar/push.service";
import {
  createVihaar,
  followVihaar,
  listVihaar,
  readVihaar,
  removeVihaar,
  unfollowVihaar,
  updateVihaar,
} from "../services/vihaar/vihaar.service";
import { route } from "./route";

export const vihaarRoutes = [
  route(vihaar.list, (ctx, { actor, query }) => listVihaar(ctx, actor, query)),
  route(vihaar.read, (ctx, { actor, params }) => readVihaar(ctx, actor, params.id)),
  route(vihaar.follow, (ctx, { actor, params }) => followVihaar(ctx, actor, params.id)),
  route(vihaar.unfollow, (ctx, { actor, params }) => unfollowVihaar(ctx, actor, params.id)),
  route(vihaar.create, (ctx, { actor, body }) => createVihaar(ctx, actor, body)),
  route(vihaar.update, (ctx, { actor, params, body }) => updateVihaar(ctx, actor, params.id, body)),
  route(vihaar.remove, (ctx, { actor, params }) => removeVihaar(ctx, actor, params.id)),

  route(push.register, (ctx, { actor, session, body }) => storeDeviceToken(ctx, actor, session.id, body)),
  route(push.unregister, (ctx, { session }) => forgetDeviceToken(ctx, session.id)),
  route(push.settings, (ctx, { actor }) => readNotificationSettings(ctx, actor)),
  route(push.saveSettings, (ctx, { actor, body }) => saveNotificationSettings(ctx, actor, body)),
];
