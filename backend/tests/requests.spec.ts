import assert from "node:assert/strict";
import { request } from "node:http";
import { test } from "node:test";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { ROUTES } from "../src/routes";
import { fileForm, ok, photo, refused } from "./support/api";
import { useServer } from "./support/use-server";

const hub = await useServer();
const member = await hub.join({ name: "Asha" });
const upload = (bytes, purpose = "post") => member.post("/media", fileForm(bytes, { purpose }, "photo.jpg"));

test("bad input gets a clear error and changes nothing", async () => {
  const fieldsOf = async (reply) => (await refused(reply, 400, "VALIDATION_FAILED")).fields;
  assert.deepEqual(await fieldsOf(member.patch("/me", '{"name": ')), { body: "The body is not valid JSON." });
  assert.deepEqual(await fieldsOf(member.patch("/me", { name: "As\0ha" })), { name: "This is not valid." });
  assert.deepEqual(await fieldsOf(member.patch("/me", { name: "   ", dob: "1990-02-30" })), {
    name: "Please fill this in.",
    dob: "Enter a real date.",
  });
  assert.deepEqual(await fieldsOf(member.get("/me/notifications?cursor=nonsense")), { cursor: "This is not valid." });
  assert.deepEqual(await fieldsOf(member.get("/me/notifications?limit=99999999999")), { limit: "Enter 100 or less." });
  assert.deepEqual(await fieldsOf(member.post("/me/notifications/read", { upToId: "7" })), {
    upToId: "This is not valid.",
  });
  await refused(member.patch("/me", { name: "x".repeat(101 * 1024) }), 413, "TOO_LARGE");
  await refused(member.get("/no-such-route"), 404, "NOT_FOUND");
  assert.equal((await ok(member.get("/me"))).name, "Asha");
});

test("text is stored as NFC, and limits count code points", async () => {
  const caller = await hub.join();
  assert.equal((await ok(caller.patch("/me", { name: "Rene\u0301" }))).name, "Ren\u00e9");
  await ok(caller.patch("/me", { name: "🙏".repeat(80) }));
  await refused(caller.patch("/me", { name: "🙏".repeat(81) }), 400, "VALIDATION_FAILED");
});

test("a repeated Idempotency-Key gives the first reply and does nothing more", async () => {
  const caller = await hub.signIn({ email: "repeat@example.org" });
  const headers = { "idempotency-key": "first-try" };
  const profile = { name: "Mira", city: "Surat", dob: "1985-01-01" };
  await refused(caller.post("/me", { ...profile, dob: "2025-01-01" }, headers), 400, "VALIDATION_FAILED");

  const [first, ...repeats] = await Promise.all([1, 2, 3, 4].map(() => ok(caller.post("/me", profile, headers))));
  for (const repeat of repeats) assert.deepEqual(repeat, first);
  await refused(caller.post("/me", { ...profile, name: "Other" }, headers), 409, "IDEMPOTENCY_KEY_REUSED");
  assert.equal((await ok(member.patch("/me", {}, headers))).name, "Asha");
});

test("an image is judged by its content, and gets a thumbnail", async () => {
  const { url, thumbUrl } = await ok(
    upload(
      await sharp(await photo(3200, 800))
        .png()
        .toBuffer(),
    ),
  );
  const describe = async (path) =>
    sharp(await ok(hub.guest.get(path)))
      .metadata()
      .then(({ format, width, height }) => [format, width, height]);
  assert.deepEqual(
    [await describe(url), await describe(thumbUrl)],
    [
      ["jpeg", 1600, 400],
      ["jpeg", 400, 100],
    ],
  );

  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cutShort = (await photo(900, 900)).subarray(0, 400);
  for (const bytes of ["plain text", "", svg, "%PDF-1.7", cutShort])
    await refused(upload(bytes), 415, "UNSUPPORTED_FILE");
});

test("a file over 10 MB or 100 megapixels is refused", async () => {
  const paddedTo = async (size) => Buffer.concat([await photo()], size);
  await ok(upload(await paddedTo(10 * 1024 * 1024)));
  await refused(upload(await paddedTo(10 * 1024 * 1024 + 1)), 413, "TOO_LARGE");

  const huge = await sharp(await photo())
    .png()
    .toBuffer();
  huge.writeUInt32BE(10_001, 16);
  huge.writeUInt32BE(10_000, 20);
  huge.writeUInt32BE(crc32(huge.subarray(12, 29)), 29);
  assert.match((await refused(upload(huge), 413, "TOO_LARGE")).message, /100 megapixels/);
});

test("a record takes only its author's upload, made for that purpose", async () => {
  const stranger = await hub.join();
  for (const photoUrl of [await stranger.upload("avatar"), await member.upload("post"), "https://example.org/me.jpg"]) {
    assert.ok((await refused(member.patch("/me", { photoUrl }), 400, "VALIDATION_FAILED")).fields.photoUrl);
  }
  const own = await member.upload("avatar");
  assert.equal((await ok(member.patch("/me", { photoUrl: hub.url + own }))).photoUrl, own);
  assert.equal((await ok(member.patch("/me", { photoUrl: null }))).photoUrl, null);
});

test("a private file needs its signature, which soon expires", async () => {
  const url = await member.upload("proof", "%PDF-1.7 a certificate");
  assert.equal(String(await ok(hub.guest.get(url))), "%PDF-1.7 a certificate");
  const [path] = url.split("?");
  for (const guess of [path, path.replace("private/", ""), url.replace("expires=", "expires=9")])
    await refused(hub.guest.get(guess), 404, "NOT_FOUND");
  hub.advance({ minutes: 20 });
  await refused(hub.guest.get(url), 404, "NOT_FOUND");
});

test("the fixed code cannot be reached through a proxy, a tunnel or another site", async () => {
  const statusWith = (headers) =>
    new Promise((resolve) =>
      request(`${hub.url}/health`, { headers }, (reply) => resolve(reply.resume().statusCode)).end(),
    );
  assert.equal(await statusWith({ origin: "http://localhost:8081" }), 200);
  for (const headers of [
    { "x-forwarded-for": "203.0.113.9" },
    { host: "tunnel.example.org" },
    { origin: "https://example.org" },
  ])
    assert.equal(await statusWith(headers), 403);
});

test("the API reference lists every route", async () => {
  const { paths } = await ok(hub.guest.get("/openapi.json"));
  assert.equal(Object.values(paths).flatMap(Object.keys).length, ROUTES.length);
  assert.deepEqual(paths["/me"].post.requestBody.content["application/json"].schema.required, ["name", "city", "dob"]);
});
