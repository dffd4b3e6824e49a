import type { Page } from "@playwright/test";
import { expect, SCREENS, test, type Actor } from "./support";
import { control, signInAs, signOutInSettings } from "./support/controls";
import { claimFirstTime } from "./support/lists";
import { tracesIn } from "./support/traces";

const WAYS_TO_LEAVE: Record<string, (tablet: Page, giver: Actor) => Promise<void>> = {
  "signs out": signOutInSettings,
  "has their session refused": async (tablet, giver) => {
    // A new password, set on another device, ends the tablet's session.
    await giver.call("PUT", "/me/password", {
      currentPassword: giver.password,
      password: "ribbons-and-bows",
    });
    await expect(tablet).toHaveURL("/sign-in");
  },
  "deletes their account": async (tablet) => {
    await control(tablet, "tab", "Settings").click();
    await control(tablet, "button", "Delete account").click();
    await control(tablet, "button", "Delete my account").click();
    await expect(tablet).toHaveURL("/sign-in");
  },
};

const sessionTokenOn = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem("gift-list.account")!).token as string);

for (const [leaves, leave] of Object.entries(WAYS_TO_LEAVE)) {
  test(`a giver claims and ${leaves}, and the owner finds nothing on the tablet`, async ({
    person,
    open,
    allowFailure,
  }) => {
    const [ann, bo, cy] = [await person("Ann"), await person("Bo"), await person("Cyrille")];
    await ann.createGroup("Family", [bo]);
    await cy.createGroup("Chess club", [bo]);
    await ann.addWish("Blue mug");
    await bo.addIdea({ title: "Surprise kite", claim: { anonymous: true, status: "purchased" } }, ann);
    await bo.claim(await cy.addWish("Walnut board"));
    // Requests and the socket may be under way when the session ends.
    allowFailure(401);
    allowFailure("network");

    const tablet = await open(bo, `/lists/${ann.id}`, { size: "tablet" });
    await claimFirstTime(tablet, "Blue mug");
    await control(tablet, "tab", "My claims").click();
    await expect(control(tablet, "button", "Details of Blue mug")).toBeVisible();
    // A full page load leaves an earlier page behind the Back button.
    await tablet.goto("/claims?again");
    const secondTab = await tablet.context().newPage();
    await secondTab.setViewportSize(SCREENS.tablet);
    await secondTab.goto("/claims");
    await expect(secondTab.getByText("Surprise kite")).toBeVisible();

    const secrets = [
      "Surprise kite",
      "Walnut board",
      "Cyrille",
      bo.email,
      await sessionTokenOn(tablet),
      "Blue mug purchased",
      "claimer",
      "claimAnonymously",
    ];
    await expect
      .poll(() => tracesIn(tablet, secrets), "the search finds them while Bo is here")
      .toEqual(secrets);

    await leave(tablet, bo);
    await expect(secondTab).toHaveURL("/sign-in");
    for (const tab of [tablet, secondTab]) await expect.poll(() => tracesIn(tab, secrets)).toEqual([]);

    await signInAs(tablet, ann);
    await control(tablet, "tab", "My claims").click();
    await expect(tablet.getByText("Nothing claimed yet.")).toBeVisible();
    await control(tablet, "tab", "My list").click();
    await expect(tablet.getByText("Blue mug").filter({ visible: true })).toBeVisible();
    await expect(control(secondTab, "tab", "My list")).toBeVisible();

    await tablet.context().setOffline(true);
    await expect(tablet.getByText("Offline", { exact: true })).toBeVisible();
    await expect(tablet.getByText("Blue mug").filter({ visible: true })).toBeVisible();
    for (const tab of [tablet, secondTab]) expect(await tracesIn(tab, secrets)).toEqual([]);

    // Back is tried online: offline, the browser's own error page would pass for a clean one.
    await tablet.context().setOffline(false);
    await tablet.goBack();
    while (tablet.url() !== "about:blank") {
      await expect(control(tablet, "tab", "My list")).toBeVisible();
      expect(await tracesIn(tablet, secrets), `behind Back, at ${tablet.url()}`).toEqual([]);
      await tablet.goBack();
    }
  });
}
