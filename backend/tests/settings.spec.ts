import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { fixedCodeOf, readSettings } from "../src/config/settings";
import { settingsSchema } from "../src/config/settings-schema";
import { serveSettings } from "./support/serve";

const COMPLETE = serveSettings("postgres://hub@127.0.0.1/hub", "smtp://127.0.0.1");

function faultyNames(mode, env) {
  try {
    readSettings(mode, env);
    return [];
  } catch (error) {
    return Array.from(error.message.matchAll(/^ {2}(\w+):/gm), ([, name]) => name).sort();
  }
}

test("serve lists every missing, unreadable and unsafe setting at once", () => {
  const env = { PORT: "many", PAYMENT_PROVIDER: "test", SAMPLE_DATA: "true", RATE_LIMITS: "off" };
  assert.deepEqual(faultyNames("serve", env), [
    "ADMIN_IDENTIFIERS",
    "DATABASE_URL",
    "PAYMENT_PROVIDER",
    "PORT",
    "PUBLIC_URL",
    "RATE_LIMITS",
    "SAMPLE_DATA",
    "SECRET_KEY",
    "SMTP_URL",
    "TRUSTED_PROXIES",
    "UPI_ID",
    "UPI_NAME",
  ]);
});

test("serve has no fixed code, stand-in or sample data, even on loopback", () => {
  const settings = readSettings("serve", COMPLETE);
  assert.deepEqual([fixedCodeOf(settings), settings.PAYMENT_PROVIDER, settings.SAMPLE_DATA], [null, "upi", false]);
});

test("each unsafe value is refused by its name", () => {
  const unsafe = [
    ["SECRET_KEY", "changeme"],
    ["SECRET_KEY", "a".repeat(64)],
    ["PUBLIC_URL", "http://hub.example.org"],
    ["PUBLIC_URL", "https://example.org/hub"],
    ["PUBLIC_URL", "hub"],
    ["TRUSTED_PROXIES", "true"],
    ["TRUSTED_PROXIES", "0.0.0.0/0"],
    ["CORS_ORIGINS", "*"],
    ["ADMIN_IDENTIFIERS", "98765 43210"],
    ["MAIL_FROM", ""],
    ["SMS_URL", "http://sms.example.org"],
    ["SMS_BODY", "to={to}"],
    ["SMS_HEADERS", "Authorization: key"],
    ["SMS_COUNTRIES", "India"],
    ["COMMUNITY_TIME_ZONE", "Mars/Olympus"],
  ];
  for (const [name, value] of unsafe) assert.deepEqual(faultyNames("serve", { ...COMPLETE, [name]: value }), [name]);
});

test("workers need PostgreSQL, and S3 needs its address and keys", () => {
  assert.deepEqual(faultyNames("local", { WORKERS: "2" }), ["WORKERS"]);
  assert.deepEqual(faultyNames("local", { S3_BUCKET: "media" }), [
    "S3_ACCESS_KEY_ID",
    "S3_ENDPOINT",
    "S3_SECRET_ACCESS_KEY",
  ]);
});

test("the table of settings has a row for each setting, and no other", () => {
  const page = readFileSync(new URL("../../docs/settings.md", import.meta.url), "utf8");
  const rows = Array.from(page.matchAll(/^\| `(\w+)`/gm), ([, name]) => name);
  assert.deepEqual(rows.sort(), Object.keys(settingsSchema("serve").shape).sort());
});
