import { readFileSync } from "node:fs";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const AXE_SOURCE = readFileSync(require.resolve("axe-core/axe.min.js"), "utf8");

/** Fails on any serious or critical finding of axe in what the page shows now. */
export async function expectAccessible(page: Page): Promise<void> {
  // Contrast cannot be judged while a sheet fades in.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((fade) => fade.effect?.getTiming().iterations === 1)
        .map((fade) => fade.finished),
    ),
  );
  // Left to itself, the builder sends the page a megabyte of axe twice for every check.
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(AXE_SOURCE);
  // The app has no frames, so axe can skip the second page that it opens to merge their results.
  const axe = new AxeBuilder({ page, axeSource: "void 0" })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] });
  const { violations } = await axe.analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings, "accessibility findings").toEqual([]);
}
