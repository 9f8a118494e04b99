import { navigationRef } from "../navigation/navigation-ref";

/** With only the tabs open, no form can be lost. */
const atRest = () =>
  navigationRef.isReady() && navigationRef.getRootState()?.routes.every(({ name }) => name === "Home");

async function followReleases(workers: ServiceWorkerContainer): Promise<void> {
  const registration = await workers.register("/app/service-worker.js");
  const takeOver = () => registration.waiting?.postMessage({ type: "SKIP_WAITING" });
  const takeOverAtRest = () => atRest() && takeOver();
  let outdated = false;
  const reloadAtRest = () => outdated && atRest() && location.reload();

  // The first worker only starts to serve the release that is already running.
  let controlled = workers.controller !== null;
  workers.addEventListener("controllerchange", () => {
    outdated = controlled;
    controlled = true;
    reloadAtRest();
  });
  registration.addEventListener("updatefound", () =>
    registration.installing?.addEventListener("statechange", takeOverAtRest),
  );
  registration.installing?.addEventListener("statechange", takeOverAtRest);
  navigationRef.addListener("state", () => void [takeOverAtRest(), reloadAtRest()]);
  document.addEventListener("visibilitychange", () => void registration.update().catch(() => undefined));
  takeOverAtRest();
}

/** Installs the worker that lets the app start offline, and moves to a new release when that loses nothing. */
export function keepUpToDate(): void {
  // A page served over plain HTTP has no workers; it simply loads from the server each time.
  if (!__DEV__ && "serviceWorker" in navigator) followReleases(navigator.serviceWorker).catch(() => undefined);
}

export const restartApp = () => location.assign("/app/");
