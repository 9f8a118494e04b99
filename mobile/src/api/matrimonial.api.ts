import { matrimonialEndpoints as endpoints, type InterestDirection } from "@hub/contract/matrimonial";
import type { Input } from "./client";
import { useOptionalRead, usePages, useRead, useWrite } from "./hooks";

export type BrowseQuery = NonNullable<Input<typeof endpoints.browse>["query"]>;

const ownWrite = { refreshes: ["/me/matrimonial", "/matrimonial"] };
const interestWrite = { refreshes: ["/matrimonial"] };
const reviewWrite = { refreshes: ["/admin/matrimonial", "/me/matrimonial"] };

export const useOwnMatriProfile = () => useOptionalRead(endpoints.own, {}, { saved: true });
export const useSaveMatriProfile = () => useWrite(endpoints.save, ownWrite);
export const useHideMatriProfile = () => useWrite(endpoints.setHidden, ownWrite);
export const useDeleteMatriProfile = () => useWrite(endpoints.remove, ownWrite);

// Other people's profiles are never `saved` on the device.
export const useMatriProfiles = (query: BrowseQuery) => usePages(endpoints.browse, { query }, { keepPrevious: true });
export const useMatriProfile = (id: string) => useRead(endpoints.profile, { params: { id } });
export const useInterests = (direction: InterestDirection) => usePages(endpoints.interests, { query: { direction } });
export const useWaitingMatriProfiles = () => usePages(endpoints.queue, {});
export const useMatriProfileToReview = (id: string) => useRead(endpoints.inspect, { params: { id } });

export const useSendInterest = () => useWrite(endpoints.sendInterest, interestWrite);
export const useAcceptInterest = () => useWrite(endpoints.accept, interestWrite);
export const useDeclineInterest = () => useWrite(endpoints.decline, interestWrite);
export const useApproveMatriProfile = () => useWrite(endpoints.approve, reviewWrite);
export const useRejectMatriProfile = () => useWrite(endpoints.reject, reviewWrite);
