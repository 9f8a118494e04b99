import { isIPv6 } from "node:net";
import ipaddr from "ipaddr.js";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ApiError } from "../api-error";
import { keyedHash, type Keys } from "../config/keys";
import type { Settings } from "../config/settings";
import type { Database } from "../db/database";

export interface RateLimit {
  name: string;
  points: number;
  seconds: number;
  /** Counted in the database, across instances. Use such a limit outside any transaction. */
  shared?: boolean;
}

/** An IPv6 subscriber holds a whole /64, and could take a new address for each request. */
function subscriberOf(who: string): string {
  if (!isIPv6(who)) return who;
  const address = ipaddr.process(who);
  return address.kind() === "ipv4" ? address.toString() : address.toByteArray().slice(0, 8).join(":");
}

export function createRateLimits(database: Database, settings: Settings, keys: Keys) {
  const limiters = new Map<string, RateLimiterMemory | RateLimiterPostgres>();
  const storeClient = {
    query: ({ text, values }: { text: string; values: unknown[] }) =>
      database.query(text, values).then(({ rows }) => ({ rows, rowCount: rows.length })),
  };

  function limiterFor({ name, points, seconds, shared }: RateLimit) {
    const options = { keyPrefix: name, points, duration: seconds };
    const limiter =
      limiters.get(name) ??
      (shared
        ? new RateLimiterPostgres({
            ...options,
            storeClient,
            storeType: "pool",
            tableName: "rate_limits",
            tableCreated: true,
            clearExpiredByTimeout: false,
          })
        : new RateLimiterMemory(options));
    limiters.set(name, limiter);
    return limiter;
  }

  const keyOf = (limit: RateLimit, who: string) =>
    limit.shared ? keyedHash(keys.identifiers, subscriberOf(who)) : subscriberOf(who);

  return {
    /** Counts one use, and refuses it past the limit. */
    async consume(limit: RateLimit, who: string): Promise<void> {
      if (settings.RATE_LIMITS === "off") return;
      await limiterFor(limit)
        .consume(keyOf(limit, who))
        .catch((refusal: unknown) => {
          if (!(refusal instanceof RateLimiterRes)) throw refusal;
          throw new ApiError("RATE_LIMITED", { seconds: Math.max(1, Math.ceil(refusal.msBeforeNext / 1000)) });
        });
    },
    /** Gives a use back, for limits that count only failures. */
    async refund(limit: RateLimit, who: string): Promise<void> {
      if (settings.RATE_LIMITS === "on") await limiterFor(limit).reward(keyOf(limit, who));
    },
  };
}
export type RateLimits = ReturnType<typeof createRateLimits>;
