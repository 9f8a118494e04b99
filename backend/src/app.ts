import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import { ApiError } from "./api-error";
import type { Context } from "./context";
import { replyWithError } from "./middleware/error.middleware";
import { guardFixedCode } from "./middleware/loopback.middleware";
import { warnOfUntrustedProxy } from "./middleware/proxy.middleware";
import { logRequests } from "./middleware/request-log.middleware";
import { explainBrokenShopLink } from "./middleware/shop-link.middleware";
import { ROUTES } from "./routes";
import { apiRouter } from "./routes/api-router";
import { mediaFiles } from "./routes/media.routes";
import { webApp } from "./routes/web-app.routes";

export function createApp(ctx: Context): Express {
  const { mode, TRUSTED_PROXIES = [], CORS_ORIGINS, SENTRY_DSN } = ctx.settings;
  const crashReportOrigins = SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [];
  const app = express()
    .set("etag", false)
    .disable("x-powered-by")
    .set("trust proxy", TRUSTED_PROXIES.length > 0 && TRUSTED_PROXIES);
  if (mode === "serve") app.use(warnOfUntrustedProxy(ctx.log));
  if (ctx.log.isLevelEnabled("info")) app.use(logRequests(ctx.log));
  app.use(
    guardFixedCode(ctx.settings),
    // Picked photos are blob: and data: URLs until they are uploaded. Local mode is plain HTTP.
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", "data:", "blob:"],
          connectSrc: ["'self'", "data:", "blob:", ...crashReportOrigins],
          upgradeInsecureRequests: null,
        },
      },
    }),
    cors({ origin: CORS_ORIGINS ?? mode === "local", exposedHeaders: ["Retry-After", "Content-Disposition"] }),
  );

  app.use(apiRouter(ctx, ROUTES));

  let apiDocument: object | undefined;
  app.get("/openapi.json", async (_request, response) => {
    const { describeApi } = await import("./routes/openapi");
    response.json((apiDocument ??= describeApi(ROUTES.map(({ endpoint }) => endpoint))));
  });
  app.use(mediaFiles(ctx), webApp());
  app.use((_request, _response, next) => next(new ApiError("NOT_FOUND")));
  app.use("/shop", explainBrokenShopLink(ctx));
  return app.use(replyWithError(ctx.log));
}
