import type { ErrorEvent } from "@sentry/react-native";
import { version } from "../../package.json";

let capture: ((error: unknown) => void) | undefined;

/** An allow-list: an error's kind and its place in the code. Even its message can quote a member. */
function withoutPersonalData({ event_id, timestamp, platform, level, release, exception }: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(({ type, stacktrace }) => ({
    type,
    stacktrace: {
      // Sentry also takes the later lines of a message for frames, which have no column.
      frames: stacktrace?.frames
        ?.filter(({ colno }) => colno !== undefined)
        .map(({ filename, function: name, lineno, colno }) => ({
          filename: filename?.split(/[?#]/)[0],
          function: name,
          lineno,
          colno,
        })),
    },
  }));
  return { type: undefined, event_id, timestamp, platform, level, release, exception: { values } };
}

/** Sentry is not even loaded unless the community's server names a DSN. */
export async function startCrashReports(dsn: string): Promise<void> {
  const { init, captureException } = await import("../device/sentry");
  init({
    dsn,
    release: version,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    // The native SDKs and session tracking send events of their own, which `beforeSend` never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    integrations: (all) => all.filter(({ name }) => name !== "BrowserSession"),
    beforeSend: withoutPersonalData,
  });
  capture = captureException;
}

export const reportCrash = (error: unknown) => capture?.(error);
