import { readFile } from "node:fs/promises";
import { ok, photo } from "../../backend/tests/support/api";
import { numberedSheet, openShop } from "../../backend/tests/support/products";
import { addPhotos, choose, expect, field, fill, pickFiles, press, shown, test } from "../support/fixtures";

const csv = (text) => ({ name: "rates.csv", mimeType: "text/csv", buffer: Buffer.from(text) });

async function fixRow(page, row, cells) {
  await press(page, new RegExp(`^Row ${row}\\s*Needs fixing`));
  await fill(page, cells);
  await press(page, "Use this row");
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("a 300-row sheet is fixed, imported and re-priced, and a buyer finds an item in Hindi and reaches WhatsApp", async ({
  hub,
  openApp,
}) => {
  const { owner, products } = await openShop(hub);
  const special = { 10: "Methi Khakhra,ask us,S10", 150: ",40,S150", 299: "Chikki,25,S1" };
  const page = await openApp(owner, "my-store");
  await press(page, "Import or export");
  await pickFiles(page, "Choose file", csv(numberedSheet(300, (n) => special[n] ?? `Item ${n},${n},S${n}`)));
  await expect(shown(page, "To fix: 3")).toBeVisible();
  await fixRow(page, 11, { Price: "120" });
  await fixRow(page, 151, { Name: "Mathri" });
  await fixRow(page, 300, { SKU: "S299" });
  await press(page, "Import 300 products");

  await press(page, "Import or export");
  await pickFiles(page, "Choose file", csv("Item Code,Rate\nS10,Rs. 135/-\nS11,11"));
  await expect(shown(page, "Price: ₹120 → ₹135")).toBeVisible();
  await press(page, "Import 1 product");
  await expect(shown(page, "Item 300")).toBeVisible();
  expect(await products()).toHaveLength(300);

  const market = await openApp(await hub.join(), "market");
  await market.context().route("https://wa.me/**", (route) => route.fulfill({ body: "" }));
  await fill(market, { "Search products": "खाखरा" });
  await press(market, /Methi Khakhra.*₹135/);
  await press(market, "Contact seller");
  const [chat] = await Promise.all([market.context().waitForEvent("page"), press(market, "Message on WhatsApp")]);
  await expect(chat).toHaveURL(/wa\.me\/919876543210\?text=.*Methi%20Khakhra/);
});

test("acceptance check 6: products are added until the limit, whose message offers a bigger plan", async ({
  hub,
  openApp,
}) => {
  const { owner, products } = await openShop(hub, { maxProducts: 1 });
  const page = await openApp(owner, "my-store");
  await press(page, "Add product");
  await fill(page, { "Product name": "Ghevar", "Price in rupees": "19.99" });
  const jpeg = async (colour) => ({
    name: `${colour}.jpg`,
    mimeType: "image/jpeg",
    buffer: await photo(800, 600, colour),
  });
  await pickFiles(page, "Choose photo", [await jpeg("red"), await jpeg("green")]);
  await press(page, "Move photo 2 earlier");
  await page.route("**/media", (route) => route.abort(), { times: 1 });
  await press(page, "Save and add another");
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await press(page, "Save and add another");
  await expect(field(page, "Product name")).toHaveValue("");

  await fill(page, { "Product name": "Sev", "Price in rupees": "60" });
  await press(page, /^Save$/);
  await expect(shown(page, "You have reached your plan's product limit of 1.")).toBeVisible();
  expect(await products()).toMatchObject([{ priceMinor: 1999, imageUrls: [expect.any(String), expect.any(String)] }]);
  await press(page, "See bigger plans");
  await expect(page).toHaveURL(/my-store\/plan/);
});

test("an owner re-prices, restocks, edits, duplicates, hides and deletes from the list", async ({ hub, openApp }) => {
  const { owner, add, products } = await openShop(hub);
  const { id } = await add({ name: "Ghevar", sku: "G1" });
  const page = await openApp(owner, "my-store");
  await page.getByRole("switch", { name: "In stock: Ghevar" }).click();
  await press(page, "change the price of Ghevar");
  await fill(page, { "Price in rupees": "640" });
  await press(page, "Save");
  await expect(shown(page, "₹640")).toBeVisible();

  await press(page, /^Ghevar/);
  await fill(page, { "Unit (optional)": "1 kg" });
  await ok(owner.patch(`/products/${id}`, { description: "From the other phone" }));
  await press(page, "Save");
  await press(page, /^Ghevar.*1 kg/);
  await press(page, "Duplicate");
  await expect(shown(page, "Duplicate product")).toBeVisible();
  await fill(page, { "Product name": "Malai Ghevar" });
  await press(page, /^Save$/);

  await press(page, "Select many");
  await page.getByRole("checkbox", { name: /Malai Ghevar/ }).click();
  await press(page, "Change 1 product");
  await press(page, "Hide from buyers");
  await choose(page, "Hidden");
  await expect(page.getByRole("switch")).toHaveCount(1);
  await press(page, "Select many");
  await press(page, "Select all");
  await press(page, "Delete");
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(shown(page, "No product matches")).toBeVisible();
  expect(await products()).toMatchObject([
    { id, priceMinor: 64_000, inStock: false, unit: "1 kg", description: "From the other phone" },
  ]);
});

test("a new product outlives the app being closed, but not saving or leaving it", async ({ hub, openApp }) => {
  const { owner, products } = await openShop(hub);
  const page = await openApp(owner, "my-store/add");
  await fill(page, { "Product name": "Ghevar", "Price in rupees": "640" });
  await addPhotos(page);
  await page.goto("my-store");
  await press(page, "Add product");
  await expect(field(page, "Product name")).toHaveValue("Ghevar");
  await page.getByRole("button", { name: "Save and add another" }).dblclick();
  await expect(field(page, "Product name")).toHaveValue("");
  expect(await products()).toMatchObject([{ name: "Ghevar", priceMinor: 64_000, imageUrls: [expect.any(String)] }]);

  await fill(page, { "Product name": "Sev" });
  await press(page, "Back");
  await press(page, /^Leave$/);
  await expect(shown(page, "1 of 1,000 products")).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes("draft")))).toEqual([]);
});

test("a sheet with too many rows is refused in the owner's language", async ({ hub, openApp }) => {
  const { owner } = await openShop(hub);
  const page = await openApp(owner, "my-store/import", { locale: "hi-IN" });
  await pickFiles(page, "फ़ाइल चुनें", csv(numberedSheet(5001)));
  await expect(page.getByRole("alert")).toContainText("5,000 पंक्तियाँ और 5 MB");
});

test("a pasted WhatsApp list becomes products, which can be exported", async ({ hub, openApp }) => {
  const { owner } = await openShop(hub);
  const page = await openApp(owner, "my-store/import");
  await fill(page, { "Or paste a price list": "Jai Jinendra\n*ગાંઠિયા* 500g - ૧૨૦/-\nMathri 100-120" });
  await press(page, "Read the list");
  await fixRow(page, 3, { Name: "Mathri" });
  await press(page, "Import 2 products");
  await press(page, "Import the rest");
  await expect(shown(page, "Imported. New: 2.")).toBeVisible();

  await page.goto("my-store/import");
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Export my products")]);
  expect(await readFile(await download.path(), "utf8")).toContain("ગાંઠિયા,120,,500g");
});
