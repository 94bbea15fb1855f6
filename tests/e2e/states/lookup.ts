import { GROCERY_BARCODE, UNKNOWN_BOOK_BARCODE } from '../../../dev/fakes/conditions';
import type { Preview } from '../support/preview';
import { SAMPLE_SHELF, type ScreenStates, suspendTimers } from './screenState';

const openScanner = (preview: Preview) => preview.startAddBook('Scan barcode');
const openCamera = (preview: Preview) => preview.startAddBook('Photograph last page');
const openTypeTitle = (preview: Preview) => preview.startAddBook('Type title');
const searchAusten = (preview: Preview) => preview.searchTitle('pride and prejudice');

export const LOOKUP_STATES: ScreenStates = {
  'add-book': { options: SAMPLE_SHELF, steps: ['Add book'], text: 'Which book ended?' },
  'scan-scanning': {
    steps: [({ page }) => page.evaluate(() => void (window.setInterval = () => 0)), openScanner],
    text: 'Point at the barcode',
  },
  'scan-other-code': {
    options: { barcode: GROCERY_BARCODE },
    steps: [openScanner],
    text: 'Not a book barcode',
  },
  'scan-denied': {
    options: { cameraPermission: 'denied' },
    steps: [openScanner],
    text: 'needs the camera',
  },
  'scan-no-camera': {
    options: { camera: 'missing' },
    steps: [openScanner],
    text: 'No camera found',
  },
  'scan-camera-in-use': {
    options: { camera: 'in-use' },
    steps: [openScanner],
    text: "didn't start",
  },
  'photo-framing': { steps: [openCamera], text: 'Fit the whole page' },
  'photo-recognizing': {
    steps: [openCamera, suspendTimers(800), 'Take photo'],
    text: 'Reading the page',
  },
  'photo-no-text': {
    options: { page: 'blank' },
    steps: [openCamera, 'Take photo'],
    text: 'No text found',
  },
  'photo-denied': {
    options: { cameraPermission: 'denied' },
    steps: [openCamera],
    text: 'needs the camera',
  },
  'type-title-empty': { steps: [openTypeTitle], text: 'Find the book' },
  'type-title-missing': { steps: [openTypeTitle, 'Search'], text: "Enter the book's title" },
  'type-title-filled': {
    options: { keyboard: 'on-screen' },
    steps: [
      openTypeTitle,
      (preview) => preview.getField('Title').fill('Pride and Prejudice'),
      (preview) => preview.getField('Author').fill('Jane Austen'),
    ],
    text: 'Find the book',
  },
  'confirm-loading': {
    options: { catalogue: 'timeout' },
    steps: [suspendTimers(5000), searchAusten],
    text: 'Looking it up',
  },
  'confirm-matches': { options: SAMPLE_SHELF, steps: [searchAusten], text: 'On your shelf' },
  'confirm-full-text-timeout': {
    options: { catalogue: 'slow-full-text' },
    steps: [openCamera, 'Take photo'],
    text: 'Search longer',
  },
  'confirm-page-timeout': {
    options: { catalogue: 'timeout' },
    steps: [openCamera, 'Take photo'],
    text: 'Search longer',
  },
  'confirm-longer-search': {
    options: { catalogue: 'timeout', page: 'withoutHeader' },
    steps: [openCamera, 'Take photo', 'Search longer'],
    text: 'for up to 45 seconds',
  },
  'confirm-offline': {
    options: { network: 'offline' },
    steps: [searchAusten],
    text: "Can't reach the book catalogue",
  },
  'confirm-no-matches': {
    steps: [(preview) => preview.searchTitle('Salt & Ash #2')],
    text: 'No matches',
  },
  'confirm-unknown-isbn': {
    options: { barcode: UNKNOWN_BOOK_BARCODE },
    steps: [openScanner],
    text: 'No matches',
  },
  'confirm-manual-entry': { steps: [searchAusten, 'Enter manually'], text: 'Name the book' },
};
