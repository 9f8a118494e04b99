import { toLatinDigits } from "@hub/contract/digits";
import { problem } from "@hub/contract/problems";
import { MAX_SHEET_ROWS } from "@hub/contract/product-sheets";
import { tooManyRows, type Sheet, type SheetRow } from "./sheet";

const LONGEST_LINE = 300;

const WORD_ENDS = String.raw`(?![\p{L}\p{M}\p{Nd}])`;
const WORD_STARTS = String.raw`(?<![\p{L}\p{M}\p{Nd}]|\p{Nd}[.,])`;
const NUMBER = String.raw`\p{Nd}+(?:[.,]\p{Nd}+)*`;
const RUPEES = String.raw`(?:₹|(?<![\p{L}\p{M}])(?:rupees?|rs|inr|रुपये|रुपए|रु|रू|રૂપિયા|રૂ|રુ)(?![\p{L}\p{M}])\.?)`;
const MEASURE =
  "(?:kgs?|kilo|gms?|grams?|gr|g|ml|ltrs?|lit(?:re|er)s?|l|pcs?|pieces?|nos|dozen|pkts?|packets?|packs?|box|pair|set|m(?:etre|eter|tr)s?" +
  `|किलो|किग्रा|ग्राम|लीटर|मिली|नग|पीस|दर्जन|पैकेट|કિલો|કિગ્રા|ગ્રામ|લિટર|લીટર|મિલી|નંગ|ડઝન|પેકેટ)${WORD_ENDS}`;
const QUANTITY = String.raw`(?:\p{Nd}\/\p{Nd}|[½¼¾]|${NUMBER})\s?${MEASURE}`;

const pattern = (source: string) => new RegExp(source, "giu");
const SENDER_STAMP = /^\[[^\]]*\d[:.]\d\d[^\]]*\][^:]{1,40}:/u;
const DECORATION =
  /\d\ufe0f?\u20e3|[*_`~]|[\p{Extended_Pictographic}\p{Emoji_Modifier}]\u200d?|\ufe0f\u200d?|[\u200b\u200e\u200f]/gu;
const BULLET = /^\s*(?:[-–•●·>]+|\(?\p{Nd}{1,3}(?:\)|\.(?!\p{Nd})))/u;
const OLD_PRICE = pattern(
  String.raw`~\s*${RUPEES}?\s*(${NUMBER})(?:\/-)?\s*~|\bm\.?r\.?p\b[\s.:-]*${RUPEES}?\s*(${NUMBER})(?:\/-)?`,
);
const UNIT = pattern(
  String.raw`${WORD_STARTS}(${QUANTITY})|(?:\/(?!-)|\bper\b|प्रति|પ્રતિ|(?<=\/-))\s*(${QUANTITY}|${MEASURE})`,
);
const MARKED_PRICE = pattern(
  String.raw`${RUPEES}\s*(${NUMBER})(?:\s*\/[-=])?|${WORD_STARTS}(${NUMBER})\s*(?:\/[-=]|${RUPEES}(?!\s*\p{Nd}))(?:\s*${RUPEES})?`,
);
const LAST_NUMBER = pattern(String.raw`${WORD_STARTS}(${NUMBER})[\s.]*$`);
const STRAY_NUMBER = new RegExp(
  String.raw`\S.*${WORD_STARTS}${NUMBER}${WORD_ENDS}(?![.,]\p{Nd}|\s?(?:"|%|inch|cm|mm))`,
  "iu",
);
const LEFTOVERS = /\(\s*\)|\[\s*\]|(?:\b(?:only|each|price|rate)\s*)+$/gi;
const EDGE_MARKS = /^[\s\-–—:=@|,.…/>→]+|[\s\-–—:=@|,.…/>→]+$/g;
const ENDS_IN_SEPARATOR = /(?:[-–—:=@|…>→\t]|\.\.)\s*$/;

/** Takes every match out of the text, and gives what each captured. */
function takeOut(text: string, wanted: RegExp) {
  const found = Array.from(text.matchAll(wanted), ([, first, second]) => first ?? second ?? "");
  return { found, rest: text.replace(wanted, " ") };
}

function readLine(line: string) {
  const mrp = takeOut(line.replace(SENDER_STAMP, ""), OLD_PRICE);
  const unit = takeOut(mrp.rest.replace(DECORATION, " ").replace(BULLET, ""), UNIT);
  const marked = takeOut(unit.rest, MARKED_PRICE);
  const price = marked.found.length > 0 ? marked : takeOut(unit.rest, LAST_NUMBER);
  const name = price.rest.replace(EDGE_MARKS, "").replace(LEFTOVERS, "").replace(EDGE_MARKS, "").replace(/\s+/g, " ");
  return {
    cells: {
      name,
      price: toLatinDigits(price.found[0] ?? ""),
      ...(unit.found[0] && { unit: unit.found[0] }),
      ...(mrp.found[0] && { mrp: toLatinDigits(mrp.found[0]) }),
    },
    crowded: [mrp, unit, price].some(({ found }) => found.length > 1) || STRAY_NUMBER.test(name),
    priceIsSetOff: marked.found.length > 0 || ENDS_IN_SEPARATOR.test(price.rest),
  };
}

/** Reads lines such as `*ગાંઠિયા* 500g - ૧૨૦/-`. A line that could mean two things is left for the owner to settle. */
export function readPastedList(text: string): Sheet {
  const lines = text
    .split(/\r\n?|\n/)
    .map((line, index) => ({ row: index + 1, line: line.trim() }))
    .filter(({ line }) => /[\p{L}\p{Nd}]/u.test(line));
  if (lines.length > MAX_SHEET_ROWS) throw tooManyRows();

  const read = lines.map(({ row, line }) => ({ row, line, ...readLine(line.slice(0, LONGEST_LINE)) }));
  const priced = read.filter(({ cells }) => cells.price);
  // Among prices written `- 120` or `₹120`, a bare number is more likely a year or a house number.
  const mostAreSetOff = priced.filter(({ priceIsSetOff }) => priceIsSetOff).length >= priced.length / 2;

  const rows = read.map(({ row, line, cells, crowded, priceIsSetOff }): SheetRow => {
    const unclear = cells.price && (crowded || line.length > LONGEST_LINE || (mostAreSetOff && !priceIsSetOff));
    return { row, line, cells, doubt: unclear ? { problem: problem("rowPriceUnclear") } : undefined };
  });
  return { rows, ignoredColumns: [] };
}
