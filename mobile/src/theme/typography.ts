import { TEXT_SCALE } from "../device/reading";

/** Lines are tall enough for the marks above and below Devanagari and Gujarati letters. */
export const textSize = (size: number, lineHeight = 1.5) => ({
  fontSize: size * TEXT_SCALE,
  lineHeight: Math.round(size * lineHeight * TEXT_SCALE),
});

export const typography = {
  figure: { ...textSize(40, 1.3), fontWeight: "800" },
  title: { ...textSize(26, 1.4), fontWeight: "800" },
  heading: { ...textSize(18), fontWeight: "800" },
  strong: { ...textSize(16), fontWeight: "700" },
  body: { ...textSize(16), fontWeight: "400" },
  label: { ...textSize(14), fontWeight: "700" },
  small: { ...textSize(14), fontWeight: "400" },
} as const;
