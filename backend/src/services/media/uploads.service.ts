import { randomUUID } from "node:crypto";
import type { MediaPurpose } from "@hub/contract/media";
import type { Context } from "../../context";
import { uploads } from "../../db/schema/system.schema";
import { storageKeysOf, urlsOf, type Upload } from "./media-urls";

export async function storeUpload(ctx: Context, accountId: string, purpose: MediaPurpose, bytes: Buffer) {
  const isPdfProof = purpose === "proof" && bytes.toString("latin1", 0, 5) === "%PDF-";
  const files = isPdfProof ? { full: bytes, thumb: null } : await (await import("./images")).prepareImage(bytes);
  const upload: Upload = { id: randomUUID(), purpose, format: isPdfProof ? "pdf" : "jpg" };
  const keys = storageKeysOf(upload);

  // The row comes first, so the clean-up of unattached uploads finds the files of a half-finished one.
  await ctx.db.insert(uploads).values({ ...upload, accountId, createdAt: ctx.clock.now() });
  await Promise.all([
    ctx.media.put(keys.full, files.full),
    keys.thumb && files.thumb && ctx.media.put(keys.thumb, files.thumb),
  ]);
  return urlsOf(ctx, upload);
}
