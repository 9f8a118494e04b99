import { email, phone } from "@hub/contract/fields";
import { PLATFORMS } from "@hub/contract/system";
import { IANAZone } from "luxon";
import { z } from "zod";
import { StartupError } from "./startup-error";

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

const settingsSchema = (mode: Mode) =>
  z.object({
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    HOST: z.string().default("127.0.0.1"),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    DATA_DIR: z.string().default("./data"),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    ADMIN_IDENTIFIERS: commaList(z.union([email, phone])).default(mode === "local" ? ["admin@example.org"] : []),
    COMMUNITY_NAME: z.string().default("Jain Community Hub"),
    COMMUNITY_LEGAL_NAME: z.string().optional(),
    COMMUNITY_ADDRESS: z.string().optional(),
    COMMUNITY_CONTACT: z.string().optional(),
    COMMUNITY_TIME_ZONE: z
      .string()
      .refine((zone) => IANAZone.isValidZone(zone), "not a time zone")
      .default("Asia/Kolkata"),
    MIN_MEMBER_AGE: z.coerce.number().int().min(0).max(100).default(13),
    PAYMENT_PROVIDER: z.enum(["test", "upi"]).default(mode === "local" ? "test" : "upi"),
    UPI_ID: z
      .string()
      .regex(/^[\w.-]+@[\w.-]+$/)
      .optional(),
    UPI_NAME: z.string().optional(),
    PAYMENT_WEBHOOK_SECRET: z
      .string()
      .regex(/^whsec_[A-Za-z0-9+/]{32,}={0,2}$/)
      .optional(),
    PURCHASE_PLATFORMS: commaList(z.enum(PLATFORMS)).default([...PLATFORMS]),
    RATE_LIMITS: z.enum(["on", "off"]).default("on"),
    SAMPLE_DATA: z.stringbool().default(mode === "local"),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default(mode === "local" ? "warn" : "info"),
  });

export type Settings = z.output<ReturnType<typeof settingsSchema>> & { mode: Mode };

export function readSettings(mode: Mode, env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ""));
  const result = settingsSchema(mode).safeParse(given, { error: z.locales.en().localeError });
  if (result.success) return { ...result.data, mode };
  const faults = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new StartupError(["These settings need correcting:", ...faults].join("\n"));
}

export const isLoopback = (host: string) => /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/.test(host);

/** The code that signs anyone in. It exists only where nobody else can reach the server. */
export const fixedCodeOf = ({ mode, HOST }: Settings) => (mode === "local" && isLoopback(HOST) ? "000000" : null);
