import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import { version } from "../../package.json";
import { isRefusal } from "./failure";

/** Android holds about 2 MB in one key, and Indic letters take 3 bytes each. */
const SAVED_CHARACTERS = 600_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", staleTime: 2000, retry: false },
    mutations: { networkMode: "always" },
  },
});

/** Refetches every query at or below these paths. */
export function refresh(...paths: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [path] }) => paths.some((start) => `${String(path)}/`.startsWith(`${start}/`)),
  });
}

/** Keeps the most recently loaded queries that fit. */
function serialize(client: PersistedClient): string {
  let room = SAVED_CHARACTERS;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, error: null, fetchFailureReason: null, status: "success" as const },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "member.queries", serialize }),
  maxAge: Infinity,
  buster: version,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.saved === true && state.data !== undefined && !isRefusal(state.error),
  },
};

/** What was restored from the device shows at once, and is fetched again however recent it is. */
export const distrustSavedData = () => void queryClient.invalidateQueries({ refetchType: "none" });
