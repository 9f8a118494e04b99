import type { Endpoint } from "@hub/contract/endpoint";
import type { Page } from "@hub/contract/paging";
import { infiniteQueryOptions, keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useMemo, useRef } from "react";
import { saveFile } from "../device/save-file";
import { showToast } from "../store/toast.store";
import { call, pathOf, type AnyInput, type Input, type Output } from "./client";
import { describeFailure, isRefusal, replyOf } from "./failure";
import { randomKey } from "./random-key";
import { queryClient, refresh } from "./query-client";

interface ReadOptions {
  /** Kept on the device, to show offline. Never for other people's private data. */
  saved?: boolean;
  enabled?: boolean;
  /** Shows the previous result while a changed search or filter loads. */
  keepPrevious?: boolean;
}

export const queryKeyOf = (endpoint: Endpoint, input: AnyInput, kind: "one" | "pages" | "optional" = "one") => [
  pathOf(endpoint, input),
  kind,
  input.query ?? {},
];

const queryOptionsOf = ({ saved, enabled, keepPrevious }: ReadOptions) => ({
  enabled,
  meta: { saved },
  ...(saved && { gcTime: Infinity }),
  placeholderData: keepPrevious ? keepPreviousData : undefined,
});

export function useRead<E extends Endpoint>(endpoint: E, input: Input<E>, options: ReadOptions = {}) {
  return useQuery({
    queryKey: queryKeyOf(endpoint, input),
    queryFn: () => call(endpoint, input),
    ...queryOptionsOf(options),
  });
}

/** For a record that the member may not have yet, such as their store: NOT_FOUND reads as null. */
export function useOptionalRead<E extends Endpoint>(endpoint: E, input: Input<E>, options: ReadOptions = {}) {
  return useQuery({
    queryKey: queryKeyOf(endpoint, input, "optional"),
    queryFn: () =>
      call(endpoint, input).catch((error: unknown) =>
        replyOf(error)?.error === "NOT_FOUND" ? null : Promise.reject(error),
      ),
    ...queryOptionsOf(options),
  });
}

type ItemOf<E extends Endpoint> = Output<E> extends Page<infer Item> ? Item : never;

/** The first page is small, to show soon. Later ones are larger, since a refetch asks for each in turn. */
const LATER_PAGE_SIZE = 60;

const pagesOptionsOf = <E extends Endpoint>(endpoint: E, input: Input<E>, options: ReadOptions) =>
  infiniteQueryOptions({
    queryKey: queryKeyOf(endpoint, input, "pages"),
    async queryFn({ pageParam: cursor }) {
      const query = { ...(input as AnyInput).query, ...(cursor && { cursor, limit: LATER_PAGE_SIZE }) };
      return (await call(endpoint, { ...input, query })) as Output<E> & Page<ItemOf<E>>;
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptionsOf(options),
  });

/** Asks for a list's first page before its screen is drawn. */
export const prefetchPages = <E extends Endpoint>(endpoint: E, input: Input<E>, options: ReadOptions) =>
  void queryClient.prefetchInfiniteQuery({ ...pagesOptionsOf(endpoint, input, options), pages: 1 });

/** A list paged by cursor. `items` joins the loaded pages. */
export function usePages<E extends Endpoint>(endpoint: E, input: Input<E>, options: ReadOptions = {}) {
  const pages = useInfiniteQuery(pagesOptionsOf(endpoint, input, options));
  const items = useMemo(() => pages.data?.pages.flatMap((page): ItemOf<E>[] => page.items), [pages.data]);
  return { ...pages, items };
}

interface WriteOptions {
  /** Paths whose queries the write outdates. The balance and profile are at `/me`. */
  refreshes?: string[];
}

/**
 * `run` resolves to the reply and throws a failure, for forms. `fire` toasts a failure, for one-tap actions.
 * The idempotency key is kept only while the outcome is unknown, so neither a retry nor a double tap acts twice.
 */
export function useWrite<E extends Endpoint>(endpoint: E, { refreshes = [] }: WriteOptions = {}) {
  const unsettledKeys = useRef(new Map<string, string>());
  const mutation = useMutation({
    async mutationFn({ idempotencyKey, ...input }: Input<E> & { idempotencyKey?: string }) {
      const attempt = JSON.stringify(input);
      const key = idempotencyKey ?? unsettledKeys.current.get(attempt) ?? randomKey();
      unsettledKeys.current.set(attempt, key);
      try {
        const reply = await call(endpoint, input as Input<E>, { idempotencyKey: key });
        unsettledKeys.current.delete(attempt);
        return reply;
      } catch (error) {
        if (isRefusal(error)) unsettledKeys.current.delete(attempt);
        throw error;
      }
    },
    // A refusal often means that the screen was out of date.
    onSettled: (_reply, error) => (!error || isRefusal(error) ? refresh(...refreshes) : undefined),
  });

  const run = mutation.mutateAsync as (input: Input<E> & { idempotencyKey?: string }) => Promise<Output<E>>;

  return {
    run,
    fire: (input: Input<E>, onSuccess?: (reply: Output<E>) => void) =>
      void run({ ...input, idempotencyKey: undefined }).then(onSuccess, toastFailure),
    busy: mutation.isPending,
    error: mutation.error,
    reset: mutation.reset,
  };
}

const toastFailure = (error: unknown) => showToast(describeFailure(error));

/** Fetches a file and hands it to the device to save or share. */
export function useDownload<E extends Endpoint & { download: string }>(endpoint: E) {
  const mutation = useMutation({
    mutationFn: async ({ input, fileName }: { input: Input<E>; fileName: string }) =>
      saveFile(fileName, endpoint.download, new Uint8Array((await call(endpoint, input)) as ArrayBuffer)),
    onError: toastFailure,
  });
  return {
    save: (input: Input<E>, fileName: string) => mutation.mutate({ input, fileName }),
    busy: mutation.isPending,
  };
}
