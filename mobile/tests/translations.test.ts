import { en } from "../src/i18n/en";
import { gu } from "../src/i18n/gu";
import { hi } from "../src/i18n/hi";

const flatten = (texts, path = "") =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

// A singular may spell its count out.
const blanksOf = (text) => [...new Set(text.match(/{{\w+}}/g))].filter((blank) => blank !== "{{count}}").sort();
const shapeOf = (texts) =>
  Object.fromEntries(flatten(texts).map(([key, text]) => [key, text.trim() ? blanksOf(text) : "empty"]));

test.each([
  ["Hindi", hi, /[\u0A80-\u0AFF]/],
  ["Gujarati", gu, /[\u0900-\u0963]/],
])("%s has every key, with the same blanks, in its own script", (_, texts, otherScript) => {
  expect(shapeOf(texts)).toEqual(shapeOf(en));
  expect(flatten(texts).filter(([, text]) => otherScript.test(text))).toEqual([]);
});

test("every plural has both forms", () => {
  const keysEndingIn = (form) =>
    flatten(en).flatMap(([key]) => (key.endsWith(form) ? [key.slice(0, -form.length)] : []));
  expect(keysEndingIn("_one").sort()).toEqual(keysEndingIn("_other").sort());
});
