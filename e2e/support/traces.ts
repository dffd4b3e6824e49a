import type { Page } from "@playwright/test";

function readFromPage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const typed = [...document.querySelectorAll("input")].map(({ value }) => value);
    const found = [document.documentElement.outerHTML, ...typed, location.href, document.cookie];
    found.push(
      ...[history.state, { ...localStorage }, { ...sessionStorage }].map((kept) => JSON.stringify(kept)),
    );
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys())
        found.push(request.url, await (await cache.match(request))!.text());
    }
    return found.join("\n");
  });
}

/** Which of these texts a tab still holds: in its page, shown or hidden, its history or any storage. */
export async function tracesIn(page: Page, secrets: string[]): Promise<string[]> {
  const stored = await page.context().storageState({ indexedDB: true });
  const held = (await readFromPage(page)) + JSON.stringify(stored);
  return secrets.filter((secret) => held.includes(secret));
}
