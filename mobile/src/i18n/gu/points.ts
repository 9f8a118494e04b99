import type * as contract from "@hub/contract/errors/points.errors";
import type * as english from "../en/points";
import type { Translated } from "../languages";

export const points: Translated<typeof english.points> = {};

export const pointsErrors: Record<keyof typeof contract.pointsErrors, string> = {
  INSUFFICIENT_POINTS: "પૉઇન્ટ ઓછા છે: હજી {{missing}} જોઈએ.",
  CARD_EXPIRED: "તમારા સભ્યપદ કાર્ડની મુદત પૂરી થઈ છે. પહેલાં રિન્યુઅલની વિનંતી કરો.",
  CARD_NOT_EXPIRED: "તમારું સભ્યપદ કાર્ડ હજી માન્ય છે.",
  OUT_OF_STOCK: "આમાંથી હવે એક પણ બાકી નથી.",
  MEMBER_LIMIT_REACHED: "એક સભ્ય જેટલી વાર આ લાભ લઈ શકે, તેટલી વાર તમે લઈ ચૂક્યા છો.",
  BENEFIT_UNAVAILABLE: "આ લાભ અત્યારે ઉપલબ્ધ નથી.",
  CODE_NOT_USABLE: "આ કોડ વપરાઈ ગયો છે, રદ થયો છે અથવા તેની મુદત પૂરી થઈ છે.",
  LAST_ADMIN: "સમાજમાં ઓછામાં ઓછા એક વહીવટકર્તા હોવા જોઈએ. પહેલાં બીજા કોઈને વહીવટકર્તા બનાવો.",
};

export const pointsProblems: Record<keyof typeof contract.pointsProblems, string> = {
  zeroPoints: "0 સિવાયની સંખ્યા લખો.",
  benefitEndsFirst: "છેલ્લો દિવસ પહેલા દિવસથી વહેલો ન હોઈ શકે.",
  wouldShortenCards: "ઉપરની તારીખથી વહેલી ન હોય તેવી તારીખ પસંદ કરો.",
};
