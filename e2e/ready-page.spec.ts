// `open` takes the ready page away, so these tests use Playwright's own page.
import type { Page } from "@playwright/test";
import { RECOVERY_KEY_COOKIE } from "@shared/recovery";
import { expect, freshEmail, SAMPLE_PASSWORD, SCREENS, test } from "./support";
import { button, control } from "./support/controls";
import { openWithoutApp, readyPage, storeAccount } from "./support/ready-page";

const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

/** Every element's place, words and styles. */
const appearanceOf = (page: Page) =>
  page.getByRole("main").evaluate(async (main) => {
    await Promise.allSettled([...document.fonts].map((font) => font.load()));
    return [main.parentElement!, ...main.querySelectorAll("*")].map((element) => {
      const styles = getComputedStyle(element);
      return {
        text: element.textContent,
        place: element.getBoundingClientRect().toJSON(),
        styles: [...styles].map((name) => `${name}: ${styles.getPropertyValue(name)}`).join("\n"),
      };
    });
  });

test("nothing moves or changes colour when the app takes over", async ({ page, person }) => {
  const { inviteCode } = await (await person("Ann")).createGroup("Family");
  for (const [path, viewport, colorScheme] of [
    ["/", SCREENS.phone, "light"],
    ["/claims", { width: 800, height: 360 }, "dark"],
    [`/join/${inviteCode}`, SCREENS.smallPhone, "light"],
    [`/join/${inviteCode}`, SCREENS.tablet, "dark"],
  ] as const) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const startApp = await openWithoutApp(page, path);
    const ready = await appearanceOf(page);
    await startApp();
    expect(await appearanceOf(page)).toEqual(ready);
  }
});

test("an invitation names its group as text, and an early Enter signs up", async ({ page, person }) => {
  const name = `"><img src=x> $& </script>`;
  const { inviteCode } = await (await person("Ann")).createGroup(name);
  const addresses: string[] = [];
  page.on("request", (request) => addresses.push(request.url()));
  const startApp = await openWithoutApp(page, `/join/${inviteCode!.toLowerCase()}`);
  await expect(page.getByText(`invited to “${name}”`)).toBeVisible();
  await field(page, "Email").fill(freshEmail());
  await field(page, "Password").fill(SAMPLE_PASSWORD);
  await page.keyboard.press("Enter");

  await startApp();
  await expect(page).toHaveURL("/welcome");
  expect(addresses.join()).not.toContain(SAMPLE_PASSWORD);
});

test("the last early tap is carried out, with what a password manager filled in", async ({
  page,
  person,
}) => {
  const ann = await person("Ann");
  for (const [tapped, answer] of [
    ["Email me a link", button(page, "Send the link")],
    ["Create an account", button(page, "Sign up")],
    ["Sign in", control(page, "tab", "Settings")],
  ] as const) {
    const startApp = await openWithoutApp(page, "/");
    for (const [label, text] of Object.entries({ Email: ann.email, Password: ann.password }))
      await field(page, label).evaluate((input: HTMLInputElement, value) => (input.value = value), text);
    await button(page, "Create an account").click();
    await button(page, tapped).dblclick();
    await expect(button(page, tapped)).toHaveAttribute("aria-busy", "true");
    await startApp();
    await expect(answer).toBeVisible();
    if (tapped !== "Sign in") await expect(field(page, "Email")).toHaveValue(ann.email);
  }
});

test("typing goes on where it was, with the password still shown", async ({ page }) => {
  const startApp = await openWithoutApp(page, "/");
  await button(page, "Show what is typed").click();
  await expect(field(page, "Password")).toHaveJSProperty("type", "text");
  await field(page, "Password").fill("tinl");
  await page.keyboard.press("ArrowLeft");
  await startApp();
  await page.keyboard.type("se");
  await expect(field(page, "Password")).toHaveValue("tinsel");
  await expect(field(page, "Password")).toHaveJSProperty("type", "text");

  const startAgain = await openWithoutApp(page, "/");
  await field(page, "Email").fill("ann@");
  await startAgain();
  await page.keyboard.type("example.test");
  await expect(field(page, "Email")).toHaveValue("ann@example.test");
});

test("the ready form gives way to another screen, and never shows to someone who may have a session", async ({
  page,
  person,
  server,
}) => {
  await (
    await openWithoutApp(page, "/no/such/screen")
  )();
  await expect(page.getByRole("heading")).toBeVisible();
  await expect(field(page, "Password")).toHaveCount(0);

  await page.evaluate(() => localStorage.clear());
  await openWithoutApp(page, "/");
  await expect(readyPage(page)).toHaveCount(1);

  await page.context().addCookies([{ name: RECOVERY_KEY_COOKIE, value: "key", url: server.url }]);
  await openWithoutApp(page, "/");
  await expect(readyPage(page)).toHaveCount(0);

  await page.context().clearCookies();
  await storeAccount(page, await person("Ann"));
  await openWithoutApp(page, "/");
  await expect(readyPage(page)).toHaveCount(0);
});
