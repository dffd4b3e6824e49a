import type { Page } from "@playwright/test";
import type { EventsReply, GroupEventInput } from "@shared/api";
import { expect, test, type Actor } from "./support";
import { control } from "./support/controls";
import { answerUntilRetry, tapRetry } from "./support/lists";
import { showAfresh } from "./support/tabs";

const card = (page: Page, title: string) => control(page, "button", new RegExp(`^${title}\\. `));
const eventsOf = async (person: Actor) => (await person.call<EventsReply>("GET", "/events")).events;

async function showEventsAt(page: Page, moment: string) {
  await page.clock.install({ time: new Date(moment) });
  await page.goto("/events");
}

async function saveEvent(page: Page, title: string, date: string, type = "Birthday") {
  await control(page, "button", "Add an event").click();
  await control(page, "textbox", "Title").fill(title);
  await control(page, "textbox", "Date").fill(date);
  await control(page, "radio", type).click();
  await control(page, "button", "Save event").click();
}

test("acceptance check 8: an event ten days ahead shows its two reminders in Events", async ({
  person,
  open,
}) => {
  const ann = await person("Ann");
  await ann.createGroup("Family");
  const page = await open(ann, "about:blank", { timezoneId: "Europe/London" });
  await showEventsAt(page, "2027-05-10T12:00Z");
  await saveEvent(page, "Housewarming", "2027-05-20", "Other");

  await expect(card(page, "Housewarming")).toContainText("Thursday, in 10 days");
  await expect(card(page, "Housewarming").getByText(/^Reminder/)).toHaveText(
    "Reminders 13 May and 20 May, 09:00",
  );
});

const DATE_CASES = [
  {
    date: "9 Dec 2015",
    now: "2027-02-01T23:30Z",
    zones: ["America/Los_Angeles", "Pacific/Auckland"],
    days: ["2 December", "9 December"],
  },
  {
    date: "15 Mar 2027",
    now: "2027-02-01T12:00Z",
    zones: ["America/New_York"],
    days: ["8 March", "15 March"],
  },
  {
    date: "29 Feb 2024",
    now: "2027-01-10T12:00Z",
    zones: ["Asia/Kolkata", "Pacific/Honolulu"],
    days: ["21 February", "28 February"],
  },
  {
    date: "29 Feb 2024",
    now: "2028-01-10T12:00Z",
    zones: ["Pacific/Kiritimati"],
    days: ["22 February", "29 February"],
  },
];

test("a yearly date reminds on the right days in every time zone", async ({ person, open }) => {
  test.slow();
  const page = await open(null, "about:blank");
  const devtools = await page.context().newCDPSession(page);
  for (const { date, now, zones, days } of DATE_CASES)
    for (const timezoneId of zones)
      await test.step(`${date} reminds on ${days.join(" and ")} in ${timezoneId}`, async () => {
        const ann = await person("Ann");
        await ann.createGroup("Family");
        await showAfresh(page, ann, "about:blank");
        await devtools.send("Emulation.setTimezoneOverride", { timezoneId });
        await page.clock.setSystemTime(now);
        await page.goto("/events");
        const epochIn = (timeZone?: string) => new Date(0).toLocaleString("sv", { timeZone });
        expect(await page.evaluate(epochIn, undefined), "the page's zone").toBe(epochIn(timezoneId));
        await saveEvent(page, "Big day", date);

        const [first, second] = days.map((day) => day.replace(/(?<= \w{3})\w+/, ""));
        await expect(card(page, "Big day")).toContainText(days[1]!);
        await expect(card(page, "Big day").getByText(first!, { exact: true })).toBeVisible();
        await expect(card(page, "Big day")).toHaveAccessibleName(
          new RegExp(`Reminders ${first} and ${second}, 09:00$`),
        );
        await card(page, "Big day").click();
        await expect(control(page, "textbox", "Date")).toHaveValue(date);
      });
});

test("events are sorted by next occurrence, and promise no reminder after its time", async ({
  person,
  open,
}) => {
  const ann = await person("Ann");
  const { id: groupId } = await ann.createGroup("Family");
  const add = (title: string, date: string, yearly: boolean) =>
    ann.addEvent({ groupId, title, date, yearly, type: "other" });
  await add("Wedding", "2027-04-01", false);
  await add("Anniversary", "2001-05-09", true);
  await add("Midsummer", "2020-06-21", true);
  await add("Picnic", "2027-05-10", false);
  const page = await open(ann, "about:blank", { timezoneId: "Europe/London" });
  await showEventsAt(page, "2027-05-10T07:30Z");

  await expect(
    page.getByText(/^(Within a week|Coming up|Past|Wedding|Anniversary|Midsummer|Picnic)$/),
  ).toHaveText(["Within a week", "Picnic", "Coming up", "Midsummer", "Anniversary", "Past", "Wedding"]);
  await expect(card(page, "Picnic").getByText(/^Reminder/)).toHaveText(["Reminder today, 09:00"]);
  await expect(card(page, "Anniversary")).toContainText("9 May 2028");
  await expect(card(page, "Wedding")).not.toContainText("Reminder");

  await page.clock.fastForward("01:00:00");
  await expect(card(page, "Picnic")).toContainText("today");
  await expect(card(page, "Picnic")).not.toContainText("Reminder");
});

test("an occasion that several groups hold is one card, which leads to each group's event", async ({
  person,
  open,
}) => {
  const ann = await person("Ann");
  const family = await ann.createGroup("Family");
  for (const name of ["In-laws", "Work"]) {
    const { id: groupId } = await ann.createGroup(name);
    await ann.addEvent({ groupId, title: "Christmas", date: "2020-12-25", type: "holiday", yearly: true });
  }
  const page = await open(ann, `/event?groupId=${family.id}`);
  await control(page, "textbox", "Title").fill("Christmas");
  await expect(control(page, "radio", "Holiday")).toBeChecked();
  await control(page, "textbox", "Date").fill("25 Dec 2019");
  await control(page, "button", "Save event").click();
  await control(page, "tab", "Events").click();
  await expect(card(page, "Christmas")).toContainText("Family, In-laws and Work");
  await card(page, "Christmas").click();
  await control(page, "button", "Work").click();
  await control(page, "textbox", "Title").fill("Secret Santa");
  await control(page, "button", "Save event").click();
  await expect(card(page, "Secret Santa")).toContainText("Work");
  await expect(card(page, "Christmas")).toContainText("Family and In-laws");
});

test("a birthday entered once without a year reaches every group live, as one card", async ({
  person,
  open,
}) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  for (const name of ["Family", "Choir"]) await bo.createGroup(name, [ann]);
  const [page, bosPage] = [await open(ann, "/settings"), await open(bo, "/events")];
  await control(page, "button", /^Birthday/).click();
  await control(page, "textbox", "Birthday").fill("14 March");
  await control(page, "switch", /^Show it in my groups/).click();
  await control(page, "button", "Save").click();
  await expect(control(page, "button", "Birthday, 14 Mar · Shown in your groups")).toBeVisible();

  await expect(card(bosPage, "Ann's birthday")).toContainText("Family and Choir");
  await card(bosPage, "Ann's birthday").click();
  await expect(bosPage.getByText("This birthday comes from Ann's profile.")).toBeVisible();
});

test("the form checks its fields, offers a child's birthday, edits and deletes", async ({ person, open }) => {
  const pat = await person("Pat");
  await pat.createGroup("Family");
  const work = await pat.createGroup("Work");
  const kit = await pat.addChild({ name: "Kit", birthday: "2015-12-09" });
  const page = await open(pat, `/event?groupId=${work.id}`);
  const yearly = control(page, "switch", "Repeats yearly");

  await control(page, "textbox", "Date").fill("2027-02-30");
  await control(page, "button", "Save event").click();
  await expect(page.getByRole("alert")).toHaveText(["Enter a title.", "That day is not in the calendar."]);
  await control(page, "radio", "Holiday").click();
  await expect(yearly).toBeChecked();
  await control(page, "radio", "Other").click();
  await expect(yearly).not.toBeChecked();

  await control(page, "button", /^Person/).click();
  await control(page, "radio", "Kit").click();
  await control(page, "button", "Use birthday").click();
  await expect(control(page, "textbox", "Date")).toHaveValue("9 Dec 2015");
  await expect(control(page, "button", "Use birthday")).toBeHidden();
  await control(page, "button", "Save event").click();
  await card(page, "Kit's birthday").click();
  expect(await eventsOf(pat)).toMatchObject([
    { date: "2015-12-09", type: "birthday", yearly: true, groupId: work.id, personId: kit.id },
  ]);

  await control(page, "button", "Group, Work").click();
  await control(page, "radio", "Family").click();
  await control(page, "button", "Save event").click();
  await expect(card(page, "Kit's birthday")).toContainText("Family");

  await card(page, "Kit's birthday").click();
  await control(page, "button", "Delete event").click();
  await control(page, "button", "Delete").click();
  await expect(page.getByText("No events yet")).toBeVisible();
});

test("the choice of a person says when the group could not be loaded", async ({
  person,
  open,
  expectFailure,
}) => {
  const ann = await person("Ann");
  const page = await open(ann, "/event");
  await expect(page.getByText("Events belong to a group")).toBeVisible();
  expectFailure(502, "/api/groups/");
  await answerUntilRetry(page, "**/api/groups/*", { status: 502 });
  await ann.createGroup("Family");
  await control(page, "button", "Person, Nobody in particular").click();
  await expect(page.getByRole("dialog")).toContainText("This couldn't be loaded");

  await tapRetry(page);
  await expect(control(page, "radio", "Ann")).toBeVisible();
});

test("two people of one name are told apart in the choice of a person", async ({ person, open }) => {
  const [first, second] = [await person("Sam"), await person("Sam")];
  await first.createGroup("Family", [second]);
  const page = await open(first, "/event");
  await control(page, "textbox", "Title").fill("Sam's birthday");
  await control(page, "textbox", "Date").fill("3 Sep 1990");
  await control(page, "button", /^Person/).click();
  await control(page, "radio", "Sam, Second Sam to join").click();
  await control(page, "button", "Save event").click();
  await expect(card(page, "Sam's birthday")).toBeVisible();
  expect(await eventsOf(first)).toMatchObject([{ personId: second.id }]);
});

test("someone else's event arrives live and is read-only", async ({ person, open }) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  const { id: groupId } = await ann.createGroup("Family", [bo]);
  const page = await open(bo, "/events");
  await expect(page.getByText("No events yet")).toBeVisible();
  const christmas: GroupEventInput = {
    groupId,
    title: "Christmas",
    date: "2020-12-25",
    type: "holiday",
    yearly: true,
  };
  const { id } = await ann.addEvent(christmas);

  await card(page, "Christmas").click();
  await expect(page.getByText("Only the person who added this event")).toBeVisible();
  await expect(control(page, "button", "Save event")).toBeHidden();
  await ann.call("DELETE", `/events/${id}`);
  await expect(page.getByText("This event is gone")).toBeVisible();
});

test("without a group, Events and its form lead to making one", async ({ person, open }) => {
  const page = await open(await person("Ann"), "/events");
  await expect(page.getByText("Events belong to a group")).toBeVisible();
  await page.goto("/event");
  await control(page, "button", "Create a group").click();
  await expect(page).toHaveURL("/new-group");
});
