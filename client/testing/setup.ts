// Everything that is native on a phone. The app's own code and the server are never replaced.
import { format } from "node:util";

jest.mock("react-native/Libraries/Network/RCTNetworking", () => ({
  __esModule: true,
  default: require("./phone/network").nativeNetworking,
}));
jest.mock("expo-secure-store/build/ExpoSecureStore", () => require("./phone/keychain").nativeSecureStore);
jest.mock("expo-file-system", () => require("./phone/files").fileSystem);
jest.mock("expo-image-manipulator", () => require("./phone/files").imageManipulator);
jest.mock("react-native-maps", () => require("./phone/maps"));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
for (const picker of ["Date", "Time", "MaterialDate", "MaterialTime"])
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`, () => ({}));
jest.mock("react-native-reanimated", () => ({}));
jest.mock("react-native-reanimated/mock", () => ({ default: {} }));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

jest.mock("expo-crypto/build/ExpoCrypto", () => {
  const { createHash, randomFillSync, randomUUID } = require("node:crypto");
  return {
    randomUUID: () => randomUUID(),
    getRandomValues: (bytes) => randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
jest.mock("expo-image", () => ({ Image: "ExpoImage" }));
jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({
  openBrowserAsync: jest.fn(async () => ({ type: "opened" })),
  openAuthSessionAsync: jest.fn(),
  maybeCompleteAuthSession: jest.fn(),
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// React notes a stack for each element that it makes, and Jest would have it walk 100 frames.
Error.stackTraceLimit = 10;

globalThis.XMLHttpRequest = require("react-native/Libraries/Network/XMLHttpRequest").default;
globalThis.FormData = require("react-native/Libraries/Network/FormData").default;

// React, React Native and NativeWind report most phone-only mistakes as warnings, so any output fails the test.
const printed: string[] = [];
for (const method of ["error", "warn", "log"] as const)
  console[method] = (...parts) => void printed.push(format(...parts));
afterEach(() => expect(printed.splice(0).slice(0, 3)).toEqual([]));
