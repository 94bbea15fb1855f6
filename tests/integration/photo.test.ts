import { screen, waitFor } from '@testing-library/react-native';

import { recognizeSamplePage } from '../../dev/fakes/textRecognizer';
import { SAMPLE_PAGES } from '../../dev/samples/samplePages';
import {
  fillField,
  photographPage,
  pressButtons,
  saveToShelf,
  selectFeelings,
  waitForSheetToClose,
  waitForShelf,
} from './support/actions';
import { catalogueServer, SHORT_LOOKUP_TIMEOUT_MS } from './support/catalogueServer';
import { renderApp } from './support/renderApp';

const MATCH = /^Middlemarch, George Eliot/;
const { bodyLines } = SAMPLE_PAGES.withHeader;
const LAST_LINES = bodyLines.slice(-3).join(' ');
const CLOSING_SENTENCE = bodyLines.slice(5).join(' ').replace('earth. ', '');

async function renderAppWithPage(page) {
  const phone = await renderApp();
  const recognition = recognizeSamplePage({ ...SAMPLE_PAGES.withHeader, ...page });
  jest.spyOn(phone.services.textRecognizer, 'recognizeText').mockResolvedValue(recognition);
  return phone;
}

async function expectClosingLine(expectedText: string) {
  expect(await screen.findByLabelText('Closing line')).toHaveDisplayValue(expectedText);
}

describe('page draft', () => {
  it('opens as the last three lines', async () => {
    await photographPage(await renderApp());

    await pressButtons(MATCH);

    await expectClosingLine(LAST_LINES);
  });

  it('switches to the whole closing sentence in one tap', async () => {
    await photographPage(await renderApp());

    await pressButtons(MATCH, 'Use the whole closing sentence');

    await expectClosingLine(CLOSING_SENTENCE);
  });

  it('offers no switch after an edit', async () => {
    await photographPage(await renderApp());
    await pressButtons(MATCH);

    await fillField('Closing line', 'My own words.');

    expect(screen.queryByRole('button', { name: /^Use the/ })).not.toBeOnTheScreen();
  });

  it('survives manual entry while offline', async () => {
    await photographPage(await renderApp({ conditions: { network: 'offline' } }));

    await screen.findByText("Can't reach the book catalogue");
    await pressButtons('Enter manually', 'Continue');

    await expectClosingLine(LAST_LINES);
  });

  it('survives a lookup without matches', async () => {
    await photographPage(
      await renderAppWithPage({ runningHeader: 'SALT AND ASH', bodyLines: bodyLines.slice(-5) }),
    );

    await screen.findByRole('heading', { name: 'No matches' });
    await pressButtons('Continue');

    await expectClosingLine(LAST_LINES);
  });

  it('survives another lookup that the reminder starts', async () => {
    const phone = await renderApp();
    await photographPage(phone);
    await pressButtons('Type title');

    phone.services.notifications.pressNotification();
    await pressButtons(/^Type title, /);
    await waitForSheetToClose();
    await pressButtons('Back');

    expect(await screen.findByText('The last lines from your photo are waiting.')).toBeVisible();
  });

  it('survives typing the title instead', async () => {
    await photographPage(await renderApp());
    await screen.findByRole('button', { name: MATCH });

    await pressButtons('Type title');
    await fillField('Title', 'The Hobbit');
    await pressButtons('Search', /^The Hobbit,/);

    await expectClosingLine(LAST_LINES);
  });
});

describe('page privacy', () => {
  it('sends no closing-line text and no feeling from photo to saved ending', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await photographPage(await renderApp());

    await pressButtons(MATCH, 'Use the whole closing sentence');
    await selectFeelings('Bittersweet');
    await saveToShelf();

    const listWords = (text: string) => text.toLowerCase().match(/[a-z]+/g);
    const sentText = listWords(catalogueServer.requests.map(({ content }) => content).join()).join(
      ' ',
    );
    const wordTriples = listWords(CLOSING_SENTENCE).map((_, index, words) =>
      words.slice(index, index + 3).join(' '),
    );
    expect(catalogueServer.requests.map(({ method }) => method)).toEqual(
      fetchSpy.mock.calls.map(() => 'GET'),
    );
    expect(sentText).toContain('search inside');
    expect([...wordTriples, 'bittersweet'].filter((text) => sentText.includes(text))).toEqual([]);
  });

  it('sends nothing and opens Type Title when the page has only the ending', async () => {
    await photographPage(
      await renderAppWithPage({ runningHeader: 'CHAPTER XII', bodyLines: bodyLines.slice(-3) }),
    );

    await screen.findByText('The last lines from your photo are waiting.');

    expect(catalogueServer.requests).toEqual([]);
  });

  it('deletes the photo after recognition', async () => {
    const phone = await renderApp();

    await photographPage(phone);
    await screen.findByRole('button', { name: MATCH });

    expect(phone.services.mediaStore.files.size).toBe(0);
  });

  it('deletes the photo when recognition fails', async () => {
    const phone = await renderApp();
    jest
      .spyOn(phone.services.textRecognizer, 'recognizeText')
      .mockRejectedValue(new Error('Text recognition failed'));

    await photographPage(phone);
    await screen.findByText("Couldn't read the photo");

    expect(phone.services.mediaStore.files.size).toBe(0);
  });

  it('deletes the photo when the reader closes the camera during recognition', async () => {
    const phone = await renderApp();
    const { mediaStore, textRecognizer } = phone.services;
    let resolveRecognition;
    jest
      .spyOn(textRecognizer, 'recognizeText')
      .mockReturnValue(new Promise((resolve) => (resolveRecognition = resolve)));
    await photographPage(phone);
    await pressButtons('Close');
    await waitForShelf();
    expect(mediaStore.files.size).toBe(1);

    resolveRecognition(recognizeSamplePage(SAMPLE_PAGES.withHeader));

    await waitFor(() => expect(mediaStore.files.size).toBe(0));
  });
});

describe('page lookup', () => {
  it('offers Retake when no text is found', async () => {
    await photographPage(await renderApp({ conditions: { page: 'blank' } }));
    await screen.findByText('No text found');

    await pressButtons('Retake');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('finds a page without a header by its text', async () => {
    await photographPage(await renderApp({ conditions: { page: 'withoutHeader' } }));

    expect(await screen.findByRole('button', { name: /^Frankenstein,/ })).toBeVisible();
  });

  it('shows header matches while the full-text search is pending', async () => {
    await photographPage(await renderApp({ conditions: { catalogue: 'slow-full-text' } }));

    await screen.findByRole('button', { name: MATCH });

    expect(screen.getByText('Searching inside books…')).toBeVisible();
  });

  it('finds the book with Search longer after a timeout', async () => {
    const conditions = { catalogue: 'slow-full-text', page: 'withoutHeader' };
    await photographPage(await renderApp({ conditions, lookupTimeoutMs: SHORT_LOOKUP_TIMEOUT_MS }));

    await pressButtons('Search longer');

    expect(await screen.findByRole('button', { name: /^Frankenstein,/ })).toBeVisible();
  });

  it('aborts the longer search on Cancel', async () => {
    const conditions = { catalogue: 'timeout', page: 'withoutHeader' };
    await photographPage(await renderApp({ conditions, lookupTimeoutMs: SHORT_LOOKUP_TIMEOUT_MS }));
    await pressButtons('Search longer');
    await waitFor(() => expect(catalogueServer.requests).toHaveLength(2));

    await pressButtons('Cancel');

    await waitFor(() => expect(catalogueServer.requests[1].isClosed).toBe(true));
  });
});
