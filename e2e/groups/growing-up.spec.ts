import { expect, expectAccessible, test } from "../support";
import { button } from "../support/controls";
import { textbox } from "../support/lists";
import { dialog, heading, shown } from "./steps";

test("a teenager is asked about his old list, and gets it by a link that waits for his sign-in", async ({
  person,
  open,
  allowFailure,
}) => {
  const [helen, jake] = [await person("Helen"), await person("Jake")];
  const child = await helen.addChild("Jake");
  await helen.claim(await helen.addWish("Controller", child));
  await helen.createGroup("Family", [jake]);

  const jakePage = await open(jake, `/lists/${child.id}`);
  await expect(heading(jakePage, "Is this you?")).toBeVisible();
  await expectAccessible(jakePage);
  await button(jakePage, "Yes, that's me").click();
  await expect(shown(jakePage, "Controller")).toBeVisible();
  await expect(jakePage.getByText(/Claimed/)).toHaveCount(0);

  const helenPage = await open(helen, "/children");
  await button(helenPage, "Move the list").click();
  await button(helenPage, "Make a link").click();
  const link = await dialog(helenPage, "Move the list to Jake's account")
    .getByText(/child-link#/)
    .innerText();
  await expectAccessible(helenPage);

  // The old list is still open on his first device when it goes.
  allowFailure(404, "/lists/");
  const page = await open(null, link.slice(link.indexOf("/child-link")));
  await expect(shown(page, "A wish list is waiting. Sign up to see it.")).toBeVisible();
  await button(page, "I already have an account").click();
  await textbox(page, "Email").fill(jake.email);
  await page.getByLabel("Password", { exact: true }).fill(jake.password);
  await button(page, "Sign in").click();
  await expect(heading(page, "Are you Jake?")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Make it my list").click();

  await expect(heading(page, "My list")).toBeVisible();
  await expect(shown(page, "Controller")).toBeVisible();
  await expect(heading(helenPage, "Keep a list for a child")).toBeVisible();
  expect((await helen.listOf(jake)).items[0]?.claim?.mine).toBe(true);
});
