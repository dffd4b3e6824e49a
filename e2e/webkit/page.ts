import assert from "node:assert/strict";
import { eventually, type Command } from "./driver";

const SELECTORS = {
  button: "button:not([role]), [role=button]",
  checkbox: "[role=checkbox]",
  heading: "h1, h2, [role=heading]",
  status: "[role=status]",
  tab: "[role=tab]",
  textbox: "input",
};
type Role = keyof typeof SELECTORS;

/** Runs in the page. Screens that were left stay in the document, hidden. */
const SHOWN_WITH_NAMES = `
  return [...document.querySelectorAll(arguments[0])]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest("[aria-hidden=true]"))
    .map((element) => [element, (element.ariaLabel ?? element.labels?.[0]?.innerText ?? element.innerText).trim()]);`;

const NOTE_CLICK = `
  window.wasClicked = false;
  arguments[0].addEventListener("click", () => (window.wasClicked = true), { capture: true });`;

const pathOf = (element: object): string => `/element/${Object.values(element)[0]}`;

/** Finds things by role and name, and waits for them. */
export class WebKitPage {
  constructor(private readonly command: Command) {}

  goto(url: string): Promise<void> {
    return this.command("/url", { url });
  }

  run<Value>(script: string, ...args: unknown[]): Promise<Value> {
    return this.command("/execute/sync", { script, args });
  }

  see(role: Role, name: RegExp): Promise<void> {
    return eventually(() => this.find(role, name));
  }

  /** Clicks again if the control moved from under the pointer, as it may while a screen loads. */
  click(role: Role, name: RegExp): Promise<void> {
    return eventually(async () => {
      const element = await this.find(role, name);
      await this.run(NOTE_CLICK, element);
      await this.command(`${pathOf(element)}/click`);
      assert.ok(await this.run("return window.wasClicked"), `The click missed ${role} ${name}`);
    });
  }

  type(name: RegExp, text: string): Promise<void> {
    return eventually(async () =>
      this.command(`${pathOf(await this.find("textbox", name))}/value`, { text }),
    );
  }

  private async find(role: Role, name: RegExp): Promise<object> {
    const shown = await this.run<[object, string][]>(SHOWN_WITH_NAMES, SELECTORS[role]);
    const [element] = shown.findLast(([, label]) => name.test(label)) ?? [];
    assert.ok(element, `No ${role} ${name} among ${JSON.stringify(shown.map(([, label]) => label))}`);
    return element;
  }
}
