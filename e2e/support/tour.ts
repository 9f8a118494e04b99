/**
 * A tour opens each of an area's screens by its link, and checks that axe finds nothing serious, nothing sticks
 * out sideways, no word is split, every control is 48 points large, and no key, error code or id shows.
 *
 *   tour("Points", async (hub) => {
 *     const member = await hub.join();
 *     return [
 *       { name: "balance", member, path: "points" },
 *       { name: "sign-out", member, path: "settings", act: (page, t) => press(page, t("auth.signOut")) },
 *     ];
 *   });
 *
 * `member` is null for a guest. `act` opens a dialog or a step; `t` gives the app's words in the tour's language.
 * Each variant has a server of its own, whose settings come from `test.use({ settings })`.
 *
 *   TOUR=all or TOUR=hi,large   the variants below (default: en)
 *   TOUR_STOPS=sign-in|code     only the stops whose name matches
 *   TOUR_SHOTS=~/shots          saves <variant>/<tour>-<stop>.png, and <…>.full.png where the screen scrolls
 */
import { join } from "node:path";
import { expect, test } from "./fixtures";
import { faultsOf, watchLoading } from "./inspect";
import { wordsIn } from "./words";

const SMALL_PHONE = { width: 360, height: 640 };
const VARIANTS = {
  en: { viewport: SMALL_PHONE },
  hi: { viewport: SMALL_PHONE, language: "hi" },
  gu: { viewport: SMALL_PHONE, language: "gu" },
  large: { viewport: SMALL_PHONE, fontSize: 32 },
  phone: { viewport: { width: 390, height: 844 } },
  desktop: { viewport: { width: 1280, height: 800 } },
};
const TALLEST_SHOT = 2400;

const { TOUR = "en", TOUR_STOPS = "", TOUR_SHOTS } = process.env;

async function saveShots(page, loaded, file) {
  await page.screenshot({ path: `${file}.png` });
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll("div")]
        .filter((element) => getComputedStyle(element).overflowY === "auto")
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  if (hidden === 0) return;
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + hidden, TALLEST_SHOT) });
  await loaded();
  await page.screenshot({ path: `${file}.full.png` });
  await page.setViewportSize(viewport);
}

/** Replaces every open screen, as the browser's back button can. Far quicker than starting the app again. */
async function followLink(page, loaded, path) {
  await page.evaluate((path) => {
    history.replaceState(null, "", `/app/${path}`);
    dispatchEvent(new PopStateEvent("popstate"));
  }, path);
  await loaded();
  expect(await page.getByRole("dialog").count(), "the last screen is left without a question").toBe(0);
}

export function tour(title, setUp) {
  for (const variant of TOUR === "all" ? Object.keys(VARIANTS) : TOUR.split(",")) {
    const { viewport, language = "en", fontSize = 16 } = VARIANTS[variant];

    test(`tour: ${title} (${variant})`, async ({ hub, openApp }) => {
      const stops = (await setUp(hub)).filter(({ name }) => name.match(TOUR_STOPS));
      test.setTimeout(60_000 + stops.length * 20_000);

      async function openBrowser(member) {
        const page = await openApp(member, "about:blank", { viewport, locale: `${language}-IN` });
        const devTools = await page.context().newCDPSession(page);
        await devTools.send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
        page.on("dialog", (leavingEdits) => leavingEdits.accept());
        return { page, loaded: watchLoading(page) };
      }

      const browsers = new Map();
      async function visit({ name, member, path, act }) {
        if (!browsers.has(member)) browsers.set(member, await openBrowser(member));
        const browser = browsers.get(member);
        const { page, loaded, untouched } = browser;
        browser.untouched = false;
        // An act may have left a dialog or edits behind, and a guest's links work only at the start.
        if (untouched && member) await followLink(page, loaded, path);
        else await page.goto(path).then(loaded);
        if (act) await act(page, wordsIn(language)).then(loaded);
        const faults = await faultsOf(page);
        const file = `${title}-${name}`.toLowerCase().replace(/\W+/g, "-");
        if (TOUR_SHOTS) await saveShots(page, loaded, join(TOUR_SHOTS, variant, file));
        browser.untouched = !act;
        return faults;
      }

      const faults = [];
      for (const stop of stops)
        for (const fault of await visit(stop).catch((error) => [error.message])) faults.push(`${stop.name}: ${fault}`);
      expect(faults.join("\n")).toBe("");
    });
  }
}
