import { test as base, expect } from "@playwright/test";
import { photo } from "../../backend/tests/support/api";
import { startTestServer } from "../../backend/tests/support/test-server";

export { expect };

export const test = base.extend({
  /** Settings for this test's server: `test.use({ settings: { PAYMENT_PROVIDER: "upi" } })`. */
  settings: [{}, { option: true }],
  /** A job that this test's server runs from its queue. */
  scheduledJob: [undefined, { option: true }],

  /** A server of this test's own, with the same helpers as in the backend's tests. */
  hub: async ({ settings, scheduledJob }, use) => {
    const hub = await startTestServer(settings, [scheduledJob]);
    await use(hub);
    await hub.close();
  },

  /** Opens the app in a browser of its own, signed in as a member from `hub.join()`, or signed out for null. */
  openApp: async ({ hub, browser }, use) => {
    const contexts = [];
    const crashes = [];
    await use(async (member, path = "", options = {}) => {
      const context = await browser.newContext({ baseURL: `${hub.url}/app/`, ...options });
      contexts.push(context);
      if (member) {
        const { tokens } = await hub.signIn(member.identifier);
        await context.addInitScript(
          (session) => {
            if (location.protocol === "about:") return;
            if (!localStorage.getItem("seeded")) localStorage.setItem("session", session);
            localStorage.setItem("seeded", "yes");
          },
          JSON.stringify({ ...tokens, hasProfile: true }),
        );
      }
      const page = await context.newPage();
      page.on("pageerror", (error) => crashes.push(error.message));
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

/** Screens behind the current one stay in the page, so only what is visible counts. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const press = (page, name) => page.getByRole("button", { name }).first().click();
export const answer = (page, name) => page.getByRole("dialog").getByRole("button", { name }).click();
export const choose = (page, name) => page.getByRole("radio", { name }).first().click();
export const openTab = (page, name) => page.getByTestId(`tab-${name}`).click();
export const field = (page, name) => page.getByRole("textbox", { name, exact: true });

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export function fillDate(page, label, date) {
  const [year, month, day] = date.split("-");
  return fill(page, { [`${label}: Day`]: day, [`${label}: Month`]: month, [`${label}: Year`]: year });
}

export async function pickFiles(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, button)]);
  await chooser.setFiles(files);
}

export async function addPhotos(page, count = 1) {
  const files = Array.from({ length: count }, async (_, index) => ({
    name: `${index}.jpg`,
    mimeType: "image/jpeg",
    buffer: await photo(2400, 1800, `rgb(232, 163, ${40 * index})`),
  }));
  await pickFiles(page, "Choose photo", await Promise.all(files));
  await expect(page.getByRole("button", { name: `Remove photo ${count}` })).toBeVisible();
}

/** Taps `opener`, then taps the spot of the dialog's button `label` in the instant that it appears. */
export const doubleTapInto = (opener, label) =>
  opener.evaluate((first, label) => {
    new MutationObserver((_changes, observer) => {
      const button = document.querySelector(`[aria-modal] [aria-label='${label}']`);
      if (!button) return;
      observer.disconnect();
      const { x, y, width, height } = button.getBoundingClientRect();
      document.elementFromPoint(x + width / 2, y + height / 2).click();
    }).observe(document.body, { childList: true, subtree: true });
    first.click();
  }, label);
