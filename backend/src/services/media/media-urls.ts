import type { MediaPurpose } from "@hub/contract/media";
import { keyedHash, matchesHash } from "../../config/keys";
import type { Context } from "../../context";

const SIGNATURE_STEP_SECONDS = 10 * 60;

export interface Upload {
  id: string;
  purpose: MediaPurpose;
  format: "jpg" | "pdf";
}

export const isPrivate = (purpose: MediaPurpose) => purpose === "proof" || purpose === "matrimonial";

/** Where an upload's files are kept, which is also their path below `/media/`. */
export function storageKeysOf({ id, purpose, format }: Upload) {
  const stem = isPrivate(purpose) ? `private/${id}` : id;
  return { full: `${stem}.${format}`, thumb: format === "jpg" ? `${stem}_thumb.jpg` : null };
}

export function imageUrl(id: string): string;
export function imageUrl(id: string | null | undefined): string | null;
export function imageUrl(id: string | null | undefined) {
  return id ? `/media/${id}.jpg` : null;
}

export const thumbUrl = (id: string | null | undefined) => (id ? `/media/${id}_thumb.jpg` : null);

/** Lasts 10 to 20 minutes. The expiry moves in steps, so a refetched list keeps its pictures. */
function signedUrl(ctx: Context, key: string): string {
  const expires = (Math.floor(ctx.clock.now().getTime() / 1000 / SIGNATURE_STEP_SECONDS) + 2) * SIGNATURE_STEP_SECONDS;
  return `/media/${key}?expires=${expires}&signature=${keyedHash(ctx.keys.media, `${key} ${expires}`)}`;
}

export const isSigned = (ctx: Context, key: string, expires: string, signature: string) =>
  Number(expires) * 1000 > ctx.clock.now().getTime() && matchesHash(ctx.keys.media, `${key} ${expires}`, signature);

/** A private upload's URLs are signed: give them only to a caller who may see it. */
export function urlsOf(ctx: Context, upload: Upload): { url: string; thumbUrl: string | null } {
  const { full, thumb } = storageKeysOf(upload);
  const urlOf = (key: string) => (isPrivate(upload.purpose) ? signedUrl(ctx, key) : `/media/${key}`);
  return { url: urlOf(full), thumbUrl: thumb && urlOf(thumb) };
}

export const uploadIdOf = (url: string) =>
  /\/media\/(?:private\/)?([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})[._]/.exec(url)?.[1];
