import { sql, type SQLWrapper } from "drizzle-orm";
import { DateTime, type DurationLike } from "luxon";
import type { Context } from "../context";

export const DAY_MS = 24 * 60 * 60 * 1000;

/** A moment on the community's own clock, which defines "a day" and "a month". */
export const localTime = (ctx: Context, at = ctx.clock.now()) =>
  DateTime.fromJSDate(at, { zone: ctx.settings.COMMUNITY_TIME_ZONE });

/** The same for a column, in the database. */
export const localTimeSql = (ctx: Context, at: SQLWrapper) =>
  sql`(${at} at time zone ${ctx.settings.COMMUNITY_TIME_ZONE})`;

export const dateOf = (time: DateTime) => time.toFormat("yyyy-MM-dd");

let lastDay = { zone: "", date: "", start: 0, end: 0 };

/** Asked for by most requests, and slow to work out, so it is kept until the clock leaves it. */
function currentDay(ctx: Context) {
  const [now, zone] = [ctx.clock.now(), ctx.settings.COMMUNITY_TIME_ZONE];
  if (zone === lastDay.zone && lastDay.start <= now.getTime() && now.getTime() <= lastDay.end) return lastDay;
  const time = localTime(ctx, now);
  return (lastDay = {
    zone,
    date: dateOf(time),
    start: time.startOf("day").toMillis(),
    end: time.endOf("day").toMillis(),
  });
}

export const today = (ctx: Context) => currentDay(ctx).date;
export const startOfToday = (ctx: Context) => new Date(currentDay(ctx).start);

/** A date counted from today. Days need no time zone. */
export const dateIn = (ctx: Context, span: DurationLike) =>
  dateOf(DateTime.fromISO(today(ctx), { zone: "utc" }).plus(span));
export const daysAgo = (ctx: Context, days: number) => new Date(ctx.clock.now().getTime() - days * DAY_MS);

/** Keeps the local time of day and stops at the month's end. */
export const addMonths = (ctx: Context, from: Date, months: number) => localTime(ctx, from).plus({ months }).toJSDate();
