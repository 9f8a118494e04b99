import { ok } from "./api";

export const publish = (member, body = "Jai Jinendra", imageUrls = []) =>
  ok(member.post("/posts", { body, imageUrls }));

export const commentOn = (member, post, body = "Well said") => ok(member.post(`/posts/${post.id}/comments`, { body }));

export const report = (member, targetType, targetId, reason = "Unkind") =>
  ok(member.post("/reports", { targetType, targetId, reason }));

export const joinMany = (hub, count) => Promise.all(Array.from({ length: count }, () => hub.join()));

/** Every item of a list, by following its cursors. */
export async function allItems(member, path, limit = 100) {
  const items = [];
  let cursor = "";
  while (cursor !== null) {
    const page = await ok(member.get(`${path}?limit=${limit}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export const feedHas = async (member, post) => (await allItems(member, "/posts")).some(({ id }) => id === post.id);
