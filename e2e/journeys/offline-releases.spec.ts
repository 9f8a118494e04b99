import { gzipSync } from "node:zlib";
import { publish } from "../../backend/tests/support/feed";
import { openShop } from "../../backend/tests/support/products";
import { expect, field, fill, openTab, press, shown } from "../support/fixtures";
import { test, workerInstalled } from "../support/gateway";

const FIRST_SCREEN_BYTES = 386_000;

const fetchedBy = (page, ending) =>
  page.evaluate(
    (suffix) => performance.getEntriesByType("resource").flatMap(({ name }) => (name.endsWith(suffix) ? [name] : [])),
    ending,
  );

const releaseScripts = (page) => page.locator('script[src$=".next.js"]');

test("the first screen needs little, which comes precompressed and to keep, and lists use thumbnails", async ({
  hub,
  openApp,
}) => {
  const { owner, add } = await openShop(hub);
  await add({ imageUrls: [await owner.upload("product")] });
  await publish(owner, "Fresh today", [await owner.upload("post")]);
  const [feed, signIn] = await Promise.all([openApp(owner), openApp(null, "", { locale: "gu-IN" })]);
  await expect(shown(feed, "Fresh today")).toBeVisible();
  await expect(signIn.getByRole("textbox")).toBeVisible();

  for (const page of [feed, signIn]) {
    let bytes = 0;
    for (const script of await fetchedBy(page, ".js")) {
      const reply = await fetch(script, { headers: { "accept-encoding": "gzip, br" } });
      expect(Object.fromEntries(reply.headers)).toMatchObject({
        "content-encoding": "br",
        "cache-control": "public, max-age=31536000, immutable",
        vary: expect.stringContaining("Accept-Encoding"),
      });
      bytes += gzipSync(await reply.arrayBuffer(), { level: 9 }).length;
    }
    expect(bytes).toBeGreaterThan(FIRST_SCREEN_BYTES / 2);
    expect(bytes).toBeLessThan(FIRST_SCREEN_BYTES);
  }
  for (const path of ["/app/", "/app/feed", "/app/index.html", "/app/service-worker.js"])
    expect((await hub.guest.get(path)).headers.get("cache-control")).toBe("no-cache");

  await openTab(feed, "Market");
  await expect.poll(() => fetchedBy(feed, ".jpg")).toEqual(Array(2).fill(expect.stringMatching(/_thumb\.jpg$/)));
});

test("the app is installable, and moves to a new release by itself once nothing typed would be lost", async ({
  hub,
  gateway,
  openApp,
}) => {
  const page = await openApp(await hub.join(), "market", gateway.options);
  await workerInstalled(page);
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send("Page.getInstallabilityErrors");
  // Every test's browser is a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

  await fill(page, { "Search products": "khakhra" });
  gateway.publish("next");
  await page.evaluate(() => {
    document.dispatchEvent(new Event("visibilitychange"));
    return new Promise((resolve) => navigator.serviceWorker.addEventListener("controllerchange", () => resolve(true)));
  });

  // Screens that were never opened still come from the release that is running.
  await openTab(page, "Feed");
  await press(page, "Write a post");
  await press(page, "Back");
  await openTab(page, "Market");
  await expect(field(page, "Search products")).toHaveValue("khakhra");
  await expect(releaseScripts(page)).toHaveCount(0);

  await press(page, "Clear search");
  await openTab(page, "Me");
  await expect(releaseScripts(page)).toHaveCount(1);
  await expect(shown(page, "Test Member")).toBeVisible();
});

test("an old tab whose files have vanished reloads into the screen asked for, unless text is typed", async ({
  hub,
  gateway,
  openApp,
}) => {
  const withoutWorker = { ...gateway.options, serviceWorkers: "block" };
  const [idle, typing] = await Promise.all([1, 2].map(async () => openApp(await hub.join(), "market", withoutWorker)));
  await expect(field(idle, "Search products")).toBeVisible();
  await fill(typing, { "Search products": "khakhra" });
  gateway.publish("next");

  await openTab(idle, "Me");
  await expect(shown(idle, "Test Member")).toBeVisible();
  await expect(releaseScripts(idle)).toHaveCount(1);

  await openTab(typing, "Me");
  await expect(typing.getByRole("button", { name: "Try again" })).toBeVisible();
  await openTab(typing, "Market");
  await expect(field(typing, "Search products")).toHaveValue("khakhra");
  await openTab(typing, "Me");
  await press(typing, "Try again");
  await expect(shown(typing, "Test Member")).toBeVisible();
});
