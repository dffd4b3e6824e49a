import { createStore, useStoreValue } from "../utils/store";
import { currentAccountStorage, type AccountStorage } from "./accountStorage";

/** Small things that this device remembers for one account. */
export interface Preferences {
  /** Unset until the first claim has asked. */
  claimAnonymously?: boolean;
  /** Whether Claim also adds the account's partner. */
  givesWithPartner?: boolean;
  /** Whether the system's prompt for notifications has been shown. */
  askedToNotify?: boolean;
  /** The `createdAt` of the newest notice that this device has dealt with. */
  announcedUntil?: string;
  /** The address whose reminder to confirm it was dismissed. */
  emailReminderDismissedFor?: string;
  /** By list, the day on which "What did you get?" was last answered or dismissed. */
  askedWhatReceived?: Record<string, string>;
  deviceToken?: string;
  /** What `reportDevice` last sent, and on which day. */
  lastReport?: string;
}

const ENTRY = "preferences";
const preferences = createStore<Preferences>({});

export async function restorePreferences(storage: AccountStorage): Promise<void> {
  preferences.set(JSON.parse((await storage.getItem(ENTRY)) ?? "{}") as Preferences);
}

export const forgetPreferences = (): void => preferences.set({});

export const currentPreferences = preferences.get;
export const watchPreferences = preferences.watch;

export function usePreferences(): Preferences {
  return useStoreValue(preferences);
}

export function changePreferences(changes: Preferences): void {
  const storage = currentAccountStorage();
  if (!storage) return;
  preferences.set({ ...preferences.get(), ...changes });
  void storage.setItem(ENTRY, JSON.stringify(preferences.get()));
}
