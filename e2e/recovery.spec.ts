import type { BrowserContext, Page } from "@playwright/test";
import { RECOVERY_KEY_COOKIE } from "@shared/recovery";
import { expect, test } from "./support";
import { button, control, signInAs, signOutInSettings } from "./support/controls";
import { childsGreeting, handOver } from "./support/hand-over";

const RECOVERY = "**/api/auth/recovery";

const hasKey = async (device: BrowserContext) =>
  (await device.cookies()).some(({ name }) => name === RECOVERY_KEY_COOKIE);

const awaitKey = (page: Page, isThere = true) => expect.poll(() => hasKey(page.context())).toBe(isThere);

/** What Safari does after a week without a visit. */
async function loseStorage(page: Page): Promise<void> {
  await page.goto("/api/health");
  await page.evaluate(() => localStorage.clear());
}

test("a browser that lost its storage is signed in again: after a lost reply, in two tabs, and as the child", async ({
  person,
  open,
  expectFailure,
  allowFailure,
}) => {
  const pat = await person("Pat");
  const kit = await pat.addChild("Kit");
  const page = await open(pat);
  await awaitKey(page);

  await loseStorage(page);
  expectFailure("network", "/auth/recovery");
  await page.route(RECOVERY, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.goto("/claims");
  await expect(control(page, "heading", "Welcome back")).toBeVisible();
  await expect(control(page, "tab", "My claims")).toBeVisible();
  await expect(page).toHaveURL("/claims");

  await loseStorage(page);
  const secondTab = await page.context().newPage();
  await Promise.all([page.goto(`/hand-over?childId=${kit.id}`), secondTab.goto("/settings")]);
  await expect(button(secondTab, "Sign out")).toBeVisible();
  // The parent's requests may still be under way in either tab.
  allowFailure(403);
  await handOver(page);
  await expect(childsGreeting(secondTab)).toBeVisible();
  await awaitKey(page);
  await secondTab.close();

  await loseStorage(page);
  await page.goto("/claims");
  await expect(childsGreeting(page)).toBeVisible();
});

test("a sign-out that the server never heard of is not undone, and the next person recovers as themselves", async ({
  person,
  open,
  expectFailure,
}) => {
  const [ann, bo] = [await person("Ann"), await person("Bo")];
  const page = await open(null);
  const asked: string[] = [];
  page.on("request", (request) => request.url().endsWith("/recovery") && asked.push(request.method()));
  expectFailure(503, "/auth/revoke");
  const json = { error: { code: "UNAVAILABLE", message: "Try again in a moment." } };
  await page.route("**/api/auth/revoke", (route) => route.fulfill({ status: 503, json }));

  // The first time, the cookies arrive only after the sign-out.
  const held = new Promise<() => Promise<void>>(
    (resolve) => void page.route(RECOVERY, (route) => resolve(() => route.continue()), { times: 1 }),
  );
  await signInAs(page, ann);
  await signOutInSettings(page);
  await Promise.all([page.waitForResponse(RECOVERY), (await held)()]);
  await awaitKey(page, false);

  await signInAs(page, ann);
  await awaitKey(page);
  await signOutInSettings(page);
  await loseStorage(page);
  await page.goto("/");
  await signInAs(page, bo);
  await awaitKey(page);
  expect(asked).toEqual(["PUT", "PUT", "PUT"]);

  await loseStorage(page);
  await page.goto("/settings");
  await expect(page.getByText(bo.email).first()).toBeVisible();
});
