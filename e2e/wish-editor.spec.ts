import type { Page } from "@playwright/test";
import type { OwnerList } from "@shared/api";
import sharp from "sharp";
import { expect, expectAccessible } from "./support";
import { test as inCircle } from "./support/circle";
import { button } from "./support/controls";
import { chip, failNext, textbox, wishRow } from "./support/lists";
import { pickPhoto, sidewaysPhoto } from "./support/photos";

const test = inCircle.extend<{ editor: Page }>({
  /** Ann's form for a new wish, with the title "Blue mug" typed in. */
  editor: async ({ circle, open }, provide) => {
    const page = await open(circle.ann, "/my-list");
    await button(page, "New wish").click();
    await textbox(page, "Title").fill("Blue mug");
    await provide(page);
  },
});

async function save(page: Page): Promise<void> {
  await button(page, "Save").click();
  await expect(page).toHaveURL("/my-list");
}

test("links are tidied or refused, and prices come back as typed", async ({
  circle: { ann },
  editor: page,
}) => {
  await textbox(page, "Title").clear();
  await button(page, "Save").click();
  await expect(textbox(page, "Title")).toHaveAccessibleDescription("Enter a title.");
  await textbox(page, "Title").fill("Blue mug");
  for (const typed of ["javascript:alert(1)", "any colour"]) {
    await textbox(page, "Link").fill(typed);
    await button(page, "Save").click();
    await expect(textbox(page, "Link")).toHaveAccessibleDescription(/Enter a web link/);
  }
  await expectAccessible(page);

  const longLink = "https://shop.example/".padEnd(2000, "x");
  const cases = [
    ["Look at this! Blue mug https://shop.example/d/9xQ", "https://shop.example/d/9xQ", "12,34 €"],
    ["www.shop.example/mug", "https://www.shop.example/mug", "£20-30"],
    [longLink, longLink, "0"],
    [longLink, longLink, ""],
  ] as const;
  for (const [typed, url, price] of cases) {
    await textbox(page, "Link").fill(typed);
    await textbox(page, "Price").fill(price);
    await save(page);
    expect((await ann.listOf(ann)).items).toMatchObject([{ url, priceText: price || null }]);
    await expect(wishRow(page, "Blue mug")).toHaveAccessibleName(
      ["Blue mug", price, "shop.example"].filter(Boolean).join(", "),
    );
    await wishRow(page, "Blue mug").click();
  }
});

test("a failed save keeps the text, and leaving asks first", async ({ editor: page, expectFailure }) => {
  await failNext(page, "**/items");
  expectFailure(500, "/items");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Something went wrong");

  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await save(page);
  await expect(wishRow(page, "Blue mug")).toBeVisible();
});

test("a bad image names the cause, and a failed upload never makes the wish twice", async ({
  circle: { ann },
  editor: page,
  expectFailure,
}) => {
  const photo = await sidewaysPhoto();
  for (const bad of [Buffer.alloc(0), photo.subarray(0, 60), Buffer.from("A letter, misnamed")]) {
    await pickPhoto(page, bad);
    await expect(page.getByRole("alert")).toContainText("empty, damaged or not a photo");
    await expect(textbox(page, "Title")).toHaveValue("Blue mug");
  }

  await pickPhoto(page, photo);
  await expect(button(page, "Change photo")).toBeVisible();
  await failNext(page, "**/photo");
  expectFailure(500, "/photo");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("The wish is saved, but its photo is not.");
  await save(page);
  expect((await ann.listOf(ann)).items).toMatchObject([{ title: "Blue mug", photoUrl: expect.any(String) }]);
});

test("a sideways phone photo is served upright and bare, and can be removed", async ({
  circle: { ann },
  editor: page,
  request,
  allowFailure,
}) => {
  await pickPhoto(page, await sidewaysPhoto());
  await expect(button(page, "Change photo")).toBeVisible();
  await save(page);

  const photoUrl = async () => (await ann.listOf(ann)).items[0]!.photoUrl;
  const served = await request.get((await photoUrl())!, {
    headers: { Authorization: `Bearer ${ann.token}` },
  });
  const { width, height, exif } = await sharp(await served.body()).metadata();
  expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });

  await expect(wishRow(page, "Blue mug").locator("img")).toBeVisible();
  await wishRow(page, "Blue mug").click();
  await button(page, "Remove photo").click();
  // The list may draw the old thumbnail once more before it has been fetched again.
  allowFailure(404, "/photo");
  await save(page);
  expect(await photoUrl()).toBeNull();
});

test("a wish is limited to chosen groups or made private, and marked so", async ({
  circle: { ann, bo, group, annsList },
  person,
  editor: page,
  open,
}) => {
  const colleague = await person("Di");
  await ann.createGroup("Work", [colleague]);
  await chip(page, "Chosen groups").click();
  await expect(page.getByRole("checkbox", { name: "Work" })).not.toBeChecked();
  await page.getByRole("checkbox", { name: "Family" }).click();
  await expectAccessible(page);
  await save(page);
  await expect(wishRow(page, "Blue mug")).toContainText("1 group only");
  expect((await ann.listOf<OwnerList>(ann)).items[0]?.groupIds).toEqual([group.id]);
  expect((await colleague.listOf(ann)).items).toEqual([]);

  const giver = await open(bo, annsList);
  await expect(wishRow(giver, "Blue mug")).toHaveAccessibleName("Blue mug, Available");
  await wishRow(page, "Blue mug").click();
  await chip(page, "Private").click();
  await save(page);
  await expect(wishRow(page, "Blue mug")).toContainText("Private");
  await expect(wishRow(giver, "Blue mug")).toBeHidden();
});
