import { failedWith, failureText, isWorthRetrying } from "../api/failure";
import { createStore } from "../utils/store";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  message: string;
  action?: ToastAction;
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

export const currentToast = createStore<ToastContent | null>(null);
let expiry: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(expiry);
  currentToast.set(null);
}

export function showToast(message: string, action?: ToastAction): void {
  clearTimeout(expiry);
  currentToast.set({ message, action });
  expiry = setTimeout(dismissToast, action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
}

/** Says why a write failed, with Retry where that could help. */
export function showFailure(error: unknown, retry?: () => void): void {
  if (failedWith(error, "CANCELLED", "UNAUTHENTICATED")) return;
  showToast(
    failureText(error),
    retry && isWorthRetrying(error) ? { label: "Retry", onPress: retry } : undefined,
  );
}
