import assert from "node:assert/strict";
import { test } from "node:test";
import { ok, refused } from "./support/api";
import { approvedProfile, candidate, profileDetails } from "./support/matrimonial";
import { useServer } from "./support/use-server";

const hub = await useServer();
hub.setTime("2030-03-10T06:00:00Z");
const admin = await hub.admin();

const woman = (changes = {}) => candidate(hub, admin, changes);
const man = (changes = {}) => candidate(hub, admin, { gender: "male", contactPhone: "98290 22222", ...changes });
const save = (member, changes = {}) => member.put("/me/matrimonial", profileDetails(changes));
const open = (viewer, other) => viewer.get(`/matrimonial/profiles/${other.profileId}`);
const send = (from, to) => from.post("/matrimonial/interests", { toProfileId: to.profileId });
const idsAt = async (member, path) => (await ok(member.get(path))).items.map(({ id }) => id);

test("acceptance check 9: age 17 is refused, and the 18th birthday counts", async () => {
  const member = await hub.join();
  const { fields } = await refused(save(member, { dob: "2012-03-11" }), 400, "VALIDATION_FAILED");
  assert.deepEqual(fields, { dob: "The minimum age is 18." });
  await refused(member.get("/me/matrimonial"), 404, "NOT_FOUND");
  const { age, status } = await ok(save(member, { dob: "2012-03-10" }));
  assert.deepEqual([age, status], [18, "pending"]);
  await refused(save(await hub.join({ dob: "2014-01-01" })), 403, "ADULTS_ONLY");
});

test("only a change of gender, date of birth, photos or about needs a new approval", async () => {
  const member = await hub.join();
  const photoUrls = [await member.upload("matrimonial")];
  await approvedProfile(admin, member, { photoUrls });
  hub.advance({ minutes: 60 });
  assert.equal((await ok(save(member, { photoUrls, occupation: "Teacher", city: "Surat" }))).status, "approved");
  for (const change of [{ gender: "male" }, { dob: "1997-01-01" }, { photoUrls: [] }, { about: "New words" }]) {
    await approvedProfile(admin, member, { photoUrls });
    assert.equal((await ok(save(member, { photoUrls, ...change }))).status, "pending", JSON.stringify(change));
  }
});

test("a rejection carries its reason, unhiding restores the status, and an edit resubmits", async () => {
  const member = await hub.join();
  const { id } = await ok(save(member));
  const setHidden = async (hidden) => (await ok(member.patch("/me/matrimonial", { hidden }))).status;
  await ok(admin.post(`/admin/matrimonial/${id}/reject`, { reason: "Add a photo" }));
  assert.equal((await ok(member.get("/me/matrimonial"))).rejectReason, "Add a photo");
  assert.deepEqual([await setHidden(true), await setHidden(false)], ["hidden", "rejected"]);
  await approvedProfile(admin, member);
  assert.deepEqual([await setHidden(true), await setHidden(false)], ["hidden", "approved"]);
  await setHidden(true);
  await ok(save(member, { about: "Changed while hidden" }));
  assert.equal(await setHidden(false), "pending");
  assert.ok((await idsAt(admin, "/admin/matrimonial?limit=100")).includes(id));
});

test("a profile that changed since the admin opened it is not approved", async () => {
  const member = await hub.join();
  const { id, updatedAt } = await ok(save(member));
  const changed = await ok(save(member, { about: "Something else" }));
  await refused(admin.post(`/admin/matrimonial/${id}/approve`, { updatedAt }), 409, "CHANGED_MEANWHILE");
  const approved = await ok(admin.post(`/admin/matrimonial/${id}/approve`, { updatedAt: changed.updatedAt }));
  assert.equal(approved.status, "approved");
});

test("one rule decides the list, a profile by id and an interest", async () => {
  const city = "Ruleville";
  const [viewer, seen, sameGender, pending, hidden, blocker, suspended, minor] = await Promise.all([
    man({ city }),
    woman({ city }),
    man({ city }),
    ...Array.from({ length: 5 }, () => woman({ city })),
  ]);
  await ok(save(pending, { city, about: "Edited" }));
  await ok(hidden.patch("/me/matrimonial", { hidden: true }));
  await ok(blocker.post("/blocks", { profileId: viewer.profileId }));
  await ok(admin.post(`/admin/members/${suspended.id}/suspend`, { reason: "Spam" }));
  await ok(minor.patch("/me", { dob: "2015-01-01" }));

  assert.deepEqual(await idsAt(viewer, "/matrimonial/profiles?city=+ruleVILLE"), [seen.profileId]);
  for (const other of [viewer, sameGender, pending, hidden, blocker, suspended, minor]) {
    await refused(open(viewer, other), 404, "NOT_FOUND");
    await refused(send(viewer, other), 404, "NOT_FOUND");
  }
  await refused(open(blocker, viewer), 404, "NOT_FOUND");
  await refused(open(minor, viewer), 403, "ADULTS_ONLY");
  for (const outsider of [pending, hidden, admin])
    for (const attempt of [outsider.get("/matrimonial/profiles"), open(outsider, viewer), send(outsider, viewer)])
      await refused(attempt, 403, "FORBIDDEN");
});

test("filters by age and education, and pages", async () => {
  const city = "Filterpur";
  const viewer = await man();
  const just25 = await woman({ city, dob: "2005-03-10", education: "B.Com, CA" });
  const still24 = await woman({ city, dob: "2005-03-11", education: "BCA" });
  const just26 = await woman({ city, dob: "2004-03-10", education: "MBA" });
  const find = (filters) => idsAt(viewer, `/matrimonial/profiles?city=${city}&${filters}`);
  assert.deepEqual(await find("minAge=25&maxAge=25"), [just25.profileId]);
  assert.deepEqual(await find("maxAge=24"), [still24.profileId]);
  assert.deepEqual(await find("education=ca"), [just25.profileId]);
  assert.deepEqual(await find("education=bcom"), [just25.profileId]);
  assert.deepEqual(await find("education=%25"), []);
  assert.deepEqual(await find("minAge=26"), [just26.profileId]);
  const { nextCursor } = await ok(viewer.get(`/matrimonial/profiles?city=${city}&limit=2`));
  assert.deepEqual(await find(`cursor=${nextCursor}`), [just25.profileId]);
});

test("acceptance check 8: phones show only after acceptance, a block takes them away, and nobody is named", async () => {
  const [a, b] = await Promise.all([man(), woman()]);
  await ok(b.patch("/me", { name: "Hidden Name" }));
  const { next, events } = await a.listen();
  const allSeenBy = async (viewer, other) => {
    const paths = ["/matrimonial/profiles?limit=100", "/matrimonial/interests", "/me/notifications", "/blocks"];
    const replies = await Promise.all([...paths.map((path) => viewer.get(path)), open(viewer, other)]);
    return JSON.stringify(replies.map(({ body }) => body));
  };

  const interest = await ok(send(a, b));
  assert.doesNotMatch(JSON.stringify(interest) + (await allSeenBy(a, b)) + (await allSeenBy(b, a)), /contactPhone|dob/);
  assert.deepEqual(await idsAt(b, "/matrimonial/interests?direction=received"), [interest.id]);
  assert.deepEqual(await idsAt(b, "/matrimonial/interests?direction=sent"), []);
  await refused(a.post(`/matrimonial/interests/${interest.id}/accept`), 403, "FORBIDDEN");
  await ok(b.post(`/matrimonial/interests/${interest.id}/accept`));
  await refused(b.post(`/matrimonial/interests/${interest.id}/decline`), 409, "INTEREST_ANSWERED");
  assert.deepEqual((await next("interest.accepted")).data, { id: interest.id, profileId: b.profileId });
  assert.equal((await ok(open(a, b))).contactPhone, "+919829011111");
  assert.equal((await ok(open(b, a))).contactPhone, "+919829022222");
  assert.equal((await ok(open(await man(), b))).contactPhone, undefined);

  const whileAccepted = await allSeenBy(a, b);
  await ok(a.post("/reports", { targetType: "matri_profile", targetId: b.profileId, reason: "Untrue" }));
  await ok(a.post("/blocks", { profileId: b.profileId }));
  const afterBlock = (await allSeenBy(a, b)) + JSON.stringify([events, await ok(a.get("/me/export"))]);
  assert.doesNotMatch(afterBlock, /9829011111/);
  assert.doesNotMatch(await allSeenBy(b, a), /9829022222/);
  assert.doesNotMatch(whileAccepted + afterBlock, new RegExp(`${b.id}|Hidden Name`));
});

test("photos are private, and their links expire", async () => {
  const [viewer, owner] = await Promise.all([man(), hub.join()]);
  const profileId = await approvedProfile(admin, owner, { photoUrls: [await owner.upload("matrimonial")] });
  const { photoUrls, thumbUrl } = await ok(open(viewer, { profileId }));
  await ok(hub.guest.get(thumbUrl));
  await refused(hub.guest.get(photoUrls[0].split("?")[0]), 404, "NOT_FOUND");
  await refused(save(viewer, { photoUrls }), 400, "VALIDATION_FAILED");
  hub.advance({ minutes: 21 });
  await refused(hub.guest.get(photoUrls[0]), 404, "NOT_FOUND");
});

test("a pair has one interest, whichever side sends", async () => {
  const [a, b] = await Promise.all([man(), woman()]);
  const replies = await Promise.all([send(a, b), send(b, a), send(a, b), send(b, a)]);
  assert.deepEqual(replies.map(({ body }) => body.error ?? "sent").sort(), [
    ...Array(3).fill("INTEREST_EXISTS"),
    "sent",
  ]);
});

test("a new profile keeps a decline, and inherits no acceptance", async () => {
  const [a, decliner, accepter] = await Promise.all([man(), woman(), woman()]);
  await ok(decliner.post(`/matrimonial/interests/${(await ok(send(a, decliner))).id}/decline`));
  await ok(accepter.post(`/matrimonial/interests/${(await ok(send(a, accepter))).id}/accept`));
  await ok(a.delete("/me/matrimonial"));
  a.profileId = await approvedProfile(admin, a, { gender: "male" });
  await refused(send(a, decliner), 409, "INTEREST_EXISTS");
  assert.equal((await ok(open(accepter, a))).contactPhone, undefined);
  assert.equal((await ok(send(a, accepter))).status, "sent");
});

test("20 interests a day, in parallel and across profiles, until midnight in India", async () => {
  const sender = await man();
  const others = await Promise.all(Array.from({ length: 23 }, () => woman()));
  hub.setTime("2030-03-11T18:29:00Z");
  await ok(sender.get("/me"));
  const replies = await Promise.all(others.map((other) => send(sender, other)));
  const left = others.filter((_, index) => replies[index].body.error === "INTEREST_LIMIT_REACHED");
  assert.equal(left.length, 3);
  assert.equal((await idsAt(sender, "/matrimonial/interests?limit=100")).length, 20);

  await ok(sender.delete("/me/matrimonial"));
  await approvedProfile(admin, sender, { gender: "male" });
  await refused(send(sender, left[0]), 409, "INTEREST_LIMIT_REACHED");
  hub.advance({ minutes: 1 });
  await ok(send(sender, left[0]));
});
