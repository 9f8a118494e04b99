import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { readSettings } from "../src/config/settings";
import { startServer } from "../src/server";
import { remind, sendDueReminders } from "../src/services/reminders.service";
import { apiAt, ok, refused } from "./support/api";
import { eventually, scratchFolder } from "./support/program";
import { joinByMail, needsPostgres, serveSettings, startMailbox, startSmsReceiver } from "./support/serve";
import { createPostgresDatabase } from "./support/test-server";

describe("serve", needsPostgres, () => {
  const HOUR_MS = 3600_000;
  const servers = [];
  let database, mailbox, sms, hub, mailOnly;
  let ahead = 0;
  const clock = { now: () => new Date(Date.now() + ahead) };

  async function startInstance(env = {}) {
    const settings = { ...serveSettings(database.url, mailbox.url), DATA_DIR: scratchFolder(), LOG_LEVEL: "silent" };
    const server = await startServer(readSettings("serve", { ...settings, PORT: "0", ...env }), { clock, jobs: [] });
    servers.push(server);
    const url = `http://127.0.0.1:${server.port}`;
    return { ...server, ...apiAt(url), url };
  }
  const askCode = (instance, to, headers?) => instance.guest.post("/auth/request-code", to, headers);
  const onNewDay = () => (ahead += 24 * HOUR_MS);

  before(async () => {
    [database, mailbox, sms] = await Promise.all([createPostgresDatabase(), startMailbox(), startSmsReceiver()]);
    // Both migrate the empty database at once.
    [hub, mailOnly] = await Promise.all([
      startInstance({
        SMS_URL: sms.url,
        SMS_HEADERS: '{"Authorization":"Bearer key"}',
        SMS_BODY: '{"mobile":"{to}","otp":"{code}","message":"{text}"}',
        SMS_DAILY_LIMIT: "4",
        SMS_REMINDERS: "true",
        COMMUNITY_NAME: 'The "Example" Sangh',
        CORS_ORIGINS: "https://www.example.org",
        SENTRY_DSN: "https://key@crashes.example.org/7",
      }),
      startInstance({ TRUSTED_PROXIES: "none" }),
    ]);
  });

  after(async () => {
    await Promise.all([...servers, mailbox, sms].map((server) => server.close()));
    await database.drop();
  });

  test("a code is e-mailed, works on another instance, and 000000 does not", async () => {
    const email = "meena@example.org";
    await ok(askCode(hub, { email }));
    const code = mailbox.codeFor(email);
    await refused(hub.guest.post("/auth/verify", { email, code: "000000" }), 400, "CODE_INVALID");
    await refused(askCode(mailOnly, { email }), 429, "RATE_LIMITED");
    assert.ok((await ok(mailOnly.guest.post("/auth/verify", { email, code }))).accessToken);
  });

  test("only the configured ways to sign in are offered", async () => {
    const { signInMethods, fixedCode, mode } = await ok(mailOnly.guest.get("/community"));
    assert.deepEqual([signInMethods, fixedCode, mode], [["email"], null, "serve"]);
    assert.deepEqual((await ok(hub.guest.get("/community"))).signInMethods, ["phone", "email"]);
    await refused(askCode(mailOnly, { phone: "9876500001" }), 409, "SMS_NOT_OFFERED");
  });

  test("a failed send is told, and can be tried again at once", async () => {
    for (const to of [{ email: "retry@example.org" }, { phone: "9876500002" }]) {
      [mailbox.refusing, sms.answer] = [true, async () => 500];
      await refused(askCode(hub, to), 503, "CODE_NOT_SENT");
      [mailbox.refusing, sms.answer] = [false, async () => 200];
      await ok(askCode(hub, to));
    }
  });

  test("SMS goes in the operator's format, to listed countries, up to a daily ceiling", async () => {
    onNewDay();
    sms.messages.length = 0;
    await refused(askCode(hub, { phone: "+44 7400 123456" }), 409, "SMS_COUNTRY_NOT_SERVED");
    for (const last of [1, 2, 3, 4]) await ok(askCode(hub, { phone: `987651000${last}` }));
    await refused(askCode(hub, { phone: "9876510005" }), 409, "SMS_LIMIT_REACHED");
    assert.equal(sms.messages.length, 4);

    const { mobile, otp, message, authorization } = sms.messages[0];
    assert.deepEqual([mobile, authorization], ["+919876510001", "Bearer key"]);
    assert.ok(message.startsWith(`${otp} is your code for The "Example" Sangh.`));
    await ok(hub.guest.post("/auth/verify", { phone: mobile, code: otp }));
    onNewDay();
    await ok(askCode(hub, { phone: "9876510005" }));
  });

  const reminder = { type: "test.reminder", data: {}, onceKey: "once", text: "Your store's plan ends in 7 days." };

  test("a reminder is e-mailed once, and again later if the mail server was down", async () => {
    const member = await joinByMail(hub.url, mailbox, "owner@example.org");
    const received = () => mailbox.sentTo("owner@example.org").filter((text) => text.includes(reminder.text));
    await Promise.all([hub, mailOnly].map(({ ctx }) => remind(ctx, member.id, reminder)));
    mailbox.refusing = true;
    await sendDueReminders(hub.ctx);
    mailbox.refusing = false;
    assert.equal(received().length, 0);

    for (let round = 0; round < 2; round += 1) {
      ahead += HOUR_MS;
      await Promise.all([hub, mailOnly].map(({ ctx }) => sendDueReminders(ctx)));
      assert.equal(received().length, 1);
    }
    assert.match(received()[0], /https:\/\/hub\.example\.org\/app/);
  });

  test("reminders go by SMS only when switched on, and leave half the ceiling for signing in", async () => {
    onNewDay();
    const phone = "9876520001";
    await ok(askCode(hub, { phone }));
    const caller = hub.callerWith(await ok(hub.guest.post("/auth/verify", { phone, code: sms.messages.at(-1).otp })));
    const { id } = await ok(caller.post("/me", { name: "By Phone", city: "Surat", dob: "1960-02-02" }));
    sms.messages.length = 0;

    await remind({ ...hub.ctx, settings: { ...hub.ctx.settings, SMS_REMINDERS: false } }, id, reminder);
    await sendDueReminders(hub.ctx);
    assert.equal(sms.messages.length, 0);

    for (const onceKey of ["a", "b", "c"]) await remind(hub.ctx, id, { ...reminder, onceKey });
    await sendDueReminders(hub.ctx);
    assert.equal(sms.messages.length, 2);
    assert.equal(sms.messages[0].message, `The "Example" Sangh: ${reminder.text}`);
    await ok(askCode(hub, { phone: "9876520002" }));
  });

  test("replies carry security headers, and CORS allows the listed origins only", async () => {
    const headersFor = async (instance, origin) => (await instance.guest.get("/community", { origin })).headers;
    const allowed = await headersFor(hub, "https://www.example.org");
    assert.equal(allowed.get("access-control-allow-origin"), "https://www.example.org");
    assert.match(allowed.get("content-security-policy"), /connect-src [^;]* https:\/\/crashes\.example\.org/);
    assert.match(allowed.get("strict-transport-security"), /max-age/);
    assert.equal(allowed.get("x-content-type-options"), "nosniff");
    for (const instance of [hub, mailOnly])
      assert.equal((await headersFor(instance, "https://other.example")).get("access-control-allow-origin"), null);
  });

  test("local mode refuses this database", () =>
    assert.rejects(
      startServer(readSettings("local", { DATABASE_URL: database.url, DATA_DIR: scratchFolder(), PORT: "0" })),
      /made by `community-hub serve`/,
    ));

  test("stopping lets a request under way finish", async () => {
    onNewDay();
    const leaving = await startInstance({ SMS_URL: sms.url });
    let release;
    sms.answer = () => new Promise((resolve) => (release = resolve));
    const underWay = askCode(leaving, { phone: "9876530001" });
    await eventually(() => release);
    const closed = leaving.close();
    await eventually(() => leaving.guest.get("/health").then(() => false, Boolean));
    release(200);
    await ok(underWay);
    await closed;
  });

  test("the limit for an address can be neither dodged nor shared by everyone", async () => {
    const guess = (instance, from) =>
      instance.guest.post("/auth/verify", { email: "x@example.org", code: "123456" }, { "x-forwarded-for": from });
    async function refusals(instance, addressOf) {
      const replies = await Promise.all(Array.from({ length: 301 }, (_, index) => guess(instance, addressOf(index))));
      return replies.filter(({ status }) => status === 429).length;
    }
    // The proxy appends the true address to whatever the caller claims, and one subscriber holds a whole /64.
    assert.equal(await refusals(hub, (index) => `192.0.2.${index % 250}, 2001:db8:0:1::${index}`), 1);
    await refused(guess(hub, "2001:db8:0:2::1"), 400, "CODE_INVALID");
    assert.ok((await refusals(mailOnly, (index) => `192.0.2.${index % 250}`)) >= 1);
  });
});
