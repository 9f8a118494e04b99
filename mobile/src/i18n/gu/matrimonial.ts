import type * as contract from "@hub/contract/errors/matrimonial.errors";
import type * as english from "../en/matrimonial";
import type { Translated } from "../languages";

export const matrimonial: Translated<typeof english.matrimonial> = {
  title: "લગ્નવિષયક",
  headline: "{{age}} વર્ષ · {{city}}",
  heightValue: "{{feet}} ફૂટ {{inches}} ઇંચ ({{cm}} સેમી)",
  report: "ફરિયાદ કરો",
  block: "બ્લૉક કરો",
  awaitingAnswer: "પ્રસ્તાવ મોકલી દીધો. જવાબ આવશે ત્યારે અમે જણાવીશું.",
  awaitingYou: "તેમણે તમને પ્રસ્તાવ મોકલ્યો છે.",
  wasDeclined: "આ પ્રસ્તાવ નકારાયો છે.",
  receivedWaiting: "મળેલા ({{waiting}})",
  intro: {
    profile: {
      title: "1. પ્રોફાઇલ બનાવો",
      text: "તમારા માટે, કે પરિવારની પુખ્ત વ્યક્તિ માટે. સભ્યોને દેખાય તે પહેલાં ઍડમિન તેને મંજૂર કરે છે.",
    },
    browse: {
      title: "2. બીજી પ્રોફાઇલ જુઓ",
      text: "મંજૂર પ્રોફાઇલવાળા સભ્યો જ તમારી પ્રોફાઇલ જુએ છે. તેમાં તમારું નામ કદી દેખાતું નથી.",
    },
    contact: {
      title: "3. પ્રસ્તાવ મોકલો",
      text: "સ્વીકાર થયા પછી બંને પક્ષને એકબીજાનો સંપર્ક નંબર દેખાય છે.",
    },
  },
  fields: {
    gender: "લિંગ",
    age: "ઉંમર",
    height: "ઊંચાઈ",
    education: "અભ્યાસ",
    occupation: "વ્યવસાય",
    sect: "સંપ્રદાય",
    createdBy: "પ્રોફાઇલ બનાવનાર",
    contactPhone: "સંપર્ક નંબર",
    about: "પરિચય",
  },
  genders: {
    male: "પુરુષ",
    female: "સ્ત્રી",
  },
  authors: {
    self: "પોતે",
    family: "પરિવાર",
  },
  sects: {
    Sthanakvasi: "સ્થાનકવાસી",
    Murtipujak: "મૂર્તિપૂજક",
    Terapanthi: "તેરાપંથી",
    Digambar: "દિગંબર",
    Other: "અન્ય",
  },
  statuses: {
    pending: "મંજૂરી બાકી",
    approved: "મંજૂર",
    rejected: "નામંજૂર",
    hidden: "છુપાવેલી",
  },
  interestStates: {
    sent: "પ્રસ્તાવ મોકલ્યો",
    received: "તમારો જવાબ બાકી",
    accepted: "સ્વીકારાયો",
    declined: "નકારાયો",
  },
  sections: {
    browse: "પ્રોફાઇલ",
    received: "મળેલા",
    sent: "મોકલેલા",
  },
  filters: {
    education: "અભ્યાસથી શોધો",
    anyAge: "કોઈ પણ ઉંમર",
    ages: "{{minAge}}થી {{maxAge}} વર્ષ",
    minAge: "ઓછામાં ઓછી ઉંમર",
    maxAge: "વધુમાં વધુ ઉંમર",
    apply: "પ્રોફાઇલ બતાવો",
    agesFrom: "{{minAge}} વર્ષ કે વધુ",
  },
  empty: {
    profiles: "હજી કોઈ પ્રોફાઇલ નથી. થોડા દિવસ પછી ફરી જુઓ.",
    filtered: "કોઈ પ્રોફાઇલ મળી નહીં. ઉંમર, શહેર કે અભ્યાસ બદલીને જુઓ.",
    received: "હજી કોઈ પ્રસ્તાવ મળ્યો નથી. આવશે ત્યારે અમે જણાવીશું.",
    sent: "તમે હજી પ્રસ્તાવ મોકલ્યો નથી. મોકલવા કોઈ પ્રોફાઇલ ખોલો.",
  },
  own: {
    title: "મારી પ્રોફાઇલ",
    create: "પ્રોફાઇલ બનાવો",
    edit: "પ્રોફાઇલ બદલો",
    pending: "ઍડમિન આ પ્રોફાઇલ જોશે. મંજૂરી પછી તમે બીજી પ્રોફાઇલ જોઈ શકશો.",
    approved: "યુવકની પ્રોફાઇલ મંજૂર પ્રોફાઇલવાળી યુવતીઓને જ, અને યુવતીની યુવકોને જ દેખાય છે. નામ અને નંબર દેખાતાં નથી.",
    rejected: "પ્રોફાઇલ સુધારીને ફરી મોકલો.",
    hidden: "ફરી ન બતાવો ત્યાં સુધી આ કોઈ સભ્યને નહીં દેખાય, અને તમે પણ બીજી પ્રોફાઇલ નહીં જોઈ શકો.",
    hide: "મારી પ્રોફાઇલ છુપાવો",
    delete: "આ પ્રોફાઇલ કાઢી નાખો",
    deleteQuestion: "તમારી લગ્નવિષયક પ્રોફાઇલ કાઢી નાખવી છે?",
    deleteEffect: "તેના પ્રસ્તાવ અને તેમાંથી મળેલા નંબર પણ જશે. થોડો વિરામ લેવો હોય તો તેને છુપાવો.",
  },
  form: {
    title: "લગ્નવિષયક પ્રોફાઇલ",
    send: "મંજૂરી માટે મોકલો",
    reviewAgain: "લિંગ, જન્મ તારીખ, ફોટા કે પરિચય બદલશો તો ફરી મંજૂરી લેવી પડશે.",
    authorHint: "નીચે જેમનાં લગ્ન કરવાનાં છે તેમની વિગતો લખો.",
    dobHint: "બીજાને ફક્ત ઉંમર દેખાય છે.",
    about: "પરિચય (વૈકલ્પિક)",
    aboutHint: "પરિવાર, સંસ્કાર અને અપેક્ષાઓ. નામ, ફોન નંબર અને સરનામું ન લખો.",
    photos: "ફોટા (વધુમાં વધુ {{max}})",
    phoneHint: "પ્રસ્તાવ સ્વીકારાયા પછી જ સામેના પક્ષને દેખાય છે.",
    feet: "ઊંચાઈ: ફૂટ",
    inches: "ઊંચાઈ: ઇંચ",
    photosHint: "તે ફક્ત ઍડમિન અને મંજૂર પ્રોફાઇલવાળા સભ્યોને દેખાય છે.",
  },
  send: {
    label: "પ્રસ્તાવ મોકલો",
    question: "પ્રસ્તાવ મોકલવો છે?",
    effect: "તેઓ સ્વીકારશે તો તમને બંનેને એકબીજાનો સંપર્ક નંબર દેખાશે.",
  },
  accept: {
    label: "સ્વીકારો",
    question: "આ પ્રસ્તાવ સ્વીકારવો છે?",
    effect: "તમને બંનેને એકબીજાનો સંપર્ક નંબર દેખાશે.",
  },
  decline: {
    label: "નકારો",
    question: "આ પ્રસ્તાવ નકારવો છે?",
    effect: "આ અંતિમ છે: તમે બંને એકબીજાને ફરી પ્રસ્તાવ નહીં મોકલી શકો.",
  },
  review: {
    queue: "લગ્નવિષયક મંજૂરીઓ",
    empty: "કોઈ પ્રોફાઇલ બાકી નથી. આવશે ત્યારે અમે જણાવીશું.",
    approve: "મંજૂર કરો",
    reject: "નામંજૂર કરો",
    rejectQuestion: "આ પ્રોફાઇલ નામંજૂર કરવી છે?",
    rejectEffect: "સભ્ય તમારું કારણ વાંચશે અને પ્રોફાઇલ સુધારી શકશે.",
    seen: "મેં ફરી જોઈ લીધું",
    approved: "પ્રોફાઇલ મંજૂર થઈ",
    rejected: "પ્રોફાઇલ નામંજૂર થઈ",
  },
  events: {
    submitted: "એક લગ્નવિષયક પ્રોફાઇલની મંજૂરી બાકી છે.",
    approved: "તમારી લગ્નવિષયક પ્રોફાઇલ મંજૂર થઈ.",
    rejected: "તમારી લગ્નવિષયક પ્રોફાઇલ મંજૂર ન થઈ. કારણ જોવા ખોલો.",
    received: "કોઈએ તમને પ્રસ્તાવ મોકલ્યો છે.",
    accepted: "તમારો પ્રસ્તાવ સ્વીકારાયો. હવે તમે તેમનો સંપર્ક નંબર જોઈ શકો છો.",
    declined: "તમે મોકલેલો એક પ્રસ્તાવ નકારાયો છે.",
  },
  audit: {
    matrimonial_approved: "લગ્નવિષયક પ્રોફાઇલ મંજૂર કરી",
    matrimonial_rejected: "લગ્નવિષયક પ્રોફાઇલ નામંજૂર કરી",
  },
};

export const matrimonialErrors: Record<keyof typeof contract.matrimonialErrors, string> = {
  INTEREST_EXISTS: "તમારી અને આ પ્રોફાઇલ વચ્ચે પ્રસ્તાવ પહેલેથી મોકલાયો છે.",
  INTEREST_LIMIT_REACHED: "એક દિવસમાં {{limit}} પ્રસ્તાવ મોકલી શકાય. કૃપા કરી કાલે ફરી પ્રયાસ કરો.",
  INTEREST_ANSWERED: "તમે આનો જવાબ આપી દીધો છે.",
};

export const matrimonialProblems: Record<keyof typeof contract.matrimonialProblems, string> = {};
