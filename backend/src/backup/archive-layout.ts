import { z } from "zod";
import type { StorageSettings } from "../config/settings-schema";

/** The entries of a backup, which is a gzipped tar file. */
export const ENTRY = { manifest: "backup.json", database: "database.dump", secret: "secret", media: "media" };

export const manifestSchema = z.object({
  version: z.string(),
  schemaVersion: z.number(),
  database: z.enum(["PostgreSQL", "the embedded database"]),
});
export type Manifest = z.output<typeof manifestSchema>;

export const databaseKindOf = ({ DATABASE_URL }: StorageSettings): Manifest["database"] =>
  DATABASE_URL ? "PostgreSQL" : "the embedded database";
