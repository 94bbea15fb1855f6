import { screen, waitFor, within } from '@testing-library/react-native';

import { buildEnding, HAUNTED, HOPEFUL } from '../support/builders';
import { readPdf } from '../support/readPdf';
import { signInWithCode } from './support/accountActions';
import {
  expectShelfTitles,
  fillField,
  INCLUDE_HIDDEN,
  listShelfBooks,
  pickFinishDate,
  pressButtons,
  pressControl,
  saveToShelf,
  scanBarcode,
  searchTitle,
  selectFeelings,
  startAddBook,
  startManualEnding,
  writeEnding,
} from './support/actions';
import { setLocalTime } from './support/lifecycle';
import { relaunchApp, renderApp } from './support/renderApp';

const ISBN = '9780141439518';
const MATCH = /^Pride and Prejudice, Jane Austen/;

describe('acceptance checks', () => {
  it('1. Fresh install: the shelf is empty and no feeling filter has results', async () => {
    await renderApp();

    expect(screen.getByText('No endings yet')).toBeVisible();
    expect(screen.getAllByRole('radio', { name: /, 0 endings$/ })).toHaveLength(9);
  });

  it('2. Barcode add: the scanned book is first on the shelf, with its cover', async () => {
    const phone = await renderApp({ endings: [buildEnding({ title: 'Older' })] });

    await scanBarcode(phone, ISBN);
    await pressButtons(MATCH);
    await writeEnding('…had been the means of uniting them.', 'Bittersweet');
    await saveToShelf();

    await expectShelfTitles(['Pride and Prejudice', 'Older']);
    expect(
      within(listShelfBooks()[0]).getByTestId('cover-image', INCLUDE_HIDDEN),
    ).toBeOnTheScreen();
  });

  it('3. Typed add while offline: a manual entry gets a generated spine', async () => {
    await renderApp({ conditions: { network: 'offline' } });

    await searchTitle('Emma');
    expect(await screen.findByText("Can't reach the book catalogue")).toBeVisible();
    await pressButtons('Enter manually', 'Continue');
    await writeEnding();
    await saveToShelf();

    await expectShelfTitles(['Emma']);
    const book = within(listShelfBooks()[0]);
    expect(book.getByTestId('spine-artwork', INCLUDE_HIDDEN)).toBeOnTheScreen();
    expect(book.queryByTestId('cover-image', INCLUDE_HIDDEN)).not.toBeOnTheScreen();
  });

  it('4. Validation: Save is disabled without a feeling', async () => {
    await renderApp();
    await startManualEnding();

    await fillField('Closing line', 'And the lamp went out.');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('4. Validation: a sixth feeling cannot be selected', async () => {
    await renderApp();
    await startManualEnding();

    await selectFeelings('Haunted', 'Hopeful', 'Heartbroken', 'Peaceful', 'Unsettled', 'Grateful');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
    expect(screen.getByRole('checkbox', { name: 'Grateful' })).not.toBeChecked();
  });

  it('5. Ordering: a book finished on 1 March precedes one finished on 10 February', async () => {
    const phone = await renderApp();

    for (const [title, finishedOn] of [
      ['A', '2025-03-01'],
      ['B', '2025-02-10'],
    ]) {
      await startManualEnding(title);
      await writeEnding();
      await pickFinishDate(phone, finishedOn);
      await saveToShelf();
    }

    await expectShelfTitles(['A', 'B']);
  });

  it('6. Filter: Hopeful shows its 2 books, and clearing it shows all 3', async () => {
    await renderApp({
      endings: [
        buildEnding({ title: 'A', finishedOn: '2024-03-03', feelingIds: [HOPEFUL] }),
        buildEnding({ title: 'B', finishedOn: '2024-03-02', feelingIds: [HAUNTED] }),
        buildEnding({ title: 'C', finishedOn: '2024-03-01', feelingIds: [HAUNTED, HOPEFUL] }),
      ],
    });

    await pressControl('radio', /^Hopeful/);
    await expectShelfTitles(['A', 'C']);

    await pressControl('radio', /^All/);
    await expectShelfTitles(['A', 'B', 'C']);
  });

  it('7. Detail and edit: the detail shows the new line and the same saved time', async () => {
    await renderApp({ endings: [buildEnding({ savedAt: '2024-03-01T21:14:00.000Z' })] });

    await pressButtons(/^The Lamp/, 'Edit');
    await fillField('Closing line', 'And the sun came up.');
    await pressButtons('Save');

    expect(await screen.findByText('And the sun came up.')).toBeVisible();
    expect(screen.getByText('Saved 1 March 2024, 21:14')).toBeVisible();
  });

  it('8. Delete: the ending is gone from the shelf, also after a relaunch', async () => {
    const phone = await renderApp({
      endings: [buildEnding({ title: 'Deleted' }), buildEnding({ title: 'Retained' })],
    });

    await pressButtons(/^Deleted/, 'Delete', 'Delete ending');
    await expectShelfTitles(['Retained']);

    await relaunchApp(phone);
    await expectShelfTitles(['Retained']);
  });

  it('9. Reminder: the next date is 14 days out, and switching it off cancels it', async () => {
    setLocalTime('2025-03-01T10:00');
    const { services } = await renderApp();
    await pressButtons('Settings');

    await pressControl('switch', /^Remind me/);
    expect(await screen.findByText('Next on 15 March')).toBeVisible();
    expect(services.notifications.pending.size).toBe(1);

    await pressControl('switch', /^Remind me/);
    await waitFor(() => expect(services.notifications.pending.size).toBe(0));
  });

  it('10. Permission denied: Photograph explains the camera and offers Type title', async () => {
    await renderApp({ conditions: { cameraPermission: 'denied' } });

    await startAddBook('Photograph last page');

    expect(await screen.findByText(/It reads the last page/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Type title' })).toBeVisible();
  });

  it('11. Premium gate: Export opens Premium, then yields entries + 1 pages', async () => {
    const phone = await renderApp({ endings: [buildEnding(), buildEnding(), buildEnding()] });

    await pressButtons('Settings', 'Export Book of Endings');
    expect(await screen.findByText('Your shelf, as a book')).toBeVisible();

    await pressButtons('Subscribe');
    await signInWithCode();
    await pressButtons('Subscribe', 'Export Book of Endings', 'Generate PDF');

    await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
    expect(readPdf(phone.sharedFiles[0]).pageCount).toBe(4);
  });

  it('12. Duplicate warning: it appears on the second save of an ISBN', async () => {
    setLocalTime('2025-05-01T10:00');
    const phone = await renderApp();
    await scanBarcode(phone, ISBN);
    await pressButtons(MATCH);
    await writeEnding();
    await saveToShelf();

    await scanBarcode(phone, ISBN);
    await pressButtons(MATCH);
    await writeEnding();
    await pressButtons('Save');

    expect(
      await screen.findByText("You've kept an ending for this book on 1 May 2025"),
    ).toBeOnTheScreen();
  });
});
