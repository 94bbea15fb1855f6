import { screen } from '@testing-library/react-native';

import { BOOK_BARCODE } from '../../dev/fakes/conditions';
import { buildEnding, HOPEFUL } from '../support/builders';
import {
  fillField,
  pressButtons,
  saveToShelf,
  scanBarcode,
  startManualEnding,
  waitForSheetToClose,
  waitForShelf,
  writeEnding,
} from './support/actions';
import { setLocalTime } from './support/lifecycle';
import { renderApp } from './support/renderApp';

const FIRST_READING = buildEnding({
  finishedOn: '2020-05-01',
  closingLine: 'The first time.',
  feelingIds: [HOPEFUL],
});
const SECOND_READING = buildEnding({ finishedOn: '2024-05-02', closingLine: 'The second time.' });

describe('Ending Detail', () => {
  it('preserves the blank line and the indent of verse', async () => {
    await renderApp();
    await startManualEnding();
    await writeEnding('snow\n\n  then nothing');
    await saveToShelf();

    await pressButtons(/^The Lamp/);

    expect((await screen.findByText(/^snow/)).props.children).toBe('snow\n\n  then nothing');
  });

  it('shows right-to-left text in its own direction', async () => {
    await renderApp({ endings: [buildEnding({ closingLine: 'انتهت الرحلة (2024).' })] });

    await pressButtons(/^The Lamp/);

    expect(await screen.findByText('انتهت الرحلة (2024).')).toHaveStyle({
      writingDirection: 'rtl',
    });
  });

  it.each([
    [80, 28],
    [200, 23],
    [2000, 19],
  ])('sets a line of %i characters at size %i', async (length, fontSize) => {
    await renderApp({ endings: [buildEnding({ closingLine: 'a'.repeat(length) })] });

    await pressButtons(/^The Lamp/);

    expect(await screen.findByText(/^a+$/)).toHaveStyle({ fontSize });
  });

  it('opens another reading of the book', async () => {
    await renderApp({ endings: [FIRST_READING, SECOND_READING] });

    await pressButtons(/finished 2 May 2024/, '1 May 2020, Hopeful');

    expect(await screen.findByText('The first time.')).toBeVisible();
  });

  it('keeps the ending when the deletion is cancelled', async () => {
    const phone = await renderApp({ endings: [FIRST_READING] });

    await pressButtons(/^The Lamp/, 'Delete', 'Cancel');
    await waitForSheetToClose();

    expect((await phone.readJournal()).endings).toEqual([FIRST_READING]);
  });
});

describe('rereads', () => {
  it('adds a second ending on Save anyway, and leaves the first unchanged', async () => {
    setLocalTime('2025-05-02T10:00');
    const firstReading = buildEnding({ isbn: BOOK_BARCODE, finishedOn: '2025-05-01' });
    const phone = await renderApp({ endings: [firstReading] });
    await scanBarcode(phone, BOOK_BARCODE);
    await pressButtons(/^Pride and Prejudice/);
    await writeEnding();

    await pressButtons('Save', 'Save anyway');
    await waitForShelf();

    const { endings } = await phone.readJournal();
    expect(endings).toEqual([expect.objectContaining({ finishedOn: '2025-05-02' }), firstReading]);
  });

  it('does not warn when an edit keeps the book', async () => {
    await renderApp({ endings: [FIRST_READING, SECOND_READING] });
    await pressButtons(/finished 2 May 2024/, 'Edit');

    await fillField('Closing line', 'Edited.');
    await pressButtons('Save');

    expect(await screen.findByText('Edited.')).toBeVisible();
  });

  it('warns with the latest date when an edit changes to a book on the shelf', async () => {
    await renderApp({ endings: [FIRST_READING, SECOND_READING, buildEnding({ title: 'Other' })] });
    await pressButtons(/^Other/, 'Edit', 'Change');

    await fillField('Title', 'the lamp');
    await pressButtons('Done');
    await waitForSheetToClose();
    await pressButtons('Save');

    expect(
      await screen.findByText("You've kept an ending for this book on 2 May 2024"),
    ).toBeOnTheScreen();
  });
});
