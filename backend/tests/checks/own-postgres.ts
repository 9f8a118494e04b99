import { execFile, execFileSync, spawnSync } from "node:child_process";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { freePort } from "../support/program";

const outputOf = (program, ...words) => execFileSync(program, words, { encoding: "utf8" }).trim();

/** A PostgreSQL cluster that nothing else uses, with fsync on. It goes when this process ends. */
export async function startOwnPostgres(settings = {}) {
  const programs = outputOf("pg_config", "--bindir");
  const folder = mkdtempSync(join(tmpdir(), "hub-postgres-"));
  // PostgreSQL refuses to run as root.
  const uid = process.getuid() === 0 ? Number(outputOf("id", "-u", "postgres")) : process.getuid();
  chownSync(folder, uid, -1);
  const options = { cwd: folder, uid, env: { PGDATA: join(folder, "data") } };
  const run = (program, ...words) => promisify(execFile)(join(programs, program), words, options);

  const port = await freePort();
  const tuning = Object.entries(settings).map(([name, value]) => `-c ${name}=${value}`);
  const start = () =>
    run("pg_ctl", "start", "-l", "log", "-o", `-h 127.0.0.1 -p ${port} -k ${folder} ${tuning.join(" ")}`);
  await run("initdb", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-locale", "--no-sync");
  await start();
  process.on("exit", () => {
    spawnSync(join(programs, "pg_ctl"), ["stop", "-m", "immediate"], options);
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  });
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop: (mode) => run("pg_ctl", "stop", "-m", mode),
  };
}
