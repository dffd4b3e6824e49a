// Runs the exported app without a session in jsdom, and keeps what it draws. So the ready HTML is the app's own.
import { readFile } from "node:fs/promises";
import { setTimeout as pause } from "node:timers/promises";
import { JSDOM, ResourceLoader, VirtualConsole, type AbortablePromise, type DOMWindow } from "jsdom";
import { ROOMY_FROM, TALL_FROM } from "../../constants/windowSizes";
import {
  GROUP_NAME_SLOT,
  withInvitation,
  type ReadyLayout,
  type ReadyScreen,
  type ReadyScreens,
} from "../../shared/ready-page";

const SAMPLE_CODE = "ABCD2345";
const TURN_MS = 5;
const MOST_TURNS = 2000;

/** One window for each layout of the sign-in screen. A tablet gets the last, as a phone does. */
const WINDOWS = [
  { width: ROOMY_FROM - 1, height: 800, media: `(max-width: ${ROOMY_FROM - 1}px)` },
  {
    width: 800,
    height: TALL_FROM - 1,
    media: `(min-width: ${TALL_FROM}px) and (max-height: ${TALL_FROM - 1}px)`,
  },
  { width: ROOMY_FROM, height: 800, media: "all" },
];

type Display = { width: number; height: number; isDark: boolean };

/** Adds what jsdom lacks, and cuts it off from the network. The result changes the window's size and colours. */
function equip(window: DOMWindow): (display: Display) => void {
  const visualViewport = Object.assign(new window.EventTarget(), { width: 800, height: 800, scale: 1 });
  const schemeListeners = new Set<(query: object) => void>();
  const ignore = (): void => undefined;
  const otherQuery = {
    matches: false,
    addListener: ignore,
    removeListener: ignore,
    addEventListener: ignore,
    removeEventListener: ignore,
  };
  const darkQuery = {
    ...otherQuery,
    addListener: schemeListeners.add.bind(schemeListeners),
    removeListener: schemeListeners.delete.bind(schemeListeners),
  };
  Object.assign(window, {
    TextEncoder,
    TextDecoder,
    structuredClone,
    visualViewport,
    ResizeObserver: class {
      observe = ignore;
      unobserve = ignore;
      disconnect = ignore;
    },
    matchMedia: (query: string) => (query.includes("dark") ? darkQuery : otherQuery),
    fetch: () => new Promise(ignore),
  });
  window.XMLHttpRequest.prototype.send = ignore;
  return ({ width, height, isDark }) => {
    darkQuery.matches = isDark;
    for (const listener of [...schemeListeners]) listener(darkQuery);
    Object.assign(visualViewport, { width, height }).dispatchEvent(new window.Event("resize"));
  };
}

/** The app's HTML, once it holds `expected` and has stopped changing. */
async function settledHtml({ document }: DOMWindow, expected: string): Promise<string> {
  let [html, quietTurns] = ["", 0];
  for (let turn = 0; turn < MOST_TURNS; turn++) {
    await pause(TURN_MS);
    const drawn = document.getElementById("root")?.innerHTML ?? "";
    [html, quietTurns] = [drawn, drawn === html ? quietTurns + 1 : 0];
    if (quietTurns >= 5 && html.includes(expected)) return html;
  }
  throw new Error(
    `The web app did not draw its sign-in form. It shows: ${document.getElementById("root")?.textContent}`,
  );
}

function rulesUsedBy(layouts: ReadyLayout[], { document }: DOMWindow): string {
  const html = layouts.map((layout) => layout.html).join();
  const rules = document.querySelector<HTMLStyleElement>("#react-native-stylesheet")?.sheet?.cssRules ?? [];
  return Array.from(rules, ({ cssText }) => cssText)
    .filter((rule) => html.includes(/^\.([\w-]+)/.exec(rule)?.[1] ?? ""))
    .join("");
}

async function drawScreen(folder: string, page: string, isInvitation: boolean): Promise<ReadyScreen> {
  class BuiltFiles extends ResourceLoader {
    override fetch = (url: string): AbortablePromise<Buffer> =>
      Object.assign(readFile(folder + new URL(url).pathname), { abort: () => undefined });
  }
  let show: (display: Display) => void = () => undefined;
  const { window } = new JSDOM(isInvitation ? withInvitation(page, SAMPLE_CODE, GROUP_NAME_SLOT) : page, {
    url: `http://localhost/${isInvitation ? `join/${SAMPLE_CODE}` : ""}`,
    runScripts: "dangerously",
    pretendToBeVisual: true,
    resources: new BuiltFiles(),
    virtualConsole: new VirtualConsole().on("jsdomError", console.error).on("error", console.error),
    beforeParse: (opened) => (show = equip(opened)),
  });
  try {
    const expected = isInvitation ? GROUP_NAME_SLOT : 'type="password"';
    const layouts: ReadyLayout[] = [];
    for (const { width, height, media } of WINDOWS) {
      for (const isDark of [true, false]) {
        show({ width, height, isDark });
        const html = await settledHtml(window, expected);
        layouts.push({ media: isDark ? `${media} and (prefers-color-scheme: dark)` : media, html });
      }
    }
    return { layouts, css: rulesUsedBy(layouts, window) };
  } finally {
    window.close();
  }
}

export async function drawReadyScreens(folder: string, page: string): Promise<ReadyScreens> {
  const [signIn, invitation] = await Promise.all([
    drawScreen(folder, page, false),
    drawScreen(folder, page, true),
  ]);
  return { signIn, invitation };
}
