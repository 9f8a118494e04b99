import { z } from "zod";
import { toLatinDigits } from "./digits";
import { endpoint } from "./endpoint";
import { email, phone } from "./fields";
import { me } from "./members";
import { problem } from "./problems";

export const RESEND_AFTER_SECONDS = 30;
export const SIGN_IN_METHODS = ["phone", "email"] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

export const oneTimeCode = z
  .string()
  .overwrite((typed) => toLatinDigits(typed).replace(/\s/g, ""))
  .regex(/^\d{6}$/, problem("notACode"));

export const identifierInput = z
  .object({ phone: phone.optional(), email: email.optional() })
  .refine((input) => (input.phone === undefined) !== (input.email === undefined), {
    error: problem("phoneOrEmail"),
    path: ["phone"],
  });
export type IdentifierInput = z.output<typeof identifierInput>;

export const codeInput = identifierInput.safeExtend({ code: oneTimeCode });

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokens>;

export const authEndpoints = {
  requestCode: endpoint({
    method: "post",
    path: "/auth/request-code",
    access: "open",
    summary: "Send a one-time code",
    body: identifierInput,
    reply: z.object({ resendAfterSeconds: z.number() }),
  }),
  verify: endpoint({
    method: "post",
    path: "/auth/verify",
    access: "open",
    summary: "Sign in with a one-time code",
    body: codeInput,
    reply: tokens.extend({ member: me.nullable() }),
  }),
  refresh: endpoint({
    method: "post",
    path: "/auth/refresh",
    access: "open",
    summary: "Exchange a refresh token for new tokens",
    body: z.object({ refreshToken: z.string().max(200) }),
    reply: tokens,
  }),
  signOut: endpoint({ method: "post", path: "/auth/sign-out", access: "account", summary: "End the caller's session" }),
};
