import type { Page } from "@hub/contract/paging";
import type { InfiniteData } from "@tanstack/react-query";
import type { Query } from "../components/QueryState";
import { queryClient } from "./query-client";

/** Until a record's own read answers, and offline, it shows as the list at `listPath` last had it. */
export function orAsListed<Item extends { id: string }>(listPath: string, id: string, read: Query<Item>): Query<Item> {
  const data =
    read.data ??
    queryClient
      .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [listPath, "pages"] })
      .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
      .find((item) => item.id === id);
  return { ...read, data };
}
