import { runNode } from "./run.mjs";

export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Bundling needs nothing from Expo's servers, so it asks them nothing. */
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export function runExpo(args: string[], env: Record<string, string> = {}): void {
  runNode([EXPO_CLI, ...args], { ...EXPO_ENV, ...env });
}
