import type { Page } from "@playwright/test";
import type { Group } from "@shared/api";
import { expect, expectAccessible } from "../support";
import { test } from "../support/circle";
import { button } from "../support/controls";
import { card, dialog, heading, shown } from "./steps";

async function askToLeave(page: Page): Promise<void> {
  await button(page, "More options").click();
  await button(page, "Leave group").click();
}

test("an admin tells two Sams apart, and the removed one's open app loses the group", async ({
  person,
  open,
  expectFailure,
}) => {
  const [ann, sam, otherSam] = [await person("Ann"), await person("Sam"), await person("Sam")];
  await otherSam.addChild("Kit");
  await ann.addWish("Blue mug");
  const group = await ann.createGroup("Family", [sam, otherSam]);
  expectFailure(404);
  const samPage = await open(otherSam, `/groups/${group.id}?person=${ann.id}`, { size: "tablet" });
  await expect(shown(samPage, /^Blue mug$/)).toBeVisible();

  const page = await open(ann, `/groups/${group.id}/settings`);
  await expect(button(page, /^Sam, Member Joined .* at \d\d:\d\d/)).toHaveCount(2);
  await expectAccessible(page);
  await button(page, /^Sam, .*Parent of Kit$/).click();
  await button(page, "Remove from group").click();
  await expect(dialog(page, "Remove Sam?")).toContainText("Parent of Kit");
  await button(page, "Remove").click();

  await expect(heading(samPage, "You're not in this group")).toBeVisible();
  await expect(samPage.getByText("Blue mug")).toHaveCount(0);
  await button(samPage, "Back to Groups").click();
  await expect(button(samPage, "Create a group")).toBeVisible();

  await expect(dialog(page, "Regenerate the invite code?")).toContainText("could join again");
  await button(page, "Regenerate").click();
  await expect(page.getByRole("alert")).toHaveText("The group has a new code");
  const after = await ann.call<Group>("GET", `/groups/${group.id}`);
  expect(after.members.map(({ id }) => id)).toEqual([ann.id, sam.id]);
  expect(after.inviteCode).not.toBe(group.inviteCode);
});

test("two Sams with nothing else to go by are numbered, and asked to tell themselves apart", async ({
  person,
  open,
}) => {
  const [ann, sam, otherSam] = [await person("Ann"), await person("Sam"), await person("Sam")];
  await otherSam.addWish("Kite");
  const group = await ann.createGroup("Family", [sam, otherSam]);
  const page = await open(ann, `/groups/${group.id}/settings`);
  await expect(button(page, /First Sam to join$/)).toBeVisible();
  await button(page, /Second Sam to join$/).click();
  await button(page, "Open list").click();
  await expect(shown(page, /^Kite$/)).toBeVisible();

  const samPage = await open(sam, `/groups/${group.id}`);
  await expect(button(samPage, /^Sam, 1 wish, .*Second Sam to join$/)).toBeVisible();
  await expect(shown(samPage, "Someone else here is called Sam")).toBeVisible();
  await sam.call("PATCH", "/me", { displayName: "Sam Lund" });
  await expect(shown(samPage, /Someone else here|to join$/)).toHaveCount(0);
});

test("names that differ only in an accent or in case are numbered too", async ({ person, open }) => {
  const [zoe, otherZoe] = [await person("Zoë"), await person("zoe")];
  const group = await zoe.createGroup("Family", [otherZoe]);
  await expect(shown(await open(zoe, `/groups/${group.id}`), "Second zoe to join")).toBeVisible();
});

test("a leaver is told what stays and what turns private, and can release a purchase and keep its record", async ({
  circle: { ann, bo, cy, group },
  open,
  allowFailure,
}) => {
  await bo.claim(await ann.addWish("Atlas"), { purchased: true });
  await bo.addWish({ title: "Socks", groupIds: [group.id] });
  // The signal may refetch the group before its screen has closed.
  allowFailure(404);
  await ann.call("PATCH", `/groups/${group.id}/members/${bo.id}`, { role: "admin" });
  const page = await open(bo, `/groups/${group.id}/settings`);
  await button(page, "Leave group").click();
  await expect(dialog(page, "Leave Family?")).toContainText("nobody buys it again: “Atlas” for Ann.");
  await expect(dialog(page, "Leave Family?")).toContainText("“Socks” will become Private.");
  await page.getByRole("checkbox", { name: "Release my purchases" }).click();
  await expectAccessible(page);
  await button(page, "Leave").click();
  await expect(button(page, "Create a group")).toBeVisible();
  expect((await cy.listOf(ann)).items[0]?.claim).toBeNull();

  await page.getByRole("tab", { name: "My claims" }).click();
  await expect(button(page, "Details of Atlas, Purchased, no longer claimed")).toBeVisible();
});

test("a lone admin's Leave spares a group that someone joins while she is asked", async ({
  person,
  open,
  expectFailure,
}) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  const group = await ann.createGroup("Family");
  const page = await open(ann, `/groups/${group.id}`);
  await askToLeave(page);
  await expect(dialog(page, "Delete Family?")).toContainText("You are its only member.");
  await bo.call("POST", "/groups/join", { code: group.inviteCode });
  expectFailure(409);
  await button(page, "Delete").click();
  await expect(page.getByRole("alert")).toContainText("Someone has just joined");
  expect((await bo.call<Group>("GET", `/groups/${group.id}`)).members).toHaveLength(2);
});

test("the last admin can neither leave nor step down until someone else is an admin", async ({
  person,
  open,
  allowFailure,
}) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  const group = await ann.createGroup("Family", [bo]);
  const boPage = await open(bo, `/groups/${group.id}`);
  const page = await open(ann, `/groups/${group.id}`);
  await askToLeave(page);
  await button(dialog(page, "You're the only admin"), "Choose an admin").click();

  await button(page, /^Ann \(you\), Admin/).click();
  await expect(dialog(page, "Ann")).toContainText("Make someone else an admin");
  await expect(button(page, "Step down as admin")).toHaveCount(0);
  await page.keyboard.press("Escape");
  await button(page, "Bo, Member").click();
  await button(page, "Make admin").click();
  await button(dialog(page, "Make Bo an admin?"), "Make admin").click();
  await expect(button(boPage, "Settings")).toBeVisible();

  await expect(button(page, /^Bo, Admin/)).toBeVisible();
  await button(page, /^Ann \(you\), Admin/).click();
  await button(page, "Step down as admin").click();
  await button(page, "Step down").click();
  await expect(page).toHaveURL(`/groups/${group.id}`);
  await expect(button(page, "Settings")).toHaveCount(0);

  // The signal may refetch the group before its screen has closed.
  allowFailure(404, group.id);
  await askToLeave(page);
  await button(page, "Leave").click();
  await expect(button(page, "Create a group")).toBeVisible();
  await expect(heading(boPage, "Only you so far")).toBeVisible();
});

test("leaving names the claims that will go, and no others", async ({ person, open, allowFailure }) => {
  const [ann, bo, cy] = [await person("Ann"), await person("Bo"), await person("Cy")];
  const work = await ann.createGroup("Work", [bo, cy]);
  await cy.createGroup("Family", [bo]);
  await bo.claim(await ann.addWish("Blue mug"));
  await bo.claim(await cy.addWish("Scarf"));
  await cy.claim(await ann.addWish("Kite"));

  // The signal may refetch the group before its screen has closed.
  allowFailure(404);
  const page = await open(bo, `/groups/${work.id}`);
  await askToLeave(page);
  await expect(dialog(page, "Leave Work?")).toContainText("“Blue mug” for Ann");
  await expect(dialog(page, "Leave Work?")).not.toContainText(/Scarf|Kite/);
  await expectAccessible(page);
  await button(page, "Leave").click();
  await expect(card(page, "Family")).toContainText("Gift chosen");
  await expect(card(page, "Work")).toHaveCount(0);
});

test("the feed goes when its reader is removed", async ({
  circle: { ann, bo, group },
  open,
  expectFailure,
}) => {
  const page = await open(bo, `/groups/${group.id}/activity`);
  await expect(shown(page, "Cy joined the group")).toBeVisible();
  expectFailure(404);
  await ann.call("DELETE", `/groups/${group.id}/members/${bo.id}`);
  await expect(heading(page, "You're not in this group")).toBeVisible();
  await expect(page.getByText("Cy joined the group")).toHaveCount(0);
});

test("renaming and deleting a group reach the other members at once", async ({
  circle: { ann, bo, group },
  open,
  allowFailure,
}) => {
  const boPage = await open(bo, `/groups/${group.id}/settings`);
  await expect(heading(boPage, "For admins only")).toBeVisible();
  await boPage.getByRole("tab", { name: "Groups" }).click();

  const page = await open(ann, `/groups/${group.id}/settings`);
  await button(page, /^Rename/).click();
  await page.getByRole("textbox", { name: "Group name" }).fill("The Bennetts");
  await page.keyboard.press("Enter");
  await expect(card(boPage, "The Bennetts")).toBeVisible();

  // The signal may refetch the group before its screen has closed.
  allowFailure(404, group.id);
  await button(page, "Delete group").click();
  await button(dialog(page, "Delete The Bennetts?"), "Delete").click();
  await expect(heading(page, "Who do you swap gifts with?")).toBeVisible();
  await expect(heading(boPage, "Who do you swap gifts with?")).toBeVisible();
});
