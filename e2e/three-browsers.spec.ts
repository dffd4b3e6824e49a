import type { Page } from "@playwright/test";
import { expect, expectAccessible } from "./support";
import { test } from "./support/circle";
import { button } from "./support/controls";
import { chip, claimFirstTime, quickAdd, textbox, wishRow } from "./support/lists";
import { pickPhoto, sidewaysPhoto } from "./support/photos";
import { showAfresh } from "./support/tabs";

const tab = (page: Page, name: string) => page.getByRole("tab", { name });
const personRow = (page: Page, name: string) => wishRow(page, name).first();
const claimRow = (page: Page, title: string) => wishRow(page, `Details of ${title}`);

/** Every API call and socket message of a page from its next load on. The socket's heartbeat is left out. */
function recordTraffic(page: Page): string[] {
  const traffic: string[] = [];
  page.on("request", (request) => request.url().includes("/api/") && traffic.push(request.url()));
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => payload !== "2" && traffic.push(String(payload))),
  );
  return traffic;
}

async function addIdea(page: Page, title: string, kind: RegExp): Promise<void> {
  await button(page, "Add idea").click();
  await expect(page.getByText(/^Ann never sees this/)).toBeVisible();
  await textbox(page, "Title").fill(title);
  await page.getByRole("radio", { name: kind }).click();
  await button(page, "Save").click();
}

test("an owner and two givers, all at once, from the first wish to after the occasion", async ({
  circle,
  open,
  server,
  expectFailure,
}) => {
  test.slow();
  const { group, annsList } = circle;
  const ann = await open(circle.ann, "about:blank");
  const annsTraffic = recordTraffic(ann);
  await ann.goto("/my-list");
  const bo = await open(circle.bo, `/groups/${group.id}`, { size: "tablet" });
  const cy = await open(circle.cy, "/");
  const shop = `${server.url}/api/health`;

  await test.step("new wishes reach the givers live", async () => {
    await personRow(bo, "Ann").click();
    await personRow(cy, "Ann").click();
    await expect(cy.getByText("Ann hasn't added anything.")).toBeVisible();
    for (const text of [`Blue mug ${shop}`, "Boots 38", "Atlas", "Candle"]) await quickAdd(ann, text);
    await wishRow(ann, "Blue mug").click();
    await textbox(ann, "Price").fill("£12");
    await textbox(ann, "Note").fill("The large one");
    await pickPhoto(ann, await sidewaysPhoto());
    await expect(button(ann, "Change photo")).toBeVisible();
    await button(ann, "Save").click();
    for (const page of [ann, bo, cy]) {
      await expect(wishRow(page, "Candle")).toBeVisible();
      await expect(wishRow(page, "Blue mug")).toContainText(`£12 · ${new URL(shop).hostname}The large one`);
      await expect(wishRow(page, "Blue mug").locator("img")).toBeVisible();
    }
    await expect(ann.getByRole("alert")).toBeHidden();
  });

  const annsScreen = await ann.locator("body").innerHTML();
  const annsLabel = (await wishRow(ann, "Blue mug").getAttribute("aria-label"))!;
  const annsTrafficBefore = [...annsTraffic];
  const secretStep = (title: string, steps: () => Promise<void>) =>
    test.step(title, async () => {
      await steps();
      expect(await ann.locator("body").innerHTML()).toBe(annsScreen);
      expect(annsTraffic).toEqual(annsTrafficBefore);
    });

  await secretStep("Bo looks at the shop, comes back and claims by name", async () => {
    await wishRow(bo, "Blue mug").click();
    await expect(bo.getByRole("img", { name: "Photo of Blue mug" })).toBeVisible();
    await expectAccessible(bo);
    const shopTab = bo.context().waitForEvent("page");
    await wishRow(bo, "Open link").click();
    await expect(await shopTab).toHaveURL(shop);
    await (await shopTab).close();
    await expect(button(bo, "Claim")).toBeInViewport();
    await expect(button(cy, "Claim Blue mug")).toBeVisible();

    await button(bo, "Claim").click();
    await expect(bo.getByRole("dialog").last()).toContainText(
      "Ann won't see your claim. Other givers will, in any group.",
    );
    await expectAccessible(bo);
    await button(bo, "Claim with my name").click();
    await expect(wishRow(bo, "Blue mug")).toContainText("Claimed by you");
    await expect(bo.getByText("Gifts chosen for 1 of 2 people").filter({ visible: true })).toBeVisible();
    await expect(personRow(bo, "Ann")).toHaveAccessibleName(/4 wishes, 3 available, 1 gift from you/);
    await expect(personRow(bo, "Bo (you)")).not.toHaveAccessibleName(/available|gift/);
  });

  await secretStep("acceptance check 1: a claim is hidden from the owner", async () => {
    // Her own tab, and the address that givers use, also with a filter added.
    const owner = await open(circle.ann, "about:blank");
    for (const path of ["/my-list", annsList, `${annsList}?view=giver&filter=claimed`]) {
      await showAfresh(owner, circle.ann, path);
      await expect(wishRow(owner, "Blue mug")).toHaveAccessibleName(annsLabel);
      expect(await owner.getByRole("main").ariaSnapshot()).not.toMatch(/claim|available|purchased|\bBo\b/i);
    }
  });

  await secretStep("acceptance check 2: a named claim is visible to others", async () => {
    await expect(wishRow(cy, "Blue mug").getByText("Claimed by Bo", { exact: true })).toBeVisible();
    await expect(button(cy, "Claim Blue mug")).toBeHidden();
    await expectAccessible(cy);
  });

  await secretStep("the next claim is one tap, with Undo", async () => {
    await bo.getByRole("switch", { name: "Claim anonymously" }).click();
    await button(bo, "Claim Atlas").click();
    await expect(wishRow(cy, "Atlas")).toHaveAccessibleName("Atlas, Claimed anonymously");
    await expect(bo.getByRole("alert")).toContainText("You claimed “Atlas” anonymously");
    await button(bo, "Undo").click();
    await expect(button(cy, "Claim Atlas")).toBeVisible();
  });

  await secretStep("acceptance check 3: an anonymous claim shows no name", async () => {
    await button(bo, "Claim Boots 38").click();
    await expect(wishRow(cy, "Boots 38").getByText("Claimed", { exact: true })).toBeVisible();
    await expect(wishRow(cy, "Boots 38")).toHaveAccessibleName("Boots 38, Claimed anonymously");
    await wishRow(cy, "Boots 38").click();
    await expect(cy.getByRole("dialog").getByRole("img", { name: "Claimed anonymously" })).toBeVisible();
    await expect(cy.getByText(/\bBo\b/).filter({ visible: true }), "only on the mug").toHaveCount(1);
    await button(cy, "Close").click();
  });

  await secretStep("a claim's name can be switched on", async () => {
    await wishRow(bo, "Boots 38").click();
    await bo.getByRole("switch", { name: /^Anonymous/ }).click();
    await expect(wishRow(cy, "Boots 38")).toContainText("Claimed by Bo");
    await button(bo, "Close").click();
  });

  await secretStep("Bo loses a race, and sees who won", async () => {
    await bo.route(
      "**/claim",
      async (route) => {
        await claimFirstTime(cy, "Candle");
        await expect(wishRow(cy, "Candle")).toContainText("Claimed by you");
        await route.continue();
      },
      { times: 1 },
    );
    expectFailure(409, "/claim");
    await button(bo, "Claim Candle").click();
    await expect(bo.getByRole("alert")).toHaveText(/^“.+”: Already claimed$/);
    await expect(wishRow(bo, "Candle")).toContainText("Claimed by Cy");
  });

  await secretStep("ideas are suggested, claimed, or already bought", async () => {
    await addIdea(cy, "Bird feeder", /^A suggestion/);
    await addIdea(cy, "Head torch", /^I already bought this/);
    await expect(wishRow(bo, "Head torch")).toHaveAccessibleName(
      "Head torch, idea, Claimed by Cy, purchased",
    );
    await button(bo, "Claim Bird feeder").click();
    await expect(wishRow(cy, "Bird feeder")).toHaveAccessibleName(/Claimed anonymously/);
    await wishRow(bo, "Bird feeder").click();
    await expect(button(bo, "Edit idea")).toBeVisible();
    await button(bo, "Unclaim").click();
    await expect(button(cy, "Claim Bird feeder")).toBeVisible();
    await button(bo, "Close").click();

    await wishRow(cy, "Head torch").click();
    await button(cy, "Mark as given").click();
    await expect(wishRow(bo, "Head torch")).toBeHidden();
  });

  await secretStep("the chips narrow the list, and My claims is the shopping list", async () => {
    await chip(bo, "Available").click();
    await expect(wishRow(bo, "Candle")).toBeHidden();
    await chip(bo, "Mine").click();
    await expect(wishRow(bo, "Atlas")).toBeHidden();
    await expect(wishRow(bo, "Boots 38")).toBeVisible();

    await tab(bo, "My claims").click();
    await expect(bo.getByText("2 still to buy")).toBeVisible();
    await bo.getByRole("checkbox", { name: "Blue mug purchased" }).click();
    await expect(wishRow(cy, "Blue mug")).toContainText("Purchased");
    await chip(bo, "Purchased").click();
    await expect(claimRow(bo, "Boots 38")).toBeHidden();
    await chip(bo, "Claimed").click();
    await expect(claimRow(bo, "Blue mug")).toBeHidden();
  });

  await test.step("a claimer is told of a change and of a removal", async () => {
    await wishRow(ann, "Boots 38").click();
    await textbox(ann, "Title").fill("Boots 40");
    await button(ann, "Save").click();
    await expect(claimRow(bo, "Boots 40")).toContainText("Changed");

    await wishRow(ann, "Candle").click();
    await button(ann, "Delete").click();
    await button(ann, "Delete wish").click();
    await expect(wishRow(cy, "Candle")).toBeHidden();
    await expect(cy).toHaveURL(`/?person=${circle.ann.id}`);
    await button(cy, "Back").click();
    await cy.getByRole("button", { name: /^Notices, \d+ unread/ }).click();
    await expect(cy.getByText("An item you claimed was removed.").first()).toBeVisible();
  });

  await test.step("a claim is released when its wish is made private, and the claimer is told", async () => {
    await circle.cy.claim((await circle.cy.listOf(circle.ann)).items.find(({ title }) => title === "Atlas")!);
    await wishRow(ann, "Atlas").click();
    await chip(ann, "Private").click();
    await button(ann, "Save").click();
    await expect(cy.getByRole("button", { name: /released.* Atlas, for Ann/ })).toBeVisible();
    await tab(cy, "My claims").click();
    await chip(cy, "Claimed").click();
    await expect(cy.getByText("All bought")).toBeVisible();
  });

  await test.step("after the occasion, received wishes leave the list and can come back", async () => {
    await button(ann, "Mark received").click();
    await button(ann, "Select all").click();
    await button(ann, "Mark 3 as received").click();
    await expect(ann.getByText("Add your first wish.")).toBeVisible();
    await expect(claimRow(bo, "Boots 40")).toBeHidden();
    await chip(bo, "All").click();
    await expect(claimRow(bo, "Boots 40")).toContainText("No longer needed");
    await chip(bo, "Given").click();
    await expect(claimRow(bo, "Blue mug")).toBeVisible();

    await button(ann, "Received wishes").click();
    await button(ann, "Put back Blue mug").click();
    await button(ann, /^Restore/).click();
    await expect(claimRow(bo, "Blue mug")).toBeHidden();
    await expect(ann.getByText(/Bird feeder|Head torch|Claimed|\b(Bo|Cy)\b/)).toHaveCount(0);
  });
});
