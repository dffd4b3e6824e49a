import type { Locator, Page } from "@playwright/test";
import { button } from "../support/controls";

export const heading = (page: Page, name: string | RegExp): Locator =>
  page.getByRole("heading", { name, exact: true });

/** The card of a person or a group, whose label starts with the name and goes on to the details. */
export const card = (within: Page | Locator, name: string): Locator =>
  button(within, new RegExp(`^${name}( \\(you\\))?,`));

export const dialog = (page: Page, title: string): Locator =>
  page.getByRole("dialog", { name: title, exact: true });

/** Text that is in view. Screens lower in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

export async function joinWith(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "Invite code" }).fill(code);
  await button(page, "Join group").click();
}
