// Stands in for the parts of a phone that jest-expo leaves out. Everything else is the real app.
import { jest } from "@jest/globals";
import { ScrollView } from "react-native";
import "./network";

// A phone ends the app with its timers running. Here they would keep a worker alive after its last test.
const startTimer = setTimeout;
Object.assign(globalThis, {
  setTimeout: (...timer: Parameters<typeof setTimeout>) => startTimer(...timer).unref(),
});

// React takes a stack trace for each element that it makes, and Jest would have each hold 100 calls.
Error.stackTraceLimit = 10;

type StandIns = Record<string, object>;

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
// The router's testing library swaps in Reanimated's mock, which lacks what the app's libraries use.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
// The real packages, with the functions that tests watch or answer for.
jest.mock("expo-haptics", () => {
  const real = jest.requireActual<typeof import("expo-haptics")>("expo-haptics");
  return { ...real, notificationAsync: jest.fn(real.notificationAsync) };
});
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual<object>("expo-image-picker"),
  getMediaLibraryPermissionsAsync: async () => ({ status: "denied" }),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock("@/node_modules/expo-linking/build/ExpoLinking", () => ({ getLinkingURL: jest.fn() }));
jest.mock("expo-network", () => jest.requireActual<StandIns>("./network").expoNetwork);
jest.mock("expo-secure-store", () => jest.requireActual<StandIns>("./keychain").expoSecureStore);
jest.mock("expo-notifications", () => jest.requireActual<StandIns>("./notifications").expoNotifications);
jest.mock("expo-task-manager", () => jest.requireActual<StandIns>("./backgroundTasks").expoTaskManager);
jest.mock("expo-background-task", () => jest.requireActual<StandIns>("./backgroundTasks").expoBackgroundTask);

// Nothing is laid out, so FlashList is told the sizes, or it would draw no row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(80),
  };
});

// Reanimated follows a scroll view by the number of its native view, and warns when there is none.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);
