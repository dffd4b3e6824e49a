import { READY_PAGE_ID } from "@shared/ready-page";

const MESSAGE = "Gift List couldn't be loaded. Check your connection, and reload the page.";

/** If the app's script does not arrive or cannot run, a ready page would look alive for ever. */
export function explainFailedStart(): void {
  function explain({ target, filename }: ErrorEvent): void {
    const script = document.querySelector<HTMLScriptElement>("script[defer]");
    const app = document.querySelector("#root:empty");
    if (!script || !app || (target !== script && filename !== script.src)) return;
    document.getElementById(READY_PAGE_ID)?.remove();
    app.innerHTML = `<p role="alert" style="margin:auto;padding:2em;text-align:center;font-family:sans-serif">${MESSAGE}</p>`;
  }
  window.addEventListener("error", explain, { capture: true });
}
