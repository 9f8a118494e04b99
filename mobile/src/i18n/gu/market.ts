import type * as contract from "@hub/contract/errors/market.errors";
import type * as english from "../en/market";
import type { Translated } from "../languages";

export const market: Translated<typeof english.market> = {
  show: "બતાવો",
  views: {
    products: "ઉત્પાદનો",
    businesses: "દુકાનો",
  },
  search: {
    products: "ઉત્પાદનો શોધો",
    businesses: "દુકાનો શોધો",
    store: "આ દુકાનમાં શોધો",
  },
  category: "પ્રકાર",
  none: {
    products: "હજી કોઈ ઉત્પાદન નથી. કોઈ દુકાન ઉમેરશે એટલે અહીં દેખાશે.",
    businesses: "હજી કોઈ દુકાન નથી. પહેલી દુકાન તમારી હોઈ શકે.",
  },
  noMatch: "“{{text}}” માટે કંઈ મળ્યું નથી. ઓછા શબ્દોથી કે બીજા નામથી શોધો.",
  noneInFilter: "આ શહેર અને પ્રકારમાં કંઈ મળ્યું નથી.",
  clearFilters: "બધે શોધો",
  invitation: {
    title: "તમારો વેપાર છે?",
    from: "પ્લાન {{price}}થી શરૂ",
    open: "દુકાન ખોલો",
  },
  store: "દુકાન",
  product: "ઉત્પાદન",
  photos: "ફોટા",
  mrp: "MRP {{price}}",
  percentOff: "{{percent}}% છૂટ",
  website: "વેબસાઇટ: {{address}}",
  productMessage: "{{store}}માં {{product}}નો ભાવ {{price}} છે. સભ્યો તે અહીં જોઈ શકે છે: {{url}}",
  allProducts: "બધાં ઉત્પાદનો જુઓ",
  emptyStore: "હજી કોઈ ઉત્પાદન નથી. શું મળે છે તે વેચનારને પૂછો.",
  storeNotPublic: "આ દુકાન ચાલુ નથી, તેથી ગ્રાહકો તેને જોઈ શકતા નથી.",
  ownStore: "ગ્રાહકોને તમારી દુકાન આવી દેખાય છે, પણ છુપાયેલાં ઉત્પાદનો વગર.",
  report: {
    store: "આ દુકાનની ફરિયાદ કરો",
    product: "આ ઉત્પાદનની ફરિયાદ કરો",
  },
  contact: {
    button: "વેચનારનો સંપર્ક કરો",
    direct: "ઑર્ડર અને ચુકવણી સીધાં વેચનાર સાથે થાય છે.",
    whatsApp: "WhatsApp પર સંદેશ મોકલો",
    aboutProduct: "જય જિનેન્દ્ર! મેં {{community}} પર {{product}} ({{price}}) જોયું. શું તે મળી શકશે?",
    aboutStore: "જય જિનેન્દ્ર! મેં {{community}} પર તમારી દુકાન {{store}} જોઈ.",
  },
  insights: {
    title: "દુકાનના આંકડા",
    period: "સમયગાળો",
    days: "{{days}} દિવસ",
    totals: {
      views: "વ્યૂ, {{days}} દિવસ",
      contacts: "સંપર્ક",
    },
    daily: {
      views: "રોજના વ્યૂ",
      contacts: "રોજના સંપર્ક",
    },
    views_one: "{{count}} વ્યૂ",
    views_other: "{{count}} વ્યૂ",
    contacts_one: "{{count}} સંપર્ક",
    contacts_other: "{{count}} સંપર્ક",
    top: "સૌથી વધુ જોવાયેલાં ઉત્પાદનો",
    noTop: "આ દિવસોમાં કોઈએ ઉત્પાદન ખોલ્યું નથી. સ્પષ્ટ નામ અને ફોટાથી ગ્રાહકો તેને સહેલાઈથી શોધી શકે છે.",
    privacy: "આમાં ઍપના સભ્યો ગણાય છે. તમારી પોતાની મુલાકાત ગણાતી નથી, અને કોણે જોયું તે કદી નોંધાતું નથી.",
  },
  share: {
    switch: "દુકાનનું જાહેર પેજ",
    hint: "લિંકથી કોઈ પણ, સાઇન ઇન કર્યા વગર, તમારાં ઉત્પાદનો, ભાવ અને દુકાનનો ફોન નંબર જોઈ શકે છે.",
    off: "અત્યારે તમારી દુકાન ફક્ત સભ્યો જ જુએ છે. લિંક અને કાઉન્ટર માટે QR પોસ્ટર મેળવવા પેજ ચાલુ કરો.",
    notActive: "તમારી દુકાન ચાલુ હોય ત્યારે જ પેજ ખૂલે છે.",
    qr: "તમારી દુકાનના પેજનો QR કોડ",
    copy: "લિંક કૉપિ કરો",
    open: "પેજ ખોલો",
    whatsApp: "WhatsApp પર મોકલો",
    message: "{{store}}નાં ઉત્પાદનો અને ભાવ જુઓ: {{url}}",
    poster: "QR પોસ્ટર છાપો",
  },
};

export const marketErrors: Record<keyof typeof contract.marketErrors, string> = {};

export const marketProblems: Record<keyof typeof contract.marketProblems, string> = {};
