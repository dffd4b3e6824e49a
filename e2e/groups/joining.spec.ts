import type { Locator } from "@playwright/test";
import type { Group } from "@shared/api";
import { invitationText } from "@shared/input/invite";
import { SAMPLE_PASSWORD, expect, expectAccessible, freshEmail, test } from "../support";
import { button } from "../support/controls";
import { card, dialog, heading, joinWith, shown } from "./steps";

test("acceptance check 6: a code in lowercase joins the group, and the feed says so", async ({
  person,
  open,
}) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  const group = await ann.createGroup("Family");
  const annPage = await open(ann, `/groups/${group.id}/activity`);
  await expect(heading(annPage, "Nothing has happened yet")).toBeVisible();

  const page = await open(bo);
  await expect(button(page, "Create a group")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Join with code").click();
  const field = page.getByRole("textbox", { name: "Invite code" });
  await field.pressSequentially(group.inviteCode!.toLowerCase().replace(/^..../, "$& "));
  await expect(field).toHaveValue(group.inviteCode!);
  await expect(shown(page, "This code is for “Family”.")).toBeVisible();
  await expectAccessible(page);
  await field.press("Enter");

  await expect(heading(page, "Family")).toBeVisible();
  await button(page, "Activity").click();
  await expect(shown(page, "Bo joined the group")).toBeVisible();
  await expect(shown(annPage, "Bo joined the group")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Back").click();
  await button(page, "Back").click();
  await expect(card(page, "Family")).toContainText("2 members");
});

test("acceptance check 7: a regenerated code makes the old one not found", async ({
  person,
  open,
  expectFailure,
}) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  const group = await ann.createGroup("Family");
  const annPage = await open(ann, `/groups/${group.id}`);
  await button(annPage, "Settings").click();
  await button(annPage, /^Regenerate code/).click();
  await expect(dialog(annPage, "Regenerate the invite code?")).toContainText("stop working");
  await button(annPage, "Regenerate").click();
  const codeRow = button(annPage, /^Share invite code/);
  await expect(codeRow).not.toContainText(group.inviteCode!.replace(/^..../, "$& "));

  expectFailure(404, "/groups/join");
  expectFailure(404, "/invitations/");
  const page = await open(bo, "/join");
  await joinWith(page, group.inviteCode!);
  await expect(page.getByRole("alert")).toHaveText("Code not found");
  await joinWith(page, (await codeRow.getAttribute("aria-label"))!.slice(-9));
  await expect(heading(page, "Family")).toBeVisible();
});

test("the form says so when it could not offer one's children", async ({ person, open, expectFailure }) => {
  const pat = await person("Pat");
  await pat.addChild("Kit");
  expectFailure(500, "/children");
  const page = await open(pat, "/new-group", {
    prepare: (tab) => tab.route("**/api/children", (route) => route.fulfill({ status: 500 })),
  });
  await expect(shown(page, "none of yours would be shown in this group")).toBeVisible();
  await expect(button(page, "Retry")).toBeVisible();
});

test("a group named 🎄 is made, and its whole invitation, pasted, joins it", async ({ person, open }) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  const annPage = await open(ann, "/", { permissions: ["clipboard-read", "clipboard-write"] });
  await button(annPage, "Create a group").click();
  await button(annPage, "Create group").click();
  await expect(annPage.getByRole("alert")).toHaveText("Enter a name.");
  await expectAccessible(annPage);
  await annPage.getByRole("textbox", { name: "Group name" }).fill("🎄");
  await button(annPage, "Create group").click();
  await expect(heading(annPage, "🎄")).toBeVisible();

  await button(annPage, "Invite people").click();
  await expect(annPage.getByRole("img", { name: "QR code of the invite link" })).toBeVisible();
  await expect(shown(annPage, "This link works only on this computer")).toBeVisible();
  await expectAccessible(annPage);
  await button(annPage, "Share invitation").click();
  await expect(annPage.getByRole("alert")).toContainText("Copied");
  const invitation = await annPage.evaluate(() => navigator.clipboard.readText());
  const group = await ann.call<Group>("GET", `/groups/${annPage.url().split("/").at(-2)}`);
  expect(invitation).toBe(invitationText("🎄", group.inviteCode!, group.inviteUrl!));

  const page = await open(bo, "/join");
  await joinWith(page, invitation);
  await expect(heading(page, "🎄")).toBeVisible();
  await expect(card(page, "Ann")).toBeVisible();
  await expect(button(page, /^Invite/)).toHaveCount(0);
  await expect(button(page, "Settings")).toHaveCount(0);

  await annPage.goBack();
  await expect(card(annPage, "Bo")).toBeVisible();
  await annPage.goBack();
  await expect(card(annPage, "🎄")).toContainText("2 members");
});

test("a member who follows the link again is offered the group", async ({ person, open, expectFailure }) => {
  const ann = await person("Ann");
  const group = await ann.createGroup("Family");
  expectFailure(409, "/groups/join");
  const page = await open(ann, group.inviteUrl!);
  await button(page, "Join group").click();
  await expect(page.getByRole("alert")).toHaveText("Already a member");
  await button(page, "Open that group").click();
  await expect(heading(page, "Family")).toBeVisible();
  await button(page, "Back").click();
  await expect(card(page, "Family")).toBeVisible();
});

test("joining shows my children ticked, and one that is unticked stays out", async ({ person, open }) => {
  const [ann, pat] = [await person("Ann"), await person("Pat")];
  await pat.addChild("Kit");
  await pat.addChild("Lou");
  const page = await open(pat, (await ann.createGroup("Work")).inviteUrl!);
  await expect(heading(page, "What this group will see")).toBeVisible();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
  await page.getByRole("checkbox", { name: /^Lou/ }).press("Space");
  await button(page, "Join group").click();
  await expect(card(page, "Kit")).toBeVisible();
  await expect(card(page, "Lou")).toHaveCount(0);
});

test("an invite link leads through sign-up to a first claim in six taps", async ({ person, open }) => {
  const ann = await person("Ann");
  await ann.addWish("Blue mug");
  const [group, cy] = [await ann.createGroup("Family"), await person("Cy")];
  await cy.call("POST", "/groups/join", { code: group.inviteCode });
  const page = await open(null, group.inviteUrl!);
  let taps = 0;
  const tap = (target: Locator) => target.click().then(() => taps++);

  await expect(shown(page, "You've been invited to “Family”.")).toBeVisible();
  await page.getByRole("textbox", { name: "Email" }).fill(freshEmail());
  await page.getByLabel("Password", { exact: true }).fill(SAMPLE_PASSWORD);
  await tap(button(page, "Sign up"));
  await page.getByRole("textbox", { name: "Your name" }).fill("Bo");
  await tap(button(page, "Continue"));
  await expect(heading(page, "Join a group")).toBeVisible();
  await expect(shown(page, "You've been invited to “Family”.")).toBeVisible();
  await tap(button(page, "Join group"));
  await expect(page).toHaveURL(`/groups/${group.id}`);
  await tap(card(page, "Ann"));
  await tap(button(page, "Claim Blue mug"));
  await tap(button(page, "Claim with my name"));

  await expect.poll(async () => (await cy.listOf(ann)).items[0]?.claim).not.toBeNull();
  expect(taps).toBe(6);
});
