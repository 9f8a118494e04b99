import { mediaEndpoints } from "@hub/contract/media";
import { Router } from "express";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import { isSigned } from "../services/media/media-urls";
import { storeUpload } from "../services/media/uploads.service";
import { route } from "./route";

const UPLOADS = { name: "uploads", points: 600, seconds: 3600 };
const MEDIA_PATH = /^\/media\/(?<key>(?:private\/)?[0-9a-f-]{36}(?:_thumb)?\.(?:jpg|pdf))$/;

export const mediaRoutes = [
  route(
    mediaEndpoints.upload,
    (ctx, { session, body, file }) => storeUpload(ctx, session.accountId, body.purpose, file.bytes),
    {
      before: (ctx, { session }) => ctx.limits.consume(UPLOADS, session.accountId),
    },
  ),
];

/** Serves the files themselves. An image tag sends no token, so a private file needs its signature. */
export const mediaFiles = (ctx: Context) =>
  Router().get(MEDIA_PATH, async ({ params, query }, response) => {
    const key = String(params.key);
    const isPrivate = key.startsWith("private/");
    const allowed = !isPrivate || isSigned(ctx, key, String(query.expires), String(query.signature));
    const bytes = allowed ? await ctx.media.get(key) : null;
    if (!bytes) throw new ApiError("NOT_FOUND");
    response
      .type(key.slice(-3))
      .set("Cache-Control", isPrivate ? "private, no-store" : "private, max-age=31536000, immutable")
      .set("Cross-Origin-Resource-Policy", "cross-origin")
      .send(bytes);
  });
