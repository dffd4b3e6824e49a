import type { Page } from "@playwright/test";
import type { ChildrenReply, Group, Me } from "@shared/api";
import sharp from "sharp";
import { expect, test, type Actor } from "./support";
import { control, signInAs, signOutInSettings } from "./support/controls";
import { holdThenFail } from "./support/lists";

const accountOf = (person: Actor) => person.call<Me>("GET", "/me");
const rootColour = (page: Page) => page.evaluate(() => getComputedStyle(document.body).backgroundColor);

test("acceptance check 11: a custom name outlasts signing out and in", async ({ person, open }) => {
  const ann = await person("Ann");
  const page = await open(ann, "/settings");
  const name = control(page, "textbox", "Display name");
  await name.fill(" ");
  await name.press("Enter");
  await expect(page.getByRole("alert")).toHaveText("Enter a name.");
  await name.fill("Annie 🎄");
  await control(page, "button", "Save name").click();
  await expect(page.getByText("Name saved")).toBeVisible();

  await signOutInSettings(page);
  await signInAs(page, ann);
  await control(page, "tab", "Settings").click();
  await expect(name).toHaveValue("Annie 🎄");
  expect(await accountOf(ann)).toMatchObject({ displayName: "Annie 🎄", nameLocked: true });
});

test("an avatar is added and removed, and a bad file names the cause", async ({ person, open }) => {
  const ann = await person("Ann");
  const page = await open(ann, "/settings");
  const pick = async (buffer: Buffer) => {
    const chooser = page.waitForEvent("filechooser");
    await control(page, "button", "Add a photo").click();
    await (await chooser).setFiles({ name: "me.png", mimeType: "image/png", buffer });
  };
  await pick(Buffer.from("not a picture"));
  await expect(page.getByRole("alert")).toContainText("not a photo");

  const download = page.waitForRequest(/\/people\/.+\/avatar/);
  await pick(
    await sharp({ create: { width: 80, height: 80, channels: 3, background: "teal" } })
      .png()
      .toBuffer(),
  );
  await expect(page.locator("img")).toBeVisible();
  expect((await download).url()).toContain("size=thumb");
  await control(page, "button", "Remove photo").click();
  await expect(control(page, "button", "Add a photo")).toBeVisible();
  expect((await accountOf(ann)).avatarUrl).toBeNull();
});

test("a swatch and a toggle answer at once, and roll back when refused", async ({
  person,
  open,
  expectFailure,
}) => {
  const ann = await person("Ann");
  expectFailure(500, "/api/me");
  // Without signals nothing is refetched, so the request that is held is the swatch's.
  const page = await open(ann, "/settings", { signals: false });
  const activity = control(page, "switch", /^Group activity/);
  await expect(activity).toBeChecked();
  const refuse = await holdThenFail(page, "**/api/me");

  await control(page, "radio", "Mint").click();
  await activity.click();
  await expect.poll(() => rootColour(page)).toBe("rgb(221, 245, 234)");
  await expect(activity).not.toBeChecked();

  refuse();
  await expect(page.getByRole("alert")).toContainText("Something went wrong");
  await expect(control(page, "radio", "Plain")).toBeChecked();
  await expect.poll(() => accountOf(ann)).toMatchObject({ background: "default", notifyActivity: false });
  await expect(activity, "the later change stands").not.toBeChecked();
});

test("Christmas mode overrides the background while it is on", async ({ person, open }) => {
  const ann = await person("Ann");
  const page = await open(ann, "/settings");
  const christmas = control(page, "switch", /^Christmas mode/);
  await control(page, "radio", "Sunset").click();
  await christmas.press("Space");
  await expect.poll(() => accountOf(ann)).toMatchObject({ background: "sunset", christmasMode: true });

  await page.reload();
  await expect(page.getByTestId("garland").filter({ visible: true })).toHaveCSS("pointer-events", "none");
  await expect.poll(() => rootColour(page)).toBe("rgb(220, 239, 225)");
  await christmas.click();
  await expect(page.getByTestId("garland")).toHaveCount(0);
  await expect.poll(() => rootColour(page)).toBe("rgb(255, 235, 199)");
});

for (const [reducedMotion, twinkles] of [
  ["no-preference", true],
  ["reduce", false],
] as const) {
  test(`the lights ${twinkles ? "twinkle" : "keep still under reduced motion"}`, async ({ person, open }) => {
    const page = await open(await person("Ann"), "about:blank", { reducedMotion });
    await page.clock.install();
    await page.goto("/settings");
    await control(page, "switch", /^Christmas mode/).click();
    const frames = new Set<string>();
    for (let step = 0; step < 4; step += 1) {
      frames.add(await page.getByTestId("garland").filter({ visible: true }).innerHTML());
      await page.clock.runFor(200);
    }
    expect(frames.size > 1).toBe(twinkles);
  });
}

test("with event reminders off, Events says so and shows none", async ({ person, open }) => {
  const ann = await person("Ann");
  const { id: groupId } = await ann.createGroup("Family");
  await ann.addEvent({ groupId, title: "Christmas", date: "2020-12-25", type: "holiday", yearly: true });
  const page = await open(ann, "/settings");
  await expect(page.getByText("This server sends no email")).toBeVisible();
  await control(page, "switch", /^Event reminders/).click();
  await control(page, "tab", "Events").click();
  await expect(page.getByText("Event reminders are off.")).toBeVisible();
  await expect(control(page, "button", /^Christmas\. /)).not.toContainText("Reminder");
});

test("a changed password signs in", async ({ person, open }) => {
  const ann = await person("Ann");
  const page = await open(ann, "/settings");
  await control(page, "button", "Change password").click();
  await page.getByLabel("Current password").fill(ann.password);
  await page.getByLabel("New password").fill("ribbons-and-bows");
  await control(page, "button", "Save password").click();
  await expect(page.getByText("Password saved")).toBeVisible();
  await signOutInSettings(page);
  await signInAs(page, { email: ann.email, password: "ribbons-and-bows" });
});

test("deleting an account states its consequences, and then has them", async ({
  person,
  open,
  expectFailure,
}) => {
  const [pat, bo] = [await person("Pat"), await person("Bo")];
  const family = await pat.createGroup("Family", [bo]);
  await pat.addChild("Kit");
  const shared = await pat.addChild("Lou");
  await pat.call("PUT", `/children/${shared.id}/parents/${bo.id}`);
  const page = await open(pat, "/settings");

  await control(page, "button", "Delete account").click();
  await expect(page.getByRole("dialog")).toContainText(
    /wishes.*claims.*every group.*with their lists: Kit\./,
  );
  await control(page, "button", "Cancel").click();
  expect((await accountOf(pat)).id).toBe(pat.id);

  // The ended session is noticed before the reply arrives, as on a slow connection.
  expectFailure(401);
  await page.route("**/api/me", async (route) => {
    if (route.request().method() !== "DELETE") return route.continue();
    const refusal = page.waitForResponse((response) => response.status() === 401);
    const response = await route.fetch();
    await (await refusal).finished();
    await route.fulfill({ response });
  });
  await control(page, "button", "Delete account").click();
  await control(page, "button", "Delete my account").click();
  await expect(page).toHaveURL("/sign-in");
  await expect(page.getByRole("alert")).toHaveText("Your account was deleted.");
  await expect(pat.newSession()).rejects.toThrow("BAD_CREDENTIALS");
  expect((await bo.call<Group>("GET", `/groups/${family.id}`)).members).toMatchObject([
    { name: "Bo", role: "admin" },
  ]);
  expect((await bo.call<ChildrenReply>("GET", "/children")).children).toMatchObject([{ name: "Lou" }]);
});
