import { createReadStream, existsSync } from "node:fs";
import { copyFile, mkdtemp, readFile, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip } from "node:zlib";
import { extract } from "tar";
import { diskStore } from "../adapters/media/disk-store";
import { openMediaStore } from "../adapters/media/media-store";
import { lockDataDir, secretFileIn } from "../config/data-dir";
import { createLogger } from "../config/logger";
import type { StorageSettings } from "../config/settings-schema";
import { StartupError } from "../config/startup-error";
import { isFromNewerRelease } from "../db/compatibility";
import { embeddedFolderIn, openDatabase } from "../db/database";
import { runPostgresTool } from "../db/postgres-tools";
import { databaseKindOf, ENTRY, manifestSchema, type Manifest } from "./archive-layout";

async function holdsData(settings: StorageSettings): Promise<boolean> {
  if (!settings.DATABASE_URL) return existsSync(embeddedFolderIn(settings.DATA_DIR));
  const database = await openDatabase(settings, createLogger({ LOG_LEVEL: "error" }));
  const { rows } = await database
    .query("select 1 from pg_tables where schemaname in ('public', 'drizzle') limit 1")
    .finally(database.close);
  return rows.length > 0;
}

async function unpack(file: string, folder: string): Promise<Manifest> {
  try {
    // Read through once for the checksum, so that a damaged file unpacks nothing.
    await pipeline(
      createReadStream(file),
      createGunzip(),
      new Writable({ write: (_chunk, _encoding, done) => done() }),
    );
    await extract({ file, cwd: folder, strict: true, preserveOwner: false });
    return manifestSchema.parse(JSON.parse(await readFile(join(folder, ENTRY.manifest), "utf8")));
  } catch (error) {
    throw new StartupError(`${file} cannot be read as a whole backup: ${(error as Error).message}`);
  }
}

async function restoreMedia(settings: StorageSettings, folder: string): Promise<number> {
  const [unpacked, media] = [diskStore(folder), await openMediaStore(settings)];
  const keys = await unpacked.keys();
  for (const key of keys) {
    await media.put(key, await readFile(join(folder, key)));
    await unpacked.remove(key);
  }
  return keys.length;
}

async function restoreDatabase({ DATABASE_URL, DATA_DIR }: StorageSettings, folder: string): Promise<void> {
  const dump = join(folder, ENTRY.database);
  if (DATABASE_URL) return runPostgresTool("pg_restore", DATABASE_URL, ["--single-transaction", dump]);
  await (await import("../db/embedded")).loadEmbedded(embeddedFolderIn(folder), dump);
  await rename(embeddedFolderIn(folder), embeddedFolderIn(DATA_DIR));
}

/** The database comes last and all at once, so a restore that fails can simply be run again. */
export async function restore(settings: StorageSettings, file: string): Promise<string> {
  const unlock = await lockDataDir(settings.DATA_DIR);
  const folder = await mkdtemp(join(settings.DATA_DIR, "restoring-"));
  try {
    if (await holdsData(settings))
      throw new StartupError("A restore never overwrites data. Give it an empty database, or an empty DATA_DIR.");
    const manifest = await unpack(file, folder);
    if (isFromNewerRelease(manifest.schemaVersion))
      throw new StartupError(`This backup is from a newer version of community-hub (${manifest.version}). Install it.`);
    if (manifest.database !== databaseKindOf(settings))
      throw new StartupError(`This backup restores into ${manifest.database} only. Check DATABASE_URL.`);

    const mediaCount = await restoreMedia(settings, join(folder, ENTRY.media));
    const secret = join(folder, ENTRY.secret);
    if (existsSync(secret)) await copyFile(secret, secretFileIn(settings.DATA_DIR));
    await restoreDatabase(settings, folder);
    return `Restored the database and ${mediaCount} media files from ${file}`;
  } finally {
    await rm(folder, { recursive: true });
    await unlock();
  }
}
