import assert from "node:assert/strict";
import { randomInt, randomUUID } from "node:crypto";
import { mkdirSync, renameSync, symlinkSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { WebSocket } from "ws";
import { buildServer, PROGRAM } from "../../../scripts/build-server.js";
import { apiAt, ok } from "../support/api";
import { eventually, freePort, scratchFolder, startProgram } from "../support/program";
import { queryAt } from "../support/serve";
import { prepareLoad } from "./mixed-load";
import { startOwnPostgres } from "./own-postgres";

const { short } = parseArgs({ options: { short: { type: "boolean" } } }).values;
const KILLS = short ? 3 : 20;
const POSTGRES_STOPS = short ? ["immediate"] : ["fast", "immediate", "fast", "immediate"];
const OUTAGE_MS = 2000;
const MEMBERS = 8;
// Every way out goes through `exit`, which ends the instances and the cluster.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(1));
setTimeout(() => assert.fail("Not finished in 10 minutes"), 600_000);

await buildServer();
const postgres = await startOwnPostgres();
const dataDir = scratchFolder();

/** Permissions do not stop root, so the media folder is a link that can be pointed at a plain file. */
function pointMediaAt(target) {
  symlinkSync(target, join(dataDir, "next"));
  renameSync(join(dataDir, "next"), join(dataDir, "media"));
}
mkdirSync(join(dataDir, "files"));
writeFileSync(join(dataDir, "no-folder"), "");
pointMediaAt("files");

const ports = [await freePort(), await freePort()];
const settings = {
  DATABASE_URL: postgres.url,
  DATA_DIR: dataDir,
  SAMPLE_DATA: "false",
  RATE_LIMITS: "off",
  PAYMENT_PROVIDER: "upi",
  UPI_ID: "sangh@bank",
  UPI_NAME: "Example Sangh",
};
const startInstance = (PORT) => startProgram("local", { ...settings, PORT }, [process.execPath, PROGRAM]);
const instances = await Promise.all(ports.map(startInstance));
const urls = instances.map(({ url }) => url);
const load = await prepareLoad(urls, MEMBERS);
const { replies, acknowledged, admin } = load;

/** The posts that a socket hears of. It reconnects only when the server closes it, as the app does. */
function hearPosts(url, heard = new Set()) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/ws`);
  socket.on("open", () => socket.send(JSON.stringify({ type: "auth", token: admin.tokens.accessToken })));
  socket.on("message", (message) => heard.add(JSON.parse(message).data?.id));
  socket.on("error", () => socket.terminate()).on("close", () => setTimeout(hearPosts, 100, url, heard));
  return heard;
}
const heardAt = urls.map((url) => hearPosts(url));
const probes = [];

/** Until a post made on each instance reaches the socket on the other. */
async function secondsToRecover(since) {
  for (const [index, url] of urls.entries()) {
    const author = apiAt(url).callerWith(admin.tokens);
    const ids = [];
    await eventually(async () => {
      if (ids.some((id) => heardAt[1 - index].has(id))) return true;
      ids.push((await ok(author.post("/posts", { body: "Probe" }, { "idempotency-key": randomUUID() }))).id);
    });
    probes.push(...ids);
  }
  return (performance.now() - since) / 1000;
}

const faults = {};
async function inflict(name, breakIt, mendIt, downMs = 0) {
  await sleep(randomInt(200, 800));
  const before = { ...replies };
  await breakIt();
  await sleep(downMs);
  const mended = performance.now();
  await mendIt();
  const seconds = await secondsToRecover(mended);
  const row = (faults[name] ??= { times: 0, "503 replies": 0, "no answer": 0, "slowest return (s)": 0 });
  row.times += 1;
  row["503 replies"] += replies.unavailable - before.unavailable;
  row["no answer"] += replies.noAnswer - before.noAnswer;
  row["slowest return (s)"] = Math.max(row["slowest return (s)"], Number(seconds.toFixed(1)));
  if (downMs === 0) return;
  assert.ok(replies.unavailable > before.unavailable, `${name}: no caller got a 503`);
  assert.equal(replies.noAnswer, before.noAnswer, `${name}: a caller got no answer`);
}

await secondsToRecover(0);
for (let kill = 0; kill < KILLS; kill += 1) {
  const index = kill % instances.length;
  const restart = async () => (instances[index] = await startInstance(ports[index]));
  await inflict("kill -9 of an instance", () => instances[index].stop("SIGKILL"), restart);
}
for (const mode of POSTGRES_STOPS)
  await inflict(`PostgreSQL stopped (${mode})`, () => postgres.stop(mode), postgres.start, OUTAGE_MS);
await inflict(
  "media folder unwritable",
  () => pointMediaAt("no-folder"),
  () => pointMediaAt("files"),
  OUTAGE_MS,
);
await load.stop();

const count = async (from, values?) =>
  Number((await queryAt(postgres.url, `select count(*) from ${from}`, values))[0].count);
const damage = { "writes lost": 0, "writes doubled": 0, "files lost": 0 };
for (const [table, ids] of Object.entries(acknowledged)) {
  const where = { payments: "status = 'succeeded'", posts: "body <> 'Probe'" }[table] ?? "true";
  const kept = await count(`${table} where ${where} and id = any($1)`, [ids]);
  damage["writes lost"] += ids.length - kept;
  damage["writes doubled"] += (await count(`${table} where ${where}`)) - kept;
}
damage["writes lost"] += probes.length - (await count("posts where id = any($1)", [probes]));
for (const url of load.mediaUrls) if ((await admin.get(url)).status !== 200) damage["files lost"] += 1;
damage["balances unlike their ledger"] = await count(
  "members where points <> (select coalesce(sum(delta), 0) from point_entries where member_id = members.id)",
);
damage["payments without exactly their term"] = await count(
  "payments where (select count(*) from store_terms where payment_id = payments.id) <> (status = 'succeeded')::int",
);
damage["other replies than success or 503"] = replies.unexpected.length;

console.table(faults);
console.table({
  "successful requests": replies.success,
  ...Object.fromEntries(Object.entries(acknowledged).map(([table, ids]) => [`acknowledged ${table}`, ids.length])),
  "acknowledged uploads": load.mediaUrls.length,
  ...damage,
});
if (replies.unexpected.length > 0) console.error(replies.unexpected);
for (const instance of instances) assert.equal((await instance.stop()).status, 0);
process.exit(Object.values(damage).some(Boolean) ? 1 : 0);
