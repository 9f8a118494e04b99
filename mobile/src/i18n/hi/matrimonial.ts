import type * as contract from "@hub/contract/errors/matrimonial.errors";
import type * as english from "../en/matrimonial";
import type { Translated } from "../languages";

export const matrimonial: Translated<typeof english.matrimonial> = {
  title: "वैवाहिक",
  headline: "{{age}} वर्ष · {{city}}",
  heightValue: "{{feet}} फ़ुट {{inches}} इंच ({{cm}} सेमी)",
  report: "शिकायत करें",
  block: "ब्लॉक करें",
  awaitingAnswer: "प्रस्ताव भेज दिया गया। उत्तर आने पर हम बताएँगे।",
  awaitingYou: "इन्होंने आपको प्रस्ताव भेजा है।",
  wasDeclined: "यह प्रस्ताव अस्वीकार हुआ।",
  receivedWaiting: "मिले ({{waiting}})",
  intro: {
    profile: {
      title: "1. प्रोफ़ाइल बनाएँ",
      text: "अपने लिए, या परिवार के किसी वयस्क के लिए। सदस्यों को दिखने से पहले एडमिन इसे मंज़ूर करते हैं।",
    },
    browse: {
      title: "2. दूसरी प्रोफ़ाइल देखें",
      text: "आपकी प्रोफ़ाइल केवल मंज़ूर प्रोफ़ाइल वाले सदस्य देखते हैं। उसमें आपका नाम कभी नहीं दिखता।",
    },
    contact: {
      title: "3. प्रस्ताव भेजें",
      text: "स्वीकार होने पर दोनों पक्षों को एक-दूसरे का संपर्क नंबर दिखता है।",
    },
  },
  fields: {
    gender: "लिंग",
    age: "उम्र",
    height: "कद",
    education: "शिक्षा",
    occupation: "व्यवसाय",
    sect: "संप्रदाय",
    createdBy: "प्रोफ़ाइल किसने बनाई",
    contactPhone: "संपर्क नंबर",
    about: "परिचय",
  },
  genders: {
    male: "पुरुष",
    female: "महिला",
  },
  authors: {
    self: "स्वयं",
    family: "परिवार",
  },
  sects: {
    Sthanakvasi: "स्थानकवासी",
    Murtipujak: "मूर्तिपूजक",
    Terapanthi: "तेरापंथी",
    Digambar: "दिगंबर",
    Other: "अन्य",
  },
  statuses: {
    pending: "मंज़ूरी बाकी",
    approved: "मंज़ूर",
    rejected: "नामंज़ूर",
    hidden: "छिपी हुई",
  },
  interestStates: {
    sent: "प्रस्ताव भेजा",
    received: "आपका उत्तर बाकी",
    accepted: "स्वीकार हुआ",
    declined: "अस्वीकार हुआ",
  },
  sections: {
    browse: "प्रोफ़ाइल",
    received: "मिले",
    sent: "भेजे",
  },
  filters: {
    education: "शिक्षा से खोजें",
    anyAge: "कोई भी उम्र",
    ages: "{{minAge}} से {{maxAge}} वर्ष",
    minAge: "कम से कम उम्र",
    maxAge: "अधिक से अधिक उम्र",
    apply: "प्रोफ़ाइल दिखाएँ",
    agesFrom: "{{minAge}} वर्ष या अधिक",
  },
  empty: {
    profiles: "अभी कोई प्रोफ़ाइल नहीं है। कुछ दिन बाद फिर देखें।",
    filtered: "कोई प्रोफ़ाइल नहीं मिली। उम्र, शहर या शिक्षा बदलकर देखें।",
    received: "अभी कोई प्रस्ताव नहीं मिला। आने पर हम बताएँगे।",
    sent: "आपने कोई प्रस्ताव नहीं भेजा। भेजने के लिए कोई प्रोफ़ाइल खोलें।",
  },
  own: {
    title: "मेरी प्रोफ़ाइल",
    create: "प्रोफ़ाइल बनाएँ",
    edit: "प्रोफ़ाइल बदलें",
    pending: "एडमिन यह प्रोफ़ाइल देखेंगे। मंज़ूरी के बाद आप दूसरी प्रोफ़ाइल देख सकेंगे।",
    approved:
      "वर की प्रोफ़ाइल केवल वधू पक्ष को, और वधू की केवल वर पक्ष को दिखती है, जिनकी अपनी प्रोफ़ाइल मंज़ूर हो। नाम और नंबर नहीं दिखते।",
    rejected: "प्रोफ़ाइल सुधारकर फिर भेजें।",
    hidden: "जब तक आप इसे फिर न दिखाएँ, यह किसी सदस्य को नहीं दिखेगी और आप भी दूसरी प्रोफ़ाइल नहीं देख सकेंगे।",
    hide: "मेरी प्रोफ़ाइल छिपाएँ",
    delete: "यह प्रोफ़ाइल हटाएँ",
    deleteQuestion: "अपनी वैवाहिक प्रोफ़ाइल हटाएँ?",
    deleteEffect: "इसके प्रस्ताव और उनसे मिले नंबर भी हट जाएँगे। कुछ समय रुकना हो तो इसे छिपा दें।",
  },
  form: {
    title: "वैवाहिक प्रोफ़ाइल",
    send: "मंज़ूरी के लिए भेजें",
    reviewAgain: "लिंग, जन्म तिथि, फ़ोटो या परिचय बदलने पर फिर से मंज़ूरी लेनी होगी।",
    authorHint: "नीचे उस व्यक्ति का विवरण लिखें जिनका विवाह होना है।",
    dobHint: "दूसरों को केवल उम्र दिखती है।",
    about: "परिचय (वैकल्पिक)",
    aboutHint: "परिवार, संस्कार और अपेक्षाएँ। नाम, फ़ोन नंबर और पता न लिखें।",
    photos: "फ़ोटो (अधिकतम {{max}})",
    phoneHint: "प्रस्ताव स्वीकार होने के बाद ही दूसरे पक्ष को दिखता है।",
    feet: "कद: फ़ुट",
    inches: "कद: इंच",
    photosHint: "ये केवल एडमिन और मंज़ूर प्रोफ़ाइल वाले सदस्यों को दिखती हैं।",
  },
  send: {
    label: "प्रस्ताव भेजें",
    question: "प्रस्ताव भेजें?",
    effect: "वे स्वीकार करें तो आप दोनों को एक-दूसरे का संपर्क नंबर दिखेगा।",
  },
  accept: {
    label: "स्वीकार करें",
    question: "यह प्रस्ताव स्वीकार करें?",
    effect: "आप दोनों को एक-दूसरे का संपर्क नंबर दिखेगा।",
  },
  decline: {
    label: "अस्वीकार करें",
    question: "यह प्रस्ताव अस्वीकार करें?",
    effect: "यह अंतिम है: आप दोनों एक-दूसरे को फिर प्रस्ताव नहीं भेज सकेंगे।",
  },
  review: {
    queue: "वैवाहिक प्रोफ़ाइल की मंज़ूरी",
    empty: "कोई प्रोफ़ाइल बाकी नहीं है। आने पर हम बताएँगे।",
    approve: "मंज़ूर करें",
    reject: "नामंज़ूर करें",
    rejectQuestion: "यह प्रोफ़ाइल नामंज़ूर करें?",
    rejectEffect: "सदस्य आपका कारण पढ़ेंगे और प्रोफ़ाइल सुधार सकेंगे।",
    seen: "मैंने फिर से देख लिया",
    approved: "प्रोफ़ाइल मंज़ूर हुई",
    rejected: "प्रोफ़ाइल नामंज़ूर हुई",
  },
  events: {
    submitted: "एक वैवाहिक प्रोफ़ाइल की मंज़ूरी बाकी है।",
    approved: "आपकी वैवाहिक प्रोफ़ाइल मंज़ूर हो गई।",
    rejected: "आपकी वैवाहिक प्रोफ़ाइल मंज़ूर नहीं हुई। कारण देखने के लिए खोलें।",
    received: "किसी ने आपको प्रस्ताव भेजा है।",
    accepted: "आपका प्रस्ताव स्वीकार हुआ। अब आप उनका संपर्क नंबर देख सकते हैं।",
    declined: "आपका भेजा एक प्रस्ताव अस्वीकार हुआ।",
  },
  audit: {
    matrimonial_approved: "वैवाहिक प्रोफ़ाइल मंज़ूर की",
    matrimonial_rejected: "वैवाहिक प्रोफ़ाइल नामंज़ूर की",
  },
};

export const matrimonialErrors: Record<keyof typeof contract.matrimonialErrors, string> = {
  INTEREST_EXISTS: "आपके और इस प्रोफ़ाइल के बीच प्रस्ताव पहले ही भेजा जा चुका है।",
  INTEREST_LIMIT_REACHED: "एक दिन में {{limit}} प्रस्ताव भेज सकते हैं। कृपया कल फिर कोशिश करें।",
  INTEREST_ANSWERED: "आप इस प्रस्ताव का उत्तर दे चुके हैं।",
};

export const matrimonialProblems: Record<keyof typeof contract.matrimonialProblems, string> = {};
