import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import sharp from "sharp";
import { WebSocket } from "ws";

export const photo = (width = 64, height = 48, background = "#e8a33d") =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export function fileForm(bytes, fields = {}, name = "upload.bin") {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.set(field, value);
  form.set("file", new Blob([bytes]), name);
  return form;
}

/** The reply's body, after asserting that it is a success. */
export async function ok(pending) {
  const { status, body } = await pending;
  assert.ok(status >= 200 && status < 300, `Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** The reply's body, after asserting its status and error code. */
export async function refused(pending, status, error) {
  const reply = await pending;
  assert.deepEqual([reply.status, reply.body?.error], [status, error], JSON.stringify(reply.body));
  return reply.body;
}

/** Callers of a running server. Each method gives `{ status, headers, body }`; a file's body is a Buffer. */
export function apiAt(url) {
  async function send(method, path, body?, headers = {}) {
    const asIs = body instanceof FormData || typeof body === "string";
    const response = await fetch(new URL(path, url), {
      method,
      headers: { ...(body instanceof FormData ? {} : { "content-type": "application/json" }), ...headers },
      body: asIs ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  const verbs = (request) => ({
    request,
    get: (path, headers?) => request("GET", path, undefined, headers),
    post: (path, body?, headers?) => request("POST", path, body, headers),
    put: (path, body?, headers?) => request("PUT", path, body, headers),
    patch: (path, body?, headers?) => request("PATCH", path, body, headers),
    delete: (path, headers?) => request("DELETE", path, undefined, headers),
  });

  function callerWith(tokens) {
    async function request(method, path, body?, headers = {}) {
      const attempt = () => send(method, path, body, { authorization: `Bearer ${tokens.accessToken}`, ...headers });
      const reply = await attempt();
      if (reply.status !== 401) return reply;
      const renewed = await send("POST", "/auth/refresh", { refreshToken: tokens.refreshToken });
      if (renewed.status !== 200) return reply;
      Object.assign(tokens, renewed.body);
      return attempt();
    }

    return {
      ...verbs(request),
      tokens,
      points: async () => (await ok(request("GET", "/me"))).points,
      upload: async (purpose, bytes?) =>
        (await ok(request("POST", "/media", fileForm(bytes ?? (await photo()), { purpose })))).url,
      /** An open `/ws` connection: `events` holds all it got, and `next(type)` waits for one more. */
      async listen() {
        await request("GET", "/me");
        const socket = new WebSocket(`${url.replace("http", "ws")}/ws`);
        const events = [];
        const taken = new Set();
        socket.on("message", (message) => events.push(JSON.parse(String(message))));
        async function next(type) {
          const signal = AbortSignal.timeout(10_000);
          let event;
          while (!(event = events.find((seen) => seen.type === type && !taken.has(seen))))
            await once(socket, "message", { signal });
          taken.add(event);
          return event;
        }
        await once(socket, "open");
        socket.send(JSON.stringify({ type: "auth", token: tokens.accessToken }));
        await next("ready");
        return { socket, events, next };
      },
    };
  }

  async function signIn(identifier) {
    await ok(send("POST", "/auth/request-code", identifier));
    const { member, ...tokens } = await ok(send("POST", "/auth/verify", { ...identifier, code: "000000" }));
    return { ...callerWith(tokens), identifier, member };
  }

  /** Signs in and sets up the profile if there is none. Takes `phone` or `email`, and profile fields. */
  async function join({ phone = undefined, email = `${randomUUID()}@example.org`, ...profile } = {}) {
    const caller = await signIn(phone ? { phone } : { email });
    const member =
      caller.member ??
      (await ok(caller.post("/me", { name: "Test Member", city: "Jaipur", dob: "1990-05-17", ...profile })));
    return { ...caller, member, id: member.id };
  }

  return {
    guest: verbs(send),
    callerWith,
    signIn,
    join,
    admin: () => join({ email: "admin@example.org", name: "Test Admin" }),
  };
}
