import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs no query, body, header or address: those can identify a member. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const { method, path } = request;
    const started = performance.now();
    response.once("finish", () =>
      log.info({ method, path, status: response.statusCode, ms: Math.round(performance.now() - started) }, "request"),
    );
    next();
  };
