import { z } from "zod";
import { endpoint } from "./endpoint";
import { id, instant } from "./fields";
import { pageOf, pageQuery } from "./paging";

const eventData = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));
export type EventData = z.output<typeof eventData>;

/** What `/ws` sends. An event that also waits in the inbox has `inbox: true`. */
export interface LiveEvent {
  type: string;
  data: EventData;
  inbox?: boolean;
}

/** The WebSocket close code for a missing or bad token, or an ended session. */
export const SOCKET_UNAUTHORIZED = 4401;

export const notification = z.object({ id, type: z.string(), data: eventData, read: z.boolean(), createdAt: instant });
export type Notification = z.output<typeof notification>;

export const notificationEndpoints = {
  list: endpoint({
    method: "get",
    path: "/me/notifications",
    access: "member",
    summary: "The inbox, newest first",
    query: pageQuery,
    reply: pageOf(notification).extend({ unread: z.number() }),
  }),
  markRead: endpoint({
    method: "post",
    path: "/me/notifications/read",
    access: "member",
    summary: "Mark notifications read, up to and including one",
    body: z.object({ upToId: id }),
  }),
};
