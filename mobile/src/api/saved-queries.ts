import { systemEndpoints } from "@hub/contract/system";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient, PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import { version } from "../../package.json";
import { currentSession, MEMBER_PREFIX } from "../store/session.store";
import { isRefusal } from "./failure";
import { queryClient } from "./query-client";
import { ROOM } from "./room";

/** A list scrolled far would not fit, and the next start would fetch each of its pages in turn. */
const SAVED_PAGES = 2;

type SavedQuery = PersistedClient["clientState"]["queries"][number];

const firstPages = ({ pages, pageParams }: InfiniteData<unknown>) => ({
  pages: pages.slice(0, SAVED_PAGES),
  pageParams: pageParams.slice(0, SAVED_PAGES),
});

function asSaved({ state, ...query }: SavedQuery): SavedQuery {
  const data = query.queryKey[1] === "pages" ? firstPages(state.data as InfiniteData<unknown>) : state.data;
  return { ...query, state: { ...state, data, error: null, fetchFailureReason: null, status: "success" } };
}

/** Keeps the most recently loaded queries that fit. A write that was waiting at sign-out keeps none of the member's. */
function serialize(client: PersistedClient): string {
  let room = ROOM.inOneKey;
  const queries = client.clientState.queries
    .filter(({ queryKey: [path] }) => currentSession() || path === systemEndpoints.community.path)
    .map(asSaved)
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
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: `${MEMBER_PREFIX}queries`, serialize }),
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
