import { join } from "node:path";
import type { StorageSettings } from "../../config/settings-schema";
import { Outage } from "../../outage";
import { diskStore } from "./disk-store";

export interface MediaStore {
  put(key: string, bytes: Buffer): Promise<void>;
  /** Null if there is no such file. */
  get(key: string): Promise<Buffer | null>;
  /** Removing a missing file is no error. */
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

const asOutage = (cause: Error) => Promise.reject(new Outage(`The media store failed: ${cause.message}`, { cause }));

export async function openMediaStore(settings: StorageSettings): Promise<MediaStore> {
  const store = settings.S3_BUCKET
    ? (await import("./s3-store")).s3Store(settings)
    : diskStore(join(settings.DATA_DIR, "media"));
  return {
    put: (key, bytes) => store.put(key, bytes).catch(asOutage),
    get: (key) => store.get(key).catch(asOutage),
    remove: (key) => store.remove(key).catch(asOutage),
    keys: () => store.keys().catch(asOutage),
  };
}
