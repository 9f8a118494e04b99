import { marketEndpoints } from "@hub/contract/market";
import { listBusinesses } from "../services/market/businesses.service";
import { countVisit, readInsights } from "../services/market/insights.service";
import { searchMarket } from "../services/market/search.service";
import { readShareLink, renderPoster, renderStorePage } from "../services/market/sharing.service";
import { route } from "./route";

export const marketRoutes = [
  route(marketEndpoints.search, (ctx, { query }) => searchMarket(ctx, query)),
  route(marketEndpoints.businesses, (ctx, { query }) => listBusinesses(ctx, query)),
  route(marketEndpoints.countVisit, (ctx, { actor, params, body }) => countVisit(ctx, actor, params.id, body)),
  route(marketEndpoints.insights, (ctx, { actor, params, query }) => readInsights(ctx, actor, params.id, query.days)),
  route(marketEndpoints.shareLink, (ctx, { actor, params, headers }) => readShareLink(ctx, actor, params.id, headers)),
  route(marketEndpoints.publicPage, (ctx, { params, query, headers }) =>
    renderStorePage(ctx, params.id, query.cursor, headers),
  ),
  route(marketEndpoints.poster, (ctx, { params, headers }) => renderPoster(ctx, params.id, headers)),
];
