import type { Page } from "@playwright/test";
import { expect, type Actor } from "../support";
import { button, control } from "../support/controls";
import { showAfresh } from "../support/tabs";
import { SERVER_FAULT, type Line } from "./line";
import type { Scene } from "./write";

export interface Pass {
  page: Page;
  line: Line;
  route: string;
  scene: Scene;
  who: Actor | null;
}

const WORDS = ["Red kit", "Red kite"] as const;
const wordsOf = ({ words }: Scene): readonly [string, string] => words ?? WORDS;

async function expectStored({ scene }: Pass, words: string): Promise<void> {
  await expect.poll(scene.stored, { intervals: [30, 100, 250] }).toEqual(scene.wanted(words));
}

async function awaitQuiet({ page, line }: Pass): Promise<void> {
  await expect.poll(() => line.isQuiet, { intervals: [20, 50, 100] }).toBe(true);
  await expect(page.locator("[aria-busy=true]").filter({ visible: true })).toHaveCount(0);
}

/** Opens the scene on a device that holds nothing but the session, and goes to the control. */
export async function arrive({ page, scene, who }: Pass): Promise<void> {
  // Without signals, the screen does not hear of the other person's edit.
  await showAfresh(page, who, scene.at, { signals: false });
  await scene.reach?.();
  await scene.field?.fill(wordsOf(scene)[0]);
}

async function leave({ page, scene }: Pass): Promise<void> {
  if (scene.leave) return void (await scene.leave());
  const start = page.url();
  if (await page.getByRole("dialog").isVisible()) await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
  const tab = control(page, "tab", start.includes("/events") ? "Settings" : "Events");
  const exit = (await tab.isVisible()) ? tab : button(page, /^(Close|Back)$/);
  await exit.click();
  await expect(page).not.toHaveURL(start);
}

/** The failure is told wherever the person is, and a form that opens again has their words. */
export async function failureAfterLeaving(pass: Pass): Promise<void> {
  const { page, line, scene } = pass;
  const before = await scene.stored();
  await line.stallThenFail(
    () => scene.control.click(),
    () => leave(pass),
  );
  const failure = page.getByRole("alert").filter({ hasText: SERVER_FAULT, visible: true });
  await expect(failure).toBeVisible();
  expect(await scene.stored()).toEqual(before);

  const reopen = button(failure, "Open");
  if (!(await reopen.isVisible())) return arrive(pass);
  await reopen.click();
  await expect(scene.control).toBeVisible();
  if (scene.field) await expect(scene.field).toHaveValue(wordsOf(scene)[0]);
}

/** One write is sent and no other, and an edit that the screen has not heard of survives it. */
export async function doubleTapAfterEdit(pass: Pass, taps: number): Promise<void> {
  const { line, route, scene } = pass;
  const { meanwhile } = scene;
  const [words] = wordsOf(scene);
  await expect(scene.control).toBeVisible();
  const unedited = await meanwhile?.read();
  await meanwhile?.edit();
  const edited = await meanwhile?.read();
  if (meanwhile) expect(edited, "the other person's edit").not.toEqual(unedited);
  expect(await scene.stored(), "before the write").not.toEqual(scene.wanted(words));

  line.forget();
  await scene.control.click({ clickCount: taps });
  await expectStored(pass, words);
  await awaitQuiet(pass);
  expect(line.sent.filter((name) => !scene.alsoSends?.some((other) => other === name))).toEqual([route]);
  expect(await meanwhile?.read(), "the other person's edit").toEqual(edited);
}

/** The thing is saved once, as corrected, and no refusal of the repeat is shown. */
export async function lostReplyThenRetry(pass: Pass): Promise<void> {
  const { page, line, scene } = pass;
  const [first, corrected] = wordsOf(scene);
  await line.loseReply(() => scene.control.click());
  if (!scene.readsScreen) await expectStored(pass, first);
  const failure = page.getByRole("alert").filter({ hasText: /offline/i });
  await expect(scene.settlesAs ? failure.or(scene.settlesAs).first() : failure).toBeVisible();
  // Saves the wait for the app's next try.
  await page.locator("html").dispatchEvent("online");
  await expect(page.getByText("Offline", { exact: true })).toBeHidden();
  if (scene.settlesAs) return expect(scene.settlesAs).toBeVisible();

  line.forget();
  await scene.field?.fill(corrected);
  if (scene.retry) await scene.retry();
  else await (scene.field ? scene.control : button(page.getByRole("alert"), "Retry")).click();
  await expect.poll(() => line.sent, { intervals: [20, 50, 100] }).not.toEqual([]);
  await awaitQuiet(pass);
  await expectStored(pass, corrected);
  const shown = await page.getByRole("alert").allInnerTexts();
  expect(line.refusals.filter((refusal) => shown.join().includes(refusal))).toEqual([]);
}
