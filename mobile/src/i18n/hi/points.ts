import type * as contract from "@hub/contract/errors/points.errors";
import type * as english from "../en/points";
import type { Translated } from "../languages";

export const points: Translated<typeof english.points> = {};

export const pointsErrors: Record<keyof typeof contract.pointsErrors, string> = {
  INSUFFICIENT_POINTS: "पॉइंट कम हैं: {{missing}} और चाहिए।",
  CARD_EXPIRED: "आपका सदस्यता कार्ड समाप्त हो गया है। पहले नवीनीकरण का अनुरोध करें।",
  CARD_NOT_EXPIRED: "आपका सदस्यता कार्ड अभी मान्य है।",
  OUT_OF_STOCK: "इनमें से अब एक भी नहीं बचा।",
  MEMBER_LIMIT_REACHED: "एक सदस्य जितनी बार यह लाभ ले सकता है, उतनी बार आप ले चुके हैं।",
  BENEFIT_UNAVAILABLE: "यह लाभ अभी उपलब्ध नहीं है।",
  CODE_NOT_USABLE: "यह कोड पहले ही इस्तेमाल या रद्द हो चुका है, या इसकी अवधि समाप्त हो गई है।",
  LAST_ADMIN: "समाज में कम से कम एक प्रशासक होना चाहिए। पहले किसी और को प्रशासक बनाएँ।",
};

export const pointsProblems: Record<keyof typeof contract.pointsProblems, string> = {
  zeroPoints: "0 के अलावा कोई संख्या लिखें।",
  benefitEndsFirst: "अंतिम दिन पहले दिन से पहले नहीं हो सकता।",
  wouldShortenCards: "ऐसी तारीख चुनें जो ऊपर की तारीख से पहले की न हो।",
};
