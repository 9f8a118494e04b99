import { create } from "zustand";

interface Connection {
  online: boolean;
  /** False from a request that got no answer until the next one that does. */
  serverAnswers: boolean;
  /** A read has been waiting for seconds. */
  slow: boolean;
}

export const useConnection = create<Connection>(() => ({ online: true, serverAnswers: true, slow: false }));

export const useConnected = () => useConnection(({ online, serverAnswers }) => online && serverAnswers);
