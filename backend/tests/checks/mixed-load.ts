import assert from "node:assert/strict";
import { randomInt, randomUUID } from "node:crypto";
import { apiAt, fileForm, photo } from "../support/api";
import { eventually } from "../support/program";
import { STORE_DETAILS } from "../support/stores";

/** Members who use both instances and, like the app, repeat a write with its key until they know the outcome. */
export async function prepareLoad(urls, memberCount) {
  const apis = urls.map(apiAt);
  const picture = await photo();
  const replies = { success: 0, unavailable: 0, noAnswer: 0, unexpected: [] };
  const acknowledged = { posts: [], comments: [], products: [], redemptions: [], payments: [] };
  const mediaUrls = [];
  let references = 400_000_000_000;

  async function send(member, method, path, body?) {
    const headers = { "idempotency-key": randomUUID() };
    const reply = await eventually(async () => {
      const caller = apis[randomInt(apis.length)].callerWith(member.tokens);
      const reply = await caller.request(method, path, body, headers).catch(() => void (replies.noAnswer += 1));
      if (reply?.status !== 503 || reply.body.error !== "UNAVAILABLE") return reply;
      replies.unavailable += 1;
    });
    assert.ok(reply.status < 300, `${method} ${path}: ${reply.status} ${reply.body.error}`);
    replies.success += 1;
    return reply.body;
  }
  async function create(table, member, path, body) {
    const record = await send(member, "POST", path, body);
    acknowledged[table].push(record.id);
    return record;
  }

  const admin = await apis[0].admin();
  const plan = await send(admin, "POST", "/admin/store-plans", {
    name: "Monthly",
    priceMinor: 9900,
    months: 1,
    maxProducts: 5000,
  });
  const benefit = await send(admin, "POST", "/admin/benefits", {
    title: "Calendar",
    description: "One",
    pointsCost: 60,
  });
  const owners = await Promise.all(
    Array.from({ length: memberCount }, async () => {
      const member = await apis[0].join();
      return { ...member, store: await send(member, "POST", "/stores", { ...STORE_DETAILS, planId: plan.id }) };
    }),
  );

  async function post(member) {
    const { id } = await create("posts", member, "/posts", { body: "Jai Jinendra" });
    await create("comments", member, `/posts/${id}/comments`, { body: "Anumodana" });
    return id;
  }

  async function round(owner) {
    const { paymentId } = await send(owner, "POST", `/stores/${owner.store.id}/pay`);
    await send(owner, "POST", `/payments/${paymentId}/reference`, { reference: String(++references) });
    await send(admin, "POST", `/admin/payments/${paymentId}/confirm`);
    acknowledged.payments.push(paymentId);
    await create("redemptions", owner, "/redemptions", { benefitId: benefit.id });
    const { url } = await send(owner, "POST", "/media", fileForm(picture, { purpose: "product" }));
    mediaUrls.push(url);
    await create("products", owner, `/stores/${owner.store.id}/products`, {
      name: "Khakhra",
      priceMinor: 9000,
      imageUrls: [url],
    });
    await post(owner);
    for (const path of ["/posts", "/market/search?q=khakhra", "/me/points"]) await send(owner, "GET", path);
  }

  let running = true;
  const loops = owners.map(async (owner) => {
    while (running && replies.unexpected.length < 10)
      await round(owner).catch((error) => replies.unexpected.push(error.message));
  });

  return {
    admin,
    replies,
    acknowledged,
    mediaUrls,
    async stop() {
      running = false;
      await Promise.all(loops);
    },
  };
}
