import { SHEET_COLUMNS, type SheetColumn } from "@hub/contract/product-sheets";

/** How far down a sheet its headings may be. */
export const HEADING_SEARCH_ROWS = 50;

const EVERYDAY_HEADINGS: Record<SheetColumn, string> = {
  name: "name|item|items|product|products|particulars|title|नाम|वस्तु|सामान|उत्पाद|आइटम|નામ|વસ્તુ|ઉત્પાદન|આઇટમ|આઈટમ",
  price:
    "price|rate|selling price|sale price|sales price|selling rate|sale rate|unit price|price per unit|our price|offer price" +
    "|कीमत|क़ीमत|मूल्य|दाम|भाव|रेट|કિંમત|કીમત|ભાવ|રેટ",
  mrp: "mrp|mrp price|maximum retail price|एमआरपी|એમઆરપી",
  unit: "unit|units|uom|pack|packing|pack size|size|weight|net weight|इकाई|वजन|वज़न|पैकिंग|એકમ|વજન|પેકિંગ",
  sku: "sku|sku code|sku id|code|कोड|કોડ",
  description: "description|desc|details|detail|विवरण|વિગત|વર્ણન",
  inStock: "in stock|stock|stock status|available|availability|स्टॉक|स्टॉक में|उपलब्ध|સ્ટોક|સ્ટોકમાં|ઉપલબ્ધ",
  hidden: "hidden|hide|छिपा|छिपा हुआ|છુપાયેલું",
};

const IN_BRACKETS = /\([^()]*\)|\[[^[\]]*\]/g;
const CURRENCY = /\b(?:in )?(?:rs|inr|rupees)\b/g;
const OF_THE_PRODUCT =
  /^(?:item|product|(?:वस्तु|सामान|उत्पाद|आइटम)(?:का|की)?|(?:વસ્તુ|ઉત્પાદન|આઇટમ|આઈટમ)(?:નું|નો|ની)?)(?=.{2})/u;

const lettersOf = (text: string) => text.normalize("NFKC").replace(/[^\p{L}\p{M}\p{N}]/gu, "");

const COLUMN_BY_HEADING = new Map(
  SHEET_COLUMNS.flatMap((column) =>
    EVERYDAY_HEADINGS[column].split("|").map((heading) => [lettersOf(heading), column]),
  ),
);

/** `Item Name`, `product_name` and `Rate (Rs.)` are read without their case, punctuation and notes. */
export function columnOf(heading: string): SheetColumn | undefined {
  const lowered = heading.slice(0, 100).toLowerCase().replaceAll("_", " ");
  if (lowered.includes("paise")) return undefined;
  const letters = lettersOf(lowered.replace(IN_BRACKETS, "").replace(CURRENCY, ""));
  return COLUMN_BY_HEADING.get(letters) ?? COLUMN_BY_HEADING.get(letters.replace(OF_THE_PRODUCT, ""));
}

/** It says which product a row is about, and at least one thing about it. */
export function isHeadingRow(cells: string[]): boolean {
  const columns = new Set(cells.slice(0, 200).flatMap((cell) => columnOf(cell) ?? []));
  return columns.size >= 2 && (columns.has("name") || columns.has("sku"));
}

export const headingIndexOf = (grid: string[][]) => grid.slice(0, HEADING_SEARCH_ROWS).findIndex(isHeadingRow);
