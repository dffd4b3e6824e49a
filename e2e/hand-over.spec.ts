import type { Page } from "@playwright/test";
import { expect, type Actor } from "./support";
import { test } from "./support/circle";
import { button, control, signInAs } from "./support/controls";
import { childsGreeting, handOver, PIN, pinField } from "./support/hand-over";
import { quickAdd, textbox, wishRow } from "./support/lists";
import { pickPhoto } from "./support/photos";
import { tracesIn } from "./support/traces";
import { smallPhoto } from "./writes/steps";

test.use({ serviceWorkers: "allow" });

/** As the stored cache spells it. The bare word is also in the app's own code, which the device keeps. */
const CLAIM_FIELD = String.raw`\"claimer\"`;

async function enterPin(page: Page, pin: string): Promise<void> {
  await pinField(page).fill(pin);
  await button(page, "Take back").click();
}

const titlesOn = async (parent: Actor, child: { id: string }) =>
  (await parent.listOf(child)).items.map(({ title }) => title);

test("a child tries every way out of a handed-over phone, and finds only their wishes", async ({
  circle: { ann, bo, group },
  open,
  allowFailure,
  expectFailure,
}) => {
  const kit = await ann.addChild("Kit");
  await ann.claim(await ann.addWish("Red kite", kit), { purchased: true });
  const bike = await ann.addWish({ title: "Secret bike", groupIds: [] }, kit);
  await bo.addIdea("Puppet theatre", kit);
  await ann.claim(await bo.addWish("Walnut board"));
  // The parent's requests may be under way at the hand-over, and the child's on going offline.
  allowFailure(403);
  allowFailure("network");

  const phone = await open(ann, "/claims");
  await expect(phone.getByText("Walnut board")).toBeVisible();
  await phone.evaluate(() => navigator.serviceWorker.ready);
  // A full page load leaves an earlier page behind the Back button.
  await phone.goto(`/my-list?child=${kit.id}`);
  const otherTab = await phone.context().newPage();
  await otherTab.goto(`/wish?ownerId=${kit.id}&itemId=${bike.id}`);
  await textbox(otherTab, "Note").fill("Hidden in the shed");

  const secrets = [
    "Secret bike",
    "Puppet theatre",
    "Walnut board",
    "Red kite purchased",
    CLAIM_FIELD,
    ann.email,
  ];
  await expect.poll(() => tracesIn(phone, secrets), "the search finds them for Ann").toEqual(secrets);
  async function expectOnlyWishes(page: Page, way: string): Promise<void> {
    await expect(childsGreeting(page), way).toBeVisible();
    await expect(wishRow(page, "Red kite"), way).toHaveAccessibleName("Red kite");
    await expect(page.getByRole("tab"), way).toHaveCount(0);
    await expect.poll(() => tracesIn(page, [...secrets, "Hidden in the shed"]), way).toEqual([]);
  }

  await button(phone, "Hand the phone to Kit").click();
  await handOver(phone);
  await expectOnlyWishes(phone, "at once");
  await expect(phone, "the history keeps titles").toHaveTitle("My list · Gift List");
  await expectOnlyWishes(otherTab, "another tab, with a form half filled");
  await otherTab.close();

  for (let steps = 0; steps < 2; steps++) {
    await phone.goBack();
    await expectOnlyWishes(phone, "Back");
  }
  await phone.reload();
  await expectOnlyWishes(phone, "a reload");
  for (const address of ["/claims", `/lists/${kit.id}`, `/groups/${group.id}`, "/sign-in/link#a-token"]) {
    await phone.goto(address);
    await expectOnlyWishes(phone, address);
  }
  await phone.goto(`/wish?ownerId=${kit.id}&itemId=${bike.id}`);
  await expect(phone.getByText("This is no longer on the list")).toBeVisible();
  await button(phone, "Close").click();
  await expectOnlyWishes(phone, "a private wish's address");

  await expect.poll(() => phone.evaluate(() => Object.values(localStorage).join())).toContain("Red kite");
  const restarted = await phone.context().newPage();
  await phone.close();
  await restarted.context().setOffline(true);
  await restarted.goto("/claims");
  await expectOnlyWishes(restarted, "a restart while offline");
  await restarted.context().setOffline(false);

  await restarted.evaluate((userId) => {
    const { token } = JSON.parse(localStorage.getItem("gift-list.account")!);
    localStorage.setItem("gift-list.account", JSON.stringify({ userId, token }));
  }, ann.id);
  await restarted.goto("/claims");
  await expectOnlyWishes(restarted, "editing the stored account");

  expectFailure(401, "/auth/take-back");
  await button(restarted, "Take the phone back").click();
  await enterPin(restarted, "1234");
  await expect(restarted.getByText("That is not the PIN. 4 tries left.")).toBeVisible();
  await enterPin(restarted, PIN);
  await control(restarted, "tab", "My claims").click();
  await expect(control(restarted, "checkbox", "Red kite purchased")).toBeChecked();
});

test("a child adds, edits, pictures, reorders and deletes wishes, and a forgotten PIN costs a sign-in", async ({
  circle: { ann },
  open,
  allowFailure,
}) => {
  const kit = await ann.addChild("Kit");
  await ann.addWish("Crayons", kit);
  // The parent's requests may be under way at the hand-over, and the child's at the sign-out.
  allowFailure(403);
  allowFailure(401);
  const phone = await open(ann, `/hand-over?childId=${kit.id}`);
  await handOver(phone);

  await quickAdd(phone, "Kite");
  await wishRow(phone, "Kite").click();
  await expect(button(phone, "Mark as received")).toHaveCount(0);
  await textbox(phone, "Title").fill("Drone");
  await pickPhoto(phone, await smallPhoto());
  await expect(button(phone, "Remove photo")).toBeVisible();
  await button(phone, "Save").click();
  await expect(wishRow(phone, "Drone").locator("img")).toBeVisible();

  await button(phone, "Put favourites first").click();
  await button(phone, "Move Drone up").click();
  await expect.poll(() => titlesOn(ann, kit)).toEqual(["Drone", "Crayons"]);
  await button(phone, "Done").click();
  await wishRow(phone, "Crayons").click();
  await button(phone, "Delete").click();
  await button(phone, "Delete wish").click();
  await expect.poll(() => titlesOn(ann, kit)).toEqual(["Drone"]);

  await button(phone, "Take the phone back").click();
  await button(phone, "Forgot the PIN?").click();
  await button(phone, "Sign out").click();
  await signInAs(phone, ann);
});
