import { deleteRecoveryKey } from "./recoveryKey";
import type { Account } from "./reducer";
import { ACCOUNT_KEY } from "./storageKeys";

export async function loadAccount(): Promise<Account | null> {
  return JSON.parse(localStorage.getItem(ACCOUNT_KEY) ?? "null") as Account | null;
}

export async function saveAccount(account: Account): Promise<void> {
  localStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export async function eraseAccount(): Promise<void> {
  localStorage.removeItem(ACCOUNT_KEY);
}

/** Reports a sign-in or sign-out in another tab. */
export function watchStoredAccount(onChange: () => void): () => void {
  const onStorage = ({ key, oldValue }: StorageEvent): void => {
    // The other tab has deleted it too, but a reply to this one may have put it back since.
    if (key === ACCOUNT_KEY && oldValue) deleteRecoveryKey();
    if (key === ACCOUNT_KEY || key === null) onChange();
  };
  // A page kept for the Back button hears no storage events. It goes blank, and returns only to the same account.
  let accountWhenHidden: string | null = null;
  const onHide = (): void => {
    accountWhenHidden = localStorage.getItem(ACCOUNT_KEY);
    document.body.style.visibility = "hidden";
  };
  const onShow = ({ persisted }: PageTransitionEvent): void => {
    if (persisted && localStorage.getItem(ACCOUNT_KEY) !== accountWhenHidden) window.location.reload();
    else document.body.style.visibility = "";
  };
  window.addEventListener("storage", onStorage);
  window.addEventListener("pagehide", onHide);
  window.addEventListener("pageshow", onShow);
  return () => {
    window.removeEventListener("storage", onStorage);
    window.removeEventListener("pagehide", onHide);
    window.removeEventListener("pageshow", onShow);
  };
}
