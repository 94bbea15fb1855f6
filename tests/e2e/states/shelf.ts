import { restoreExtremeJournal } from '../support/extremeJournal';
import type { Preview } from '../support/preview';
import { SAMPLE_SHELF, type ScreenStates } from './screenState';

async function writeHobbitEnding(preview: Preview) {
  await preview.searchTitle('The Hobbit');
  await preview.pickMatch('The Hobbit');
  await preview.writeEnding('And the lamp went out.', 'Grateful');
}

const selectHopeful = ({ page }: Preview) => page.getByRole('radio', { name: /^Hopeful/ }).click();
const searchShelf =
  (text: string) =>
  ({ page }: Preview) =>
    page.getByRole('searchbox').fill(text);

export const SHELF_STATES: ScreenStates = {
  'launch-database-error': {
    options: { storage: 'unreadable' },
    text: "Couldn't open your journal",
  },
  'launch-render-error': {
    options: { camera: 'render-error' },
    steps: [(preview) => preview.startAddBook('Scan barcode')],
    text: 'Something went wrong',
  },
  'shelf-empty': { text: 'No endings yet' },
  'shelf-covers': { options: SAMPLE_SHELF, text: '31 endings kept' },
  'shelf-spines': { options: SAMPLE_SHELF, steps: ['Show spines'], text: '31 endings kept' },
  'shelf-scrolled': {
    options: SAMPLE_SHELF,
    steps: [
      (preview) => preview.getShelfBooks().first().hover(),
      ({ page }) => page.mouse.wheel(0, 800),
    ],
    text: 'Shelf',
  },
  'shelf-filtered': { options: SAMPLE_SHELF, steps: [selectHopeful], text: 'Hopeful' },
  'shelf-filter-no-match': { steps: [selectHopeful], text: 'No endings tagged Hopeful' },
  'shelf-search': {
    options: SAMPLE_SHELF,
    steps: ['Search shelf', searchShelf('bronte')],
    text: 'Jane Eyre',
  },
  'shelf-search-no-match': {
    options: SAMPLE_SHELF,
    steps: ['Search shelf', searchShelf('tolkien')],
    text: 'No books found',
  },
  'shelf-new-book': {
    options: SAMPLE_SHELF,
    steps: [writeHobbitEnding, 'Save'],
    text: '32 endings kept',
  },
  'shelf-draft': {
    options: SAMPLE_SHELF,
    steps: [writeHobbitEnding, 'Back', 'Keep writing', ({ page }) => page.reload()],
    text: 'Continue writing',
  },
  'shelf-extreme-covers': { steps: [restoreExtremeJournal], text: '9 endings kept' },
  'shelf-extreme-spines': { steps: [restoreExtremeJournal, 'Show spines'], text: '9 endings kept' },
};
