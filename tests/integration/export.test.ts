import { screen, waitFor } from '@testing-library/react-native';

import { createSampleJournal } from '../../dev/samples/sampleJournal';
import { buildEnding } from '../support/builders';
import { readPdf } from '../support/readPdf';
import { buildSignedInOptions } from './support/accountActions';
import { pressButtons, pressControl } from './support/actions';
import { renderApp } from './support/renderApp';

async function renderExport(options = {}) {
  const phone = await renderApp({
    endings: [buildEnding()],
    ...buildSignedInOptions('active'),
    ...options,
  });
  await pressButtons('Settings', 'Export Book of Endings');
  return phone;
}

async function readSharedPdf({ sharedFiles }) {
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return readPdf(sharedFiles[0]);
}

/** Starts an export whose writer stops after the first chunk, and returns the remaining chunks. */
async function startPausedExport() {
  const { services } = await renderExport(createSampleJournal(500));
  let remainingChunks;
  jest.spyOn(services.mediaStore, 'put').mockImplementation(async (_, chunks) => {
    await chunks.next();
    remainingChunks = chunks;
    return new Promise(() => {});
  });
  await pressButtons('Generate PDF');
  await waitFor(() => expect(remainingChunks).toBeDefined());
  return remainingChunks;
}

describe('Export', () => {
  it('previews the page count', async () => {
    await renderExport(createSampleJournal(31));

    expect(await screen.findByText(/^32 pages/)).toBeVisible();
  });

  it('prints the endings in shelf order, whatever their edit times', async () => {
    const phone = await renderExport({
      endings: [
        buildEnding({
          title: 'A',
          savedAt: '2024-03-01T10:00:00.000Z',
          updatedAt: '2024-04-01T10:00:00.000Z',
        }),
        buildEnding({ title: 'C', savedAt: '2024-03-01T12:00:00.000Z' }),
        buildEnding({ title: 'B', savedAt: '2024-03-01T11:00:00.000Z' }),
      ],
    });

    await pressButtons('Generate PDF');

    const { bookmarks } = await readSharedPdf(phone);
    expect(bookmarks.map(({ title }) => title)).toEqual(['C', 'B', 'A']);
  });

  it('uses the selected paper size', async () => {
    const phone = await renderExport();

    await pressControl('radio', /^Letter/);
    await pressButtons('Generate PDF');

    expect((await readSharedPdf(phone)).pages[0]).toMatchObject({ width: 612, height: 792 });
  });

  it('shows the number of completed pages', async () => {
    await startPausedExport();

    expect(await screen.findByText(/^[1-9]\d* of 501 pages/)).toBeVisible();
  });

  it('stops typesetting on Cancel', async () => {
    const chunks = await startPausedExport();

    await pressButtons('Cancel');

    await expect(chunks.next()).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('reports a full disk and allows another attempt', async () => {
    const phone = await renderExport({ conditions: { storage: 'full' } });
    await pressButtons('Generate PDF');
    await screen.findByText("Couldn't make the PDF");

    phone.conditions.setState({ storage: 'available' });
    await pressButtons('Generate PDF');

    expect((await readSharedPdf(phone)).pageCount).toBe(2);
  });

  it('reports a rejected share and shares the same file again', async () => {
    const phone = await renderExport({ conditions: { sharing: 'rejected' } });
    await pressButtons('Generate PDF');
    await screen.findByText("Couldn't share the PDF");

    phone.conditions.setState({ sharing: 'shared' });
    await pressButtons('Share PDF');

    expect((await readSharedPdf(phone)).pageCount).toBe(2);
  });
});
