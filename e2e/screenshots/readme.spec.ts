import { mkdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { ok } from "../../backend/tests/support/api";
import { choose, test } from "../support/fixtures";
import { watchLoading } from "../support/inspect";

const FOLDER = fileURLToPath(new URL("../../docs/screenshots/", import.meta.url));
const PHONE = { viewport: { width: 390, height: 780 }, deviceScaleFactor: 2 };
const SAVED_WIDTH = 480;

test.use({ settings: { SAMPLE_DATA: "true" } });

test("draw the README's screenshots from the sample community", async ({ hub, openApp }) => {
  const seller = await hub.join({ email: "seller3@example.org" });
  const newcomer = await hub.join({ name: "Sample Member" });
  const { items: benefits } = await ok(seller.get("/benefits"));
  await ok(seller.post("/redemptions", { benefitId: benefits.find(({ pointsCost }) => pointsCost === 60).id }));

  const shots = [
    { name: "market", member: newcomer, path: "market" },
    { name: "open-store", member: newcomer, path: "open-store", act: (page) => choose(page, "Standard") },
    { name: "my-store", member: seller, path: "my-store" },
    { name: "points-hindi", member: seller, path: "points", locale: "hi-IN" },
    { name: "card-gujarati", member: seller, path: "me", locale: "gu-IN" },
  ];
  await mkdir(FOLDER, { recursive: true });
  for (const { name, member, path, act, locale = "en-IN" } of shots) {
    const page = await openApp(member, "about:blank", { ...PHONE, locale });
    const loaded = watchLoading(page);
    await page.goto(path);
    await loaded();
    await act?.(page).then(loaded);
    await sharp(await page.screenshot({ animations: "disabled" }))
      .resize(SAVED_WIDTH)
      .webp({ quality: 85 })
      .toFile(`${FOLDER}${name}.webp`);
  }
});
