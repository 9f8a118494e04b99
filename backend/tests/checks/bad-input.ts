import { inspect, parseArgs } from "node:util";
import { MEDIA_PURPOSES } from "@hub/contract/media";
import { ok, photo } from "../support/api";
import { openPaidStore } from "../support/stores";
import { startTestServer } from "../support/test-server";
import { requestMaker } from "./input-requests";
import { seededChoices } from "./input-values";

const { seed, requests } = parseArgs({
  options: { seed: { type: "string", default: "1" }, requests: { type: "string", default: "10000" } },
}).values;
/** Callers lose their sessions and stores along the way, so new ones take over. */
const REQUESTS_PER_CAST = 500;
const ENDS_SESSION = ["delete /me", "post /auth/sign-out"];

const hub = await startTestServer({ SAMPLE_DATA: "true", UPI_ID: "sangh@bank", UPI_NAME: "Example Sangh" });
const document = await ok(hub.guest.get("/openapi.json"));
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ name: `${method} ${path}`, method, path, operation })),
);
const choices = seededChoices(seed);
const maker = requestMaker(document, choices, await photo());

async function withUploads(caller) {
  const uploads = {};
  for (const purpose of MEDIA_PURPOSES) uploads[purpose] = await caller.upload(purpose).catch(() => "");
  return { ...caller, uploads };
}

async function newCast(round) {
  // Every other cast pays by UPI, whose payments stay open for the treasurer's routes.
  hub.ctx.settings.PAYMENT_PROVIDER = "test";
  const email = `admin-${round}@example.org`;
  hub.ctx.settings.ADMIN_IDENTIFIERS.push(email);
  const admin = await withUploads(await hub.join({ email }));
  const { owner, store } = await openPaidStore({ ...hub, admin: async () => admin });
  hub.ctx.settings.PAYMENT_PROVIDER = round % 2 ? "upi" : "test";
  return { admin, store, owner: await withUploads(owner), member: await withUploads(await hub.join()) };
}

const statuses = {};
const succeeded = new Set();
const failures = new Map();
let cast;
for (let sent = 0; sent < Number(requests); sent += 1) {
  if (sent % REQUESTS_PER_CAST === 0) cast = await newCast(sent / REQUESTS_PER_CAST);
  const { name, method, path, operation } = choices.pick(operations);
  const anyone = choices.pick([cast.owner, cast.owner, cast.member, cast.admin]);
  const usual = operation["x-access"] === "admin" && choices.chance(95) ? cast.admin : anyone;
  const caller = ENDS_SESSION.includes(name) ? await hub.join() : choices.chance(2) ? hub.guest : usual;
  const request = maker.make(path, operation, usual.uploads);
  const url = choices.chance(60)
    ? request.url.replace(/^\/stores\/[\w-]{36}/, `/stores/${cast.store.id}`)
    : request.url;

  const { status, body } = await caller.request(method.toUpperCase(), url, request.body, request.headers);
  statuses[status] = (statuses[status] ?? 0) + 1;
  if (status >= 500) failures.set(name, { status, url, body: request.body });
  if (status >= 300) continue;
  succeeded.add(name);
  maker.learn(path, body);
}
await hub.close();

console.log(
  `Seed ${seed}: ${requests} requests to ${operations.length} operations, of which ${succeeded.size} succeeded at least once.`,
);
console.table(statuses);
if (failures.size > 0) console.error(inspect(failures, { depth: 5, maxStringLength: 200 }));
process.exitCode = failures.size > 0 ? 1 : 0;
