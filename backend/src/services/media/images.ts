import { MAX_IMAGE_SIDE } from "@hub/contract/media";
import sharp from "sharp";
import { ApiError } from "../../api-error";

const MAX_MEGAPIXELS = 100;
const THUMB_SIDE = 400;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp", "gif"];

sharp.cache(false);

const unsupported = (accepted = "JPEG, PNG, WebP, GIF") => new ApiError("UNSUPPORTED_FILE", { accepted });
const within = (side: number) => ({ width: side, height: side, fit: "inside", withoutEnlargement: true }) as const;

/** Upright JPEGs without metadata, whatever the file's name or declared type. */
export async function prepareImage(bytes: Buffer): Promise<{ full: Buffer; thumb: Buffer }> {
  if (bytes.length === 0) throw unsupported();
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (header?.format === "heif") throw unsupported("JPEG, PNG, WebP, GIF (not HEIC)");
  if (!header || !ACCEPTED_FORMATS.includes(header.format)) throw unsupported();
  if (header.width * header.height > MAX_MEGAPIXELS * 1_000_000)
    throw new ApiError("TOO_LARGE", { limit: `${MAX_MEGAPIXELS} megapixels` });

  // Many phones write JPEGs that decode with a warning.
  const full = await sharp(bytes, { failOn: "error", autoOrient: true })
    .resize(within(MAX_IMAGE_SIDE))
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(() => Promise.reject(unsupported()));
  return { full, thumb: await sharp(full).resize(within(THUMB_SIDE)).jpeg({ quality: 75 }).toBuffer() };
}
