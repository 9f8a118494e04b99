import type * as contract from "@hub/contract/errors/stores.errors";
import type * as english from "../en/stores";
import type { Translated } from "../languages";

export const stores: Translated<typeof english.stores> = { myStore: "मेरी दुकान" };

export const storesErrors: Record<keyof typeof contract.storesErrors, string> = {
  STORE_EXISTS: "आपकी दुकान पहले से है।",
  STORE_SUSPENDED: "यह दुकान निलंबित है, इसलिए भुगतान शुरू नहीं हो सकता। कृपया समाज के कार्यालय से संपर्क करें।",
  STORE_OWNER_DELETED: "इस दुकान के मालिक ने अपना खाता हटा दिया है, इसलिए इसका भुगतान नहीं हो सकता।",
  PLAN_RETIRED: "यह प्लान अब उपलब्ध नहीं है। दूसरा चुनें।",
  PAYMENTS_NOT_SET_UP: "समाज ने अभी अपना UPI खाता नहीं जोड़ा है। कृपया कार्यालय से संपर्क करें।",
  PAYMENT_IN_REVIEW: "एक भुगतान की पुष्टि बाकी है। उसके बाद आप दूसरा प्लान चुन सकते हैं।",
  PAYMENT_CLOSED: "यह भुगतान पहले ही बंद हो चुका है।",
  PAYMENT_NOT_SUCCEEDED: "केवल पुष्ट भुगतान ही रद्द किया जा सकता है।",
  REFERENCE_USED: "यह संदर्भ संख्या किसी दूसरे भुगतान की है। संख्या जाँच लें।",
  AMOUNT_MISMATCH: "यह राशि इस भुगतान की राशि से अलग है।",
};

export const storesProblems: Record<keyof typeof contract.storesProblems, string> = {
  notAWebsite: "वेबसाइट का पता लिखें, जैसे example.org।",
  notAUpiReference: "UPI संदर्भ संख्या के 12 अंक लिखें।",
  amountNeedsNote: "राशि प्लान की कीमत से अलग है। कारण लिखें।",
  paidInFuture: "भुगतान की तारीख आगे की नहीं हो सकती।",
};
