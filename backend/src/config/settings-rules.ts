import { isLoopback } from "./loopback";
import type { SettingValues, StorageSettings } from "./settings-schema";

/** What is wrong between settings, by the name of the one to correct. */
export type Faults = Partial<Record<keyof SettingValues, string | false | undefined>>;

const isExposedHttp = (url = "") => url.startsWith("http:") && !isLoopback(new URL(url).hostname);

export function storageFaults(settings: StorageSettings): Faults {
  const S3_NAMES = ["S3_BUCKET", "S3_ENDPOINT", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"] as const;
  const missing = S3_NAMES.filter((name) => !settings[name]);
  if (missing.length === S3_NAMES.length) return {};
  return Object.fromEntries(missing.map((name) => [name, "required with the other S3 settings"]));
}

export const localFaults = (settings: SettingValues): Faults => ({
  ...storageFaults(settings),
  WORKERS: settings.WORKERS > 1 && !settings.DATABASE_URL && "more than one needs DATABASE_URL",
});

export function serveFaults(settings: SettingValues): Faults {
  const { SMTP_URL, SMS_URL, ADMIN_IDENTIFIERS, PUBLIC_URL } = settings;
  const canSendCodes = Boolean(SMTP_URL ?? SMS_URL);
  const anAdminCanSignIn = ADMIN_IDENTIFIERS.some((admin) => (admin.includes("@") ? SMTP_URL : SMS_URL));
  return {
    ...storageFaults(settings),
    DATABASE_URL: !settings.DATABASE_URL && "required: the address of a PostgreSQL database",
    SECRET_KEY: !settings.SECRET_KEY && "required: make one with `openssl rand -hex 32`",
    PUBLIC_URL: PUBLIC_URL
      ? isExposedHttp(PUBLIC_URL) && "must be https"
      : "required: the https address that members open",
    TRUSTED_PROXIES:
      !settings.TRUSTED_PROXIES && "required: loopback for an HTTPS proxy on this machine, else its address, or none",
    ADMIN_IDENTIFIERS:
      ADMIN_IDENTIFIERS.length === 0
        ? "required: the first admin's e-mail address or phone number"
        : canSendCodes && !anAdminCanSignIn && "none can get a code: an e-mail needs SMTP_URL, and a phone SMS_URL",
    SMTP_URL: !canSendCodes && "required, unless SMS_URL is set: sign-in codes must be sent somehow",
    MAIL_FROM: SMTP_URL && !settings.MAIL_FROM && "required with SMTP_URL",
    SMS_URL: SMS_URL
      ? isExposedHttp(SMS_URL) && "must be https"
      : settings.SMS_REMINDERS && "required by SMS_REMINDERS",
    UPI_ID: !settings.UPI_ID && "required: the community's UPI ID, which store owners pay",
    UPI_NAME: !settings.UPI_NAME && "required: the name on the community's UPI account",
    PAYMENT_PROVIDER: settings.PAYMENT_PROVIDER === "test" && "the stand-in is for local mode only",
    SAMPLE_DATA: settings.SAMPLE_DATA && "sample data is for local mode only",
    RATE_LIMITS: settings.RATE_LIMITS === "off" && "can be off in local mode only",
  };
}
