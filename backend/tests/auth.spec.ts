import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { WebSocket } from "ws";
import { ok, refused } from "./support/api";
import { useServer } from "./support/use-server";

const hub = await useServer();
const limited = await useServer({ RATE_LIMITS: "on" });
const requestCode = (identifier, server = hub) => server.guest.post("/auth/request-code", identifier);
const verify = (identifier, code = "000000") => hub.guest.post("/auth/verify", { ...identifier, code });
const refresh = (refreshToken) => hub.guest.post("/auth/refresh", { refreshToken });
const meWith = (accessToken) => hub.guest.get("/me", { authorization: `Bearer ${accessToken}` });

test("acceptance check 1: a new account has a card valid for a year and 50 points", async () => {
  hub.setTime("2027-01-06T20:00:00Z");
  const caller = await hub.signIn({ phone: "98765 43210" });
  assert.equal(caller.member, null);
  await refused(caller.get("/me"), 403, "PROFILE_REQUIRED");

  const profile = { name: " Asha Shah ", city: "અમદાવાદ", dob: "1961-03-09", photoUrl: await caller.upload("avatar") };
  const me = await ok(caller.post("/me", profile));
  assert.deepEqual(
    [me.name, me.city, me.points, me.role, me.photoUrl],
    ["Asha Shah", "Ahmedabad", 50, "member", profile.photoUrl],
  );
  assert.match(me.card.memberNo, /^MBR-\d{6}$/);
  assert.deepEqual([me.card.validUntil, me.card.status], ["2028-01-07", "active"]);
  await refused(caller.post("/me", profile), 409, "PROFILE_EXISTS");
});

test("every spelling of a phone or an e-mail is one account", async () => {
  const byPhone = await hub.join({ phone: "+91 91234 56789" });
  for (const phone of ["91234 56789", "091234-56789", "૯૧૨૩૪૫૬૭૮૯"])
    assert.equal((await hub.signIn({ phone })).member.id, byPhone.id);
  const byEmail = await hub.join({ email: "Ravi@Example.org" });
  assert.equal((await hub.signIn({ email: " ravi@example.ORG" })).member.id, byEmail.id);
});

test("a code works once, even for parallel tries", async () => {
  const to = { email: "once@example.org" };
  await ok(requestCode(to));
  const replies = await Promise.all([verify(to), verify(to), verify(to)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400]);
});

test("a code dies after 5 wrong tries, and after 10 minutes", async () => {
  const to = { email: "tries@example.org" };
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 400],
  ]) {
    await ok(requestCode(to));
    for (let tries = 0; tries < wrongTries; tries++) await refused(verify(to, "123456"), 400, "CODE_INVALID");
    assert.equal((await verify(to)).status, status);
  }
  await ok(requestCode(to));
  hub.advance({ minutes: 10 });
  await refused(verify(to), 400, "CODE_INVALID");
});

test("a second code within 30 seconds is refused with the wait", async () => {
  await ok(requestCode({ phone: "98765 00001" }, limited));
  const reply = await requestCode({ phone: "+919876500001" }, limited);
  await refused(reply, 429, "RATE_LIMITED");
  assert.ok(Number(reply.headers.get("retry-after")) > 0);
  await ok(requestCode({ phone: "98765 00002" }, limited));
});

test("an access token lasts 15 minutes", async () => {
  hub.advance({});
  const { tokens } = await hub.join();
  hub.advance({ minutes: 14 });
  await ok(meWith(tokens.accessToken));
  hub.advance({ minutes: 1 });
  await refused(meWith(tokens.accessToken), 401, "UNAUTHORIZED");
});

test("a refresh token stays good until its successor is used", async () => {
  const { refreshToken: first } = (await hub.join()).tokens;
  const lostReply = await ok(refresh(first));
  const second = await ok(refresh(first));
  await ok(refresh(second.refreshToken));
  await refused(refresh(first), 401, "UNAUTHORIZED");
  await refused(refresh(lostReply.refreshToken), 401, "UNAUTHORIZED");
});

test("signing out ends that session and its socket, and no other", async () => {
  const phone = await hub.join();
  const tablet = await hub.signIn(phone.identifier);
  const closed = once((await phone.listen()).socket, "close");
  await ok(phone.post("/auth/sign-out"));
  await refused(phone.get("/me"), 401, "UNAUTHORIZED");
  assert.equal((await closed)[0], 4401);
  await ok(tablet.get("/me"));
});

test("a socket with no valid token gets nothing and is closed", async () => {
  for (const greeting of ['{"type":"auth","token":"made-up"}', "not json"]) {
    const socket = new WebSocket(`${hub.url.replace("http", "ws")}/ws`);
    const received = [];
    socket.on("open", () => socket.send(greeting)).on("message", (message) => received.push(message));
    assert.deepEqual([(await once(socket, "close"))[0], received], [4401, []]);
  }
});

test("a member is at least 13, and an edit changes only what it names", async () => {
  hub.setTime("2027-06-01T06:00:00Z");
  const caller = await hub.signIn({ email: "young@example.org" });
  const { fields } = await refused(
    caller.post("/me", { name: "Veer", city: "Pune", dob: "2014-06-02" }),
    400,
    "VALIDATION_FAILED",
  );
  assert.deepEqual(fields, { dob: "The minimum age is 13." });
  await ok(caller.post("/me", { name: "Veer", city: "Pune", dob: "2014-06-01" }));
  await ok(caller.patch("/me", {}));
  const me = await ok(caller.patch("/me", { city: "bombay", role: "admin", points: 999 }));
  assert.deepEqual([me.name, me.city, me.role, me.points], ["Veer", "Mumbai", "member", 50]);
});
