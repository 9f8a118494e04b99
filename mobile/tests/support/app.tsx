import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking, StyleSheet } from "react-native";
import App from "../../App";
import { expo } from "../../app.json";
import { http } from "../../src/api/client";
import { startTranslations } from "../../src/i18n";
import { forgetSession } from "../../src/store/session.store";
import { useToasts } from "../../src/store/toast.store";

// The tests find controls by the app's own words.
beforeEach(startTranslations);

afterEach(async () => {
  http.interceptors.request.clear();
  http.interceptors.response.clear();
  await act(async () => {
    useToasts.setState({ toasts: [] });
    await forgetSession();
  });
});

const linkTo = (path) => `${expo.scheme}://${path}`;

/** Starts the app from its icon, or from a link. */
export function launch(path?) {
  Linking.getInitialURL.mockResolvedValue(path ? linkTo(path) : null);
  render(<App />);
}

/** A link that arrives while the app is running. */
export const followLink = (path) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url: linkTo(path) }));

export const lastOpenedLink = () => Linking.openURL.mock.lastCall[0];

const takesTaps = (element) =>
  !element || (StyleSheet.flatten(element.props.style)?.pointerEvents !== "none" && takesTaps(element.parent));

export async function press(name, role = "button") {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await waitFor(() => expect(takesTaps(control)).toBe(true));
  await act(async () => void fireEvent.press(control));
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const see = (text) => screen.findAllByText(text);
