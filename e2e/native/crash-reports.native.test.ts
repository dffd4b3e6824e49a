// Crashlytics' own JavaScript runs here. Only its native side is replaced, to see what would be sent.
import { beforeEach, expect, jest, test } from "@jest/globals";
import { waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { localFailure } from "@/lib/api/failure";
import { reportError, startCrashReports } from "@/lib/device/crashReports";

const mockNative = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  recordErrorPromise: jest.fn(async (_report: { message: string; frames: unknown[] }) => undefined),
  logPromise: jest.fn(async () => undefined),
  setAttribute: jest.fn(async () => undefined),
};
const mockStart = jest.fn((Module: new () => unknown) => new Module());

jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("@react-native-firebase/app", () => ({}));
jest.mock("@react-native-firebase/app/dist/module/internal", () => ({
  FirebaseModule: class {
    native = mockNative;
  },
  getOrCreateModularInstance: mockStart,
}));

const SECRET = "Blue mug for ann@example.test";
const reactNativeHandler = jest.fn<(error: Error, isFatal: boolean) => void>();
const trackRejections = jest.fn<(options: { onUnhandled: (id: number, reason: unknown) => void }) => void>();
let globalHandler: (error: unknown, isFatal: boolean) => unknown = reactNativeHandler as never;

Object.assign(globalThis, {
  __DEV__: false,
  HermesInternal: { enablePromiseRejectionTracker: trackRejections },
  ErrorUtils: {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler: typeof globalHandler) => (globalHandler = handler),
  },
});

const reports = () => mockNative.recordErrorPromise.mock.calls.map(([report]) => report);
const settled = () => new Promise((resolve) => setImmediate(resolve));

function drawWishRow(): Error {
  return new TypeError(`Cannot draw\n    at ${SECRET}:1:2`, { cause: SECRET });
}

async function start(hasFirebase: boolean): Promise<void> {
  Constants.expoConfig!.extra!.hasFirebase = hasFirebase;
  startCrashReports();
  await settled();
}

beforeEach(() => void jest.clearAllMocks());

test("a build without Firebase's files never loads Crashlytics", async () => {
  await start(false);
  reportError(drawWishRow());
  await settled();
  expect(mockStart).not.toHaveBeenCalled();
  expect(reports()).toEqual([]);
});

test("the app carries on when Crashlytics cannot start", async () => {
  mockStart.mockImplementationOnce(() => {
    throw new Error("No Firebase App has been created");
  });
  await start(true);
  reportError(drawWishRow());
  await settled();
  expect(mockStart).toHaveBeenCalled();
  expect(globalHandler).toBe(reactNativeHandler);
});

test("errors, rejections and crashes are reported by kind and place, without their messages", async () => {
  await start(true);
  reportError(localFailure("TIMEOUT"));
  reportError(drawWishRow());
  trackRejections.mock.calls[0]![0].onUnhandled(1, drawWishRow());
  await globalHandler(drawWishRow(), true);
  await globalHandler(SECRET, true);

  await waitFor(() => expect(reports()).toHaveLength(4));
  const typeErrors = reports().filter(({ message }) => message === "TypeError");
  expect(typeErrors.map(({ frames }) => frames[0])).toEqual(
    Array(3).fill(expect.objectContaining({ fn: "drawWishRow" })),
  );
  // React Native's own handler ends the app with a native exception, which is reported too.
  const passedOn = reactNativeHandler.mock.calls.map(([error]) => [error.message, error.stack, error.cause]);
  expect(passedOn).toHaveLength(2);
  expect(JSON.stringify([reports(), passedOn, mockNative.logPromise.mock.calls])).not.toMatch(/mug|ann@/);
});
