import { ok } from "../../backend/tests/support/api";
import { expect, openTab, press, shown, test } from "../support/fixtures";

test("the web app starts offline with the saved card and an opened text", async ({ hub, openApp }) => {
  const member = await hub.join({ name: "Asha Shah" });
  const [arti] = (await ok(member.get("/content?kind=arti"))).items;
  const firstLine = (await ok(member.get(`/content/${arti.id}`))).body.split("\n")[0];
  const page = await openApp(member, "me", { serviceWorkers: "allow" });
  await expect(shown(page, "Asha Shah")).toBeVisible();
  await openTab(page, "Dharma");
  await page.getByRole("radio", { name: "Artis" }).click();
  await press(page, arti.title);
  await expect(shown(page, firstLine)).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(
        () => !!navigator.serviceWorker.controller && localStorage.getItem("member.queries")?.includes("Asha Shah"),
      ),
    )
    .toBe(true);

  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, firstLine)).toBeVisible();
  await expect(shown(page, "Showing saved data")).toBeVisible();
  await page.goto("me");
  await expect(shown(page, "Asha Shah")).toBeVisible();
});
