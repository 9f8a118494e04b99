import { createHash, randomUUID } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { cp, mkdtemp, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { MIGRATIONS_DIR } from "../../src/config/paths";
import { readSettings } from "../../src/config/settings";
import { openEmbedded } from "../../src/db/embedded";
import { JOBS } from "../../src/jobs";
import { startServer } from "../../src/server";
import { apiAt } from "./api";

/** With this set, each test server gets a database of its own on that PostgreSQL. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function onPostgres(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await onPostgres(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => onPostgres(`drop database ${name} with (force)`) };
}

/** A migrated embedded database to copy, since making one takes seconds. */
async function embeddedTemplate() {
  const hash = createHash("sha256").update(readFileSync(join(MIGRATIONS_DIR, "meta/_journal.json")));
  for (const file of readdirSync(MIGRATIONS_DIR).filter((name) => name.endsWith(".sql")))
    hash.update(readFileSync(join(MIGRATIONS_DIR, file)));
  const template = join(tmpdir(), `hub-template-${hash.digest("hex").slice(0, 16)}`);
  if (existsSync(template)) return template;

  const draft = await mkdtemp(`${template}-`);
  const database = await openEmbedded(draft);
  await database.migrate();
  await database.close();
  // Another test process may have finished first.
  await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  return template;
}

/** The real server on a free port and an empty database, with a clock that the test can set. Only `scheduled` jobs run unasked. */
export async function startTestServer(env = {}, scheduled = []) {
  const dataDir = await mkdtemp(join(tmpdir(), "hub-test-"));
  const postgres = POSTGRES_URL ? await createPostgresDatabase() : undefined;
  if (!postgres) await cp(await embeddedTemplate(), join(dataDir, "database"), { recursive: true });

  let fixedTime;
  const clock = { now: () => new Date(fixedTime ?? Date.now()) };
  const defaults = {
    PORT: "0",
    DATA_DIR: dataDir,
    DATABASE_URL: postgres?.url,
    SAMPLE_DATA: "false",
    RATE_LIMITS: "off",
    LOG_LEVEL: "error",
  };
  const jobs = JOBS.filter(({ name }) => scheduled.includes(name));
  const server = await startServer(readSettings("local", { ...defaults, ...env }), { clock, jobs });
  const url = `http://127.0.0.1:${server.port}`;

  return {
    ...apiAt(url),
    url,
    dataDir,
    ctx: server.ctx,
    now: clock.now,
    /** Stops the clock at this moment. Signed-in callers renew their tokens by themselves. */
    setTime: (moment) => void (fixedTime = new Date(moment).getTime()),
    advance: ({ days = 0, minutes = 0, seconds = 0 }) =>
      void (fixedTime = clock.now().getTime() + ((days * 1440 + minutes) * 60 + seconds) * 1000),
    runJob: (name) => JOBS.find((job) => job.name === name).run(server.ctx),
    async close() {
      await server.close();
      await postgres?.drop();
      await rm(dataDir, { recursive: true });
    },
  };
}
