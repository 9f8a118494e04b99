import { addPlan } from "../../backend/tests/support/stores";
import { expect, press, shown, test } from "../support/fixtures";

test("a first admin sees what is still to set up, and a finished step leaves the list", async ({ hub, openApp }) => {
  const page = await openApp(await hub.admin(), "admin");
  await expect(shown(page, "Still to set up")).toBeVisible();
  await press(page, "Add a store plan");
  await expect(page).toHaveURL(/admin\/plans$/);

  await addPlan(hub);
  await press(page, "Back");
  await expect(shown(page, "Add a benefit, so that")).toBeVisible();
  await expect(page.getByText("Add a store plan, so that")).toHaveCount(0);
});

test("a mangled link says that nothing was found", async ({ hub, openApp }) => {
  const page = await openApp(await hub.admin(), "admin/sthanaks/edit/123");
  await expect(shown(page, "Not found.")).toBeVisible();
  await page.goto("codes/123");
  await expect(shown(page, "Not found.")).toBeVisible();
});
