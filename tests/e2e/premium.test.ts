import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { readPdf } from '../support/readPdf';
import { Preview, test } from './support/preview';

async function signInByCode(preview: Preview, email: string) {
  await preview.getField('Six-digit code').fill(await preview.requestSignInCode(email));
  await preview.waitForText('Signed in');
}

async function subscribeNewReader(preview: Preview) {
  const email = `${randomUUID()}@lastleaf.test`;
  await preview.open({ sampleSize: 5 });
  await preview.pressButtons('Settings', 'Export Book of Endings', 'Subscribe');
  await signInByCode(preview, email);
  await preview.pressButtons('Subscribe');
  await preview.waitForText('Premium is yours');
  return email;
}

test('11. Premium gate: a new subscriber exports entries + 1 pages', async ({ preview, page }) => {
  await subscribeNewReader(preview);
  const download = page.waitForEvent('download');

  await preview.pressButtons('Export Book of Endings', 'Generate PDF');

  expect(readPdf(await readFile(await (await download).path())).pageCount).toBe(6);
});

test('restores the subscription in a fresh profile', async ({ preview, browser }) => {
  const email = await subscribeNewReader(preview);
  const newPhone = new Preview(await browser.newPage());
  await newPhone.open();

  await newPhone.pressButtons('Settings', /^Premium,/, 'Restore purchases');
  await signInByCode(newPhone, email);

  await expect(newPhone.page.getByRole('heading', { name: 'Premium is yours' })).toBeVisible();
});
