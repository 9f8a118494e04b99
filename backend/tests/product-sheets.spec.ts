import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import fc from "fast-check";
import { readPastedList } from "../src/services/products/sheets/pasted-list";
import { ok, photo, refused } from "./support/api";
import { numberedSheet, openShop, workbook } from "./support/products";
import { useServer } from "./support/use-server";

const hub = await useServer();
const [shop, emptyShop] = [await openShop(hub), await openShop(hub)];
const counts = ({ created, updated, unchanged }) => [created, updated, unchanged];
const causes = ({ errors }) => errors.map(({ row, problem }) => `${row} ${problem}`);

describe("sheets as people save them", () => {
  const clean =
    'name,price,sku,in stock\nJeera Papad,19.99,007,yes\n"સેવ, તીખી",1299.50,008,no\nKalash,100000,009,yes\n';
  const tabbed =
    "name\tprice\tsku\tin stock\r\nJeera Papad\t19.99\t007\tyes\r\nસેવ, તીખી\t1299.5\t008\tno\r\nKalash\t100000\t009\tyes";
  const sheets = {
    clean,
    "a byte-order mark and trailing empty rows": `\ufeff${clean}${",,,\r\n".repeat(30_000)}`,
    "UTF-16": Buffer.from(`\ufeff${tabbed}`, "utf16le"),
    "UTF-16, big-endian": Buffer.from(`\ufeff${tabbed}`, "utf16le").swap16(),
    "semicolons and decimal commas":
      "Rates, May\nname;price;sku;stock\nJeera Papad;19,99;007;4\nસેવ, તીખી;1.299,50;008;0\nKalash;100000;009;1",
    "a title, blank rows and everyday words":
      'Shah Stores\n\nSr,Item Code, Item Name ,Rate (Rs.),Available\n1,007,Jeera Papad ,₹19.99,Y\n\n2,008, "સેવ, તીખી","Rs. 1,299.5/-",N\n3,009,Kalash,"૧,૦૦,૦૦૦",હા',
    "Hindi headings": clean.replace("name,price,sku,in stock", "उत्पाद का नाम,कीमत,कोड,उपलब्ध"),
    "a workbook with a tab of notes": workbook(
      [["Notes"]],
      [
        ["Price list"],
        [],
        ["Name", "Price", "SKU", "In stock"],
        ["Jeera Papad", 19.990000000000002, "007", true],
        ["સેવ, તીખી", 1299.5, "008", false],
        ["Kalash", 100000, "009", true],
      ],
    ),
  };
  before(() => ok(shop.importFile(clean)));

  test("prices become exact paise", async () => {
    assert.deepEqual(
      (await shop.products()).map(({ name, priceMinor, sku, inStock }) => [name, priceMinor, sku, inStock]),
      [
        ["Jeera Papad", 1999, "007", true],
        ["સેવ, તીખી", 129_950, "008", false],
        ["Kalash", 10_000_000, "009", true],
      ],
    );
  });

  for (const [kind, sheet] of Object.entries(sheets))
    test(`${kind}: the same products`, async () =>
      assert.deepEqual(counts(await ok(shop.importFile(sheet))), [0, 0, 3]));

  test("Windows-1252 and a tiny UTF-8 file keep their letters", async () => {
    const { importFile, products } = await openShop(hub);
    await ok(importFile(Buffer.from("name,price\r\nCr\xe8me \x96 Ba\x92s \xbd kg,10", "latin1")));
    await ok(importFile("name,price\nसेव,10"));
    assert.deepEqual(
      (await products()).map(({ name }) => name),
      ["Crème – Ba’s ½ kg", "सेव"],
    );
  });
});

describe("what cannot be read", () => {
  const { importFile, products } = emptyShop;

  test("is named by row and cause, and saves nothing unless skipped or fixed", async () => {
    const { importFile, products } = await openShop(hub);
    const sheet = [
      "Rates",
      "name,price,sku",
      "Sev,80,A1",
      "",
      "Hamper,ask,A2",
      "Free,0,A3",
      ",5,A4",
      "Gud,1.234,A5",
      "Big sev,9,a1",
      "Thali,1,299,",
      "???? ???,5,A6",
      "Tea,5,8.9E+12",
      "Total,900,",
    ].join("\n");
    const refusal = await refused(importFile(sheet), 422, "IMPORT_INVALID");
    assert.deepEqual(causes(refusal), [
      "5 notAPrice",
      "6 priceZero",
      "7 rowNeedsName",
      "8 tooManyDecimals",
      "9 rowSkuRepeated:3",
      "10 rowExtraCells",
      "11 rowLettersLost",
      "12 rowSkuRewritten",
      "13 rowIsTotal",
    ]);
    assert.equal(refusal.errors[0].message, 'Price "ask": Enter a price in rupees, such as 120 or 19.99.');
    assert.deepEqual(counts(await ok(importFile(sheet, "?dryRun=true"))), [1, 0, 0]);
    assert.deepEqual(await products(), []);

    const fixes = JSON.stringify([
      { row: 5, cells: { price: "450" } },
      { row: 3, cells: null },
    ]);
    await ok(importFile(sheet, "?skipInvalid=true", { fixes }));
    assert.deepEqual(
      (await products()).map(({ name, priceMinor }) => [name, priceMinor]),
      [
        ["Hamper", 45_000],
        ["Big sev", 900],
      ],
    );
  });

  test("is never guessed", async () => {
    const tab = [
      ["name", "price"],
      ["Sev", 1],
    ];
    const unclear = [
      ["Sev,80\nGud,20", "1 sheetNoHeadings"],
      ["", "1 sheetNoHeadings"],
      ["name,rate,price\nSev,1,2", "1 sheetColumnTwice"],
      ['name,price\nSev,1\n"Gud,2\nTea,3', "3 sheetOpenQuote:3"],
      ["name;price\nSev;1,50\nGud;1,299", "3 rowCommaUnclear"],
      ["name,mrp\nSev,80", "2 rowNeedsPrice"],
      ["name,price,mrp\nSev,80,70", "2 mrpBelowPrice"],
      ["name,price,stock\nSev,80,soon", "2 rowNotYesOrNo"],
      ["name,price\nSev,1\nsev,2", "3 rowRepeated:2"],
      ["name,price\nSe\0v,1", "2 invalid"],
      [workbook(tab, tab), "1 sheetManyTabs"],
    ];
    for (const [sheet, cause] of unclear)
      assert.deepEqual(causes(await refused(importFile(sheet), 422, "IMPORT_INVALID")), [cause]);
    for (const file of [await photo(), "PK\x03\x04 broken"]) await refused(importFile(file), 415, "UNSUPPORTED_FILE");
    await refused(importFile("name,price", "", { fixes: "{" }), 400, "VALIDATION_FAILED");
  });

  test("over 5 MB, 5,000 rows or 50 MB unpacked is refused", async () => {
    const farCell = '<row r="9000"><c r="XFD9000"><v>1</v></c></row>';
    for (const file of [
      Buffer.alloc(5 * 2 ** 20 + 1, "a"),
      numberedSheet(5001),
      workbook(" ".repeat(51 * 2 ** 20)),
      workbook(farCell),
    ])
      await refused(importFile(file), 413, "TOO_LARGE");
    assert.deepEqual(await products(), []);
  });
});

describe("matching", () => {
  test("goes by SKU, else by name and unit, and a column left out leaves its field alone", async () => {
    const { add, importFile, products } = await openShop(hub);
    const coded = await add({ name: "Papad", sku: "0012", description: "Hot", imageUrls: [], inStock: false });
    const [small, large] = [await add({ name: "Sev", unit: "200 g" }), await add({ name: "Sev", unit: "1 kg" })];
    await ok(importFile("sku,price\n12,55"));
    await ok(importFile("name,unit,price,sku\nSev,200 g,60,\nSev,1 kg,120,S2"));
    assert.deepEqual(await products(), [
      { ...coded, priceMinor: 5500 },
      { ...small, priceMinor: 6000 },
      { ...large, sku: "S2" },
    ]);
    assert.deepEqual(causes(await ok(importFile("name,price\nSev,5", "?dryRun=true"))), ["2 rowMatchesMany:2"]);
  });

  test("imports 1,000 rows once, however often they are sent, and buyers can find them", async () => {
    const { importFile, owner } = await openShop(hub);
    const sheet = numberedSheet(1000);
    const results = await Promise.all([ok(importFile(sheet)), ok(importFile(sheet))]);
    assert.deepEqual(results.map(counts).sort(), [
      [0, 0, 1000],
      [1000, 0, 0],
    ]);
    await ok(importFile("sku,name\nS7,Mohanthal"));
    assert.deepEqual(
      (await ok(owner.get("/market/search?q=mohanthal"))).items.map(({ priceMinor }) => priceMinor),
      [700],
    );
  });
});

describe("export", () => {
  test("keeps formulas as text, and imports back unchanged whatever the products hold", async () => {
    const { owner, path, add, importFile } = await openShop(hub);
    const words = fc.string({ unit: fc.constantFrom(..."=+-@'\",;\t\n 0१aखા🙏?"), maxLength: 6 });
    const awkward = fc.sample(
      fc.record({
        name: words.filter((name) => name.trim() !== ""),
        unit: words,
        description: words,
        hidden: fc.boolean(),
      }),
      { seed: 4, numRuns: 40 },
    );
    const all = [
      { name: "=1+1", sku: "8901234567890" },
      { name: "'=1" },
      { name: "Total" },
      {},
      { priceMinor: 5 },
      ...awkward,
    ];
    for (const fields of all) await add(fields);
    const sheet = await ok(owner.get(`${path}/export`));
    assert.ok(
      String(sheet).startsWith(
        "\ufeffName,Price,MRP,Unit,SKU,Description,In stock,Hidden\r\n'=1+1,120,,,'8901234567890,,yes,no\r\n",
      ),
    );
    assert.deepEqual(counts(await ok(importFile(sheet))), [0, 0, all.length]);
  });

  test("the template imports as it is", async () => {
    const { owner, importFile } = await openShop(hub);
    assert.deepEqual(counts(await ok(importFile(await ok(owner.get("/product-template"))))), [2, 0, 0]);
  });
});

describe("a pasted list", () => {
  const clear = {
    "*ગાંઠિયા* 500g - ૧૨૦/-": { name: "ગાંઠિયા", unit: "500g", price: "120" },
    "1. Kaju Katli (1 kg) Rs. 1,299/-": { name: "Kaju Katli", unit: "1 kg", price: "1,299" },
    "👉 _मूंग पापड़_ ₹90 प्रति किलो": { name: "मूंग पापड़", unit: "किलो", price: "90" },
    "• Ghee ~700~ 650/kg": { name: "Ghee", unit: "kg", price: "650", mrp: "700" },
    "[06/01/27, 10:15] Shah Stores: 5 Star = 19.99": { name: "5 Star", price: "19.99" },
    "Thali 12 inch 450 rs only": { name: "Thali 12 inch", price: "450" },
    "Crackers 80": { name: "Crackers", price: "80" },
  };
  for (const [line, cells] of Object.entries(clear))
    test(line, () => assert.deepEqual(readPastedList(line).rows, [{ row: 1, line, cells, doubt: undefined }]));

  test("leaves unclear lines to the owner, whose fixes are saved", async () => {
    const { owner, path, products } = await openShop(hub);
    const text = [
      "*Rates* 2027",
      "-----",
      "Sev 200g - 60",
      "Gud - 40",
      "Mathri 100-120",
      "Barfi 500g ₹300 1kg ₹550",
      "Call 98765 43210",
      "Hamper",
    ].join("\n");
    assert.deepEqual(causes(await ok(owner.post(`${path}/paste?dryRun=true`, { text }))), [
      "1 rowPriceUnclear",
      "5 rowPriceUnclear",
      "6 rowPriceUnclear",
      "7 rowPriceUnclear",
      "8 rowNeedsPrice",
    ]);
    await ok(owner.post(`${path}/paste?skipInvalid=true`, { text, fixes: [{ row: 5, cells: { name: "Mathri" } }] }));
    assert.deepEqual(
      (await products()).map(({ name, priceMinor }) => [name, priceMinor]),
      [
        ["Sev", 6000],
        ["Gud", 4000],
        ["Mathri", 12_000],
      ],
    );
  });
});
