import type * as contract from "@hub/contract/errors/account.errors";
import type * as english from "../en/account";
import type { Translated } from "../languages";

export const account: Translated<typeof english.account> = {
  pages: { guidelines: "સમાજની માર્ગદર્શિકા", privacy: "ગોપનીયતા સૂચના", contact: "સંપર્ક કરો" },
  editor: {
    title: "માર્ગદર્શિકા, ગોપનીયતા અને સંપર્ક",
    intro:
      "આ પેજ સાઇન ઇન પહેલાં કોઈ પણ વાંચી શકે છે. એક ભાષામાં પેજ લખશો તો બીજી ભાષાના વાચકોને પણ તે જ દેખાશે, જ્યાં સુધી તેમની ભાષામાં ન લખો.",
    hint: "મથાળું બનાવવા લીટીની શરૂઆત # અને એક ખાલી જગ્યાથી કરો.",
    discard: "આપણું લખાણ કાઢી નાખો",
    discardQuestion: "આ ભાષામાં સમાજનું પોતાનું લખાણ કાઢી નાખવું છે?",
  },
  identifiers: {
    title: "ફોન અને ઈ-મેલ",
    none: "ઉમેર્યું નથી",
    change: "ઉમેરો કે બદલો",
    effect:
      "અમે નવા નંબર કે ઈ-મેલ પર કોડ મોકલીશું. તમારા પૉઇન્ટ, કાર્ડ અને દુકાન તમારાં જ રહેશે. બદલેલા નંબર કે ઈ-મેલથી સાઇન ઇન નહીં થાય.",
  },
  move: {
    title: "નવા નંબર પર ખસેડો",
    effect:
      "પહેલાં ખાતરી કરો કે આ સભ્ય પોતે જ કહે છે. તેઓ બધેથી સાઇન આઉટ થશે, અને ફક્ત અહીં લખેલા નંબર કે ઈ-મેલથી સાઇન ઇન કરી શકશે. તેમના પૉઇન્ટ, કાર્ડ અને દુકાન રહેશે.",
    phone: "નવો ફોન નંબર",
    email: "નવું ઈ-મેલ સરનામું",
    confirm: "ખાતું ખસેડો",
    done: "ખાતું ખસેડાઈ ગયું.",
    notice: "વહીવટકર્તાએ તમારું ખાતું નવા નંબર કે ઈ-મેલ પર ખસેડ્યું છે.",
  },
  audit: {
    account_moved: "ખાતું નવા નંબર કે ઈ-મેલ પર ખસેડ્યું",
    page_replaced: "માર્ગદર્શિકા, ગોપનીયતા કે સંપર્ક પેજ બદલ્યું",
    page_restored: "એક પેજનું સમાજનું લખાણ કાઢ્યું",
  },
};

export const accountErrors: Record<keyof typeof contract.accountErrors, string> = {
  IDENTIFIER_TAKEN: "આ ફોન નંબર કે ઈ-મેલ બીજા સભ્યના ખાતામાં છે. પહેલાં તે ખાતું કાઢવું કે બીજા નંબર પર ખસેડવું પડશે.",
};

export const accountProblems: Record<keyof typeof contract.accountProblems, string> = {};
