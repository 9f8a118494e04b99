import type * as contract from "@hub/contract/errors/matrimonial.errors";
import type * as english from "../en/matrimonial";
import type { Translated } from "../languages";

export const matrimonial: Translated<typeof english.matrimonial> = {
  title: "वैवाहिक",
  headline: "{{age}} वर्ष · {{city}}",
  heightValue: "{{cm}} सेमी ({{feet}} फ़ुट {{inches}} इंच)",
  report: "शिकायत करें",
  block: "ब्लॉक करें",
  awaitingAnswer: "रुचि भेज दी गई। उत्तर आने पर हम बताएँगे।",
  awaitingYou: "इन्होंने आपको रुचि भेजी है।",
  wasDeclined: "रुचि अस्वीकार की गई।",
  intro: {
    profile: {
      title: "1. प्रोफ़ाइल बनाएँ",
      text: "अपने लिए, या परिवार के किसी वयस्क के लिए। सदस्यों को दिखने से पहले प्रशासक इसे मंज़ूर करते हैं।",
    },
    browse: {
      title: "2. दूसरी प्रोफ़ाइल देखें",
      text: "आपकी प्रोफ़ाइल केवल मंज़ूर प्रोफ़ाइल वाले सदस्य देखते हैं। उसमें आपका नाम कभी नहीं दिखता।",
    },
    contact: {
      title: "3. रुचि भेजें",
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
    pending: "मंज़ूरी बाक़ी",
    approved: "मंज़ूर",
    rejected: "नामंज़ूर",
    hidden: "छिपी हुई",
  },
  interestStates: {
    sent: "रुचि भेजी",
    received: "आपका उत्तर बाक़ी",
    accepted: "स्वीकार",
    declined: "अस्वीकार",
  },
  sections: {
    browse: "प्रोफ़ाइल",
    received: "मिली हुई",
    sent: "भेजी हुई",
  },
  filters: {
    education: "शिक्षा से खोजें",
    anyAge: "कोई भी उम्र",
    ages: "{{minAge}} से {{maxAge}} वर्ष",
    minAge: "कम से कम उम्र",
    maxAge: "अधिक से अधिक उम्र",
    apply: "प्रोफ़ाइल दिखाएँ",
  },
  empty: {
    profiles: "अभी कोई प्रोफ़ाइल नहीं है। कुछ दिन बाद फिर देखें।",
    filtered: "कोई प्रोफ़ाइल नहीं मिली। उम्र, शहर या शिक्षा बदलकर देखें।",
    received: "अभी कोई रुचि नहीं मिली। आने पर हम बताएँगे।",
    sent: "आपने कोई रुचि नहीं भेजी। भेजने के लिए कोई प्रोफ़ाइल खोलें।",
  },
  own: {
    title: "मेरी प्रोफ़ाइल",
    create: "प्रोफ़ाइल बनाएँ",
    edit: "प्रोफ़ाइल बदलें",
    pending: "प्रशासक यह प्रोफ़ाइल देखेंगे। मंज़ूरी के बाद आप दूसरी प्रोफ़ाइल देख सकेंगे।",
    approved: "विपरीत लिंग की मंज़ूर प्रोफ़ाइल वाले सदस्य इसे देख सकते हैं।",
    rejected: "प्रोफ़ाइल सुधारकर फिर भेजें।",
    hidden: "जब तक आप इसे फिर न दिखाएँ, यह किसी सदस्य को नहीं दिखेगी और आप भी दूसरी प्रोफ़ाइल नहीं देख सकेंगे।",
    hide: "मेरी प्रोफ़ाइल छिपाएँ",
    delete: "यह प्रोफ़ाइल हटाएँ",
    deleteQuestion: "अपनी वैवाहिक प्रोफ़ाइल हटाएँ?",
    deleteEffect: "इसकी रुचियाँ और उनसे मिले नंबर भी हट जाएँगे। कुछ समय रुकना हो तो इसे छिपा दें।",
  },
  form: {
    title: "वैवाहिक प्रोफ़ाइल",
    send: "मंज़ूरी के लिए भेजें",
    reviewAgain: "लिंग, जन्मतिथि, फ़ोटो या परिचय बदलने पर फिर से मंज़ूरी लेनी होगी।",
    authorHint: "नीचे उस व्यक्ति का विवरण लिखें जिनका विवाह होना है।",
    dobHint: "दूसरों को केवल उम्र दिखती है।",
    heightCm: "कद, सेमी में",
    heightHint: "5 फ़ुट यानी 152 सेमी, और 6 फ़ुट यानी 183 सेमी।",
    about: "परिचय (वैकल्पिक)",
    aboutHint: "परिवार, संस्कार और अपेक्षाएँ। फ़ोन नंबर और पता न लिखें।",
    photos: "फ़ोटो (अधिकतम {{max}})",
    phoneHint: "रुचि स्वीकार होने के बाद ही दूसरे पक्ष को दिखता है।",
  },
  send: {
    label: "रुचि भेजें",
    question: "रुचि भेजें?",
    effect: "वे स्वीकार करें तो आप दोनों को एक-दूसरे का संपर्क नंबर दिखेगा।",
  },
  accept: {
    label: "स्वीकार करें",
    question: "यह रुचि स्वीकार करें?",
    effect: "आप दोनों को एक-दूसरे का संपर्क नंबर दिखेगा।",
  },
  decline: {
    label: "अस्वीकार करें",
    question: "यह रुचि अस्वीकार करें?",
    effect: "यह अंतिम है: आप दोनों एक-दूसरे को फिर रुचि नहीं भेज सकेंगे।",
  },
  review: {
    queue: "वैवाहिक प्रोफ़ाइल की मंज़ूरी",
    empty: "कोई प्रोफ़ाइल बाक़ी नहीं है। आने पर हम बताएँगे।",
    approve: "मंज़ूर करें",
    reject: "नामंज़ूर करें",
    rejectQuestion: "यह प्रोफ़ाइल नामंज़ूर करें?",
    rejectEffect: "सदस्य आपका कारण पढ़ेंगे और प्रोफ़ाइल सुधार सकेंगे।",
    seen: "मैंने फिर से देख लिया",
  },
  events: {
    submitted: "एक वैवाहिक प्रोफ़ाइल की मंज़ूरी बाक़ी है।",
    approved: "आपकी वैवाहिक प्रोफ़ाइल मंज़ूर हो गई।",
    rejected: "आपकी वैवाहिक प्रोफ़ाइल मंज़ूर नहीं हुई। कारण देखने के लिए खोलें।",
    received: "किसी ने आपको रुचि भेजी है।",
    accepted: "आपकी रुचि स्वीकार हुई। अब आप उनका संपर्क नंबर देख सकते हैं।",
    declined: "आपकी भेजी एक रुचि अस्वीकार हुई।",
  },
  audit: {
    matrimonial_approved: "वैवाहिक प्रोफ़ाइल मंज़ूर की",
    matrimonial_rejected: "वैवाहिक प्रोफ़ाइल नामंज़ूर की",
  },
};

export const matrimonialErrors: Record<keyof typeof contract.matrimonialErrors, string> = {
  INTEREST_EXISTS: "आपके और इस प्रोफ़ाइल के बीच रुचि पहले ही भेजी जा चुकी है।",
  INTEREST_LIMIT_REACHED: "एक दिन में {{limit}} बार रुचि भेज सकते हैं। कृपया कल फिर कोशिश करें।",
  INTEREST_ANSWERED: "आप इस रुचि का उत्तर दे चुके हैं।",
};

export const matrimonialProblems: Record<keyof typeof contract.matrimonialProblems, string> = {};
