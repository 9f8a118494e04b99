import { useEffect } from "react";
import { renewIfDue } from "../api/client";
import { queryClient, refresh } from "../api/query-client";
import { EVENT_RULES } from "../navigation/areas";
import { navigate } from "../navigation/navigation-ref";
import { useConnected } from "../store/connection.store";
import { showToast } from "../store/toast.store";
import { emitLiveEvent } from "./events";
import { keepSocketOpen } from "./socket";

const RENEWAL_CHECK_MS = 30_000;

export function useLiveUpdates(): void {
  const connected = useConnected();

  // So that no tap waits for new tokens. A renewal that fails is tried again.
  useEffect(() => {
    const checking = setInterval(() => renewIfDue().catch(() => undefined), RENEWAL_CHECK_MS);
    return () => clearInterval(checking);
  }, []);

  useEffect(() => {
    if (!connected) return;
    return keepSocketOpen({
      onReconnected: () => void queryClient.invalidateQueries(),
      onEvent(event) {
        const { refreshes = [], describe, open, quiet } = EVENT_RULES[event.type] ?? {};
        void refresh(...refreshes, ...(event.inbox ? ["/me/notifications"] : []));
        if (event.inbox && describe && !quiet)
          showToast(describe(event.data), open && (() => open(navigate, event.data)));
        emitLiveEvent(event);
      },
    });
  }, [connected]);
}
