import type { Community } from "@hub/contract/system";
import { systemEndpoints } from "@hub/contract/system";
import dayjs from "dayjs";
import "dayjs/locale/gu";
import "dayjs/locale/hi";
import relativeTime from "dayjs/plugin/relativeTime";
import updateLocale from "dayjs/plugin/updateLocale";
import { queryKeyOf } from "../api/hooks";
import { queryClient } from "../api/query-client";
import { currentLanguage } from "../i18n/languages";

dayjs.extend(relativeTime);
dayjs.extend(updateLocale);

// Day.js misspells "October", "ago" and "months" in Gujarati.
dayjs.updateLocale("gu", {
  months: "જાન્યુઆરી ફેબ્રુઆરી માર્ચ એપ્રિલ મે જૂન જુલાઈ ઑગસ્ટ સપ્ટેમ્બર ઑક્ટોબર નવેમ્બર ડિસેમ્બર".split(" "),
  relativeTime: { ...dayjs.Ls.gu?.relativeTime, past: "%s પહેલાં", s: "થોડી ક્ષણ", M: "એક મહિના", MM: "%d મહિના" },
});

const wallClocks = new Map<string | undefined, Intl.DateTimeFormat>();

/** A date as it is; a moment as the community's clock shows it, wherever the phone is. */
function inCommunity(value: string) {
  if (!value.includes("T")) return dayjs(value).locale(currentLanguage());
  const timeZone = queryClient.getQueryData<Community>(queryKeyOf(systemEndpoints.community, {}))?.timeZone;
  const clock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  wallClocks.set(timeZone, clock);
  const [month, day, year, hour, minute] = clock.format(new Date(value)).match(/\d+/g) ?? [];
  return dayjs(`${year}-${month}-${day}T${hour}:${minute}`).locale(currentLanguage());
}

/** Hindi and Gujarati month names are written out, as their short forms are unfamiliar. */
const month = () => (currentLanguage() === "en" ? "MMM" : "MMMM");

export const formatDate = (value: string) => inCommunity(value).format(`D ${month()} YYYY`);
export const formatDay = (value: string) => inCommunity(value).format(`D ${month()}`);
export const formatMonth = (value: string) => inCommunity(value).format(`${month()} YYYY`);
export const formatDateTime = (value: string) => inCommunity(value).format(`D ${month()} YYYY, h:mm A`);
export const formatAgo = (moment: string) =>
  dayjs(Math.min(Date.parse(moment), Date.now()))
    .locale(currentLanguage())
    .fromNow();

/** `YYYY-MM-DD` in the community's time zone. */
export const communityDate = (moment = new Date().toISOString()) => inCommunity(moment).format("YYYY-MM-DD");
