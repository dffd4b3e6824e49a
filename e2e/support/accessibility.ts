import { readFileSync } from "node:fs";
import { expect, type Page } from "@playwright/test";
import type axeCore from "axe-core";

declare const axe: typeof axeCore;

const AXE_SOURCE = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8");

/** Fails on any serious or critical finding of axe in what the page shows now. */
export async function expectAccessible(page: Page): Promise<void> {
  const frame = page.mainFrame();
  if (!(await frame.evaluate(() => "axe" in window))) await frame.evaluate(`${AXE_SOURCE}; void 0`);
  const findings = await frame.evaluate(async () => {
    // Contrast cannot be judged while a sheet fades in.
    const fades = document.getAnimations().filter((fade) => fade.effect?.getTiming().iterations === 1);
    await Promise.allSettled(fades.map((fade) => fade.finished));
    const { violations } = await axe.run({ resultTypes: ["violations"], selectors: false });
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  });
  expect(findings, "accessibility findings").toEqual([]);
}
