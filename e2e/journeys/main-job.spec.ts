import { fileURLToPath } from "node:url";
import { apiAt } from "../../backend/tests/support/api";
import { eventually, freePort, launch, scratchFolder } from "../../backend/tests/support/program";
import { addPhotos, choose, expect, fill, openTab, press, shown, test } from "../support/fixtures";
import { signUp } from "../support/sign-up";

const NPM_START = [process.execPath, fileURLToPath(new URL("../../scripts/start.js", import.meta.url))];

async function npmStart(settings) {
  const program = launch([], settings, NPM_START);
  await eventually(() => program.output().includes("is ready"), 90);
  return program;
}

test("the main job runs against npm start, and its data is there after a restart", async ({ page, browser }) => {
  test.slow();
  const settings = { PORT: String(await freePort()), DATA_DIR: scratchFolder() };
  const url = `http://127.0.0.1:${settings.PORT}`;
  const open = (path) => page.goto(`${url}/app/${path}`);
  async function expectBalance(points) {
    await open("points");
    await expect(page.getByTestId("balance")).toHaveText(points);
  }
  const first = await npmStart(settings);

  await page.goto(url);
  await signUp(page, "91234 56780", "Asha Shah");
  await openTab(page, "Me");
  await expect(shown(page, new RegExp(`Valid until .* ${new Date().getFullYear() + 1}`))).toBeVisible();
  await expectBalance("50");

  await open("my-store");
  await press(page, "Open a store");
  await choose(page, /Starter/);
  await press(page, "Continue with Starter");
  await fill(page, { "Store name": "Asha Sweets", Description: "Made at home.", "Phone number": "91234 56780" });
  await choose(page, "Food");
  await press(page, "Continue to payment");
  await press(page, "Pay ₹499");
  await press(page, "Go to my store");
  await expect(shown(page, /^Active$/)).toBeVisible();
  await expectBalance("150");

  await open("my-store");
  await press(page, "Add product");
  await fill(page, { "Product name": "Mohanthal", "Price in rupees": "450" });
  await addPhotos(page);
  await press(page, /^Save$/);
  await expect(page.getByRole("button", { name: /Mohanthal/ }).first()).toBeVisible();

  const buyer = await browser.newPage();
  await buyer.goto(url);
  await signUp(buyer, "91234 56781", "Ravi Mehta");
  await openTab(buyer, "Market");
  await fill(buyer, { "Search products": "मोहनथाल" });
  await press(buyer, /Mohanthal.*₹450/);
  await expect(shown(buyer, "Contact seller")).toBeVisible();
  await buyer.close();

  await open("points");
  await press(page, "Redeem Sample Samayik book");
  await press(page, "Get my code");
  const code = await shown(page, /^\w{4}-\w{4}$/).innerText();
  await expectBalance("90");

  await first.stop();
  const second = await npmStart(settings);
  const owner = apiAt(url).callerWith(JSON.parse(await page.evaluate(() => localStorage.getItem("session"))));
  expect(await owner.points()).toBe(90);
  expect((await owner.get("/redemptions")).body.items).toMatchObject([{ code }]);
  const { items } = (await owner.get("/market/search?q=mohanthal")).body;
  expect(items[0]).toMatchObject({ name: "Mohanthal", store: { name: "Asha Sweets" } });
  expect((await owner.get(items[0].thumbUrl)).status).toBe(200);
  await second.stop();
});
