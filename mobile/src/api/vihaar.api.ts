import { vihaarEndpoints as vihaar } from "@hub/contract/vihaar";
import { usePages, useWrite } from "./hooks";

const FOLLOWS_CHANGED = { refreshes: [vihaar.list.path] };

export const useVihaar = () => usePages(vihaar.list, {}, { saved: true });
export const useFollow = () => useWrite(vihaar.follow, FOLLOWS_CHANGED);
export const useUnfollow = () => useWrite(vihaar.unfollow, FOLLOWS_CHANGED);
