import { expect, type Locator, type Page, type Route } from "@playwright/test";
import type { Actor } from "@/scripts/lib/actor";
import { button } from "./controls";

const startingWith = (title: string): RegExp =>
  new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}(,|$)`);

export const textbox = (page: Page, name: string): Locator =>
  page.getByRole("textbox", { name, exact: true });

export const chip = (page: Page, name: string): Locator => page.getByRole("radio", { name, exact: true });

/** The body of a row on any list. Its label is the title, then the details and the state. */
export const wishRow = (page: Page, title: string): Locator =>
  page.getByRole("button", { name: startingWith(title) });

/** Claims on a device that has not claimed before, and so is asked how. */
export async function claimFirstTime(
  page: Page,
  title: string,
  how: "named" | "anonymous" = "named",
): Promise<void> {
  await button(page, `Claim ${title}`).click();
  await button(page, how === "named" ? "Claim with my name" : "Claim anonymously").click();
}

export async function quickAdd(page: Page, text: string): Promise<void> {
  await textbox(page, "Add a wish").fill(text);
  await page.keyboard.press("Enter");
}

export async function addWishes(owner: Actor, titles: string[]): Promise<void> {
  for (const title of titles) await owner.addWish(title);
}

export const savedTitles = async (owner: Actor): Promise<string[]> =>
  (await owner.listOf(owner)).items.map(({ title }) => title);

/** Goes by place on the screen, because recycled rows are in no order in the document. */
export async function expectTopToBottom(rows: Locator[]): Promise<void> {
  await expect(async () => {
    const tops = await Promise.all(rows.map(async (row) => (await row.boundingBox())!.y));
    expect(tops).toEqual([...new Set(tops)].sort((a, b) => a - b));
  }).toPass({ timeout: 15_000 });
}

/** Lets one request reach the server, and drops its reply. */
export async function loseNextReply(page: Page, url: string): Promise<void> {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

/** Holds the next request, and then fails it with a 500 when the result is called. */
export async function holdThenFail(page: Page, url: string): Promise<() => void> {
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  const json = { error: { code: "INTERNAL", message: "Something went wrong on the server." } };
  await page.route(url, (route) => released.then(() => route.fulfill({ status: 500, json })), { times: 1 });
  return release;
}

export async function failNext(page: Page, url: string): Promise<void> {
  (await holdThenFail(page, url))();
}

/** Gives this answer until `tapRetry`. Were it to stop sooner, a refetch could take Retry away. */
export async function answerUntilRetry(
  page: Page,
  url: string,
  answer: Parameters<Route["fulfill"]>[0],
): Promise<void> {
  const frame = page.mainFrame();
  const hasRetried = () => frame.evaluate(() => "retried" in localStorage).catch(() => false);
  await page.route(url, async (route) => ((await hasRetried()) ? route.continue() : route.fulfill(answer)));
}

export async function tapRetry(page: Page): Promise<void> {
  await page
    .mainFrame()
    .evaluate(() =>
      addEventListener("click", () => (localStorage.retried = "yes"), { capture: true, once: true }),
    );
  await button(page, "Retry").click();
}
