import type * as contract from "@hub/contract/errors/account.errors";
import type * as english from "../en/account";
import type { Translated } from "../languages";

export const account: Translated<typeof english.account> = {
  pages: { guidelines: "समाज के दिशानिर्देश", privacy: "निजता सूचना", contact: "संपर्क करें" },
  editor: {
    title: "दिशानिर्देश, निजता और संपर्क",
    intro:
      "ये पेज साइन इन से पहले कोई भी पढ़ सकता है। एक भाषा में पेज लिखने पर दूसरी भाषाओं के पाठकों को भी वही दिखेगा, जब तक आप उनकी भाषा में न लिखें।",
    hint: "शीर्षक बनाने के लिए पंक्ति की शुरुआत # और एक ख़ाली जगह से करें।",
    discard: "हमारा लिखा पाठ हटाएँ",
    discardQuestion: "इस भाषा में समाज का लिखा पाठ हटाएँ?",
  },
  identifiers: {
    title: "फ़ोन और ई-मेल",
    none: "नहीं जोड़ा",
    change: "जोड़ें या बदलें",
    effect: "हम नए नंबर या ई-मेल पर कोड भेजेंगे। आपके पॉइंट, कार्ड और दुकान आपके ही रहेंगे। बदले गए नंबर या ई-मेल से साइन इन नहीं होगा।",
  },
  move: {
    title: "नए नंबर पर ले जाएँ",
    effect:
      "पहले पक्का करें कि यह सदस्य स्वयं कह रहे हैं। वे हर जगह से साइन आउट हो जाएँगे, और केवल यहाँ लिखे नंबर या ई-मेल से साइन इन कर सकेंगे। उनके पॉइंट, कार्ड और दुकान बने रहेंगे।",
    phone: "नया फ़ोन नंबर",
    email: "नया ई-मेल पता",
    confirm: "खाता ले जाएँ",
    done: "खाता नए नंबर या ई-मेल पर आ गया।",
    notice: "प्रशासक ने आपका खाता नए नंबर या ई-मेल पर कर दिया है।",
  },
  audit: {
    account_moved: "खाता नए नंबर या ई-मेल पर किया",
    page_replaced: "दिशानिर्देश, निजता या संपर्क पेज बदला",
    page_restored: "एक पेज पर समाज का लिखा पाठ हटाया",
  },
};

export const accountErrors: Record<keyof typeof contract.accountErrors, string> = {
  IDENTIFIER_TAKEN: "यह फ़ोन नंबर या ई-मेल किसी दूसरे सदस्य के खाते में है। पहले वह खाता हटाना या दूसरे नंबर पर ले जाना होगा।",
};

export const accountProblems: Record<keyof typeof contract.accountProblems, string> = {};
