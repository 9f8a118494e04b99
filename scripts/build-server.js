import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { ROOT, whenStale } from "./steps.js";

export const PROGRAM = join(ROOT, "backend/dist/bin/community-hub.js");

export const buildServer = () =>
  whenStale(
    {
      label: "Building the server",
      inputs: ["backend/src", "contract/src", "package.json", "scripts/build-server.js"],
      stamp: "backend/dist/.built",
    },
    async () => {
      const { build } = await import("esbuild");
      const { dependencies } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));
      rmSync(join(ROOT, "backend/dist"), { recursive: true, force: true });
      await build({
        absWorkingDir: ROOT,
        entryPoints: { "community-hub": "backend/src/cli.ts" },
        outdir: "backend/dist/bin",
        bundle: true,
        splitting: true,
        platform: "node",
        format: "esm",
        target: "node20",
        // PGlite, sharp and pdfkit read files that lie beside their own code.
        external: Object.keys(dependencies),
      });
    },
  );
