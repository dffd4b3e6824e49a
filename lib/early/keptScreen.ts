// How the screens of the last visit are stored. lib/device/keepScreens.web.ts writes them.
import type { Account } from "../session/reducer";
import { ACCOUNT_KEY, accountEntryKey } from "../session/storageKeys";

export const KEPT_SCREENS_ENTRY = "screens";

export interface KeptScreens {
  css: string;
  /** By `situation`. */
  html: Record<string, string>;
}

/** Besides its data, this is what decides how a screen looks. */
export const situation = (): string =>
  [location.pathname + location.search, innerWidth, matchMedia("(prefers-color-scheme: dark)").matches].join(
    " ",
  );

export const showsLoadedScreen = (app: Element): boolean =>
  app.querySelector("main") !== null && app.querySelector("[role=progressbar][aria-label=Loading]") === null;

/** This address as the stored account last saw it. */
export function keptScreen(): { css: string; html: string } | undefined {
  const account = JSON.parse(localStorage.getItem(ACCOUNT_KEY) ?? "null") as Account | null;
  const stored = account && localStorage.getItem(accountEntryKey(account.userId, KEPT_SCREENS_ENTRY));
  if (!stored) return undefined;
  const kept = JSON.parse(stored) as KeptScreens;
  const html = kept.html[situation()];
  return html ? { css: kept.css, html } : undefined;
}
