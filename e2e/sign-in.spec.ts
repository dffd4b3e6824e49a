import { SAMPLE_PASSWORD, expect, expectAccessible, freshEmail, test } from "./support";

test("someone new signs up, gives a name, signs out and signs in again", async ({ open }) => {
  const email = freshEmail();
  const page = await open(null);
  const button = (name: string) => page.getByRole("button", { name, exact: true });
  const groupsTitle = page.getByRole("heading", { name: "Groups", exact: true });
  const typeCredentials = async () => {
    await page.getByRole("textbox", { name: "Email" }).fill(email);
    await page.getByLabel("Password", { exact: true }).fill(SAMPLE_PASSWORD);
  };

  await button("Create an account").click();
  await expectAccessible(page);
  await typeCredentials();
  await button("Sign up").click();

  await page.getByRole("textbox", { name: "Your name" }).fill("Ann");
  await expectAccessible(page);
  await button("Continue").click();
  await expect(groupsTitle).toBeVisible();

  await page.getByRole("tab", { name: "Settings" }).click();
  await button("Sign out").click();
  await expect(page).toHaveURL("/sign-in");

  await typeCredentials();
  await button("Sign in").click();
  await expect(groupsTitle).toBeVisible();
});

test("a wrong password is refused, and the address stays typed", async ({ person, open, expectFailure }) => {
  const ann = await person("Ann");
  const page = await open(null, "/", { colorScheme: "dark" });
  expectFailure(401, "/auth/sign-in");

  await page.getByRole("textbox", { name: "Email" }).fill(ann.email);
  await page.getByLabel("Password", { exact: true }).fill("not-the-password");
  await page.getByRole("button", { name: "Sign in", exact: true }).click();

  await expect(page.getByRole("alert")).toContainText(/password/i);
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(ann.email);
  await expectAccessible(page);
});

test("the smallest phone shows every way in without scrolling", async ({ open }) => {
  const page = await open(null, "/", { size: "smallPhone" });
  await expect(page.getByRole("button", { name: "Create an account" })).toBeInViewport({ ratio: 1 });
});

test("a session outlasts a reload", async ({ person, open }) => {
  const ann = await person("Ann");
  const page = await open(ann, "/settings", { size: "tablet" });
  await expect(page.getByText(ann.email)).toBeVisible();
  await page.reload();
  await expect(page.getByText(ann.email)).toBeVisible();
});

test("a mailed link signs its owner in, after one tap", async ({ person, open, mailTo }) => {
  const ann = await person("Ann");
  const page = await open(null);
  await page.getByRole("button", { name: "Email me a link" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(ann.email);
  await page.getByRole("button", { name: "Send the link" }).click();

  const { link, code } = await mailTo(ann.email);
  expect(code).toMatch(/^\d{6}$/);
  const otherDevice = await open(null, link);
  await otherDevice.getByRole("button", { name: "Continue", exact: true }).click();
  await expect(otherDevice.getByText("Finish signing in")).toBeHidden();
  await otherDevice.goto("/settings");
  await expect(otherDevice.getByText(ann.email)).toBeVisible();
});
