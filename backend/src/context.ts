import type { Logger } from "pino";
import type { Channels } from "./adapters/codes/channels";
import type { CodeSender } from "./adapters/codes/code-sender";
import type { MediaStore } from "./adapters/media/media-store";
import type { Keys } from "./config/keys";
import type { Settings } from "./config/settings";
import type { Db } from "./db/database";
import type { Session } from "./services/actor";
import type { RateLimits } from "./services/rate-limits.service";

export interface Clock {
  now(): Date;
}

/** All that a service needs from outside. Inside `inTransaction`, `db` is the transaction. */
export interface Context {
  db: Db;
  transactional: boolean;
  clock: Clock;
  settings: Settings;
  keys: Keys;
  log: Logger;
  media: MediaStore;
  codes: CodeSender;
  channels: Channels;
  limits: RateLimits;
  authenticate(accessToken: string): Promise<Session>;
  /** Queues a run of a started job, unless one waits already. Call it outside any transaction. */
  runJobSoon(name: string): Promise<void>;
}

/** Runs `work` in the caller's transaction, or in a new one. Name its parameter `ctx` to hide the outer one. */
export function inTransaction<Result>(ctx: Context, work: (ctx: Context) => Promise<Result>): Promise<Result> {
  return ctx.transactional ? work(ctx) : ctx.db.transaction((db) => work({ ...ctx, db, transactional: true }));
}
