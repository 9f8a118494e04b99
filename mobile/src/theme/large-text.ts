import { useTextGrowth } from "./typography";

/** Above this, a long word needs a phone's whole width. */
const LARGE_GROWTH = 1.3;

export const useIsTextLarge = () => useTextGrowth() > LARGE_GROWTH;
