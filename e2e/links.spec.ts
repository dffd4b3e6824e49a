import { KETTLE, startShop } from "@/server/__tests__/support/shop";
import { expect, test as base } from "./support";
import { button } from "./support/controls";
import { loseNextReply, quickAdd, savedTitles, textbox, wishRow } from "./support/lists";

// A request from the browser to the shop would fail these tests, like one to any other host.
const test = base.extend<{ shop: Awaited<ReturnType<typeof startShop>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  shop: async ({}, provide) => {
    const shop = await startShop();
    await provide(shop);
    shop.close();
  },
});

test("pasted links are saved at once, and gain what their shops give", async ({ person, open, shop }) => {
  const ann = await person("Ann");
  const page = await open(ann, "/my-list");
  const paths = [
    "/tall-vase?as=drip",
    "/Cast-Iron-Skillet/dp/B000?as=refusal",
    "/wool-socks?as=flood",
    "/d/9xQ?as=robot-check",
    "/d/7kP?as=redirect",
  ];
  for (const path of paths) await quickAdd(page, shop.url + path);
  await quickAdd(page, `Kettle ${shop.url}/kettle`);

  await expect(wishRow(page, KETTLE.title)).toContainText(KETTLE.priceText);
  await expect(wishRow(page, KETTLE.title).locator("img")).toBeVisible();
  await expect(wishRow(page, "Kettle")).toContainText(KETTLE.priceText);
  await expect(wishRow(page, "127.0.0.1")).toContainText("Add a name");
  const { items } = await ann.listOf(ann);
  expect(items.map(({ url }) => url)).toEqual([...paths, "/kettle"].map((path) => shop.url + path));
  expect(items.map(({ title, priceText }) => [title, priceText])).toEqual([
    ["Tall vase", null],
    ["Cast Iron Skillet", null],
    ["Wool socks", null],
    ["127.0.0.1", null],
    [KETTLE.title, KETTLE.priceText],
    ["Kettle", KETTLE.priceText],
  ]);
});

test("a slow shop outlasts the editor and a lost reply, and overwrites no edit", async ({
  person,
  open,
  shop,
  expectFailure,
}) => {
  const ann = await person("Ann");
  const page = await open(ann, "/wish");
  await textbox(page, "Link").fill(`${shop.url}/blue-kettle?as=slow`);
  await button(page, "Save").click();
  await expect(wishRow(page, "Blue kettle")).toBeVisible();

  const { items } = await ann.listOf(ann);
  await ann.call("PATCH", `/items/${items[0]!.id}`, { title: "The red one" });
  expectFailure("network", "/link-details");
  await loseNextReply(page, "**/link-details");
  shop.release();

  await page.waitForResponse("**/link-details");
  await expect(wishRow(page, "The red one")).toContainText(KETTLE.priceText);
  expect(await savedTitles(ann)).toEqual(["The red one"]);
});

test("a link pasted into an idea's Title names the idea", async ({ person, open, shop }) => {
  const [ann, bo] = await Promise.all([person("Ann"), person("Bo")]);
  await ann.createGroup("Family", [bo]);
  const page = await open(bo, `/wish?ownerId=${ann.id}&kind=idea`);
  await textbox(page, "Title").fill(`${shop.url}/blue-kettle`);
  await button(page, "Save").click();
  await expect(wishRow(page, KETTLE.title)).toContainText(KETTLE.priceText);
});
