import { readFile } from "node:fs/promises";
import { openPaidStore } from "../../backend/tests/support/stores";
import { choose, expect, fill, press, shown, test } from "../support/fixtures";
import { signIn } from "../support/sign-up";

test("the web link leads through sign-in to downloading data and deleting the account", async ({ hub, openApp }) => {
  const owner = await hub.join({ phone: "98290 55555", name: "Asha Shah" });
  await openPaidStore(hub, { owner });
  const page = await openApp(null, "delete-account");
  await signIn(page, "98290 55555");
  await expect(shown(page, "Your store is paid for until")).toBeVisible();

  await press(page, "Download my data");
  await expect(shown(page, "One file holds")).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Download my data")]);
  expect(JSON.parse(await readFile(await download.path(), "utf8")).profile.name).toBe("Asha Shah");
  await press(page, "Back");

  await press(page, "Delete my account");
  await press(page, "Delete for good");
  await expect(shown(page, "Your account is deleted.")).toBeVisible();
  expect((await owner.get("/me")).status).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Asha");
  await press(page, "Privacy notice");
  await expect(shown(page, "What we hold")).toBeVisible();
});

test("a member adds an e-mail, and an admin rewrites the contact page", async ({ hub, openApp }) => {
  const page = await openApp(await hub.join({ phone: "98290 55555" }), "sign-in-details");
  await choose(page, "E-mail");
  await fill(page, { "E-mail address": "asha@example.org" });
  await press(page, "Send code");
  await fill(page, { "6-digit code": "000000" });
  await press(page, "Save");
  await expect(shown(page, /^asha@example.org$/)).toBeVisible();

  const desk = await openApp(await hub.admin(), "admin/pages");
  await desk.getByRole("group", { name: "Contact us" }).getByRole("button", { name: "English" }).click();
  await fill(desk, { English: "1 Sample Road, Jaipur" });
  await press(desk, "Save");
  await expect(shown(desk, "Saved")).toBeVisible();
  await page.goto("contact");
  await expect(shown(page, "1 Sample Road, Jaipur")).toBeVisible();
});
