import { pushEndpoints as push } from "@hub/contract/push";
import { useRead, useWrite } from "./hooks";

export const useNotificationSettings = () => useRead(push.settings, {}, { saved: true });
export const useSaveNotificationSettings = () => useWrite(push.saveSettings, { refreshes: [push.settings.path] });
