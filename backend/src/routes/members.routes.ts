import { memberEndpoints } from "@hub/contract/members";
import { notificationEndpoints } from "@hub/contract/notifications";
import { createProfile, readProfile, updateProfile } from "../services/members/profile.service";
import { listNotifications, markNotificationsRead } from "../services/notifications.service";
import { route } from "./route";

export const membersRoutes = [
  route(memberEndpoints.create, (ctx, { session, body }) => createProfile(ctx, session.accountId, body)),
  route(memberEndpoints.me, (ctx, { actor }) => readProfile(ctx, actor.id)),
  route(memberEndpoints.update, (ctx, { actor, body }) => updateProfile(ctx, actor, body)),
  route(notificationEndpoints.list, (ctx, { actor, query }) => listNotifications(ctx, actor, query)),
  route(notificationEndpoints.markRead, (ctx, { actor, body }) => markNotificationsRead(ctx, actor, body.upToId)),
];
