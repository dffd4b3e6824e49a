import { expect, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { cleanup, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { followStoredAccount } from "@/lib/session/lifecycle";
import { INITIAL_SESSION } from "@/lib/session/reducer";
import { sessionStore } from "@/lib/session/store";
import { eraseAccount } from "@/lib/session/tokenStore";
import { registeredTasks } from "./backgroundTasks";
import { keychain } from "./keychain";
import { centre } from "./notifications";

/** Puts the app behind another, or back in front. */
export function moveAppTo(state: AppStateStatus): void {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    if (event === "change") listener(state);
}

/** Leaves the app as it is before its first start. Loading its modules afresh would take many seconds. */
export async function wipeApp(): Promise<void> {
  cleanup();
  // Not a sign-out, which would end the session on the server too. The first call waits for work under way.
  await followStoredAccount();
  await eraseAccount();
  await followStoredAccount();
  await AsyncStorage.clear();
  sessionStore.set(INITIAL_SESSION);
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  jest.mocked(AppState.addEventListener).mockClear();
}

export const storedEntries = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) as [string, string][];

export const expectStored = (...texts: string[]) =>
  waitFor(async () => {
    const stored = JSON.stringify(await storedEntries());
    expect(texts.filter((text) => !stored.includes(text))).toEqual([]);
  });

/** Ends the app as the system does: what was in memory is gone, and what the phone keeps for it stays. */
export async function quitApp(): Promise<void> {
  const kept = {
    entries: await storedEntries(),
    secrets: [...keychain],
    tasks: [...registeredTasks],
    centre: { ...centre },
  };
  await wipeApp();
  await AsyncStorage.multiSet(kept.entries);
  kept.secrets.forEach(([key, value]) => keychain.set(key, value));
  kept.tasks.forEach((name) => registeredTasks.add(name));
  Object.assign(centre, kept.centre);
}
