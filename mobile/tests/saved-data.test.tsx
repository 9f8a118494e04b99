import { memberEndpoints } from "@hub/contract/members";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClientProvider } from "@tanstack/react-query";
import { persistQueryClientSave } from "@tanstack/react-query-persist-client";
import { renderHook, waitFor } from "@testing-library/react-native";
import { call, http } from "../src/api/client";
import { useKept } from "../src/api/kept";
import { queryClient } from "../src/api/query-client";
import { persistOptions } from "../src/api/saved-queries";
import { currentSession, forgetSession, useSession } from "../src/store/session.store";
import { joinOnThisPhone } from "./support/members";

const ANDROID_BYTES = { inOneKey: 2_000_000, inAll: 6_000_000 };
const LONGEST_TEXT = "ण".repeat(20_000);

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
const everythingStored = async () => Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function open(path, data) {
  const { result, unmount } = renderHook(() => useKept(path, async () => data), { wrapper });
  await waitFor(() => expect(result.current.data).toBe(data), { interval: 2 });
  unmount();
}

const load = (queryKey, data) => queryClient.fetchQuery({ queryKey, queryFn: () => data, meta: { saved: true } });

test("what is saved stays within Android's limits, favours the newest, and goes at sign-out", async () => {
  await joinOnThisPhone();
  for (let number = 1; number <= 110; number++) await open(`/content/${number}`, LONGEST_TEXT);
  await open("/sthanaks", LONGEST_TEXT.repeat(40));
  for (let number = 1; number <= 50; number++) await load([`/posts/${number}`, "one"], LONGEST_TEXT);
  await new Promise((resolve) => setTimeout(resolve, 2));
  const pages = Array.from({ length: 100 }, () => ({ items: [LONGEST_TEXT] }));
  await load(["/posts", "pages"], { pages, pageParams: pages.map((_, index) => index) });
  await persistQueryClientSave({ queryClient, ...persistOptions });

  const stored = await everythingStored();
  const sizes = Object.values(stored).map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_BYTES.inOneKey);
  // A tenth is left for drafts and settings.
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(ANDROID_BYTES.inAll * 0.9);
  const keptTexts = Object.keys(stored).flatMap((key) => /content\/(\d+)/.exec(key)?.[1] ?? []);
  expect(keptTexts.map(Number)).toEqual(Array.from({ length: 49 }, (_, index) => 62 + index));
  const [newest] = JSON.parse(stored["member.queries"]).clientState.queries;
  expect([newest.queryKey, newest.state.data.pageParams]).toEqual([
    ["/posts", "pages"],
    [0, 1],
  ]);

  // The persister waits a second between writes, so this one lands after the sign-out.
  const lateWrite = persistQueryClientSave({ queryClient, ...persistOptions });
  await forgetSession();
  await lateWrite;
  expect(JSON.stringify(await everythingStored())).not.toContain("ण");
});

test("tokens that are due are renewed before a request, and not after its 401", async () => {
  await joinOnThisPhone();
  useSession.setState({ session: { ...currentSession(), accessToken: "old", receivedAt: Date.now() - 3_600_000 } });
  const sent = [];
  http.interceptors.request.use((request) => (sent.push(request.url), request));
  await call(memberEndpoints.me, {});
  await call(memberEndpoints.me, {});
  expect(sent).toEqual(["/auth/refresh", "/me", "/me"]);
});
