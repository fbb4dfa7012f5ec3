import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { MIN_TOUCH_SIZE } from '../../src/theme';
import { enlargeText } from './enlargeText';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 844, height: 390 },
  DEFAULT_VIEWPORT,
];
const TALL_VIEWPORT = { width: 390, height: 1900 };
const TALL_LARGE_TEXT_VIEWPORT = { width: 390, height: 4500 };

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

function findSmallControls(page: Page) {
  return page
    .locator(
      '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider], input',
    )
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => !control.closest('[aria-hidden=true]'))
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `${control.ariaLabel}: ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

/**
 * Checks the current state with axe, and its touch target sizes. With SCREENSHOT_DIRECTORY set, it also
 * saves `<name>.<width>x<height>.png` for each phone size and
 * `<name>.large-text.png`; `isTall` adds two that show a scrolling screen whole.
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
    if (isTall) {
      await page.setViewportSize(TALL_LARGE_TEXT_VIEWPORT);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.large-text-tall.png`),
      });
      await page.setViewportSize(DEFAULT_VIEWPORT);
    }
    await restoreText();
  } else {
    await page.waitForTimeout(SETTLE_DURATION_MS);
  }
  expect.soft(await findSeriousViolations(page), name).toEqual([]);
  expect.soft(await findSmallControls(page), name).toEqual([]);
}
