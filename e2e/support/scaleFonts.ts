import type { Page } from '@playwright/test';

/** Applies a phone's font size setting to the text on the page, as React Native would. */
export async function scaleFonts(page: Page, fontScale: number) {
  await page.locator('div[dir=auto], h1, input, textarea').evaluateAll((elements, fontScale) => {
    // react-native-web drops the font scaling props, so they are read from React's fiber tree.
    const findMaxScale = (fiber) => {
      if (!fiber) return Infinity;
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      return allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? findMaxScale(fiber.return));
    };
    for (const element of elements) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      const scale = Math.min(fontScale, findMaxScale(element[fiberKey]));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
