import { memberEndpoints } from "@hub/contract/members";
import { once } from "node:events";
import { createServer } from "node:http";
import { call, http } from "../src/api/client";
import { currentSession, saveSession, storedSession } from "../src/store/session.store";
import { joinOnThisPhone } from "./support/members";

const readMe = () => call(memberEndpoints.me, {});

async function joinWithExpiredToken() {
  const member = await joinOnThisPhone();
  await saveSession({ ...currentSession(), accessToken: "expired" });
  return member;
}

function onRefresh(change) {
  http.interceptors.request.use((request) => (request.url === "/auth/refresh" ? { ...request, ...change() } : request));
}

afterEach(() => http.interceptors.request.clear());

test("five parallel 401s cause one refresh", async () => {
  const { me, tokens } = await joinWithExpiredToken();
  const refreshed = jest.fn();
  onRefresh(refreshed);
  const replies = await Promise.all([1, 2, 3, 4, 5].map(readMe));
  expect(replies.map(({ id }) => id)).toEqual(Array(5).fill(me.id));
  expect(refreshed).toHaveBeenCalledTimes(1);
  expect((await storedSession()).refreshToken).not.toBe(tokens.refreshToken);
});

test.each([
  ["a 500", (response) => response.writeHead(500).end()],
  ["a time-out", () => undefined],
])("%s on refresh keeps the session", async (_, answer) => {
  const { me } = await joinWithExpiredToken();
  const faulty = createServer((_request, response) => answer(response)).listen(0, "127.0.0.1");
  await once(faulty, "listening");
  onRefresh(() => ({ baseURL: `http://127.0.0.1:${faulty.address().port}`, timeout: 300 }));
  await expect(readMe()).rejects.toThrow("UNREACHABLE");
  faulty.close().closeAllConnections();

  http.interceptors.request.clear();
  expect((await readMe()).id).toBe(me.id);
});

test("a 401 on refresh signs the member out", async () => {
  const { api } = await joinOnThisPhone();
  await api("post", "/auth/sign-out");
  await expect(readMe()).rejects.toThrow("UNAUTHORIZED");
  expect([currentSession(), await storedSession()]).toEqual([null, null]);
});
