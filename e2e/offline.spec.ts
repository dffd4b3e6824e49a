import type { Page } from "@playwright/test";
import { expect, expectAccessible, test, type Actor } from "./support";
import { control } from "./support/controls";
import { quickAdd, savedTitles, wishRow } from "./support/lists";

const banner = (page: Page) => page.getByRole("status").filter({ hasText: /Offline$/ });

const stored = (page: Page) => page.evaluate(() => Object.values(localStorage).join());

/** Bo has claimed Ann's mug, and nobody has claimed Cy's kite. */
async function shopping(person: (name: string) => Promise<Actor>): Promise<{ ann: Actor; bo: Actor }> {
  const [ann, bo, cy] = await Promise.all([person("Ann"), person("Bo"), person("Cy")]);
  const group = await ann.createGroup("Family", [bo, cy]);
  await bo.claim(await ann.addWish("Blue mug"));
  await Promise.all([ann.addWish("Scarf"), cy.addWish("Kite"), bo.addWish("Boots")]);
  await ann.addEvent({
    groupId: group.id,
    title: "Christmas",
    date: "2020-12-25",
    type: "holiday",
    yearly: true,
  });
  return { ann, bo };
}

/** Waits until what is fetched ahead has come, data and screens alike. */
async function settle(page: Page): Promise<void> {
  // The roster is fetched last, and a screen's script leaves the head once it has loaded.
  await expect.poll(() => stored(page)).toContain('"queryKey":["groups","one"');
  await expect(page.locator("head > script[src]")).toHaveCount(0);
}

for (const size of ["phone", "tablet"] as const)
  test(`on a ${size}, lists, claims and events that were never opened are readable offline`, async ({
    person,
    open,
    allowFailure,
  }) => {
    const { bo } = await shopping(person);
    const page = await open(bo, "/settings", { size });
    await settle(page);
    // A request may set out before the app notices that it is offline.
    allowFailure("network");
    await page.context().setOffline(true);
    await expect(banner(page)).toBeVisible();

    await control(page, "tab", "My claims").click();
    await expect(control(page, "checkbox", "Blue mug purchased")).toBeVisible();
    await control(page, "tab", "Events").click();
    await expect(control(page, "button", /^Christmas\./)).toBeVisible();
    await control(page, "tab", "My list").click();
    await expect(wishRow(page, "Boots")).toBeVisible();
    await control(page, "tab", "Groups").click();
    await control(page, "button", /^Family/).click();
    await control(page, "button", /^Cy/).click();
    await expect(wishRow(page, "Kite")).toBeVisible();
    await expect(banner(page)).toHaveCount(1);
    await expectAccessible(page);
  });

test("writes are refused offline, and the app recovers by itself", async ({ person, open, allowFailure }) => {
  const { ann, bo } = await shopping(person);
  const page = await open(bo, `/lists/${ann.id}`);
  await settle(page);
  // A request may set out before the app notices that it is offline.
  allowFailure("network");
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();

  const purchased = control(page, "checkbox", "Blue mug purchased");
  await purchased.click();
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(purchased).not.toBeChecked();

  await ann.addWish("Atlas");
  await page.context().setOffline(false);
  await expect(wishRow(page, "Atlas")).toBeVisible();
  await expect(banner(page)).toBeHidden();
  expect((await bo.listOf(ann)).items[0]?.claim?.status).toBe("claimed");
  await purchased.click();
  await expect.poll(async () => (await bo.listOf(ann)).items[0]?.claim?.status).toBe("purchased");
});

test("deleting a child is refused offline before it is asked about", async ({
  person,
  open,
  allowFailure,
}) => {
  const pat = await person("Pat");
  await pat.addChild("Kit");
  await pat.createGroup("Family");
  const page = await open(pat, "/children");
  await settle(page);
  // A request may set out before the app notices that it is offline.
  allowFailure("network");
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();

  await control(page, "button", "Delete Kit").click();
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a server that cannot be reached counts as offline, and one with a full disk does not", async ({
  person,
  open,
  expectFailure,
}) => {
  const { bo } = await shopping(person);
  const page = await open(bo, "/my-list");
  await settle(page);
  expectFailure("network");
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(wishRow(page, "Boots")).toBeVisible();

  expectFailure(503, "/api/health");
  const json = { ok: false, mail: false, problems: ["storage"] };
  await page.route("**/api/health", (route) => route.fulfill({ status: 503, json }));
  await page.waitForResponse("**/api/health");
  await page.unroute("**/api/**");
  await expect(banner(page)).toBeHidden();
  await quickAdd(page, "Atlas");
  await expect.poll(() => savedTitles(bo)).toEqual(["Boots", "Atlas"]);
});

test("behind a proxy that answers 502 the app is offline, and it recovers by itself", async ({
  person,
  open,
  expectFailure,
}) => {
  const { bo } = await shopping(person);
  const page = await open(bo, "/my-list");
  await settle(page);
  expectFailure(502);
  await page.route("**/api/**", (route) => route.fulfill({ status: 502, body: "Bad Gateway" }));
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(wishRow(page, "Boots")).toBeVisible();
  await expect(page.getByText("This may be out of date.")).toBeHidden();

  await page.unroute("**/api/**");
  await expect(banner(page)).toBeHidden();
});

test("lists that are not on screen follow claims and removals, and an empty one is kept too", async ({
  person,
  open,
  allowFailure,
}) => {
  const [ann, bo, cy, di] = await Promise.all(["Ann", "Bo", "Cy", "Di"].map(person));
  const group = await ann.createGroup("Family", [bo, cy, di]);
  const scarf = await ann.addWish("Scarf");
  await bo.claim(await cy.addWish("Kite"));
  const page = await open(bo, "/settings");
  await settle(page);
  expect(await stored(page)).toContain(`["lists","${cy.id}"`);

  await di.claim(scarf);
  await expect.poll(() => stored(page)).toContain(`"claimer":{"id":"${di.id}"`);
  await ann.call("DELETE", `/groups/${group.id}/members/${cy.id}`);
  await expect.poll(() => stored(page)).not.toContain(`["lists","${cy.id}"`);

  allowFailure("network");
  await page.context().setOffline(true);
  await control(page, "tab", "Groups").click();
  await control(page, "button", /^Family/).click();
  await control(page, "button", /^Di/).click();
  await expect(page.getByText("Di hasn't added anything.")).toBeVisible();
});
