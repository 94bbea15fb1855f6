import { expect } from '@playwright/test';

import { type Preview, test } from './support/preview';

async function saveAustenEnding(preview: Preview) {
  await preview.open();
  await preview.searchTitle('Pride and Prejudice');
  await preview.pickMatch('Pride and Prejudice');
  await preview.writeEnding('…had been the means of uniting them.', 'Bittersweet');
  await preview.pressButtons('Save');
  await preview.waitForText('1 ending kept');
}

test('shows a saved book first on the shelf, with its cover, after a reload', async ({
  preview,
  page,
}) => {
  await saveAustenEnding(preview);

  await page.reload();

  const book = preview.getShelfBooks().first();
  await expect(book).toHaveAccessibleName(/^Pride and Prejudice, Jane Austen, .*Bittersweet$/);
  await expect
    .poll(() => book.locator('img[src*="-L.jpg"]').evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('logs no warning or error from launch to a saved ending', async ({ preview, page }) => {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.message));
  page.on(
    'console',
    (message) => ['warning', 'error'].includes(message.type()) && messages.push(message.text()),
  );

  await saveAustenEnding(preview);

  expect(messages).toEqual([]);
});

test('offers a draft after a reload', async ({ preview, page }) => {
  await preview.open();
  await preview.startAddBook('Photograph last page');
  await preview.pressButtons('Take photo');
  await preview.pickMatch('Middlemarch');
  await preview.pressButtons('Back', 'Keep writing');

  await page.reload();

  await preview.pressButtons('Continue writing, Middlemarch');
  await expect(preview.getField('Closing line')).toHaveValue(/rest in unvisited tombs\.$/);
});
