#!/usr/bin/env node
import { config } from "dotenv";
import manifest from "../../package.json" with { type: "json" };
import { run } from "./commands/run";
import { readSettings } from "./config/settings";
import { StartupError } from "./config/startup-error";

const HELP = `Usage: community-hub <command>

Commands:
  local            Try it on this computer, with an embedded database and sample data
  serve            Run it for a real community, on PostgreSQL

Options:
  -h, --help       Show this help
  -v, --version    Show the version

Settings come from the environment, or from a .env file in the current folder.
They are listed in docs/settings.md, and \`serve\` names any that it lacks.`;

async function main(words: string[]): Promise<void> {
  if (words.includes("--help") || words.includes("-h")) return console.log(HELP);
  if (words.includes("--version") || words.includes("-v")) return console.log(manifest.version);

  config({ quiet: true });
  const [command] = words;
  if (words.length === 1 && (command === "local" || command === "serve"))
    return run(readSettings(command, process.env));
  throw new StartupError(command ? `Not understood: ${words.join(" ")}\n\n${HELP}` : HELP);
}

await main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
