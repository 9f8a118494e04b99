import { useWindowDimensions } from "react-native";
import { TEXT_SCALE } from "../device/reading";

/** Lines are tall enough for the marks above and below Devanagari and Gujarati letters. */
export const textSize = (size: number, lineHeight = 1.5, scale = TEXT_SCALE) => ({
  fontSize: size * scale,
  lineHeight: Math.round(size * lineHeight * scale),
});

interface Variant {
  size: number;
  weight: "400" | "700" | "800";
  lineHeight?: number;
  /** Text that is large already grows less, so that a word still fits on a line. */
  mostGrowth?: number;
}

const VARIANTS = {
  figure: { size: 40, weight: "800", lineHeight: 1.3, mostGrowth: 1.25 },
  title: { size: 26, weight: "800", lineHeight: 1.4, mostGrowth: 1.35 },
  heading: { size: 18, weight: "800", mostGrowth: 1.8 },
  strong: { size: 16, weight: "700" },
  body: { size: 16, weight: "400" },
  label: { size: 14, weight: "700" },
  small: { size: 14, weight: "400" },
  tab: { size: 12, weight: "700", lineHeight: 1.65, mostGrowth: 1.5 },
} satisfies Record<string, Variant>;

export type TextVariant = keyof typeof VARIANTS;
export const typography: Record<TextVariant, Variant> = VARIANTS;

/** For lines that stay in view, and would otherwise leave no room for the rest. */
export const PINNED_TEXT_GROWTH = 1.4;

/** How much the phone or the browser enlarges text: 2 at 200%. */
export const useTextGrowth = () => TEXT_SCALE * useWindowDimensions().fontScale;
