import { spawn } from "node:child_process";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const address = /http:\/\/[\d.:]+/.exec(line);
    if (address) return address[0];
  }
  throw new Error("The server did not start. Run `npm run build` first.");
}

/** Once for all test files, since a code works only once. */
async function signInAdmin(address) {
  const post = (path, body) =>
    fetch(address + path, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ email: "admin@example.org", ...body }),
    });
  await post("/auth/request-code");
  return (await (await post("/auth/verify", { code: "000000" })).json()).accessToken;
}

/** Starts the built program with its sample data, for every test file to call. */
export default async function startServer() {
  const dataDir = mkdtempSync(join(tmpdir(), "hub-app-test-"));
  const env = {
    PATH: process.env.PATH,
    PORT: "0",
    DATA_DIR: dataDir,
    RATE_LIMITS: "off",
    PAYMENT_PROVIDER: "upi",
    UPI_ID: "sangh@examplebank",
    UPI_NAME: "Sample Sangh",
  };
  const server = spawn(
    process.execPath,
    [fileURLToPath(new URL("../../../backend/dist/bin/community-hub.js", import.meta.url)), "local"],
    {
      env,
      cwd: dataDir,
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  globalThis.testServer = { server, dataDir };
  const address = await addressOf(server);
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: address,
    ADMIN_TOKEN: await signInAdmin(address),
    PHONE_FILES: dataDir,
  });
}
