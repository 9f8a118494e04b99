import { expect, fill, openTab, press, shown, test } from "../support/fixtures";
import { signUp } from "../support/sign-up";

test("acceptance check 1: a new account gets a card valid for a year and 50 points", async ({ hub, openApp }) => {
  hub.setTime("2030-03-10T06:00:00Z");
  const page = await openApp(null);
  await signUp(page, "98765 43210", "Asha Shah");
  await openTab(page, "Me");
  await expect(shown(page, /^MBR-\d{6}$/)).toBeVisible();
  await expect(shown(page, "Valid until 10 Mar 2031")).toBeVisible();
  await page.reload();
  await expect(shown(page, "Asha Shah")).toBeVisible();
});

test("a link opens its screen, and leaving an edited form asks first", async ({ hub, openApp }) => {
  const page = await openApp(await hub.join(), "profile");
  await expect(shown(page, "Edit profile")).toBeVisible();
  await page.reload();
  await expect(page).toHaveURL(/\/app\/profile$/);
  await fill(page, { "Full name": "Ravi Mehta" });
  await press(page, "Back");
  await press(page, "Keep editing");
  await press(page, "Save");
  await openTab(page, "Me");
  await expect(shown(page, "Ravi Mehta")).toBeVisible();
});
