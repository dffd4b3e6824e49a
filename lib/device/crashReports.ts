import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { RequestFailure } from "../api/failure";
import { withoutMessage } from "./withoutMessage";

interface RejectionTracking {
  allRejections: boolean;
  onUnhandled: (id: number, reason: unknown) => void;
}

declare const HermesInternal: { enablePromiseRejectionTracker: (options: RejectionTracking) => void };

type Recorder = (error: Error) => void;

let recorder: Promise<Recorder | undefined> | undefined;

async function loadCrashlytics(): Promise<Recorder | undefined> {
  const { getCrashlytics, recordError } = await import("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();
  // It is off in debug builds, where errors should keep their messages.
  if (!crashlytics.isCrashlyticsCollectionEnabled) return undefined;

  // Crashlytics has just installed its handler, which would send the message too.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => reportCrash(withoutMessage(error), isFatal));
  // Its own tracker watches a polyfill of Promise, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
  });
  return (error) => recordError(crashlytics, error);
}

/** Only a build made with Firebase's files has Crashlytics. If it fails to start, the app does without. */
export function startCrashReports(): void {
  if (Constants.expoConfig?.extra?.hasFirebase && !isRunningInExpoGo())
    recorder = loadCrashlytics().catch(() => undefined);
}

/** Records a fault that the app survived. A failed request is none: the screen explains it. */
export function reportError(error: unknown): void {
  if (error instanceof RequestFailure) return;
  if (__DEV__) console.warn(error);
  recorder?.then((record) => record?.(withoutMessage(error))).catch(() => undefined);
}
