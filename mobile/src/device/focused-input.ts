import { TextInput } from "react-native";

export const focusedInput = (): Pick<TextInput, "measureLayout"> | null => TextInput.State.currentlyFocusedInput();
