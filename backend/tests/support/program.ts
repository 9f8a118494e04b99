import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

const FROM_SOURCE = [
  process.execPath,
  `--import=${import.meta.resolve("tsx")}`,
  fileURLToPath(new URL("../../src/cli.ts", import.meta.url)),
];

const scratch = mkdtempSync(join(tmpdir(), "hub-program-"));
const running = new Set<() => void>();
process.on("exit", () => {
  running.forEach((kill) => kill());
  rmSync(scratch, { recursive: true, force: true, maxRetries: 3 });
});

/** An empty folder that goes when this process ends. */
export const scratchFolder = () => mkdtempSync(join(scratch, "folder-"));

export async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Tries until `attempt` gives something, and throws its last error when the time is up. */
export async function eventually(attempt, seconds = 60) {
  const deadline = Date.now() + seconds * 1000;
  for (;;) {
    try {
      const result = await attempt();
      if (result) return result;
      throw new Error(`Never came true: ${attempt}`);
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

/** A process with no settings but `env`. `ended` gives its status and all that it printed. */
export function launch(words, env = {}, [command, ...prefix] = FROM_SOURCE) {
  const child = spawn(command, [...prefix, ...words], { cwd: scratch, env: { PATH: process.env.PATH, ...env } });
  const kill = () => child.kill("SIGKILL");
  running.add(kill);
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const ended = once(child, "close").then(([status]) => {
    running.delete(kill);
    return { status, output };
  });
  function stop(signal = "SIGTERM") {
    child.kill(signal);
    return ended;
  }
  return { child, ended, stop, output: () => output };
}

export const runProgram = (words, env?, program?) => launch(words, env, program).ended;

/** Starts `local` or `serve`, and waits until it says that it is ready. */
export async function startProgram(mode, env, program?) {
  const launched = launch([mode], { PORT: "0", ...env }, program);
  const address = () => /is ready: (http:\S+)\/app/.exec(launched.output())?.[1];
  await eventually(() => address() ?? launched.child.exitCode !== null, 120);
  if (!address()) throw new Error(`The program stopped:\n${(await launched.ended).output}`);
  return { ...launched, url: address() };
}
