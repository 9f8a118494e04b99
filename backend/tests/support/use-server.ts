import { after } from "node:test";
import { startTestServer } from "./test-server";

/** One server for a whole spec file: `const hub = await useServer()`. */
export async function useServer(env = {}, scheduled = []) {
  const server = await startTestServer(env, scheduled);
  after(server.close);
  return server;
}
