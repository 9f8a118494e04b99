import { z } from "zod";
import { endpoint } from "./endpoint";
import { id, instant } from "./fields";
import { pageOf, pageQuery } from "./paging";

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

/** The most that one benefit costs or one adjustment moves. */
export const MAX_POINTS = 10_000_000;

const pointEntry = z.object({
  id,
  delta: z.number(),
  reason: z.enum(POINT_REASONS),
  balanceAfter: z.number(),
  /** Above 0: what could not be taken back. Below 0: what a refund paid off. */
  owedDelta: z.number(),
  /** The benefit's title, or the admin's note. */
  detail: z.string().nullable(),
  createdAt: instant,
});
export type PointEntry = z.output<typeof pointEntry>;

export const ledgerPage = pageOf(pointEntry).extend({ balance: z.number() });

const todaysAwards = z.object({
  opened: z.boolean(),
  posts: z.number(),
  comments: z.number(),
  /** The day of joining earns no point for opening the app. */
  joinedToday: z.boolean(),
  owed: z.number(),
});
export type TodaysAwards = z.output<typeof todaysAwards>;

export const pointsEndpoints = {
  dailyOpen: endpoint({
    method: "post",
    path: "/me/daily-open",
    access: "member",
    summary: "Claim the point for the day's first app open",
    reply: z.object({ awarded: z.number(), balance: z.number() }),
  }),
  history: endpoint({
    method: "get",
    path: "/me/points",
    access: "member",
    summary: "The balance and the ledger, newest first",
    query: pageQuery,
    reply: ledgerPage,
  }),
  today: endpoint({
    method: "get",
    path: "/me/points/today",
    access: "member",
    summary: "Today's awards, to hold against their caps",
    reply: todaysAwards,
  }),
};
