import { CHILD_LINK_PATH } from "@shared/api/child-links";
import {
  FORM_LIVE_EVENT,
  GROUP_NAME_SLOT,
  READY_PAGE_ID,
  READY_SCREENS_ID,
  type ReadyScreens,
} from "@shared/ready-page";
import { recoveryKey } from "../session/recoveryKey.web";
import { ACCOUNT_KEY, progressKey } from "../session/storageKeys";
import { invitationInPage } from "./invitation";
import { keptScreen, showsLoadedScreen } from "./keptScreen";
import { recordInput } from "./recordInput";

/** Whether the app will open on the very form that is ready. */
function opensOnReadyForm(isInvitation: boolean): boolean {
  const isStored = (key: string): boolean => localStorage.getItem(key) !== null;
  const mayHaveSession = isStored(ACCOUNT_KEY) || recoveryKey() !== undefined;
  if (mayHaveSession || isStored(progressKey("codeSentTo"))) return false;
  if (isInvitation) return true;
  const hasOwnScreen = ["/join/", "/sign-in/link", CHILD_LINK_PATH].some((path) =>
    location.pathname.startsWith(path),
  );
  return !hasOwnScreen && !isStored(progressKey("pendingRedirect"));
}

const pageOf = (css: string, html: string): HTMLElement =>
  Object.assign(document.createElement("div"), {
    id: READY_PAGE_ID,
    innerHTML: `<style>${css}</style>${html}`,
  });

function drawReadyPage(groupName: string | undefined): HTMLElement {
  const screens = JSON.parse(document.getElementById(READY_SCREENS_ID)?.textContent ?? "") as ReadyScreens;
  const { css, layouts } = groupName ? screens.invitation : screens.signIn;
  const layout = layouts.find(({ media }) => matchMedia(media).matches);
  const page = pageOf(css, layout?.html ?? "");
  const texts = document.createTreeWalker(page, NodeFilter.SHOW_TEXT);
  while (groupName && texts.nextNode()) {
    const text = texts.currentNode as Text;
    if (text.data.includes(GROUP_NAME_SLOT)) text.data = text.data.replace(GROUP_NAME_SLOT, () => groupName);
  }
  return page;
}

/** Shows the sign-in form as the build drew it, over the app's place, until the app has drawn its own. */
export function showReadyPage(): void {
  const { groupName } = invitationInPage();
  const app = document.getElementById("root");
  if (!app || !opensOnReadyForm(Boolean(groupName))) return;
  const page = drawReadyPage(groupName);
  app.before(page);
  const handOver = recordInput(page);

  // The app may open on something else after all: an unknown address, a crash, or a sign-in in another tab.
  const watcher = new MutationObserver(() => {
    if (app.textContent && !app.querySelector("[type=password]")) close();
  });
  function close(): void {
    watcher.disconnect();
    window.removeEventListener(FORM_LIVE_EVENT, onLive);
    page.remove();
  }
  const onLive = (): void => {
    watcher.disconnect();
    void handOver(app).finally(close);
  };
  watcher.observe(app, { childList: true, subtree: true });
  window.addEventListener(FORM_LIVE_EVENT, onLive, { once: true });
}

/** The same for someone who returns to a screen of which the app has kept a copy. */
export function showKeptScreen(): void {
  const [kept, app] = [keptScreen(), document.getElementById("root")];
  if (!app || !kept) return;
  const page = pageOf(kept.css, kept.html);
  app.before(page);
  const handOver = recordInput(page);
  window.addEventListener("storage", ({ key }) => key === ACCOUNT_KEY && page.remove());
  // After Back the app opens on another address, and a page that was left may come back to another person.
  for (const leaving of ["popstate", "pagehide"]) window.addEventListener(leaving, () => page.remove());

  new MutationObserver((_, watcher) => {
    if (!showsLoadedScreen(app)) return;
    watcher.disconnect();
    if (page.isConnected) void handOver(app).finally(() => page.remove());
  }).observe(app, { childList: true, subtree: true });
}
