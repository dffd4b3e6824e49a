import AsyncStorage from "@react-native-async-storage/async-storage";
import { launchAddress } from "../device/launchAddress";
import { createStore } from "../utils/store";

const STORED_KEY = "gift-list.destination";
const KEPT_MS = 60 * 60 * 1000;
const NOT_A_DESTINATION = /^\/(?:$|\?|sign-in|welcome|expo-development-client)/;

/** The in-app path of `https://host/join/X`, `giftlist://join/X` or Expo Go's form, if worth returning to. */
function destinationOf(link: string | null): string | null {
  if (!link) return null;
  const path = link.replace(/^(?:https?:\/\/[^/]*|exps?:\/\/[^/]*\/--|[\w+.-]+:)?[/\\]*/, "/");
  return NOT_A_DESTINATION.test(path) ? null : path;
}

/** The link that opened the app, until it is known whether its screen could be shown. */
export const openedLink = createStore(destinationOf(launchAddress()));

/** Where to go once signed in and named. */
export const destination = createStore<string | null>(null);

/** Set by a sign-in by mail to an account without a password. */
export const passwordOffer = createStore(false);

export const noteOpenedLink = (link: string): void => openedLink.set(destinationOf(link));

/** Stored too, since a mailed link opens in a new tab, and a phone may close the app while mail is read. */
export function keepDestination(path: string): void {
  destination.set(path);
  void AsyncStorage.setItem(STORED_KEY, JSON.stringify({ path, until: Date.now() + KEPT_MS }));
}

export async function restoreDestination(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORED_KEY);
  if (!stored || destination.get()) return;
  const { path, until } = JSON.parse(stored) as { path: string; until: number };
  if (until > Date.now()) destination.set(path);
}

export function dropDestination(): void {
  destination.set(null);
  void AsyncStorage.removeItem(STORED_KEY);
}

/** Whoever signs in next starts afresh. */
export function forgetArrival(): void {
  openedLink.set(null);
  dropDestination();
  passwordOffer.set(false);
}
