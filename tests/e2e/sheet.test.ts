import { expect } from '@playwright/test';

import { test } from './support/preview';

test.beforeEach(async ({ preview }) => {
  await preview.open();
  await preview.pressButtons('Add your first book');
});

test('moves the focus into the sheet', async ({ page }) => {
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
});

test('returns the focus to the button that opened the sheet', async ({ preview, page }) => {
  await page.keyboard.press('Escape');

  await expect(preview.getButton('Add your first book')).toBeFocused();
});

test('closes when it is dragged down', async ({ page }) => {
  await page.getByRole('heading', { name: 'Which book ended?' }).hover();

  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
