import type { Page } from "@playwright/test";
import { expect } from "./support";
import { test } from "./support/circle";
import { control, signOutInSettings } from "./support/controls";
import { tracesIn } from "./support/traces";

test.use({ serviceWorkers: "allow" });

/** Closes the app once it has stored a text, and gives a new tab on the same device. */
async function reopenAfterStoring(page: Page, text: string): Promise<Page> {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
  const next = await page.context().newPage();
  await page.close();
  return next;
}

test("the web app starts with no network, shows the shopping list, and keeps none of it past a sign-out", async ({
  circle: { ann, bo },
  open,
  allowFailure,
}) => {
  await bo.claim(await ann.addWish("Walnut board"));
  const page = await reopenAfterStoring(await open(bo), "Walnut board");
  // A request may set out before the app notices that it is offline.
  allowFailure("network");
  await page.context().setOffline(true);

  await page.goto("/claims");
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(control(page, "checkbox", "Walnut board purchased")).toBeVisible();

  await signOutInSettings(page);
  await expect.poll(() => tracesIn(page, ["Walnut board", bo.email])).toEqual([]);
});

test("the server's page comes first, and the kept one stands in for a proxy's error page", async ({
  circle: { bo },
  open,
}) => {
  const page = await reopenAfterStoring(await open(bo), "Family");
  const answerWith = (status: number, body: string) =>
    page
      .context()
      .route("**/claims", (route) => route.fulfill({ status, contentType: "text/html", body }), { times: 1 });

  await answerWith(200, "<link rel='icon' href='data:,'>The next release");
  await page.goto("/claims");
  await expect(page.getByText("The next release")).toBeVisible();

  await answerWith(502, "Bad Gateway");
  await page.goto("/claims");
  await expect(control(page, "heading", "My claims")).toBeVisible();
});
