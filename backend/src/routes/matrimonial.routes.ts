import { matrimonialEndpoints as endpoints } from "@hub/contract/matrimonial";
import { browseProfiles, openProfile } from "../services/matrimonial/browse.service";
import { answerInterest, listInterests, sendInterest } from "../services/matrimonial/interests.service";
import {
  deleteOwnProfile,
  readOwnProfile,
  saveOwnProfile,
  setOwnProfileHidden,
} from "../services/matrimonial/own-profile.service";
import {
  approveProfile,
  inspectProfile,
  listWaitingProfiles,
  rejectProfile,
} from "../services/matrimonial/review.service";
import { route } from "./route";

export const matrimonialRoutes = [
  route(endpoints.own, (ctx, { actor }) => readOwnProfile(ctx, actor)),
  route(endpoints.save, (ctx, { actor, body }) => saveOwnProfile(ctx, actor, body)),
  route(endpoints.setHidden, (ctx, { actor, body }) => setOwnProfileHidden(ctx, actor, body.hidden)),
  route(endpoints.remove, (ctx, { actor }) => deleteOwnProfile(ctx, actor)),
  route(endpoints.browse, (ctx, { actor, query }) => browseProfiles(ctx, actor, query)),
  route(endpoints.profile, (ctx, { actor, params }) => openProfile(ctx, actor, params.id)),
  route(endpoints.interests, (ctx, { actor, query }) => listInterests(ctx, actor, query)),
  route(endpoints.sendInterest, (ctx, { actor, body }) => sendInterest(ctx, actor, body.toProfileId)),
  route(endpoints.accept, (ctx, { actor, params }) => answerInterest(ctx, actor, params.id, "accepted")),
  route(endpoints.decline, (ctx, { actor, params }) => answerInterest(ctx, actor, params.id, "declined")),
  route(endpoints.queue, (ctx, { actor, query }) => listWaitingProfiles(ctx, actor, query)),
  route(endpoints.inspect, (ctx, { actor, params }) => inspectProfile(ctx, actor, params.id)),
  route(endpoints.approve, (ctx, { actor, params, body }) => approveProfile(ctx, actor, params.id, body.updatedAt)),
  route(endpoints.reject, (ctx, { actor, params, body }) => rejectProfile(ctx, actor, params.id, body.reason)),
];
