import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { json, text } from "node:stream/consumers";
import pg from "pg";
import { SMTPServer } from "smtp-server";
import { apiAt, ok } from "./api";
import { POSTGRES_URL } from "./test-server";

export const needsPostgres = { skip: !POSTGRES_URL && "set TEST_DATABASE_URL" };

export async function queryAt(databaseUrl, statement, values?) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

/** A real SMTP server on loopback. It turns mail away while `refusing` is set. */
export async function startMailbox() {
  const mailbox = { messages: [], refusing: false };
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong password")),
    onRcptTo: (_address, _session, done) => done(mailbox.refusing ? new Error("No such mailbox") : undefined),
    async onData(stream, { envelope }, done) {
      mailbox.messages.push({ to: envelope.rcptTo[0].address, text: (await text(stream)).replaceAll("=\r\n", "") });
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(mailbox, {
    url: `smtp://hub:p%40ss@127.0.0.1:${server.server.address().port}`,
    sentTo: (email) => mailbox.messages.filter(({ to }) => to === email).map(({ text }) => text),
    codeFor: (email) => /(\d{6}) is your code/.exec(mailbox.sentTo(email).at(-1))[1],
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}

/** An SMS endpoint on loopback, which answers with what `answer` gives. */
export async function startSmsReceiver() {
  const receiver = { messages: [], answer: async () => 200 };
  const server = createServer(async (request, response) => {
    receiver.messages.push({ ...(await json(request)), authorization: request.headers.authorization });
    response.writeHead(await receiver.answer()).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(receiver, {
    url: `http://127.0.0.1:${server.address().port}/send`,
    close: () => server.close().closeAllConnections(),
  });
}

const SECRET_KEY = randomBytes(32).toString("hex");

/** The least that `serve` starts with. */
export const serveSettings = (databaseUrl, smtpUrl) => ({
  DATABASE_URL: databaseUrl,
  SECRET_KEY,
  PUBLIC_URL: "https://hub.example.org",
  TRUSTED_PROXIES: "loopback",
  ADMIN_IDENTIFIERS: "office@example.org",
  SMTP_URL: smtpUrl,
  MAIL_FROM: "hub@example.org",
  UPI_ID: "sangh@bank",
  UPI_NAME: "Example Sangh",
});

/** Signs in with the e-mailed code and sets up a profile. */
export async function joinByMail(url, mailbox, email) {
  const { guest, callerWith } = apiAt(url);
  await ok(guest.post("/auth/request-code", { email }));
  const caller = callerWith(await ok(guest.post("/auth/verify", { email, code: mailbox.codeFor(email) })));
  const member = await ok(caller.post("/me", { name: "Test Member", city: "Jaipur", dob: "1980-01-31" }));
  return { ...caller, member, id: member.id };
}
