import type { Page } from '@playwright/test';

/**
 * Simulates the phone's text size setting, which react-native-web lacks. It reads each text's
 * `allowFontScaling` and `maxFontSizeMultiplier` from the React fiber of its element.
 */
export function scaleText(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    function getElementScale(element: HTMLElement) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (
        let fiber = element[fiberKey].return;
        typeof fiber.type !== 'string';
        fiber = fiber.return
      ) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier)
          return Math.min(scale, fiber.memoizedProps.maxFontSizeMultiplier);
      }
      return scale;
    }

    const elements = [...document.querySelectorAll<HTMLElement>('body :is([dir], [dir] > span)')];
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return [fontSize, lineHeight].map(
        (size) => `${parseFloat(size) * getElementScale(element)}px`,
      );
    });
    elements.forEach((element, index) => {
      [element.style.fontSize, element.style.lineHeight] = sizes[index];
    });
  }, fontScale);
}
