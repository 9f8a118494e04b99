import type { InEachLanguage } from "./languages";

export const KNOWLEDGE: Record<"title" | "body", InEachLanguage>[] = [
  {
    title: { en: "The five vows", hi: "पाँच व्रत", gu: "પાંચ વ્રત" },
    body: {
      en: `1. Ahimsa: harm no living being, in thought, word or deed.
2. Satya: speak the truth.
3. Achaurya: take nothing that is not given.
4. Brahmacharya: be chaste.
5. Aparigraha: do not cling to possessions.

Sadhus and Sadhvis keep these in full, as the great vows (mahavrat). Householders keep them within limits, as the small vows (anuvrat).`,
      hi: `1. अहिंसा: मन, वचन या काया से किसी जीव को दुःख न देना।
2. सत्य: सच बोलना।
3. अचौर्य: बिना दिए कुछ न लेना।
4. ब्रह्मचर्य: शील का पालन करना।
5. अपरिग्रह: वस्तुओं से ममता न रखना।

साधु-साध्वी इन्हें पूर्ण रूप से, महाव्रत के रूप में पालते हैं। गृहस्थ इन्हें मर्यादा के साथ, अणुव्रत के रूप में पालते हैं।`,
      gu: `1. અહિંસા: મન, વચન કે કાયાથી કોઈ જીવને દુઃખ ન દેવું.
2. સત્ય: સાચું બોલવું.
3. અચૌર્ય: આપ્યા વિના કંઈ ન લેવું.
4. બ્રહ્મચર્ય: શીલ પાળવું.
5. અપરિગ્રહ: વસ્તુઓ પર મમતા ન રાખવી.

સાધુ-સાધ્વી આને પૂર્ણપણે, મહાવ્રત રૂપે પાળે છે. ગૃહસ્થો મર્યાદા સાથે, અણુવ્રત રૂપે પાળે છે.`,
    },
  },
  {
    title: { en: "The three jewels", hi: "रत्नत्रय", gu: "રત્નત્રય" },
    body: {
      en: `1. Samyak darshan, right faith: trust in things as they truly are.
2. Samyak gyan, right knowledge: understanding them without doubt or error.
3. Samyak charitra, right conduct: living by that understanding.

The path to liberation is all three together.`,
      hi: `1. सम्यक् दर्शन: तत्त्वों पर सच्ची श्रद्धा।
2. सम्यक् ज्ञान: उन्हें संशय और भ्रम के बिना जानना।
3. सम्यक् चारित्र: उस ज्ञान के अनुसार जीना।

तीनों मिलकर ही मोक्ष का मार्ग बनते हैं।`,
      gu: `1. સમ્યક્ દર્શન: તત્ત્વો પર સાચી શ્રદ્ધા.
2. સમ્યક્ જ્ઞાન: તેમને શંકા અને ભ્રમ વિના જાણવાં.
3. સમ્યક્ ચારિત્ર: એ જ્ઞાન પ્રમાણે જીવવું.

ત્રણેય મળીને જ મોક્ષનો માર્ગ બને છે.`,
    },
  },
  {
    title: { en: "Anekantavada", hi: "अनेकांतवाद", gu: "અનેકાંતવાદ" },
    body: {
      en: `Everything has many sides, and one statement shows only some of them. The same woman is a daughter to one person and a mother to another; both speak truly.

Anekantavada asks us to say from which side we speak, and to look for what is true in another's view.`,
      hi: `हर वस्तु के अनेक पक्ष होते हैं, और एक कथन उनमें से कुछ को ही दिखाता है। एक ही स्त्री किसी की बेटी है और किसी की माँ; दोनों बातें सच हैं।

अनेकांतवाद सिखाता है कि हम अपनी बात की अपेक्षा बताएँ और दूसरे की बात में भी सत्य खोजें।`,
      gu: `દરેક વસ્તુનાં અનેક પાસાં હોય છે, અને એક વિધાન તેમાંથી થોડાં જ બતાવે છે. એક જ સ્ત્રી કોઈની દીકરી છે અને કોઈની માતા; બંને વાત સાચી છે.

અનેકાંતવાદ શીખવે છે કે આપણે કઈ અપેક્ષાએ બોલીએ છીએ તે કહીએ અને બીજાની વાતમાં પણ સત્ય શોધીએ.`,
    },
  },
  {
    title: { en: "The nine tattvas", hi: "नव तत्त्व", gu: "નવ તત્ત્વ" },
    body: {
      en: `1. Jiva: the soul.
2. Ajiva: all that has no consciousness.
3. Punya: wholesome karma.
4. Paap: unwholesome karma.
5. Ashrav: the inflow of karma.
6. Samvar: stopping that inflow.
7. Nirjara: shedding karma.
8. Bandh: the binding of karma to the soul.
9. Moksha: freedom from all karma.

Some texts count seven, taking punya and paap as part of ashrav and bandh.`,
      hi: `1. जीव: आत्मा।
2. अजीव: जिसमें चेतना नहीं।
3. पुण्य: शुभ कर्म।
4. पाप: अशुभ कर्म।
5. आस्रव: कर्मों का आना।
6. संवर: उनका आना रोकना।
7. निर्जरा: कर्मों का झड़ना।
8. बंध: कर्मों का आत्मा से बँधना।
9. मोक्ष: सब कर्मों से मुक्ति।

कुछ ग्रंथ पुण्य और पाप को आस्रव और बंध में गिनकर सात तत्त्व बताते हैं।`,
      gu: `1. જીવ: આત્મા.
2. અજીવ: જેમાં ચેતના નથી.
3. પુણ્ય: શુભ કર્મ.
4. પાપ: અશુભ કર્મ.
5. આશ્રવ: કર્મોનું આવવું.
6. સંવર: તેમને આવતાં રોકવાં.
7. નિર્જરા: કર્મોનું ખરવું.
8. બંધ: કર્મોનું આત્મા સાથે બંધાવું.
9. મોક્ષ: બધાં કર્મોથી મુક્તિ.

કેટલાક ગ્રંથો પુણ્ય અને પાપને આશ્રવ અને બંધમાં ગણીને સાત તત્ત્વ બતાવે છે.`,
    },
  },
  {
    title: { en: "Samayik", hi: "सामायिक", gu: "સામાયિક" },
    body: {
      en: `Samayik is the practice of an even mind. For 48 minutes a householder sits in one place, sets work and all harmful activity aside, and gives the time to prayer, study or meditation.

It may be done at home or in a Sthanak. Learn the words for taking and ending the vow from a teacher of your own tradition.`,
      hi: `सामायिक समभाव की साधना है। गृहस्थ 48 मिनट एक स्थान पर बैठकर काम-काज और सब सावद्य प्रवृत्ति छोड़ देता है, और वह समय जप, स्वाध्याय या ध्यान में लगाता है।

यह घर पर या स्थानक में की जा सकती है। इसे लेने और पारने के पाठ अपनी परंपरा के गुरुजनों से सीखें।`,
      gu: `સામાયિક સમભાવની સાધના છે. ગૃહસ્થ 48 મિનિટ એક જગ્યાએ બેસી કામકાજ અને બધી સાવદ્ય પ્રવૃત્તિ છોડી દે છે, અને એ સમય જાપ, સ્વાધ્યાય કે ધ્યાનમાં ગાળે છે.

તે ઘરે કે સ્થાનકમાં કરી શકાય. તે લેવાના અને પાળવાના પાઠ તમારી પરંપરાના ગુરુજનો પાસેથી શીખો.`,
    },
  },
  {
    title: { en: "Paryushan", hi: "पर्युषण", gu: "પર્યુષણ" },
    body: {
      en: `Paryushan is the yearly time of fasting, study and self-examination, during the monsoon. Shvetambars, Sthanakvasis among them, keep eight days. Digambars keep the ten days of Das Lakshan.

On Samvatsari, the last of the eight days, people do pratikraman and ask all beings for forgiveness: Michchhami Dukkadam.`,
      hi: `पर्युषण वर्षाकाल में आने वाला तप, स्वाध्याय और आत्म-निरीक्षण का वार्षिक पर्व है। स्थानकवासी सहित श्वेतांबर इसे आठ दिन मनाते हैं। दिगंबर दस दिन का दशलक्षण पर्व मनाते हैं।

आठवें दिन, संवत्सरी पर, लोग प्रतिक्रमण करते हैं और सब जीवों से क्षमा माँगते हैं: मिच्छामि दुक्कडं।`,
      gu: `પર્યુષણ ચોમાસામાં આવતું તપ, સ્વાધ્યાય અને આત્મનિરીક્ષણનું વાર્ષિક પર્વ છે. સ્થાનકવાસી સહિત શ્વેતાંબરો તે આઠ દિવસ ઊજવે છે. દિગંબરો દસ દિવસનું દશલક્ષણ પર્વ ઊજવે છે.

આઠમા દિવસે, સંવત્સરીએ, લોકો પ્રતિક્રમણ કરે છે અને સર્વ જીવોની ક્ષમા માગે છે: મિચ્છામિ દુક્કડં.`,
    },
  },
];
