import { expect, type Locator, type Page } from "@playwright/test";
import type { Credentials } from "@shared/api";

/** A text must be the whole name. */
export const control = (page: Page, role: Parameters<Page["getByRole"]>[0], name: string | RegExp): Locator =>
  page.getByRole(role, { name, exact: true });

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole("button", { name, exact: true });

export async function signInAs(page: Page, { email, password }: Credentials): Promise<void> {
  await control(page, "textbox", "Email").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await button(page, "Sign in").click();
  await expect(control(page, "tab", "Settings")).toBeVisible();
}

export async function signOutInSettings(page: Page): Promise<void> {
  await control(page, "tab", "Settings").click();
  await button(page, "Sign out").click();
  await expect(page).toHaveURL("/sign-in");
}
