import { screen } from '@testing-library/react-native';

import { buildEnding } from '../support/builders';
import { fillField, pressButtons, pressControl, waitForSheetToClose } from './support/actions';
import { renderApp } from './support/renderApp';

const IDENTIFIERS = { isbn: '9780141439518', olWorkKey: '/works/OL66554W', coverId: 42 };

async function renderChangeSheet() {
  const phone = await renderApp({
    endings: [buildEnding({ title: 'Pride and Prejudice', author: 'Jane Austen', ...IDENTIFIERS })],
  });
  await pressButtons(/^Pride and Prejudice/, 'Edit', 'Change');
  return phone;
}

async function saveAndReadBook(phone) {
  await waitForSheetToClose();
  await pressButtons('Save');
  await screen.findByRole('button', { name: 'Edit' });
  return (await phone.readJournal()).endings[0].book;
}

describe('Change', () => {
  it('corrects the title and author', async () => {
    await renderApp({ endings: [buildEnding()] });
    await pressButtons(/^The Lamp/, 'Edit', 'Change');

    await fillField('Title', 'The Lantern');
    await fillField('Author', 'A. Wren');
    await pressButtons('Done');
    await waitForSheetToClose();
    await pressButtons('Save');

    expect(await screen.findByRole('heading', { name: 'The Lantern' })).toBeVisible();
    expect(screen.getByText('A. Wren')).toBeVisible();
  });

  it('attaches a cover through a new lookup, keeping the unsaved line', async () => {
    const phone = await renderApp({
      endings: [buildEnding({ title: 'the hobbit', author: null })],
    });
    await pressButtons(/^the hobbit/, 'Edit');
    await fillField('Closing line', 'Edited.');

    await pressButtons('Change', 'Find its cover', /^The Hobbit,/, 'Save');
    await screen.findByRole('button', { name: 'Edit' });

    const { endings } = await phone.readJournal();
    expect(endings).toMatchObject([
      { closingLine: 'Edited.', book: { title: 'The Hobbit', coverId: expect.any(Number) } },
    ]);
  });

  it.each([
    ['keeps', 'Pride & Prejudice', IDENTIFIERS],
    ['drops', 'Dracula', { isbn: null, olWorkKey: null, coverId: null }],
  ])('%s the cover and identifiers for the title "%s"', async (_, title, expectedIdentifiers) => {
    const phone = await renderChangeSheet();

    await fillField('Title', title);
    await pressButtons('Done');

    expect(await saveAndReadBook(phone)).toMatchObject(expectedIdentifiers);
  });

  it('keeps the cover for a translated title that is marked as the same book', async () => {
    const phone = await renderChangeSheet();

    await fillField('Title', 'Stolz und Vorurteil');
    await pressControl('switch', /the same book/);
    await pressButtons('Done');

    expect(await saveAndReadBook(phone)).toMatchObject(IDENTIFIERS);
  });

  it('keeps the scanned ISBN when a new lookup selects the same work', async () => {
    const phone = await renderChangeSheet();

    await pressButtons('Look it up again', /^Pride and Prejudice, Jane Austen/);

    expect((await saveAndReadBook(phone)).isbn).toBe(IDENTIFIERS.isbn);
  });
});
