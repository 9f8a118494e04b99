import { eq, sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { MIGRATIONS_DIR } from "../config/paths";
import type { Mode } from "../config/settings-schema";
import { StartupError } from "../config/startup-error";
import type { Database, Db } from "./database";
import { installation } from "./schema/system.schema";

async function hasTable(db: Db, name: string): Promise<boolean> {
  const { rows } = await db.execute(sql`select 1 where to_regclass(${name}) is not null`);
  return rows.length > 0;
}

/** The stamp of the newest migration that was applied, or 0 for an empty database. */
export async function schemaVersionOf(db: Db): Promise<number> {
  if (!(await hasTable(db, "drizzle.__drizzle_migrations"))) return 0;
  const { rows } = await db.execute<{ newest: number | null }>(
    sql`select max(created_at) as newest from drizzle.__drizzle_migrations`,
  );
  return rows[0]?.newest ?? 0;
}

export const isFromNewerRelease = (schemaVersion: number) =>
  readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).every(({ folderMillis }) => folderMillis < schemaVersion);

async function modeOf(db: Db): Promise<string | undefined> {
  if (!(await hasTable(db, "installation"))) return undefined;
  const [row] = await db.select().from(installation).where(eq(installation.key, "mode"));
  return row?.value;
}

/** Migrates a database that this release and mode may use, and leaves any other untouched. */
export async function adoptDatabase({ db, migrate }: Database, mode: Mode): Promise<void> {
  if (isFromNewerRelease(await schemaVersionOf(db)))
    throw new StartupError(
      "This database was used by a newer version of community-hub. Install that version, or restore an older backup.",
    );
  const madeIn = (await modeOf(db)) ?? mode;
  if (madeIn !== mode)
    throw new StartupError(
      `This database was made by \`community-hub ${madeIn}\`, so \`community-hub ${mode}\` refuses it. Use another DATABASE_URL.`,
    );
  await migrate();
  await db.insert(installation).values({ key: "mode", value: mode }).onConflictDoNothing();
}
