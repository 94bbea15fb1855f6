import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEnding } from '../support/builders';
import {
  expectShelfTitles,
  fillField,
  pressButtons,
  saveToShelf,
  searchTitle,
  startAddBook,
  user,
  writeEnding,
} from './support/actions';
import { catalogueServer, SHORT_LOOKUP_TIMEOUT_MS } from './support/catalogueServer';
import { renderApp } from './support/renderApp';

const MATCH = /^Pride and Prejudice, Jane Austen, 1813/;
const UNREACHABLE = "Can't reach the book catalogue";

const findMatch = () => screen.findByRole('button', { name: MATCH });

describe('Type Title', () => {
  it('focuses the title on open', async () => {
    await renderApp();

    await startAddBook('Type title');

    expect(await screen.findByLabelText('Title')).toHaveProp('autoFocus', true);
  });

  it('searches on the return key', async () => {
    await renderApp();
    await startAddBook('Type title');
    await fillField('Title', 'Pride and Prejudice');

    fireEvent(screen.getByLabelText('Title'), 'submitEditing');

    expect(await findMatch()).toBeVisible();
  });

  it.each([
    ['   ', "Enter the book's title"],
    ['978-0-14-143951-9', /That ISBN doesn't add up/],
    ['a'.repeat(302), '2 characters over the limit of 300'],
  ])('explains an invalid title (case %#)', async (title, expectedMessage) => {
    await renderApp();

    await searchTitle(title);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it.each(['978-0-14-143951-8', '0-14-143951-3'])('looks up %s as an ISBN', async (typedIsbn) => {
    await renderApp();

    await searchTitle(typedIsbn);
    await findMatch();

    expect(catalogueServer.requests[0].url.searchParams.get('q')).toBe('isbn:9780141439518');
  });
});

describe('Confirm Book', () => {
  it('makes one request when the first search matches', async () => {
    await renderApp();

    await searchTitle('Pride and Prejudice');
    await findMatch();

    expect(catalogueServer.requests).toHaveLength(1);
  });

  it('takes 6 taps from the shelf to a saved ending', async () => {
    await renderApp();
    const press = jest.spyOn(user, 'press');

    await searchTitle('Pride and Prejudice');
    await pressButtons(MATCH);
    await writeEnding();
    await saveToShelf();

    await expectShelfTitles(['Pride and Prejudice']);
    expect(press).toHaveBeenCalledTimes(6);
  });

  it('marks a book that is already saved', async () => {
    await renderApp({
      endings: [buildEnding({ title: 'pride and prejudice', author: 'Jane Austen' })],
    });

    await searchTitle('Pride and Prejudice');

    expect(await screen.findByRole('button', { name: /1813, On your shelf$/ })).toBeVisible();
  });

  it('serves a repeated search from the cache', async () => {
    await renderApp();
    await searchTitle('Pride and Prejudice');
    await findMatch();

    await pressButtons('Back', 'Search');
    await findMatch();

    expect(catalogueServer.requests).toHaveLength(1);
  });

  it('shows progress while the request is pending', async () => {
    await renderApp({ conditions: { catalogue: 'timeout' } });

    await searchTitle('Emma');

    expect(
      await screen.findByRole('progressbar', { name: 'Searching Open Library' }),
    ).toBeVisible();
  });

  it('cancels the request when the reader leaves', async () => {
    await renderApp({ conditions: { catalogue: 'timeout' }, lookupTimeoutMs: 60_000 });
    await searchTitle('Emma');
    await waitFor(() => expect(catalogueServer.requests).toHaveLength(1));

    await pressButtons('Back');

    await waitFor(() => expect(catalogueServer.requests[0].isClosed).toBe(true));
  });

  it('keeps a newer result when an older reply arrives late', async () => {
    const { services } = await renderApp();
    let resolveFirstSearch;
    jest
      .spyOn(services.openLibrary, 'searchByTitle')
      .mockReturnValueOnce(new Promise((resolve) => (resolveFirstSearch = resolve)));
    await searchTitle('Emma');
    await pressButtons('Back');
    await fillField('Title', 'Pride and Prejudice');
    await pressButtons('Search');
    await findMatch();

    await act(async () => {
      resolveFirstSearch([]);
      // TanStack Query notifies its observers in a later task.
      await new Promise((resolve) => setTimeout(resolve));
    });

    expect(screen.getByRole('button', { name: MATCH })).toBeVisible();
  });

  it.each(['timeout', 'unavailable'])(
    'reports the catalogue as unreachable: %s',
    async (catalogue) => {
      await renderApp({ conditions: { catalogue }, lookupTimeoutMs: SHORT_LOOKUP_TIMEOUT_MS });

      await searchTitle('Emma');

      expect(await screen.findByText(UNREACHABLE)).toBeVisible();
    },
  );

  it('finds the book on Retry once the phone is online', async () => {
    const { conditions } = await renderApp({ conditions: { network: 'offline' } });
    await searchTitle('Pride and Prejudice');
    await screen.findByText(UNREACHABLE);

    conditions.setState({ network: 'online' });
    await pressButtons('Retry');

    expect(await findMatch()).toBeVisible();
  });

  it('prefills manual entry with the typed title when nothing matches', async () => {
    await renderApp();

    await searchTitle('Salt & Ash #2');

    await screen.findByRole('heading', { name: 'No matches' });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Salt & Ash #2');
  });
});
