import type { Page } from "@playwright/test";
import { SAMPLE_PASSWORD, expect, expectAccessible, freshEmail, test } from "./support";
import { control } from "./support/controls";
import { tracesIn } from "./support/traces";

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

const sessionOn = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem("gift-list.account")!).token as string);

const statusOf = async (page: Page, token: string) =>
  (await page.request.get("/api/me", { headers: { Authorization: `Bearer ${token}` } })).status();

test("a link that switches accounts ends the session that it replaces", async ({ person, open, mailTo }) => {
  const [ann, email] = [await person("Ann"), freshEmail()];
  await ann.call("POST", "/auth/magic-link", { email });
  const page = await open(ann, (await mailTo(email)).link);
  const annsSession = await sessionOn(page);
  await control(page, "button", "Continue").click();
  await expect(control(page, "textbox", "Your name")).toBeVisible();
  await expect.poll(() => statusOf(page, annsSession)).toBe(401);
});

test("a sign-out that cannot reach the server keeps no token, and ends the session after a restart", async ({
  person,
  open,
  expectFailure,
}) => {
  const page = await open(await person("Ann"), "/settings");
  const token = await sessionOn(page);
  expectFailure("network", "/auth/revoke");
  await page.route("**/api/auth/revoke", (route) => route.abort());
  const attempt = page.waitForEvent("requestfailed", (request) => request.url().endsWith("/revoke"));
  await control(page, "button", "Sign out").click();
  await attempt;
  expect(await tracesIn(page, [token])).toEqual([]);
  expect(await statusOf(page, token)).toBe(200);

  await page.close();
  const restarted = await page.context().newPage();
  await restarted.goto("/");
  await expect.poll(() => statusOf(restarted, token)).toBe(401);
});
