import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import { ApiError } from "./api-error";
import type { Context } from "./context";
import { replyWithError } from "./middleware/error.middleware";
import { guardFixedCode } from "./middleware/loopback.middleware";
import { logRequests } from "./middleware/request-log.middleware";
import { ROUTES } from "./routes";
import { mediaFiles } from "./routes/media.routes";
import { describeApi } from "./routes/openapi";
import { webApp } from "./routes/web-app.routes";

export function createApp(ctx: Context): Express {
  const app = express().set("etag", false);
  if (ctx.log.isLevelEnabled("info")) app.use(logRequests(ctx.log));
  app.use(
    guardFixedCode(ctx.settings),
    // Picked photos are blob: and data: URLs until they are uploaded. Local mode is plain HTTP.
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", "data:", "blob:"],
          connectSrc: ["'self'", "data:", "blob:"],
          upgradeInsecureRequests: null,
        },
      },
    }),
    cors({ origin: ctx.settings.mode === "local", exposedHeaders: ["Retry-After", "Content-Disposition"] }),
  );

  for (const { endpoint, handlerFor } of ROUTES) app[endpoint.method](endpoint.path, handlerFor(ctx));

  let apiDocument: object | undefined;
  app.get("/openapi.json", (_request, response) =>
    response.json((apiDocument ??= describeApi(ROUTES.map(({ endpoint }) => endpoint)))),
  );
  app.use(mediaFiles(ctx), webApp());
  app.use((_request, _response, next) => next(new ApiError("NOT_FOUND")));
  return app.use(replyWithError(ctx.log));
}
