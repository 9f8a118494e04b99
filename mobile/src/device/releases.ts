import { reloadAppAsync } from "expo";

/** On phones a new release comes from the app store. */
export function keepUpToDate(): void {}

export const restartApp = () => void reloadAppAsync();

/** A phone holds all of its code, so nothing is ever missing or reloaded for it. */
export const isMissingCode = (_error: unknown) => false;
export const reloadForMissingCode = (_options: { asked: boolean }) => {};
