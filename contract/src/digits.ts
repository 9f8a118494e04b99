/** Devanagari and Gujarati digits become 0-9; both runs start at xx66 or xxE6. */
export const toLatinDigits = (text: string) =>
  text.replace(/[०-९૦-૯]/g, (digit) => String((digit.charCodeAt(0) % 16) - 6));
