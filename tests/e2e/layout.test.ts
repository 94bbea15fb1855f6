import { expect } from '@playwright/test';

import { ALL_STATES } from './states/allStates';
import { openScreenState } from './states/screenState';
import { scaleText } from './support/largeText';
import { test } from './support/preview';

const STATE_NAMES = [
  'shelf-covers',
  'confirm-matches',
  'write-complete',
  'detail-longest',
  'settings-reminder-on',
  'premium-plans',
];

for (const { width, fontScale } of [
  { width: 320, fontScale: 1 },
  { width: 390, fontScale: 2 },
]) {
  for (const stateName of STATE_NAMES) {
    test(`${stateName} has no text beyond the edges at width ${width} and font scale ${fontScale}`, async ({
      preview,
      page,
    }) => {
      await page.setViewportSize({ width, height: 700 });
      await openScreenState(preview, ALL_STATES[stateName]);

      await scaleText(page, fontScale);

      // The filter chips scroll horizontally.
      const overflowingTexts = await page
        .locator('body [dir]:not([aria-label="Filter by feeling"] *)')
        .evaluateAll((texts) =>
          texts
            .filter(
              (text) =>
                text.getBoundingClientRect().left < 0 ||
                text.getBoundingClientRect().right > innerWidth,
            )
            .map((text) => text.textContent),
        );
      expect(overflowingTexts).toEqual([]);
    });
  }
}

test('keeps Save and the feelings on screen with 30 lines at font scale 2', async ({
  preview,
  page,
}) => {
  await openScreenState(preview, ALL_STATES['write-typing']);
  await scaleText(page, 2);

  await preview.getField('Closing line').fill('snow\n'.repeat(30));

  await expect(preview.getButton('Save')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('checkbox', { name: 'Haunted' })).toBeInViewport({ ratio: 1 });
});

test('draws the full stop of right-to-left text at its left end', async ({ preview, page }) => {
  await openScreenState(preview, ALL_STATES['detail-right-to-left']);

  const characterOffsets = await page.getByText('(2024).').evaluate(({ firstChild: text }) =>
    Array.from(text.data.split('\n')[0], (_, index) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + 1);
      return range.getBoundingClientRect().left;
    }),
  );

  expect(characterOffsets.at(-1)).toBe(Math.min(...characterOffsets));
});
