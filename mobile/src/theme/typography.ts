/** Lines are tall enough for the marks above and below Devanagari and Gujarati letters. */
export const typography = {
  figure: { fontSize: 40, lineHeight: 52, fontWeight: "800" },
  title: { fontSize: 26, lineHeight: 36, fontWeight: "800" },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: "800" },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: "700" },
  body: { fontSize: 16, lineHeight: 24, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 21, fontWeight: "700" },
  small: { fontSize: 14, lineHeight: 21, fontWeight: "400" },
} as const;
