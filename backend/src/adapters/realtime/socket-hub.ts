import type { Server } from "node:http";
import { SOCKET_UNAUTHORIZED, type LiveEvent } from "@hub/contract/notifications";
import { WebSocketServer, type WebSocket } from "ws";
import { z } from "zod";
import { ApiError } from "../../api-error";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { mayReachServer } from "../../middleware/loopback.middleware";
import type { Session } from "../../services/actor";
import { blockedEitherWay } from "../../services/blocks.service";
import { EVENT_CHANNEL, type Broadcast } from "../../services/events.service";

const AUTH_WITHIN_MS = 5000;
const HEARTBEAT_MS = 30_000;
const MAX_MESSAGE_BYTES = 4096;
const TRY_AGAIN = 1013;

const authMessage = z.object({ type: z.literal("auth"), token: z.string() });

/** Serves `/ws`: passes each event from the database's channel to this process's sockets. Returns the closer. */
export async function openSocketHub(ctx: Context, database: Database, server: Server): Promise<() => void> {
  const hub = new WebSocketServer({ noServer: true, path: "/ws", maxPayload: MAX_MESSAGE_BYTES });
  const sessions = new Map<WebSocket, Session>();
  const socketsByMember = new Map<string, Set<WebSocket>>();
  const awaitingPong = new WeakSet<WebSocket>();

  async function admit(socket: WebSocket, message: string): Promise<void> {
    const { token } = authMessage.parse(JSON.parse(message));
    const session = await ctx.authenticate(token);
    if (!session.member) throw new ApiError("PROFILE_REQUIRED");
    if (socket.readyState !== socket.OPEN) return;

    const memberId = session.member.id;
    const own = socketsByMember.get(memberId) ?? new Set();
    socketsByMember.set(memberId, own.add(socket));
    sessions.set(socket, session);
    socket.once("close", () => {
      sessions.delete(socket);
      own.delete(socket);
      if (own.size === 0) socketsByMember.delete(memberId);
    });
    // An app cannot see the protocol's own pings. One that reads nothing must not fill our memory.
    socket.on("message", () => socket.bufferedAmount === 0 && socket.send(JSON.stringify({ type: "pong" })));
    socket.send(JSON.stringify({ type: "ready" }));
  }

  function greet(socket: WebSocket): void {
    const deadline = setTimeout(() => socket.close(SOCKET_UNAUTHORIZED), AUTH_WITHIN_MS).unref();
    socket.on("error", () => socket.terminate()).on("pong", () => awaitingPong.delete(socket));
    socket.once("message", (message) => {
      clearTimeout(deadline);
      admit(socket, String(message)).catch(() => socket.close(SOCKET_UNAUTHORIZED));
    });
  }

  function send(memberIds: Iterable<string>, event: LiveEvent): void {
    const message = Buffer.from(JSON.stringify(event));
    for (const memberId of memberIds)
      socketsByMember.get(memberId)?.forEach((socket) => socket.send(message, { binary: false }));
  }

  async function deliver(message: Broadcast): Promise<void> {
    if (sessions.size === 0) return;
    if (message.kind === "members") return send(message.memberIds, message.event);
    if (message.kind === "everyone") {
      const blocked = new Set(await blockedEitherWay(ctx, message.authorId));
      return send(
        [...socketsByMember.keys()].filter((memberId) => !blocked.has(memberId)),
        message.event,
      );
    }
    for (const [socket, { id, accountId }] of sessions) {
      if (accountId === message.accountId && id === (message.sessionId ?? id)) socket.close(SOCKET_UNAUTHORIZED);
    }
  }

  server.on("upgrade", (request, connection, head) => {
    if (mayReachServer(ctx.settings, request.headers)) hub.handleUpgrade(request, connection, head, greet);
    else connection.destroy();
  });

  await database.listen(EVENT_CHANNEL, {
    onMessage: (payload) =>
      void deliver(JSON.parse(payload) as Broadcast).catch((error: unknown) =>
        ctx.log.error({ error }, "event not delivered"),
      ),
    // Clients refetch when they reconnect, which covers whatever was missed.
    onGap: () => hub.clients.forEach((socket) => socket.close(TRY_AGAIN)),
  });

  const heartbeat = setInterval(() => {
    for (const socket of hub.clients) {
      if (awaitingPong.has(socket)) socket.terminate();
      awaitingPong.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_MS);

  return () => {
    clearInterval(heartbeat);
    hub.clients.forEach((socket) => socket.terminate());
    hub.close();
  };
}
