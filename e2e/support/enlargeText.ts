import type { Page } from '@playwright/test';

/**
 * Imitates a system text size of 200%, which react-native-web does not
 * support, within each text's `maxFontSizeMultiplier`. Returns the function
 * that restores the text.
 */
export async function enlargeText(page: Page) {
  await page.evaluate(() => window.preview?.setFontScale(2));
  const content = await page.evaluate(async () => {
    // Lets React mount the text that the new fontScale moves.
    await new Promise(resolve => setTimeout(resolve, 100));

    function getMultiplier(element) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      // The Text or TextInput component lies between the element's fiber and its parent element's.
      for (
        let fiber = element[fiberKey]?.return;
        fiber && typeof fiber.type !== 'string';
        fiber = fiber.return
      ) {
        const { allowFontScaling, maxFontSizeMultiplier } =
          fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return maxFontSizeMultiplier ?? 1;
        }
      }
      return 2;
    }

    const elements = document.querySelectorAll<HTMLElement>(
      '[dir=auto], [dir=auto] span, input',
    );
    return [...elements]
      .map((element, index) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const multiplier = getMultiplier(element);
        // Fixed text keeps its own styles, which can follow the layout.
        if (multiplier === 1) {
          return '';
        }
        element.dataset.textIndex = String(index);
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${multiplier}) !important;
          line-height: calc(${lineHeight} * ${multiplier}) !important;
        }`;
      })
      .join('\n');
  });
  const style = await page.addStyleTag({ content });
  return () =>
    style.evaluate(element => {
      element.remove();
      window.preview?.setFontScale(1);
    });
}
