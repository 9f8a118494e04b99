import type { Logger } from "pino";
import { channelSender } from "./adapters/codes/channel-sender";
import { openChannels } from "./adapters/codes/channels";
import { terminalSender } from "./adapters/codes/terminal-sender";
import { openMediaStore } from "./adapters/media/media-store";
import { openSocketHub } from "./adapters/realtime/socket-hub";
import { createApp } from "./app";
import { localSecret } from "./config/data-dir";
import { deriveKeys } from "./config/keys";
import { createLogger } from "./config/logger";
import type { Settings } from "./config/settings";
import type { Clock, Context } from "./context";
import { adoptDatabase } from "./db/compatibility";
import { openDatabase, type Database } from "./db/database";
import { drain, listen, serverFor } from "./http-server";
import { JOBS } from "./jobs";
import type { Job } from "./jobs/job";
import { createScheduler, type Scheduler } from "./jobs/scheduler";
import { createAuthenticator } from "./services/auth/authenticator";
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

async function createContext(
  settings: Settings,
  database: Database,
  log: Logger,
  clock: Clock,
  scheduler: Scheduler,
): Promise<Context> {
  const keys = deriveKeys(settings.SECRET_KEY ?? (await localSecret(settings.DATA_DIR)));
  const channels = await openChannels(settings);
  return {
    db: database.db,
    transactional: false,
    clock,
    settings,
    keys,
    log,
    media: await openMediaStore(settings),
    codes: settings.mode === "local" ? terminalSender(settings) : channelSender(settings, channels),
    channels,
    limits: createRateLimits(database, settings, keys),
    authenticate: createAuthenticator({ db: database.db, keys, clock }),
    runJobSoon: scheduler.runSoon,
  };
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
    const log = createLogger(settings);
    const database = await openDatabase(settings, log);
    closers.push(database.close);

    const ctx = await database.exclusively(async () => {
      await adoptDatabase(database, settings.mode);
      const scheduler = createScheduler(database);
      const ctx = await createContext(settings, database, log, clock, scheduler);
      await loadStarterContent(ctx);
      if (settings.SAMPLE_DATA) await (await import("./samples")).loadSamples(ctx);
      if (jobs.length > 0) closers.push(await scheduler.start(ctx, jobs));
      return ctx;
    });

    const server = serverFor(createApp(ctx));
    closers.push(() => drain(server));
    closers.push(await openSocketHub(ctx, database, server));
    return { ctx, port: await listen(server, settings), close };
  } catch (error) {
    await close();
    throw error;
  }
}
