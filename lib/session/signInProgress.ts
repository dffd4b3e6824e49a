/** A sign-in under way is stored: a mailed link opens a new tab, and a phone may close the app while mail is read. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { LIMITS } from "@shared/limits";
import type { SignInProgress } from "./reducer";
import { progressKey } from "./storageKeys";
import { dispatchSession, sessionView } from "./store";

type Field = keyof SignInProgress;

const KEPT_MINUTES: Record<Field, number> = { pendingRedirect: 60, codeSentTo: LIMITS.signInLinkMinutes };
const FIELDS = Object.keys(KEPT_MINUTES) as Field[];

function write(field: Field, value: string | null): Promise<void> {
  if (value === null) return AsyncStorage.removeItem(progressKey(field));
  const until = Date.now() + KEPT_MINUTES[field] * 60_000;
  return AsyncStorage.setItem(progressKey(field), JSON.stringify({ value, until }));
}

async function restore(field: Field): Promise<void> {
  const stored = await AsyncStorage.getItem(progressKey(field));
  if (!stored) return;
  const { value, until } = JSON.parse(stored) as { value: string; until: number };
  if (until > Date.now()) dispatchSession({ type: "progressRestored", [field]: value });
  else await write(field, null);
}

export const restoreSignInProgress = (): Promise<unknown> => Promise.allSettled(FIELDS.map(restore));

/** Stores each change, until the result is called. */
export function storeSignInProgress(): () => void {
  const stops = FIELDS.map((field) => {
    const view = sessionView((state) => state[field]);
    return view.watch(() => void write(field, view.get()));
  });
  return () => stops.forEach((stop) => stop());
}
