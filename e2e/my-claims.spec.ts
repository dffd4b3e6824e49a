import type { Page, Route } from "@playwright/test";
import type { ClaimsReply } from "@shared/api";
import { calendarDate } from "@shared/occurrences";
import { addDays } from "date-fns";
import { expect, SCREENS, type Actor } from "./support";
import { test as inCircle } from "./support/circle";
import { control } from "./support/controls";
import { holdThenFail } from "./support/lists";

const tick = (page: Page, title: string) => control(page, "checkbox", `${title} purchased`);
const details = (page: Page, title: string) => page.getByRole("button", { name: `Details of ${title}` });
const claimsOf = async (giver: Actor) => (await giver.call<ClaimsReply>("GET", "/claims")).claims;
const topOf = async (page: Page, title: string) => (await tick(page, title).boundingBox())!.y;

const test = inCircle.extend<{ shopping: (...titles: string[]) => Promise<Page> }>({
  /** Bo's My claims, once Bo has claimed these wishes of Ann's. */
  shopping: ({ circle: { ann, bo }, open }, provide) =>
    provide(async (...titles) => {
      for (const title of titles) await bo.claim(await ann.addWish(title));
      return open(bo, "/claims");
    }),
});

test("acceptance check 12: My claims lists the claims of every group", async ({
  circle: { ann, bo, cy },
  open,
}) => {
  await bo.claim(await ann.addWish("Blue mug"));
  const work = await cy.createGroup("Work", [bo, ann]);
  const date = calendarDate(addDays(new Date(), 12));
  await cy.addEvent({
    groupId: work.id,
    title: "Cy's birthday",
    date,
    type: "birthday",
    yearly: true,
    personId: cy.id,
  });
  await bo.claim(await cy.addWish({ title: "Desk lamp", priceText: "£20-30" }));

  const page = await open(bo);
  await control(page, "tab", "My claims").click();
  await expect(page.getByText("2 still to buy")).toBeVisible();
  await expect(details(page, "Desk lamp")).toContainText("£20-30");
  await expect(tick(page, "Blue mug"), "one row, though Ann is in both groups").toHaveCount(1);
  await expect(control(page, "heading", "Cy's birthday").locator("..")).toContainText(
    "Cy's birthdayin 12 days",
  );
  expect(await topOf(page, "Desk lamp"), "the nearest event comes first").toBeLessThan(
    await topOf(page, "Blue mug"),
  );
});

test("eight gifts for five people and four occasions fit a phone's screen, and a tablet adds them up", async ({
  circle: { ann, bo, cy },
  open,
}) => {
  const [lily, ben, finn] = [
    await ann.addChild("Lily"),
    await ann.addChild("Benjamin"),
    await cy.addChild("Finn"),
  ];
  const { id: groupId } = await bo.createGroup("Clan", [ann, cy]);
  const occasions = [
    {
      title: "Lily's birthday",
      personId: lily.id,
      gifts: { "Roller skates": lily, "A big book about sharks": lily },
    },
    { title: "Ann's graduation", personId: ann.id, gifts: { "Fountain pen": ann } },
    {
      title: "Christmas",
      gifts: {
        "Cast-iron frying pan": cy,
        "Wool walking socks": ann,
        "Dinosaur pyjamas": ben,
        "Wooden rocket": finn,
      },
    },
    { title: "Benjamin's birthday", personId: ben.id, gifts: { "Magnetic building tiles": ben } },
  ];
  for (const [nth, { gifts, ...event }] of occasions.entries()) {
    const date = calendarDate(addDays(new Date(), 9 + 15 * nth));
    const { id: eventId } = await bo.addEvent({ ...event, groupId, date, type: "other", yearly: false });
    for (const [title, owner] of Object.entries(gifts)) {
      const writer = owner === cy || owner === finn ? cy : ann;
      const wish = await writer.addWish({ title, priceText: "£10", url: "https://shop.example/it" }, owner);
      await bo.call("POST", `/items/${wish.id}/claim`, { anonymous: false, occasion: { eventId, date } });
    }
  }

  const page = await open(bo, "/claims");
  await expect(page.getByText("0 of 4 purchased · £40")).toBeVisible();
  await expect(control(page, "button", "Nothing yet for Lily")).toBeVisible();
  await expect(page.getByRole("checkbox")).toHaveCount(8);
  for (const row of await page.getByRole("checkbox").all()) await expect(row).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("£10"), "each price shows once").toHaveCount(8);

  await page.setViewportSize(SCREENS.tablet);
  await expect(page.getByText("£80", { exact: true })).toBeVisible();
  await expect(page.getByText("£20 · 2 gifts · 2 to buy")).toHaveCount(3);
});

test("an empty My claims fills by itself, and a failed load is not shown as empty", async ({
  circle: { ann, bo },
  open,
  expectFailure,
}) => {
  expectFailure(500, "/api/claims");
  const page = await open(bo, "/claims", {
    prepare: (tab) =>
      tab.route("**/api/claims?*", (route) => route.fulfill({ status: 500, body: "<h1>Oops</h1>" })),
  });
  await expect(page.getByText("This couldn't be loaded")).toBeVisible();
  await page.unroute("**/api/claims?*");
  await page.reload();
  await expect(page.getByText("Nothing claimed yet.")).toBeVisible();
  await bo.claim(await ann.addWish("Blue mug"));
  await expect(tick(page, "Blue mug")).toBeVisible();
});

test("a ticked row stays in its place until the filter changes", async ({ circle: { bo }, shopping }) => {
  const page = await shopping("Blue mug", "Scarf");
  await control(page, "radio", "Claimed").click();
  const before = [await topOf(page, "Blue mug"), await topOf(page, "Scarf")];

  await tick(page, "Blue mug").press("Space");
  await expect(page.getByText("1 still to buy")).toBeVisible();
  await expect.poll(async () => (await claimsOf(bo))[0]?.status).toBe("purchased");
  expect([await topOf(page, "Blue mug"), await topOf(page, "Scarf")]).toEqual(before);

  await control(page, "radio", "Purchased").click();
  await expect(tick(page, "Blue mug")).toBeChecked();
  await expect(tick(page, "Scarf")).toBeHidden();
  await control(page, "radio", "Claimed").click();
  await expect(tick(page, "Scarf")).not.toBeChecked();
  await expect(tick(page, "Blue mug")).toBeHidden();
});

test("a tick shows at once, rolls back when refused, and is refused offline", async ({
  circle: { bo },
  shopping,
  expectFailure,
  allowFailure,
}) => {
  const page = await shopping("Blue mug");
  expectFailure(500);
  // A request may set out before the app notices that it is offline.
  allowFailure("network");
  const refuse = await holdThenFail(page, "**/api/items/*/claim");

  await tick(page, "Blue mug").click();
  await expect(tick(page, "Blue mug")).toBeChecked();
  refuse();
  await expect(tick(page, "Blue mug")).not.toBeChecked();
  await control(page, "button", "Retry").click();
  await expect.poll(async () => (await claimsOf(bo))[0]?.status).toBe("purchased");

  await page.context().setOffline(true);
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await tick(page, "Blue mug").click();
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(tick(page, "Blue mug")).toBeChecked();
});

test("a tick and an untick that are both lost leave the gift as it was", async ({
  shopping,
  expectFailure,
}) => {
  const page = await shopping("Blue mug");
  expectFailure("network");
  await expect(tick(page, "Blue mug")).toBeVisible();
  const waiting: Route[] = [];
  await page.route("**/api/items/*/claim", (route) => void waiting.push(route));

  await tick(page, "Blue mug").click();
  await expect(tick(page, "Blue mug")).toBeChecked();
  await tick(page, "Blue mug").click();
  await expect.poll(() => waiting.length).toBe(1);
  await page.context().setOffline(true);
  await waiting[0]!.abort();
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(control(page, "button", "Retry"), "the second has failed too").toBeHidden();
  await expect(tick(page, "Blue mug")).not.toBeChecked();
});

test("a changed wish is flagged until seen, and a received one is given or no longer needed", async ({
  circle: { ann, bo },
  shopping,
}) => {
  const page = await shopping("Boots 38", "Scarf", "Teapot");
  const [boots, scarf, teapot] = (await bo.listOf(ann)).items.map(({ id }) => `/items/${id}`);
  await bo.call("PATCH", `${teapot}/claim`, { status: "purchased" });
  await expect(page.getByText("2 still to buy")).toBeVisible();

  await ann.call("PATCH", boots!, { title: "Boots 40" });
  await expect(details(page, "Boots 40")).toContainText("Changed");
  await details(page, "Boots 40").click();
  await control(page, "button", "Got it").click();
  await control(page, "button", "Close").click();
  await expect(details(page, "Boots 40")).not.toContainText("Changed");
  await expect.poll(async () => (await claimsOf(bo))[0]?.changed).toBe(false);

  await ann.call("PUT", `${scarf}/received`);
  await ann.call("PUT", `${teapot}/received`);
  await expect(details(page, "Scarf")).toContainText("No longer needed");
  await expect(details(page, "Teapot")).toBeHidden();
  await expect(page.getByText("1 still to buy")).toBeVisible();
  await control(page, "radio", "Given").click();
  await expect(details(page, "Teapot")).toBeVisible();
});

test("a claim is made anonymous, unclaimed, and brought back by Undo", async ({
  circle: { bo },
  shopping,
}) => {
  const page = await shopping("Blue mug");
  await details(page, "Blue mug").click();
  await control(page, "switch", /^Anonymous/).click();
  await expect.poll(async () => (await claimsOf(bo))[0]?.anonymous).toBe(true);

  await control(page, "button", "Unclaim").click();
  await expect(page.getByText("Nothing claimed yet.")).toBeVisible();
  await control(page, "button", "Undo").click();
  await expect(details(page, "Blue mug")).toContainText("Anonymous");
});

test("a purchase that is no longer shared keeps its title, and can be reverted and unclaimed", async ({
  circle: { ann, bo },
  shopping,
}) => {
  const wish = await ann.addWish({ title: "Blue mug", priceText: "£12" });
  await bo.claim(wish, { purchased: true });
  await ann.call("PATCH", `/items/${wish.id}`, { groupIds: [] });
  await ann.call("PATCH", `/items/${wish.id}`, { priceText: "£99" });
  const page = await shopping();
  await expect(details(page, "Blue mug")).toContainText("No longer shared");
  await expect(details(page, "Blue mug")).not.toContainText("£");
  // Totals count the price that it was bought at.
  await expect(control(page, "heading", "Shopping list").locator("..")).toHaveText("Shopping list£12");
  await expect(tick(page, "Blue mug")).toBeChecked();
  await expect(page.getByText("£99")).toBeHidden();

  await details(page, "Blue mug").click();
  await expect(control(page, "button", "Unclaim")).toBeHidden();
  await control(page, "checkbox", "Purchased").click();
  await control(page, "button", "Unclaim").click();
  await control(page, "dialog", "Unclaim “Blue mug”?").getByRole("button", { name: "Unclaim" }).click();
  await expect(page.getByText("Nothing claimed yet.")).toBeVisible();
  expect(await claimsOf(bo)).toEqual([]);
});

test("an idea is marked as given, and restored", async ({ circle: { ann, bo }, shopping }) => {
  await bo.addIdea({ title: "Bird feeder", claim: { anonymous: false, status: "purchased" } }, ann);
  const page = await shopping();
  await details(page, "Bird feeder").click();
  await control(page, "button", "Mark as given").click();
  await expect(page.getByText("Everything is given")).toBeVisible();

  await control(page, "radio", "Given").click();
  await details(page, "Bird feeder").click();
  await control(page, "button", "Restore").click();
  await expect(page.getByText("Nothing given yet")).toBeVisible();
  await control(page, "radio", "All").click();
  await expect(tick(page, "Bird feeder")).toBeChecked();
});

test("a row opens its shop, or else its list", async ({ circle: { ann, bo }, shopping }) => {
  await bo.claim(await ann.addWish({ title: "Blue mug", url: "https://www.shop.example/mug" }));
  const page = await shopping("Scarf");
  // The test notes the address in place of visiting it.
  await page.evaluate(() => {
    window.open = (url) => ((document.body.dataset.opened = String(url)), null);
  });
  await control(page, "button", "Open Blue mug at shop.example").click();
  await expect(page.locator("body")).toHaveAttribute("data-opened", "https://www.shop.example/mug");
  await details(page, "Scarf").click();
  await control(page, "button", "Open their list").click();
  await expect(page).toHaveURL(new RegExp(`/lists/${ann.id}`));
  await control(page, "button", "Back").click();
  await expect(page).toHaveURL("/claims");
});

test("of hundreds of claims, only those near the screen are drawn", async ({
  circle: { ann, bo },
  shopping,
}) => {
  for (let number = 1; number <= 300; number += 1)
    await bo.addIdea({ title: `Gift ${number}`, claim: { anonymous: false, status: "claimed" } }, ann);
  const page = await shopping();
  await expect(page.getByText("300 still to buy")).toBeVisible();
  await tick(page, "Gift 1").hover();
  expect(await page.getByRole("checkbox").count()).toBeLessThan(50);

  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(tick(page, "Gift 300")).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test("the browser's Back returns from a list to My claims, and Groups is left as it was", async ({
  circle: { ann, bo },
  open,
}) => {
  await bo.claim(await ann.addWish("Scarf"));
  for (const start of ["/", "/claims"]) {
    const page = await open(bo, start);
    await control(page, "tab", "My claims").click();
    for (const goBack of [() => page.goBack(), () => control(page, "button", "Back").click()]) {
      await control(page, "button", "Open Ann's list").click();
      await expect(page).toHaveURL(new RegExp(`/lists/${ann.id}`));
      await goBack();
      await expect(page).toHaveURL("/claims");
    }
    await control(page, "tab", "Groups").click();
    await expect(control(page, "heading", "Groups")).toBeVisible();
  }
});
