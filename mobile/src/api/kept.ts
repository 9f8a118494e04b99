import type { Page } from "@hub/contract/paging";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import type { Query } from "../components/QueryState";
import { currentSession, MEMBER_PREFIX } from "../store/session.store";
import { isRefusal } from "./failure";
import { ROOM } from "./room";

const KEPT_PREFIX = `${MEMBER_PREFIX}kept`;
const INDEX_KEY = `${KEPT_PREFIX}.index`;

type IndexEntry = [key: string, characters: number];

const readJson = async <Value>(key: string) => JSON.parse((await AsyncStorage.getItem(key)) ?? "null") as Value | null;

/** Stores a copy, and drops those that were opened longest ago once the room is used up. */
async function store(key: string, json: string): Promise<void> {
  const others = ((await readJson<IndexEntry[]>(INDEX_KEY)) ?? []).filter(([other]) => other !== key);
  if (json.length > ROOM.inOneKey) return AsyncStorage.removeItem(key);
  const newestFirst: IndexEntry[] = [[key, json.length], ...others];
  let used = 0;
  const index = newestFirst.filter(([, size], place) => (used += size) <= ROOM.inAllCopies && place < ROOM.copies);
  for (const [dropped] of newestFirst.slice(index.length)) await AsyncStorage.removeItem(dropped);
  // The member may have signed out while this was loading.
  if (!currentSession()) return;
  await AsyncStorage.multiSet([
    [INDEX_KEY, JSON.stringify(index)],
    [key, json],
  ]);
}

/** One write at a time, since each rewrites the index. A full device loses only the copy. */
let writing = Promise.resolve();
const keep = (key: string, data: unknown) =>
  (writing = writing.then(() => store(key, JSON.stringify(data))).catch(() => undefined));

/** A read whose last result has its own key on the device, where the lists of other screens cannot crowd it out. */
export function useKept<Data>(path: string, load: () => Promise<Data>): Query<Data> {
  const key = KEPT_PREFIX + path;
  const copy = useQuery({ queryKey: [key], queryFn: () => readJson<Data>(key) });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [path, "kept"],
    async queryFn() {
      try {
        const loaded = await load();
        await keep(key, loaded);
        return loaded;
      } catch (failure) {
        if (isRefusal(failure)) await AsyncStorage.removeItem(key);
        throw failure;
      }
    },
  });
  return { data: data ?? copy.data ?? undefined, error: copy.isPending ? null : error, isFetching, refetch };
}

/** Every item of a short list, for searching and filtering it offline. */
export async function loadWholeList<Item>(
  loadPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await loadPage({ cursor, limit: 100 });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
