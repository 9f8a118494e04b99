import { join } from "node:path";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { Logger } from "pino";
import type { Settings } from "../config/settings";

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
  migrate(): Promise<void>;
  close(): Promise<void>;
}

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Logger): Promise<Database> {
  return DATABASE_URL
    ? (await import("./postgres")).openPostgres(DATABASE_URL, log)
    : (await import("./embedded")).openEmbedded(join(DATA_DIR, "database"));
}
