import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { ApiError } from "../api-error";
import type { Context } from "../context";
import { today } from "./calendar";

const COUNT_KEPT_SECONDS = 2 * 24 * 3600;

export const smsReaches = ({ settings }: Context, phone: string) =>
  settings.mode === "local" ||
  settings.SMS_COUNTRIES.some((country) => country === parsePhoneNumberFromString(phone)?.country);

const takeFromToday = (ctx: Context, name: string, points: number) =>
  ctx.limits.consume({ name, points, seconds: COUNT_KEPT_SECONDS, shared: true }, today(ctx)).then(
    () => true,
    (error: unknown) => (error instanceof ApiError ? false : Promise.reject(error)),
  );

/** Counts one SMS against the day's ceiling. Reminders get half of it at most, so that members can still sign in. */
export async function takeSms(ctx: Context, use: "code" | "reminder"): Promise<boolean> {
  const { mode, SMS_DAILY_LIMIT } = ctx.settings;
  if (mode === "local") return true;
  if (use === "reminder" && !(await takeFromToday(ctx, "sms-reminders", Math.floor(SMS_DAILY_LIMIT / 2)))) return false;
  const taken = await takeFromToday(ctx, "sms-day", SMS_DAILY_LIMIT);
  if (!taken) ctx.log.warn("SMS_DAILY_LIMIT is reached");
  return taken;
}
