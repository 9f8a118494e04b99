import { memberEndpoints } from "@hub/contract/members";
import { notificationEndpoints } from "@hub/contract/notifications";
import { systemEndpoints } from "@hub/contract/system";
import { call } from "./client";
import { usePages, useRead, useWrite } from "./hooks";
import { refresh } from "./query-client";

export const useCommunity = () => useRead(systemEndpoints.community, {}, { saved: true });
export const useMe = () => useRead(memberEndpoints.me, {}, { saved: true });
export const useCreateProfile = () => useWrite(memberEndpoints.create);
export const useUpdateProfile = () => useWrite(memberEndpoints.update, { refreshes: ["/me", "/posts"] });

export const useNotifications = () => usePages(notificationEndpoints.list, {}, { saved: true });

/** If this fails they simply stay unread. */
export const markNotificationsRead = (upToId: string) =>
  call(notificationEndpoints.markRead, { body: { upToId } }).then(
    () => refresh("/me/notifications"),
    () => undefined,
  );
