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

  click(role: Role, name: RegExp): Promise<void> {
    return eventually(async () => this.command(`${await this.find(role, name)}/click`));
  }

  type(name: RegExp, text: string): Promise<void> {
    return eventually(async () => this.command(`${await this.find("textbox", name)}/value`, { text }));
  }

  /** Gives the element's path in the session. */
  private async find(role: Role, name: RegExp): Promise<string> {
    const shown = await this.run<[object, string][]>(SHOWN_WITH_NAMES, SELECTORS[role]);
    const [element] = shown.findLast(([, label]) => name.test(label)) ?? [];
    assert.ok(element, `No ${role} ${name} among ${JSON.stringify(shown.map(([, label]) => label))}`);
    return `/element/${Object.values(element)[0]}`;
  }
}
