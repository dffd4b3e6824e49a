import type { Page } from "@playwright/test";
import { addDays, format } from "date-fns";
import { SCREENS, expect, expectAccessible, test } from "../support";
import { button } from "../support/controls";
import { card, heading, shown } from "./steps";

test("acceptance check 10: the open list stays beside the group when a tablet turns", async ({
  person,
  open,
}) => {
  const [ann, bo, cy] = [await person("Ann"), await person("Bo"), await person("Cy")];
  await ann.addWish("Blue mug");
  await bo.createGroup("Family", [cy, ann]);
  const page = await open(bo, "/", { size: "tablet" });
  await card(page, "Family").click();
  await expect(shown(page, "Ann joined the group")).toBeVisible();
  await card(page, "Ann").filter({ hasText: "1 wish" }).click();

  for (const size of [SCREENS.tablet, SCREENS.tabletUpright, SCREENS.tablet]) {
    await page.setViewportSize(size);
    const [member, wish] = [card(page, "Ann").filter({ hasText: "1 wish" }), shown(page, /^Blue mug$/)];
    await expect(member).toHaveAttribute("aria-current", "true");
    await expect(wish).toBeInViewport();
    await expect(async () => {
      const [left, right] = [(await member.boundingBox())!, (await wish.boundingBox())!];
      expect(right.x).toBeGreaterThan(left.x + left.width);
    }).toPass();
  }
  await expectAccessible(page);
});

for (const [first, second] of [
  ["phone", "tablet"],
  ["tablet", "phone"],
] as const) {
  test(`a list opened at a ${first}'s width stays open at a ${second}'s, and Back leads to its group`, async ({
    person,
    open,
  }) => {
    const [ann, bo] = [await person("Ann"), await person("Bo")];
    await ann.addWish("Blue mug");
    const group = await bo.createGroup("Family", [ann]);
    const page = await open(bo, `/groups/${group.id}`, { size: first });
    await card(page, "Ann").click();

    for (const size of [second, first, "phone"] as const) {
      await page.setViewportSize(SCREENS[size]);
      await expect(shown(page, /^Blue mug$/)).toBeVisible();
      await expect(heading(page, "Family")).toHaveCount(size === "phone" ? 0 : 1);
    }
    await button(page, "Back").click();
    await expect(page).toHaveURL(`/groups/${group.id}`);
    await button(page, "Back").click();
    await expect(heading(page, "Groups")).toBeVisible();
  });
}

test("the browser's Back leads from a list to its group, also once two panes have become one", async ({
  person,
  open,
}) => {
  const [ann, bo, cy] = [await person("Ann"), await person("Bo"), await person("Cy")];
  const group = await bo.createGroup("Family", [ann, cy]);
  const page = await open(bo, "/", { size: "tablet" });
  const member = (name: string) => button(page, `${name}, No wishes yet`);
  await card(page, "Family").click();
  await member("Ann").click();
  await button(page, "Activity").click();
  await expect(page).toHaveURL(`/groups/${group.id}`);
  await member("Ann").click();
  await expect(member("Ann"), "the people are not drawn anew").toBeFocused();
  await member("Cy").click();
  await expect(page).toHaveURL(`/groups/${group.id}?person=${cy.id}`);

  await page.setViewportSize(SCREENS.phone);
  await expect(heading(page, "Family")).toBeHidden();
  await page.goBack();
  await expect(heading(page, "Family")).toBeVisible();
  await page.goBack();
  await expect(heading(page, "Groups")).toBeVisible();
});

test("a tablet's home has two panes, and the open list follows into a group", async ({ person, open }) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  await ann.addWish("Blue mug");
  await bo.addWish("Kite");
  await bo.createGroup("Family", [ann]);
  const page = await open(bo, "/", { size: "tabletUpright", colorScheme: "dark" });
  await expect(shown(page, /^Kite$/)).toBeVisible();
  await card(page, "Ann").click();
  await expect(shown(page, /^Blue mug$/)).toBeVisible();
  await expectAccessible(page);
  await card(page, "Family").click();
  await expect(heading(page, "Family")).toBeVisible();
  await expect(shown(page, /^Blue mug$/)).toBeVisible();
});

test("home shows each person once, and a claim is two taps from opening the app", async ({
  person,
  open,
}) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  await ann.addWish("Blue mug");
  await ann.addWish("Scarf");
  const family = await bo.createGroup("Family", [ann]);
  await bo.createGroup("Work", [ann]);
  const date = format(addDays(new Date(), 5), "yyyy-MM-dd");
  await bo.addEvent({ groupId: family.id, title: "Picnic", date, type: "other", yearly: false });

  const page = await open(bo);
  await expect(card(page, "Family")).toHaveAccessibleName(
    "Family, 2 members, Picnic in 5 days, No gift chosen yet",
  );
  await expect(card(page, "Ann")).toHaveCount(1);
  await expectAccessible(page);
  // The very first claim asks whether to show one's name.
  await card(page, "Ann").click();
  await button(page, "Claim Scarf").click();
  await button(page, "Claim with my name").click();
  const claimed = async () => (await bo.listOf(ann)).items.filter(({ claim }) => claim).length;
  await expect.poll(claimed).toBe(1);

  await page.goto("/");
  await card(page, "Ann").click();
  await button(page, "Claim Blue mug").click();
  await expect.poll(claimed).toBe(2);
  await button(page, "Back").click();
  await expect(card(page, "Work")).toContainText("Gift chosen");
});

test("a child of two parents stands and counts once, and my row tells me nothing", async ({
  person,
  open,
}) => {
  const [ann, pat, sam] = [await person("Ann"), await person("Pat"), await person("Sam")];
  const group = await pat.createGroup("Family", [ann, sam]);
  const kit = await pat.addChild("Kit");
  await pat.call("PUT", `/children/${kit.id}/parents/${sam.id}`);
  await pat.addWish("Kite", kit);
  const train = await pat.addWish("Train", kit);
  await sam.claim(await ann.addWish("Blue mug"));

  const page = await open(ann, `/groups/${group.id}`);
  await expect(shown(page, "Gifts chosen for 0 of 3 people")).toBeVisible();
  await ann.claim(train);
  await expect(shown(page, "Gifts chosen for 1 of 3 people")).toBeVisible();
  await expect(button(page, "Kit, 2 wishes, 1 available, 1 gift from you, child")).toHaveCount(1);
  await expect(card(page, "Sam")).toContainText("Parent of Kit");
  await expect(card(page, "Ann")).toHaveAccessibleName("Ann (you), 1 wish");
  await expectAccessible(page);
});

test("groups that cannot be loaded show an error with Retry, not the empty state", async ({
  person,
  open,
  expectFailure,
}) => {
  const ann = await person("Ann");
  await ann.createGroup("Family");
  expectFailure(500);
  async function prepare(tab: Page): Promise<void> {
    for (const url of [/api\/groups/, /api\/(people|events)/])
      await tab.route(url, (route) => route.fulfill({ status: 500, body: "<h1>Oops</h1>" }));
  }
  const page = await open(ann, "/", { prepare });
  await expect(heading(page, "This couldn't be loaded")).toBeVisible();
  await expect(button(page, "Create a group")).toHaveCount(0);

  await page.unroute(/api\/groups/);
  await page.reload();
  await expect(card(page, "Family")).toBeVisible();
  await expect(shown(page, "The people in your groups couldn't be loaded.")).toBeVisible();
  await expect(button(page, "Retry")).toBeVisible();
});

test("the feed comes 30 entries at a time, newest first", async ({ person, open }) => {
  const ann = await person("Ann");
  const group = await ann.createGroup("Family");
  for (let n = 1; n <= 32; n++) await ann.addWish(`Wish ${n}`);
  const page = await open(ann, `/groups/${group.id}/activity`, { viewport: { width: 390, height: 3000 } });
  const entries = button(page, /^Ann added/);
  await expect(entries).toHaveCount(30);
  await expect(entries.first()).toContainText("Wish 32");

  // News cuts the request for the older entries short.
  await page.route(/cursor=/, () => ann.addWish("Wish 33"), { times: 1 });
  await button(page, "Show older").click();
  await expect(entries).toHaveCount(33);
  await expect(entries.first()).toContainText("Wish 33");
  await expect(button(page, "Show older")).toHaveCount(0);
});
