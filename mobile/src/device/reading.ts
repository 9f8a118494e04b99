/** Phones enlarge text by themselves. */
export const TEXT_SCALE = 1;

/** Phones' screen readers tell the language from the script. */
export function declareLanguage(_language: string): void {}
