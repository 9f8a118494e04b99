import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { StartupError } from "../config/startup-error";

/** The password goes by the environment, since every user of the machine can read a command line. */
export async function runPostgresTool(tool: "pg_dump" | "pg_restore", databaseUrl: string, options: string[]) {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = "";
  const words = [`--dbname=${url.href}`, "--no-password", "--no-owner", "--no-privileges", ...options];
  await promisify(execFile)(tool, words, { env }).catch(({ code, stderr }: { code: unknown; stderr: string }) => {
    throw new StartupError(
      code === "ENOENT"
        ? `${tool} is not on PATH. Install PostgreSQL's client programs.`
        : `${tool} failed:\n${stderr}`,
    );
  });
}
