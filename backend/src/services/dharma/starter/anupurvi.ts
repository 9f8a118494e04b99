import type { InEachLanguage } from "./languages";

/** Each table fixes its last two columns. */
const TABLE_ENDINGS = "45 35 25 15 54 34 24 14 53 43 23 13 52 42 32 12 51 41 31 21".split(" ");

/** The order of the other three digits, by their rank, in a table's six rows. */
const ROW_ORDERS = ["012", "102", "021", "201", "120", "210"];

function tableEndingIn(ending: string): string {
  const others = "12345".replace(new RegExp(`[${ending}]`, "g"), "");
  return ROW_ORDERS.map((order) => order.replace(/\d/g, (rank) => others.charAt(Number(rank))) + ending).join("\n");
}

export const ANUPURVI_TABLES = TABLE_ENDINGS.map(tableEndingIn).join("\n\n");

export const ANUPURVI: Record<"title" | "guide" | "source", InEachLanguage> = {
  title: { en: "Navkar Anupurvi", hi: "नवकार आनुपूर्वी", gu: "નવકાર આનુપૂર્વી" },
  guide: {
    en: "Each number stands for one line of the Navkar. Go row by row, from left to right, and recite the line of each number. The changing order keeps the mind from wandering.",
    hi: "हर अंक नवकार के एक पद के लिए है। पंक्ति दर पंक्ति, बाएँ से दाएँ चलें और हर अंक का पद बोलें। बदलता क्रम मन को भटकने नहीं देता।",
    gu: "દરેક અંક નવકારના એક પદ માટે છે. એક પછી એક હરોળમાં, ડાબેથી જમણે જાઓ અને દરેક અંકનું પદ બોલો. બદલાતો ક્રમ મનને ભટકવા દેતો નથી.",
  },
  source: {
    en: "Made by the rule in Jain Siddhanta Bol Sangraha, vol. 6 (jainqq.org, book 010513, page 17).",
    hi: "जैन सिद्धान्त बोल संग्रह, भाग 6 की विधि से बनी (jainqq.org, पुस्तक 010513, पृष्ठ 17)।",
    gu: "જૈન સિદ્ધાંત બોલ સંગ્રહ, ભાગ 6ની રીત પ્રમાણે બનાવેલી (jainqq.org, પુસ્તક 010513, પાનું 17).",
  },
};
