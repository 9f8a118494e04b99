import { createHash } from "node:crypto";

/** The same seed gives the same choices. */
export function seededChoices(seed) {
  let drawn = 0;
  const below = (limit) => createHash("sha256").update(`${seed} ${drawn++}`).digest().readUIntBE(0, 6) % limit;
  return { below, chance: (percent) => below(100) < percent, pick: (options) => options[below(options.length)] };
}

const NUMBERS = [0, -1, 0.5, 32_768, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 2 ** 63, 1e21, 1e308, 5e-324];
const DATES = ["0000-01-01", "0001-01-01", "1900-01-01", "2023-02-29", "2199-12-31", "9999-12-31", "+275760-09-13"];
const TEXTS = [
  ...["", " ", "\0", "a\0b", "\ud800", "\udfff\ud800", "\u202e", "\u200d", "\u0301", "\r\n", "\ufdfa".repeat(60)],
  ...["'", '"', "\\", "%", "_", "%zz", "a:* & !(b", "{a,b}", "$1", "<b>", "=1+1", "../..", "__proto__", "constructor"],
  ...["null", "NaN", "Infinity", "१२३", "ખાખરા", "क़".repeat(40), "🙏".repeat(80), "x".repeat(501), "y ".repeat(2500)],
  ...["00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF", "http://", "/media/x.jpg"],
  ...NUMBERS.map(String),
  ...DATES,
  ...DATES.map((date) => `${date}T23:59:59.999999999+23:59`),
];
const SHAPES = [
  null,
  undefined,
  true,
  [],
  [null],
  [[]],
  ["\0"],
  {},
  { toString: 1 },
  { length: 2 ** 32 },
  Array(300).fill("a"),
];

export const BAD_VALUES = [...NUMBERS, ...TEXTS, ...SHAPES];

/** Cursors are base64url, so these get past the decoding. */
export const BAD_CURSORS = BAD_VALUES.flatMap((value) => [value, [value], [value, value], [1, value], [value, 1]]).map(
  (value) => Buffer.from(JSON.stringify(value) ?? "").toString("base64url"),
);

export const BAD_BODIES = ["", "{", "null", "[]", '"text"', "1e999", '{"__proto__":{"a":1}}', "[".repeat(20_000)];

export const badFiles = (picture) => [
  picture,
  picture.subarray(0, 200),
  ...[
    "",
    "\0\0\0",
    "%PDF-",
    "PK\x03\x04",
    "GIF89a",
    "<svg/>",
    "\xff\xfea",
    'name,price\n"a,1',
    "name\n".repeat(9000),
  ].map((text) => Buffer.from(text, "latin1")),
  ...TEXTS.map((text) =>
    Buffer.from(`name,price,mrp,sku,description,address,city,lat\nA,1,,${text},${text},${text},B,\n${text},${text}`),
  ),
];
