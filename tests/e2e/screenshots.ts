import type { Page } from '@playwright/test';

import { ALL_STATES } from './states/allStates';
import { openScreenState } from './states/screenState';
import { scaleText } from './support/largeText';
import { test } from './support/preview';

const IMAGE_TRANSITION_MS = 250;

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  'small-phone': { viewport: { width: 320, height: 640 }, insets: { top: 20 }, fontScale: 1 },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  'large-text': {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    fontScale: 2,
  },
};

const deviceName = process.env.SCREENSHOT_DEVICE ?? 'phone';
if (!(deviceName in DEVICES)) {
  throw new Error(
    `SCREENSHOT_DEVICE must be one of ${Object.keys(DEVICES).join(', ')}, got ${deviceName}`,
  );
}
const { viewport, insets, fontScale } = DEVICES[deviceName];

async function captureColorSchemes(page: Page, stateName: string) {
  // Images below the fold load lazily.
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight,
    ),
  );
  if (fontScale !== 1) await scaleText(page, fontScale);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(IMAGE_TRANSITION_MS);
    await page.screenshot({
      path: `output/screenshots/${deviceName}/${stateName}.${colorScheme}.png`,
    });
  }
}

test.use({ viewport, colorScheme: 'dark' });

test('launch-splash', async ({ page }) => {
  await page.route('**/browser.bundle?*', (route) => route.abort());
  await page.goto('/');
  await captureColorSchemes(page, 'launch-splash');
});

for (const [stateName, state] of Object.entries(ALL_STATES)) {
  test(stateName, async ({ page, context, preview }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await openScreenState(preview, state);
    await captureColorSchemes(page, stateName);
  });
}
