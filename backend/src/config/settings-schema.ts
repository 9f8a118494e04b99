import { email, phone } from "@hub/contract/fields";
import { PLATFORMS } from "@hub/contract/system";
import { isSupportedCountry } from "libphonenumber-js/min";
import { IANAZone } from "luxon";
import { z } from "zod";

export type Mode = "local" | "serve";

const commaList = <Item>(item: z.ZodType<Item, string>) =>
  z
    .string()
    .transform((list) =>
      list
        .split(",")
        .map((entry) => entry.trim())
        .filter(Boolean),
    )
    .pipe(z.array(item));

const between = (min: number, max: number) => z.coerce.number().int().min(min).max(max);

const address = (protocol: RegExp, example: string) => z.url({ protocol, error: `give an address such as ${example}` });

const origin = address(/^https?$/, "https://hub.example.org")
  .transform((url) => new URL(url))
  .refine(({ href, origin }) => href === `${origin}/`, "give the address without a path")
  .transform(({ origin }) => origin);

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("not valid JSON");
    return z.NEVER;
  }
});

const proxy = z
  .string()
  .refine((entry) => !/\/[0-7]$/.test(entry), "a range this wide lets callers choose their own address")
  .pipe(
    z.union([z.enum(["none", "loopback"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
      error: "give loopback, none, or the proxies' addresses or ranges",
    }),
  );

/** Where the data is kept: all that backup and restore need. */
export const storageSchema = z.object({
  DATA_DIR: z.string().default("./data"),
  DATABASE_URL: address(/^postgres(ql)?$/, "postgres://hub:password@127.0.0.1/hub").optional(),
  DATABASE_POOL_SIZE: between(2, 200).default(10),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: address(/^https?$/, "https://s3.example.org").optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_PATH_STYLE: z.stringbool().default(true),
});

export const settingsSchema = (mode: Mode) =>
  storageSchema.extend({
    PORT: between(0, 65535).default(4000),
    HOST: z.string().default("127.0.0.1"),
    WORKERS: between(1, 64).default(1),
    PUBLIC_URL: origin.optional(),
    SECRET_KEY: z
      .string()
      .refine((key) => key.length >= 32 && new Set(key).size >= 10, "too easy to guess; use `openssl rand -hex 32`")
      .optional(),
    TRUSTED_PROXIES: commaList(proxy)
      .transform((entries) => entries.filter((entry) => entry !== "none"))
      .optional(),
    CORS_ORIGINS: commaList(origin).optional(),
    ADMIN_IDENTIFIERS: commaList(z.union([email, phone], { error: "give e-mail addresses or phone numbers" })).default(
      mode === "local" ? ["admin@example.org"] : [],
    ),
    COMMUNITY_NAME: z.string().default("Jain Community Hub"),
    COMMUNITY_LEGAL_NAME: z.string().optional(),
    COMMUNITY_ADDRESS: z.string().optional(),
    COMMUNITY_CONTACT: z.string().optional(),
    COMMUNITY_TIME_ZONE: z
      .string()
      .refine((zone) => IANAZone.isValidZone(zone), "not a time zone")
      .default("Asia/Kolkata"),
    MIN_MEMBER_AGE: between(0, 100).default(13),
    SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.org").optional(),
    MAIL_FROM: z.email("give an e-mail address alone, such as hub@example.org").optional(),
    SMS_URL: address(/^https?$/, "https://sms.example.org/send").optional(),
    SMS_HEADERS: jsonText.pipe(z.record(z.string(), z.string())).default({}),
    SMS_BODY: z
      .string()
      .refine((body) => jsonText.safeParse(body).success && body.includes("{to}"), "give JSON that holds {to}")
      .default('{"to":"{to}","text":"{text}"}'),
    SMS_CODE_TEXT: z.string().includes("{code}").optional(),
    SMS_COUNTRIES: commaList(
      z.string().toUpperCase().refine(isSupportedCountry, "give two-letter country codes, such as IN,US"),
    ).default(["IN"]),
    SMS_DAILY_LIMIT: between(1, 10_000_000).default(500),
    SMS_REMINDERS: z.stringbool().default(false),
    PAYMENT_PROVIDER: z.enum(["test", "upi"]).default(mode === "local" ? "test" : "upi"),
    UPI_ID: z
      .string()
      .regex(/^[\w.-]+@[\w.-]+$/, "give a UPI ID such as sangh@bank")
      .optional(),
    UPI_NAME: z.string().optional(),
    PAYMENT_WEBHOOK_SECRET: z
      .string()
      .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/, "give whsec_ and at least 24 bytes in base64")
      .optional(),
    PURCHASE_PLATFORMS: commaList(z.enum(PLATFORMS)).default([...PLATFORMS]),
    SENTRY_DSN: address(/^https?$/, "https://key@sentry.example.org/1").optional(),
    RATE_LIMITS: z.enum(["on", "off"]).default("on"),
    SAMPLE_DATA: z.stringbool().default(mode === "local"),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default(mode === "local" ? "warn" : "info"),
  });

export type StorageSettings = z.output<typeof storageSchema>;
export type SettingValues = z.output<ReturnType<typeof settingsSchema>>;
