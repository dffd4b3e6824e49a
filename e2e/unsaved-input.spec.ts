import { expect } from "./support";
import { test } from "./support/circle";
import { button, control } from "./support/controls";
import { chip, textbox } from "./support/lists";

test("sheets and screens ask before they drop what was typed or ticked", async ({
  circle: { ann, bo, group },
  open,
}) => {
  await bo.claim(await ann.addWish("Bike"));
  const page = await open(bo, `/groups/${group.id}/give-to`);
  async function expectQuestion(leave: () => Promise<void>, expectKept: () => Promise<void>) {
    await leave();
    await button(page, "Keep editing").click();
    await expectKept();
    await leave();
    await button(page, "Discard").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  const tap = (name: string) => () => button(page, name).click();
  // `page.goBack` would wait for a navigation that is held.
  async function pressBrowserBack() {
    const browser = await page.context().newCDPSession(page);
    const { entries, currentIndex } = await browser.send("Page.getNavigationHistory");
    await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1]!.id });
  }

  await test.step("ticks", async () => {
    const tick = control(page, "checkbox", /^Ann/);
    await chip(page, "Only some").click();
    await tick.click();
    await expectQuestion(tap("Back"), () => expect(tick).toBeChecked());
  });

  await test.step("a form inside a sheet", async () => {
    const paid = textbox(page, "What you paid");
    await control(page, "tab", "My claims").click();
    await button(page, /^Details of Bike/).click();
    await button(page, "What you paid").click();
    await paid.fill("120");
    await expectQuestion(tap("Close"), () => expect(paid).toHaveValue("120"));
  });

  await test.step("a note that is too long to save", async () => {
    const note = textbox(page, "Note for other givers");
    await button(page, /^Details of Bike/).click();
    await button(page, /^Give together/).click();
    await note.fill("blue ".repeat(50));
    await expectQuestion(tap("Open their list"), () => expect(note).toHaveValue(/^blue/));
  });

  await test.step("the preview of a pasted list", async () => {
    await control(page, "tab", "My list").click();
    await textbox(page, "Add a wish").fill("Socks\nTea\nMap");
    await expect(button(page, "Add 3 wishes")).toBeVisible();
    await expectQuestion(pressBrowserBack, () => expect(button(page, "Add 3 wishes")).toBeVisible());
    await expect(page).toHaveURL("/my-list");
  });
});
