import { createHmac, createSecretKey, timingSafeEqual, type KeyObject } from "node:crypto";

/** One key for each use, so that a value signed for one never passes as another. */
export function deriveKeys(secret: string) {
  const keyFor = (use: string) => createSecretKey(createHmac("sha256", secret).update(use).digest());
  return {
    tokens: keyFor("tokens"),
    codes: keyFor("codes"),
    media: keyFor("media"),
    identifiers: keyFor("identifiers"),
  };
}
export type Keys = ReturnType<typeof deriveKeys>;

export const keyedHash = (key: KeyObject, value: string) => createHmac("sha256", key).update(value).digest("base64url");

export function matchesHash(key: KeyObject, value: string, hash: string): boolean {
  const [expected, given] = [Buffer.from(keyedHash(key, value)), Buffer.from(hash)];
  return expected.length === given.length && timingSafeEqual(expected, given);
}
