import { professionalEndpoints as listings } from "@hub/contract/professionals";
import { sthanakEndpoints as sthanaks } from "@hub/contract/sthanaks";
import {
  decideListing,
  listListings,
  readListing,
  readOwnListing,
  submitListing,
} from "../services/directory/listings.service";
import { listProfessionals, listProfessions, readProfessional } from "../services/directory/professionals.service";
import {
  createSthanak,
  listSthanaks,
  readSthanak,
  removeSthanak,
  updateSthanak,
} from "../services/directory/sthanaks.service";
import { dharmaRoutes } from "./dharma.routes";
import { route } from "./route";
import { vihaarRoutes } from "./vihaar.routes";

export const directoryRoutes = [
  route(listings.list, (ctx, { query }) => listProfessionals(ctx, query)),
  route(listings.professions, (ctx) => listProfessions(ctx)),
  route(listings.read, (ctx, { params }) => readProfessional(ctx, params.id)),
  route(listings.mine, (ctx, { actor }) => readOwnListing(ctx, actor)),
  route(listings.submit, (ctx, { actor, body }) => submitListing(ctx, actor, body)),
  route(listings.queue, (ctx, { actor, query }) => listListings(ctx, actor, query)),
  route(listings.review, (ctx, { actor, params }) => readListing(ctx, actor, params.id)),
  route(listings.verify, (ctx, { actor, params, body }) =>
    decideListing(ctx, actor, params.id, { ...body, status: "verified" }),
  ),
  route(listings.reject, (ctx, { actor, params, body }) =>
    decideListing(ctx, actor, params.id, { ...body, status: "rejected" }),
  ),

  route(sthanaks.list, (ctx, { query }) => listSthanaks(ctx, query)),
  route(sthanaks.read, (ctx, { params }) => readSthanak(ctx, params.id)),
  route(sthanaks.create, (ctx, { actor, body }) => createSthanak(ctx, actor, body)),
  route(sthanaks.update, (ctx, { actor, params, body }) => updateSthanak(ctx, actor, params.id, body)),
  route(sthanaks.remove, (ctx, { actor, params }) => removeSthanak(ctx, actor, params.id)),

  ...vihaarRoutes,
  ...dharmaRoutes,
];
