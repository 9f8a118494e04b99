import * as Sentry from "@sentry/react-native";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { t } from "i18next";
import { CrashBoundary } from "../src/crash/CrashBoundary";
import { startCrashReports } from "../src/crash/reports";
import { restartApp } from "../src/device/releases";
import "../src/i18n";

const mockSent = [];

jest.mock("../src/device/releases");
jest.mock("../src/device/sentry", () => {
  const sentry = jest.requireActual("../src/device/sentry");
  const transport = () => ({ send: async (envelope) => void mockSent.push(envelope), flush: async () => true });
  return { ...sentry, init: (options) => sentry.init({ ...options, transport }) };
});

const PERSONAL = ["Asha Shah", "+919876543210", "asha@example.org", "secret-token", "my private post"];

function Broken() {
  throw Object.assign(new TypeError(`Could not draw ${PERSONAL.join(" ")}`), { config: { data: PERSONAL[4] } });
}

const crash = () =>
  render(
    <CrashBoundary>
      <Broken />
    </CrashBoundary>,
  );

beforeAll(() => jest.spyOn(console, "error").mockImplementation(() => undefined));

test("without a DSN a crash offers a restart and reports nothing", () => {
  crash();
  fireEvent.press(screen.getByRole("button", { name: t("crash.restart") }));
  expect(restartApp).toHaveBeenCalled();
  expect(Sentry.getClient()).toBeUndefined();
});

test("names, phones, e-mails, tokens and request bodies never reach an event", async () => {
  ErrorUtils.setGlobalHandler(jest.fn());
  await startCrashReports("http://key@127.0.0.1/1");
  Sentry.setUser({ username: PERSONAL[0], email: PERSONAL[2] });
  Sentry.setExtra("request", { headers: { authorization: PERSONAL[3] }, body: PERSONAL[4] });
  Sentry.addBreadcrumb({ message: PERSONAL[1] });
  crash();
  await waitFor(() => expect(JSON.stringify(mockSent)).toContain('"type":"TypeError"'));

  // Outside React, with a stack as Hermes writes it, and a message whose second line looks like a frame.
  const uncaught = new RangeError(`Could not save\n${PERSONAL.join(" ")} https://example.org/asha`);
  uncaught.stack = `${uncaught}\n    at savePost (address at index.android.bundle:1:4711)`;
  ErrorUtils.getGlobalHandler()(uncaught, false);
  await waitFor(() => expect(JSON.stringify(mockSent)).toContain('"function":"savePost"'));
  for (const detail of PERSONAL) expect(JSON.stringify(mockSent)).not.toContain(detail);
});
