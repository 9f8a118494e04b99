export { GestureHandlerRootView as AppFrame } from "react-native-gesture-handler";
