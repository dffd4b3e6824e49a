import type { Locator, Page } from "@playwright/test";
import { expect } from "./support";
import { test } from "./support/circle";
import { button, control } from "./support/controls";
import { addWishes, claimFirstTime, wishRow } from "./support/lists";

async function centreOf(target: Locator): Promise<[number, number]> {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

/** Stops the page's timers, so that "at once" holds on a busy machine too. */
async function stopClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
}

/** Taps, lets the screen change, and taps the same place again a quarter of a second later. */
async function doubleTap(page: Page, target: Locator, changed: Locator): Promise<void> {
  const [x, y] = await centreOf(target);
  await stopClock(page);
  await page.touchscreen.tap(x, y);
  await expect
    .poll(async () => {
      await page.clock.runFor(1);
      return changed.isVisible();
    })
    .toBe(true);
  await page.clock.runFor(250);
  await page.touchscreen.tap(x + 6, y - 6);
  await page.clock.resume();
}

test("the second half of a double tap does nothing to the control that took the first one's place", async ({
  circle: { ann, bo, annsList },
  open,
}) => {
  await addWishes(ann, ["Blue mug", "Atlas", "Kite", "Scarf", "Lamp", "Socks", "Teapot", "Plant"]);
  const page = await open(bo, "about:blank", { hasTouch: true });
  await page.clock.install();
  await page.goto(annsList);
  const writes: string[] = [];
  page.on("request", (request) => request.url().endsWith("/claim") && writes.push(request.method()));

  await button(page, "Claim Blue mug").click();
  await doubleTap(page, button(page, "Claim with my name"), control(page, "checkbox", "Blue mug purchased"));
  await expect(page.getByRole("dialog")).toBeHidden();

  await doubleTap(page, button(page, "Claim Atlas"), control(page, "checkbox", "Atlas purchased"));
  await wishRow(page, "Atlas").click();
  await doubleTap(page, button(page, "Unclaim"), page.getByText("You unclaimed"));
  await button(page, "Close").click();
  await expect(button(page, "Claim Atlas")).toBeVisible();
  expect(writes).toEqual(["POST", "POST", "DELETE"]);

  await test.step("quick taps on different wishes all count", async () => {
    const spots = [await centreOf(button(page, "Claim Kite")), await centreOf(button(page, "Claim Scarf"))];
    for (const spot of spots) await page.touchscreen.tap(...spot);
    await expect(page.getByText("Claimed by you")).toHaveCount(3);
  });

  await test.step("a slow reply does not hand an impatient tap to the new control", async () => {
    let answer = (): void => undefined;
    const answered = new Promise<void>((resolve) => (answer = resolve));
    await page.route("**/claim", (route) => answered.then(() => route.continue()), { times: 1 });
    const spot = await centreOf(button(page, "Claim Lamp"));
    await page.mouse.click(...spot);
    await stopClock(page);
    answer();
    const purchased = control(page, "checkbox", "Lamp purchased");
    await expect.poll(() => page.clock.runFor(1).then(() => purchased.isVisible())).toBe(true);
    await page.mouse.click(...spot);
    await page.clock.resume();
    await purchased.click();
    await expect(purchased).toBeChecked();
    await expect.poll(() => writes.filter((method) => method === "PATCH")).toHaveLength(1);
  });
});

test("toasts cover no control, keep a failure in view, and stay on their tab", async ({
  circle: { ann, bo, cy, annsList },
  open,
  expectFailure,
}) => {
  const mug = await ann.addWish("Blue mug");
  await addWishes(ann, ["Atlas", "Kite", "Scarf", "Lamp", "Socks", "Teapot", "Plant"]);
  const page = await open(bo, annsList, { signals: false });
  const toasts = page.getByRole("alert");
  const edges = async (target: Locator) => {
    const { y, height } = (await target.boundingBox())!;
    return { top: y, bottom: y + height };
  };

  await claimFirstTime(page, "Atlas");
  await expect(toasts).toContainText("You claimed “Atlas”");
  await wishRow(page, "Atlas").click();
  const sheetTop = (await edges(button(page, "Close"))).top;
  expect((await edges(toasts)).bottom).toBeLessThanOrEqual(sheetTop);
  await button(page, "Close").click();

  await cy.claim(mug);
  expectFailure(409, "/claim");
  await button(page, "Claim Blue mug").click();
  await expect(toasts).toHaveText("“Blue mug”: Already claimed");
  await button(page, "Claim Kite").click();
  await expect(toasts).toHaveText(["You claimed “Kite”Undo", "“Blue mug”: Already claimed"]);

  await button(page, "Claim Plant").scrollIntoViewIfNeeded();
  expect((await edges(button(page, "Claim Plant"))).bottom).toBeLessThanOrEqual(
    (await edges(toasts.first())).top,
  );

  await control(page, "tab", "My list").click();
  await expect(control(page, "heading", "My list")).toBeVisible();
  expect(await toasts.count()).toBe(0);
});
