import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Behind a proxy that is not trusted, all members would share that proxy's limits. Says so once. */
export function warnOfUntrustedProxy(log: Logger): RequestHandler {
  let warned = false;
  return (request, _response, next) => {
    if (!warned && request.headers["x-forwarded-for"] && request.ips.length === 0) {
      warned = true;
      log.warn("X-Forwarded-For came from an address outside TRUSTED_PROXIES and is ignored");
    }
    next();
  };
}
