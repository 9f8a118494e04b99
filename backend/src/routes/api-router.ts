import { Router, type RequestHandler } from "express";
import type { Context } from "../context";
import type { Route } from "./route";

const sectionOf = (path: string) => path.split("/", 2)[1];

/** Express tries routes one by one, so each first segment of a path gets a router of its own. */
export function apiRouter(ctx: Context, routes: Route[]): RequestHandler {
  const routers = new Map<string | undefined, Router>();
  for (const { endpoint, handlerFor } of routes) {
    const router = routers.get(sectionOf(endpoint.path)) ?? Router();
    routers.set(sectionOf(endpoint.path), router[endpoint.method](endpoint.path, handlerFor(ctx)));
  }
  return (request, response, next) => {
    const router = routers.get(sectionOf(request.path));
    return router ? router(request, response, next) : next();
  };
}
