// `open` takes the ready page away, so these tests use Playwright's own page.
import type { Page } from "@playwright/test";
import { expect, type Actor } from "./support";
import { test } from "./support/circle";
import { button, control } from "./support/controls";
import { openWithoutApp, readyPage, storeAccount } from "./support/ready-page";

const keptFor =
  (page: Page, { id }: Actor) =>
  () =>
    page.evaluate((key) => localStorage.getItem(key) ?? "", `gift-list/${id}/screens`);

/** A first visit, until its copy holds `words`. */
async function visit(page: Page, person: Actor, path: string, words: string): Promise<void> {
  await page.goto("/manifest.webmanifest");
  await storeAccount(page, person);
  await page.evaluate(
    (key) => localStorage.setItem(key, JSON.stringify({ claimAnonymously: false })),
    `gift-list/${person.id}/preferences`,
  );
  await page.goto(path);
  await expect.poll(keptFor(page, person)).toContain(words);
}

test("a return shows the last screen before the app has run, keeps a tap on it, and shows it to nobody else", async ({
  circle: { ann, bo },
  page,
}) => {
  const title = "<img src=x> Socks";
  const [first, second] = [await ann.addWish(title), await ann.addWish(title)];
  for (const wish of [first, second]) await bo.claim(wish);
  const path = `/lists/${ann.id}`;
  const kept = keptFor(page, bo);

  await visit(page, bo, path, "Socks");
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

test("a wish that is typed into the copy is added", async ({ page, person }) => {
  const ann = await person("Ann");
  await visit(page, ann, "/my-list", "Add a wish");
  const letAppRun = await openWithoutApp(page, "/my-list");
  await control(page, "textbox", "Add a wish").fill("Atlas");
  await page.keyboard.press("Enter");
  await letAppRun();
  await expect.poll(async () => (await ann.listOf(ann)).items).toMatchObject([{ title: "Atlas" }]);
  await expect(control(page, "textbox", "Add a wish")).toHaveValue("");
});

test("a claim on the copy follows the switch that was tapped before it", async ({
  circle: { ann, bo, annsList },
  page,
}) => {
  await ann.addWish("Atlas");
  await visit(page, bo, annsList, "Claim Atlas");
  const letAppRun = await openWithoutApp(page, annsList);
  await control(page, "switch", "Claim anonymously").click();
  await button(page, "Claim Atlas").click();
  await letAppRun();
  await expect.poll(async () => (await bo.listOf(ann)).items).toMatchObject([{ claim: { anonymous: true } }]);
});

test("a tick on the copy never goes to another gift of the same title", async ({
  circle: { ann, bo, cy },
  page,
}) => {
  await bo.claim(await ann.addWish("Atlas"));
  for (const owner of [ann, cy]) await bo.claim(await owner.addWish("Socks"), { purchased: true });
  await bo.claim(await cy.addWish("Kite"));
  await visit(page, bo, "/claims", "Kite");
  // Ann's gifts keep their place for this visit, and go beneath Cy's at the next.
  await control(page, "checkbox", "Atlas purchased").click();
  await expect.poll(keptFor(page, bo)).toContain("3 of 4 purchased");

  const letAppRun = await openWithoutApp(page, "/claims");
  await control(page, "checkbox", "Socks purchased").first().click();
  await control(page, "checkbox", "Kite purchased").click();
  await letAppRun();
  await expect
    .poll(async () => (await bo.listOf(cy)).items.map(({ claim }) => claim?.status))
    .toEqual(["purchased", "purchased"]);
});

test("the copy goes when a download fails, or Back leads to another address", async ({
  page,
  person,
  expectFailure,
}) => {
  const ann = await person("Ann");
  await visit(page, ann, "/claims", "Nothing claimed yet");
  await control(page, "tab", "My list").click();
  await expect.poll(keptFor(page, ann)).toContain("Add a wish");

  const letAppRun = await openWithoutApp(page, "/my-list");
  await expect(readyPage(page)).toHaveCount(1);
  await page.evaluate(() => history.back());
  await expect(readyPage(page)).toHaveCount(0);
  await letAppRun();
  await expect.poll(keptFor(page, ann)).toMatch(/^(?!.*Add a wish).*Nothing claimed yet/s);

  expectFailure(404);
  for (const script of ["index", "signedInScreens"]) {
    await page.unrouteAll();
    await page.route(`**/_expo/**/${script}-*.js`, (route) =>
      route.fulfill({ status: 404, contentType: "text/javascript" }),
    );
    await page.goto("/claims");
    await expect(page.getByText("couldn't be loaded")).toBeVisible();
    await expect(readyPage(page)).toHaveCount(0);
  }
});
