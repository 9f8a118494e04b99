import { accountEndpoints } from "@hub/contract/account";
import type { IdentifierInput } from "@hub/contract/auth";
import { communityPageEndpoints, type PageAddress } from "@hub/contract/community-pages";
import { useQuery } from "@tanstack/react-query";
import { call } from "./client";
import { useDownload, useRead, useWrite } from "./hooks";

export const requestIdentifierCode = (to: IdentifierInput) => call(accountEndpoints.requestCode, { body: to });
export const useSetIdentifier = () => useWrite(accountEndpoints.setIdentifier, { refreshes: ["/me"] });
export const useDataDownload = () => useDownload(accountEndpoints.export);
export const useDeletionLosses = () => useRead(accountEndpoints.losses, {});
export const useDeleteAccount = () => useWrite(accountEndpoints.delete);
export const useMoveAccount = () => useWrite(accountEndpoints.move, { refreshes: ["/admin"] });

const pageWrite = { refreshes: [communityPageEndpoints.read.path] };

export const useCommunityPage = (query: PageAddress) =>
  useRead(communityPageEndpoints.read, { query }, { saved: true });
/** Under a key of its own, so that an edit never starts from the device's saved copy. */
export const usePageToEdit = (query: PageAddress) =>
  useQuery({
    queryKey: ["page to edit", query],
    queryFn: () => call(communityPageEndpoints.read, { query }),
    gcTime: 0,
  });

export const useReplacePage = () => useWrite(communityPageEndpoints.replace, pageWrite);
export const useRestorePage = () => useWrite(communityPageEndpoints.restore, pageWrite);
