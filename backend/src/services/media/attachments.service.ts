import type { MediaPurpose } from "@hub/contract/media";
import { problem } from "@hub/contract/problems";
import { and, eq, inArray } from "drizzle-orm";
import { invalidFields } from "../../api-error";
import type { Context } from "../../context";
import { uploads } from "../../db/schema/system.schema";
import { uploadIdOf } from "./media-urls";

interface Author {
  accountId: string;
}

interface Attachment {
  purpose: MediaPurpose;
  /** The field to blame for a URL that is not the author's. */
  field: string;
  /** Uploads that the record already has, whoever made them. */
  keep?: (string | null)[];
}

/** Turns submitted URLs into the ids that a record stores. Each must be the author's own upload for this purpose. */
export async function attachUploads(
  ctx: Context,
  author: Author,
  { purpose, field, urls, keep = [] }: Attachment & { urls: string[] },
): Promise<string[]> {
  const refusal = () => invalidFields({ [field]: problem("notYourUpload") });
  const ids = [...new Set(urls.map(uploadIdOf))];
  if (!ids.every((id) => id !== undefined)) throw refusal();
  const added = ids.filter((id) => !keep.includes(id));
  if (added.length === 0) return ids;

  const owned = await ctx.db
    .update(uploads)
    .set({ attachedAt: ctx.clock.now() })
    .where(and(inArray(uploads.id, added), eq(uploads.accountId, author.accountId), eq(uploads.purpose, purpose)))
    .returning({ id: uploads.id });
  if (owned.length < added.length) throw refusal();
  return ids;
}

/** The same for one optional URL. Undefined (leave it) and null (clear it) pass through. */
export async function attachUpload(
  ctx: Context,
  author: Author,
  { url, ...attachment }: Attachment & { url: string | null | undefined },
) {
  return typeof url === "string" ? (await attachUploads(ctx, author, { ...attachment, urls: [url] }))[0] : url;
}
