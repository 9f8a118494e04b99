import { problem } from "@hub/contract/problems";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { z } from "zod";
import { ApiError, invalidFields } from "../api-error";
import { isOutage } from "../outage";

/** How Express and its body parser report a request that they could not read. */
const unreadableRequest = z.object({ status: z.number().min(400).max(499), type: z.string().optional() });

const OUTAGE_RETRY_SECONDS = 5;

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const unreadable = unreadableRequest.safeParse(error).data;
  if (unreadable?.status === 413) return new ApiError("TOO_LARGE", { limit: "100 kB" });
  if (unreadable) return invalidFields(unreadable.type ? { body: problem("notJson") } : { url: problem("invalid") });
  return new ApiError(isOutage(error) ? "UNAVAILABLE" : "INTERNAL");
}

/** The one exit for every error. */
export const replyWithError =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const { status, reply } = toApiError(error);
    if (status >= 500) log.error({ error, method: request.method, path: request.path }, "request failed");
    if (response.headersSent) return void response.destroy();
    if (status === 429) response.set("Retry-After", String(reply.details?.seconds));
    if (status === 503) response.set("Retry-After", String(OUTAGE_RETRY_SECONDS));
    response.status(status).json(reply);
  };
