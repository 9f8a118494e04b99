import cluster from "node:cluster";
import { once } from "node:events";

const REPLACE_AFTER_MS = 1000;

export function onStopSignal(stop: () => void): void {
  let stopping = false;
  // A terminal signals the whole process group, and npm or the primary passes the signal on again.
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => {
      if (!stopping) stop();
      stopping = true;
    });
}

/** Keeps `count` workers listening on one port, which it returns once all are ready. */
export async function superviseWorkers(count: number): Promise<number> {
  let state: "starting" | "running" | "stopping" = "starting";
  function stopWorkers() {
    state = "stopping";
    for (const worker of Object.values(cluster.workers ?? {})) worker?.process.kill("SIGTERM");
  }
  onStopSignal(stopWorkers);
  // Half the default, which saves each worker memory at no cost in speed.
  cluster.setupPrimary({ execArgv: [...process.execArgv, "--max-semi-space-size=8"] });

  cluster.on("exit", (worker, status, signal) => {
    if (state === "starting") process.exit(1);
    if (state === "stopping") return;
    console.error(`Worker ${worker.process.pid} ended (${signal ?? status}). Starting another.`);
    setTimeout(() => state === "running" && cluster.fork(), REPLACE_AFTER_MS);
  });

  const startWorker = async () => ((await once(cluster.fork(), "listening")) as [{ port: number }])[0].port;
  // The first goes alone, so that a reason not to start is told once.
  const port = await startWorker();
  await Promise.all(Array.from({ length: count - 1 }, startWorker));
  state = "running";
  return port;
}
