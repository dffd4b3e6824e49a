import type { Locator } from "@playwright/test";
import { expect, test } from "../support";
import { button } from "../support/controls";
import { card } from "./steps";

/** A screenful, and what is kept ready on either side of it. */
const NEAR_THE_SCREEN = 40;

async function expectOnlyNearbyRows(rows: Locator): Promise<void> {
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(NEAR_THE_SCREEN);
}

async function scrollToReach(from: Locator, target: Locator): Promise<void> {
  await from.hover();
  await expect(async () => {
    await from.page().mouse.wheel(0, 1_000_000);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test("someone in 500 groups gets only the cards near the screen, and search finds any", async ({
  person,
  open,
  server,
}) => {
  const ann = await person("Ann");
  await server.addClubs(ann.id, 500);
  const { groups } = await ann.call("GET", "/groups");
  await ann.call("PATCH", `/groups/${groups[320].id}`, { name: "Café Zoë" });
  const page = await open(ann);
  const cards = button(page, /^Club \d+,/);
  await expectOnlyNearbyRows(cards);
  await scrollToReach(card(page, "Club 2"), card(page, "Club 500"));
  await expectOnlyNearbyRows(cards);

  await page.getByRole("textbox", { name: "Search groups and people" }).fill("cafe zoe");
  await expect(card(page, "Café Zoë")).toBeInViewport();
  await expect(cards).toHaveCount(0);
});

test("a group of 2,000 draws only the people near the screen, and search finds any", async ({
  person,
  open,
  server,
}) => {
  const ann = await person("Ann");
  const group = await ann.createGroup("Firm");
  await server.addCrowd(group.id, 1999);
  const page = await open(ann);
  const members = button(page, /^Member \d+,/);
  await expectOnlyNearbyRows(members);

  await button(page, /^Firm, 2,000 members/).click();
  await expect(button(page, "Activity")).toBeVisible();
  await expectOnlyNearbyRows(members);
  await scrollToReach(card(page, "Member 1"), card(page, "Member 1999"));
  await expect(card(page, "Ann"), "my own card comes last").toBeVisible();
  await expectOnlyNearbyRows(members);
  await page.getByRole("textbox", { name: "Search this group" }).fill("1234");
  await expect(members).toHaveCount(1);
  await expect(card(page, "Member 1234")).toBeInViewport();

  await button(page, "Clear").click();
  await button(page, "Settings").click();
  await expectOnlyNearbyRows(button(page, /^Member \d+, Member/));
});
