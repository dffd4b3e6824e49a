import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { expect, expectAccessible } from "./support";
import { test } from "./support/circle";
import { button, control } from "./support/controls";
import { savedTitles, textbox, wishRow } from "./support/lists";

async function download(page: Page, name: string | RegExp): Promise<Buffer> {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return readFile(await file.path());
}

async function choose(page: Page, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, /^Choose a CSV/).click(),
  ]);
  await chooser.setFiles({ name: "list.csv", mimeType: "text/csv", buffer });
}

test("a pasted list is previewed and added, goes out as a file, and comes back as the same", async ({
  circle: { ann },
  open,
}) => {
  await ann.addWish("Tea towel");
  const page = await open(ann, "/my-list");
  await textbox(page, "Add a wish").focus();
  await page.keyboard.insertText("- Wool socks £8\n- Garden gloves\n- Tea towel\n- Crème pot");
  await expect(control(page, "checkbox", /^Tea towel.*Already on the list/)).not.toBeChecked();
  await control(page, "checkbox", "Garden gloves").click();
  await expectAccessible(page);
  await button(page, "Add 2 wishes").click();
  await expect(wishRow(page, "Wool socks")).toContainText("£8");
  expect(await savedTitles(ann)).toEqual(["Tea towel", "Wool socks", "Crème pot"]);

  await button(page, "Import or share").click();
  expect(String(await download(page, "Save as text to print"))).toContain("• Wool socks\n  Price: £8");
  const csv = await download(page, /^Save as CSV/);
  await button(page, /^Add a whole list/).click();
  await choose(page, csv);
  await expect(page.getByText("Already on the list")).toHaveCount(3);
  await expect(button(page, "Add wishes")).toBeDisabled();
});

test("a shop's text pasted into the editor's title is split", async ({ circle: { ann }, open }) => {
  const page = await open(ann, "/wish");
  await textbox(page, "Title").fill("Blue kettle £35 https://shop.example/kettle");
  await expect(textbox(page, "Title")).toHaveValue("Blue kettle");
  await expect(textbox(page, "Link")).toHaveValue("https://shop.example/kettle");
  await expect(textbox(page, "Price")).toHaveValue("£35");
});
