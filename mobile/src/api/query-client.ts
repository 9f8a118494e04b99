import { systemEndpoints } from "@hub/contract/system";
import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", staleTime: 2000, retry: false },
    mutations: { networkMode: "always" },
  },
});

// Every screen reads the settings. They change only with a restart of the server, after which all is fetched again.
queryClient.setQueryDefaults([systemEndpoints.community.path], { staleTime: 60_000 });

/** Refetches every query at or below these paths. */
export function refresh(...paths: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [path] }) => paths.some((start) => `${String(path)}/`.startsWith(`${start}/`)),
  });
}
