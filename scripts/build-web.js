import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { filesIn, ROOT, run, whenStale } from "./steps.js";

const APP_FILES = ["src", "web", "App.tsx", "index.ts", "vite.config.mts"].map((path) => `mobile/${path}`);
const INPUTS = [...APP_FILES, "contract/src", "package-lock.json", "scripts/build-web.js"];
const OUTPUT = join(ROOT, "mobile/dist/web");

async function writeServiceWorker() {
  const { generateSW } = await import("workbox-build");
  await generateSW({
    swDest: join(OUTPUT, "service-worker.js"),
    globDirectory: OUTPUT,
    globPatterns: ["**/*.{html,js,css,png,webmanifest}"],
    // Crash reporting is of no use offline.
    globIgnores: ["assets/sentry*"],
    dontCacheBustURLsMatching: /^assets\//,
    navigateFallback: "/app/index.html",
    // An open tab of the earlier release still finds its files in the browser's cache, or else reloads.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // Public pictures only: a private one is below /media/private/.
    runtimeCaching: [
      {
        urlPattern: /\/media\/[^/]+\.jpg$/,
        handler: "CacheFirst",
        options: { cacheName: "pictures", expiration: { maxEntries: 300 } },
      },
    ],
  });
}

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
}

export const buildWeb = () =>
  whenStale({ label: "Building the web app", inputs: INPUTS, stamp: "mobile/dist/.web-built" }, async () => {
    await run("npx vite build", { cwd: "mobile", stdio: ["ignore", "ignore", "inherit"] });
    await writeServiceWorker();
    await Promise.all(
      filesIn(OUTPUT)
        .filter((file) => file.endsWith(".js"))
        .map(precompress),
    );
  });
