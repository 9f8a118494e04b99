import type { MediaPurpose } from "@hub/contract/media";
import sharp from "sharp";
import type { Context } from "../context";
import type { Actor } from "../services/actor";
import { findOrCreateAccount } from "../services/auth/sign-in.service";
import { storeUpload } from "../services/media/uploads.service";
import { createProfile } from "../services/members/profile.service";

export async function addSampleMember(ctx: Context, email: string, name: string, city: string): Promise<Actor> {
  const account = await findOrCreateAccount(ctx, { email });
  const { id, role, dob } = await createProfile(ctx, account.id, { name, city, dob: "1980-04-14" });
  return { id, role, dob, accountId: account.id };
}

/** Uploads a picture drawn as SVG shapes on a 400 by 400 canvas, and returns its URL. */
export async function addSamplePicture(
  ctx: Context,
  owner: Actor,
  purpose: MediaPurpose,
  shapes: string,
): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="640" viewBox="0 0 400 400">${shapes}</svg>`;
  const picture = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
  return (await storeUpload(ctx, owner.accountId, purpose, picture)).url;
}
