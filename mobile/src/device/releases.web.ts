import { queryClient } from "../api/query-client";
import { navigationRef } from "../navigation/navigation-ref";

const CHECK_EVERY_MS = 3_600_000;
/** The address bar follows a navigation a moment later. */
const ADDRESS_FOLLOWS_MS = 250;
const RELOADED_KEY = "reloadedAt";
const RELOAD_AGAIN_AFTER_MS = 60_000;

/** Screens behind the current one stay in the page, so their fields count too. */
const holdsTypedText = () =>
  Array.from(document.querySelectorAll<HTMLInputElement>("textarea, input:not([type=checkbox], [type=file])")).some(
    ({ value }) => value !== "",
  );

/** With only the tabs open, nothing typed and nothing being saved, a reload loses nothing. */
const atRest = () =>
  navigationRef.isReady() &&
  navigationRef.getRootState()?.routes.every(({ name }) => name === "Home") &&
  !holdsTypedText() &&
  queryClient.isMutating() === 0;

async function followReleases(workers: ServiceWorkerContainer): Promise<void> {
  // The first worker only starts to serve the release that is already running.
  let controlled = workers.controller !== null;
  let outdated = false;
  const reloadAtRest = () => outdated && atRest() && location.reload();

  // Only between screens or out of sight, so that the page never reloads under someone who is reading.
  navigationRef.addListener("state", () => setTimeout(reloadAtRest, ADDRESS_FOLLOWS_MS));
  document.addEventListener("visibilitychange", () => document.hidden && reloadAtRest());
  workers.addEventListener("controllerchange", () => {
    outdated = controlled;
    controlled = true;
    if (document.hidden) reloadAtRest();
  });

  await workers.register("/app/service-worker.js");
  const registration = await workers.ready;
  const check = () => void registration.update().catch(() => undefined);
  document.addEventListener("visibilitychange", check);
  setInterval(check, CHECK_EVERY_MS);
}

/** Installs the worker that lets the app start offline, and moves to a new release when that loses nothing. */
export function keepUpToDate(): void {
  // A page served over plain HTTP has no workers; it simply loads from the server each time.
  if (!__DEV__ && "serviceWorker" in navigator) followReleases(navigator.serviceWorker).catch(() => undefined);
}

export const restartApp = () => location.assign("/app/");

const loadFailures = new Set<unknown>();
addEventListener("vite:preloadError", (event) => loadFailures.add((event as Event & { payload: unknown }).payload));

/** A screen's file could not be fetched: the network is gone, or a new release has replaced the file. */
export const isMissingCode = (error: unknown) => loadFailures.has(error);

/** A browser never asks twice for a failed module. Unasked, the reload spares typed text and does not loop. */
export function reloadForMissingCode({ asked }: { asked: boolean }): void {
  const justReloaded = Date.now() - Number(sessionStorage.getItem(RELOADED_KEY)) < RELOAD_AGAIN_AFTER_MS;
  if (!asked && (justReloaded || holdsTypedText())) return;
  sessionStorage.setItem(RELOADED_KEY, String(Date.now()));
  location.reload();
}
