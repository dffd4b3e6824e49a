// `open` takes the ready page away, so this test uses Playwright's own page.
import { expect } from "./support";
import { test } from "./support/circle";
import { button, control } from "./support/controls";
import { openWithoutApp, readyPage, storeAccount } from "./support/ready-page";

test("a return shows the last screen before the app has run, keeps a tap on it, and shows it to nobody else", async ({
  circle: { ann, bo },
  page,
}) => {
  const title = "<img src=x> Socks";
  const [first, second] = [await ann.addWish(title), await ann.addWish(title)];
  for (const wish of [first, second]) await bo.claim(wish);
  const path = `/lists/${ann.id}`;
  const kept = () => page.evaluate((key) => localStorage.getItem(key) ?? "", `gift-list/${bo.id}/screens`);

  await page.goto("/manifest.webmanifest");
  await storeAccount(page, bo);
  await page.goto(path);
  await expect.poll(kept).toContain("Socks");
  const secondCheck = control(page, "checkbox", `${title} purchased`).nth(1);
  const place = await secondCheck.boundingBox();

  const letAppRun = await openWithoutApp(page, path);
  await expect(readyPage(page).getByText(title)).toHaveCount(2);
  await expect.poll(() => secondCheck.boundingBox()).toEqual(place);
  await secondCheck.click();
  await letAppRun();
  await expect(secondCheck).toBeChecked();
  await expect
    .poll(async () => (await bo.listOf(ann)).items)
    .toMatchObject([{ claim: { status: "claimed" } }, { claim: { status: "purchased" } }]);

  await test.step("a change drops the copies of other screens", async () => {
    await expect.poll(kept).toContain("Purchased");
    await page.getByRole("tab", { name: "Settings" }).click();
    await ann.addWish("Atlas");
    await expect.poll(kept).not.toContain("Socks");
    await page.goBack();
    await expect(button(page, "Claim Atlas")).toBeVisible();
    await expect.poll(kept).toContain("Atlas");
  });

  await storeAccount(page, ann);
  const letAnnsAppRun = await openWithoutApp(page, path);
  await expect(readyPage(page)).toHaveCount(0);
  await letAnnsAppRun();
  await expect.poll(kept).toBe("");
});
