import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import manifest from "../../../package.json" with { type: "json" };
import { readSettings } from "../../src/config/settings";
import { runPostgresTool } from "../../src/db/postgres-tools";
import { startServer } from "../../src/server";
import { scratchFolder } from "../support/program";
import { startOwnPostgres } from "./own-postgres";

const { url } = await startOwnPostgres();
const folder = scratchFolder();
const server = await startServer(readSettings("local", { DATABASE_URL: url, DATA_DIR: folder, PORT: "0" }), {
  jobs: [],
});
await server.close();

const dump = join(folder, "dump.sql");
await runPostgresTool("pg_dump", url, ["--rows-per-insert=100", `--file=${dump}`]);
const fixture = join(import.meta.dirname, "../fixtures/releases", `${manifest.version}.sql`);
mkdirSync(join(fixture, ".."), { recursive: true });
// Without psql's own commands, it loads through any driver.
writeFileSync(fixture, readFileSync(dump, "utf8").replace(/^\\(un)?restrict .*$/gm, ""));
console.log(`Wrote ${fixture}`);
