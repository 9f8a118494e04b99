import { once } from "node:events";
import { rmSync } from "node:fs";

export default async function stopServer() {
  const { server, dataDir } = globalThis.testServer;
  server.kill();
  await once(server, "exit");
  rmSync(dataDir, { recursive: true });
}
