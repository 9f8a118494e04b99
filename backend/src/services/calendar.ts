import { DateTime } from "luxon";
import type { Context } from "../context";

export const DAY_MS = 24 * 60 * 60 * 1000;

/** A moment on the community's own clock, which defines "a day" and "a month". */
export const localTime = (ctx: Context, at = ctx.clock.now()) =>
  DateTime.fromJSDate(at, { zone: ctx.settings.COMMUNITY_TIME_ZONE });

export const dateOf = (time: DateTime) => time.toFormat("yyyy-MM-dd");
export const today = (ctx: Context) => dateOf(localTime(ctx));
export const startOfToday = (ctx: Context) => localTime(ctx).startOf("day").toJSDate();
export const daysAgo = (ctx: Context, days: number) => new Date(ctx.clock.now().getTime() - days * DAY_MS);

/** Keeps the local time of day and stops at the month's end. */
export const addMonths = (ctx: Context, from: Date, months: number) => localTime(ctx, from).plus({ months }).toJSDate();
