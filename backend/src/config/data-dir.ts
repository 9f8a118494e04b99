import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import lockfile from "proper-lockfile";
import { StartupError } from "./startup-error";

export const secretFileIn = (dataDir: string) => join(dataDir, "secret");

export async function createDataDir(dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error: Error) => {
    throw new StartupError(`DATA_DIR cannot be used: ${error.message}`);
  });
}

/** Two processes on one embedded database lose committed rows silently. Returns the release. */
export async function lockDataDir(dataDir: string): Promise<() => Promise<void>> {
  await createDataDir(dataDir);
  return lockfile
    .lock(dataDir, { lockfilePath: join(dataDir, "in-use.lock") })
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(
        error.code === "ELOCKED"
          ? `Another process is using DATA_DIR (${dataDir}). Stop it first. After a crash, the lock clears in 10 seconds.`
          : `DATA_DIR cannot be used: ${error.message}`,
      );
    });
}

export async function localSecret(dataDir: string): Promise<string> {
  const file = secretFileIn(dataDir);
  await createDataDir(dataDir);
  if (!existsSync(file)) await writeFile(file, randomBytes(32).toString("base64url"), { mode: 0o600, flush: true });
  return readFile(file, "utf8");
}
