import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { apiAt, ok, refused } from "./support/api";
import { doMainJob } from "./support/main-job";
import { runProgram, scratchFolder, startProgram } from "./support/program";
import { joinByMail, needsPostgres, queryAt, serveSettings, startMailbox } from "./support/serve";
import { createPostgresDatabase } from "./support/test-server";

async function contentsOf(databaseUrl) {
  const tables = await queryAt(databaseUrl, "select tablename from pg_tables where schemaname = 'public' order by 1");
  const eachTable = tables.map(({ tablename }) => `select '${tablename}' as name, t::text as row from ${tablename} t`);
  return queryAt(databaseUrl, `${eachTable.join(" union all ")} order by 1, 2`);
}

test("a real community on two instances of serve", needsPostgres, async (context) => {
  const [database, spare, mailbox] = await Promise.all([
    createPostgresDatabase(),
    createPostgresDatabase(),
    startMailbox(),
  ]);
  const settings = { ...serveSettings(database.url, mailbox.url), DATA_DIR: scratchFolder() };
  const instances = await Promise.all([startProgram("serve", settings), startProgram("serve", settings)]);
  context.after(async () => {
    await Promise.all(instances.map(({ stop }) => stop()));
    await Promise.all([database.drop(), spare.drop(), mailbox.close()]);
  });
  const admin = await joinByMail(instances[0].url, mailbox, "office@example.org");
  const owner = await joinByMail(instances[1].url, mailbox, "owner@example.org");
  const stillToSetUp = async () => (await ok(admin.get("/admin/setup"))).remaining;

  await context.test("starts empty, and the first admin sees what to set up", async () => {
    assert.equal(admin.member.card.memberNo, "MBR-000001");
    assert.deepEqual(await stillToSetUp(), ["plans", "benefits", "contact", "receipts"]);
    await refused(owner.get("/admin/setup"), 403, "FORBIDDEN");
  });

  await context.test("a member opens a store by UPI and admin confirmation, and redeems a benefit", async () => {
    await doMainJob(admin, owner);
    assert.deepEqual(await stillToSetUp(), ["contact", "receipts"]);
  });

  await context.test("a post made on one instance reaches a socket on the other", async () => {
    const { socket, next } = await admin.listen();
    const post = await ok(owner.post("/posts", { body: "Jai Jinendra" }));
    assert.equal((await next("post.created")).data.id, post.id);
    socket.close();
  });

  await context.test("a backup taken while it runs restores every row and file", async () => {
    const file = join(scratchFolder(), "hub.tar.gz");
    const place = { ...settings, DATABASE_URL: spare.url, DATA_DIR: scratchFolder() };
    assert.equal((await runProgram(["backup", file], settings)).status, 0);
    assert.equal((await runProgram(["restore", file], place)).status, 0);
    assert.deepEqual(await contentsOf(spare.url), await contentsOf(database.url));

    instances.push(await startProgram("serve", place));
    const again = apiAt(instances[2].url).callerWith(owner.tokens);
    const [{ thumbUrl }] = (await ok(again.get("/market/search?q=rotla"))).items;
    assert.deepEqual(await ok(again.get(thumbUrl)), await ok(owner.get(thumbUrl)));
  });

  await context.test("it stops cleanly, and its log holds no address or code", async () => {
    for (const { stop } of instances) {
      const { status, output } = await stop();
      assert.equal(status, 0);
      assert.match(output, /"msg":"request"/);
      assert.doesNotMatch(output, new RegExp(`@example|"${mailbox.codeFor("owner@example.org")}"`));
    }
  });
});
