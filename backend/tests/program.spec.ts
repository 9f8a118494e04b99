import assert from "node:assert/strict";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { after, describe, test } from "node:test";
import { apiAt, ok } from "./support/api";
import { eventually, runProgram, scratchFolder, startProgram } from "./support/program";
import { needsPostgres, queryAt, serveSettings } from "./support/serve";
import { createPostgresDatabase, POSTGRES_URL } from "./support/test-server";

async function stopsWith(pending, reason) {
  const { status, output } = await pending;
  assert.equal(status, 1, output);
  assert.match(output, reason);
  assert.doesNotMatch(output, /^\s+at /m);
}

async function emptyPlace() {
  const database = POSTGRES_URL ? await createPostgresDatabase() : undefined;
  if (database) after(database.drop);
  return { DATA_DIR: scratchFolder(), DATABASE_URL: database?.url ?? "", SAMPLE_DATA: "false" };
}

test("--help and --version answer, and a wrong command or setting stops with its name", async () => {
  const { version } = JSON.parse(readFileSync(new URL("../../package.json", import.meta.url), "utf8"));
  const [help, shown] = await Promise.all([
    runProgram(["--help"]),
    runProgram(["--version"]),
    stopsWith(runProgram(["sevre"]), /Not understood: sevre/),
    stopsWith(runProgram(["local"], { PORT: "eighty" }), /PORT:/),
  ]);
  assert.deepEqual(shown, { status: 0, output: `${version}\n` });
  assert.equal(help.status, 0);
  assert.match(help.output, /local[^]*serve[^]*backup[^]*restore/);
});

test("a community's data and sessions survive backup and restore into an empty place", async (context) => {
  const [first, second] = [await emptyPlace(), await emptyPlace()];
  const file = join(scratchFolder(), "hub.tar.gz");
  const original = await startProgram("local", first);
  context.after(() => original.stop());
  const member = await apiAt(original.url).join({ name: "मीना शाह" });
  const photoUrl = await member.upload("avatar");
  const proofUrl = await member.upload("proof", Buffer.from("%PDF-1.7 proof"));
  await ok(member.patch("/me", { photoUrl }));
  const readAll = (caller) =>
    Promise.all(["/me", "/me/points", photoUrl, proofUrl].map((path) => ok(caller.get(path))));
  const before = await readAll(member);

  await context.test("a second process on the same DATA_DIR is refused", { skip: !!POSTGRES_URL }, async () => {
    await stopsWith(runProgram(["local"], { ...first, PORT: "0" }), /Another process is using DATA_DIR/);
    assert.deepEqual(await readAll(member), before);
  });

  assert.equal((await original.stop()).status, 0);
  assert.match((await runProgram(["backup", file], first)).output, /3 media files/);

  const cutShort = `${file}.cut`;
  writeFileSync(cutShort, readFileSync(file).subarray(0, -200));
  await Promise.all([
    stopsWith(runProgram(["backup", file], first), /already exists/),
    stopsWith(runProgram(["restore", file], first), /never overwrites/),
    stopsWith(runProgram(["restore", cutShort], second), /cannot be read as a whole backup/),
  ]);
  assert.equal(existsSync(join(second.DATA_DIR, "media")), false);

  assert.match((await runProgram(["restore", file], second)).output, /Restored the database and 3 media files/);
  const restored = await startProgram("local", second);
  context.after(() => restored.stop());
  assert.deepEqual(await readAll(apiAt(restored.url).callerWith(member.tokens)), before);
  assert.equal((await apiAt(restored.url).join()).member.card.memberNo, "MBR-000002");
});

describe("on PostgreSQL", needsPostgres, () => {
  test("workers share a port, a dead one is replaced, and all stop together", async (context) => {
    const place = await emptyPlace();
    const program = await startProgram("local", { ...place, WORKERS: "2", LOG_LEVEL: "info" });
    context.after(() => program.stop());
    async function askAndListWorkers() {
      await fetch(`${program.url}/health`, { headers: { connection: "close" } });
      return [...new Set(Array.from(program.output().matchAll(/"pid":(\d+)/g), ([, pid]) => Number(pid)))];
    }
    await eventually(async () => (await askAndListWorkers()).length === 2);
    process.kill((await askAndListWorkers())[0], "SIGKILL");
    await eventually(() => program.output().includes("Starting another"));
    await eventually(async () => (await askAndListWorkers()).length === 3);

    const PORT = new URL(program.url).port;
    await stopsWith(runProgram(["local"], { ...place, PORT }), new RegExp(`Port ${PORT} is already in use`));
    await stopsWith(
      runProgram(["serve"], serveSettings(place.DATABASE_URL, "smtp://127.0.0.1")),
      /made by `community-hub local`/,
    );
    assert.equal((await program.stop()).status, 0);
    await assert.rejects(fetch(`${program.url}/health`));

    await queryAt(
      place.DATABASE_URL,
      "insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9000000000000)",
    );
    await stopsWith(runProgram(["local"], place), /newer version of community-hub/);
  });
});
