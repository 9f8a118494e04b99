// React Native's own XMLHttpRequest and FormData, over a stand-in for the native module beneath them.
import FormData from "react-native/Libraries/Network/FormData";
import XMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";
import { WebSocket } from "ws";

jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  default: jest.requireActual("./native-networking").nativeNetworking,
}));

Object.assign(globalThis, { FormData, XMLHttpRequest, WebSocket });
