import type { Area } from "../area";

export type DirectoryParams = Record<never, undefined>;

export const directoryArea: Area<DirectoryParams> = { screens: {} };
