import { join } from "node:path";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { Logger } from "pino";
import { lockDataDir } from "../config/data-dir";
import type { StorageSettings } from "../config/settings-schema";

/** What both drivers return from `execute`. */
interface RowsResult extends PgQueryResultHKT {
  type: Record<"rows", this["row"][]>;
}
export type Db = PgDatabase<RowsResult>;

export interface ChannelListener {
  onMessage(payload: string): void;
  /** Messages may have been missed. */
  onGap(): void;
}

export interface Database {
  db: Db;
  /** Plain SQL, for libraries that expect `pg`. */
  query(text: string, values?: unknown[]): Promise<{ rows: unknown[] }>;
  listen(channel: string, listener: ChannelListener): Promise<void>;
  /** Runs `work` while no other instance runs its own. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  migrate(): Promise<void>;
  /** A consistent copy, even while others write. */
  dumpTo(file: string): Promise<void>;
  close(): Promise<void>;
}

export const embeddedFolderIn = (dataDir: string) => join(dataDir, "database");

export async function openDatabase(settings: StorageSettings, log: Logger): Promise<Database> {
  const { DATABASE_URL, DATABASE_POOL_SIZE, DATA_DIR } = settings;
  if (DATABASE_URL) return (await import("./postgres")).openPostgres(DATABASE_URL, log, DATABASE_POOL_SIZE);

  const unlock = await lockDataDir(DATA_DIR);
  const database = await (await import("./embedded")).openEmbedded(embeddedFolderIn(DATA_DIR));
  return { ...database, close: () => database.close().finally(unlock) };
}
