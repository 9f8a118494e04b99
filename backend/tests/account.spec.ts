import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { getTableName, sql } from "drizzle-orm";
import { uploadIdOf } from "../src/services/media/media-urls";
import { UPLOAD_COLUMNS } from "../src/services/media/unused-uploads.service";
import { ok, refused } from "./support/api";
import { approvedProfile, candidate } from "./support/matrimonial";
import { addProducts, openPaidStore } from "./support/stores";
import { useServer } from "./support/use-server";
import { LISTING, VIHAAR } from "./support/world";

const hub = await useServer({ COMMUNITY_CONTACT: "office@example.org" });
hub.setTime("2030-03-10T06:00:00Z");
const admin = await hub.admin();

const rowsOf = async (query) => (await hub.ctx.db.execute(query)).rows;
const storedFiles = async () => (await readdir(join(hub.dataDir, "media"), { recursive: true })).join();
const withKey = () => ({ "idempotency-key": randomUUID() });

async function tablesMatching(pattern) {
  const tables = await rowsOf(sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`);
  const matching = [];
  for (const { name } of tables) {
    const rows = await rowsOf(sql`select from ${sql.identifier(name)} as t where t::text ~* ${pattern} limit 1`);
    if (rows.length > 0) matching.push(name);
  }
  return matching;
}

async function setIdentifier(member, to, headers?) {
  await ok(member.post("/me/identifiers/request-code", to));
  return member.post("/me/identifiers", { ...to, code: "000000" }, headers);
}

test("the pages are open, and an admin replaces and restores them", async () => {
  const read = async (query) => (await ok(hub.guest.get(`/community/pages?${query}`))).body;
  assert.equal(await read("page=contact"), "office@example.org");
  assert.match(await read("page=privacy&language=gu"), /અમારી પાસે/);
  await ok(admin.put("/admin/community/pages?page=privacy&language=hi", { body: "हमारी सूचना" }));
  assert.equal(await read("page=privacy&language=gu"), "हमारी सूचना");
  await ok(admin.delete("/admin/community/pages?page=privacy&language=hi"));
  assert.match(await read("page=privacy"), /What we hold/);
});

test("a member adds a phone and changes it, keeping the account", async () => {
  const member = await hub.join();
  await ok(setIdentifier(member, { phone: "98290 40001" }));
  // Trying the new number at sign-in leaves an account without a profile.
  await hub.signIn({ phone: "98290 40002" });
  const key = withKey();
  const changed = await ok(setIdentifier(member, { phone: "98290 40002" }, key));
  assert.deepEqual([changed.phone, changed.email, changed.points], ["+919829040002", member.identifier.email, 50]);
  assert.deepEqual(await ok(member.post("/me/identifiers", { phone: "98290 40002", code: "000000" }, key)), changed);
  assert.equal((await hub.signIn({ phone: "98290 40002" })).member.id, member.id);
  assert.equal((await hub.signIn({ phone: "98290 40001" })).member, null);
});

test("that an identifier has an account is told only after its own code", async () => {
  const [member, other] = await Promise.all([hub.join(), hub.join()]);
  const claim = (code) => member.post("/me/identifiers", { ...other.identifier, code }, withKey());
  await ok(hub.guest.post("/auth/request-code", other.identifier));
  await refused(claim("000000"), 400, "CODE_INVALID");
  await ok(member.post("/me/identifiers/request-code", other.identifier));
  for (let tries = 0; tries < 5; tries++) await refused(claim("111111"), 400, "CODE_INVALID");
  await refused(claim("000000"), 400, "CODE_INVALID");
  await refused(setIdentifier(member, other.identifier), 409, "IDENTIFIER_TAKEN");
});

test("an admin moves an account, which ends its sessions and is audited", async () => {
  const { owner, store } = await openPaidStore(hub);
  const move = (to) => admin.post(`/admin/members/${owner.id}/move`, { ...to, reason: "Lost the phone" });
  await refused(move(admin.identifier), 409, "IDENTIFIER_TAKEN");
  await ok(move({ phone: "98290 40003" }));
  await refused(owner.get("/me"), 401, "UNAUTHORIZED");
  const moved = await hub.signIn({ phone: "98290 40003" });
  assert.deepEqual([moved.member.card, moved.member.points, moved.member.email], [owner.member.card, 150, null]);
  assert.equal((await ok(moved.get("/me/store"))).id, store.id);
  assert.equal((await ok(admin.get("/admin/audit"))).items[0].action, "account.moved");
});

test("the last admin cannot be deleted, and joining again earns no second award", async () => {
  await refused(admin.delete("/me"), 409, "LAST_ADMIN");
  const member = await hub.join();
  await ok(member.delete("/me", withKey()));
  const again = await hub.join(member.identifier);
  assert.notEqual(again.id, member.id);
  assert.equal(again.member.points, 0);
});

test("removePosts takes posts and comments too", async () => {
  const member = await hub.join();
  const own = await ok(member.post("/posts", { body: "Mine" }));
  const theirs = await ok(admin.post("/posts", { body: "Theirs" }));
  await ok(member.post(`/posts/${theirs.id}/comments`, { body: "Mine too" }));
  await ok(member.delete("/me?removePosts=true"));
  await refused(admin.get(`/posts/${own.id}`), 404, "NOT_FOUND");
  assert.equal((await ok(admin.get(`/posts/${theirs.id}`))).commentCount, 0);
});

test("an upload that no record uses goes after 30 days", async () => {
  const member = await hub.join();
  const [loose, replaced, used] = await Promise.all([1, 2, 3].map(() => member.upload("avatar")));
  for (const photoUrl of [replaced, used]) await ok(member.patch("/me", { photoUrl }));
  async function statusesAfter(days) {
    hub.advance({ days });
    await hub.runJob("purge-deleted-data");
    return Promise.all([loose, replaced, used].map(async (url) => (await hub.guest.get(url)).status));
  }
  assert.deepEqual(await statusesAfter(29), [200, 200, 200]);
  assert.deepEqual(await statusesAfter(1), [404, 404, 200]);
});

test("the clean-up knows every column that holds uploads", async () => {
  const columns = await rowsOf(sql`select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name ~ '(photo|image|logo|proof|upload)_ids?$'`);
  assert.deepEqual(
    columns.map(({ name }) => name).sort(),
    UPLOAD_COLUMNS.map(({ table }) => getTableName(table)).sort(),
  );
});

const NAME = "Zorawar Quillfeather";
const PHONE = "9829055555";
const TRACES = `zorawar|quillfeather|${PHONE}|1961-07-19`;

/** Puts their name wherever a member or an admin can type it, and returns what they leave behind. */
async function useEveryFeature(member) {
  const files = [];
  const upload = async (purpose) => files[files.push(await member.upload(purpose)) - 1];
  const write = (path, body?) => ok(member.post(path, body, withKey()));
  const asAdmin = (path, body?) => ok(admin.post(`/admin${path}`, body, withKey()));

  await ok(setIdentifier(member, { email: "zorawar@example.org" }, withKey()));
  await ok(member.patch("/me", { photoUrl: await upload("avatar") }, withKey()));
  await upload("post");
  await write("/device-tokens", { token: "zorawar-phone", platform: "android" });
  await ok(member.put("/me/notification-settings", { vihaar: true }));
  await write(`/vihaar/${(await asAdmin("/vihaar", VIHAAR)).id}/follow`);

  const post = await write("/posts", { body: "Kept words", imageUrls: [await upload("post")] });
  const other = await candidate(hub, admin, { gender: "male" });
  const othersPost = await ok(other.post("/posts", { body: "Hello" }));
  await write(`/posts/${othersPost.id}/like`);
  await write(`/posts/${othersPost.id}/comments`, { body: "Kept comment" });
  await write("/reports", { targetType: "post", targetId: othersPost.id, reason: `Reported by ${NAME}` });
  await ok(other.post("/reports", { targetType: "post", targetId: post.id, reason: `${NAME} is rude` }));
  await write("/blocks", { memberId: (await hub.join()).id });

  const storeFields = { name: `${NAME} Foods`, description: NAME, phone: PHONE, logoUrl: await upload("logo") };
  const { store } = await openPaidStore(hub, { owner: member, ...storeFields });
  const product = await write(`/stores/${store.id}/products`, {
    name: "Zorawar khakhra",
    priceMinor: 100,
    imageUrls: [await upload("product")],
  });
  await asAdmin(`/stores/${store.id}/suspend`, { reason: `Ask ${NAME}` });
  await asAdmin(`/stores/${store.id}/restore`);

  const details = { ...LISTING, phone: PHONE, description: NAME, proofUrl: await upload("proof") };
  const listing = await ok(member.put("/me/professional", details));
  await asAdmin(`/professionals/${listing.id}/reject`, { reason: `Not the proof of ${NAME}` });
  await asAdmin(`/professionals/${(await ok(member.put("/me/professional", details))).id}/verify`);

  const profile = { dob: "1961-07-19", about: NAME, contactPhone: PHONE, photoUrls: [await upload("matrimonial")] };
  const profileId = await approvedProfile(admin, member, profile);
  const interest = await write("/matrimonial/interests", { toProfileId: other.profileId });
  await ok(other.post(`/matrimonial/interests/${interest.id}/accept`, undefined, withKey()));

  await asAdmin(`/members/${member.id}/points`, { delta: 5, note: `Thanks, ${NAME}` });
  await asAdmin(`/members/${member.id}/role`, { role: "admin" });
  const pictures = [await member.upload("benefit"), await member.upload("quote")];
  const benefit = await write("/admin/benefits", { title: "Book", pointsCost: 10, stock: 5, imageUrl: pictures[0] });
  await write(`/quotes/${(await write("/admin/quotes", { text: "Be humble", imageUrl: pictures[1] })).id}/favourite`);
  await ok(admin.post("/redemptions/use", { code: (await write("/redemptions", { benefitId: benefit.id })).code }));
  await write("/redemptions", { benefitId: benefit.id });
  await asAdmin(`/members/${member.id}/card`, { validUntil: "2020-01-01" });
  await write("/me/card/renewal");

  const pages = [`/stores/${store.id}`, `/products/${product.id}`, `/professionals/${listing.id}`];
  return { files, pictures, post, benefit, other, pages: [...pages, `/matrimonial/profiles/${profileId}`] };
}

test("a member who used every feature is hidden at once, and in 30 days is found only in payment records", async () => {
  const member = await hub.join({ phone: PHONE, name: NAME, dob: "1961-07-19" });
  const { files, pictures, post, benefit, other, pages } = await useEveryFeature(member);
  for (const page of pages) await ok(other.get(page));

  const held = await ok(member.get("/me/export"));
  const emptyParts = Object.keys(held).filter((part) => held[part].length === 0);
  assert.deepEqual(emptyParts, ["storeVisits", "interestsReceived"]);
  assert.deepEqual([held.profile.name, held.files.length], [NAME, files.length + pictures.length]);
  assert.ok(!JSON.stringify(held).includes(other.id));
  assert.equal((await ok(member.get("/me/deletion-losses"))).unusedCodes, 1);

  await ok(member.delete("/me", withKey()));
  await refused(member.get("/me"), 401, "UNAUTHORIZED");
  for (const page of pages) await refused(other.get(page), 404, "NOT_FOUND");
  for (const list of ["/posts", "/stores", "/market/search?q=zorawar", "/professionals", "/matrimonial/interests"])
    assert.doesNotMatch(JSON.stringify(await ok(other.get(list))), new RegExp(TRACES, "i"), list);
  const { author, body, imageUrls } = await ok(other.get(`/posts/${post.id}`));
  assert.deepEqual([author.name, author.photoUrl, body, imageUrls], ["Deleted member", null, "Kept words", []]);
  assert.equal((await ok(admin.get(`/admin/benefits/${benefit.id}`))).stock, 4);

  await addProducts(await openPaidStore(hub), 1);
  hub.advance({ days: 30 });
  for (const job of ["purge-deleted-data", "clear-expired-rows"]) await hub.runJob(job);
  assert.deepEqual(await tablesMatching(TRACES), ["receipts"]);
  const fileIds = files.map(uploadIdOf).join("|");
  assert.deepEqual(await tablesMatching(fileIds), []);
  assert.doesNotMatch(await storedFiles(), new RegExp(fileIds));
  for (const url of pictures) await ok(hub.guest.get(url));
  assert.equal((await ok(other.get("/market/search?q=khakhrs"))).items.length, 1, "Typos are still corrected");
  for (const queue of ["reports", "payments", "audit", "cards/renewals"]) await ok(admin.get(`/admin/${queue}`));
});
