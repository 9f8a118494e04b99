import { TextInput } from "react-native";

/** React Native for Web has only the older name, which there gives the input itself. */
export const focusedInput = () => TextInput.State.currentlyFocusedField() as unknown as TextInput | null;
