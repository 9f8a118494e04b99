import { planEndpoints } from "@hub/contract/plans";
import { storeEndpoints, type StoreSearch } from "@hub/contract/stores";
import type { Community } from "@hub/contract/system";
import { Platform } from "react-native";
import { useOptionalRead, usePages, useRead, useWrite } from "./hooks";
import { useCommunity } from "./members.api";

/** Wherever a store's details or paid state show. */
export const STORE_PATHS = ["/me/store", "/stores", "/market", "/admin/stores"];
const storeWrite = { refreshes: STORE_PATHS };
const planWrite = { refreshes: ["/store-plans", "/admin/store-plans"] };

export const sellsPlansHere = ({ purchasePlatforms }: Community) =>
  purchasePlatforms.some((platform) => platform === Platform.OS);

/** Undefined until the community's settings have loaded. */
export function useCanPurchase() {
  const community = useCommunity().data;
  return community && sellsPlansHere(community);
}

/** The plans on offer, cheapest first, in `items`. */
export const usePlans = () => usePages(planEndpoints.offered, { query: { limit: 100 } }, { saved: true });
export const useAllPlans = () => usePages(planEndpoints.all, { query: { limit: 100 } });
export const useCreatePlan = () => useWrite(planEndpoints.create, planWrite);
export const useUpdatePlan = () => useWrite(planEndpoints.update, planWrite);

/** Null for a member without a store. */
export const useMyStore = () => useOptionalRead(storeEndpoints.mine, {}, { saved: true });
export const useOpenStore = () => useWrite(storeEndpoints.create, storeWrite);
export const useEditStore = () => useWrite(storeEndpoints.update, storeWrite);
export const useQuote = (id: string, planId: string) =>
  useRead(storeEndpoints.quote, { params: { id }, query: { planId } });

export const useStoreSearch = (query: Pick<StoreSearch, "q" | "status">) =>
  usePages(storeEndpoints.search, { query }, { keepPrevious: true });
export const useStoreForAdmin = (id: string) => useRead(storeEndpoints.inspect, { params: { id } });
export const useSuspendStore = () => useWrite(storeEndpoints.suspend, storeWrite);
export const useRestoreStore = () => useWrite(storeEndpoints.restore, storeWrite);
