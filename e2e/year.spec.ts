/** One giver's year, with the clocks of browser and server moved together. */
import type { Page } from "@playwright/test";
import { expect, expectAccessible, test as base } from "./support";
import { button, control } from "./support/controls";
import { chip, claimFirstTime, expectTopToBottom, textbox, wishRow } from "./support/lists";
import { forkServer } from "./support/server";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, provide) => {
    const server = await forkServer({ movableClock: true });
    await provide(server);
    await server.close();
  },
});

const YEAR = new Date().getFullYear() + 1;
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
const heading = (page: Page, name: string) => control(page, "heading", name);

test("two birthdays, Christmas with a joint gift, the days after, and a clean next Christmas", async ({
  server,
  person,
  open,
}) => {
  test.slow();
  let now = new Date(`${YEAR}-01-05T12:00`);
  await server.moveClockTo(now.getTime());
  const [bo, tom, meg, cy] = [
    await person("Bo"),
    await person("Tom"),
    await person("Meg"),
    await person("Cy"),
  ];
  const { id: groupId } = await meg.createGroup("Family", [bo, tom, cy]);
  const yearly = { groupId, yearly: true, type: "birthday" } as const;
  await meg.addEvent({ ...yearly, title: "Tom's birthday", date: "1960-01-13", personId: tom.id });
  await meg.addEvent({ ...yearly, title: "Meg's birthday", date: "1962-03-02", personId: meg.id });
  await meg.addEvent({ ...yearly, title: "Christmas", date: "2000-12-25", type: "holiday" });
  await tom.addWish({ title: "Teapot", priceText: "£24" });
  await tom.addWish({ title: "Scarf", priceText: "£18.50" });
  await meg.addWish({ title: "Earrings", priceText: "£40" });
  const bike = await cy.addWish({ title: "Bike", priceText: "£300" });

  const [page, toms] = [await open(bo, "/api/health"), await open(tom, "/api/health")];
  async function visit(device: Page, path: string) {
    await device.clock.setSystemTime(now);
    await device.goto(path);
  }
  async function travelTo(monthAndDay: string, path: string, year = YEAR) {
    for (const device of [page, toms]) await device.goto("/api/health");
    now = new Date(`${year}-${monthAndDay}T12:00`);
    await server.moveClockTo(now.getTime());
    await visit(page, path);
  }

  await test.step("January: a claim starts with Tom's birthday, and the toast offers Christmas", async () => {
    await visit(page, `/lists/${tom.id}`);
    await claimFirstTime(page, "Teapot");
    await expect(text(page, "You claimed “Teapot” for Tom's birthday")).toBeVisible();
    await button(page, "Claim Scarf").click();
    await expect(text(page, "You claimed “Scarf” for Tom's birthday")).toBeVisible();
    await button(page, "For Christmas").click();
    await expect(text(page, "You claimed “Scarf” for Christmas")).toBeVisible();
    await control(page, "tab", "My claims").click();
    await control(page, "checkbox", "Teapot purchased").click();
    await expect(text(page, "1 still to buy")).toBeVisible();
    await expect(button(page, "Details of Teapot, £24")).toBeVisible();
    await expectTopToBottom([
      heading(page, "Tom's birthday"),
      heading(page, "Christmas"),
      button(page, "Nothing yet for Meg"),
    ]);
    await expect.poll(async () => (await bo.listOf(tom)).items[0]?.claim?.status).toBe("purchased");
  });

  await test.step("after it, Bo is asked what he gave and Tom what he got", async () => {
    await travelTo("01-15", "/claims");
    await expect(text(page, "What did you give?")).toBeVisible();
    await expectAccessible(page);
    await button(page, "I gave Teapot").click();
    await expect(heading(page, "Tom's birthday")).toBeHidden();

    await visit(toms, "/my-list");
    await expect(text(toms, "What did you get for your birthday?")).toBeVisible();
    await button(toms, "Tick off what was received").click();
    await control(toms, "checkbox", /^Teapot/).click();
    await button(toms, "Mark 1 as received").click();
    await expect(wishRow(toms, "Scarf")).toBeVisible();
    await expect(toms.getByText("What did you get")).toBeHidden();
  });

  await test.step("March: a gift that missed Meg's birthday is kept for Christmas", async () => {
    await travelTo("02-25", `/lists/${meg.id}`);
    await button(page, "Claim Earrings").click();
    await expect(text(page, "You claimed “Earrings” for Meg's birthday")).toBeVisible();
    await travelTo("03-04", "/claims");
    await button(page, "Keep Earrings for next time").click();
    await expect(heading(page, "Christmas").locator("..")).toHaveText("Christmas25 Dec£58.50");
    await expect(text(page, "2 still to buy")).toBeVisible();
  });

  await test.step("November: Bo joins Meg in the bike, and Tom asks about the earrings", async () => {
    await travelTo("11-20", "/");
    await expect(button(page, /Christmas on 25 December, Gifts chosen for 2 of 3 people$/)).toBeVisible();
    await meg.call("POST", `/items/${bike.id}/claim`, { anonymous: false, open: true });
    await control(page, "tab", "My claims").click();
    await button(page, "Nothing yet for Cy").click();
    await wishRow(page, "Bike").click();
    await button(page, "Join this gift").click();
    await expect(button(page, "For Christmas, 25 December")).toBeVisible();
    await button(page, "What you paid").click();
    await textbox(page, "What you paid").fill("100");
    await button(page, "Save").click();
    await expect(button(page, "You paid 100")).toBeVisible();
    await visit(page, "/claims");
    await expect(heading(page, "Christmas").locator("..")).toHaveText("Christmas25 Dec£158.50");
    await expect(text(page, "3 still to buy")).toBeVisible();

    await visit(toms, `/lists/${meg.id}`);
    await expect(text(toms, `Since Feb ${YEAR}`)).toBeVisible();
    await wishRow(toms, "Earrings").click();
    await button(toms, "Ask “Still getting this?”").click();
    await expect(toms.getByText("Asked.")).toBeVisible();
  });

  await test.step("after Christmas, the year is history", async () => {
    await travelTo("12-27", "/claims");
    for (const title of ["Bike", "Earrings"]) {
      await button(page, `I gave ${title}`).click();
      await expect(button(page, `I gave ${title}`)).toBeHidden();
    }
    await button(page, "Unclaim Scarf").click();
    await expect(heading(page, "Christmas")).toBeHidden();
    await chip(page, "Given").click();
    await expect(text(page, "3 gifts · £164")).toBeVisible();
    await expect(button(page, "Details of Teapot, Tom's birthday, £24")).toBeVisible();
  });

  await test.step("next Christmas starts clean", async () => {
    await travelTo("12-01", "/", YEAR + 1);
    await expect(button(page, /Christmas in 24 days, Gifts chosen for 0 of 3 people$/)).toBeVisible();
    await control(page, "tab", "My claims").click();
    await button(page, "Nothing yet for Meg").click();
    await expect(button(page, "Show 1 already given")).toBeVisible();
    await expect(wishRow(page, "Earrings")).toBeHidden();
    await button(page, "What you gave before").click();
    await expect(text(page, `Christmas ${YEAR} · £40`)).toBeVisible();
  });
});
