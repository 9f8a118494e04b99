import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../App";
import { navigationRef } from "../../src/navigation/navigation-ref";
import { forgetSession } from "../../src/store/session.store";

afterEach(() => act(forgetSession));

export const launch = () => render(<App />);

/** Launches the app for the signed-in member, and opens one screen. */
export async function launchAt(name, params?) {
  launch();
  await screen.findByTestId("tab-Me");
  await act(async () => navigationRef.navigate(name, params));
}

export async function press(name, role = "button") {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) fireEvent.changeText(await screen.findByLabelText(label), text);
}
