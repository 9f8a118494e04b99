import { SOCKET_UNAUTHORIZED, type LiveEvent } from "@hub/contract/notifications";
import { probeServer, replaceAccessToken } from "../api/client";
import { SERVER_URL } from "../device/server-url";
import { currentSession } from "../store/session.store";

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const PING_EVERY_MS = 30_000;

interface SocketHandlers {
  onEvent(event: LiveEvent): void;
  /** Events may have been missed while the socket was down. */
  onReconnected(): void;
}

/** Keeps `/ws` open, with backoff, until the returned function is called. */
export function keepSocketOpen({ onEvent, onReconnected }: SocketHandlers): () => void {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout>;
  let pinging: ReturnType<typeof setInterval>;
  let failures = 0;

  function hangUp(): void {
    clearTimeout(retry);
    clearInterval(pinging);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnectLater(): void {
    hangUp();
    // The jitter keeps a restarted server from meeting every phone at once.
    retry = setTimeout(connect, Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random()));
  }

  function connect(): void {
    const token = currentSession()?.accessToken;
    let isAnswerDue = false;
    socket = new WebSocket(`${SERVER_URL.replace(/^http/, "ws")}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ type: "auth", token }));
    socket.onmessage = ({ data }) => {
      isAnswerDue = false;
      const event = JSON.parse(String(data)) as LiveEvent;
      if (event.type === "pong") return;
      if (event.type !== "ready") return onEvent(event);
      if (failures > 0) onReconnected();
      failures = 0;
    };
    socket.onclose = ({ code }) => {
      // A failed refresh is tried again at the next refusal.
      if (code === SOCKET_UNAUTHORIZED) replaceAccessToken(token).catch(() => undefined);
      // Without this, an idle app would not notice that the server has gone.
      else if (failures > 0) void probeServer();
      reconnectLater();
    };
    // When a phone changes networks, its socket goes silent without closing.
    pinging = setInterval(() => {
      if (isAnswerDue) return reconnectLater();
      isAnswerDue = true;
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify({ type: "ping" }));
    }, PING_EVERY_MS);
  }

  connect();
  return hangUp;
}
