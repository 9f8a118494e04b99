import { contentEndpoints as content, quoteEndpoints as quotes } from "@hub/contract/dharma";
import {
  createContent,
  listContent,
  readContent,
  removeContent,
  updateContent,
} from "../services/dharma/content.service";
import {
  createQuote,
  listQuotes,
  markFavourite,
  readQuote,
  removeQuote,
  unmarkFavourite,
  updateQuote,
} from "../services/dharma/quotes.service";
import { route } from "./route";

export const dharmaRoutes = [
  route(content.list, (ctx, { query }) => listContent(ctx, query)),
  route(content.read, (ctx, { params }) => readContent(ctx, params.id)),
  route(content.create, (ctx, { actor, body }) => createContent(ctx, actor, body)),
  route(content.update, (ctx, { actor, params, body }) => updateContent(ctx, actor, params.id, body)),
  route(content.remove, (ctx, { actor, params }) => removeContent(ctx, actor, params.id)),

  route(quotes.list, (ctx, { actor, query }) => listQuotes(ctx, actor, query)),
  route(quotes.read, (ctx, { actor, params }) => readQuote(ctx, actor, params.id)),
  route(quotes.favourite, (ctx, { actor, params }) => markFavourite(ctx, actor, params.id)),
  route(quotes.unfavourite, (ctx, { actor, params }) => unmarkFavourite(ctx, actor, params.id)),
  route(quotes.create, (ctx, { actor, body }) => createQuote(ctx, actor, body)),
  route(quotes.update, (ctx, { actor, params, body }) => updateQuote(ctx, actor, params.id, body)),
  route(quotes.remove, (ctx, { actor, params }) => removeQuote(ctx, actor, params.id)),
];
