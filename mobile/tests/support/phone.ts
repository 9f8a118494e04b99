// Stand-ins for the native half of each library. The app's own code, and the server, are real.
import { configure } from "@testing-library/react-native";
import NodeFormData from "form-data";
import { readFileSync } from "node:fs";
import { WebSocket } from "ws";
import { http } from "../../src/api/client";

configure({ asyncUtilTimeout: 30_000 });

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));
jest.mock("expo-crypto", () => ({
  getRandomValues: (array) => jest.requireActual("node:crypto").randomFillSync(array),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: async () => ({ granted: false }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(uri) {
      const image = jest.requireActual("sharp")(uri.replace("file://", ""));
      const saveAsync = async ({ format }) => ({
        ...(await image.toFormat(format).toFile(`${uri.replace("file://", "")}.small`)),
        uri: `${uri}.small`,
      });
      return { resize: (size) => image.resize(size), renderAsync: async () => ({ saveAsync }) };
    },
  },
}));

/** React Native's networking reads the file that a `{ uri, name, type }` part names. */
class PhoneFormData extends NodeFormData {
  append(field, part) {
    if (typeof part === "string") super.append(field, part);
    else
      super.append(field, readFileSync(part.uri.replace("file://", "")), {
        filename: part.name,
        contentType: part.type,
      });
  }
}

Object.assign(globalThis, { WebSocket, FormData: PhoneFormData });
Object.assign(http.defaults, { adapter: "http", proxy: false });

// Replies from a real server update the screen at their own time, outside any `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
