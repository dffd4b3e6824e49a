// What the four trials of every-write.spec.ts do not show.
import type { Page } from "@playwright/test";
import type { OwnerList } from "@shared/api";
import { expect, type Actor } from "../support";
import { test } from "../support/circle";
import { button } from "../support/controls";
import {
  chip,
  failNext,
  holdThenFail,
  loseNextReply,
  quickAdd,
  savedTitles,
  textbox,
  wishRow,
} from "../support/lists";
import { pickPhoto } from "../support/photos";
import { childrenOf, eventsOf, smallPhoto } from "./steps";

/** Holds the requests of one method to an address until the result is called. */
async function hold(page: Page, method: string, url: string): Promise<() => void> {
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() === method) await released;
    await route.fallback();
  });
  return release;
}

async function expectBackOnline(page: Page): Promise<void> {
  await expect(page.getByRole("alert").filter({ hasText: "You're offline." })).toBeVisible();
  await expect(page.getByText("Offline", { exact: true })).toBeHidden();
}

const audienceOf = async (owner: Actor) =>
  (await owner.listOf<OwnerList>(owner)).items.map(({ groupIds }) => groupIds);

test("Private, chosen after a public save that got no answer, is private", async ({
  circle: { ann, bo, group },
  open,
  expectFailure,
}) => {
  const page = await open(ann, "/wish");
  expectFailure("network");
  await textbox(page, "Title").fill("Ring");
  await page.route("**/items", (route) => route.abort(), { times: 1 });
  await button(page, "Save").click();
  await expectBackOnline(page);
  await chip(page, "Private").click();
  await button(page, "Save").click();
  await wishRow(page, "Ring").click();
  expect(await audienceOf(ann)).toEqual([[]]);
  const news = await Promise.all(
    ["/notices", `/groups/${group.id}/activity`].map((path) => bo.call("GET", path)),
  );
  expect(JSON.stringify(news)).not.toContain("Ring");

  await chip(page, "All groups").click();
  await loseNextReply(page, "**/api/items/*");
  await button(page, "Save").click();
  await expectBackOnline(page);
  expect(await audienceOf(ann)).toEqual([null]);
  await chip(page, "Private").click();
  await button(page, "Save").click();
  await expect(wishRow(page, "Ring")).toContainText("Private");
  expect(await audienceOf(ann)).toEqual([[]]);
});

test("the bar's words outlive Reorder, and other words after a lost reply are another wish", async ({
  circle: { ann },
  open,
  expectFailure,
}) => {
  await ann.addWish("Boots");
  await ann.addWish("Mug");
  const page = await open(ann, "/my-list");
  expectFailure(500, "/items");
  const fail = await holdThenFail(page, "**/items");
  await quickAdd(page, "Kite");
  await button(page, "Reorder").click();
  fail();
  await expect(page.getByRole("alert")).toContainText("“Kite” wasn't added.");
  await button(page, "Done").click();
  await expect(textbox(page, "Add a wish")).toHaveValue("Kite");

  expectFailure("network");
  await loseNextReply(page, "**/items");
  await button(page, "Add").click();
  await expect(page.getByRole("alert")).toContainText("“Kite” may not have been added.");
  await expectBackOnline(page);
  await quickAdd(page, "Drum");
  await expect.poll(() => savedTitles(ann)).toEqual(["Boots", "Mug", "Kite", "Drum"]);
});

test("a save that ends late leaves the next form alone, and a half-saved form says so", async ({
  circle: { ann },
  open,
  expectFailure,
}) => {
  const page = await open(ann, "/my-list", { size: "smallPhone" });
  const answer = await hold(page, "POST", "**/items");
  await button(page, "New wish").click();
  await textbox(page, "Title").fill("Kite");
  await button(page, "Save").click();
  await button(page, "Close").click();
  await button(page, "New wish").click();
  await expect(textbox(page, "Title")).toHaveValue("");
  await textbox(page, "Title").fill("Drum");
  answer();
  await expect(page.getByRole("alert")).toContainText("Wish saved");
  await expect(page.getByRole("dialog")).toBeHidden();

  await pickPhoto(page, await smallPhoto());
  await expect(button(page, "Change photo")).toBeVisible();
  expectFailure(500, "/photo");
  await failNext(page, "**/photo");
  await button(page, "Save").click();
  await expect(page.getByText("The wish is saved, but its photo is not.")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Save")).toBeInViewport({ ratio: 1 });
  await button(page, "Close").click();
  await expect(page.getByRole("dialog")).toContainText("The wish is saved, but its photo is not.");
  expect(await savedTitles(ann)).toEqual(["Kite", "Drum"]);
});

test("a form that opens before the refetch starts from what was just saved", async ({
  circle: { ann, group },
  open,
}) => {
  await ann.addEvent({ groupId: group.id, title: "Party", date: "2040-05-01", type: "other", yearly: false });
  const page = await open(ann, "/events");
  await button(page, /^Party/).click();
  await hold(page, "GET", "**/api/events");
  await textbox(page, "Date").fill("2 May 2040");
  await button(page, "Save event").click();
  await button(page, /^Party/).click();
  await expect(textbox(page, "Date")).toHaveValue("2 May 2040");
  await textbox(page, "Title").fill("Picnic");
  await button(page, "Save event").click();
  await expect.poll(() => eventsOf(ann)).toMatchObject([{ title: "Picnic", date: "2040-05-02" }]);
});

test("children who have not loaded yet come along, and a code being replaced cannot be shared", async ({
  circle: { ann },
  open,
}) => {
  await ann.addChild({ name: "Kit", groupIds: [] });
  const page = await open(ann, "/new-group", { prepare: (tab) => hold(tab, "GET", "**/api/children") });
  await textbox(page, "Group name").fill("Club");
  await button(page, "Create group").click();
  await expect.poll(async () => (await childrenOf(ann))[0]!.groupIds).toHaveLength(1);

  const [clubId] = (await childrenOf(ann))[0]!.groupIds;
  await page.goto(`/groups/${clubId}/settings`);
  const answer = await hold(page, "POST", "**/invite-code");
  await button(page, /^Regenerate code/).click();
  await hold(page, "GET", `**/api/groups/${clubId}`);
  await button(page, "Regenerate").click();
  await expect(button(page, /^Regenerate code/)).toHaveAttribute("aria-busy", "true");
  await expect(button(page, /^Share invite code/)).toBeDisabled();
  answer();
  await expect(button(page, /^Share invite code/)).toBeEnabled();
  const { inviteCode } = await ann.call<{ inviteCode: string }>("GET", `/groups/${clubId}`);
  await expect(button(page, /^Share invite code/)).toContainText(inviteCode.slice(0, 4));
});

test("a sheet asks before it discards what was typed", async ({ circle: { ann }, open }) => {
  const page = await open(ann, "/my-list");
  await button(page, /^About me/).click();
  await textbox(page, "Sizes and tastes").fill("Size 38, no lilies");
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await expect(textbox(page, "Sizes and tastes")).toHaveValue("Size 38, no lilies");
  await button(page, "Close").click();
  await button(page, "Discard").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
