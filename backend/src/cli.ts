import { config } from "dotenv";
import { fixedCodeOf, readSettings } from "./config/settings";
import { StartupError } from "./config/startup-error";
import { startServer } from "./server";

async function runLocal(): Promise<void> {
  config({ quiet: true });
  const settings = readSettings("local", process.env);
  const server = await startServer(settings);
  const code = fixedCodeOf(settings);
  console.log(`${settings.COMMUNITY_NAME} is ready: http://${settings.HOST}:${server.port}/app`);
  console.log(`Sign in with any phone number or e-mail. ${code ? `The code is ${code}.` : "Codes are printed here."}`);
  console.log(`Admin: ${settings.ADMIN_IDENTIFIERS.join(", ")}`);
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => void server.close().then(() => process.exit()));
}

await runLocal().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
