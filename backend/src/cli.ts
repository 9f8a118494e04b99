#!/usr/bin/env node
import { config } from "dotenv";
import manifest from "../../package.json" with { type: "json" };
import { run } from "./commands/run";
import { readSettings, readStorageSettings } from "./config/settings";
import { StartupError } from "./config/startup-error";
import { Outage } from "./outage";

const HELP = `Usage: community-hub <command>

Commands:
  local            Try it on this computer, with an embedded database and sample data
  serve            Run it for a real community, on PostgreSQL
  backup <file>    Save the database and the media in one file
  restore <file>   Put a backup into an empty database

Options:
  -h, --help       Show this help
  -v, --version    Show the version

Settings come from the environment, or from a .env file in the current folder.
They are listed in docs/settings.md, and \`serve\` names any that it lacks.`;

const isFileError = (error: unknown): error is Error => error instanceof Error && "syscall" in error;

async function main(words: string[]): Promise<void> {
  if (words.includes("--help") || words.includes("-h")) return console.log(HELP);
  if (words.includes("--version") || words.includes("-v")) return console.log(manifest.version);

  config({ quiet: true });
  const [command, file, ...extra] = words;
  if (!file && (command === "local" || command === "serve")) return run(readSettings(command, process.env));
  if (file && extra.length === 0 && (command === "backup" || command === "restore")) {
    const act =
      command === "backup" ? (await import("./backup/backup")).backUp : (await import("./backup/restore")).restore;
    return console.log(await act(readStorageSettings(process.env), file));
  }
  throw new StartupError(command ? `Not understood: ${words.join(" ")}\n\n${HELP}` : HELP);
}

await main(process.argv.slice(2)).catch((error: unknown) => {
  const canBeMended = error instanceof StartupError || error instanceof Outage || isFileError(error);
  console.error(canBeMended ? error.message : error);
  process.exit(1);
});
