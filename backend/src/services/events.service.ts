import type { LiveEvent } from "@hub/contract/notifications";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { preparedSql } from "../db/prepared";

export const EVENT_CHANNEL = "hub_events";

/** NOTIFY carries 8,000 bytes; this many ids leave half of it for the event. */
const IDS_PER_MESSAGE = 100;

export type Broadcast =
  | { kind: "members"; memberIds: string[]; event: LiveEvent }
  | { kind: "everyone"; authorId: string; event: LiveEvent }
  | { kind: "sessionsEnded"; accountId: string; sessionId?: string };

const publish = preparedSql(sql`select pg_notify(${EVENT_CHANNEL}, ${sql.placeholder("message")})`);

/** Reaches the sockets of every instance, once the caller's transaction commits. */
export async function broadcast(ctx: Context, message: Broadcast): Promise<void> {
  await publish(ctx.db).execute({ message: JSON.stringify(message) });
}

/** Keep `event.data` small: ids and short names. */
export async function sendToMembers(ctx: Context, memberIds: string[], event: LiveEvent): Promise<void> {
  for (let start = 0; start < memberIds.length; start += IDS_PER_MESSAGE) {
    await broadcast(ctx, { kind: "members", memberIds: memberIds.slice(start, start + IDS_PER_MESSAGE), event });
  }
}
