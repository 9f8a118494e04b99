import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { filesIn, ROOT, run, whenStale } from "./steps.js";

const INPUTS = [
  "mobile/src",
  "mobile/App.tsx",
  "mobile/index.ts",
  "mobile/app.json",
  "contract/src",
  "package-lock.json",
  "scripts/build-web.js",
];

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}

export const buildWeb = () =>
  whenStale(
    { label: "Building the web app (about a minute)", inputs: INPUTS, stamp: "mobile/dist/.web-built" },
    async () => {
      await run("npx expo export --platform web --output-dir dist/web", {
        cwd: "mobile",
        stdio: ["ignore", "ignore", "inherit"],
      });
      await Promise.all(
        filesIn(join(ROOT, "mobile/dist/web"))
          .filter((file) => file.endsWith(".js"))
          .map(precompress),
      );
    },
  );
