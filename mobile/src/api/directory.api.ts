import { professionalEndpoints as listings, type ListingStatus } from "@hub/contract/professionals";
import { sthanakEndpoints } from "@hub/contract/sthanaks";
import { call } from "./client";
import { useOptionalRead, usePages, useRead, useWrite } from "./hooks";
import { loadWholeList, useKept } from "./kept";
import { orAsListed } from "./listed";

const LISTING_CHANGED = { refreshes: ["/professionals", "/me/professional", "/admin/professionals"] };

export const useProfessionals = (query: { profession?: string; city?: string }) =>
  usePages(listings.list, { query }, { saved: true });
export const useProfessions = () => useRead(listings.professions, {}, { saved: true });
export const useProfessional = (id: string) =>
  orAsListed(listings.list.path, id, useRead(listings.read, { params: { id } }));

export const useOwnListing = () => useOptionalRead(listings.mine, {}, { saved: true });
export const useSubmitListing = () => useWrite(listings.submit, LISTING_CHANGED);

export const useListingQueue = (status: ListingStatus) => usePages(listings.queue, { query: { status } });
export const useListingToReview = (id: string) => useRead(listings.review, { params: { id } });
export const useVerifyListing = () => useWrite(listings.verify, LISTING_CHANGED);
export const useRejectListing = () => useWrite(listings.reject, LISTING_CHANGED);

export const useSthanaks = () =>
  useKept(sthanakEndpoints.list.path, async () => {
    const sthanaks = await loadWholeList((query) => call(sthanakEndpoints.list, { query }));
    // On Android, `localeCompare` builds a collator for every call.
    const { compare } = new Intl.Collator();
    return sthanaks.sort((a, b) => compare(a.city, b.city) || compare(a.name, b.name));
  });
