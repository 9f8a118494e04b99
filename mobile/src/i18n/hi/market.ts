import type * as contract from "@hub/contract/errors/market.errors";
import type * as english from "../en/market";
import type { Translated } from "../languages";

export const market: Translated<typeof english.market> = {
  show: "दिखाएँ",
  views: {
    products: "उत्पाद",
    businesses: "दुकानें",
  },
  search: {
    products: "उत्पाद खोजें",
    businesses: "दुकानें खोजें",
    store: "इस दुकान में खोजें",
  },
  category: "श्रेणी",
  none: {
    products: "अभी कोई उत्पाद नहीं है। किसी दुकान के जोड़ते ही वे यहाँ दिखेंगे।",
    businesses: "अभी कोई दुकान नहीं है। पहली दुकान आपकी हो सकती है।",
  },
  noMatch: "“{{text}}” के लिए कुछ नहीं मिला। कम शब्दों से या किसी दूसरे नाम से खोजें।",
  noneInFilter: "इस शहर और श्रेणी में कुछ नहीं मिला।",
  clearFilters: "सब जगह खोजें",
  invitation: {
    title: "आपका व्यापार है?",
    from: "प्लान {{price}} से शुरू",
    open: "दुकान खोलें",
  },
  store: "दुकान",
  product: "उत्पाद",
  photos: "फ़ोटो",
  mrp: "MRP {{price}}",
  percentOff: "{{percent}}% छूट",
  website: "वेबसाइट: {{address}}",
  productMessage: "{{store}} में {{product}} की कीमत {{price}} है। सदस्य इसे यहाँ देख सकते हैं: {{url}}",
  allProducts: "सभी उत्पाद देखें",
  emptyStore: "अभी कोई उत्पाद नहीं है। क्या मिलता है, यह विक्रेता से पूछें।",
  storeNotPublic: "यह दुकान चालू नहीं है, इसलिए ग्राहक इसे नहीं देख सकते।",
  ownStore: "ग्राहकों को आपकी दुकान ऐसी दिखती है, पर छिपे हुए उत्पादों के बिना।",
  report: {
    store: "इस दुकान की शिकायत करें",
    product: "इस उत्पाद की शिकायत करें",
  },
  contact: {
    button: "विक्रेता से संपर्क करें",
    direct: "ऑर्डर और भुगतान सीधे विक्रेता से होता है।",
    whatsApp: "WhatsApp पर संदेश भेजें",
    aboutProduct: "जय जिनेन्द्र! मैंने {{community}} पर {{product}} ({{price}}) देखा। क्या यह उपलब्ध है?",
    aboutStore: "जय जिनेन्द्र! मैंने {{community}} पर आपकी दुकान {{store}} देखी।",
  },
  insights: {
    title: "दुकान के आँकड़े",
    period: "अवधि",
    days: "{{days}} दिन",
    totals: {
      views: "व्यू, {{days}} दिन",
      contacts: "संपर्क",
    },
    daily: {
      views: "हर दिन के व्यू",
      contacts: "हर दिन के संपर्क",
    },
    views_one: "{{count}} व्यू",
    views_other: "{{count}} व्यू",
    contacts_one: "{{count}} संपर्क",
    contacts_other: "{{count}} संपर्क",
    top: "सबसे ज़्यादा देखे गए उत्पाद",
    noTop: "इन दिनों में कोई उत्पाद नहीं खोला गया। साफ़ नाम और फ़ोटो से ग्राहक उन्हें आसानी से ढूँढ पाते हैं।",
    privacy: "इसमें ऐप के सदस्य गिने जाते हैं। आपका अपना देखना नहीं गिना जाता, और किसने देखा यह कभी दर्ज नहीं होता।",
  },
  share: {
    switch: "दुकान का सार्वजनिक पेज",
    hint: "लिंक से कोई भी, बिना साइन इन किए, आपके उत्पाद, कीमतें और दुकान का फ़ोन नंबर देख सकता है।",
    off: "अभी आपकी दुकान केवल सदस्य देखते हैं। लिंक और काउंटर के लिए QR पोस्टर पाने के लिए पेज चालू करें।",
    notActive: "पेज तभी खुलता है जब आपकी दुकान चालू हो।",
    qr: "आपकी दुकान के पेज का QR कोड",
    copy: "लिंक कॉपी करें",
    open: "पेज खोलें",
    whatsApp: "WhatsApp पर भेजें",
    message: "{{store}} के उत्पाद और कीमतें देखें: {{url}}",
    poster: "QR पोस्टर छापें",
  },
};

export const marketErrors: Record<keyof typeof contract.marketErrors, string> = {};

export const marketProblems: Record<keyof typeof contract.marketProblems, string> = {};
