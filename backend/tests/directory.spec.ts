import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { readAnupurvi } from "@hub/contract/anupurvi";
import { eq } from "drizzle-orm";
import { members } from "../src/db/schema/members.schema";
import { deviceTokens } from "../src/db/schema/push.schema";
import { auditEntries } from "../src/db/schema/system.schema";
import { loadStarterContent } from "../src/services/dharma/starter-content.service";
import { ok, refused } from "./support/api";
import { LISTING, PDF, STHANAK, submitListing, VIHAAR } from "./support/directory";
import { useServer } from "./support/use-server";

const hub = await useServer();
const admin = await hub.admin();
const reader = await hub.join();

async function allOf(caller, path, limit = 100) {
  const items = [];
  let cursor = "";
  do {
    const page = await ok(caller.get(`${path}${path.includes("?") ? "&" : "?"}limit=${limit}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

const idsOf = async (caller, path, limit?) => (await allOf(caller, path, limit)).map(({ id }) => id);
const inbox = async (member) => (await allOf(member, "/me/notifications")).map(({ type }) => type);
const badFields = async (pending) => Object.keys((await refused(pending, 400, "VALIDATION_FAILED")).fields);

async function verifiedListing(details = {}) {
  const owner = await hub.join();
  const { id } = await submitListing(owner, details);
  return { owner, listing: await ok(admin.post(`/admin/professionals/${id}/verify`)) };
}

describe("professionals", () => {
  test("acceptance check 7: a listing shows only once it is verified", async () => {
    const owner = await hub.join({ name: "Dr. Asha Mehta" });
    await refused(owner.get("/me/professional"), 404, "NOT_FOUND");
    const { id, status } = await submitListing(owner);
    assert.equal(status, "pending");
    assert.ok(!(await idsOf(reader, "/professionals")).includes(id));
    await refused(reader.get(`/professionals/${id}`), 404, "NOT_FOUND");
    await refused(owner.post(`/admin/professionals/${id}/verify`), 403, "FORBIDDEN");
    assert.ok((await idsOf(admin, "/admin/professionals")).includes(id));

    await ok(admin.post(`/admin/professionals/${id}/verify`));
    await ok(admin.post(`/admin/professionals/${id}/verify`));
    const shown = {
      ...LISTING,
      id,
      name: "Dr. Asha Mehta",
      photoUrl: null,
      phone: "+919876543210",
      status: "verified",
    };
    assert.deepEqual((await allOf(reader, "/professionals"))[0], shown);
    assert.deepEqual(await ok(reader.get(`/professionals/${id}`)), shown);
    assert.deepEqual(await inbox(owner), ["professional.verified"]);
  });

  test("a stranger cannot fetch a proof, or claim it as their own", async () => {
    const { owner, listing } = await verifiedListing();
    const { proofUrl } = await ok(owner.get("/me/professional"));
    assert.deepEqual(await ok(owner.get(proofUrl)), PDF);
    assert.deepEqual(await ok(admin.get(listing.proofUrl)), PDF);

    const [unsigned] = proofUrl.split("?");
    for (const path of [unsigned, unsigned.replace("private/", "")]) assert.equal((await reader.get(path)).status, 404);
    assert.doesNotMatch(JSON.stringify(await allOf(reader, "/professionals")), /proof|private/);
    await refused(reader.get(`/admin/professionals/${listing.id}`), 403, "FORBIDDEN");
    assert.deepEqual(await badFields(reader.put("/me/professional", { ...LISTING, proofUrl })), ["proofUrl"]);
  });

  test("only a new profession or registration number sends a listing back to pending", async () => {
    const { owner, listing } = await verifiedListing();
    const statusAfter = async (edit) => (await ok(owner.put("/me/professional", { ...listing, ...edit }))).status;
    assert.equal(await statusAfter({ city: "Ajmer", description: "Evenings only" }), "verified");
    assert.equal(await statusAfter({ regNo: "RMC-2" }), "pending");
    await ok(admin.post(`/admin/professionals/${listing.id}/verify`));
    assert.equal(await statusAfter({ regNo: "RMC-2", profession: "Dentist" }), "pending");
    assert.ok(!(await idsOf(reader, "/professionals")).includes(listing.id));
  });

  test("a rejected member sees the reason and can resubmit", async () => {
    const owner = await hub.join();
    const { id } = await submitListing(owner);
    assert.deepEqual(await badFields(admin.post(`/admin/professionals/${id}/reject`, {})), ["reason"]);
    await ok(admin.post(`/admin/professionals/${id}/reject`, { reason: "The proof is blurred" }));
    const rejected = await ok(owner.get("/me/professional"));
    assert.deepEqual([rejected.status, rejected.rejectReason], ["rejected", "The proof is blurred"]);
    const again = await submitListing(owner);
    assert.deepEqual([again.id, again.status, again.rejectReason], [id, "pending", null]);
  });

  test("a listing edited since the admin opened it is not verified, even within one millisecond", async () => {
    hub.setTime(hub.now());
    const owner = await hub.join();
    const seen = await submitListing(owner);
    const edited = await submitListing(owner, { regNo: "OTHER" });
    const verify = ({ updatedAt }) => admin.post(`/admin/professionals/${seen.id}/verify`, { updatedAt });
    await refused(verify(seen), 409, "CHANGED_MEANWHILE");
    assert.equal((await ok(verify(edited))).status, "verified");
  });

  test("parallel first submissions make one listing", async () => {
    const owner = await hub.join();
    const listings = await Promise.all([1, 2, 3].map(() => submitListing(owner)));
    assert.equal(new Set(listings.map(({ id }) => id)).size, 1);
  });

  test("filters ignore case and a city's other names, and a suspended member is hidden", async () => {
    const mumbai = await verifiedListing({ profession: "Notary", city: "Mumbai" });
    const pune = await verifiedListing({ profession: "notary", city: "Pune" });
    const found = (filters) => idsOf(reader, `/professionals?${filters}`, 1);
    assert.deepEqual(await found("profession=NOTARY&city="), [pune.listing.id, mumbai.listing.id]);
    assert.deepEqual(await found("city=%20bombay"), [mumbai.listing.id]);
    assert.deepEqual(await found("profession=notary&city=poona"), [pune.listing.id]);
    assert.deepEqual((await ok(reader.get("/professionals/professions"))).professions, ["Doctor", "Notary"]);

    await hub.ctx.db.update(members).set({ suspendedAt: hub.now() }).where(eq(members.id, pune.owner.id));
    assert.deepEqual(await found("profession=notary"), [mumbai.listing.id]);
  });
});

describe("admin editors", () => {
  const RECORDS = [
    ["/sthanaks", "sthanak", STHANAK, { name: "Renamed Bhavan" }],
    ["/vihaar", "vihaar", VIHAAR, { nextPlace: "Ajmer" }],
    [
      "/content",
      "content",
      { kind: "arti", title: "Test", body: "one\n\ntwo", language: "hi", sort: 7 },
      { title: "New" },
    ],
    ["/quotes", "quote", { text: "A test quote", source: "A test", language: "gu" }, { source: null }],
  ];

  for (const [path, thing, fields, change] of RECORDS) {
    test(`${path}: only admins add, edit and delete, and each is audited`, async () => {
      await refused(hub.guest.get(path), 401, "UNAUTHORIZED");
      await refused(reader.post(`/admin${path}`, fields), 403, "FORBIDDEN");
      const created = await ok(admin.post(`/admin${path}`, fields));
      assert.deepEqual(created, { ...created, ...fields });

      const own = `/admin${path}/${created.id}`;
      await refused(reader.patch(own, change), 403, "FORBIDDEN");
      await refused(reader.delete(own), 403, "FORBIDDEN");
      assert.deepEqual(await ok(admin.patch(own, {})), created);
      const edited = await ok(admin.patch(own, change));
      assert.deepEqual(edited, { ...created, ...change });
      assert.deepEqual(await ok(reader.get(`${path}/${created.id}`)), edited);
      assert.deepEqual((await allOf(reader, path))[0], edited);

      await ok(admin.delete(own));
      await refused(admin.delete(own), 404, "NOT_FOUND");
      await refused(admin.patch(own, change), 404, "NOT_FOUND");
      const entries = await hub.ctx.db
        .select()
        .from(auditEntries)
        .where(eq(auditEntries.targetId, created.id))
        .orderBy(auditEntries.seq);
      assert.deepEqual(
        entries.map(({ action }) => action),
        ["created", "updated", "updated", "deleted"].map((what) => `${thing}.${what}`),
      );
    });
  }

  test("a position out of range, or half of one, is a field error", async () => {
    const add = (edit) => admin.post("/admin/sthanaks", { ...STHANAK, ...edit });
    assert.deepEqual(await badFields(add({ lat: 90.1, lng: -181 })), ["lat", "lng"]);
    assert.deepEqual(await badFields(add({ lng: undefined })), ["lng"]);
    const { id } = await ok(add({}));
    assert.deepEqual(await badFields(admin.patch(`/admin/sthanaks/${id}`, { lat: null })), ["lat"]);
  });

  test("an end date before the start is a field error, in an edit of either too", async () => {
    assert.deepEqual(await badFields(admin.post("/admin/vihaar", { ...VIHAAR, toDate: "2027-01-04" })), ["toDate"]);
    const { id } = await ok(admin.post("/admin/vihaar", { ...VIHAAR, toDate: VIHAAR.fromDate }));
    assert.deepEqual(await badFields(admin.patch(`/admin/vihaar/${id}`, { fromDate: "2027-01-06" })), ["toDate"]);
  });
});

describe("vihaar", () => {
  test("acceptance check 12: a follower is told of a change, and nobody else", async () => {
    const { id } = await ok(admin.post("/admin/vihaar", VIHAAR));
    const [follower, away, stranger, former, muted] = await Promise.all([1, 2, 3, 4, 5].map(() => hub.join()));
    for (const member of [follower, follower, away, former, muted]) await ok(member.post(`/vihaar/${id}/follow`));
    await ok(former.delete(`/vihaar/${id}/follow`));
    await ok(muted.put("/me/notification-settings", { vihaar: false }));
    const [told, ...untold] = await Promise.all([follower, stranger, former, muted].map((member) => member.listen()));

    hub.advance({ minutes: 5 });
    await ok(admin.patch(`/admin/vihaar/${id}`, { currentPlace: "Ajmer" }));
    const changedAt = hub.now().toISOString();
    hub.advance({ minutes: 1 });
    await ok(admin.patch(`/admin/vihaar/${id}`, { currentPlace: "Ajmer" }));

    assert.deepEqual((await told.next("vihaar.updated")).data, {
      id,
      title: VIHAAR.title,
      currentPlace: "Ajmer",
      nextPlace: null,
    });
    const [first] = await allOf(follower, "/vihaar");
    assert.deepEqual([first.id, first.currentPlace, first.updatedAt, first.following], [id, "Ajmer", changedAt, true]);
    for (const member of [follower, away]) assert.deepEqual(await inbox(member), ["vihaar.updated"]);
    for (const member of [stranger, former, muted]) assert.deepEqual(await inbox(member), []);
    for (const { events } of untold) assert.deepEqual(events, [{ type: "ready" }]);
    assert.equal((await ok(stranger.get(`/vihaar/${id}`))).following, false);
  });

  test("pages through entries of one moment, and refuses to follow a missing one", async () => {
    for (let count = 0; count < 3; count++) await ok(admin.post("/admin/vihaar", VIHAAR));
    assert.deepEqual(await idsOf(reader, "/vihaar", 1), await idsOf(reader, "/vihaar"));
    await refused(reader.post(`/vihaar/${randomUUID()}/follow`), 404, "NOT_FOUND");
  });

  test("a device token follows its latest session and leaves with it", async () => {
    const [first, second] = [await hub.join(), await hub.join()];
    const register = (member, token) => ok(member.post("/device-tokens", { token, platform: "android" }));
    const stored = async () => (await hub.ctx.db.select().from(deviceTokens)).map((row) => [row.token, row.memberId]);
    await register(first, "old");
    await register(first, "new");
    assert.deepEqual(await stored(), [["new", first.id]]);
    await register(second, "new");
    await ok(first.delete("/device-tokens"));
    assert.deepEqual(await stored(), [["new", second.id]]);
    await ok(second.post("/auth/sign-out"));
    assert.deepEqual(await stored(), []);
  });
});

describe("dharma", () => {
  test("starter content has every kind in every language, in order", async () => {
    for (const language of ["en", "hi", "gu"]) {
      const items = await allOf(reader, `/content?language=${language}&brief=true`, 4);
      assert.deepEqual([...new Set(items.map(({ kind }) => kind))], ["knowledge", "path", "arti", "anupurvi"]);
      assert.ok(items.every((item) => item.language === language && !("body" in item)));
      assert.equal((await allOf(reader, `/quotes?language=${language}`)).filter(({ source }) => source).length, 4);
    }
    const [english, hindi, gujarati] = await allOf(reader, "/content?kind=path");
    assert.match(english.body, /^Namo arihantanam\.\nNamo siddhanam/);
    assert.match(hindi.body, /^नमो अरिहंताणं/);
    assert.match(gujarati.body, /^નમો અરિહંતાણં/);
    for (const { body } of await allOf(reader, "/content?language=en")) assert.match(body, /^[\w\s.,:;'()-]+$/);
  });

  test("the Anupurvi holds all 120 orderings as 20 tables", async () => {
    const [{ body }] = await allOf(reader, "/content?kind=anupurvi");
    const { tables } = readAnupurvi(body);
    assert.equal(tables.length, 20);
    assert.equal(new Set(tables.flat().filter((row) => new Set(row).size === 5)).size, 120);
    assert.deepEqual(tables[0], ["12345", "21345", "13245", "31245", "23145", "32145"]);
    assert.deepEqual(tables[19], ["34521", "43521", "35421", "53421", "45321", "54321"]);
    assert.deepEqual(readAnupurvi("Note\n२ १ ३ ४ ५"), { notes: "Note", tables: [["21345"]] });
  });

  test("starter content can be saved as it is, and a restart brings back nothing deleted", async () => {
    const items = await allOf(reader, "/content");
    for (const item of items) assert.deepEqual(await ok(admin.patch(`/admin/content/${item.id}`, item)), item);
    await ok(admin.delete(`/admin/content/${items[0].id}`));
    await loadStarterContent(hub.ctx);
    assert.deepEqual(await allOf(reader, "/content"), items.slice(1));
  });

  test("favourites are each member's own", async () => {
    const imageUrl = await admin.upload("quote");
    const quote = await ok(admin.post("/admin/quotes", { text: "With a picture", imageUrl }));
    for (let count = 0; count < 2; count++) await ok(reader.post(`/quotes/${quote.id}/favourite`));
    assert.deepEqual(await allOf(reader, "/quotes?favourites=true"), [{ ...quote, imageUrl, favourite: true }]);
    assert.deepEqual(await idsOf(admin, "/quotes?favourites=true"), []);
    await ok(reader.delete(`/quotes/${quote.id}/favourite`));
    assert.deepEqual(await idsOf(reader, "/quotes?favourites=true"), []);
    await refused(reader.post(`/quotes/${randomUUID()}/favourite`), 404, "NOT_FOUND");
  });
});
