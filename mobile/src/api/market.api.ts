import { marketEndpoints, type MarketQuery, type Visit } from "@hub/contract/market";
import { productEndpoints } from "@hub/contract/products";
import { storeEndpoints } from "@hub/contract/stores";
import { useEffect } from "react";
import { call } from "./client";
import { usePages, useRead } from "./hooks";

export type MarketFilters = Pick<MarketQuery, "q" | "category" | "city">;

/** What was browsed is kept for offline; each thing typed into the search box is not. */
const browsing = ({ q }: { q: string }, enabled = true) => ({ enabled, keepPrevious: true, saved: q === "" });

export const useMarketProducts = (query: MarketFilters, enabled: boolean) =>
  usePages(marketEndpoints.search, { query }, browsing(query, enabled));
export const useBusinesses = (query: MarketFilters, enabled: boolean) =>
  usePages(marketEndpoints.businesses, { query }, browsing(query, enabled));

export const useStorePage = (id: string) => useRead(storeEndpoints.read, { params: { id } }, { saved: true });
export const useStoreShelf = (id: string, q: string) =>
  usePages(productEndpoints.list, { params: { id }, query: { q } }, browsing({ q }));
export const useProductPage = (id: string) => useRead(productEndpoints.read, { params: { id } }, { saved: true });

export const useInsights = (id: string, days: number) =>
  useRead(marketEndpoints.insights, { params: { id }, query: { days } }, { keepPrevious: true, saved: true });
export const useShareLink = (id: string) => useRead(marketEndpoints.shareLink, { params: { id } }, { saved: true });

/** A count that is lost is no reason to trouble the buyer. */
export const countVisit = (id: string, visit: Visit) =>
  void call(marketEndpoints.countVisit, { params: { id }, body: visit }).catch(() => undefined);

export function useCountedView(storeId: string, productId?: string): void {
  useEffect(() => countVisit(storeId, { kind: "view", productId }), [storeId, productId]);
}
