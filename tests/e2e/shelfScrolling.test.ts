import { expect, type Page } from '@playwright/test';

import { SAMPLE_ENDINGS } from '../../dev/samples/sampleEndings';
import { test } from './support/preview';

/** Scrolls to the end of the shelf, and returns the books that are mounted after each step. */
function scrollWholeShelf(page: Page, stepDistance: number) {
  return page.getByTestId('shelf-list').evaluate(async (list, distance) => {
    const steps = [];
    while (list.scrollTop + list.clientHeight < list.scrollHeight - 1) {
      list.scrollTop += distance;
      await new Promise((resolve) => setTimeout(resolve, 30));
      steps.push(
        [...list.querySelectorAll('[aria-label*=", finished "]')].map((book) => ({
          name: book.ariaLabel,
          coverUrls: [...book.querySelectorAll('img[src^=http]')].map(({ src }) => src),
          artworkLength: book.querySelector('img[src^=data]')?.src.length,
        })),
      );
    }
    return steps;
  }, stepDistance);
}

for (const [view, buttons, maxBookCount] of [
  ['covers', [], 45],
  ['spines', ['Show spines'], 160],
]) {
  test(`keeps the mounted books bounded across 5,000 ${view}`, async ({ preview, page }) => {
    await preview.open({ sampleSize: 5000 });
    await preview.pressButtons(...buttons);

    const steps = await scrollWholeShelf(page, 2500);

    expect(Math.max(...steps.map((books) => books.length))).toBeLessThanOrEqual(maxBookCount);
  });

  test(`draws 200 ${view} with one spine image`, async ({ preview, page }) => {
    await preview.open({ sampleSize: 200 });
    await preview.pressButtons(...buttons);

    const books = (await scrollWholeShelf(page, 800)).flat();

    expect(new Set(books.flatMap(({ artworkLength }) => artworkLength ?? [])).size).toBe(1);
  });
}

test("never shows another book's cover in a recycled cell", async ({ preview, page }) => {
  await preview.open({ sampleSize: 200 });

  const books = (await scrollWholeShelf(page, 400)).flat();

  const mismatches = books.filter(({ name, coverUrls }) => {
    const { coverId } = SAMPLE_ENDINGS.find(({ title }) => name.startsWith(`${title},`));
    return coverUrls.some((url) => !url.includes(`/${coverId}-L`));
  });
  expect(books.length).toBeGreaterThan(200);
  expect(mismatches).toEqual([]);
});

test('scrolls to a saved book that is dated years back', async ({ preview, page }) => {
  await preview.open({ sampleSize: 5000 });
  await preview.searchTitle('The Hobbit');
  await preview.pickMatch('The Hobbit');
  await preview.writeEnding('And the lamp went out.', 'Grateful');
  await preview.pressButtons(/^Finished on/, ...Array(12).fill('Previous year'), /^15 /, 'Done');

  await preview.pressButtons('Save');

  await expect(preview.getButton(/^The Hobbit/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: /^All/ })).toBeInViewport({ ratio: 1 });
});
