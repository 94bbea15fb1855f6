import type { Preview } from '../support/preview';
import { signInAs } from './account';
import { SAMPLE_SHELF, type ScreenStates, suspendTimers } from './screenState';

const PREMIUM_ROW = /^Premium,/;
const OPEN_EXPORT = [signInAs('active'), PREMIUM_ROW, 'Export Book of Endings'];

/** Drops the timer that typesetting waits on, once at least 100 pages are complete. */
function pauseExportMidway({ page }: Preview) {
  return page.evaluate(() => {
    const setRealTimeout = window.setTimeout;
    window.resumeTimers = () => void (window.setTimeout = setRealTimeout);
    window.setTimeout = (handler, delayMs) =>
      /\d{3} of 2,001/.test(document.body.textContent) ? 0 : setRealTimeout(handler, delayMs);
  });
}

export const PREMIUM_STATES: ScreenStates = {
  'premium-loading': {
    steps: ['Settings', suspendTimers(300), PREMIUM_ROW],
    text: 'Your shelf, as a book',
  },
  'premium-plans': { options: SAMPLE_SHELF, steps: ['Settings', PREMIUM_ROW], text: '$14.99' },
  'premium-purchasing': {
    steps: [
      signInAs('free'),
      PREMIUM_ROW,
      (preview) => preview.waitForText('$14.99'),
      suspendTimers(300),
      'Subscribe',
    ],
    text: '$14.99',
  },
  'premium-failed': {
    options: { billing: 'fail' },
    steps: [signInAs('free'), PREMIUM_ROW, 'Subscribe'],
    text: "didn't go through",
  },
  'premium-unreachable': {
    options: { billing: 'timeout' },
    steps: ['Settings', PREMIUM_ROW],
    text: "Can't reach the store",
  },
  'premium-store-unavailable': {
    options: { billing: 'store-unavailable' },
    steps: ['Settings', PREMIUM_ROW],
    text: "The store isn't available",
  },
  'premium-active': {
    options: SAMPLE_SHELF,
    steps: [signInAs('active'), PREMIUM_ROW],
    text: 'Premium is yours',
  },
  'premium-grace': {
    options: SAMPLE_SHELF,
    steps: [signInAs('grace'), PREMIUM_ROW],
    text: 'Your last payment',
  },
  'premium-expired': {
    options: SAMPLE_SHELF,
    steps: [signInAs('expired'), PREMIUM_ROW],
    text: 'Premium has expired',
  },
  'premium-nothing-to-restore': {
    steps: [signInAs('free'), PREMIUM_ROW, 'Restore purchases'],
    text: 'Nothing to restore',
  },
  'export-preview': { options: SAMPLE_SHELF, steps: OPEN_EXPORT, text: '32 pages' },
  'export-progress': {
    options: { sampleSize: 2000 },
    steps: [...OPEN_EXPORT, pauseExportMidway, 'Generate PDF'],
    text: /\d{3} of 2,001/,
  },
  'export-done': {
    options: SAMPLE_SHELF,
    steps: [...OPEN_EXPORT, 'Generate PDF'],
    text: 'Your book is ready',
  },
  'export-share-failed': {
    options: { ...SAMPLE_SHELF, sharing: 'rejected' },
    steps: [...OPEN_EXPORT, 'Generate PDF'],
    text: "Couldn't share the PDF",
  },
  'export-failed': {
    options: { ...SAMPLE_SHELF, storage: 'full' },
    steps: [...OPEN_EXPORT, 'Generate PDF'],
    text: "Couldn't make the PDF",
  },
  'export-empty': { steps: OPEN_EXPORT, text: 'Add an ending first' },
};
