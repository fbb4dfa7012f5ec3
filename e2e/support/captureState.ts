import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { enlargeText } from './enlargeText';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 844, height: 390 },
  DEFAULT_VIEWPORT,
];
const TALL_VIEWPORT = { width: 390, height: 1900 };

/** Covers a sheet's animation, and the layout after a resize. */
const SETTLE_DURATION_MS = 400;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
}

/**
 * Checks the current state with axe. With SCREENSHOT_DIRECTORY set, it also
 * saves `<name>.<width>x<height>.png` for each phone size and
 * `<name>.large-text.png`; `isTall` adds one that shows a scrolling screen whole.
 */
export async function captureState(
  page: Page,
  name: string,
  { isTall = false } = {},
) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) {
    for (const viewport of isTall ? [TALL_VIEWPORT, ...VIEWPORTS] : VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      const fileName = `${name}.${viewport.width}x${viewport.height}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
    }
    const restoreText = await enlargeText(page);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({
      path: path.join(outputDirectory, `${name}.large-text.png`),
    });
    await restoreText();
  } else {
    await page.waitForTimeout(SETTLE_DURATION_MS);
  }
  expect.soft(await findSeriousViolations(page), name).toEqual([]);
}
