import type { ErrorRequestHandler } from "express";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import { renderClosedPage } from "../services/market/sharing.service";

/** A link that was cut short in a chat is opened by a person, who needs a page and not JSON. */
export const explainBrokenShopLink =
  (ctx: Context): ErrorRequestHandler =>
  (error: unknown, request, response, next) => {
    if (!(error instanceof ApiError) || ![400, 404].includes(error.status)) return next(error);
    const { status, content } = renderClosedPage(ctx, request.headers);
    response.status(status).send(content);
  };
