import type { LiveEvent } from "@hub/contract/notifications";
import { pushEndpoints } from "@hub/contract/push";
import { VIHAAR_UPDATED } from "@hub/contract/vihaar";
import { Platform } from "react-native";
import { call } from "../api/client";
import { onLiveEvent } from "./events";

/** What a push vendor's adapter would implement. */
export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(listener: (message: LiveEvent) => void): () => void;
}

/** Without a vendor, messages come over the WebSocket, and so only while the app is open. */
export const pushGateway: PushGateway = {
  async register(token) {
    await call(pushEndpoints.register, { body: { token, platform: Platform.OS } });
  },
  unregister: () => call(pushEndpoints.unregister, {}),
  onMessage: (listener) => onLiveEvent((event) => event.type === VIHAAR_UPDATED && listener(event)),
};
