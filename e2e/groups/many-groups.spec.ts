import type { NoticePage } from "@shared/api";
import { calendarDate } from "@shared/occurrences";
import { expect, expectAccessible, test, type Actor } from "../support";
import { button, control } from "../support/controls";
import { addWishes, chip, savedTitles } from "../support/lists";
import { card, dialog, heading, shown } from "./steps";

const inDays = (days: number): string => calendarDate(new Date(Date.now() + days * 86_400_000));
const numbered = (stem: string, length: number): string[] =>
  Array.from({ length }, (_, index) => `${stem} ${index + 1}`);

test("one person in four groups has little more to do or to read than in one", async ({ person, open }) => {
  const [maya, mum, aunt, colleague, friend] = [
    await person("Maya"),
    await person("Mum"),
    await person("Sam"),
    await person("Sam"),
    await person("Fay"),
  ] as const;
  const family = await mum.createGroup("Family", [maya]);
  const inLaws = await aunt.createGroup("In-laws", [mum, maya]);
  await friend.createGroup("Friends", [maya]);
  const office = await colleague.createGroup("Office", [await person("Wes")]);
  await colleague.call("PATCH", `/groups/${office.id}`, { description: "Up to £20, bring it on the 17th" });
  await addWishes(maya, ["Mug", "Pyjamas", "Perfume"]);
  const titlesSeenBy = async (viewer: Actor) => (await viewer.listOf(maya)).items.map(({ title }) => title);

  const page = await open(maya, office.inviteUrl!);
  await test.step("the office sees only what she picks", async () => {
    await expect(shown(page, "You've been invited to “Office”.")).toBeVisible();
    await chip(page, "Only those I pick").click();
    await button(page, "Join group").click();
    await expect(shown(page, "Up to £20, bring it on the 17th")).toBeVisible();
    expect(await titlesSeenBy(colleague)).toEqual([]);

    await button(page, "Pick some").click();
    await button(page, "Pick wishes").click();
    await control(page, "checkbox", "Mug").click();
    await expectAccessible(page);
    await button(page, "Save").click();
    await expect(shown(page, "1 of 3 wishes")).toBeVisible();
    await expect(shown(page, "Pyjamas")).toHaveCount(0);
    expect(await titlesSeenBy(colleague)).toEqual(["Mug"]);
    await button(page, "Back").click();
  });

  await test.step("one gift is the whole job there", async () => {
    await maya.claim(await colleague.addWish("Pen"));
    await expect(shown(page, /[Gg]ifts chosen for 1 of 2 people/)).toBeVisible();
    await button(page, "More options").click();
    await button(page, /^Whom I give to/).click();
    await chip(page, "Only some").click();
    await control(page, "checkbox", "Sam").click();
    await button(page, "Save").click();
    await expect(shown(page, /^Gift chosen$|: gift chosen$/)).toBeVisible();
    await button(page, "Back").click();
  });

  await test.step("90 wishes leave one unread notice for each person who added some", async () => {
    await Promise.all([
      addWishes(mum, numbered("Book", 30)),
      addWishes(aunt, numbered("Plant", 25)),
      addWishes(friend, numbered("Record", 20)),
      addWishes(colleague, numbered("Snack", 11)),
    ]);
    const { notices, unreadCount } = await maya.call<NoticePage>("GET", "/notices");
    expect(notices.map(({ message }) => message).sort()).toEqual([
      "Fay added 20 wishes.",
      "Mum added 30 wishes.",
      "Sam added 12 wishes.",
      "Sam added 25 wishes.",
    ]);
    expect(unreadCount).toBe(4);
    await expect(button(page, /^Notices, 4 /)).toBeVisible();
  });

  await test.step("home says whose occasion is next, and tells the two Sams apart", async () => {
    const party = { title: "Party", type: "holiday", yearly: false } as const;
    await colleague.addEvent({ ...party, groupId: office.id, date: inDays(10) });
    await aunt.addEvent({ ...party, groupId: inLaws.id, date: inDays(20) });
    await mum.addEvent({ ...party, groupId: family.id, date: inDays(5), personId: mum.id });
    await expect(heading(page, "Whose occasion is next")).toBeVisible();
    const people = control(page, "group", "People");
    const faces = [
      card(people, "Mum"),
      button(people, /^Sam,.*Office$/),
      button(people, /^Sam,.*In-laws$/),
      card(people, "Fay"),
    ];
    await expect(async () => {
      const lefts = await Promise.all(faces.map(async (face) => (await face.boundingBox())!.x));
      expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
    }).toPass();
    await expectAccessible(page);
  });

  await test.step("two wishes are kept for her own family at once", async () => {
    await control(page, "tab", "My list").click();
    await button(page, "Who sees").click();
    for (const title of ["Pyjamas", "Perfume"]) await control(page, "checkbox", title).click();
    await button(page, "Choose who sees 2").click();
    await chip(page, "Chosen groups").click();
    await control(page, "checkbox", "Family").click();
    await button(dialog(page, "For 2 wishes"), "Save").click();
    await expect(shown(page, "1 group only")).toHaveCount(2);
    expect(await titlesSeenBy(mum)).toEqual(await savedTitles(maya));
    expect(await titlesSeenBy(friend)).toEqual(["Mug"]);

    await button(page, "What each group sees").click();
    await button(page, /^Friends,/).click();
    await expect(shown(page, "1 of 3 wishes")).toBeVisible();
  });
});
