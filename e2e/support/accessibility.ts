import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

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
  // The app has no frames, so axe can skip the second page that it opens to merge their results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await axe.analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(findings, "accessibility findings").toEqual([]);
}
