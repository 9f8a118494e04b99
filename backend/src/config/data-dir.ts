import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import lockfile from "proper-lockfile";
import { StartupError } from "./startup-error";

/** Two processes on one embedded database lose committed rows silently. Returns the release. */
export async function lockDataDir(dataDir: string): Promise<() => Promise<void>> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return lockfile
    .lock(dataDir, { lockfilePath: join(dataDir, "in-use.lock") })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== "ELOCKED") throw error;
      throw new StartupError(
        `Another process is using DATA_DIR (${dataDir}). Stop it first. After a crash, the lock clears in 10 seconds.`,
      );
    });
}

export async function localSecret(dataDir: string): Promise<string> {
  const file = join(dataDir, "secret");
  if (!existsSync(file)) await writeFile(file, randomBytes(32).toString("base64url"), { mode: 0o600 });
  return readFile(file, "utf8");
}
