import { AccessibilityInfo } from "react-native";
import { failedWith, failureText, isWorthRetrying } from "../api/failure";
import { createStore } from "../utils/store";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  id: number;
  message: string;
  action?: ToastAction;
  /** A second thing to do, shown before `action`. */
  alternative?: ToastAction;
  /** A failure outlasts later toasts. One that is kept stays until it is acted on or dismissed. */
  kind: "news" | "failure" | "keptFailure";
}

const SHOWN_MS = { brief: 4000, long: 8000 };
const MOST_FAILURES = 2;

/** Newest first: at most one piece of news, and then the failures. */
export const shownToasts = createStore<ToastContent[]>([]);
let lastId = 0;

function removeToasts(matches: (toast: ToastContent) => boolean): void {
  const toasts = shownToasts.get();
  if (toasts.some(matches)) shownToasts.set(toasts.filter((toast) => !matches(toast)));
}

export const closeToast = (id: number): void => removeToasts((toast) => toast.id === id);

/** Only kept failures stay. */
export const dismissToast = (): void => removeToasts(({ kind }) => kind !== "keptFailure");

/** For a change of tab. Only a failure that can still be put right comes along. */
export const leaveToastsBehind = (): void =>
  removeToasts(({ kind, action }) => kind === "news" || (kind === "failure" && !action));

export const clearToasts = (): void => shownToasts.set([]);

function addToast(content: Omit<ToastContent, "id">): number {
  const toast = { ...content, id: ++lastId };
  const staying = shownToasts
    .get()
    .filter(
      ({ kind, message }) => kind === "keptFailure" || (kind === "failure" && message !== toast.message),
    );
  const toasts = [toast, ...staying];
  const surplus = toasts.filter(({ kind }) => kind === "failure").slice(MOST_FAILURES);
  shownToasts.set(toasts.filter((shown) => !surplus.includes(shown)));
  AccessibilityInfo.announceForAccessibility(toast.message);
  const shownMs = toast.kind === "news" && !toast.action ? SHOWN_MS.brief : SHOWN_MS.long;
  if (toast.kind !== "keptFailure") setTimeout(() => closeToast(toast.id), shownMs);
  return toast.id;
}

export function showToast(message: string, action?: ToastAction, alternative?: ToastAction): void {
  addToast({ kind: "news", message, action, alternative });
}

/** `keep` is for a failure whose action holds something that would otherwise be lost. Returns the id. */
export function showFailureToast(message: string, action?: ToastAction, { keep = false } = {}): number {
  return addToast({ kind: keep ? "keptFailure" : "failure", message, action });
}

/** Says why a write failed, with Retry where that could help. `subject` names what it was about. */
export function showFailure(error: unknown, retry?: () => void, subject?: string): void {
  if (failedWith(error, "CANCELLED", "UNAUTHENTICATED")) return;
  const reason = failureText(error);
  // Nothing was sent, so there is nothing to remember once the network is back.
  if (failedWith(error, "OFFLINE")) return showToast(reason);
  showFailureToast(
    subject ? `${subject}: ${reason}` : reason,
    retry && isWorthRetrying(error) ? { label: "Retry", onPress: retry } : undefined,
  );
}
