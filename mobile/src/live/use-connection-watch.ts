import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { probeServer } from "../api/client";
import { queryClient } from "../api/query-client";
import { watchNetwork } from "../device/network";
import { useConnected, useConnection } from "../store/connection.store";

const PROBE_EVERY_MS = 3000;

/** Notices losing and regaining the server, and refetches on its return and on coming to the foreground. */
export function useConnectionWatch(): void {
  const connected = useConnected();

  useEffect(
    () =>
      watchNetwork((online) => {
        if (online && !useConnection.getState().online) void probeServer();
        useConnection.setState({ online });
      }),
    [],
  );

  useEffect(() => {
    const watch = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
    return () => watch.remove();
  }, []);

  useEffect(() => {
    if (connected) return;
    const probing = setInterval(probeServer, PROBE_EVERY_MS);
    return () => {
      clearInterval(probing);
      // A read still hanging from before would otherwise keep its screen waiting.
      void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
    };
  }, [connected]);
}
