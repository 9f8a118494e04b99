import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { useServer } from "./support/use-server";

const hub = await useServer();
const member = await hub.join();
const MEGABYTE = 1024 * 1024;

/** Sends the start of a body and never its end, so only a server that does not wait for the rest answers. */
async function assertRefusedEarly(path, headers, start) {
  const signal = AbortSignal.timeout(20_000);
  const authorization = `Bearer ${member.tokens.accessToken}`;
  const sending = request(hub.url + path, { method: "POST", headers: { authorization, ...headers }, signal });
  sending.write(start);
  const [response] = await once(sending, "response");
  assert.deepEqual([response.statusCode, (await json(response)).error], [413, "TOO_LARGE"]);
  sending.destroy();
}

for (const [kind, length] of [
  ["a stated length", { "content-length": 1024 * MEGABYTE }],
  ["no stated length", {}],
]) {
  test(`an oversized body of ${kind} is refused before it ends`, () =>
    assertRefusedEarly("/auth/request-code", length, Buffer.alloc(MEGABYTE, " ")));

  test(`an oversized file of ${kind} is refused before it ends`, () =>
    assertRefusedEarly(
      "/media",
      { ...length, "content-type": "multipart/form-data; boundary=edge" },
      `--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n${"x".repeat(12 * MEGABYTE)}`,
    ));
}

test("an oversized socket message closes the socket before it ends", async () => {
  const { socket } = await member.listen();
  socket.send("x".repeat(5000), { fin: false });
  await once(socket, "close", { signal: AbortSignal.timeout(20_000) });
});
