import { expect, expectAccessible } from "./support";
import { test } from "./support/circle";
import { button } from "./support/controls";
import {
  addWishes,
  answerUntilRetry,
  expectTopToBottom,
  failNext,
  holdThenFail,
  quickAdd,
  savedTitles,
  tapRetry,
  textbox,
  wishRow,
} from "./support/lists";

test("wishes are added one after another from the bar, typed or pasted", async ({
  circle: { ann },
  open,
}) => {
  const page = await open(ann, "/my-list");
  await expect(page.getByText("Add your first wish.")).toBeVisible();
  await expectAccessible(page);

  await quickAdd(page, "Look at this! Blue mug https://shop.example/d/9xQ");
  await page.keyboard.type("Crème 👨‍👩‍👧 brûlée\nAtlas\n");
  await expect(wishRow(page, "Atlas")).toBeVisible();
  await expect(textbox(page, "Add a wish")).toBeFocused();
  await expect(wishRow(page, "Look at this! Blue mug")).toContainText("shop.example");
  expect((await ann.listOf(ann)).items).toMatchObject([
    { title: "Look at this! Blue mug", url: "https://shop.example/d/9xQ" },
    { title: "Crème 👨‍👩‍👧 brûlée" },
    { title: "Atlas" },
  ]);
  await expectAccessible(page);
});

test("a wish added to a long list is scrolled into view", async ({ circle: { ann }, open, server }) => {
  await server.addNumberedWishes(ann.id, 40);
  const page = await open(ann, "/my-list");
  await expect(wishRow(page, "Wish 1")).toBeInViewport();
  await quickAdd(page, "Kite");
  await expect(wishRow(page, "Kite")).toBeInViewport();

  await textbox(page, "Search this list").fill("wish 7");
  await quickAdd(page, "Drum");
  await expect(wishRow(page, "Drum"), "a search does not hide it").toBeInViewport();
});

test("a quick add that fails keeps its text", async ({ circle: { ann }, open, expectFailure }) => {
  const page = await open(ann, "/my-list");
  await failNext(page, "**/items");
  expectFailure(500, "/items");
  await quickAdd(page, "Blue mug");
  await expect(page.getByRole("alert")).toContainText("“Blue mug” wasn't added.");
  await expect(textbox(page, "Add a wish")).toHaveValue("Blue mug");

  await button(page, "Retry").click();
  await expect(wishRow(page, "Blue mug")).toBeVisible();
  await expect(textbox(page, "Add a wish")).toHaveValue("");
  expect(await savedTitles(ann)).toEqual(["Blue mug"]);
});

test("on a small phone, every failed quick add can be scrolled to and retried", async ({
  circle: { ann },
  open,
  expectFailure,
}) => {
  const page = await open(ann, "/my-list", { size: "smallPhone" });
  await page.route("**/items", (route) => route.fulfill({ status: 500 }));
  expectFailure(500, "/items");
  for (let nth = 1; nth <= 5; nth += 1) {
    await quickAdd(page, `Wish ${nth}`);
    await expect(button(page, "Retry")).toHaveCount(nth);
  }
  await button(page, "Retry").first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(button(page, "Retry").last()).toBeInViewport();
});

test("a long title is shortened where a question quotes it", async ({ circle: { ann }, open }) => {
  const { id } = await ann.addWish("A stoneware teapot in speckled blue, with two matching cups");
  const page = await open(ann, `/wish?ownerId=${ann.id}&itemId=${id}`);
  await button(page, "Delete").click();
  await expect(page.getByRole("dialog")).toHaveAccessibleName(
    "Delete “A stoneware teapot in speckled blue…”?",
  );
});

test("deleting asks first, in the same words whether claimed or not", async ({
  circle: { ann, bo },
  open,
}) => {
  await bo.claim(await ann.addWish("Claret"));
  await ann.addWish("Atlas");
  const page = await open(ann, "/my-list");
  const questions: string[] = [];
  for (const title of ["Claret", "Atlas"]) {
    await wishRow(page, title).click();
    await button(page, "Delete").click();
    questions.push(
      (await page.getByRole("dialog", { name: `Delete “${title}”?` }).innerText()).replace(title, ""),
    );
    await button(page, "Delete wish").click();
    await expect(page).toHaveURL("/my-list");
  }
  expect(questions[0]).toBe(questions[1]);
  await expect(page.getByText("Add your first wish.")).toBeVisible();
});

test("wishes are reordered by dragging, by keyboard and by position", async ({ circle: { ann }, open }) => {
  await addWishes(ann, ["Atlas", "Boots", "Candle"]);
  const page = await open(ann, "/my-list");
  await button(page, "Reorder").click();
  const expectOrder = async (titles: string[]) => {
    await expect.poll(() => savedTitles(ann)).toEqual(titles);
    await expectTopToBottom(titles.map((title) => wishRow(page, title)));
  };
  await expectOrder(["Atlas", "Boots", "Candle"]);
  await expectAccessible(page);

  const bottom = (await wishRow(page, "Candle").boundingBox())!.y + 45;
  // Rows take no drag until they are measured, a few frames after they appear. Repeating this one is harmless.
  await expect(async () => {
    await page.mouse.up();
    const atlas = (await wishRow(page, "Atlas").boundingBox())!;
    const handleX = atlas.x - 22;
    await page.mouse.move(handleX, atlas.y + 22);
    await page.mouse.down();
    await page.mouse.move(handleX, bottom, { steps: 30 });
    await expect
      .poll(async () => (await wishRow(page, "Candle").boundingBox())!.y, { timeout: 3000 })
      .toBeLessThan(bottom - 80);
  }).toPass({ timeout: 30_000 });
  await page.mouse.up();
  await expectOrder(["Boots", "Candle", "Atlas"]);

  await button(page, "Move Boots down").press("Enter");
  await expectOrder(["Candle", "Boots", "Atlas"]);
  await page.keyboard.press("Enter");
  await expectOrder(["Candle", "Atlas", "Boots"]);

  await wishRow(page, "Boots").click();
  await textbox(page, "Position").fill("1");
  await button(page, "Move").click();
  await button(page, "Done").click();
  await expectOrder(["Boots", "Candle", "Atlas"]);
});

test("a move shows at once, and rolls back when the server fails", async ({
  circle: { ann },
  open,
  expectFailure,
}) => {
  await addWishes(ann, ["Atlas", "Boots"]);
  const page = await open(ann, "/my-list");
  const [atlas, boots] = [wishRow(page, "Atlas"), wishRow(page, "Boots")];
  const fail = await holdThenFail(page, "**/order");
  expectFailure(500, "/order");

  await button(page, "Reorder").click();
  await button(page, "Move Boots up").click();
  await expectTopToBottom([boots, atlas]);
  fail();
  await expect(button(page, "Retry")).toBeVisible();
  await expectTopToBottom([atlas, boots]);
});

test("one or several wishes are marked as received, and restored", async ({ circle: { ann }, open }) => {
  await addWishes(ann, ["Atlas", "Boots", "Candle", "Drum"]);
  const page = await open(ann, "/my-list");
  await wishRow(page, "Drum").click();
  await button(page, "Mark as received").click();
  await expect(page.getByRole("alert")).toContainText("marked as received");
  await button(page, "Mark received").click();
  await expect(page.getByRole("alert"), "no toast covers the buttons").toBeHidden({ timeout: 1000 });
  await page.getByRole("checkbox", { name: "Atlas" }).click();
  await page.getByRole("checkbox", { name: "Candle" }).click();
  await expectAccessible(page);
  await button(page, "Mark 2 as received").click();
  await expect.poll(() => savedTitles(ann)).toEqual(["Boots"]);

  await button(page, "Received wishes").click();
  await expect(page.getByRole("button", { name: /^Put back/ })).toHaveCount(3);
  await expectAccessible(page);
  await button(page, "Put back Atlas").click();
  await button(page, /^Restore/).click();
  await expect(button(page, "Put back Atlas")).toBeHidden();
  await button(page, "Back").click();
  await expectTopToBottom([wishRow(page, "Atlas"), wishRow(page, "Boots")]);
});

const BAD_ANSWERS = [
  { status: 429, json: { error: { code: "TOO_MANY_REQUESTS", message: "Too many requests." } } },
  { status: 500, json: { error: { code: "INTERNAL", message: "Something went wrong." } } },
  { status: 502, contentType: "text/html", body: "<html><h1>Bad Gateway</h1></html>" },
];

for (const answer of BAD_ANSWERS) {
  test(`a ${answer.status} is an error with Retry, never an empty list`, async ({
    circle: { ann },
    open,
    expectFailure,
  }) => {
    await ann.addWish("Blue mug");
    expectFailure(answer.status, "/lists/");
    const page = await open(ann, "/my-list", {
      signals: false,
      prepare: (tab) => answerUntilRetry(tab, "**/api/lists/*", answer),
    });
    await expect(page.getByText("This couldn't be loaded")).toBeVisible();
    await expect(page.getByText("Add your first wish.")).toBeHidden();

    await tapRetry(page);
    await expect(wishRow(page, "Blue mug")).toBeVisible();
  });
}

// The browser itself times a request, out of reach of Playwright's clock, so this waits the real 15 seconds.
test("a slow list shows a spinner, then times out with Retry", async ({ circle: { ann }, open }) => {
  await ann.addWish("Blue mug");
  let answering = false;
  const page = await open(ann, "/my-list", {
    signals: false,
    prepare: (tab) => tab.route("**/api/lists/*", (route) => (answering ? route.continue() : undefined)),
  });
  await expect(page.getByRole("heading", { name: "My list" })).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(page.getByText("The server took too long to answer.")).toBeVisible({ timeout: 45_000 });

  answering = true;
  await button(page, "Retry").click();
  await expect(wishRow(page, "Blue mug")).toBeVisible();
});
