import type { InEachLanguage } from "./languages";

export const QUOTES: Record<"text" | "source", InEachLanguage>[] = [
  {
    text: {
      en: "To conquer oneself is the greatest victory.",
      hi: "स्वयं को जीतना ही सबसे बड़ी विजय है।",
      gu: "પોતાને જીતવું એ જ સૌથી મોટો વિજય છે.",
    },
    source: { en: "Uttaradhyayana Sutra 9.34", hi: "उत्तराध्ययन सूत्र 9.34", gu: "ઉત્તરાધ્યયન સૂત્ર 9.34" },
  },
  {
    text: { en: "Humility is the root of dharma.", hi: "विनय धर्म का मूल है।", gu: "વિનય ધર્મનું મૂળ છે." },
    source: { en: "Dashavaikalika Sutra 9.2.2", hi: "दशवैकालिक सूत्र 9.2.2", gu: "દશવૈકાલિક સૂત્ર 9.2.2" },
  },
  {
    text: {
      en: "Non-violence, restraint and austerity are the highest blessing.",
      hi: "अहिंसा, संयम और तप ही सबसे बड़ा मंगल है।",
      gu: "અહિંસા, સંયમ અને તપ એ જ સૌથી મોટું મંગલ છે.",
    },
    source: { en: "Dashavaikalika Sutra 1.1", hi: "दशवैकालिक सूत्र 1.1", gu: "દશવૈકાલિક સૂત્ર 1.1" },
  },
  {
    text: { en: "Souls help one another.", hi: "जीव एक-दूसरे का उपकार करते हैं।", gu: "જીવો એકબીજા પર ઉપકાર કરે છે." },
    source: { en: "Tattvartha Sutra 5.21", hi: "तत्त्वार्थ सूत्र 5.21", gu: "તત્ત્વાર્થ સૂત્ર 5.21" },
  },
];
