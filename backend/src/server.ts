import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { terminalSender } from "./adapters/codes/terminal-sender";
import { diskStore } from "./adapters/media/disk-store";
import { openSocketHub } from "./adapters/realtime/socket-hub";
import { createApp } from "./app";
import { localSecret, lockDataDir } from "./config/data-dir";
import { deriveKeys } from "./config/keys";
import { createLogger } from "./config/logger";
import type { Settings } from "./config/settings";
import type { Clock, Context } from "./context";
import { openDatabase } from "./db/database";
import { JOBS } from "./jobs";
import type { Job } from "./jobs/job";
import { startScheduler } from "./jobs/scheduler";
import { loadSamples } from "./samples";
import { loadStarterContent } from "./services/dharma/starter-content.service";
import { createRateLimits } from "./services/rate-limits.service";

interface ServerOptions {
  clock?: Clock;
  jobs?: Job[];
}

export interface RunningServer {
  ctx: Context;
  port: number;
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  { clock = { now: () => new Date() }, jobs = JOBS }: ServerOptions = {},
): Promise<RunningServer> {
  const closers: (() => unknown)[] = [];
  async function close(): Promise<void> {
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    closers.push(await lockDataDir(settings.DATA_DIR));
    const log = createLogger(settings);
    const keys = deriveKeys(await localSecret(settings.DATA_DIR));
    const database = await openDatabase(settings, log);
    closers.push(database.close);
    await database.migrate();

    const ctx: Context = {
      db: database.db,
      transactional: false,
      clock,
      settings,
      keys,
      log,
      media: diskStore(join(settings.DATA_DIR, "media")),
      codes: terminalSender(settings),
      limits: createRateLimits(database, settings, keys),
    };
    await loadStarterContent(ctx);
    if (settings.SAMPLE_DATA) await loadSamples(ctx);
    if (jobs.length > 0) closers.push(await startScheduler(ctx, database, jobs));

    const server = createServer(createApp(ctx));
    closers.push(() => new Promise((resolve) => server.close(resolve).closeAllConnections()));
    closers.push(await openSocketHub(ctx, database, server));
    await once(server.listen(settings.PORT, settings.HOST), "listening");
    return { ctx, port: (server.address() as AddressInfo).port, close };
  } catch (error) {
    await close();
    throw error;
  }
}
