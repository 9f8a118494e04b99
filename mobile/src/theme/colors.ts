export const colors = {
  page: "#FFF7F1",
  card: "#FFFFFF",
  cardBorder: "#F5D9CB",
  tint: "#FFEDE3",
  fieldBorder: "#9C7B6E",
  text: "#2F1D16",
  quiet: "#6E5046",
  action: "#B8401C",
  onAction: "#FFFFFF",
  /** Takes dark text, never white. */
  coral: "#FF8560",
  danger: "#B3261E",
  dangerTint: "#FDECEA",
  good: "#1E6B45",
  goodTint: "#E4F4EA",
  waiting: "#7A5200",
  waitingTint: "#FFF2D2",
  scrim: "rgba(47, 29, 22, 0.55)",
} as const;

export type Color = keyof typeof colors;

export const tones = {
  neutral: { text: "text", ground: colors.tint },
  good: { text: "good", ground: colors.goodTint },
  waiting: { text: "waiting", ground: colors.waitingTint },
  danger: { text: "danger", ground: colors.dangerTint },
} as const;

export type Tone = keyof typeof tones;
