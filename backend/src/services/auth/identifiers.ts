import { keyedHash } from "../../config/keys";
import type { Context } from "../../context";

interface Identifiers {
  phone?: string | null;
  email?: string | null;
}

export const identifiersOf = ({ phone, email }: Identifiers) =>
  [phone, email].filter((identifier) => typeof identifier === "string");

export const identifierHashes = (ctx: Context, account: Identifiers) =>
  identifiersOf(account).map((identifier) => keyedHash(ctx.keys.identifiers, identifier));

export const isConfiguredAdmin = (ctx: Context, account: Identifiers) =>
  identifiersOf(account).some((identifier) => ctx.settings.ADMIN_IDENTIFIERS.includes(identifier));
