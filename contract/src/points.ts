export const POINT_REASONS = [
  "signup",
  "post",
  "comment",
  "daily_open",
  "renewal",
  "redeem",
  "refund",
  "taken_back",
  "admin",
] as const;
export type PointReason = (typeof POINT_REASONS)[number];

export const AWARDS = {
  signup: { points: 50, perDay: null },
  post: { points: 5, perDay: 3 },
  comment: { points: 2, perDay: 10 },
  daily_open: { points: 1, perDay: 1 },
  renewal: { points: 100, perDay: null },
} as const;
export type AwardReason = keyof typeof AWARDS;
