import type * as contract from "@hub/contract/errors/stores.errors";
import type * as english from "../en/stores";
import type { Translated } from "../languages";

export const stores: Translated<typeof english.stores> = { myStore: "મારી દુકાન" };

export const storesErrors: Record<keyof typeof contract.storesErrors, string> = {
  STORE_EXISTS: "તમારી દુકાન પહેલેથી છે.",
  STORE_SUSPENDED: "આ દુકાન સ્થગિત છે, તેથી ચુકવણી શરૂ થઈ શકે નહીં. કૃપા કરી સમાજના કાર્યાલયનો સંપર્ક કરો.",
  STORE_OWNER_DELETED: "આ દુકાનના માલિકે પોતાનું ખાતું કાઢી નાખ્યું છે, તેથી તેની ચુકવણી થઈ શકે નહીં.",
  PLAN_RETIRED: "આ પ્લાન હવે ઉપલબ્ધ નથી. બીજો પસંદ કરો.",
  PAYMENTS_NOT_SET_UP: "સમાજે હજી પોતાનું UPI ખાતું જોડ્યું નથી. કૃપા કરી કાર્યાલયનો સંપર્ક કરો.",
  PAYMENT_IN_REVIEW: "એક ચુકવણીની ખાતરી બાકી છે. તે પછી તમે બીજો પ્લાન પસંદ કરી શકશો.",
  PAYMENT_CLOSED: "આ ચુકવણી પહેલેથી બંધ થઈ ગઈ છે.",
  PAYMENT_NOT_SUCCEEDED: "ફક્ત ખાતરી થયેલી ચુકવણી જ રદ કરી શકાય.",
  REFERENCE_USED: "આ સંદર્ભ નંબર બીજી ચુકવણીનો છે. નંબર તપાસો.",
  AMOUNT_MISMATCH: "આ રકમ આ ચુકવણીની રકમથી જુદી છે.",
};

export const storesProblems: Record<keyof typeof contract.storesProblems, string> = {
  notAWebsite: "વેબસાઇટનું સરનામું લખો, જેમ કે example.org.",
  notAUpiReference: "UPI સંદર્ભ નંબરના 12 આંકડા લખો.",
  amountNeedsNote: "રકમ પ્લાનની કિંમતથી જુદી છે. કારણ લખો.",
  paidInFuture: "ચુકવણીની તારીખ ભવિષ્યની ન હોઈ શકે.",
};
