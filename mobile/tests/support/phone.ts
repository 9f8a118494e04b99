// Stand-ins for the native half of each library. The app's own code, and the server, are real.
import { configure } from "@testing-library/react-native";
import { Linking } from "react-native";

configure({ asyncUtilTimeout: 30_000 });

// What Node has and Hermes lacks.
for (const name of ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"])
  Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Array.prototype, "toSorted");
Reflect.deleteProperty(globalThis, "crypto");
jest.requireActual("../../src/device/polyfills");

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
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-camera", () => {
  const requestPermission = jest.fn();
  return { CameraView: "CameraView", useCameraPermissions: () => [null, requestPermission] };
});
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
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
      const release = jest.fn();
      return { resize: (size) => image.resize(size), renderAsync: async () => ({ saveAsync, release }), release };
    },
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  Linking.openURL.mockResolvedValue(true);
  // Replies from a real server update the screen at their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
