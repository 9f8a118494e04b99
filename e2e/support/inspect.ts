import { expect } from "@playwright/test";
import axe from "axe-core";
import { TEXTS } from "./words";

const RAW_TEXTS = [
  new RegExp(`\\b(${Object.keys(TEXTS.en).join("|")})\\.[a-zA-Z][\\w.]+`),
  /\b[A-Z]{2,}(_[A-Z]+)+\b/,
  /\b[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f-]{22}\b/,
  /\{\{|\[object |\b(undefined|null|NaN|Invalid Date)\b/,
];

/** Returns a function that waits until the page has drawn everything that it asked for. */
export function watchLoading(page) {
  const pending = new Set();
  page.on("request", (request) => {
    if (request.isNavigationRequest()) pending.clear();
    pending.add(request);
  });
  for (const ending of ["requestfinished", "requestfailed"]) page.on(ending, (request) => pending.delete(request));

  const isDrawn = () =>
    page.evaluate(async () => {
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      const spinners = [...document.querySelectorAll("[role=progressbar]:not([aria-valuenow])")];
      return document.body.innerText.trim() !== "" && !spinners.some((spinner) => spinner.checkVisibility());
    });
  const isLoaded = async () => pending.size === 0 && (await isDrawn()) && pending.size === 0;
  return () => expect.poll(isLoaded, { message: "the screen finishes loading", intervals: [30] }).toBe(true);
}

/** Runs in the page. */
function layoutFaults() {
  const CONTROLS = "input, textarea, a, button, [role=button], [role=radio], [role=switch], [role=checkbox]";
  const nameOf = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;
  const visible = (selector) => [...document.querySelectorAll(selector)].filter((found) => found.checkVisibility());

  /** The nearest ancestor that draws or cuts an edge. */
  function frameOf({ parentElement: parent }) {
    const { overflowX, borderRightWidth } = getComputedStyle(parent);
    return overflowX !== "visible" || borderRightWidth !== "0px" ? parent : frameOf(parent);
  }

  function sticksOut(element) {
    const frame = frameOf(element);
    if (getComputedStyle(frame).overflowX === "auto") return false;
    const [inner, outer] = [element.getBoundingClientRect(), frame.getBoundingClientRect()];
    return inner.left < outer.left - 1 || inner.right > outer.right + 1;
  }

  /** Words short enough that a line should have room for them. */
  function splitWords({ childNodes }) {
    const range = document.createRange();
    return [...childNodes]
      .flatMap((node) => [...(node.data ?? "").matchAll(/[\p{L}\p{M}\d₹,.@/]+/gu)].map((word) => ({ node, word })))
      .filter(({ node, word }) => {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        return word[0].length <= 12 && lines.size > 1;
      })
      .map(({ word }) => word[0]);
  }

  function isSmall(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 47.5;
  }

  return [
    ...visible(`[dir=auto], ${CONTROLS}`)
      .filter(sticksOut)
      .map((element) => `${nameOf(element)} sticks out sideways`),
    ...visible("[dir=auto]")
      .filter((text) => getComputedStyle(text).webkitLineClamp === "none")
      .flatMap(splitWords)
      .map((word) => `"${word}" is split across lines`),
    ...visible(CONTROLS)
      .filter(isSmall)
      .map((element) => `${nameOf(element)} is smaller than 48 points`),
  ];
}

async function accessFaults(page) {
  // Loading axe takes several times as long as a run, so a page keeps it.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ["violations"] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, help, nodes }) => `axe ${id}: ${help}: ${nodes[0].html.replace(/ (class|style)=".*?"/g, "")}`);
}

/** What is wrong with the screen as it stands, a line each. */
export async function faultsOf(page) {
  const text = await page.evaluate(() => document.body.innerText);
  const raw = RAW_TEXTS.flatMap((pattern) => text.match(pattern)?.[0] ?? []).map((found) => `"${found}" is raw`);
  return [...new Set([...raw, ...(await page.evaluate(layoutFaults)), ...(await accessFaults(page))])];
}
