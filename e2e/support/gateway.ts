import { once } from "node:events";
import { createServer, request as ask } from "node:http";
import { connect } from "node:net";
import { pipeline } from "node:stream";
import { text } from "node:stream/consumers";
import { test as base } from "./fixtures";

const HASHED_SCRIPT = /(?<=-[\w-]{8})\.js\b/g;

/** A proxy on loopback, through which the test's server can seem slow, down or newly released. */
async function startGateway(serverUrl) {
  const upstream = { host: "127.0.0.1", port: Number(new URL(serverUrl).port) };
  const sockets = new Set();
  let state = "up";
  let held = [];
  let release = "";

  /** A release renames every script, as a changed build does, and the earlier names are gone. */
  async function serveRelease(request, response) {
    const reply = await fetch(serverUrl + request.url.replace(`.${release}.js`, ".js"));
    const gone = request.url.search(HASHED_SCRIPT) >= 0;
    const body = (await text(reply.body)).replace(HASHED_SCRIPT, `.${release}.js`);
    response
      .writeHead(gone ? 404 : reply.status, { "content-type": reply.headers.get("content-type") })
      .end(body.replaceAll('revision:"', `revision:"${release}`));
  }

  function pass(request, response) {
    if (state === "hanging") return held.push(() => pass(request, response));
    if (state === "bad gateway") return response.writeHead(502, { "content-type": "text/html" }).end("<h1>502</h1>");
    const { url: path, method, headers } = request;
    if (release && /^\/app\/(?!.*\.png$)/.test(path))
      return serveRelease(request, response).catch(() => response.destroy());
    const forwarded = ask({ ...upstream, path, method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(forwarded.on("error", () => response.destroy()));
  }

  function passSocket(request, socket) {
    if (state === "hanging") return held.push(() => passSocket(request, socket));
    if (state === "bad gateway") return socket.end("HTTP/1.1 502 Bad Gateway\r\n\r\n");
    const server = connect(upstream);
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    server.write(`GET ${request.url} HTTP/1.1\r\n${headers.join("")}\r\n`);
    pipeline(socket, server, socket, () => undefined);
  }

  const gateway = createServer(pass)
    .on("upgrade", passSocket)
    .on("connection", (socket) => sockets.add(socket.on("error", () => undefined)));
  await once(gateway.listen(0, "127.0.0.1"), "listening");
  const { port } = gateway.address();

  function fail(how: "hanging" | "refusing" | "bad gateway") {
    state = how;
    if (how === "refusing") gateway.close();
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    /** For `openApp`. */
    options: { baseURL: `http://127.0.0.1:${port}/app/`, serviceWorkers: "allow" },
    fail,
    recover() {
      if (state === "refusing") gateway.listen(port, "127.0.0.1");
      state = "up";
      held.forEach((resume) => resume());
      held = [];
    },
    publish: (name) => void (release = name),
  };
}

export const test = base.extend({
  gateway: async ({ hub }, use) => {
    const gateway = await startGateway(hub.url);
    await use(gateway);
    gateway.fail("refusing");
  },
});

export const workerInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);
