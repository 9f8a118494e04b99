/** English name, Hindi, Gujarati, then everyday names. */
const CITY_NAMES = `Ahmedabad,अहमदाबाद,અમદાવાદ,Amdavad
Mumbai,मुंबई,મુંબઈ,Bombay
Jaipur,जयपुर,જયપુર
Surat,सूरत,સુરત
Delhi,दिल्ली,દિલ્હી,New Delhi,Dilli
Pune,पुणे,પુણે,Poona
Bengaluru,बेंगलुरु,બેંગલુરુ,Bangalore
Chennai,चेन्नई,ચેન્નઈ,Madras
Indore,इंदौर,ઇન્દોર
Rajkot,राजकोट,રાજકોટ
Vadodara,वडोदरा,વડોદરા,Baroda
Udaipur,उदयपुर,ઉદયપુર
Jodhpur,जोधपुर,જોધપુર
Kolkata,कोलकाता,કોલકાતા,Calcutta
Hyderabad,हैदराबाद,હૈદરાબાદ
Agra,आगरा,આગ્રા
Ahilyanagar,अहिल्यानगर,અહિલ્યાનગર,Ahmednagar
Ajmer,अजमेर,અજમેર
Beawar,ब्यावर,બ્યાવર
Belagavi,बेलगावी,બેલગાવી,Belgaum
Bhavnagar,भावनगर,ભાવનગર
Bhilwara,भीलवाड़ा,ભીલવાડા
Bhopal,भोपाल,ભોપાલ
Bhuj,भुज,ભુજ
Bikaner,बीकानेर,બિકાનેર
Chandigarh,चंडीगढ़,ચંડીગઢ
Chhatrapati Sambhajinagar,छत्रपति संभाजीनगर,છત્રપતિ સંભાજીનગર,Aurangabad
Coimbatore,कोयंबटूर,કોઇમ્બતુર
Gandhinagar,गांधीनगर,ગાંધીનગર
Gurugram,गुरुग्राम,ગુરુગ્રામ,Gurgaon
Guwahati,गुवाहाटी,ગુવાહાટી
Jabalpur,जबलपुर,જબલપુર
Jalgaon,जलगाँव,જલગાંવ
Jamnagar,जामनगर,જામનગર
Junagadh,जूनागढ़,જૂનાગઢ
Kanpur,कानपुर,કાનપુર
Kolhapur,कोल्हापुर,કોલ્હાપુર
Kota,कोटा,કોટા
Lucknow,लखनऊ,લખનૌ
Ludhiana,लुधियाना,લુધિયાણા
Meerut,मेरठ,મેરઠ
Mysuru,मैसूर,મૈસૂર,Mysore
Nagpur,नागपुर,નાગપુર
Nashik,नासिक,નાશિક,Nasik
Navsari,नवसारी,નવસારી
Palanpur,पालनपुर,પાલનપુર
Pali,पाली,પાલી
Palitana,पालीताना,પાલીતાણા
Raipur,रायपुर,રાયપુર
Ratlam,रतलाम,રતલામ
Surendranagar,सुरेंद्रनगर,સુરેન્દ્રનગર
Thane,ठाणे,થાણે
Ujjain,उज्जैन,ઉજ્જૈન
Varanasi,वाराणसी,વારાણસી,Banaras,Benares`;

const tidy = (name: string) => name.normalize("NFC").trim().replace(/\s+/g, " ");
const fold = (name: string) => tidy(name).toLowerCase();

const CITIES = CITY_NAMES.split("\n").map((line) => {
  const names = line.split(",");
  const [en = "", hi = "", gu = ""] = names;
  return { en, hi, gu, keys: names.map(fold) };
});
const CITY_BY_KEY = new Map(CITIES.flatMap((city) => city.keys.map((key) => [key, city] as const)));

/** A listed city's English name; any other city as typed, without stray spaces. */
export const canonicalCity = (typed: string) => CITY_BY_KEY.get(fold(typed))?.en ?? tidy(typed);

export const cityIn = (language: "en" | "hi" | "gu", city: string) => CITY_BY_KEY.get(fold(city))?.[language] ?? city;

export function suggestCities(typed: string): string[] {
  const start = fold(typed);
  return CITIES.filter(({ keys }) => keys.some((key) => key.startsWith(start))).map(({ en }) => en);
}
