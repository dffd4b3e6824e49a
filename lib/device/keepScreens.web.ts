// A slow phone takes seconds to start the app. On a return, the early script shows one of these copies meanwhile.
import type { QueryCacheNotifyEvent } from "@tanstack/react-query";
import { appQueryClient } from "../api/queryCache";
import { KEPT_SCREENS_ENTRY, showsLoadedScreen, situation, type KeptScreens } from "../early/keptScreen";
import { isField } from "../early/recordInput";
import type { AccountStorage } from "../session/accountStorage";
import { currentPreferences, watchPreferences } from "../session/preferences";

const KEPT_PATHS = /^\/(|my-list|claims|(lists|groups)\/[^/]+)$/;
const MOST_KEPT = 4;
const SETTLE_MS = 500;

function copyOfShown(node: Node): Node[] {
  // A photo's address is a blob's, which ends with the page.
  if (node instanceof HTMLImageElement) return [];
  if (node instanceof Element && getComputedStyle(node).display === "none") return [];
  const copy = node.cloneNode();
  for (const child of [...node.childNodes].flatMap(copyOfShown)) copy.appendChild(child);
  return [copy];
}

/** Undefined unless the screen looks as it would at a start: loaded, unscrolled, with nothing typed and no toast. */
function copyScreen(app: HTMLElement): string | undefined {
  const isInUse = (element: Element): boolean =>
    element.scrollTop > 0 ||
    element.scrollLeft > 0 ||
    (isField(element) && element.value !== "" && element.offsetParent !== null);
  if (!KEPT_PATHS.test(location.pathname) || [...app.querySelectorAll("*")].some(isInUse)) return undefined;
  const [copy] = copyOfShown(app) as [HTMLElement];
  return showsLoadedScreen(copy) && !copy.querySelector("[role=alert]") ? copy.innerHTML : undefined;
}

function copyStyles(): string {
  const sheet = document.querySelector<HTMLStyleElement>("#react-native-stylesheet")?.sheet;
  return Array.from(sheet?.cssRules ?? [], ({ cssText }) => cssText).join("");
}

const outdatesScreens = (event: QueryCacheNotifyEvent): boolean =>
  event.type === "removed" || (event.type === "updated" && event.action.type === "invalidate");

/** What Claim does. A copy must not promise an anonymous claim after that was switched off. */
function claimStyle(): string {
  const { claimAnonymously, givesWithPartner } = currentPreferences();
  return [claimAnonymously, givesWithPartner].join();
}

/** Stores the last few screens that were seen since anything changed, until the result is called. */
export function keepScreensIn(storage: AccountStorage): () => void {
  const app = document.getElementById("root") as HTMLElement;
  let seen: [situation: string, html: string][] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function store(): void {
    const [now, html] = [situation(), copyScreen(app)];
    if (html) seen = [[now, html], ...seen.filter(([then]) => then !== now).slice(0, MOST_KEPT - 1)];
    const kept: KeptScreens = { css: copyStyles(), html: Object.fromEntries(seen) };
    // In a full storage, older copies must not stay behind.
    storage
      .setItem(KEPT_SCREENS_ENTRY, JSON.stringify(kept))
      .catch(() => storage.removeItem(KEPT_SCREENS_ENTRY));
  }

  function storeSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(store, SETTLE_MS);
  }

  function startAfresh(): void {
    if (seen.length > 0) void storage.removeItem(KEPT_SCREENS_ENTRY);
    seen = [];
    storeSoon();
  }

  const watcher = new MutationObserver(storeSoon);
  watcher.observe(app, {
    subtree: true,
    childList: true,
    characterData: true,
    attributeFilter: ["aria-hidden"],
  });
  const stopWatchingCache = appQueryClient.getQueryCache().subscribe((event) => {
    if (outdatesScreens(event)) startAfresh();
  });
  let keptStyle = claimStyle();
  const stopWatchingPreferences = watchPreferences(() => {
    if (claimStyle() !== keptStyle) startAfresh();
    keptStyle = claimStyle();
  });
  store();

  return () => {
    watcher.disconnect();
    stopWatchingCache();
    stopWatchingPreferences();
    clearTimeout(timer);
  };
}
