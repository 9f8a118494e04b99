import { once } from "node:events";
import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { Header, Pack, ReadEntry } from "tar";
import release from "../../../package.json" with { type: "json" };
import { openMediaStore } from "../adapters/media/media-store";
import { secretFileIn } from "../config/data-dir";
import { createLogger } from "../config/logger";
import type { StorageSettings } from "../config/settings-schema";
import { StartupError } from "../config/startup-error";
import { schemaVersionOf } from "../db/compatibility";
import { embeddedFolderIn, openDatabase } from "../db/database";
import { databaseKindOf, ENTRY, type Manifest } from "./archive-layout";

async function dumpDatabase(settings: StorageSettings, file: string): Promise<Manifest> {
  if (!settings.DATABASE_URL && !existsSync(embeddedFolderIn(settings.DATA_DIR)))
    throw new StartupError(`There is nothing to back up: no DATABASE_URL, and no database in ${settings.DATA_DIR}.`);
  const database = await openDatabase(settings, createLogger({ LOG_LEVEL: "error" }));
  try {
    const schemaVersion = await schemaVersionOf(database.db);
    if (schemaVersion === 0) throw new StartupError("There is nothing to back up: the database is empty.");
    await database.dumpTo(file);
    return { version: release.version, schemaVersion, database: databaseKindOf(settings) };
  } finally {
    await database.close();
  }
}

/** Resolves once the archive has taken the entry, so only one file is in memory at a time. */
async function addEntry(archive: Pack, path: string, size: number, chunks: AsyncIterable<Buffer> | Buffer[]) {
  const entry = new ReadEntry(new Header({ path, size, type: "File", mode: 0o600, mtime: new Date() }));
  const taken = entry.promise();
  archive.add(entry);
  for await (const chunk of chunks) if (!entry.write(chunk)) await once(entry, "drain");
  entry.end();
  await taken;
}

/** Returns the number of media files. */
async function fillArchive(archive: Pack, settings: StorageSettings, manifest: Manifest, dump: string) {
  const addBytes = (path: string, bytes: Buffer) => addEntry(archive, path, bytes.length, [bytes]);
  await addBytes(ENTRY.manifest, Buffer.from(JSON.stringify(manifest)));
  await addEntry(archive, ENTRY.database, (await stat(dump)).size, createReadStream(dump));
  const secretFile = secretFileIn(settings.DATA_DIR);
  if (existsSync(secretFile)) await addBytes(ENTRY.secret, await readFile(secretFile));

  // Listed after the dump, so every file that the dump refers to is there.
  const media = await openMediaStore(settings);
  let count = 0;
  for (const key of await media.keys()) {
    const bytes = await media.get(key);
    if (!bytes) continue;
    await addBytes(`${ENTRY.media}/${key}`, bytes);
    count += 1;
  }
  archive.end();
  return count;
}

/** The file appears only once it is whole. */
export async function backUp(settings: StorageSettings, file: string): Promise<string> {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose another name.`);
  await mkdir(dirname(file), { recursive: true });
  const workFolder = await mkdtemp(`${file}.partial-`);
  try {
    const [dump, draft] = [join(workFolder, ENTRY.database), join(workFolder, "archive")];
    const manifest = await dumpDatabase(settings, dump);
    // Photos and dumps are compressed already; gzip is here for its checksum.
    const archive = new Pack({ gzip: { level: 1 } });
    const [mediaCount] = await Promise.all([
      fillArchive(archive, settings, manifest, dump),
      pipeline(archive, createWriteStream(draft, { mode: 0o600, flush: true })),
    ]);
    await rename(draft, file);
    return `Saved the database and ${mediaCount} media files in ${file}`;
  } finally {
    await rm(workFolder, { recursive: true });
  }
}
