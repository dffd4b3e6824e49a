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

test("someone who forgot their password types the code after a restart, and sets a new one", async ({
  person,
  open,
  mailTo,
  expectFailure,
}) => {
  const { email } = await person("Ann");
  const password = "ribbon-and-string";
  const page = await open(null);
  await expect(page.getByText("Forgot it? Choose “Email me a link”.")).toBeVisible();
  await askForMail(page, email);
  // The phone closes the app while the mail is read.
  await page.reload();
  expectFailure(409, "/auth/magic-link/redeem");
  await typeCode(page, (await mailTo(email)).code);
  await expect(page.getByText("An account named Ann was made with this address on")).toBeVisible();
  await expectAccessible(page);
  await control(page, "button", "Yes, it's mine").click();

  await expect(control(page, "heading", "Forgot your password?")).toBeVisible();
  await expect(page.getByLabel("Current password", { exact: true })).toBeHidden();
  await page.getByLabel("New password", { exact: true }).fill(password);
  await control(page, "button", "Save password").click();
  await expect(page.getByText("Password saved")).toBeVisible();

  await signOutInSettings(page);
  await signInAs(page, { email, password });
  await expect(control(page, "heading", "Groups")).toBeVisible();
});

test("an invitation follows the mailed link into another browser", async ({ person, open, mailTo }) => {
  const { inviteCode } = await (await person("Ann")).createGroup("Family");
  const email = freshEmail();
  await askForMail(await open(null, `/join/${inviteCode}`), email);

  const otherBrowser = await open(null, (await mailTo(email)).link);
  await control(otherBrowser, "button", "Continue").click();
  await control(otherBrowser, "textbox", "Your name").fill("Bo");
  await control(otherBrowser, "button", "Continue").click();
  await expect(otherBrowser).toHaveURL(`/join/${inviteCode}`);
});

test("a mistyped address goes to its owner, and the first account is asked for another", async ({
  person,
  open,
  mailTo,
  expectFailure,
}) => {
  const ann = await person("Ann");
  const annsPhone = await open(ann);
  await ann.call("POST", "/auth/magic-link", { email: ann.email });

  const bobsPhone = await open(null, (await mailTo(ann.email)).link);
  expectFailure(409, "/auth/magic-link/redeem");
  await control(bobsPhone, "button", "Continue").click();
  await control(bobsPhone, "button", "No, start my own").click();
  await expect(control(bobsPhone, "textbox", "Your name")).toBeEmpty();

  const reminder = annsPhone.getByText("Please give your own.");
  await expect(reminder).toBeVisible();
  await control(annsPhone, "button", "Change email").click();
  const email = freshEmail();
  await control(annsPhone, "textbox", "New email").fill(email);
  await annsPhone.getByLabel("Current password", { exact: true }).fill(ann.password);
  await control(annsPhone, "button", "Save email").click();
  await expect(control(annsPhone, "heading", "Groups")).toBeVisible();
  await expect(reminder).toBeHidden();
  expect(await ann.call("GET", "/me")).toMatchObject({ email, needsEmail: false });
});

test("where mail is sent, an unconfirmed address gets one quiet reminder", async ({
  person,
  open,
  mailTo,
}) => {
  const ann = await person("Ann");
  const page = await open(ann, "/settings");
  await expect(control(page, "button", "Change email")).toBeVisible();
  // This server writes to its outbox, where the test can read the mail.
  await page.route("**/api/health", (route) =>
    route.fulfill({ json: { ok: true, mail: true, problems: [] } }),
  );
  await page.goto("/");
  await control(page, "button", "Dismiss the reminder").click();
  await expect(page.getByText("Is your email right?")).toBeHidden();

  await control(page, "tab", "Settings").click();
  const row = page.getByRole("button", { name: /^Confirm email/ });
  await row.click();
  await control(page, "button", "Send it again").click();
  await control(page, "textbox", "Six-digit code").fill((await mailTo(ann.email)).code);
  await control(page, "button", "Confirm").click();
  await expect(page.getByText("Email confirmed")).toBeVisible();
  await expect(page).toHaveURL("/settings");
  await expect(row).toBeHidden();
});
