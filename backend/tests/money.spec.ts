import assert from "node:assert/strict";
import { test } from "node:test";
import { formatRupees, MAX_RUPEES, parseRupees, plainRupees } from "@hub/contract/money";
import fc from "fast-check";

test("prices are read as people type them", () => {
  const typed = {
    "19.99": 1999,
    "Rs. 1,299/-": 129_900,
    "₹ 1,299.5": 129_950,
    "1,00,000": 10_000_000,
    "100,000": 10_000_000,
    "૧૨૦/-": 12_000,
    "०.०७": 7,
  };
  for (const [text, paise] of Object.entries(typed)) assert.deepEqual(parseRupees(text), { paise }, text);
});

test("an unclear price is refused with its cause", () => {
  const typed = {
    "12,50": "notAPrice",
    "-5": "notAPrice",
    "1e3": "notAPrice",
    "12.345": "tooManyDecimals",
    "0.00": "priceZero",
    "99999999999": "priceTooHigh",
  };
  for (const [text, problem] of Object.entries(typed)) assert.deepEqual(parseRupees(text), { problem }, text);
});

test("rupees are shown in Indian grouping, and read back the same", () => {
  assert.deepEqual([12_499_900, 99_900, 100_050, 5, 1_000_000_000].map(formatRupees), [
    "₹1,24,999",
    "₹999",
    "₹1,000.50",
    "₹0.05",
    "₹1,00,00,000",
  ]);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_RUPEES * 100 }), (paise) => {
      for (const text of [formatRupees(paise), plainRupees(paise)]) assert.deepEqual(parseRupees(text), { paise });
    }),
    { seed: 1 },
  );
});
