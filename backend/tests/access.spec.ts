import assert from "node:assert/strict";
import { test } from "node:test";
import { ROUTES } from "../src/routes";
import { ACCESS, CALLERS } from "./support/access-table";
import { UPI_SETTINGS } from "./support/stores";
import { useServer } from "./support/use-server";
import { worldOf } from "./support/world";

const hub = await useServer(UPI_SETTINGS);
const admin = await hub.admin();
const unchangedWorld = worldOf(hub, admin);

test("every route is in the access table", () => {
  const served = ROUTES.map(({ endpoint }) => `${endpoint.method.toUpperCase()} ${endpoint.path}`);
  const listed = Object.keys(ACCESS).map((route) => route.split("?")[0]);
  assert.deepEqual(
    {
      missing: served.filter((route) => !listed.includes(route)),
      gone: listed.filter((route) => !served.includes(route)),
    },
    { missing: [], gone: [] },
  );
});

async function callAs(who, world, route, record, input) {
  const [method, pattern] = route.split(" ");
  const adminSession = route === "POST /auth/sign-out" ? await hub.admin() : admin;
  const caller = { guest: hub.guest, admin: adminSession }[who] ?? (await world[who]);
  const path = record ? pattern.replace(":id", (await world[record]).id) : pattern;
  const sent = typeof input === "function" ? await input(world, caller) : input;
  return ["GET", "DELETE"].includes(method)
    ? caller.request(method, `${path}?${new URLSearchParams(sent)}`)
    : caller.request(method, path, sent);
}

function outcomeOf({ status, body }, expected) {
  if (status < 300) return "ok";
  return expected === "refused" && ["FORBIDDEN", "NOT_FOUND"].includes(body.error) ? "refused" : body.error;
}

// Reads come first, before the writes give the admin a store, a listing and a profile of their own.
const isRead = (route) => route.startsWith("GET");
const writesOwnRecord = (route) => /^(POST \/stores|PUT \/me\/.*)$/.test(route);
const rank = ([route]) => (isRead(route) ? 0 : writesOwnRecord(route) ? 2 : 1);

for (const [route, [outcomes, record, input]] of Object.entries(ACCESS).sort((a, b) => rank(a) - rank(b))) {
  test(route, async () => {
    const expected = Object.fromEntries(CALLERS.map((who, index) => [who, outcomes[index]]));
    const got = {};
    const refusedFirst = CALLERS.toSorted((a, b) => Number(expected[a] === "ok") - Number(expected[b] === "ok"));
    let world = isRead(route) && record !== "openPayment" ? unchangedWorld : worldOf(hub, admin);
    for (const who of refusedFirst) {
      const reply = await callAs(who, world, route, record, input);
      got[who] = outcomeOf(reply, expected[who]);
      if (got[who] !== "ok") continue;
      if (isRead(route) && (who === "guest" || who === "stranger")) {
        const { identifier, member } = await world.owner;
        const text = Buffer.isBuffer(reply.body) ? reply.body.toString() : JSON.stringify(reply.body);
        for (const secret of [identifier.email, member.dob, "/media/private/"])
          assert.ok(!text.includes(secret), `The ${who} sees ${secret}`);
      }
      // A write that not everyone may make can use its record up.
      if (!isRead(route) && expected.stranger !== "ok") world = worldOf(hub, admin);
    }
    assert.deepEqual(got, expected);
  });
}
