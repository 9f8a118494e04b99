const SECOND_TAP_MS = 400;

/** A confirmation waits this out, since the second half of a double tap may land on its button. */
export const secondTapPassed = () => new Promise<void>((resolve) => setTimeout(resolve, SECOND_TAP_MS));
