import type * as contract from "@hub/contract/errors/operations.errors";
import type * as english from "../en/operations";
import type { Translated } from "../languages";

export const operations: Translated<typeof english.operations> = {
  sections: {
    members: "સભ્યો અને પૉઇન્ટ",
    stores: "દુકાનો અને ચુકવણીઓ",
    review: "તપાસવા માટે",
    publish: "પ્રકાશન",
    community: "સમાજ",
  },
  setup: {
    title: "હજી આટલું કરવાનું બાકી છે",
    plans: "દુકાનનો પ્લાન ઉમેરો, જેથી સભ્યો દુકાન ખોલી શકે",
    benefits: "લાભ ઉમેરો, જેથી સભ્યો પોતાના પૉઇન્ટ વાપરી શકે",
    contact: "સભ્યો કાર્યાલયનો સંપર્ક કેવી રીતે કરે તે લખો",
    receipts: "રસીદો પર હજી સરનામું છપાતું નથી. સર્વર ચલાવનારને {{setting}} સેટ કરવા કહો.",
  },
};

export const operationsErrors: Record<keyof typeof contract.operationsErrors, string> = {
  SMS_NOT_OFFERED: "આ સમાજ SMSથી કોડ મોકલતો નથી. તમારું ઈ-મેલ સરનામું વાપરો.",
  EMAIL_NOT_OFFERED: "આ સમાજ ઈ-મેલથી કોડ મોકલતો નથી. તમારો ફોન નંબર વાપરો.",
  SMS_COUNTRY_NOT_SERVED: "આ દેશમાં SMSથી કોડ મોકલી શકાતો નથી. ઈ-મેલ વાપરો, અથવા સમાજના કાર્યાલયનો સંપર્ક કરો.",
  SMS_LIMIT_REACHED: "આજે SMSથી વધુ કોડ મોકલી શકાશે નહીં. ઈ-મેલ વાપરો, અથવા કાલે ફરી પ્રયાસ કરો.",
  CODE_NOT_SENT: "કોડ મોકલી શકાયો નહીં. જે લખ્યું છે તે તપાસો અને ફરી પ્રયાસ કરો.",
};

export const operationsProblems: Record<keyof typeof contract.operationsProblems, string> = {};
