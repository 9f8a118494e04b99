import { z } from "zod";
import { endpoint } from "./endpoint";
import "./problems";

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_SIDE = 1600;

export const MEDIA_PURPOSES = [
  "post",
  "avatar",
  "logo",
  "product",
  "benefit",
  "quote",
  "matrimonial",
  "proof",
] as const;
export type MediaPurpose = (typeof MEDIA_PURPOSES)[number];

/** A public image's small copy. A private one has its own signed `thumbUrl`. */
export const thumbnailOf = (url: string) => url.replace(/(?<!_thumb)\.jpg$/, "_thumb.jpg");

export const mediaEndpoints = {
  upload: endpoint({
    method: "post",
    path: "/media",
    access: "account",
    summary: "Upload an image, or a PDF as a proof",
    maxFileBytes: MAX_UPLOAD_BYTES,
    body: z.object({ purpose: z.enum(MEDIA_PURPOSES).default("post") }),
    reply: z.object({ url: z.string(), thumbUrl: z.string().nullable() }),
  }),
};
