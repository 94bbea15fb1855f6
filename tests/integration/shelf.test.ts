import { screen, waitFor, within } from '@testing-library/react-native';

import { buildEnding, HAUNTED, HOPEFUL } from '../support/builders';
import {
  expectShelfTitles,
  fillField,
  INCLUDE_HIDDEN,
  listShelfBooks,
  pressButtons,
  pressControl,
  saveToShelf,
  startManualEnding,
  writeEnding,
} from './support/actions';
import { catalogueServer } from './support/catalogueServer';
import { relaunchApp, renderApp } from './support/renderApp';

const ENDINGS = [
  buildEnding({
    title: 'My Ántonia',
    author: 'Willa Cather',
    finishedOn: '2024-06-03',
    feelingIds: [HOPEFUL, HAUNTED],
  }),
  buildEnding({
    title: 'Jane Eyre',
    author: 'Charlotte Brontë',
    finishedOn: '2024-02-01',
    feelingIds: [HOPEFUL],
  }),
  buildEnding({
    title: 'Villette',
    author: 'Charlotte Brontë',
    finishedOn: '2023-12-31',
    feelingIds: [HAUNTED],
  }),
];

async function searchShelf(text: string) {
  await pressButtons('Search shelf');
  await fillField('Search shelf', text);
}

async function saveHauntedEnding(title: string) {
  await startManualEnding(title);
  await writeEnding('And the lamp went out.', 'Haunted');
  await saveToShelf();
}

describe('shelf', () => {
  it('has a heading with the count for each year', async () => {
    await renderApp({ endings: ENDINGS });

    expect(screen.getByRole('heading', { name: '2024, 2 books' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '2023, 1 book' })).toBeOnTheScreen();
  });

  it('shows the count of each feeling', async () => {
    await renderApp({ endings: ENDINGS });

    expect(screen.getByRole('radio', { name: 'Hopeful, 2 endings' })).toBeVisible();
  });

  it.each([
    { view: 'covers', buttons: [] },
    { view: 'spines', buttons: ['Show spines'] },
  ])('names each of the $view by title, author, finish date and feelings', async ({ buttons }) => {
    await renderApp({ endings: ENDINGS });

    await pressButtons(...buttons);

    expect(listShelfBooks()[0]).toHaveAccessibleName(
      'My Ántonia, Willa Cather, finished 3 June 2024, Hopeful, Haunted',
    );
  });

  it('remembers the spines view after a relaunch', async () => {
    const phone = await renderApp({ endings: ENDINGS });
    await pressButtons('Show spines');

    await relaunchApp(phone);

    expect(screen.getByRole('button', { name: 'Show covers' })).toBeVisible();
  });

  it('keeps the order of equal dates when the oldest ending is edited', async () => {
    await renderApp();
    for (const title of ['A', 'B', 'C']) await saveHauntedEnding(title);

    await pressButtons(/^A, finished/, 'Edit');
    await fillField('Closing line', 'Edited.');
    await pressButtons('Save');
    await screen.findByRole('button', { name: 'Edit' });
    await pressButtons('Back');

    await expectShelfTitles(['C', 'B', 'A']);
  });

  it('requests the large cover without a default image', async () => {
    await renderApp({ endings: [buildEnding({ coverId: 42 })] });

    expect(screen.getByTestId('cover-image', INCLUDE_HIDDEN)).toHaveProp('source', [
      { uri: `${catalogueServer.url}/b/id/42-L.jpg?default=false` },
    ]);
  });

  it('shows the generated spine under a cover that has not loaded', async () => {
    await renderApp({ endings: [buildEnding({ coverId: 42 })] });

    expect(screen.getByText('The Lamp', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

describe('shelf filter', () => {
  it('persists across a relaunch', async () => {
    const phone = await renderApp({ endings: ENDINGS });
    await pressControl('radio', /^Hopeful/);

    await relaunchApp(phone);

    await expectShelfTitles(['My Ántonia', 'Jane Eyre']);
  });

  it('names the feeling when nothing matches', async () => {
    await renderApp();

    await pressControl('radio', /^Stunned/);

    expect(await screen.findByText('No endings tagged Stunned')).toBeVisible();
  });

  it('is cleared by Clear filter', async () => {
    await renderApp({ endings: ENDINGS });
    await pressControl('radio', /^Stunned/);

    await pressButtons('Clear filter');

    await expectShelfTitles(['My Ántonia', 'Jane Eyre', 'Villette']);
  });
});

describe('shelf search', () => {
  it('ignores case and accents', async () => {
    await renderApp({ endings: ENDINGS });

    await searchShelf('ANTONIA');

    await expectShelfTitles(['My Ántonia']);
  });

  it('combines with the filter', async () => {
    await renderApp({ endings: ENDINGS });
    await pressControl('radio', /^Haunted/);

    await searchShelf('bronte');

    await expectShelfTitles(['Villette']);
  });

  it('does not match closing lines', async () => {
    await renderApp({ endings: ENDINGS });

    await searchShelf('lamp');

    expect(await screen.findByText('No books found')).toBeVisible();
  });
});

describe('after a save', () => {
  it('highlights the saved book', async () => {
    await renderApp({ endings: ENDINGS });

    await saveHauntedEnding('New');

    expect(within(listShelfBooks()[0]).getByTestId('saved-book-highlight')).toBeOnTheScreen();
  });

  it('removes the highlight after its animation', async () => {
    await renderApp();

    await saveHauntedEnding('New');

    await waitFor(() => expect(screen.queryAllByTestId('saved-book-highlight').length).toBe(0));
  });

  it('clears a restored filter that hides the book', async () => {
    const phone = await renderApp({ endings: ENDINGS });
    await pressControl('radio', /^Hopeful/);
    await relaunchApp(phone);

    await saveHauntedEnding('New');

    await expectShelfTitles(['New', 'My Ántonia', 'Jane Eyre', 'Villette']);
  });

  it('clears a filter that hides an edit continued from the shelf', async () => {
    await renderApp({ endings: ENDINGS });
    await pressControl('radio', /^Hopeful/);
    await pressButtons(/^My Ántonia/, 'Edit');
    await pressControl('checkbox', 'Hopeful');

    await pressButtons('Back', 'Finish later', /^Continue writing/, 'Save');

    await expectShelfTitles(['My Ántonia', 'Jane Eyre', 'Villette']);
  });

  it('keeps a filter that shows the book', async () => {
    await renderApp({ endings: ENDINGS });
    await pressControl('radio', /^Haunted/);

    await saveHauntedEnding('New');

    await expectShelfTitles(['New', 'My Ántonia', 'Villette']);
  });

  it('clears a search that hides the book', async () => {
    await renderApp({ endings: ENDINGS });
    await searchShelf('villette');

    await saveHauntedEnding('New');

    await expectShelfTitles(['New', 'My Ántonia', 'Jane Eyre', 'Villette']);
  });
});
