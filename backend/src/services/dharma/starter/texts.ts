import type { ContentKind } from "@hub/contract/dharma";
import type { InEachLanguage } from "./languages";

export interface StarterText {
  kind: ContentKind;
  title: InEachLanguage;
  original: string;
  meaning: InEachLanguage;
  tradition: InEachLanguage;
  checkedAgainst: string;
}

const ALL_TRADITIONS = {
  en: "Prakrit. Recited in all Jain traditions, with small differences.",
  hi: "प्राकृत। थोड़े पाठ-भेद के साथ सभी जैन परंपराओं में प्रचलित।",
  gu: "પ્રાકૃત. થોડા પાઠભેદ સાથે બધી જૈન પરંપરાઓમાં પ્રચલિત.",
};

const SHVETAMBAR = {
  en: "Prakrit. Shvetambar reading.",
  hi: "प्राकृत। श्वेतांबर पाठ।",
  gu: "પ્રાકૃત. શ્વેતાંબર પાઠ.",
};

const ARTI_REFRAIN = "इह विधि मंगल आरति कीजे,\nपंच परमपद भज सुख लीजे ॥";
const ARTI_VERSES = [
  "पहली आरति श्रीजिनराजा,\nभव दधि पार उतार जिहाजा ।",
  "दूसरी आरति सिद्धन केरी,\nसुमिरन करत मिटे भव फेरी ।",
  "तीजी आरति सूरि मुनिंदा,\nजनम मरन दुःख दूर करिंदा ।",
  "चौथी आरति श्री उवझाया,\nदर्शन देखत पाप पलाया ।",
  "पांचमि आरति साधु तिहारी,\nकुमति विनाशन शिव अधिकारी ।",
  "छट्ठी ग्यारह प्रतिमाधारी,\nश्रावक वंदूं आनंदकारी ।",
  "सातमि आरति श्रीजिनवानी,\nद्यानत सुरग मुकति सुखदानी ।",
];

export const TEXTS: StarterText[] = [
  {
    kind: "path",
    title: { en: "Navkar Mantra", hi: "नवकार मंत्र", gu: "નવકાર મંત્ર" },
    original: `नमो अरिहंताणं ।
नमो सिद्धाणं ।
नमो आयरियाणं ।
नमो उवज्झायाणं ।
नमो लोए सव्वसाहूणं ।

एसो पंच नमुक्कारो, सव्वपावप्पणासणो ।
मंगलाणं च सव्वेसिं, पढमं हवइ मंगलं ॥`,
    meaning: {
      en: "I bow to the Arihants, the Siddhas, the Acharyas, the Upadhyayas and every Sadhu in the world. These five bows end all wrongdoing, and among all blessings they come first.",
      hi: "मैं अरिहंतों, सिद्धों, आचार्यों, उपाध्यायों और लोक के सभी साधुओं को नमन करता हूँ। इन पाँच नमनों से सब पाप मिटते हैं, और सब मंगलों में इनका स्थान पहला है।",
      gu: "હું અરિહંતો, સિદ્ધો, આચાર્યો, ઉપાધ્યાયો અને લોકના સર્વ સાધુઓને નમું છું. આ પાંચ નમનથી બધાં પાપ ટળે છે, અને બધાં મંગલોમાં તેનું સ્થાન પહેલું છે.",
    },
    tradition: ALL_TRADITIONS,
    checkedAgainst: "jainqq.org/explore/000249/18",
  },
  {
    kind: "path",
    title: { en: "Chattari Mangalam", hi: "चत्तारि मंगलं", gu: "ચત્તારિ મંગલં" },
    original: `चत्तारि मंगलं,
अरिहंता मंगलं,
सिद्धा मंगलं,
साहू मंगलं,
केवलिपण्णत्तो धम्मो मंगलं ।

चत्तारि लोगुत्तमा,
अरिहंता लोगुत्तमा,
सिद्धा लोगुत्तमा,
साहू लोगुत्तमा,
केवलिपण्णत्तो धम्मो लोगुत्तमो ।

चत्तारि सरणं पवज्जामि,
अरिहंते सरणं पवज्जामि,
सिद्धे सरणं पवज्जामि,
साहू सरणं पवज्जामि,
केवलिपण्णत्तं धम्मं सरणं पवज्जामि ॥`,
    meaning: {
      en: "The Arihants, the Siddhas, the Sadhus and the dharma taught by the all-knowing: these four are blessings, nothing in the world is higher, and in them I take shelter.",
      hi: "अरिहंत, सिद्ध, साधु और केवली का बताया धर्म: ये चार मंगल हैं, लोक में इनसे ऊँचा कुछ नहीं, और मैं इन्हीं की शरण लेता हूँ।",
      gu: "અરિહંત, સિદ્ધ, સાધુ અને કેવળીએ બતાવેલો ધર્મ: આ ચાર મંગલ છે, લોકમાં તેમનાથી ઊંચું કંઈ નથી, અને હું તેમનું જ શરણ લઉં છું.",
    },
    tradition: ALL_TRADITIONS,
    checkedAgainst: "jainqq.org/explore/000121/11, jainqq.org/explore/034363/7",
  },
  {
    kind: "path",
    title: { en: "Logassa", hi: "लोगस्स", gu: "લોગસ્સ" },
    original: `लोगस्स उज्जोयगरे, धम्मतित्थयरे जिणे ।
अरिहंते कित्तइस्सं, चउवीसं पि केवली ॥

उसभमजियं च वंदे, संभवमभिणंदणं च सुमइं च ।
पउमप्पहं सुपासं, जिणं च चंदप्पहं वंदे ॥

सुविहिं च पुप्फदंतं, सीअल सिज्जंस वासुपुज्जं च ।
विमलमणंतं च जिणं, धम्मं संतिं च वंदामि ॥

कुंथुं अरं च मल्लिं, वंदे मुणिसुव्वयं नमिजिणं च ।
वंदामि रिट्ठनेमिं, पासं तह वद्धमाणं च ॥

एवं मए अभिथुआ, विहुय रयमला पहीण जरमरणा ।
चउवीसं पि जिणवरा, तित्थयरा मे पसीयंतु ॥

कित्तिय वंदिय महिया, जे ए लोगस्स उत्तमा सिद्धा ।
आरुग्ग बोहिलाभं, समाहिवरमुत्तमं दिंतु ॥

चंदेसु निम्मलयरा, आइच्चेसु अहियं पयासयरा ।
सागरवरगंभीरा, सिद्धा सिद्धिं मम दिसंतु ॥`,
    meaning: {
      en: "I praise the twenty-four Tirthankars by name, from Rishabh to Vardhaman. They light the world, and have left karma, old age and death behind. Purer than moons, brighter than suns and deep as the sea, may they grant me well-being, insight and calm, and show me liberation.",
      hi: "मैं ऋषभ से वर्धमान तक चौबीस तीर्थंकरों की नाम लेकर स्तुति करता हूँ। वे लोक को प्रकाश देते हैं और कर्म, बुढ़ापे तथा मृत्यु से मुक्त हैं। चंद्रमा से निर्मल, सूर्य से उजले और सागर जैसे गंभीर वे मुझे आरोग्य, बोधि और समाधि दें और मुक्ति दिखाएँ।",
      gu: "હું ઋષભથી વર્ધમાન સુધીના ચોવીસ તીર્થંકરોની નામ લઈને સ્તુતિ કરું છું. તેઓ લોકને અજવાળે છે અને કર્મ, ઘડપણ તથા મૃત્યુથી મુક્ત છે. ચંદ્રથી નિર્મળ, સૂર્યથી તેજસ્વી અને સાગર જેવા ગંભીર તેઓ મને આરોગ્ય, બોધિ અને સમાધિ આપો અને મુક્તિ બતાવો.",
    },
    tradition: SHVETAMBAR,
    checkedAgainst: "gu.wikisource.org (શ્રાવક પ્રતિક્રમણ સૂત્ર, સ્થાનકવાસી), jainqq.org/explore/003232/53",
  },
  {
    kind: "path",
    title: { en: "Khamemi Savva Jive", hi: "खामेमि सव्व जीवे", gu: "ખામેમિ સવ્વ જીવે" },
    original: `खामेमि सव्व जीवे,
सव्वे जीवा खमंतु मे ।
मित्ती मे सव्वभूएसु,
वेरं मज्झ न केणइ ॥`,
    meaning: {
      en: "I make peace with every living being; may each of them forgive me. I am a friend to all that lives, and an enemy to no one.",
      hi: "मैं हर जीव को खमाता हूँ; हर जीव मुझे क्षमा करे। मैं सब प्राणियों का मित्र हूँ, किसी का वैरी नहीं।",
      gu: "હું દરેક જીવને ખમાવું છું; દરેક જીવ મને ક્ષમા આપો. હું સૌ પ્રાણીનો મિત્ર છું, કોઈનો વેરી નથી.",
    },
    tradition: SHVETAMBAR,
    checkedAgainst: "jainqq.org/explore/229255/1, jainqq.org/explore/520603/72",
  },
  {
    kind: "path",
    title: { en: "Uvasaggaharam Stotra", hi: "उवसग्गहरं स्तोत्र", gu: "ઉવસગ્ગહરં સ્તોત્ર" },
    original: `उवसग्गहरं पासं, पासं वंदामि कम्मघण मुक्कं ।
विसहर विस निन्नासं, मंगल कल्लाण आवासं ॥

विसहर फुलिंग मंतं, कंठे धारेइ जो सया मणुओ ।
तस्स गह रोग मारी, दुट्ठ जरा जंति उवसामं ॥

चिट्ठउ दूरे मंतो, तुज्झ पणामो वि बहुफलो होइ ।
नर तिरिएसु वि जीवा, पावंति न दुक्ख दोगच्चं ॥

तुह सम्मत्ते लद्धे, चिंतामणि कप्पपायवब्भहिए ।
पावंति अविग्घेणं, जीवा अयरामरं ठाणं ॥

इअ संथुओ महायस, भत्तिब्भर निब्भरेण हिअएण ।
ता देव दिज्झ बोहिं, भवे भवे पास जिणचंद ॥`,
    meaning: {
      en: "A hymn to Parshvanath, who is free of karma and takes troubles away. Even a simple bow to him bears much fruit, and right faith in him is worth more than a wishing jewel. With a full heart I ask him for insight, in life after life.",
      hi: "कर्मों से मुक्त और उपसर्ग हरने वाले पार्श्वनाथ की स्तुति। उन्हें किया एक प्रणाम भी बहुत फल देता है, और उनका सम्यक्त्व चिंतामणि से बढ़कर है। भक्ति भरे हृदय से मैं उनसे हर भव में बोधि माँगता हूँ।",
      gu: "કર્મથી મુક્ત અને ઉપસર્ગ હરનારા પાર્શ્વનાથની સ્તુતિ. તેમને કરેલો એક પ્રણામ પણ ઘણું ફળ આપે છે, અને તેમનું સમ્યક્ત્વ ચિંતામણિથી ચઢિયાતું છે. ભક્તિભર્યા હૃદયે હું તેમની પાસે દરેક ભવમાં બોધિ માગું છું.",
    },
    tradition: SHVETAMBAR,
    checkedAgainst: "Wikipedia (Uvasaggaharam Stotra), jainqq.org (book 034346, page 59)",
  },
  {
    kind: "arti",
    title: { en: "Panch Parmeshthi Arti", hi: "पंच परमेष्ठी आरती", gu: "પંચ પરમેષ્ઠી આરતી" },
    original: [ARTI_REFRAIN, ...ARTI_VERSES.map((verse) => `${verse}\n${ARTI_REFRAIN}`)].join("\n\n"),
    meaning: {
      en: "Seven verses honour in turn the Jinas, the Siddhas, the Acharyas, the Upadhyayas, the Sadhus, the lay followers of the eleven stages, and the Jina's word.",
      hi: "सात पदों में क्रम से जिनराज, सिद्ध, आचार्य, उपाध्याय, साधु, ग्यारह प्रतिमाधारी श्रावक और जिनवाणी की वंदना है।",
      gu: "સાત કડીમાં ક્રમથી જિનરાજ, સિદ્ધ, આચાર્ય, ઉપાધ્યાય, સાધુ, અગિયાર પ્રતિમાધારી શ્રાવક અને જિનવાણીની વંદના છે.",
    },
    tradition: {
      en: "Old Hindi, by Dyanat Rai. Digambar tradition; the lamp arti is a temple practice.",
      hi: "पुरानी हिन्दी, द्यानतराय रचित। दिगंबर परंपरा; दीपक से आरती मंदिर की प्रथा है।",
      gu: "જૂની હિન્દી, દ્યાનતરાય રચિત. દિગંબર પરંપરા; દીવાથી આરતી દેરાસરની પ્રથા છે.",
    },
    checkedAgainst:
      "shriaarti.in/hindi-aarti/panch-parmeshthi-ji-ki-aarti, vividhgyan.com/hi/aarti/panch-parmeshthi-aarti",
  },
];
