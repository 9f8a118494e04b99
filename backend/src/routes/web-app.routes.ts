import { Router } from "express";
import expressStaticGzip from "express-static-gzip";
import { WEB_BUILD_DIR } from "../config/paths";

/** Files whose names carry a hash of their content. */
const LASTING = /[\\/]assets[\\/]/;

export function webApp(): Router {
  const files = expressStaticGzip(WEB_BUILD_DIR, {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: {
      setHeaders: (response, file) =>
        response.setHeader(
          "Cache-Control",
          LASTING.test(file.slice(WEB_BUILD_DIR.length)) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    },
  });
  return Router()
    .get("/", (_request, response) => response.redirect("/app/"))
    .use("/app", files)
    .get(/^\/app(\/[^.]*)?$/, (_request, response) =>
      response.set("Cache-Control", "no-cache").sendFile("index.html", { root: WEB_BUILD_DIR }),
    );
}
