import { reloadAppAsync } from "expo";

/** On phones a new release comes from the app store. */
export function keepUpToDate(): void {}

export const restartApp = () => void reloadAppAsync();
