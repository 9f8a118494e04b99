/** React Native for Web writes sizes in pixels, which ignore the browser's text size. */
export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
