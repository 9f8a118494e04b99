import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { eq } from "drizzle-orm";
import { members } from "../src/db/schema/members.schema";
import { ok, refused } from "./support/api";
import { allItems, commentOn, feedHas, joinMany, publish } from "./support/feed";
import { useServer } from "./support/use-server";

const hub = await useServer();
hub.setTime("2030-03-10T06:00:00Z");

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const idsOf = (items) => items.map(({ id }) => id);

test("10 parallel posts all publish and earn 15, and the next day earns again", async () => {
  const member = await hub.join();
  const posts = await times(10, (index) => publish(member, `Post ${index}`));
  assert.deepEqual(idsOf(await allItems(member, "/posts")).sort(), idsOf(posts).sort());
  assert.equal(await member.points(), 65);
  hub.advance({ days: 1 });
  await publish(member);
  assert.equal(await member.points(), 70);
});

test("posting and deleting 5 times earns 15 in all", async () => {
  const member = await hub.join();
  for (let round = 0; round < 5; round++) await ok(member.delete(`/posts/${(await publish(member)).id}`));
  assert.equal(await member.points(), 65);
});

test("12 parallel comments all publish and earn 20, and deleting one frees no slot", async () => {
  const [author, member] = await joinMany(hub, 2);
  const post = await publish(author);
  const [first] = await times(12, () => commentOn(member, post));
  await refused(author.delete(`/comments/${first.id}`), 403, "FORBIDDEN");
  await times(3, () => member.delete(`/comments/${first.id}`));
  const last = await commentOn(member, post);
  const listed = await allItems(author, `/posts/${post.id}/comments`, 5);
  assert.deepEqual([new Set(idsOf(listed)).size, listed.at(-1).id], [12, last.id]);
  assert.equal((await ok(author.get(`/posts/${post.id}`))).commentCount, 12);
  assert.equal(await member.points(), 70);
});

test("parallel and repeated likes count once each", async () => {
  const fans = await joinMany(hub, 5);
  const path = `/posts/${(await publish(fans[0])).id}`;
  await times(15, (index) => ok(fans[index % 5].post(`${path}/like`)));
  await times(6, (index) => ok(fans[index % 2].delete(`${path}/like`)));
  const seen = await times(5, (index) => ok(fans[index].get(path)));
  assert.deepEqual(
    seen.map(({ liked }) => liked),
    [false, false, true, true, true],
  );
  assert.equal(seen[0].likeCount, 3);
});

test("paging has no repeats or gaps while others post and delete", async () => {
  const [reader, writer] = await joinMany(hub, 2);
  await times(25, () => publish(writer));
  const expected = idsOf(await allItems(reader, "/posts"));
  const first = await ok(reader.get("/posts"));
  await publish(writer);
  await ok(writer.delete(`/posts/${first.items.at(-1).id}`));
  const rest = await ok(reader.get(`/posts?limit=100&cursor=${first.nextCursor}`));
  assert.equal(first.items.length, 20);
  assert.deepEqual(idsOf([...first.items, ...rest.items]), expected);
});

test("long text, a fifth image and someone else's upload are refused by field", async () => {
  const [member, other] = await joinMany(hub, 2);
  const own = await times(5, () => member.upload("post"));
  const fieldsOf = async (path, body) => (await refused(member.post(path, body), 400, "VALIDATION_FAILED")).fields;
  assert.deepEqual(await fieldsOf("/posts", { body: "🙏".repeat(2001) }), { body: "Use at most 2000 characters." });
  assert.deepEqual(await fieldsOf("/posts", { body: "  " }), { body: "Please fill this in." });
  assert.deepEqual(await fieldsOf("/posts", { body: "Hi", imageUrls: own }), { imageUrls: "Choose at most 4." });
  assert.ok((await fieldsOf("/posts", { body: "Hi", imageUrls: [await other.upload("post")] })).imageUrls);
  assert.equal(await member.points(), 50);

  const post = await publish(member, "🙏".repeat(2000), own.slice(1));
  assert.deepEqual(post.imageUrls, own.slice(1));
  assert.ok((await fieldsOf(`/posts/${post.id}/comments`, { body: "x".repeat(501) })).body);
  await refused(other.delete(`/posts/${post.id}`), 403, "FORBIDDEN");
});

test("a retry with the same key posts once", async () => {
  const member = await hub.join();
  const key = { "Idempotency-Key": randomUUID() };
  const replies = await times(3, () => ok(member.post("/posts", { body: "Once" }, key)));
  assert.equal(new Set(idsOf(replies)).size, 1);
  assert.equal(await member.points(), 55);
});

test("a deleted author's post stays, without their name or photo", async () => {
  const [author, reader] = await joinMany(hub, 2);
  await ok(author.patch("/me", { photoUrl: await author.upload("avatar") }));
  const post = await publish(author);
  await hub.ctx.db.update(members).set({ deletedAt: hub.now() }).where(eq(members.id, author.id));
  const shown = await ok(reader.get(`/posts/${post.id}`));
  assert.deepEqual(shown.author, { id: author.id, name: "Deleted member", photoUrl: null, deleted: true });
});

test("a block works both ways, on posts, comments, links and live events, until it is undone", async () => {
  const [asha, ravi, host] = await joinMany(hub, 3);
  const common = await publish(host);
  const block = await ok(asha.post("/blocks", { memberId: ravi.id }));
  assert.deepEqual(await ok(asha.post("/blocks", { memberId: ravi.id })), block);

  for (const [viewer, other] of [
    [asha, ravi],
    [ravi, asha],
  ]) {
    const live = await viewer.listen();
    const post = await publish(other);
    const comment = await commentOn(other, common);
    const path = `/posts/${post.id}`;
    const later = await publish(host);
    assert.equal((await live.next("post.created")).data.id, later.id);
    live.socket.close();
    assert.equal(await feedHas(viewer, post), false);
    assert.ok(!idsOf(await allItems(viewer, `/posts/${common.id}/comments`)).includes(comment.id));
    await refused(viewer.get(path), 404, "NOT_FOUND");
    await refused(viewer.get(`${path}/comments`), 404, "NOT_FOUND");
    await refused(viewer.post(`${path}/like`), 404, "NOT_FOUND");
    await refused(viewer.post(`${path}/comments`, { body: "Hello" }), 404, "NOT_FOUND");
    assert.equal((await ok(other.get(path))).commentCount, 0);
  }

  assert.deepEqual(await allItems(ravi, "/blocks"), []);
  await refused(ravi.delete(`/blocks/${block.id}`), 404, "NOT_FOUND");
  await ok(asha.delete(`/blocks/${block.id}`));
  assert.equal(await feedHas(asha, await publish(ravi)), true);
  for (const body of [{}, { memberId: asha.id }, { memberId: ravi.id, profileId: ravi.id }])
    await refused(asha.post("/blocks", body), 400, "VALIDATION_FAILED");
});
