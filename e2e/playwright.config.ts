import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

const BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => BROWSER_NAMES.map((name) => join(folder, name)));
  const browser = (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : onPath).find((path) => existsSync(path));
  if (!browser) throw new Error("The browser journeys need Chromium. Install it, or set CHROMIUM_PATH to its program.");
  return browser;
}

export default defineConfig({
  testDir: "journeys",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: "75%",
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-IN",
    serviceWorkers: "block",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
  },
});
