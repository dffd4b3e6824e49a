import { expect, expectAccessible } from "./support";
import { test } from "./support/circle";
import { button, control } from "./support/controls";
import { chip, expectTopToBottom, textbox, wishRow } from "./support/lists";

test("a giver reads About me, follows links, and finds what is free within an amount", async ({
  circle: { ann, bo, cy },
  open,
}) => {
  await ann.call("PUT", `/lists/${ann.id}/about`, { about: "Shoes 39. Anything from www.shop.example/tea" });
  const note = "Or https://other.example/mug";
  for (let n = 12; n > 0; n--) await ann.addWish({ title: `Gift ${n}`, priceText: `£${n * 8}`, note });
  await ann.addWish("A surprise");
  await cy.claim(await ann.addWish({ title: "Socks", priceText: "£5" }));

  const page = await open(bo, `/lists/${ann.id}`);
  await expect(control(page, "link", "shop.example/tea")).toHaveAttribute(
    "href",
    "https://www.shop.example/tea",
  );
  await button(page, "Price").click();
  await textbox(page, "Up to").fill("25");
  await chip(page, "Lowest first").click();
  await button(page, "Show").click();
  await expect(
    page.getByText("Up to £25. Lowest price first. Leaves out 1 with no price to compare."),
  ).toBeVisible();
  await expectTopToBottom(["Gift 1", "Gift 2", "Gift 3"].map((title) => wishRow(page, title)));
  for (const title of ["Gift 4", "Socks"]) await expect(wishRow(page, title)).toBeHidden();
  await expectAccessible(page);

  await button(page, "Any price").click();
  await wishRow(page, "Gift 12").click();
  await expect(control(page, "link", "other.example/mug")).toHaveAttribute("target", "_blank");
});
