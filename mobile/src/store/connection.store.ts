import { create } from "zustand";

const SLOW_AFTER_MS = 3000;

interface Connection {
  online: boolean;
  /** False from a request that got no answer until the next one that does. */
  serverAnswers: boolean;
  /** How many requests have been waiting for seconds. */
  slowRequests: number;
}

export const useConnection = create<Connection>(() => ({ online: true, serverAnswers: true, slowRequests: 0 }));

export const useConnected = () => useConnection(({ online, serverAnswers }) => online && serverAnswers);

const countSlow = (change: number) =>
  useConnection.setState(({ slowRequests }) => ({ slowRequests: slowRequests + change }));

let sent = 0;
let newestAnswered = 0;

/** Learns of the connection from one request. Call the result when it ends. A file is not expected to be brief. */
export function watchRequest({ brief }: { brief: boolean }): (outcome: { answered: boolean }) => void {
  const number = ++sent;
  let slow = false;
  const timer = setTimeout(() => (slow = brief) && countSlow(1), SLOW_AFTER_MS);

  return ({ answered }) => {
    clearTimeout(timer);
    if (slow) countSlow(-1);
    if (answered) newestAnswered = Math.max(newestAnswered, number);
    // A request that times out after a later one was answered says nothing of the server now.
    if (answered || number > newestAnswered) useConnection.setState({ serverAnswers: answered });
  };
}
