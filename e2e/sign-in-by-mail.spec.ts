import type { Page } from "@playwright/test";
import { expect, expectAccessible, freshEmail, test } from "./support";
import { control, signInAs, signOutInSettings } from "./support/controls";

async function askForMail(page: Page, email: string): Promise<void> {
  await control(page, "button", "Email me a link").click();
  await expect(page.getByText("This server sends no mail.")).toBeVisible();
  await control(page, "textbox", "Email").fill(email);
  await control(page, "button", "Send the link").click();
  await expect(control(page, "heading", "Check your email")).toBeVisible();
}

async function typeCode(page: Page, code: string): Promise<void> {
  await control(page, "textbox", "Six-digit code").fill(code);
  await control(page, "button", "Continue").click();
}

test("a scanner that opens the link and runs its scripts does not spend it, and a tap does", async ({
  open,
  mailTo,
  expectFailure,
}) => {
  const email = freshEmail();
  await askForMail(await open(null), email);
  const { link } = await mailTo(email);

  const scanner = await open(null, link);
  await expect(control(scanner, "heading", "Finish signing in")).toBeVisible();
  await expectAccessible(scanner);

  const owner = await open(null, link);
  await control(owner, "button", "Continue").click();
  await expect(control(owner, "textbox", "Your name")).toBeVisible();

  expectFailure(401, "/auth/magic-link/redeem");
  await control(scanner, "button", "Continue").click();
  await expect(scanner.getByRole("alert")).toContainText("already used");
  await expect(control(scanner, "button", "Continue")).toBeHidden();
  await control(scanner, "button", "Sign in another way").click();
  await expect(scanner).toHaveURL("/sign-in");
});

test("the link's page can hand the token on to the phone app", async ({ open }) => {
  const page = await open(null, "/sign-in/link#secret");
  await page.evaluate(
    () => (window.open = (address) => ((document.body.dataset.opened = String(address)), null)),
  );
  await control(page, "button", "Continue in the phone app").click();
  await expect(page.locator("body")).toHaveAttribute("data-opened", "giftlist://sign-in/link?token=secret");
});

test("someone new types the code, after a wrong one, and is offered a password", async ({
  open,
  mailTo,
  expectFailure,
}) => {
  const email = freshEmail();
  const page = await open(null);
  await askForMail(page, email);
  const { code } = await mailTo(email);

  expectFailure(401, "/auth/magic-link/redeem");
  await typeCode(page, code === "000000" ? "000001" : "000000");
  await expect(control(page, "textbox", "Six-digit code")).toHaveAttribute("aria-invalid", "true");
  await expectAccessible(page);
  await typeCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await control(page, "textbox", "Your name").fill("Ann");
  await control(page, "button", "Continue").click();
  await expect(control(page, "heading", "Set a password")).toBeVisible();
  await control(page, "button", "Not now").click();
  await expect(control(page, "heading", "Groups")).toBeVisible();
});

test("someone who forgot their password gets in by mail, and sets a new one", async ({
  person,
  open,
  mailTo,
}) => {
  const { email } = await person("Ann");
  const password = "ribbon-and-string";
  const page = await open(null);
  await expect(page.getByText("Forgot it? Choose “Email me a link”.")).toBeVisible();
  await askForMail(page, email);
  await typeCode(page, (await mailTo(email)).code);

  await page.getByLabel("New password", { exact: true }).fill(password);
  await control(page, "button", "Save password").click();
  await expect(page.getByText("Password saved")).toBeVisible();

  await signOutInSettings(page);
  await signInAs(page, { email, password });
  await expect(control(page, "heading", "Groups")).toBeVisible();
});
