import assert from "node:assert/strict";
import { test } from "node:test";
import { products } from "../src/db/schema/products.schema";
import { ok, refused } from "./support/api";
import { allItems, commentOn, feedHas, joinMany, publish, report } from "./support/feed";
import { openPaidStore } from "./support/stores";
import { useServer } from "./support/use-server";

const hub = await useServer();
const admin = await hub.admin();

const queued = async ({ id }) => (await allItems(admin, "/admin/reports", 2)).filter(({ targetId }) => targetId === id);
const remove = ({ id }, body?) => ok(admin.post(`/admin/reports/${id}/action`, body));

async function withProfile(gender) {
  const member = await hub.join({ name: `Private ${gender}` });
  const details = { dob: "1995-01-01", heightCm: 165, education: "B.Com", occupation: "Teacher", city: "Jaipur" };
  const contact = { sect: "Sthanakvasi", about: "About me", createdBy: "self", contactPhone: "98765 43210" };
  const profile = await ok(member.put("/me/matrimonial", { gender, ...details, ...contact }));
  await ok(admin.post(`/admin/matrimonial/${profile.id}/approve`));
  return { ...member, profile };
}

test("acceptance check 4: three members hide a post; one member, or dismissed reports, do not", async () => {
  const [author, ...others] = await joinMany(hub, 5);
  const post = await publish(author, "Miracle cure");
  await Promise.all([1, 2, 3].map(() => report(others[0], "post", post.id)));
  assert.deepEqual([await feedHas(admin, post), (await queued(post)).length], [true, 1]);

  await Promise.all(others.slice(1, 3).map((member) => report(member, "post", post.id, "Spam")));
  assert.equal(await feedHas(admin, post), false);
  const open = await queued(post);
  assert.deepEqual(
    open.map(({ reason }) => reason),
    ["Unkind", "Spam", "Spam"],
  );
  assert.deepEqual(open[0].content, { title: null, text: "Miracle cure", imageUrls: [], hidden: true });
  await refused(author.post(`/admin/reports/${open[0].id}/dismiss`), 403, "FORBIDDEN");

  await ok(admin.post(`/admin/reports/${open[0].id}/dismiss`));
  await refused(admin.post(`/admin/reports/${open[1].id}/action`), 409, "CHANGED_MEANWHILE");
  for (const member of others) await report(member, "post", post.id);
  assert.deepEqual([await feedHas(admin, post), (await queued(post)).length], [true, 1]);
});

test("an admin's removal takes a post's and a comment's points back, once", async () => {
  const [author, reporter] = await joinMany(hub, 2);
  const [post, host] = [await publish(author), await publish(reporter)];
  const comment = await commentOn(author, host);
  assert.equal(await author.points(), 57);
  const reports = [await report(reporter, "post", post.id), await report(reporter, "comment", comment.id)];
  await Promise.all([...reports, ...reports].map((one) => remove(one, { reason: "Insulting" })));

  assert.equal(await author.points(), 50);
  await refused(author.get(`/posts/${post.id}`), 404, "NOT_FOUND");
  assert.equal((await ok(author.get(`/posts/${host.id}`))).commentCount, 0);
  const inbox = await allItems(author, "/me/notifications");
  assert.deepEqual(inbox.map(({ type, data }) => `${type} ${data.reason}`).sort(), [
    "comment.removed Insulting",
    "post.removed Insulting",
  ]);
});

test("dismissing does not bring back a post that its author deleted", async () => {
  const [author, reporter] = await joinMany(hub, 2);
  const post = await publish(author);
  const { id } = await report(reporter, "post", post.id);
  await ok(author.delete(`/posts/${post.id}`));
  assert.equal((await queued(post))[0].content, null);
  await ok(admin.post(`/admin/reports/${id}/dismiss`));
  assert.equal(await feedHas(reporter, post), false);
});

test("the queue shows and takes down a matrimonial profile and a store", async () => {
  const [seeker, { profile }] = [await withProfile("male"), await withProfile("female")];
  const { owner, store } = await openPaidStore(hub);
  const reports = [await report(seeker, "matri_profile", profile.id), await report(seeker, "store", store.id)];
  assert.equal((await queued(profile))[0].content.text, "About me");
  assert.equal((await queued(store))[0].owner.id, owner.id);
  for (const one of reports) await remove(one);
  await refused(seeker.get(`/matrimonial/profiles/${profile.id}`), 404, "NOT_FOUND");
  assert.equal((await ok(owner.get("/me/store"))).status, "suspended");
});

test("the queue shows and takes down a product", async () => {
  const { store } = await openPaidStore(hub);
  const [product] = await hub.ctx.db
    .insert(products)
    .values({ storeId: store.id, name: "Leather belt", priceMinor: 50_000, createdAt: hub.now() })
    .returning();
  const reported = await report(await hub.join(), "product", product.id);
  assert.equal((await queued(product))[0].content.title, "Leather belt · ₹500 · Arihant Foods");
  await remove(reported);
  await refused(admin.get(`/products/${product.id}`), 404, "NOT_FOUND");
});

test("a block from a matrimonial profile never names the member, even beside a block of that member", async () => {
  const [seeker, other] = [await withProfile("male"), await withProfile("female")];
  const post = await publish(other);
  const byProfile = await ok(seeker.post("/blocks", { profileId: other.profile.id }));
  assert.doesNotMatch(JSON.stringify(byProfile), new RegExp(`${other.id}|Private`));

  const byMember = await ok(seeker.post("/blocks", { memberId: other.id }));
  assert.equal(byMember.profileId, null);
  assert.deepEqual(await ok(seeker.post("/blocks", { profileId: other.profile.id })), byProfile);
  assert.deepEqual(await allItems(seeker, "/blocks"), [byMember, byProfile]);
  await ok(seeker.delete(`/blocks/${byMember.id}`));
  assert.deepEqual([await allItems(seeker, "/blocks"), await feedHas(seeker, post)], [[byProfile], false]);
});

test("a suspension ends sessions and hides content until the member is restored", async () => {
  const [member, reader] = await joinMany(hub, 2);
  const [post, host] = [await publish(member), await publish(reader)];
  await commentOn(member, host);
  const shown = async () => [
    await feedHas(reader, post),
    (await allItems(reader, `/posts/${host.id}/comments`)).length,
  ];

  await refused(admin.post(`/admin/members/${member.id}/suspend`), 400, "VALIDATION_FAILED");
  await refused(admin.post(`/admin/members/${admin.id}/suspend`, { reason: "Oops" }), 409, "CANNOT_SUSPEND_SELF");
  await ok(admin.post(`/admin/members/${member.id}/suspend`, { reason: "Abuse" }));
  await refused(member.get("/me"), 401, "UNAUTHORIZED");
  await assert.rejects(hub.signIn(member.identifier), /ACCOUNT_SUSPENDED/);
  assert.deepEqual(await shown(), [false, 0]);

  await ok(admin.post(`/admin/members/${member.id}/restore`, { reason: "Apologised" }));
  await refused(member.get("/me"), 401, "UNAUTHORIZED");
  await hub.signIn(member.identifier);
  assert.deepEqual(await shown(), [true, 1]);
});
