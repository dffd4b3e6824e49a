import type { Page } from "@playwright/test";
import type { ChildLink } from "@shared/api";
import { Actor } from "@/scripts/lib/actor";
import { expect, expectAccessible, freshEmail, SAMPLE_PASSWORD, test as base } from "./support";
import { button, control } from "./support/controls";
import { textbox } from "./support/lists";
import { forkServer } from "./support/server";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = await forkServer({ variables: { SIGN_UP: "invited" } });
    await provide(server);
    await server.close();
  },
});

async function signUp(page: Page): Promise<void> {
  await textbox(page, "Email").fill(freshEmail());
  await page.getByLabel("Password", { exact: true }).fill(SAMPLE_PASSWORD);
  await button(page, "Sign up").click();
}

async function submit(page: Page, field: string, text: string): Promise<void> {
  await textbox(page, field).fill(text);
  await page.keyboard.press("Enter");
}

test("where sign-up is by invitation, the app passes a link on, and otherwise asks for the code", async ({
  server,
  open,
  mailTo,
  expectFailure,
}) => {
  const ann = await Actor.signUp(server.url, "Ann");
  const code = (await ann.createGroup("Family")).inviteCode!;
  expectFailure(403, "/auth/");

  const byPassword = await open(null);
  await button(byPassword, "Create an account").click();
  await signUp(byPassword);
  await expect(byPassword.getByRole("alert")).toContainText("need an invitation");
  await expect(textbox(byPassword, "Invite code")).toBeFocused();
  await expectAccessible(byPassword);
  await submit(byPassword, "Invite code", code.toLowerCase());

  const email = freshEmail();
  await ann.call("POST", "/auth/magic-link", { email });
  const byMail = await open(null, (await mailTo(email)).link);
  await button(byMail, "Continue").click();
  await expect(control(byMail, "heading", "You need an invitation")).toBeVisible();
  await submit(byMail, "Invite code", "ABCD 2345");
  await expect(byMail.getByRole("alert")).toContainText("doesn't work");
  await submit(byMail, "Invite code", code);

  for (const page of [byPassword, byMail]) {
    await submit(page, "Your name", "Bo");
    await expect(button(page, "Join group")).toBeVisible();
    await expect(textbox(page, "Invite code")).toHaveValue(code);
  }

  const kit = await ann.addChild("Kit");
  const { url } = await ann.call<ChildLink>("POST", `/children/${kit.id}/links`, { kind: "own-account" });
  const byChildLink = await open(null, url);
  await signUp(byChildLink);
  await submit(byChildLink, "Your name", "Kit");
  await expect(byChildLink).toHaveURL(url);
});
