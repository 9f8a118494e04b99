import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { parseArgs } from "node:util";
import { filesIn, ROOT } from "../../../scripts/steps.js";
import { apiAt, ok } from "../support/api";
import { doMainJob } from "../support/main-job";
import { runProgram, scratchFolder, startProgram } from "../support/program";

const { git } = parseArgs({ options: { git: { type: "boolean" } } }).values;
const npm = (cwd, ...words) => execFileSync("npm", [...words, "--loglevel=error"], { cwd, stdio: "inherit" });

function packTarball() {
  const folder = scratchFolder();
  npm(ROOT, "pack", `--pack-destination=${folder}`);
  return join(folder, readdirSync(folder)[0]);
}

const source = git ? `git+${pathToFileURL(ROOT).href}` : packTarball();
const home = scratchFolder();
npm(home, "install", source, `--prefix=${home}`, "--prefer-offline", "--no-audit", "--no-fund");

const program = [join(home, "node_modules/.bin/community-hub")];
assert.match((await runProgram(["--version"], {}, program)).output, /^\d+\.\d+\.\d+\n$/);
assert.match((await runProgram(["--help"], {}, program)).output, /^Usage/);

const settings = {
  DATA_DIR: join(home, "data"),
  PAYMENT_PROVIDER: "upi",
  UPI_ID: "sangh@bank",
  UPI_NAME: "Example Sangh",
};
const running = await startProgram("local", settings, program);
const api = apiAt(running.url);
const page = String(await ok(api.guest.get("/app/")));
await ok(api.guest.get(/<script[^>]* src="([^"]+)"/.exec(page)[1]));
if (!git) {
  const webFilesIn = (root) => filesIn(join(root, "mobile/dist/web")).length;
  assert.equal(webFilesIn(join(home, "node_modules/community-hub")), webFilesIn(ROOT));
}
await doMainJob(await api.admin(), await api.join());
assert.equal((await running.stop()).status, 0);
assert.equal((await runProgram(["backup", join(home, "hub.tar.gz")], settings, program)).status, 0);
console.log(`Installed from ${git ? "a git URL" : "the tarball"}, community-hub does the main job.`);
